// Package notifications queues and delivers messages to users and visitors.
package notifications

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

func (h *Handler) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	return api.RegisterDevice204Response{}, h.service.RegisterDevice(ctx, identity.GetUser(ctx), *request.Body)
}

func (h *Handler) UnregisterDevice(ctx context.Context, _ api.UnregisterDeviceRequestObject) (api.UnregisterDeviceResponseObject, error) {
	return api.UnregisterDevice204Response{}, h.service.UnregisterDevice(ctx, identity.GetUser(ctx))
}

func (h *Handler) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	settings, err := h.service.GetSettings(ctx, identity.GetUser(ctx))
	return api.GetNotificationSettings200JSONResponse(settings), err
}

func (h *Handler) UpdateNotificationSettings(ctx context.Context, request api.UpdateNotificationSettingsRequestObject) (api.UpdateNotificationSettingsResponseObject, error) {
	settings, err := h.service.UpdateSettings(ctx, identity.GetUser(ctx), *request.Body)
	return api.UpdateNotificationSettings200JSONResponse(settings), err
}

func (h *Handler) ListNotifications(ctx context.Context, _ api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	popUps, err := h.service.ListPopUps(ctx, identity.GetUser(ctx))
	return api.ListNotifications200JSONResponse(popUps), err
}

func (h *Handler) MarkNotificationsShown(ctx context.Context, request api.MarkNotificationsShownRequestObject) (api.MarkNotificationsShownResponseObject, error) {
	return api.MarkNotificationsShown204Response{}, h.service.MarkPopUpsShown(ctx, identity.GetUser(ctx), request.Body.IDs)
}

func (h *Handler) ListFailedDeliveries(ctx context.Context, request api.ListFailedDeliveriesRequestObject) (api.ListFailedDeliveriesResponseObject, error) {
	page, err := h.service.ListFailedDeliveries(ctx, identity.GetUser(ctx), request.Params)
	return api.ListFailedDeliveries200JSONResponse(page), err
}

func (h *Handler) RetryDelivery(ctx context.Context, request api.RetryDeliveryRequestObject) (api.RetryDeliveryResponseObject, error) {
	retried, err := h.service.RetryDelivery(ctx, identity.GetUser(ctx), request.ID)
	return api.RetryDelivery200JSONResponse(retried), err
}
