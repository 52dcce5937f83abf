// Package people manages the people who hold credentials.
package people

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

func (h *Handler) ListPeople(ctx context.Context, request api.ListPeopleRequestObject) (api.ListPeopleResponseObject, error) {
	params := request.Params
	filter := Filter{
		Search:         params.Search,
		SiteID:         params.SiteID,
		AccessGroupID:  params.AccessGroupID,
		ShiftID:        params.ShiftID,
		Active:         params.Active,
		HasCard:        params.HasCard,
		HasAccessGroup: params.HasAccessGroup,
	}
	list, err := h.service.ListPeople(ctx, identity.GetUser(ctx), filter, params.Limit, params.Cursor)
	return api.ListPeople200JSONResponse(list), err
}

func (h *Handler) ListPersonSummaries(ctx context.Context, request api.ListPersonSummariesRequestObject) (api.ListPersonSummariesResponseObject, error) {
	summaries, err := h.service.ListSummaries(ctx, identity.GetUser(ctx), Filter(request.Params))
	return api.ListPersonSummaries200JSONResponse{Items: summaries}, err
}

func (h *Handler) GetPerson(ctx context.Context, request api.GetPersonRequestObject) (api.GetPersonResponseObject, error) {
	found, err := h.service.GetPerson(ctx, identity.GetUser(ctx), request.ID)
	return api.GetPerson200JSONResponse(found), err
}

func (h *Handler) CreatePerson(ctx context.Context, request api.CreatePersonRequestObject) (api.CreatePersonResponseObject, error) {
	created, err := h.service.CreatePerson(ctx, identity.GetUser(ctx), *request.Body)
	return api.CreatePerson201JSONResponse(created), err
}

func (h *Handler) UpdatePerson(ctx context.Context, request api.UpdatePersonRequestObject) (api.UpdatePersonResponseObject, error) {
	updated, err := h.service.UpdatePerson(ctx, identity.GetUser(ctx), request.ID, *request.Body)
	return api.UpdatePerson200JSONResponse(updated), err
}

func (h *Handler) DeactivatePerson(ctx context.Context, request api.DeactivatePersonRequestObject) (api.DeactivatePersonResponseObject, error) {
	updated, err := h.service.SetActive(ctx, identity.GetUser(ctx), request.ID, false)
	return api.DeactivatePerson200JSONResponse(updated), err
}

func (h *Handler) ReactivatePerson(ctx context.Context, request api.ReactivatePersonRequestObject) (api.ReactivatePersonResponseObject, error) {
	updated, err := h.service.SetActive(ctx, identity.GetUser(ctx), request.ID, true)
	return api.ReactivatePerson200JSONResponse(updated), err
}

func (h *Handler) AssignAccessGroup(ctx context.Context, request api.AssignAccessGroupRequestObject) (api.AssignAccessGroupResponseObject, error) {
	return api.AssignAccessGroup204Response{}, h.service.AssignAccessGroup(ctx, identity.GetUser(ctx), *request.Body)
}
