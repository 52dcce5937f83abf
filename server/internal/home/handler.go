// Package home computes the figures of the Home screen.
package home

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

func (h *Handler) GetHomeSummary(ctx context.Context, request api.GetHomeSummaryRequestObject) (api.GetHomeSummaryResponseObject, error) {
	summary, err := h.service.GetSummary(ctx, identity.GetUser(ctx), request.Params.SiteID)
	return api.GetHomeSummary200JSONResponse(summary), err
}
