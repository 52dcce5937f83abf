package accesscheck

import (
	"context"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/rules"
)

// Service runs the access decision without a swipe.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// CheckAccess returns what a swipe with params would get, and the outcome of every rule.
func (s *Service) CheckAccess(ctx context.Context, user identity.User, params api.CheckAccessParams) (api.AccessCheck, error) {
	door, err := s.loadDoor(ctx, user, params.DoorID)
	if err != nil {
		return api.AccessCheck{}, err
	}
	person, err := s.loadPerson(ctx, user, params.PersonID, params.DoorID, door.SiteID)
	if err != nil {
		return api.AccessCheck{}, err
	}
	request := buildRequest(door, person, params, s.Clock.Now().In(user.GetSiteLocation(door.SiteID)))
	check := api.AccessCheck{
		Rules:             describeRules(request, person),
		At:                request.At,
		Direction:         api.Direction(request.Direction),
		PersonName:        person.FullName,
		DoorName:          door.Name,
		SiteName:          door.SiteName,
		CredentialKind:    person.CredentialKind,
		AccessGroupName:   person.AccessGroupName,
		IsLockedDown:      door.IsLockedDown,
		AntiPassback:      api.AntiPassbackMode(door.AntiPassback),
		IsDecidedByDevice: door.Driver.IsStandalone(),
	}
	for _, window := range person.Windows {
		check.Windows = append(check.Windows, api.AccessWindow{Day: int(window.Day), From: window.From, To: window.To})
	}
	for _, partner := range door.Partners {
		isBlocking := rules.IsInterlockBlocked([]rules.InterlockPartner{partner.InterlockPartner}, request.At)
		check.InterlockPartners = append(check.InterlockPartners, api.AccessCheckPartner{DoorName: partner.Name, IsBlocking: isBlocking})
	}
	if person.CredentialKind == nil {
		request.Holder = nil
	}
	check.Result = api.AccessResult(rules.DecideAccess(request).Result)
	return check, nil
}

func buildRequest(door checkedDoor, person checkedPerson, params api.CheckAccessParams, siteNow time.Time) rules.AccessRequest {
	request := rules.AccessRequest{
		At:        resolveTime(params, siteNow),
		Location:  siteNow.Location(),
		Direction: rules.DirectionIn,
		Holder: &rules.CredentialHolder{
			CredentialStatus: person.CredentialStatus,
			IsPersonActive:   person.Active,
			HasAccessGroup:   person.AccessGroupName != nil,
			IsDoorInGroup:    person.IsDoorInGroup,
			Windows:          person.Windows,
		},
		IsLockedDown:           door.IsLockedDown,
		AntiPassback:           door.AntiPassback,
		AntiPassbackResetAfter: time.Duration(door.AntiPassbackResetHours) * time.Hour,
		Presence:               person.Presence,
	}
	if params.Direction != nil {
		request.Direction = rules.Direction(*params.Direction)
	}
	for _, partner := range door.Partners {
		request.InterlockPartners = append(request.InterlockPartners, partner.InterlockPartner)
	}
	return request
}

// resolveTime takes from siteNow whichever of date and time params leaves out.
func resolveTime(params api.CheckAccessParams, siteNow time.Time) time.Time {
	if params.Date == nil && params.Time == nil {
		return siteNow
	}
	location := siteNow.Location()
	date, timeOfDay := sitetime.GetDate(siteNow, location), siteNow.Format("15:04")
	if params.Date != nil {
		date = params.Date.Time
	}
	if params.Time != nil {
		timeOfDay = *params.Time
	}
	return rules.ResolveWallClock(date, rules.ParseTimeOfDay(timeOfDay), location).In(location)
}

func describeRules(request rules.AccessRequest, person checkedPerson) []api.AccessCheckRule {
	var described []api.AccessCheckRule
	for _, check := range rules.CheckAccessRules(request) {
		if check.Rule == rules.AccessRuleCredential && person.CredentialKind == nil {
			check.DenialReason = rules.DenialUnknownCredential
		}
		rule := api.AccessCheckRule{Rule: api.AccessRuleName(check.Rule), IsPassed: check.IsPassed(), HasWarning: check.Warning != ""}
		if !check.IsPassed() {
			rule.DenialReason = new(api.DenialReason(check.DenialReason))
		}
		described = append(described, rule)
	}
	return described
}
