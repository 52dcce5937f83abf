// Package webreports serves the reports as web pages, to a browser with its own sign-in and to the
// app's web view through a ticket.
package webreports

import (
	"context"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/identity"
)

// Handler serves this package's API operation.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler on deps.
func NewHandler(deps platform.Dependencies) *Handler {
	return &Handler{service: NewService(deps)}
}

func (h *Handler) CreateWebTicket(ctx context.Context, _ api.CreateWebTicketRequestObject) (api.CreateWebTicketResponseObject, error) {
	ticket, err := h.service.createTicket(ctx, identity.GetUser(ctx))
	return api.CreateWebTicket201JSONResponse{Ticket: ticket}, err
}
