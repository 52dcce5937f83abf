package rules_test

import (
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/rules"
)

// buildAccessRequest returns an entry that is granted at any time of Monday 1 March 2027.
func buildAccessRequest(t *testing.T, wallClock string) rules.AccessRequest {
	t.Helper()
	location, err := time.LoadLocation("America/Chicago")
	require.NoError(t, err)
	at, err := time.ParseInLocation(time.DateTime, wallClock, location)
	require.NoError(t, err)
	return rules.AccessRequest{
		At: at.UTC(), Location: location, Direction: rules.DirectionIn, AntiPassback: rules.AntiPassbackHard,
		Holder: &rules.CredentialHolder{
			CredentialStatus: rules.CredentialActive, IsPersonActive: true, HasAccessGroup: true, IsDoorInGroup: true,
			Windows: []rules.AccessWindow{{Day: time.Monday, From: "00:00", To: "24:00"}},
		},
	}
}

func TestDecideAccess(t *testing.T) {
	type request = rules.AccessRequest
	granted := rules.AccessDecision{Result: rules.AccessGranted}
	buildDenial := func(result rules.AccessResult, reason rules.DenialReason) rules.AccessDecision {
		return rules.AccessDecision{Result: result, DenialReason: reason}
	}
	setInside := func(r *request) { r.Presence = &rules.Presence{IsInside: true, LastAt: r.At.Add(-time.Hour)} }
	openPartner := func(r *request) { r.InterlockPartners = []rules.InterlockPartner{{IsClosed: true}, {IsClosed: false}} }

	testCases := map[string]struct {
		modify   func(*request)
		expected rules.AccessDecision
	}{
		"grants when every rule passes": {func(*request) {}, granted},
		"denies an unknown credential": {
			func(r *request) { r.Holder = nil },
			buildDenial(rules.AccessUnknownCredential, rules.DenialUnknownCredential),
		},
		"denies a suspended credential": {
			func(r *request) { r.Holder.CredentialStatus = rules.CredentialSuspended },
			buildDenial(rules.AccessDeniedRestricted, rules.DenialCredentialSuspended),
		},
		"denies a revoked credential": {
			func(r *request) { r.Holder.CredentialStatus = rules.CredentialRevoked },
			buildDenial(rules.AccessDeniedRestricted, rules.DenialCredentialRevoked),
		},
		"denies an inactive person": {
			func(r *request) { r.Holder.IsPersonActive = false },
			buildDenial(rules.AccessDeniedRestricted, rules.DenialPersonInactive),
		},
		"denies a person without a group": {
			func(r *request) { r.Holder.HasAccessGroup, r.Holder.IsDoorInGroup = false, false },
			buildDenial(rules.AccessDeniedRestricted, rules.DenialNoAccessGroup),
		},
		"denies a door outside the group": {
			func(r *request) { r.Holder.IsDoorInGroup = false },
			buildDenial(rules.AccessDeniedRestricted, rules.DenialDoorNotInGroup),
		},
		"denies a group without windows": {
			func(r *request) { r.Holder.Windows = nil },
			buildDenial(rules.AccessDeniedRestricted, rules.DenialOutsideHours),
		},
		"lockdown denies entry": {
			func(r *request) { r.IsLockedDown = true },
			buildDenial(rules.AccessDeniedRestricted, rules.DenialLockdown),
		},
		"lockdown allows exit": {func(r *request) { r.IsLockedDown, r.Direction = true, rules.DirectionOut }, granted},
		"hard anti-passback denies a second entry": {
			setInside, buildDenial(rules.AccessDeniedAntipassback, rules.DenialAlreadyInside),
		},
		"hard anti-passback denies a second exit": {
			func(r *request) { r.Direction, r.Presence = rules.DirectionOut, &rules.Presence{LastAt: r.At} },
			buildDenial(rules.AccessDeniedAntipassback, rules.DenialAlreadyOutside),
		},
		"hard anti-passback allows an exit after an entry": {
			func(r *request) { setInside(r); r.Direction = rules.DirectionOut }, granted,
		},
		"no presence allows an exit": {func(r *request) { r.Direction = rules.DirectionOut }, granted},
		"soft anti-passback grants with a warning": {
			func(r *request) { setInside(r); r.AntiPassback = rules.AntiPassbackSoft },
			rules.AccessDecision{Result: rules.AccessGranted, Warning: rules.WarningAntiPassback},
		},
		"anti-passback off allows a second entry": {
			func(r *request) { setInside(r); r.AntiPassback = rules.AntiPassbackOff }, granted,
		},
		"an operator's reset allows a second entry": {
			func(r *request) { setInside(r); r.Presence.IsReset = true }, granted,
		},
		"a timed reset allows a second entry once due": {
			func(r *request) { setInside(r); r.AntiPassbackResetAfter = time.Hour }, granted,
		},
		"a timed reset does nothing before it is due": {
			func(r *request) { setInside(r); r.AntiPassbackResetAfter = 2 * time.Hour },
			buildDenial(rules.AccessDeniedAntipassback, rules.DenialAlreadyInside),
		},
		"interlock denies while one partner is not closed": {
			openPartner, buildDenial(rules.AccessDeniedInterlock, rules.DenialPartnerDoorOpen),
		},
		"a restriction precedes anti-passback": {
			func(r *request) { setInside(r); r.IsLockedDown = true },
			buildDenial(rules.AccessDeniedRestricted, rules.DenialLockdown),
		},
		"anti-passback precedes interlock": {
			func(r *request) { setInside(r); openPartner(r) },
			buildDenial(rules.AccessDeniedAntipassback, rules.DenialAlreadyInside),
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			accessRequest := buildAccessRequest(t, "2027-03-01 10:00:00")
			testCase.modify(&accessRequest)

			assert.Equal(t, testCase.expected, rules.DecideAccess(accessRequest))
		})
	}
}

