package alarms

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/textnorm"
)

type auditValues struct {
	State api.AlarmState `json:"state"`
	Note  *string        `json:"note,omitempty"`
}

// AcknowledgeAlarm acknowledges an open alarm, and returns any other alarm unchanged.
func (s *Service) AcknowledgeAlarm(ctx context.Context, user identity.User, alarmID uuid.UUID, note *string) (api.Alarm, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		alarm, err := s.lockAlarm(ctx, user, alarmID)
		if err != nil || alarm.State != api.AlarmStateOpen {
			return err
		}
		changes := Alarm{State: api.AlarmStateAcknowledged, AckBy: &user.ID, AckAt: new(s.Clock.Now()), AckNote: textnorm.TrimOptional(note)}
		return s.changeState(ctx, user, alarm, changes)
	})
	if err != nil {
		return api.Alarm{}, err
	}
	return s.GetAlarm(ctx, user, alarmID)
}

// ResolveAlarm resolves an alarm, and acknowledges it too if it is open. It refuses a resolved
// alarm, so that the caller learns that note was not kept.
func (s *Service) ResolveAlarm(ctx context.Context, user identity.User, alarmID uuid.UUID, note string) (api.Alarm, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		alarm, err := s.lockAlarm(ctx, user, alarmID)
		if err != nil {
			return err
		}
		if alarm.State == api.AlarmStateResolved {
			return apperror.New(apperror.KindConflict, "alarmResolved", *alarm.ResolvedByName+" has already resolved this alarm.")
		}
		now := s.Clock.Now()
		changes := Alarm{State: api.AlarmStateResolved, ResolvedBy: &user.ID, ResolvedAt: &now, Note: new(strings.TrimSpace(note))}
		if alarm.State == api.AlarmStateOpen {
			changes.AckBy, changes.AckAt = &user.ID, &now
		}
		if err := notifications.NewService(s.Dependencies).CancelNotifications(ctx, raisedKind, alarmID); err != nil {
			return err
		}
		return s.changeState(ctx, user, alarm, changes)
	})
	if err != nil {
		return api.Alarm{}, err
	}
	return s.GetAlarm(ctx, user, alarmID)
}

func (s *Service) lockAlarm(ctx context.Context, user identity.User, alarmID uuid.UUID) (api.Alarm, error) {
	err := s.DB.WithContext(ctx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("id = ? AND site_id = ANY(?)", alarmID, database.NewArray(user.SiteIDs())).Find(&Alarm{}).Error
	if err != nil {
		return api.Alarm{}, fmt.Errorf("lock alarm id=%s: %w", alarmID, err)
	}
	return s.GetAlarm(ctx, user, alarmID)
}

// changeState writes the non-zero fields of changes, and audits and publishes the new state.
func (s *Service) changeState(ctx context.Context, user identity.User, alarm api.Alarm, changes Alarm) error {
	if err := s.DB.WithContext(ctx).Model(&Alarm{ID: alarm.ID}).Updates(changes).Error; err != nil {
		return fmt.Errorf("update alarm id=%s state=%s: %w", alarm.ID, changes.State, err)
	}
	s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, SiteID: alarm.SiteID, Topic: api.LiveTopicAlarms})

	entityName := TitlesByType[alarm.Type]
	if alarm.DoorName != nil {
		entityName += " at " + *alarm.DoorName
	}
	return audit.NewService(s.Dependencies).RecordChanges(ctx, user, audit.Change{
		Action:     string(changes.State),
		EntityType: "alarm",
		EntityID:   alarm.ID,
		EntityName: entityName,
		SiteID:     &alarm.SiteID,
		Before:     auditValues{State: alarm.State},
		After:      auditValues{State: changes.State, Note: cmp.Or(changes.Note, changes.AckNote)},
	})
}
