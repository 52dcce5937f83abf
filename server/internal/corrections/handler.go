// Package corrections adds punches to attendance days and removes them, without changing door events.
package corrections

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

func (h *Handler) ListPunchCorrections(ctx context.Context, request api.ListPunchCorrectionsRequestObject) (api.ListPunchCorrectionsResponseObject, error) {
	list, err := h.service.ListCorrections(ctx, identity.GetUser(ctx), review.Filter(request.Params))
	return api.ListPunchCorrections200JSONResponse(list), err
}

func (h *Handler) CreatePunchCorrection(ctx context.Context, request api.CreatePunchCorrectionRequestObject) (api.CreatePunchCorrectionResponseObject, error) {
	created, err := h.service.CreateCorrection(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreatePunchCorrection201JSONResponse(created), err
}

func (h *Handler) PreviewPunchCorrection(ctx context.Context, request api.PreviewPunchCorrectionRequestObject) (api.PreviewPunchCorrectionResponseObject, error) {
	params := request.Params
	effect, err := h.service.PreviewCorrection(ctx, identity.GetUser(ctx), api.PunchCorrectionInput{
		PersonID: params.PersonID, Date: params.Date, Time: params.Time, Direction: params.Direction,
		ReplacedPunchID: params.ReplacedPunchID,
	})
	return api.PreviewPunchCorrection200JSONResponse(effect), err
}

func (h *Handler) GetCorrectionEffect(ctx context.Context, request api.GetCorrectionEffectRequestObject) (api.GetCorrectionEffectResponseObject, error) {
	effect, err := h.service.GetEffect(ctx, identity.GetUser(ctx), request.ID)
	return api.GetCorrectionEffect200JSONResponse(effect), err
}

func (h *Handler) CancelPunchCorrection(ctx context.Context, request api.CancelPunchCorrectionRequestObject) (api.CancelPunchCorrectionResponseObject, error) {
	cancelled, err := h.service.CancelCorrection(ctx, identity.GetUser(ctx), request.ID, request.Body.Note)
	return api.CancelPunchCorrection200JSONResponse(cancelled), err
}
