package alarms

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/database"
)

// Trigger is the cause of an alarm.
type Trigger struct {
	OrgID     uuid.UUID
	SiteID    uuid.UUID
	Type      api.AlarmType
	DoorID    *uuid.UUID
	VisitorID *uuid.UUID
	// OnsetAt identifies a lasting condition: the opening of a held door, or the last heartbeat of
	// an offline reader. It is nil for an alarm that a single event causes.
	OnsetAt  *time.Time
	RaisedAt time.Time
}

// RaiseAlarms opens an alarm for each trigger, in ctx's transaction. Unique indexes drop a trigger
// that repeats a door's OnsetAt, an open fire or tamper alarm of its door, or an unresolved alarm
// of its visitor, so concurrent callers raise one alarm between them.
func (s *Service) RaiseAlarms(ctx context.Context, triggers ...Trigger) error {
	raisedByGroup := map[notificationGroup][]Alarm{}
	for _, trigger := range triggers {
		alarm := trigger.buildAlarm()
		result := s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&alarm)
		if result.Error != nil {
			return fmt.Errorf("raise alarm type=%s site_id=%s: %w", trigger.Type, trigger.SiteID, result.Error)
		}
		if result.RowsAffected > 0 {
			group := s.getNotificationGroup(trigger)
			raisedByGroup[group] = append(raisedByGroup[group], alarm)
		}
	}
	for group, raised := range raisedByGroup {
		s.Hub.Publish(ctx, live.Update{OrgID: group.orgID, SiteID: group.siteID, Topic: api.LiveTopicAlarms})
		if err := s.notifySecurity(ctx, group, raised); err != nil {
			return err
		}
	}
	return nil
}

func (t Trigger) buildAlarm() Alarm {
	return Alarm{
		ID:        database.NewID(),
		SiteID:    t.SiteID,
		DoorID:    t.DoorID,
		VisitorID: t.VisitorID,
		Type:      t.Type,
		State:     api.AlarmStateOpen,
		OnsetAt:   t.OnsetAt,
		RaisedAt:  t.RaisedAt,
	}
}
