package alarms

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
)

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
