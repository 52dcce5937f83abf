// Package gateways manages site gateways and their keys.
package gateways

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

func (h *Handler) ListGateways(ctx context.Context, request api.ListGatewaysRequestObject) (api.ListGatewaysResponseObject, error) {
	page, err := h.service.ListGateways(ctx, identity.GetUser(ctx), request.Params)
	return api.ListGateways200JSONResponse(page), err
}

func (h *Handler) GetGateway(ctx context.Context, request api.GetGatewayRequestObject) (api.GetGatewayResponseObject, error) {
	gateway, err := h.service.GetGateway(ctx, identity.GetUser(ctx), request.ID)
	return api.GetGateway200JSONResponse(gateway), err
}

func (h *Handler) CreateGateway(ctx context.Context, request api.CreateGatewayRequestObject) (api.CreateGatewayResponseObject, error) {
	gateway, err := h.service.CreateGateway(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreateGateway201JSONResponse(gateway), err
}

func (h *Handler) UpdateGateway(ctx context.Context, request api.UpdateGatewayRequestObject) (api.UpdateGatewayResponseObject, error) {
	gateway, err := h.service.UpdateGateway(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.UpdateGateway200JSONResponse(gateway), err
}

func (h *Handler) RotateGatewayKey(ctx context.Context, request api.RotateGatewayKeyRequestObject) (api.RotateGatewayKeyResponseObject, error) {
	gateway, err := h.service.RotateGatewayKey(ctx, identity.GetUser(ctx), request.ID)
	return api.RotateGatewayKey200JSONResponse(gateway), err
}

func (h *Handler) RevokeGateway(ctx context.Context, request api.RevokeGatewayRequestObject) (api.RevokeGatewayResponseObject, error) {
	gateway, err := h.service.RevokeGateway(ctx, identity.GetUser(ctx), request.ID)
	return api.RevokeGateway200JSONResponse(gateway), err
}
