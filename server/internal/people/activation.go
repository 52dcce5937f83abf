package people

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/organisations"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/sites"
	"lintel/server/internal/users"
)

// SetActive deactivates or reactivates a person, and changes nothing when they are in that state.
// The version stays, because an edit cannot overwrite this state.
func (s *Service) SetActive(ctx context.Context, admin identity.User, personID uuid.UUID, isActive bool) (api.Person, error) {
	var after api.Person
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		before, err := s.lockPerson(ctx, admin, personID)
		if err != nil {
			return err
		}
		after = before
		after.Active = isActive
		if before.Active == isActive {
			return nil
		}
		today := sitetime.GetDate(s.Clock.Now(), admin.GetSiteLocation(before.SiteID))
		action, applyChange := "deactivated", s.deactivatePerson
		if isActive {
			action, applyChange = "reactivated", s.reactivatePerson
		}
		if err := applyChange(ctx, admin.OrgID, before, today); err != nil {
			return err
		}
		if !isActive {
			if err := users.NewService(s.Dependencies).DeactivateLinkedUser(ctx, admin, personID); err != nil {
				return err
			}
		}
		s.publishChange(ctx, admin.OrgID)
		return s.recordChange(ctx, admin, action, &before, after)
	})
	return after, err
}

// deactivatePerson starts the period after any earlier one, which can end later than today when the
// person has since moved to a site in another time zone.
func (s *Service) deactivatePerson(ctx context.Context, orgID uuid.UUID, current api.Person, today time.Time) error {
	err := s.DB.WithContext(ctx).Exec(`
		WITH deactivated AS (UPDATE people SET active = false WHERE org_id = @orgID AND id = @personID)
		INSERT INTO inactive_periods (person_id, dates)
		SELECT @personID, daterange(greatest(CAST(@today AS date), max(upper(dates))), NULL)
		FROM inactive_periods WHERE person_id = @personID`,
		map[string]any{"orgID": orgID, "personID": current.ID, "today": today}).Error
	if err != nil {
		return fmt.Errorf("deactivate person_id=%s: %w", current.ID, err)
	}
	return nil
}

func (s *Service) reactivatePerson(ctx context.Context, orgID uuid.UUID, current api.Person, today time.Time) error {
	if err := organisations.NewService(s.Dependencies).RequirePeopleCapacity(ctx, orgID, 1); err != nil {
		return err
	}
	err := sites.NewService(s.Dependencies).RetainSite(ctx, orgID, current.SiteID)
	if apperror.HasKind(err, apperror.KindNotFound) {
		return apperror.New(apperror.KindInvalid, "siteDeleted",
			fmt.Sprintf("%s was deleted. Move %s to another site first.", current.SiteName, current.FullName))
	}
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Exec(`
		WITH reactivated AS (UPDATE people SET active = true WHERE org_id = @orgID AND id = @personID),
			ended AS (DELETE FROM inactive_periods WHERE person_id = @personID AND upper_inf(dates) RETURNING *)
		INSERT INTO inactive_periods (person_id, dates)
		SELECT person_id, daterange(lower(dates), @today) FROM ended WHERE lower(dates) < @today`,
		map[string]any{"orgID": orgID, "personID": current.ID, "today": today}).Error
	if err != nil {
		return fmt.Errorf("reactivate person_id=%s: %w", current.ID, err)
	}
	return nil
}
