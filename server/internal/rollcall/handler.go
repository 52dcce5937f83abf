// Package rollcall accounts for the people and visitors inside a site during an evacuation.
package rollcall

import (
	"bytes"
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

func (h *Handler) GetRoster(ctx context.Context, request api.GetRosterRequestObject) (api.GetRosterResponseObject, error) {
	roster, err := h.service.GetRoster(ctx, identity.GetUser(ctx), request.ID)
	return api.GetRoster200JSONResponse(roster), err
}

func (h *Handler) GetSiteRollCall(ctx context.Context, request api.GetSiteRollCallRequestObject) (api.GetSiteRollCallResponseObject, error) {
	state, err := h.service.GetSiteRollCall(ctx, identity.GetUser(ctx), request.ID)
	return api.GetSiteRollCall200JSONResponse(state), err
}

func (h *Handler) ListRollCalls(ctx context.Context, request api.ListRollCallsRequestObject) (api.ListRollCallsResponseObject, error) {
	list, err := h.service.ListRollCalls(ctx, identity.GetUser(ctx), request.Params)
	return api.ListRollCalls200JSONResponse(list), err
}

func (h *Handler) GetRollCall(ctx context.Context, request api.GetRollCallRequestObject) (api.GetRollCallResponseObject, error) {
	summary, err := h.service.GetRollCall(ctx, identity.GetUser(ctx), request.ID)
	return api.GetRollCall200JSONResponse(summary), err
}

func (h *Handler) MergeRollCall(ctx context.Context, request api.MergeRollCallRequestObject) (api.MergeRollCallResponseObject, error) {
	summary, err := h.service.MergeRollCall(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.MergeRollCall200JSONResponse(summary), err
}

func (h *Handler) ListRollCallEntries(ctx context.Context, request api.ListRollCallEntriesRequestObject) (api.ListRollCallEntriesResponseObject, error) {
	list, err := h.service.ListRollCallEntries(ctx, identity.GetUser(ctx), request.ID, request.Params)
	return api.ListRollCallEntries200JSONResponse(list), err
}

func (h *Handler) ExportRollCall(ctx context.Context, request api.ExportRollCallRequestObject) (api.ExportRollCallResponseObject, error) {
	content, err := h.service.ExportRollCall(ctx, identity.GetUser(ctx), request.ID)
	return api.ExportRollCall200TextCSVResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

func (h *Handler) GetRollCallPrintout(ctx context.Context, request api.GetRollCallPrintoutRequestObject) (api.GetRollCallPrintoutResponseObject, error) {
	printout, err := h.service.GetRollCallPrintout(ctx, identity.GetUser(ctx), request.ID)
	return api.GetRollCallPrintout200JSONResponse(printout), err
}
