package organisations

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

// Service manages organisations and the limits of their editions.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// GetOrganisation returns an organisation with its usage against the edition's limits.
func (s *Service) GetOrganisation(ctx context.Context, orgID uuid.UUID) (api.Organisation, error) {
	var organisation Organisation
	if err := s.DB.WithContext(ctx).Take(&organisation, "id = ?", orgID).Error; err != nil {
		return api.Organisation{}, fmt.Errorf("load organisation id=%s: %w", orgID, err)
	}
	siteUsage, err := s.getSiteUsage(ctx, organisation)
	if err != nil {
		return api.Organisation{}, err
	}
	peopleUsage, err := s.getPeopleUsage(ctx, organisation)
	if err != nil {
		return api.Organisation{}, err
	}
	return api.Organisation{
		ID:          organisation.ID,
		Name:        organisation.Name,
		Edition:     organisation.Edition,
		Deployment:  organisation.Deployment,
		Timezone:    organisation.Timezone,
		SiteUsage:   siteUsage.toAPI(),
		PeopleUsage: peopleUsage.toAPI(),
		Version:     organisation.Version,
	}, nil
}

// UpdateOrganisation edits user's organisation. Existing sites keep their time zones.
func (s *Service) UpdateOrganisation(ctx context.Context, user identity.User, input api.OrganisationUpdate) (api.Organisation, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		before, err := s.LockOrganisation(ctx, user.OrgID)
		if err != nil {
			return err
		}
		if input.Version != before.Version {
			return apperror.NewEditConflict("organisation")
		}
		after := before
		after.Name, after.Timezone = strings.TrimSpace(input.Name), input.Timezone
		after.Version++
		if err := s.storeOrganisation(ctx, after); err != nil {
			return err
		}
		return audit.NewService(s.Dependencies).RecordChanges(ctx, user, buildChange("updated", before, after))
	})
	if err != nil {
		return api.Organisation{}, err
	}
	return s.GetOrganisation(ctx, user.OrgID)
}

// GetSetupProgress reports which kinds of record the organisation has.
func (s *Service) GetSetupProgress(ctx context.Context, orgID uuid.UUID) (api.SetupProgress, error) {
	var progress api.SetupProgress
	err := s.DB.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM sites WHERE org_id = @orgID AND deleted_at IS NULL) AS has_site,
			EXISTS (SELECT FROM doors WHERE org_id = @orgID AND deleted_at IS NULL) AS has_door,
			EXISTS (SELECT FROM gateways WHERE org_id = @orgID AND revoked_at IS NULL) AS has_gateway,
			EXISTS (SELECT FROM access_groups WHERE org_id = @orgID) AS has_access_group,
			EXISTS (SELECT FROM shifts WHERE org_id = @orgID AND deleted_at IS NULL) AS has_shift,
			EXISTS (SELECT FROM people WHERE org_id = @orgID) AS has_person`,
		map[string]any{"orgID": orgID}).Scan(&progress).Error
	if err != nil {
		return progress, fmt.Errorf("load set-up progress org_id=%s: %w", orgID, err)
	}
	return progress, nil
}

// LockOrganisation locks the organisation until ctx's transaction ends. It precedes any other row lock.
func (s *Service) LockOrganisation(ctx context.Context, orgID uuid.UUID) (Organisation, error) {
	var organisation Organisation
	err := s.DB.WithContext(ctx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&organisation, "id = ?", orgID).Error
	return organisation, database.TranslateError(err, "organisation", orgID)
}

func (s *Service) storeOrganisation(ctx context.Context, organisation Organisation) error {
	if err := s.DB.WithContext(ctx).Select("*").Updates(&organisation).Error; err != nil {
		return fmt.Errorf("update organisation id=%s: %w", organisation.ID, err)
	}
	s.Hub.Publish(ctx, live.Update{OrgID: organisation.ID, Topic: api.LiveTopicOrganisation})
	return nil
}

func buildChange(action string, before, after Organisation) audit.Change {
	return audit.Change{
		Action: action, EntityType: "organisation", EntityID: after.ID, EntityName: after.Name,
		Before: before, After: after,
	}
}
