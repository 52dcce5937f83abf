// Package organisations manages organisations and the limits of their editions.
package organisations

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

func (h *Handler) GetOrganisation(ctx context.Context, _ api.GetOrganisationRequestObject) (api.GetOrganisationResponseObject, error) {
	organisation, err := h.service.GetOrganisation(ctx, identity.GetUser(ctx).OrgID)
	return api.GetOrganisation200JSONResponse(organisation), err
}

func (h *Handler) UpdateOrganisation(ctx context.Context, request api.UpdateOrganisationRequestObject) (api.UpdateOrganisationResponseObject, error) {
	organisation, err := h.service.UpdateOrganisation(ctx, identity.GetUser(ctx), *request.Body)
	return api.UpdateOrganisation200JSONResponse(organisation), err
}

func (h *Handler) GetSetupProgress(ctx context.Context, _ api.GetSetupProgressRequestObject) (api.GetSetupProgressResponseObject, error) {
	progress, err := h.service.GetSetupProgress(ctx, identity.GetUser(ctx).OrgID)
	return api.GetSetupProgress200JSONResponse(progress), err
}
