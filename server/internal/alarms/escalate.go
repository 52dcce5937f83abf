package alarms

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/notifications"
)

const escalationDelay = 60 * time.Second

type escalatedAlarm struct {
	Alarm
	Names alarmNames `gorm:"embedded"`
	OrgID uuid.UUID
}

// EscalateFireAlarms is a periodic job. It sends each fire alarm that has been open for
// escalationDelay by SMS and e-mail too. The conditional update lets one instance claim each alarm.
func (s *Service) EscalateFireAlarms(ctx context.Context) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		now := s.Clock.Now()
		var claimed []escalatedAlarm
		err := s.DB.WithContext(ctx).Raw(`
			UPDATE alarms SET escalated_at = ? FROM sites
			WHERE sites.id = alarms.site_id AND type = 'fire' AND state = 'open' AND escalated_at IS NULL AND raised_at <= ?
			RETURNING alarms.id, site_id, raised_at, org_id, sites.name AS site_name, timezone,
				coalesce((SELECT name FROM doors WHERE doors.id = door_id), '') AS source_name`,
			now, now.Add(-escalationDelay)).Scan(&claimed).Error
		if err != nil {
			return fmt.Errorf("claim fire alarms to escalate: %w", err)
		}
		for _, alarm := range claimed {
			if err := s.escalateAlarm(ctx, alarm); err != nil {
				return fmt.Errorf("escalate alarm id=%s: %w", alarm.ID, err)
			}
		}
		return nil
	})
}

func (s *Service) escalateAlarm(ctx context.Context, alarm escalatedAlarm) error {
	group := notificationGroup{isLate: s.Clock.Since(alarm.RaisedAt) > lateAlarmAge}
	description, err := describeAlarms(group, []Alarm{alarm.Alarm}, alarm.Names)
	if err != nil {
		return err
	}
	err = notifications.NewService(s.Dependencies).EnqueueNotification(ctx, notifications.Notification{
		OrgID: alarm.OrgID, Kind: "alarmEscalated", ReferenceID: alarm.ID, Priority: notifications.PriorityFire,
		Audience:       notifications.Audience{Roles: []api.Role{api.RoleAdmin, api.RoleOperator}, SiteID: alarm.SiteID},
		ForcedChannels: []api.NotificationChannel{api.NotificationChannelSMS, api.NotificationChannelEmail},
		Title:          "Fire alarm not acknowledged", Body: description, Path: "alarms/" + alarm.ID.String(),
	})
	if err != nil {
		return err
	}
	return audit.NewService(s.Dependencies).RecordSystemChanges(ctx, alarm.OrgID, audit.Change{
		Action: "escalated", EntityType: "alarm", EntityID: alarm.ID, SiteID: &alarm.SiteID,
		EntityName: TitlesByType[api.AlarmTypeFire] + " at " + alarm.Names.SiteName,
	})
}
