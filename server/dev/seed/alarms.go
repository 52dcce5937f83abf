package seed

import (
	"context"
	"time"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
)

type sampleAlarm struct {
	age       time.Duration
	alarmType api.AlarmType
	siteIndex int
	doorName  string
	// An alarm with a note is resolved, and one with only an ackNote is acknowledged.
	ackNote string
	note    string
}

var sampleAlarms = []sampleAlarm{
	{4 * time.Minute, api.AlarmTypeDoorForced, 0, "Loading dock", "", ""},
	{9 * time.Minute, api.AlarmTypeDoorHeld, 0, "Lab airlock A", "", ""},
	{82 * time.Minute, api.AlarmTypeDeviceOffline, 0, "Car park gate", "Facilities are checking the cable", ""},
	{228 * time.Minute, api.AlarmTypeTamper, 0, "East turnstile", "Walking over now", "The cleaner knocked the cover. Refitted."},
	{255 * time.Minute, api.AlarmTypeDoorHeld, 0, "Main entrance", "", "Propped open for a furniture delivery."},
	{317 * time.Minute, api.AlarmTypeDoorHeld, 1, "Cold store", "", "A pallet was in the doorway."},
	{1609 * time.Minute, api.AlarmTypeDoorForced, 0, "Server room", "On my way", "Opened with the key by the IT lead."},
	{4411 * time.Minute, api.AlarmTypeDeviceOffline, 1, "Truck gate", "", "Power cut at the gatehouse. Back now."},
	{8923 * time.Minute, api.AlarmTypeFire, 0, "Warehouse", "Evacuating", "Quarterly drill. Everyone was out in 4 minutes."},
	{17402 * time.Minute, api.AlarmTypeDoorHeld, 0, "Canteen", "", "The door closer was adjusted."},
	{29017 * time.Minute, api.AlarmTypeTamper, 1, "Bonded cage", "", "The reader was being serviced."},
}

func (c *company) createAlarms(ctx context.Context) error {
	operatorID := c.usersByRole[api.RoleOperator].ID
	rows := make([]alarms.Alarm, len(sampleAlarms))
	for index, alarm := range sampleAlarms {
		row := alarms.Alarm{
			ID: database.NewID(), SiteID: c.siteIDs[alarm.siteIndex], DoorID: new(c.doorIDsByName[alarm.doorName]),
			Type: alarm.alarmType, State: api.AlarmStateOpen, RaisedAt: c.Clock.Now().Add(-alarm.age),
		}
		if alarm.ackNote != "" {
			row.State, row.AckNote = api.AlarmStateAcknowledged, &alarm.ackNote
		}
		if alarm.note != "" {
			row.State, row.Note = api.AlarmStateResolved, &alarm.note
			row.ResolvedBy, row.ResolvedAt = &operatorID, new(row.RaisedAt.Add(12*time.Minute))
		}
		if row.State != api.AlarmStateOpen {
			row.AckBy, row.AckAt = &operatorID, new(row.RaisedAt.Add(time.Minute))
		}
		rows[index] = row
	}
	return c.DB.WithContext(ctx).Create(&rows).Error
}
