// Package credentials enrols cards, PINs and biometric template references, and changes their status.
package credentials

import (
	"context"

	"lintel/server/internal/api"
	"lintel/server/internal/idempotency"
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

func (h *Handler) EnrolCredential(ctx context.Context, request api.EnrolCredentialRequestObject) (api.EnrolCredentialResponseObject, error) {
	enrolled, err := h.service.EnrolCredential(ctx, identity.GetUser(ctx), Enrolment{PersonID: request.ID, CredentialInput: *request.Body})
	if err != nil {
		return nil, err
	}
	withoutPIN := enrolled
	withoutPIN.PIN = nil
	return api.EnrolCredential201JSONResponse(enrolled), idempotency.ReplaceStoredBody(ctx, withoutPIN)
}

func (h *Handler) SuspendCredential(ctx context.Context, request api.SuspendCredentialRequestObject) (api.SuspendCredentialResponseObject, error) {
	changed, err := h.service.ChangeStatus(ctx, identity.GetUser(ctx), request.ID, api.CredentialStatusSuspended)
	return api.SuspendCredential200JSONResponse(changed), err
}

func (h *Handler) ReactivateCredential(ctx context.Context, request api.ReactivateCredentialRequestObject) (api.ReactivateCredentialResponseObject, error) {
	changed, err := h.service.ChangeStatus(ctx, identity.GetUser(ctx), request.ID, api.CredentialStatusActive)
	return api.ReactivateCredential200JSONResponse(changed), err
}

func (h *Handler) RevokeCredential(ctx context.Context, request api.RevokeCredentialRequestObject) (api.RevokeCredentialResponseObject, error) {
	changed, err := h.service.ChangeStatus(ctx, identity.GetUser(ctx), request.ID, api.CredentialStatusRevoked)
	return api.RevokeCredential200JSONResponse(changed), err
}
