// Package auth signs users in and authenticates users and gateways.
package auth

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

func (h *Handler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	token, err := h.service.SignIn(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	user, err := h.service.AuthenticateUser(ctx, token)
	return api.SignIn200JSONResponse{Token: token, User: toSessionUser(user)}, err
}

func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.service.SignOut(ctx, identity.GetUser(ctx))
}

func (h *Handler) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.service.GetProfile(ctx, identity.GetUser(ctx))
	return api.GetProfile200JSONResponse(profile), err
}