func TestAccessWindowBoundaries(t *testing.T) {
	testCases := []struct {
		day                 time.Weekday
		from, to, wallClock string
		expected            rules.AccessResult
	}{
		{time.Monday, "22:00", "06:00", "2027-03-01 05:00:00", rules.AccessDeniedRestricted},
		{time.Monday, "22:00", "06:00", "2027-03-01 21:59:59", rules.AccessDeniedRestricted},
		{time.Monday, "22:00", "06:00", "2027-03-01 22:00:00", rules.AccessGranted},
		{time.Monday, "22:00", "06:00", "2027-03-02 05:59:59", rules.AccessGranted},
		{time.Monday, "22:00", "06:00", "2027-03-02 06:00:00", rules.AccessDeniedRestricted},
		{time.Saturday, "22:00", "06:00", "2027-03-07 01:00:00", rules.AccessGranted},
		{time.Monday, "09:00", "17:00", "2027-03-01 17:00:00", rules.AccessDeniedRestricted},
		{time.Monday, "09:00", "24:00", "2027-03-01 23:59:59", rules.AccessGranted},
		{time.Monday, "09:00", "24:00", "2027-03-02 00:00:00", rules.AccessDeniedRestricted},
		// Clocks go forward on this date.
		{time.Sunday, "09:00", "10:00", "2027-03-14 09:00:00", rules.AccessGranted},
	}
	for _, testCase := range testCases {
		request := buildAccessRequest(t, testCase.wallClock)
		request.Holder.Windows = []rules.AccessWindow{{Day: testCase.day, From: testCase.from, To: testCase.to}}

		assert.Equal(t, testCase.expected, rules.DecideAccess(request).Result, "%+v", testCase)
	}
}

func TestGrantReservesInterlockGroupForFiveSeconds(t *testing.T) {
	reservedAt := buildAccessRequest(t, "2027-03-01 10:00:00").At
	for timeOfDay, expected := range map[string]rules.AccessResult{
		"09:59:59": rules.AccessDeniedInterlock,
		"10:00:01": rules.AccessDeniedInterlock,
		"10:00:05": rules.AccessDeniedInterlock,
		"10:00:06": rules.AccessGranted,
	} {
		request := buildAccessRequest(t, "2027-03-01 "+timeOfDay)
		request.InterlockPartners = []rules.InterlockPartner{{IsClosed: true, ReservedAt: reservedAt}}

		assert.Equal(t, expected, rules.DecideAccess(request).Result, timeOfDay)
	}
}

func TestGrantCoversOpeningForFiveSeconds(t *testing.T) {
	grantedAt := time.Date(2027, 3, 1, 10, 0, 0, 0, time.UTC)
	for delay, expected := range map[time.Duration]bool{-time.Second: false, 0: true, 5 * time.Second: true, 6 * time.Second: false} {
		assert.Equal(t, expected, rules.IsOpeningGranted(grantedAt, grantedAt.Add(delay)), delay)
	}
}

func TestCheckAccessRulesReportsEveryFailure(t *testing.T) {
	request := buildAccessRequest(t, "2027-03-02 10:00:00")
	request.Holder.CredentialStatus = rules.CredentialSuspended

	var failedRules []rules.AccessRule
	for _, check := range rules.CheckAccessRules(request) {
		if !check.IsPassed() {
			failedRules = append(failedRules, check.Rule)
		}
	}

	assert.Equal(t, []rules.AccessRule{rules.AccessRuleCredential, rules.AccessRuleHours}, failedRules)
}
