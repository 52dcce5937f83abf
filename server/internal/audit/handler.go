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

func (h *Handler) ListAuditEntityTypes(ctx context.Context, _ api.ListAuditEntityTypesRequestObject) (api.ListAuditEntityTypesResponseObject, error) {
	entityTypes, err := h.service.ListEntityTypes(ctx, identity.GetUser(ctx).OrgID)
	return api.ListAuditEntityTypes200JSONResponse{Items: entityTypes}, err
}

func (h *Handler) ListAuditActors(ctx context.Context, request api.ListAuditActorsRequestObject) (api.ListAuditActorsResponseObject, error) {
	list, err := h.service.ListActors(ctx, identity.GetUser(ctx).OrgID, request.Params)
	return api.ListAuditActors200JSONResponse(list), err
}
