// Package blocklist keeps the people who must not be admitted, and matches visitors against them.
package blocklist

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

func (h *Handler) ListBlockEntries(ctx context.Context, request api.ListBlockEntriesRequestObject) (api.ListBlockEntriesResponseObject, error) {
	page, err := h.service.ListBlockEntries(ctx, identity.GetUser(ctx), request.Params)
	return api.ListBlockEntries200JSONResponse(page), err
}

func (h *Handler) CreateBlockEntry(ctx context.Context, request api.CreateBlockEntryRequestObject) (api.CreateBlockEntryResponseObject, error) {
	entry, err := h.service.CreateBlockEntry(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreateBlockEntry201JSONResponse(entry), err
}

func (h *Handler) DeleteBlockEntry(ctx context.Context, request api.DeleteBlockEntryRequestObject) (api.DeleteBlockEntryResponseObject, error) {
	return api.DeleteBlockEntry204Response{}, h.service.DeleteBlockEntry(ctx, identity.GetUser(ctx), request.ID)
}
