package sites

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/audit"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/wording"
)

// dependents lists the rows that keep a site from being deleted.
var dependents = []struct{ table, condition, singular, plural string }{
	{"doors", "deleted_at IS NULL", "door", "doors"},
	{"gateways", "revoked_at IS NULL", "gateway", "gateways"},
	{"people", "active", "active person", "active people"},
	{"visitors", "state IN ('expected', 'onSite')", "current visitor", "current visitors"},
	{"alarms", "state IN ('open', 'acknowledged')", "unresolved alarm", "unresolved alarms"},
	{"user_sites", "user_id IN (SELECT id FROM users WHERE active AND role <> 'admin')", "assigned user", "assigned users"},
}

// DeleteSite marks an unused site as deleted. The row stays, so that history keeps its name.
func (s *Service) DeleteSite(ctx context.Context, user identity.User, siteID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// This lock waits for the foreign key checks of rows that are being added to the site.
		row, err := s.lockSite(ctx, user.OrgID, siteID, "UPDATE")
		if err != nil {
			return err
		}
		if err := s.requireUnused(ctx, row); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Model(&row).Update("deleted_at", s.Clock.Now()).Error; err != nil {
			return translateError(err, siteID)
		}
		return s.recordChange(ctx, user, row, audit.Change{Action: "deleted", Before: row})
	})
}

func (s *Service) requireUnused(ctx context.Context, row site) error {
	var descriptions []string
	for _, dependent := range dependents {
		var rowCount int64
		err := s.DB.WithContext(ctx).Table(dependent.table).
			Where("site_id = ?", row.ID).Where(dependent.condition).Count(&rowCount).Error
		if err != nil {
			return fmt.Errorf("count %s site_id=%s: %w", dependent.table, row.ID, err)
		}
		if rowCount > 0 {
			descriptions = append(descriptions, wording.FormatCount(int(rowCount), dependent.singular, dependent.plural))
		}
	}
	if len(descriptions) == 0 {
		return nil
	}
	return apperror.New(apperror.KindConflict, "inUse",
		fmt.Sprintf("%s can't be deleted while it has %s.", row.Name, wording.FormatList(descriptions)))
}
