// Package doors manages doors and reads their live state.
package doors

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

func (h *Handler) ListDoors(ctx context.Context, request api.ListDoorsRequestObject) (api.ListDoorsResponseObject, error) {
	page, err := h.service.ListDoors(ctx, identity.GetUser(ctx), request.Params)
	return api.ListDoors200JSONResponse(page), err
}

func (h *Handler) GetDoor(ctx context.Context, request api.GetDoorRequestObject) (api.GetDoorResponseObject, error) {
	door, err := h.service.GetDoor(ctx, identity.GetUser(ctx), request.ID)
	return api.GetDoor200JSONResponse(door), err
}

func (h *Handler) CreateDoor(ctx context.Context, request api.CreateDoorRequestObject) (api.CreateDoorResponseObject, error) {
	door, err := h.service.CreateDoor(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreateDoor201JSONResponse(door), err
}

func (h *Handler) UpdateDoor(ctx context.Context, request api.UpdateDoorRequestObject) (api.UpdateDoorResponseObject, error) {
	door, err := h.service.UpdateDoor(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.UpdateDoor200JSONResponse(door), err
}

func (h *Handler) DeleteDoor(ctx context.Context, request api.DeleteDoorRequestObject) (api.DeleteDoorResponseObject, error) {
	return api.DeleteDoor204Response{}, h.service.DeleteDoor(ctx, identity.GetUser(ctx), request.ID)
}

func (h *Handler) CountDoorStates(ctx context.Context, request api.CountDoorStatesRequestObject) (api.CountDoorStatesResponseObject, error) {
	counts, err := h.service.CountDoorStates(ctx, identity.GetUser(ctx), request.Params.SiteID)
	return api.CountDoorStates200JSONResponse(counts), err
}
