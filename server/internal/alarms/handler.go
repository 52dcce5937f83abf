// Package alarms raises alarms and moves them from open to resolved.
package alarms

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

func (h *Handler) ListAlarms(ctx context.Context, request api.ListAlarmsRequestObject) (api.ListAlarmsResponseObject, error) {
	list, err := h.service.ListAlarms(ctx, identity.GetUser(ctx), request.Params)
	return api.ListAlarms200JSONResponse(list), err
}

func (h *Handler) GetAlarm(ctx context.Context, request api.GetAlarmRequestObject) (api.GetAlarmResponseObject, error) {
	alarm, err := h.service.GetAlarm(ctx, identity.GetUser(ctx), request.ID)
	return api.GetAlarm200JSONResponse(alarm), err
}

func (h *Handler) AcknowledgeAlarm(ctx context.Context, request api.AcknowledgeAlarmRequestObject) (api.AcknowledgeAlarmResponseObject, error) {
	alarm, err := h.service.AcknowledgeAlarm(ctx, identity.GetUser(ctx), request.ID, request.Body.Note)
	return api.AcknowledgeAlarm200JSONResponse(alarm), err
}

func (h *Handler) ResolveAlarm(ctx context.Context, request api.ResolveAlarmRequestObject) (api.ResolveAlarmResponseObject, error) {
	alarm, err := h.service.ResolveAlarm(ctx, identity.GetUser(ctx), request.ID, request.Body.Note)
	return api.ResolveAlarm200JSONResponse(alarm), err
}
