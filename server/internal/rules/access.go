package rules

import "time"

// Direction is the side of a door that a swipe leads to.
type Direction string

// The directions.
const (
	DirectionIn  Direction = "in"
	DirectionOut Direction = "out"
)

// CredentialStatus is the lifecycle state of a credential.
type CredentialStatus string

// The credential statuses.
const (
	CredentialActive    CredentialStatus = "active"
	CredentialSuspended CredentialStatus = "suspended"
	CredentialRevoked   CredentialStatus = "revoked"
)

// CredentialHolder is a known credential with its person's access rights at one door.
type CredentialHolder struct {
	CredentialStatus CredentialStatus
	IsPersonActive   bool
	HasAccessGroup   bool
	IsDoorInGroup    bool
	Windows          []AccessWindow
}

// AccessRequest is everything that one access decision depends on.
type AccessRequest struct {
	At time.Time
	// Location is the time zone of the door's site.
	Location  *time.Location
	Direction Direction
	// Holder is nil for an unknown credential.
	Holder       *CredentialHolder
	IsLockedDown bool

	AntiPassback AntiPassbackMode
	// AntiPassbackResetAfter is 0 when the organisation has no timed reset.
	AntiPassbackResetAfter time.Duration
	// Presence is nil when the person has not yet passed a perimeter door of the site.
	Presence *Presence

	// InterlockPartners are the other doors of the door's interlock group.
	InterlockPartners []InterlockPartner
}

// DecideAccess grants the request, or denies it for the first rule that fails.
func DecideAccess(request AccessRequest) AccessDecision {
	if request.Holder == nil {
		return AccessDecision{Result: AccessUnknownCredential, DenialReason: DenialUnknownCredential}
	}
	decision := AccessDecision{Result: AccessGranted}
	for _, check := range CheckAccessRules(request) {
		if !check.IsPassed() {
			return AccessDecision{Result: check.Rule.getDenialResult(), DenialReason: check.DenialReason}
		}
		if check.Warning != "" {
			decision.Warning = check.Warning
		}
	}
	return decision
}

// CheckAccessRules evaluates every rule in denial order, also those after a failure.
// request.Holder must not be nil.
func CheckAccessRules(request AccessRequest) []AccessRuleCheck {
	holder := request.Holder
	return []AccessRuleCheck{
		checkCredentialStatus(holder.CredentialStatus),
		checkCondition(AccessRulePerson, holder.IsPersonActive, DenialPersonInactive),
		checkCondition(AccessRuleGroup, holder.HasAccessGroup, DenialNoAccessGroup),
		checkCondition(AccessRuleDoor, holder.IsDoorInGroup, DenialDoorNotInGroup),
		checkCondition(AccessRuleHours, IsWithinWindows(holder.Windows, request.At.In(request.Location)), DenialOutsideHours),
		checkCondition(AccessRuleLockdown, !request.IsLockedDown || request.Direction == DirectionOut, DenialLockdown),
		checkAntiPassback(request),
		checkCondition(AccessRuleInterlock, !IsInterlockBlocked(request.InterlockPartners, request.At), DenialPartnerDoorOpen),
	}
}

func checkCredentialStatus(status CredentialStatus) AccessRuleCheck {
	if status == CredentialSuspended {
		return AccessRuleCheck{Rule: AccessRuleCredential, DenialReason: DenialCredentialSuspended}
	}
	return checkCondition(AccessRuleCredential, status == CredentialActive, DenialCredentialRevoked)
}

func checkCondition(rule AccessRule, isMet bool, reason DenialReason) AccessRuleCheck {
	if isMet {
		return AccessRuleCheck{Rule: rule}
	}
	return AccessRuleCheck{Rule: rule, DenialReason: reason}
}
