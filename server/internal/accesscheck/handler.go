// Package accesscheck explains whether a person can open a door, and stores nothing.
package accesscheck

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

func (h *Handler) CheckAccess(ctx context.Context, request api.CheckAccessRequestObject) (api.CheckAccessResponseObject, error) {
	check, err := h.service.CheckAccess(ctx, identity.GetUser(ctx), request.Params)
	return api.CheckAccess200JSONResponse(check), err
}
