package approvals

import (
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/wording"
	"lintel/server/internal/review"
)

// overtimeKey is the ID of pending overtime. It includes the minutes, so it ceases to match the day
// when they change.
type overtimeKey struct {
	personID    uuid.UUID
	date        time.Time
	overtimeMin int
}

func (k overtimeKey) String() string {
	return fmt.Sprintf("%s_%s_%d", k.personID, k.date.Format(time.DateOnly), k.overtimeMin)
}

func parseOvertimeKey(text string) (overtimeKey, error) {
	personText, remainder, _ := strings.Cut(text, "_")
	dateText, minutesText, _ := strings.Cut(remainder, "_")
	personID, personErr := uuid.Parse(personText)
	date, dateErr := time.Parse(time.DateOnly, dateText)
	overtimeMin, minutesErr := strconv.Atoi(minutesText)
	if errors.Join(personErr, dateErr, minutesErr) != nil {
		return overtimeKey{}, apperror.NewNotFound("overtime")
	}
	return overtimeKey{personID: personID, date: date, overtimeMin: overtimeMin}, nil
}

// overtime is one day's overtime, with a decision if ID is set. Person has the site of that day.
type overtime struct {
	ID            uuid.UUID
	Person        review.Person `gorm:"embedded;embeddedPrefix:person_"`
	Date          time.Time
	DaySiteID     uuid.UUID `gorm:"column:site_id"`
	WorkedMin     int
	OvertimeMin   int
	State         api.ApprovalState
	DecidedBy     uuid.UUID
	DecidedByName string `gorm:"->"`
	DecidedAt     time.Time
	DecisionNote  *string
	IsInForce     bool `gorm:"->"`
}

func (overtime) TableName() string {
	return "overtime_decisions"
}

func (o overtime) toAPI(user identity.User) api.OvertimeApproval {
	item := api.OvertimeApproval{
		ID:          overtimeKey{personID: o.Person.ID, date: o.Date, overtimeMin: o.OvertimeMin}.String(),
		PersonID:    o.Person.ID,
		PersonName:  o.Person.Name,
		SiteName:    o.Person.SiteName,
		Date:        types.Date{Time: o.Date},
		WorkedMin:   o.WorkedMin,
		OvertimeMin: o.OvertimeMin,
		State:       o.State,
	}
	if o.ID != uuid.Nil {
		item.ID = o.ID.String()
		item.IsSuperseded = new(!o.IsInForce)
		item.CanCancel = o.IsInForce && o.Person.HasApprover(user)
		item.Decision = &api.ApprovalDecision{
			UserName: o.DecidedByName, At: o.DecidedAt.In(o.Person.Timezone.Location), Note: o.DecisionNote,
		}
	}
	return item
}

func (o overtime) buildEvent(decision review.Decision) review.Event {
	date := o.Date.Format(time.DateOnly)
	return review.Event{
		Kind: api.ApprovalKindOvertime, ItemID: o.ID, Person: o.Person, Decision: decision,
		Summary:     wording.FormatDate(o.Date) + ", " + wording.FormatMinutes(o.OvertimeMin),
		AuditValues: map[string]any{"date": date, "overtime": wording.FormatMinutes(o.OvertimeMin)},
		Path:        fmt.Sprintf("attendance/%s/%s", o.Person.ID, date),
	}
}
