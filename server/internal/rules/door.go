package rules

import (
	"slices"
	"time"
)

// GrantDuration is how long after a grant its door may open.
const GrantDuration = 5 * time.Second

// InterlockPartner is the state of another door in the same interlock group.
type InterlockPartner struct {
	// IsClosed is false for an open, held, forced or offline door.
	IsClosed bool
	// ReservedAt is the time of the door's last grant, or zero when the door has closed since.
	ReservedAt time.Time
}

// IsInterlockBlocked reports whether a partner is not closed, or could still open on a grant.
func IsInterlockBlocked(partners []InterlockPartner, at time.Time) bool {
	return slices.ContainsFunc(partners, func(partner InterlockPartner) bool {
		// Of two simultaneous swipes, the one with the later timestamp can be decided first.
		return !partner.IsClosed || at.Sub(partner.ReservedAt).Abs() <= GrantDuration
	})
}

// IsOpeningGranted reports whether a grant at grantedAt explains a door's opening at openedAt.
func IsOpeningGranted(grantedAt, openedAt time.Time) bool {
	return !grantedAt.After(openedAt) && openedAt.Sub(grantedAt) <= GrantDuration
}
