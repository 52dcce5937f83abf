// Package leave manages leave types, requests and balances. Days are counted on read, so balances
// and attendance agree after any change of shifts or holidays.
package leave

import (
	"context"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/review"
)

// Handler serves this package's operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler on deps.
func NewHandler(deps platform.Dependencies) *Handler {
	return &Handler{service: NewService(deps)}
}

func (h *Handler) ListLeaveTypes(ctx context.Context, _ api.ListLeaveTypesRequestObject) (api.ListLeaveTypesResponseObject, error) {
	list, err := h.service.ListTypes(ctx, identity.GetUser(ctx))
	return api.ListLeaveTypes200JSONResponse(list), err
}

func (h *Handler) CreateLeaveType(ctx context.Context, request api.CreateLeaveTypeRequestObject) (api.CreateLeaveTypeResponseObject, error) {
	created, err := h.service.CreateType(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreateLeaveType201JSONResponse(created), err
}

func (h *Handler) UpdateLeaveType(ctx context.Context, request api.UpdateLeaveTypeRequestObject) (api.UpdateLeaveTypeResponseObject, error) {
	updated, err := h.service.UpdateType(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.UpdateLeaveType200JSONResponse(updated), err
}

func (h *Handler) DeleteLeaveType(ctx context.Context, request api.DeleteLeaveTypeRequestObject) (api.DeleteLeaveTypeResponseObject, error) {
	return api.DeleteLeaveType204Response{}, h.service.DeleteType(ctx, identity.GetUser(ctx), request.ID)
}

func (h *Handler) ListLeaveBalances(ctx context.Context, request api.ListLeaveBalancesRequestObject) (api.ListLeaveBalancesResponseObject, error) {
	list, err := h.service.ListBalances(ctx, identity.GetUser(ctx), request.Params)
	return api.ListLeaveBalances200JSONResponse(list), err
}

func (h *Handler) PreviewLeave(ctx context.Context, request api.PreviewLeaveRequestObject) (api.PreviewLeaveResponseObject, error) {
	params := request.Params
	preview, err := h.service.PreviewRequest(ctx, identity.GetUser(ctx), api.LeaveRequestInput{
		PersonID: params.PersonID, LeaveTypeID: params.LeaveTypeID, From: params.From, To: params.To, HalfDay: params.HalfDay,
	})
	return api.PreviewLeave200JSONResponse(preview), err
}

func (h *Handler) ListLeaveRequests(ctx context.Context, request api.ListLeaveRequestsRequestObject) (api.ListLeaveRequestsResponseObject, error) {
	list, err := h.service.ListRequests(ctx, identity.GetUser(ctx), review.Filter(request.Params))
	return api.ListLeaveRequests200JSONResponse(list), err
}

func (h *Handler) CreateLeaveRequest(ctx context.Context, request api.CreateLeaveRequestRequestObject) (api.CreateLeaveRequestResponseObject, error) {
	created, err := h.service.CreateRequest(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreateLeaveRequest201JSONResponse(created), err
}

func (h *Handler) GetLeaveContext(ctx context.Context, request api.GetLeaveContextRequestObject) (api.GetLeaveContextResponseObject, error) {
	result, err := h.service.GetRequestContext(ctx, identity.GetUser(ctx), request.ID)
	return api.GetLeaveContext200JSONResponse(result), err
}

func (h *Handler) CancelLeaveRequest(ctx context.Context, request api.CancelLeaveRequestRequestObject) (api.CancelLeaveRequestResponseObject, error) {
	cancelled, err := h.service.CancelRequest(ctx, identity.GetUser(ctx), request.ID, request.Body.Note)
	return api.CancelLeaveRequest200JSONResponse(cancelled), err
}
