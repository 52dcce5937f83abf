// Package visitors follows a visit from its invitation to check-out.
package visitors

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

func (h *Handler) ListVisitors(ctx context.Context, request api.ListVisitorsRequestObject) (api.ListVisitorsResponseObject, error) {
	page, err := h.service.ListVisitors(ctx, identity.GetUser(ctx), request.Params)
	return api.ListVisitors200JSONResponse(page), err
}

func (h *Handler) GetVisitorCounts(ctx context.Context, request api.GetVisitorCountsRequestObject) (api.GetVisitorCountsResponseObject, error) {
	counts, err := h.service.GetVisitorCounts(ctx, identity.GetUser(ctx), request.Params.SiteID)
	return api.GetVisitorCounts200JSONResponse(counts), err
}

func (h *Handler) GetVisitor(ctx context.Context, request api.GetVisitorRequestObject) (api.GetVisitorResponseObject, error) {
	visit, err := h.service.GetVisitor(ctx, identity.GetUser(ctx), request.ID)
	return api.GetVisitor200JSONResponse(visit), err
}

func (h *Handler) LookUpVisitor(ctx context.Context, request api.LookUpVisitorRequestObject) (api.LookUpVisitorResponseObject, error) {
	visit, err := h.service.LookUpVisitor(ctx, identity.GetUser(ctx), request.Body.BadgeCode)
	return api.LookUpVisitor200JSONResponse(visit), err
}

func (h *Handler) GetVisitActivity(ctx context.Context, request api.GetVisitActivityRequestObject) (api.GetVisitActivityResponseObject, error) {
	activity, err := h.service.GetVisitActivity(ctx, identity.GetUser(ctx), request.ID)
	return api.GetVisitActivity200JSONResponse(activity), err
}

func (h *Handler) CreateVisitor(ctx context.Context, request api.CreateVisitorRequestObject) (api.CreateVisitorResponseObject, error) {
	visit, err := h.service.CreateVisitor(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreateVisitor201JSONResponse(visit), err
}

func (h *Handler) UpdateVisitor(ctx context.Context, request api.UpdateVisitorRequestObject) (api.UpdateVisitorResponseObject, error) {
	visit, err := h.service.UpdateVisitor(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.UpdateVisitor200JSONResponse(visit), err
}

func (h *Handler) CancelVisitor(ctx context.Context, request api.CancelVisitorRequestObject) (api.CancelVisitorResponseObject, error) {
	visit, err := h.service.CancelVisitor(ctx, identity.GetUser(ctx), request.ID)
	return api.CancelVisitor200JSONResponse(visit), err
}

func (h *Handler) ScreenVisitor(ctx context.Context, request api.ScreenVisitorRequestObject) (api.ScreenVisitorResponseObject, error) {
	screening, err := h.service.ScreenVisitor(ctx, identity.GetUser(ctx), request.ID, request.Body.SiteID)
	return api.ScreenVisitor200JSONResponse(screening), err
}

func (h *Handler) CheckInVisitor(ctx context.Context, request api.CheckInVisitorRequestObject) (api.CheckInVisitorResponseObject, error) {
	visit, err := h.service.CheckInVisitor(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.CheckInVisitor200JSONResponse(visit), err
}

func (h *Handler) DenyVisitor(ctx context.Context, request api.DenyVisitorRequestObject) (api.DenyVisitorResponseObject, error) {
	visit, err := h.service.DenyVisitor(ctx, identity.GetUser(ctx), request.ID)
	return api.DenyVisitor200JSONResponse(visit), err
}

func (h *Handler) CheckOutVisitor(ctx context.Context, request api.CheckOutVisitorRequestObject) (api.CheckOutVisitorResponseObject, error) {
	visit, err := h.service.CheckOutVisitor(ctx, identity.GetUser(ctx), request.ID, request.Body.At)
	return api.CheckOutVisitor200JSONResponse(visit), err
}

func (h *Handler) SetVisitorPhoto(ctx context.Context, request api.SetVisitorPhotoRequestObject) (api.SetVisitorPhotoResponseObject, error) {
	visit, err := h.service.SetVisitorPhoto(ctx, identity.GetUser(ctx), request.ID, request.Body)
	return api.SetVisitorPhoto200JSONResponse(visit), err
}

func (h *Handler) GetVisitorPhoto(ctx context.Context, request api.GetVisitorPhotoRequestObject) (api.GetVisitorPhotoResponseObject, error) {
	photo, err := h.service.findPhoto(ctx, identity.GetUser(ctx), request.ID)
	return api.GetVisitorPhoto200ImageResponse{
		Body: bytes.NewReader(photo.Content), ContentType: photo.ContentType, ContentLength: int64(len(photo.Content)),
	}, err
}

func (h *Handler) GetVisitorInlinePhoto(ctx context.Context, request api.GetVisitorInlinePhotoRequestObject) (api.GetVisitorInlinePhotoResponseObject, error) {
	photo, err := h.service.findPhoto(ctx, identity.GetUser(ctx), request.ID)
	return api.GetVisitorInlinePhoto200JSONResponse{DataURI: photo.encodeDataURI()}, err
}

func (h *Handler) GetVisitorPolicy(ctx context.Context, _ api.GetVisitorPolicyRequestObject) (api.GetVisitorPolicyResponseObject, error) {
	policy, err := h.service.GetVisitorPolicy(ctx, identity.GetUser(ctx))
	return api.GetVisitorPolicy200JSONResponse(policy), err
}

func (h *Handler) UpdateVisitorPolicy(ctx context.Context, request api.UpdateVisitorPolicyRequestObject) (api.UpdateVisitorPolicyResponseObject, error) {
	policy, err := h.service.UpdateVisitorPolicy(ctx, identity.GetUser(ctx), *request.Body)
	return api.UpdateVisitorPolicy200JSONResponse(policy), err
}
