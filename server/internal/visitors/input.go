package visitors

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
	"lintel/server/internal/platform/textnorm"
	"lintel/server/internal/rules"
	"lintel/server/internal/sites"
)

type host struct {
	ID       uuid.UUID
	SiteID   uuid.UUID
	FullName string
	Active   bool
}

// applyInput checks input and copies it to row, which is new or awaited.
func (s *Service) applyInput(ctx context.Context, user identity.User, row *visitor, input api.VisitorInput) (err error) {
	if err := s.applyHostAndSite(ctx, user, row, input); err != nil {
		return err
	}
	if row.ExpectedAt, err = resolveExpectedAt(row, input); err != nil {
		return err
	}
	if row.Phone, err = sites.NewService(s.Dependencies).NormalisePhone(ctx, row.OrgID, []uuid.UUID{row.SiteID}, input.Phone); err != nil {
		return err
	}
	row.FullName = textnorm.CollapseWhiteSpace(input.FullName)
	row.Company = optional.OmitZero(textnorm.CollapseWhiteSpace(optional.GetOrZero(input.Company)))
	row.Purpose = textnorm.CollapseWhiteSpace(optional.GetOrZero(input.Purpose))
	row.Email = textnorm.TrimOptional(input.Email)
	row.SearchKey = buildSearchKey(row.FullName, row.Company)
	row.ErasedAt = nil
	row.State = api.VisitorStateExpected
	if s.Clock.Since(row.ExpectedAt) >= noShowDelay {
		row.State = api.VisitorStateNoShow
	}
	return nil
}

// applyHostAndSite checks only what changes, so an edit can keep a host or site that user could not choose.
func (s *Service) applyHostAndSite(ctx context.Context, user identity.User, row *visitor, input api.VisitorInput) error {
	hostPersonID, siteID := input.HostPersonID, input.SiteID
	isNew := row.HostPersonID == uuid.Nil
	if isNew {
		if hostPersonID = cmp.Or(hostPersonID, user.PersonID); hostPersonID == nil {
			return apperror.NewFieldError("invalidInput", "hostPersonId", "Choose who they are visiting.")
		}
	}
	if isNew || (hostPersonID != nil && *hostPersonID != row.HostPersonID) {
		chosen, err := s.findHost(ctx, user, *hostPersonID)
		if err != nil {
			return err
		}
		row.HostPersonID, row.HostName = chosen.ID, chosen.FullName
		if isNew {
			return s.assignSite(ctx, user, row, *cmp.Or(siteID, &chosen.SiteID))
		}
	}
	return s.moveToSite(ctx, user, row, siteID)
}

func (s *Service) findHost(ctx context.Context, user identity.User, personID uuid.UUID) (host, error) {
	var person host
	err := s.DB.WithContext(ctx).Table("people").Take(&person, "id = ? AND org_id = ?", personID, user.OrgID).Error
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return person, fmt.Errorf("read host person_id=%s: %w", personID, err)
	}
	_, isAtUserSite := user.FindSite(person.SiteID)
	isInScope := user.IsPerson(personID) || (isAtUserSite && !user.HasRole(api.RoleHost))
	if !isInScope {
		return person, apperror.NewNotFound("host")
	}
	if !person.Active {
		return person, apperror.NewFieldError("hostInactive", "hostPersonId", person.FullName+" is deactivated. Choose another host.")
	}
	return person, nil
}

// moveToSite does nothing when siteID is nil or row's own site.
func (s *Service) moveToSite(ctx context.Context, user identity.User, row *visitor, siteID *uuid.UUID) error {
	if siteID == nil || *siteID == row.SiteID {
		return nil
	}
	return s.assignSite(ctx, user, row, *siteID)
}

func (s *Service) assignSite(ctx context.Context, user identity.User, row *visitor, siteID uuid.UUID) error {
	site, err := user.RequireSite(siteID)
	if err != nil {
		return err
	}
	row.setSite(site)
	return sites.NewService(s.Dependencies).RetainSite(ctx, user.OrgID, siteID)
}

func resolveExpectedAt(row *visitor, input api.VisitorInput) (time.Time, error) {
	hasDate, hasTime := input.ExpectedDate != nil, input.ExpectedTime != nil
	switch {
	case hasDate != hasTime || (hasDate && input.ExpectedAt != nil):
		return time.Time{}, apperror.NewFieldError("invalidInput", "expectedAt", "Send either expectedAt, or expectedDate with expectedTime.")
	case input.ExpectedAt != nil:
		return *input.ExpectedAt, nil
	case hasDate:
		return rules.ResolveWallClock(input.ExpectedDate.Time, rules.ParseTimeOfDay(*input.ExpectedTime), row.location), nil
	case row.IsWalkIn:
		return row.CreatedAt, nil
	default:
		return time.Time{}, apperror.NewFieldError("invalidInput", "expectedAt", "Choose when they are expected.")
	}
}
