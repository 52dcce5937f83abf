package corrections

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/wording"
	"lintel/server/internal/review"
)

// hasTakenEffect holds for every approved correction, because its day has already begun.
const hasTakenEffect = true

// correction adds the punch at At, removes the one that ReplacedEventID names, or does both.
type correction struct {
	review.Request
	Date              time.Time
	At                *time.Time
	Direction         *api.Direction
	ReplacedEventID   *uuid.UUID
	ReplacedAt        *time.Time
	ReplacedDirection *api.Direction
}

func (correction) TableName() string {
	return "punch_corrections"
}

func (c correction) toAPI(user identity.User) api.PunchCorrection {
	return api.PunchCorrection{
		ID:            c.ID,
		PersonID:      c.Person.ID,
		PersonName:    c.Person.Name,
		SiteName:      c.Person.SiteName,
		Date:          types.Date{Time: c.Date},
		AddedPunch:    c.buildPunch(c.At, c.Direction),
		ReplacedPunch: c.buildPunch(c.ReplacedAt, c.ReplacedDirection),
		Reason:        c.Reason,
		State:         c.State,
		CreatedAt:     c.CreatedAt.In(c.Person.Timezone.Location),
		Decision:      c.GetDecision(),
		CanCancel:     c.CheckCancellable(user, hasTakenEffect) == nil,
	}
}

func (c correction) buildPunch(at *time.Time, direction *api.Direction) *api.CorrectedPunch {
	if at == nil {
		return nil
	}
	return &api.CorrectedPunch{At: at.In(c.Person.Timezone.Location), Direction: *direction}
}

func (c correction) buildEvent() review.Event {
	added, replaced := c.buildPunch(c.At, c.Direction), c.buildPunch(c.ReplacedAt, c.ReplacedDirection)
	var change string
	switch {
	case replaced == nil:
		change = "add " + formatPunch(added)
	case added == nil:
		change = "remove " + formatPunch(replaced)
	default:
		change = fmt.Sprintf("change %s to %s", formatPunch(replaced), formatPunch(added))
	}
	return review.Event{
		Kind: api.ApprovalKindCorrection, ItemID: c.ID, Person: c.Person,
		Decision:    review.Decision{State: c.State, Note: c.DecisionNote},
		Summary:     wording.FormatDate(c.Date) + ": " + change,
		AuditValues: map[string]any{"date": c.Date.Format(time.DateOnly), "change": change, "reason": c.Reason},
		Path:        fmt.Sprintf("requests/%s?kind=%s", c.Person.ID, api.ApprovalKindCorrection),
	}
}

func formatPunch(punch *api.CorrectedPunch) string {
	return fmt.Sprintf("%s %s", punch.Direction, punch.At.Format("15:04"))
}
