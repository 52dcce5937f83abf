// Package audit keeps the append-only record of who changed what.
package audit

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

func (h *Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	list, err := h.service.ListEntries(ctx, identity.GetUser(ctx), request.Params)
	return api.ListAuditEntries200JSONResponse(list), err
}

func (h *Handler) GetAuditFilterOptions(ctx context.Context, request api.GetAuditFilterOptionsRequestObject) (api.GetAuditFilterOptionsResponseObject, error) {
	options, err := h.service.GetFilterOptions(ctx, identity.GetUser(ctx).OrgID, request.Params.ActorSearch)
	return api.GetAuditFilterOptions200JSONResponse(options), err
}
