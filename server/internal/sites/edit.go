package sites

import (
	"context"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/organisations"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

// CreateSite adds a site, within the limit of the organisation's edition and deployment.
func (s *Service) CreateSite(ctx context.Context, user identity.User, input api.SiteInput) (api.Site, error) {
	row := site{
		ID: database.ResolveID(input.ID), OrgID: user.OrgID, Timezone: user.OrgLocation.String(),
		Version: 1, CreatedAt: s.Clock.Now(),
	}
	row.applyInput(input)
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := organisations.NewService(s.Dependencies).RequireSiteCapacity(ctx, user.OrgID); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
			return translateError(err, row.ID)
		}
		return s.recordChange(ctx, user, row, audit.Change{Action: "created", After: row})
	})
	if err != nil {
		return api.Site{}, err
	}
	return s.GetSite(ctx, user, row.ID)
}

// UpdateSite edits a site.
func (s *Service) UpdateSite(ctx context.Context, user identity.User, siteID uuid.UUID, input api.SiteInput) (api.Site, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// A change of time zone needs this lock, which must precede the site's.
		if _, err := organisations.NewService(s.Dependencies).LockOrganisation(ctx, user.OrgID); err != nil {
			return err
		}
		before, err := s.lockSite(ctx, user.OrgID, siteID, "NO KEY UPDATE")
		if err != nil {
			return err
		}
		if err := apperror.CheckVersion("site", input.Version, before.Version); err != nil {
			return err
		}
		after := before
		after.applyInput(input)
		after.Version++
		if err := s.storeEdit(ctx, before, after); err != nil {
			return err
		}
		return s.recordChange(ctx, user, after, audit.Change{Action: "updated", Before: before, After: after})
	})
	if err != nil {
		return api.Site{}, err
	}
	return s.GetSite(ctx, user, siteID)
}

func (s *Service) storeEdit(ctx context.Context, before, after site) error {
	updateRow := func() error {
		return translateError(s.DB.WithContext(ctx).Select("*").Updates(&after).Error, after.ID)
	}
	if after.Timezone == before.Timezone {
		return updateRow()
	}
	scope := attendance.Scope{OrgID: after.OrgID, SiteID: &after.ID}
	return attendance.NewService(s.Dependencies).ApplyFromToday(ctx, scope, updateRow)
}

// recordChange audits change as a change of row, and publishes it.
func (s *Service) recordChange(ctx context.Context, user identity.User, row site, change audit.Change) error {
	s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, SiteID: row.ID, Topic: api.LiveTopicSites})
	change.EntityType, change.EntityID, change.EntityName, change.SiteID = "site", row.ID, row.Name, &row.ID
	return audit.NewService(s.Dependencies).RecordChanges(ctx, user, change)
}
