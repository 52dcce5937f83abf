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
	for _, trigger := range triggers {
		if err := s.raiseAlarm(ctx, trigger); err != nil {
			return fmt.Errorf("raise alarm type=%s site_id=%s: %w", trigger.Type, trigger.SiteID, err)
		}
	}
	return nil
}

func (s *Service) raiseAlarm(ctx context.Context, trigger Trigger) error {
	alarm := Alarm{
		ID:        database.NewID(),
		SiteID:    trigger.SiteID,
		DoorID:    trigger.DoorID,
		VisitorID: trigger.VisitorID,
		Type:      trigger.Type,
		State:     api.AlarmStateOpen,
		OnsetAt:   trigger.OnsetAt,
		RaisedAt:  trigger.RaisedAt,
	}
	result := s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&alarm)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	s.Hub.Publish(ctx, live.Update{OrgID: trigger.OrgID, SiteID: alarm.SiteID, Topic: api.LiveTopicAlarms})
	return nil
}
