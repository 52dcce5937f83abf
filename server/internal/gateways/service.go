package gateways

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
)

// Service manages site gateways and their keys.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// ListGateways returns a page of gateways by name, the revoked ones last.
func (s *Service) ListGateways(ctx context.Context, user identity.User, params api.ListGatewaysParams) (api.GatewayList, error) {
	request, err := pagination.ParseRequest[sortKey](params.Limit, params.Cursor)
	if err != nil {
		return api.GatewayList{}, err
	}
	siteIDs, err := user.ResolveSiteFilter(params.SiteID)
	if err != nil {
		return api.GatewayList{}, err
	}
	query := s.DB.WithContext(ctx).Where("site_id = ANY(?)", database.NewArray(siteIDs))
	if after := request.After; after != nil {
		query = query.Where("(revoked_at IS NOT NULL, lower(name), id) > (?, lower(?), ?)", after.IsRevoked, after.Name, after.ID)
	}
	var rows []gateway
	if err := query.Order("revoked_at IS NOT NULL, lower(name), id").Limit(request.QueryLimit()).Find(&rows).Error; err != nil {
		return api.GatewayList{}, fmt.Errorf("list gateways org_id=%s: %w", user.OrgID, err)
	}
	rows, nextCursor, err := pagination.TrimPage(request, rows, gateway.getSortKey)
	items := make([]api.Gateway, len(rows))
	for index, row := range rows {
		items[index] = row.toAPI(user, s.Clock.Now())
	}
	return api.GatewayList{Items: items, NextCursor: nextCursor}, err
}

// GetGateway returns a gateway of user's organisation.
func (s *Service) GetGateway(ctx context.Context, user identity.User, gatewayID uuid.UUID) (api.Gateway, error) {
	var row gateway
	err := s.DB.WithContext(ctx).Take(&row, "id = ? AND org_id = ?", gatewayID, user.OrgID).Error
	return row.toAPI(user, s.Clock.Now()), database.TranslateError(err, "gateway", gatewayID)
}

// RecordHeartbeat stores the current time as the time at which caller was last seen.
func (s *Service) RecordHeartbeat(ctx context.Context, caller identity.Gateway) error {
	if err := s.DB.WithContext(ctx).Model(&gateway{ID: caller.ID}).Update("last_seen_at", s.Clock.Now()).Error; err != nil {
		return database.TranslateError(err, "gateway", caller.ID)
	}
	s.Hub.Publish(ctx, live.Update{OrgID: caller.OrgID, SiteID: caller.SiteID, Topic: api.LiveTopicGateways})
	return nil
}
