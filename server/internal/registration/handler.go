// Package registration gives cards to many people at once, from a range of numbers or from a reader.
package registration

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

func (h *Handler) PreviewCardRange(ctx context.Context, request api.PreviewCardRangeRequestObject) (api.PreviewCardRangeResponseObject, error) {
	preview, err := h.service.PreviewCardRange(ctx, identity.GetUser(ctx), *request.Body)
	return api.PreviewCardRange200JSONResponse(preview), err
}

func (h *Handler) AssignCards(ctx context.Context, request api.AssignCardsRequestObject) (api.AssignCardsResponseObject, error) {
	err := h.service.AssignCards(ctx, identity.GetUser(ctx), request.Body.Assignments)
	return api.AssignCards201JSONResponse{AssignedCount: len(request.Body.Assignments)}, err
}

func (h *Handler) ListPresentedCards(ctx context.Context, request api.ListPresentedCardsRequestObject) (api.ListPresentedCardsResponseObject, error) {
	list, err := h.service.ListPresentedCards(ctx, identity.GetUser(ctx), request.ID, request.Params.Since)
	return api.ListPresentedCards200JSONResponse(list), err
}
