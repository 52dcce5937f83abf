// Package doorcontrol holds an operator's commands: remote unlock, lockdown and anti-passback reset.
package doorcontrol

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

func (h *Handler) UnlockDoor(ctx context.Context, request api.UnlockDoorRequestObject) (api.UnlockDoorResponseObject, error) {
	command, err := h.service.UnlockDoor(ctx, identity.GetUser(ctx), request.ID)
	return api.UnlockDoor201JSONResponse(command), err
}

func (h *Handler) GetUnlockCommand(ctx context.Context, request api.GetUnlockCommandRequestObject) (api.GetUnlockCommandResponseObject, error) {
	command, err := h.service.GetUnlockCommand(ctx, identity.GetUser(ctx), request.ID)
	return api.GetUnlockCommand200JSONResponse(command), err
}

func (h *Handler) ListLockdowns(ctx context.Context, _ api.ListLockdownsRequestObject) (api.ListLockdownsResponseObject, error) {
	list, err := h.service.ListLockdowns(ctx, identity.GetUser(ctx))
	return api.ListLockdowns200JSONResponse(list), err
}

func (h *Handler) GetSiteLockdown(ctx context.Context, request api.GetSiteLockdownRequestObject) (api.GetSiteLockdownResponseObject, error) {
	state, err := h.service.GetSiteLockdown(ctx, identity.GetUser(ctx), request.ID)
	return api.GetSiteLockdown200JSONResponse(state), err
}

func (h *Handler) StartLockdown(ctx context.Context, request api.StartLockdownRequestObject) (api.StartLockdownResponseObject, error) {
	state, err := h.service.StartLockdown(ctx, identity.GetUser(ctx), request.ID, request.Body.Reason)
	return api.StartLockdown200JSONResponse(state), err
}

func (h *Handler) LiftLockdown(ctx context.Context, request api.LiftLockdownRequestObject) (api.LiftLockdownResponseObject, error) {
	err := h.service.LiftLockdown(ctx, identity.GetUser(ctx), request.ID)
	return api.LiftLockdown204Response{}, err
}

func (h *Handler) ResetAntiPassback(ctx context.Context, request api.ResetAntiPassbackRequestObject) (api.ResetAntiPassbackResponseObject, error) {
	peopleCount, err := h.service.ResetAntiPassback(ctx, identity.GetUser(ctx), request.ID, request.Body.PersonID)
	return api.ResetAntiPassback200JSONResponse{PeopleCount: peopleCount}, err
}
