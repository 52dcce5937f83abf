package reports

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/validation"
)

const maxDayCount = 366

// Filter is what a caller asks a report to cover. From and To are inclusive site dates.
type Filter struct {
	From time.Time
	To   time.Time
	// SiteID is nil for all the user's sites.
	SiteID *uuid.UUID
	// Status is only for AttendanceDays.
	Status *api.AttendanceStatus
}

func (f Filter) countDays() int {
	return int(f.To.Sub(f.From)/(24*time.Hour)) + 1
}

// selection is a Filter that its user may read.
type selection struct {
	Filter
	user         identity.User
	siteIDs      []uuid.UUID
	isEnterprise bool
	readAt       time.Time
}

func (s *Service) resolveFilter(ctx context.Context, user identity.User, kind api.ReportKind, filter Filter) (selection, error) {
	if !CanRead(user, kind) {
		return selection{}, apperror.NewForbidden()
	}
	if err := validation.ValidateDateRange(filter.From, filter.To, maxDayCount); err != nil {
		return selection{}, err
	}
	siteIDs, err := user.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return selection{}, err
	}
	var organisation struct{ Deployment api.Deployment }
	if err := s.DB.WithContext(ctx).Table("organisations").Take(&organisation, "id = ?", user.OrgID).Error; err != nil {
		return selection{}, fmt.Errorf("load deployment org_id=%s: %w", user.OrgID, err)
	}
	isEnterprise := organisation.Deployment == api.DeploymentEnterprise
	if filter.SiteID == nil && !isEnterprise && countCurrentSites(user) > 1 {
		return selection{}, apperror.NewFieldError("enterpriseOnly", "siteId",
			"Choose a site. Reports across sites need the enterprise deployment.")
	}
	return selection{Filter: filter, user: user, siteIDs: siteIDs, isEnterprise: isEnterprise, readAt: s.Clock.Now()}, nil
}

func countCurrentSites(user identity.User) int {
	return len(slices.DeleteFunc(slices.Clone(user.Sites), func(site identity.Site) bool { return site.IsDeleted }))
}

func (s selection) getSite(siteID uuid.UUID) identity.Site {
	site, _ := s.user.FindSite(siteID)
	return site
}
