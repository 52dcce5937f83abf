// Package attendance computes and reads attendance days.
package attendance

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

func (h *Handler) ListAttendanceDays(ctx context.Context, request api.ListAttendanceDaysRequestObject) (api.ListAttendanceDaysResponseObject, error) {
	list, err := h.service.ListDays(ctx, identity.GetUser(ctx), request.Params)
	return api.ListAttendanceDays200JSONResponse(list), err
}

func (h *Handler) GetAttendanceTotals(ctx context.Context, request api.GetAttendanceTotalsRequestObject) (api.GetAttendanceTotalsResponseObject, error) {
	params := request.Params
	totals, err := h.service.GetTotals(ctx, identity.GetUser(ctx), Selection{
		From: params.From.Time, To: params.To.Time, PersonID: params.PersonID, SiteID: params.SiteID,
	})
	return api.GetAttendanceTotals200JSONResponse(totals), err
}

func (h *Handler) GetAttendanceDay(ctx context.Context, request api.GetAttendanceDayRequestObject) (api.GetAttendanceDayResponseObject, error) {
	detail, err := h.service.GetDayDetail(ctx, identity.GetUser(ctx), request.ID, request.Date.Time)
	return api.GetAttendanceDay200JSONResponse(detail), err
}
