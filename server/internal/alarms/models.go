package alarms

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
)

// TitlesByType names each type of alarm in the user's words.
var TitlesByType = map[api.AlarmType]string{
	api.AlarmTypeFire:          "Fire alarm",
	api.AlarmTypeDoorHeld:      "Door held open",
	api.AlarmTypeDoorForced:    "Door forced",
	api.AlarmTypeTamper:        "Reader tampered",
	api.AlarmTypeDeviceOffline: "Reader offline",
	api.AlarmTypeBlocklistHit:  "Blocklist match",
}

// Alarm is a row of the alarms table.
type Alarm struct {
	ID         uuid.UUID
	SiteID     uuid.UUID
	DoorID     *uuid.UUID
	VisitorID  *uuid.UUID
	Type       api.AlarmType
	State      api.AlarmState
	OnsetAt    *time.Time
	RaisedAt   time.Time
	AckBy      *uuid.UUID
	AckAt      *time.Time
	AckNote    *string
	ResolvedBy *uuid.UUID
	ResolvedAt *time.Time
	Note       *string
}

// alarmRow is an alarm with the names that screens show.
type alarmRow struct {
	Alarm
	DoorName       *string
	DoorState      *api.DoorState
	VisitorName    *string
	AckByName      *string
	ResolvedByName *string
}

func (r alarmRow) toAPI(user identity.User) api.Alarm {
	site, _ := user.FindSite(r.SiteID)
	return api.Alarm{
		ID:             r.ID,
		SiteID:         r.SiteID,
		SiteName:       site.Name,
		DoorID:         r.DoorID,
		DoorName:       r.DoorName,
		DoorState:      r.DoorState,
		VisitorID:      r.VisitorID,
		VisitorName:    r.VisitorName,
		Type:           r.Type,
		State:          r.State,
		OnsetAt:        sitetime.ConvertOptional(r.OnsetAt, site.Location),
		RaisedAt:       r.RaisedAt.In(site.Location),
		AckBy:          r.AckBy,
		AckByName:      r.AckByName,
		AckAt:          sitetime.ConvertOptional(r.AckAt, site.Location),
		AckNote:        r.AckNote,
		ResolvedBy:     r.ResolvedBy,
		ResolvedByName: r.ResolvedByName,
		ResolvedAt:     sitetime.ConvertOptional(r.ResolvedAt, site.Location),
		Note:           r.Note,
	}
}
