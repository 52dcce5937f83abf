// Package approvals is where admins and HR decide leave, punch corrections and overtime.
package approvals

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

func (h *Handler) GetApprovalCounts(ctx context.Context, _ api.GetApprovalCountsRequestObject) (api.GetApprovalCountsResponseObject, error) {
	counts, err := h.service.CountPending(ctx, identity.GetUser(ctx))
	return api.GetApprovalCounts200JSONResponse(counts), err
}

func (h *Handler) DecideApprovals(ctx context.Context, request api.DecideApprovalsRequestObject) (api.DecideApprovalsResponseObject, error) {
	return api.DecideApprovals204Response{}, h.service.DecideItems(ctx, identity.GetUser(ctx), *request.Body)
}

func (h *Handler) ListOvertimeApprovals(ctx context.Context, request api.ListOvertimeApprovalsRequestObject) (api.ListOvertimeApprovalsResponseObject, error) {
	list, err := h.service.ListOvertime(ctx, identity.GetUser(ctx), request.Params)
	return api.ListOvertimeApprovals200JSONResponse(list), err
}

func (h *Handler) CancelOvertimeDecision(ctx context.Context, request api.CancelOvertimeDecisionRequestObject) (api.CancelOvertimeDecisionResponseObject, error) {
	return api.CancelOvertimeDecision204Response{}, h.service.CancelOvertimeDecision(ctx, identity.GetUser(ctx), request.ID, request.Body.Note)
}
