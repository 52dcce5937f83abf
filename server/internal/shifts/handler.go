// Package shifts manages shifts, their assignment, holidays and the attendance policy.
package shifts

import (
	"context"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
)

// Handler serves this package's operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler on deps.
func NewHandler(deps platform.Dependencies) *Handler {
	return &Handler{service: NewService(deps)}
}

func (h *Handler) ListShifts(ctx context.Context, request api.ListShiftsRequestObject) (api.ListShiftsResponseObject, error) {
	page, err := pagination.ParseRequest[string](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	list, err := h.service.ListShifts(ctx, identity.GetUser(ctx), page)
	return api.ListShifts200JSONResponse(list), err
}

func (h *Handler) GetShift(ctx context.Context, request api.GetShiftRequestObject) (api.GetShiftResponseObject, error) {
	item, err := h.service.GetShift(ctx, identity.GetUser(ctx), request.ID)
	return api.GetShift200JSONResponse(item), err
}

func (h *Handler) CreateShift(ctx context.Context, request api.CreateShiftRequestObject) (api.CreateShiftResponseObject, error) {
	item, err := h.service.CreateShift(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreateShift201JSONResponse(item), err
}

func (h *Handler) UpdateShift(ctx context.Context, request api.UpdateShiftRequestObject) (api.UpdateShiftResponseObject, error) {
	item, err := h.service.UpdateShift(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.UpdateShift200JSONResponse(item), err
}

func (h *Handler) DeleteShift(ctx context.Context, request api.DeleteShiftRequestObject) (api.DeleteShiftResponseObject, error) {
	return api.DeleteShift204Response{}, h.service.DeleteShift(ctx, identity.GetUser(ctx), request.ID)
}

func (h *Handler) AssignShift(ctx context.Context, request api.AssignShiftRequestObject) (api.AssignShiftResponseObject, error) {
	err := h.service.AssignShiftAsUser(ctx, identity.GetUser(ctx), *request.Body)
	return api.AssignShift200JSONResponse{PersonCount: len(request.Body.PersonIDs)}, err
}

func (h *Handler) ListHolidays(ctx context.Context, request api.ListHolidaysRequestObject) (api.ListHolidaysResponseObject, error) {
	list, err := h.service.ListHolidays(ctx, identity.GetUser(ctx), request.Params)
	return api.ListHolidays200JSONResponse(list), err
}

func (h *Handler) CreateHoliday(ctx context.Context, request api.CreateHolidayRequestObject) (api.CreateHolidayResponseObject, error) {
	item, err := h.service.CreateHoliday(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreateHoliday201JSONResponse(item), err
}

func (h *Handler) DeleteHoliday(ctx context.Context, request api.DeleteHolidayRequestObject) (api.DeleteHolidayResponseObject, error) {
	return api.DeleteHoliday204Response{}, h.service.DeleteHoliday(ctx, identity.GetUser(ctx), request.ID)
}

func (h *Handler) GetPolicy(ctx context.Context, _ api.GetPolicyRequestObject) (api.GetPolicyResponseObject, error) {
	policy, err := h.service.GetPolicy(ctx, identity.GetUser(ctx).OrgID)
	return api.GetPolicy200JSONResponse(policy), err
}

func (h *Handler) UpdatePolicy(ctx context.Context, request api.UpdatePolicyRequestObject) (api.UpdatePolicyResponseObject, error) {
	policy, err := h.service.UpdatePolicy(ctx, identity.GetUser(ctx), *request.Body)
	return api.UpdatePolicy200JSONResponse(policy), err
}
