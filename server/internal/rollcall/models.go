package rollcall

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
)

const (
	// idleTimeout is how long after its last activity a roll call can still be joined. It keeps the
	// marks of a forgotten roll call out of the next evacuation.
	idleTimeout = 30 * time.Minute
	// endTolerance is how far activity may follow an end before it shows that the count went on.
	endTolerance = time.Minute
	// maxEndExtension keeps a phone with an outdated cache from stretching an old report over newer ones.
	maxEndExtension = 2 * time.Hour
)

type rollCall struct {
	ID             uuid.UUID
	SiteID         uuid.UUID
	AlarmID        *uuid.UUID
	IsDrill        bool
	StartedAt      time.Time
	StartedBy      uuid.UUID
	LastActivityAt time.Time
	EndedAt        *time.Time
	EndedBy        *uuid.UUID
	Totals         api.RollCallTotals `gorm:"embedded"`

	StartedByName string  `gorm:"->"`
	EndedByName   *string `gorm:"->"`
}

type rollCallAlias struct {
	ID         uuid.UUID
	RollCallID uuid.UUID
}

type rollCallMark struct {
	OccupantID uuid.UUID `json:"occupant_id"`
	IsSafe     bool      `json:"is_safe"`
	MarkedAt   time.Time `json:"marked_at"`
	MarkedBy   uuid.UUID `json:"marked_by"`
}

// getJoinDeadline returns the last instant at which another start belongs to the same evacuation.
func (r *rollCall) getJoinDeadline() time.Time {
	if r.EndedAt != nil {
		return *r.EndedAt
	}
	return r.LastActivityAt.Add(idleTimeout)
}

// mergeFrom adds another view of the same evacuation, apart from its end.
func (r *rollCall) mergeFrom(other *rollCall) {
	r.IsDrill = r.IsDrill && other.IsDrill
	r.AlarmID = cmp.Or(r.AlarmID, other.AlarmID)
	if other.StartedAt.Before(r.StartedAt) {
		r.StartedAt, r.StartedBy = other.StartedAt, other.StartedBy
	}
	r.LastActivityAt = sitetime.GetLater(r.LastActivityAt, other.LastActivityAt)
}

// acceptsEnd prefers the first end after which nobody went on counting. An earlier one would stop
// operators in mid-count, and a later one would report the people who have since come back in.
func (r *rollCall) acceptsEnd(endedAt time.Time) bool {
	if r.hasActivityAfter(endedAt) {
		return false
	}
	if r.EndedAt == nil || endedAt.Before(*r.EndedAt) {
		return true
	}
	return r.hasActivityAfter(*r.EndedAt) && endedAt.Sub(*r.EndedAt) <= maxEndExtension
}

func (r *rollCall) hasActivityAfter(endedAt time.Time) bool {
	return r.LastActivityAt.Sub(endedAt) > endTolerance
}

func (r *rollCall) getTitle() string {
	switch {
	case r.IsDrill:
		return "Drill"
	case r.AlarmID != nil:
		return "Fire roll call"
	default:
		return "Roll call"
	}
}

func (r *rollCall) toAPI(user identity.User) api.RollCall {
	site, _ := user.FindSite(r.SiteID)
	summary := api.RollCall{
		ID: r.ID, SiteID: r.SiteID, SiteName: site.Name, IsDrill: r.IsDrill, AlarmID: r.AlarmID,
		StartedAt: r.StartedAt.In(site.Location), StartedByName: r.StartedByName,
	}
	if r.EndedAt != nil {
		summary.EndedAt, summary.EndedByName, summary.Totals = new(r.EndedAt.In(site.Location)), r.EndedByName, &r.Totals
	}
	return summary
}
