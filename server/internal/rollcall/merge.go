package rollcall

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

// MergeRollCall applies one phone's changes to the roll call that aliasID names or joins. Changes
// may arrive late, repeatedly, and in any order between phones.
func (s *Service) MergeRollCall(ctx context.Context, user identity.User, aliasID uuid.UUID, changes api.RollCallChanges) (api.RollCall, error) {
	if err := s.checkReferences(ctx, user, aliasID, changes); err != nil {
		return api.RollCall{}, err
	}
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// The site's row serialises its roll calls, including those that do not exist yet.
		if err := s.DB.WithContext(ctx).Exec("SELECT FROM sites WHERE id = ? FOR NO KEY UPDATE", changes.SiteID).Error; err != nil {
			return err
		}
		if err := s.applySubmission(ctx, user, newSubmission(aliasID, user.ID, changes, s.Clock.Now())); err != nil {
			return err
		}
		s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, SiteID: changes.SiteID, Topic: api.LiveTopicRollCalls})
		return s.endSuperseded(ctx, user, changes.SiteID)
	})
	if err != nil {
		return api.RollCall{}, fmt.Errorf("merge roll call id=%s: %w", aliasID, err)
	}
	return s.GetRollCall(ctx, user, aliasID)
}

func (s *Service) checkReferences(ctx context.Context, user identity.User, aliasID uuid.UUID, changes api.RollCallChanges) error {
	if aliasID == uuid.Nil {
		return apperror.NewNotFound("roll call")
	}
	if _, err := user.RequireSite(changes.SiteID); err != nil || changes.AlarmID == nil {
		return err
	}
	var alarmCount int64
	err := s.DB.WithContext(ctx).Table("alarms").
		Where("id = ? AND site_id = ? AND type = 'fire'", changes.AlarmID, changes.SiteID).Count(&alarmCount).Error
	if err != nil {
		return fmt.Errorf("find alarm id=%s: %w", changes.AlarmID, err)
	}
	if alarmCount == 0 {
		return apperror.NewNotFound("fire alarm")
	}
	return nil
}

func (s *Service) applySubmission(ctx context.Context, user identity.User, submitted *submission) error {
	target, err := s.resolveTarget(ctx, user, submitted)
	if err != nil {
		return err
	}
	before := *target
	submitted.applyTo(target)
	storedMarkCount, err := s.storeMarks(ctx, target, submitted.marks)
	if err != nil {
		return err
	}
	if target.EndedAt != nil {
		if err := s.absorbOverlapping(ctx, target); err != nil {
			return err
		}
	}
	if err := s.storeRollCall(ctx, target); err != nil {
		return err
	}
	return s.auditProgress(ctx, user, &before, target, storedMarkCount)
}

// resolveTarget returns the stored roll call that a submission belongs to, and creates it if needed.
func (s *Service) resolveTarget(ctx context.Context, user identity.User, submitted *submission) (*rollCall, error) {
	target, found, err := findFirst(s.queryByAlias(ctx, submitted.ID))
	if found && target.SiteID != submitted.SiteID {
		return nil, apperror.NewNotFound("roll call")
	}
	if err != nil || found {
		return target, err
	}

	target, found, err = findFirst(s.queryRollCalls(ctx).Where("site_id = ?", submitted.SiteID).
		Where("alarm_id = ? OR (started_at <= ? AND (ended_at > ? OR (ended_at IS NULL AND last_activity_at >= ?)))",
			submitted.AlarmID, submitted.getJoinDeadline(), submitted.StartedAt, submitted.StartedAt.Add(-idleTimeout)).
		Order("started_at, id"))
	if err != nil {
		return nil, err
	}
	action := "joined"
	if !found {
		action, target = "started", new(submitted.rollCall)
		target.EndedAt, target.EndedBy = nil, nil
		if err := s.DB.WithContext(ctx).Create(target).Error; err != nil {
			return nil, fmt.Errorf("create roll call: %w", err)
		}
	}
	if err := s.DB.WithContext(ctx).Create(&rollCallAlias{ID: submitted.ID, RollCallID: target.ID}).Error; err != nil {
		return nil, fmt.Errorf("create alias: %w", err)
	}
	return target, s.auditAction(ctx, user, target, action)
}

// absorbOverlapping merges into target the ended roll calls that its time span has grown to overlap.
func (s *Service) absorbOverlapping(ctx context.Context, target *rollCall) error {
	var others []*rollCall
	err := s.DB.WithContext(ctx).Find(&others, "site_id = ? AND id <> ? AND started_at < ? AND ended_at > ?",
		target.SiteID, target.ID, target.EndedAt, target.StartedAt).Error
	if err != nil {
		return fmt.Errorf("list overlapping roll calls: %w", err)
	}
	for _, other := range others {
		target.mergeFrom(other)
		if other.EndedAt.After(*target.EndedAt) {
			target.EndedAt, target.EndedBy = other.EndedAt, other.EndedBy
		}
		marks, err := s.listMarks(ctx, other.ID)
		if err != nil {
			return err
		}
		if _, err := s.storeMarks(ctx, target, marks); err != nil {
			return err
		}
		err = s.DB.WithContext(ctx).Model(&rollCallAlias{}).Where("roll_call_id = ?", other.ID).Update("roll_call_id", target.ID).Error
		if err != nil {
			return fmt.Errorf("move aliases roll_call_id=%s: %w", other.ID, err)
		}
		if err := s.DB.WithContext(ctx).Delete(other).Error; err != nil {
			return fmt.Errorf("delete absorbed roll call id=%s: %w", other.ID, err)
		}
	}
	return nil
}

// endSuperseded ends, at its last activity, each running roll call that is not the site's newest.
func (s *Service) endSuperseded(ctx context.Context, user identity.User, siteID uuid.UUID) error {
	newestID := s.DB.WithContext(ctx).Model(&rollCall{}).Select("id").Where("site_id = ?", siteID).Order(newestFirst).Limit(1)
	var superseded []*rollCall
	if err := s.DB.WithContext(ctx).Find(&superseded, "site_id = ? AND ended_at IS NULL AND id <> (?)", siteID, newestID).Error; err != nil {
		return fmt.Errorf("list superseded roll calls: %w", err)
	}
	for _, row := range superseded {
		row.EndedAt = &row.LastActivityAt
		if err := s.storeRollCall(ctx, row); err != nil {
			return err
		}
		if err := s.auditAction(ctx, user, row, "superseded"); err != nil {
			return err
		}
	}
	return nil
}

// storeRollCall updates row, and rebuilds its report if it has ended.
func (s *Service) storeRollCall(ctx context.Context, row *rollCall) (err error) {
	if row.EndedAt != nil {
		if row.Totals, err = s.storeReport(ctx, row); err != nil {
			return err
		}
	}
	if err := s.DB.WithContext(ctx).Select("*").Omit("id", "site_id").Updates(row).Error; err != nil {
		return fmt.Errorf("update roll call id=%s: %w", row.ID, err)
	}
	return nil
}
