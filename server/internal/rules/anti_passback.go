package rules

import "time"

// AntiPassbackMode is how a door treats the same direction twice in a row.
type AntiPassbackMode string

// The anti-passback modes.
const (
	AntiPassbackOff  AntiPassbackMode = "off"
	AntiPassbackSoft AntiPassbackMode = "soft"
	AntiPassbackHard AntiPassbackMode = "hard"
)

// Presence is a person's last passage through a perimeter door of one site.
type Presence struct {
	IsInside bool
	LastAt   time.Time
	// IsReset is set by an operator, and cleared by the next passage.
	IsReset bool
}

// AllowsEitherDirection reports whether an operator's reset or the timed reset applies at the
// given time. A resetAfter of 0 disables the timed reset.
func (p Presence) AllowsEitherDirection(at time.Time, resetAfter time.Duration) bool {
	return p.IsReset || (resetAfter > 0 && at.Sub(p.LastAt) >= resetAfter)
}

func checkAntiPassback(request AccessRequest) AccessRuleCheck {
	check := AccessRuleCheck{Rule: AccessRuleAntiPassback}
	if !isDirectionRepeated(request) {
		return check
	}
	switch {
	case request.AntiPassback == AntiPassbackSoft:
		check.Warning = WarningAntiPassback
	case request.AntiPassback == AntiPassbackHard && request.Presence.IsInside:
		check.DenialReason = DenialAlreadyInside
	case request.AntiPassback == AntiPassbackHard:
		check.DenialReason = DenialAlreadyOutside
	}
	return check
}

func isDirectionRepeated(request AccessRequest) bool {
	presence := request.Presence
	if presence == nil || presence.AllowsEitherDirection(request.At, request.AntiPassbackResetAfter) {
		return false
	}
	return presence.IsInside == (request.Direction == DirectionIn)
}
