package rollcall

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/sitetime"
)

// maxMarkLead lets a mark follow an entry that a reader's fast clock stamped in the future.
const maxMarkLead = 5 * time.Minute

// submission is one phone's view of a roll call, with its times limited by the server's clock.
type submission struct {
	rollCall
	marks     []rollCallMark
	resumedAt *time.Time
}

func newSubmission(aliasID, userID uuid.UUID, changes api.RollCallChanges, now time.Time) *submission {
	// Phones send startedAt back with every change, at millisecond precision.
	startedAt := sitetime.GetEarlier(changes.StartedAt, now).Truncate(time.Millisecond)
	submitted := &submission{rollCall: rollCall{
		ID: aliasID, SiteID: changes.SiteID, AlarmID: changes.AlarmID, IsDrill: changes.IsDrill,
		StartedAt: startedAt, StartedBy: userID,
	}}
	lastActivityAt := startedAt
	for _, mark := range changes.Marks {
		markedAt := sitetime.GetEarlier(time.UnixMilli(mark.AtMs), now.Add(maxMarkLead))
		submitted.marks = append(submitted.marks,
			rollCallMark{OccupantID: mark.OccupantID, IsSafe: mark.IsSafe, MarkedAt: markedAt, MarkedBy: userID})
		lastActivityAt = sitetime.GetLater(lastActivityAt, markedAt)
	}
	if changes.ResumedAt != nil {
		submitted.resumedAt = changes.ResumedAt
		lastActivityAt = sitetime.GetLater(lastActivityAt, *changes.ResumedAt)
	}
	submitted.LastActivityAt = sitetime.GetEarlier(lastActivityAt, now)
	if changes.EndedAt != nil {
		submitted.EndedAt, submitted.EndedBy = new(sitetime.GetLater(startedAt, sitetime.GetEarlier(*changes.EndedAt, now))), &userID
	}
	return submitted
}

func (s *submission) applyTo(target *rollCall) {
	if s.resumedAt != nil && target.EndedAt != nil && s.resumedAt.After(*target.EndedAt) {
		target.EndedAt, target.EndedBy = nil, nil
	}
	target.mergeFrom(&s.rollCall)
	if s.EndedAt != nil && target.acceptsEnd(*s.EndedAt) {
		target.EndedAt, target.EndedBy = s.EndedAt, s.EndedBy
	}
}
