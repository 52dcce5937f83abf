// Package devices configures site gateways and reports the health of their devices.
package devices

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

func (h *Handler) GetGatewaySnapshot(ctx context.Context, request api.GetGatewaySnapshotRequestObject) (api.GetGatewaySnapshotResponseObject, error) {
	snapshot, err := h.service.BuildSnapshot(ctx, identity.GetGateway(ctx), request.Params.Cursor)
	return api.GetGatewaySnapshot200JSONResponse(snapshot), err
}

func (h *Handler) ClaimUnlockCommands(ctx context.Context, request api.ClaimUnlockCommandsRequestObject) (api.ClaimUnlockCommandsResponseObject, error) {
	commands, err := h.service.ClaimUnlockCommands(ctx, identity.GetGateway(ctx), request.Body.Driver)
	return api.ClaimUnlockCommands200JSONResponse{Items: commands}, err
}

func (h *Handler) ReportUnlockOutcome(ctx context.Context, request api.ReportUnlockOutcomeRequestObject) (api.ReportUnlockOutcomeResponseObject, error) {
	err := h.service.RecordUnlockOutcome(ctx, identity.GetGateway(ctx), request.ID, request.Body.IsUnlocked)
	return api.ReportUnlockOutcome204Response{}, err
}

func (h *Handler) ListDeviceHealth(ctx context.Context, request api.ListDeviceHealthRequestObject) (api.ListDeviceHealthResponseObject, error) {
	page, err := h.service.ListDeviceHealth(ctx, identity.GetUser(ctx), request.Params)
	return api.ListDeviceHealth200JSONResponse(page), err
}

func (h *Handler) SetDeviceLogin(ctx context.Context, request api.SetDeviceLoginRequestObject) (api.SetDeviceLoginResponseObject, error) {
	err := h.service.SetDeviceLogin(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.SetDeviceLogin204Response{}, err
}

func (h *Handler) ListPersonTerminals(ctx context.Context, request api.ListPersonTerminalsRequestObject) (api.ListPersonTerminalsResponseObject, error) {
	terminals, err := h.service.ListPersonTerminals(ctx, identity.GetUser(ctx), request.ID)
	return api.ListPersonTerminals200JSONResponse{Items: terminals}, err
}
