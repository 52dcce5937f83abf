package alarms

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/platform/wording"
)

const (
	// lateAlarmAge is the age from which a new alarm comes from a download of old events.
	lateAlarmAge = 5 * time.Minute
	// A long download arrives in many batches, which share one notification in this interval.
	lateNotificationInterval = 30 * time.Minute
)

// The kinds of notification, which the app presents differently.
const (
	raisedKind     = "alarmRaised"
	fireRaisedKind = "fireAlarmRaised"
	lateRaisedKind = "lateAlarmsRaised"
)

// notificationGroup is the key of the new alarms that share one notification.
type notificationGroup struct {
	orgID     uuid.UUID
	siteID    uuid.UUID
	alarmType api.AlarmType
	isLate    bool
}

type alarmNames struct {
	SiteName string
	Timezone string
	// SourceName is the door's or the visitor's.
	SourceName string
}

func (s *Service) getNotificationGroup(trigger Trigger) notificationGroup {
	return notificationGroup{
		orgID: trigger.OrgID, siteID: trigger.SiteID, alarmType: trigger.Type,
		isLate: s.Clock.Since(trigger.RaisedAt) > lateAlarmAge,
	}
}

// notifySecurity tells the site's operators and admins about the alarms of one group.
func (s *Service) notifySecurity(ctx context.Context, group notificationGroup, raised []Alarm) error {
	first := raised[0]
	var names alarmNames
	err := s.DB.WithContext(ctx).Raw(`
		SELECT name AS site_name, timezone,
			coalesce((SELECT name FROM doors WHERE id = ?), (SELECT full_name FROM visitors WHERE id = ?), '') AS source_name
		FROM sites WHERE id = ?`, first.DoorID, first.VisitorID, first.SiteID).Scan(&names).Error
	if err != nil {
		return fmt.Errorf("read names alarm_id=%s: %w", first.ID, err)
	}
	body, err := describeAlarms(group, raised, names)
	if err != nil {
		return err
	}
	message := notifications.Notification{
		OrgID: group.orgID, Kind: raisedKind, ReferenceID: group.siteID, Priority: notifications.PriorityAlarm,
		Audience: notifications.Audience{Roles: []api.Role{api.RoleAdmin, api.RoleOperator}, SiteID: group.siteID},
		Title:    TitlesByType[group.alarmType], Body: body, Path: "alarms",
	}
	if len(raised) == 1 {
		message.ReferenceID, message.Path = first.ID, "alarms/"+first.ID.String()
	}
	switch {
	case group.alarmType == api.AlarmTypeFire:
		message.Kind, message.Priority = fireRaisedKind, notifications.PriorityFire
	case group.isLate:
		message.Kind, message.ReferenceID, message.MinInterval = lateRaisedKind, group.siteID, lateNotificationInterval
		message.Title, message.Path = "Earlier alarms have come in", "alarms"
		message.Body = names.SiteName + " had alarms while a reader or its gateway was offline."
	}
	return notifications.NewService(s.Dependencies).EnqueueNotification(ctx, message)
}

// describeAlarms returns text such as "Main entrance and 2 more, Riverside HQ, 14:05".
func describeAlarms(group notificationGroup, raised []Alarm, names alarmNames) (string, error) {
	location, err := sitetime.LoadLocation(names.Timezone)
	if err != nil {
		return "", err
	}
	timeLayout := "15:04"
	if group.isLate {
		timeLayout = "Mon 2 Jan 15:04 (reported late)"
	}
	siteAndTime := names.SiteName + ", " + raised[0].RaisedAt.In(location).Format(timeLayout)
	switch {
	case names.SourceName == "":
		return siteAndTime, nil
	case len(raised) == 1:
		return names.SourceName + ", " + siteAndTime, nil
	default:
		return fmt.Sprintf("%s and %s more, %s", names.SourceName, wording.FormatNumber(len(raised)-1), siteAndTime), nil
	}
}
