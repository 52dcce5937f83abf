// Package users manages user accounts, invitations and passwords.
package users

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

func (h *Handler) ListUsers(ctx context.Context, request api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	page, err := h.service.ListUsers(ctx, identity.GetUser(ctx), request.Params)
	return api.ListUsers200JSONResponse(page), err
}

func (h *Handler) GetUser(ctx context.Context, request api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	found, err := h.service.GetUser(ctx, identity.GetUser(ctx), request.ID)
	return api.GetUser200JSONResponse(found), err
}

func (h *Handler) CreateUser(ctx context.Context, request api.CreateUserRequestObject) (api.CreateUserResponseObject, error) {
	created, err := h.service.CreateUser(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreateUser201JSONResponse(created), err
}

func (h *Handler) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	updated, err := h.service.UpdateUser(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.UpdateUser200JSONResponse(updated), err
}

func (h *Handler) DeactivateUser(ctx context.Context, request api.DeactivateUserRequestObject) (api.DeactivateUserResponseObject, error) {
	updated, err := h.service.SetActive(ctx, identity.GetUser(ctx), request.ID, false)
	return api.DeactivateUser200JSONResponse(updated), err
}

func (h *Handler) ReactivateUser(ctx context.Context, request api.ReactivateUserRequestObject) (api.ReactivateUserResponseObject, error) {
	updated, err := h.service.SetActive(ctx, identity.GetUser(ctx), request.ID, true)
	return api.ReactivateUser200JSONResponse(updated), err
}

func (h *Handler) IssuePasswordLink(ctx context.Context, request api.IssuePasswordLinkRequestObject) (api.IssuePasswordLinkResponseObject, error) {
	link, err := h.service.IssuePasswordLink(ctx, identity.GetUser(ctx), request.ID)
	return api.IssuePasswordLink200JSONResponse(link), err
}

func (h *Handler) ListHostCandidates(ctx context.Context, request api.ListHostCandidatesRequestObject) (api.ListHostCandidatesResponseObject, error) {
	page, err := h.service.ListHostCandidates(ctx, identity.GetUser(ctx), request.Params)
	return api.ListHostCandidates200JSONResponse(page), err
}

func (h *Handler) InviteHosts(ctx context.Context, request api.InviteHostsRequestObject) (api.InviteHostsResponseObject, error) {
	result, err := h.service.InviteHosts(ctx, identity.GetUser(ctx), *request.Body)
	return api.InviteHosts200JSONResponse(result), err
}

func (h *Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.service.RequestPasswordReset(ctx, request.Body.Email)
}

func (h *Handler) CheckPasswordToken(ctx context.Context, request api.CheckPasswordTokenRequestObject) (api.CheckPasswordTokenResponseObject, error) {
	found, err := h.service.CheckPasswordToken(ctx, request.Body.Token)
	return api.CheckPasswordToken200JSONResponse(found), err
}

func (h *Handler) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	return api.SetPassword204Response{}, h.service.SetPassword(ctx, *request.Body)
}

func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.service.ChangePassword(ctx, identity.GetUser(ctx), *request.Body)
}

func (h *Handler) UpdateOwnPhone(ctx context.Context, request api.UpdateOwnPhoneRequestObject) (api.UpdateOwnPhoneResponseObject, error) {
	return api.UpdateOwnPhone204Response{}, h.service.UpdateOwnPhone(ctx, identity.GetUser(ctx), request.Body.Phone)
}
