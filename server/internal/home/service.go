package home

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/events"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/identity"
)

// Service computes the figures of the Home screen.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// GetSummary returns the figures of one site that user's role may see.
func (s *Service) GetSummary(ctx context.Context, user identity.User, siteID uuid.UUID) (api.HomeSummary, error) {
	var summary api.HomeSummary
	site, err := user.RequireSite(siteID)
	if err != nil {
		return summary, err
	}
	summary.VisitorsOnSiteCount, err = s.countVisitorsOnSite(ctx, user, siteID)
	if err != nil || user.HasRole(api.RoleHost) {
		return summary, err
	}

	if summary.Occupancy, err = s.getOccupancy(ctx, site); err != nil {
		return summary, err
	}
	lateArrivalCount, err := events.NewService(s.Dependencies).CountLateArrivals(ctx, user, siteID)
	summary.LateArrivalCount = &lateArrivalCount
	if err != nil || user.HasRole(api.RoleHR) {
		return summary, err
	}

	openAlarmCount, err := alarms.NewService(s.Dependencies).CountOpenAlarms(ctx, user, siteID)
	summary.OpenAlarmCount = &openAlarmCount
	return summary, err
}

func (s *Service) countVisitorsOnSite(ctx context.Context, user identity.User, siteID uuid.UUID) (int, error) {
	query := s.DB.WithContext(ctx).Table("visitors").Where("site_id = ? AND state = 'onSite'", siteID)
	if user.HasRole(api.RoleHost) {
		query = query.Where("host_person_id = ?", user.PersonID)
	}
	var visitorCount int64
	if err := query.Count(&visitorCount).Error; err != nil {
		return 0, fmt.Errorf("count visitors site_id=%s: %w", siteID, err)
	}
	return int(visitorCount), nil
}
