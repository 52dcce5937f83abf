// Package sites manages an organisation's sites.
package sites

import (
	"context"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/identity"
)

// Handler serves this package's operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler on deps.
func NewHandler(deps platform.Dependencies) *Handler {
	return &Handler{service: NewService(deps)}
}

func (h *Handler) ListSites(ctx context.Context, request api.ListSitesRequestObject) (api.ListSitesResponseObject, error) {
	page, err := h.service.ListSites(ctx, identity.GetUser(ctx), request.Params)
	return api.ListSites200JSONResponse(page), err
}

func (h *Handler) GetSite(ctx context.Context, request api.GetSiteRequestObject) (api.GetSiteResponseObject, error) {
	site, err := h.service.GetSite(ctx, identity.GetUser(ctx), request.ID)
	return api.GetSite200JSONResponse(site), err
}

func (h *Handler) CreateSite(ctx context.Context, request api.CreateSiteRequestObject) (api.CreateSiteResponseObject, error) {
	site, err := h.service.CreateSite(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreateSite201JSONResponse(site), err
}

func (h *Handler) UpdateSite(ctx context.Context, request api.UpdateSiteRequestObject) (api.UpdateSiteResponseObject, error) {
	site, err := h.service.UpdateSite(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.UpdateSite200JSONResponse(site), err
}

func (h *Handler) DeleteSite(ctx context.Context, request api.DeleteSiteRequestObject) (api.DeleteSiteResponseObject, error) {
	return api.DeleteSite204Response{}, h.service.DeleteSite(ctx, identity.GetUser(ctx), request.ID)
}
