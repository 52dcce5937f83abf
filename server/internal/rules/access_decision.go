package rules

// AccessResult is the outcome of a swipe.
type AccessResult string

// The results, with the denials in their order of precedence.
const (
	AccessGranted            AccessResult = "granted"
	AccessUnknownCredential  AccessResult = "unknownCredential"
	AccessDeniedRestricted   AccessResult = "deniedRestricted"
	AccessDeniedAntipassback AccessResult = "deniedAntipassback"
	AccessDeniedInterlock    AccessResult = "deniedInterlock"
)

// DenialReason is the specific cause of a denial.
type DenialReason string

// The reasons that DecideAccess gives.
const (
	DenialUnknownCredential   DenialReason = "unknownCredential"
	DenialCredentialSuspended DenialReason = "credentialSuspended"
	DenialCredentialRevoked   DenialReason = "credentialRevoked"
	DenialPersonInactive      DenialReason = "personInactive"
	DenialNoAccessGroup       DenialReason = "noAccessGroup"
	DenialDoorNotInGroup      DenialReason = "doorNotInGroup"
	DenialOutsideHours        DenialReason = "outsideHours"
	DenialLockdown            DenialReason = "lockdown"
	DenialAlreadyInside       DenialReason = "alreadyInside"
	DenialAlreadyOutside      DenialReason = "alreadyOutside"
	DenialPartnerDoorOpen     DenialReason = "partnerDoorOpen"
)

// AccessWarning marks a grant that broke a rule which is not enforced.
type AccessWarning string

// WarningAntiPassback is given where hard anti-passback would have denied.
const WarningAntiPassback AccessWarning = "antiPassback"

// AccessDecision has a DenialReason unless it is a grant. Only a grant can have a Warning.
type AccessDecision struct {
	Result       AccessResult
	DenialReason DenialReason
	Warning      AccessWarning
}

// AccessRule names one condition of a grant.
type AccessRule string

// The rules, in the order in which they deny.
const (
	AccessRuleCredential   AccessRule = "credential"
	AccessRulePerson       AccessRule = "person"
	AccessRuleGroup        AccessRule = "accessGroup"
	AccessRuleDoor         AccessRule = "door"
	AccessRuleHours        AccessRule = "hours"
	AccessRuleLockdown     AccessRule = "lockdown"
	AccessRuleAntiPassback AccessRule = "antiPassback"
	AccessRuleInterlock    AccessRule = "interlock"
)

// AccessRuleCheck is the outcome of one rule.
type AccessRuleCheck struct {
	Rule         AccessRule
	DenialReason DenialReason
	Warning      AccessWarning
}

// IsPassed reports whether the rule allows the request, with or without a warning.
func (c AccessRuleCheck) IsPassed() bool {
	return c.DenialReason == ""
}

func (r AccessRule) getDenialResult() AccessResult {
	switch r {
	case AccessRuleAntiPassback:
		return AccessDeniedAntipassback
	case AccessRuleInterlock:
		return AccessDeniedInterlock
	default:
		return AccessDeniedRestricted
	}
}
