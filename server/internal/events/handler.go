// Package events reads door events, presence and late arrivals.
package events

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

func (h *Handler) ListDoorEvents(ctx context.Context, request api.ListDoorEventsRequestObject) (api.ListDoorEventsResponseObject, error) {
	list, err := h.service.ListDoorEvents(ctx, identity.GetUser(ctx), request.Params)
	return api.ListDoorEvents200JSONResponse(list), err
}

func (h *Handler) ListPeopleOnSite(ctx context.Context, request api.ListPeopleOnSiteRequestObject) (api.ListPeopleOnSiteResponseObject, error) {
	list, err := h.service.ListPeopleOnSite(ctx, identity.GetUser(ctx), request.Params)
	return api.ListPeopleOnSite200JSONResponse(list), err
}

func (h *Handler) ListLateArrivals(ctx context.Context, request api.ListLateArrivalsRequestObject) (api.ListLateArrivalsResponseObject, error) {
	list, err := h.service.ListLateArrivals(ctx, identity.GetUser(ctx), request.Params)
	return api.ListLateArrivals200JSONResponse(list), err
}
