// Package accessgroups manages which doors a group of people may open, and when.
package accessgroups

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

func (h *Handler) ListAccessGroups(ctx context.Context, request api.ListAccessGroupsRequestObject) (api.ListAccessGroupsResponseObject, error) {
	page, err := h.service.ListAccessGroups(ctx, identity.GetUser(ctx), request.Params)
	return api.ListAccessGroups200JSONResponse(page), err
}

func (h *Handler) GetAccessGroup(ctx context.Context, request api.GetAccessGroupRequestObject) (api.GetAccessGroupResponseObject, error) {
	group, err := h.service.GetAccessGroup(ctx, identity.GetUser(ctx), request.ID)
	return api.GetAccessGroup200JSONResponse(group), err
}

func (h *Handler) CreateAccessGroup(ctx context.Context, request api.CreateAccessGroupRequestObject) (api.CreateAccessGroupResponseObject, error) {
	group, err := h.service.CreateAccessGroup(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreateAccessGroup201JSONResponse(group), err
}

func (h *Handler) UpdateAccessGroup(ctx context.Context, request api.UpdateAccessGroupRequestObject) (api.UpdateAccessGroupResponseObject, error) {
	group, err := h.service.UpdateAccessGroup(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.UpdateAccessGroup200JSONResponse(group), err
}

func (h *Handler) DeleteAccessGroup(ctx context.Context, request api.DeleteAccessGroupRequestObject) (api.DeleteAccessGroupResponseObject, error) {
	return api.DeleteAccessGroup204Response{}, h.service.DeleteAccessGroup(ctx, identity.GetUser(ctx), request.ID)
}
