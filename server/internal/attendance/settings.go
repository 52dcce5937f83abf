package attendance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/sitetime"
)

// Scope selects an organisation's people, optionally only those of one site or one person.
type Scope struct {
	OrgID    uuid.UUID
	SiteID   *uuid.UUID
	PersonID *uuid.UUID
}

// LockSchedules makes changes to an organisation's shifts, holidays and settings run one at a time,
// so that each one's recompute sees the others. Take it before any lock on people.
func (s *Service) LockSchedules(ctx context.Context, orgID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Exec("SELECT FROM organisations WHERE id = ? FOR NO KEY UPDATE", orgID).Error; err != nil {
		return fmt.Errorf("lock organisation org_id=%s: %w", orgID, err)
	}
	return nil
}

// ApplyFromToday runs applyChange, which changes the site, time zone or worked-time method of the
// people in scope. Their earlier days keep the previous values, even if they are recomputed later.
// It must run in a transaction.
func (s *Service) ApplyFromToday(ctx context.Context, scope Scope, applyChange func() error) error {
	if err := s.LockSchedules(ctx, scope.OrgID); err != nil {
		return err
	}
	query := s.DB.WithContext(ctx).Table("people").Where("org_id = ?", scope.OrgID)
	if scope.SiteID != nil {
		query = query.Where("site_id = ?", *scope.SiteID)
	}
	if scope.PersonID != nil {
		query = query.Where("id = ?", *scope.PersonID)
	}
	var personIDs []uuid.UUID
	if err := query.Pluck("id", &personIDs).Error; err != nil {
		return fmt.Errorf("list people org_id=%s: %w", scope.OrgID, err)
	}
	if err := s.insertPastSettings(ctx, personIDs); err != nil {
		return err
	}
	if err := applyChange(); err != nil {
		return err
	}
	return s.RecomputeFromDate(ctx, personIDs, sitetime.GetDate(s.Clock.Now(), time.UTC))
}

// insertPastSettings records the current settings for the dates from the previous change until today.
func (s *Service) insertPastSettings(ctx context.Context, personIDs []uuid.UUID) error {
	err := s.DB.WithContext(ctx).Exec(`
		INSERT INTO past_attendance_settings (person_id, dates, site_id, timezone, worked_time_method)
		SELECT people.id, daterange(previous.until_date, today), sites.id, sites.timezone, worked_time_method
		FROM people
		JOIN sites ON sites.id = people.site_id
		JOIN organisations ON organisations.id = people.org_id
		CROSS JOIN CAST(?::timestamptz AT TIME ZONE sites.timezone AS date) AS today
		CROSS JOIN LATERAL (
			SELECT max(upper(dates)) AS until_date FROM past_attendance_settings WHERE person_id = people.id
		) previous
		WHERE people.id = ANY(?) AND (previous.until_date IS NULL OR previous.until_date < today)`,
		s.Clock.Now(), database.NewArray(personIDs)).Error
	if err != nil {
		return fmt.Errorf("insert past attendance settings person_count=%d: %w", len(personIDs), err)
	}
	return nil
}
