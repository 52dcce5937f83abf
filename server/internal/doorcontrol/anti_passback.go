package doorcontrol

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/ingest"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

// ResetAntiPassback resets personID at a site, or everyone there when personID is nil. It returns
// the number of people reset.
func (s *Service) ResetAntiPassback(ctx context.Context, user identity.User, siteID uuid.UUID, personID *uuid.UUID) (int, error) {
	site, err := user.RequireSite(siteID)
	if err != nil {
		return 0, err
	}
	change := buildSiteChange(site, "antiPassbackReset")
	if personID != nil {
		change.EntityType, change.EntityID = "person", *personID
		if change.EntityName, err = s.getPersonName(ctx, siteID, *personID); err != nil {
			return 0, err
		}
	}
	var peopleCount int
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		peopleCount, err = ingest.NewService(s.Dependencies).ResetAntiPassback(ctx, user.OrgID, siteID, personID)
		if err != nil {
			return err
		}
		if personID == nil {
			change.After = api.AntiPassbackResetResult{PeopleCount: peopleCount}
		}
		return audit.NewService(s.Dependencies).RecordChanges(ctx, user, change)
	})
	return peopleCount, err
}

// getPersonName finds a person who has passed a door of siteID, whichever site they belong to.
func (s *Service) getPersonName(ctx context.Context, siteID, personID uuid.UUID) (string, error) {
	var names []string
	err := s.DB.WithContext(ctx).Table("presence_states").Joins("JOIN people ON people.id = person_id").
		Where("presence_states.site_id = ? AND person_id = ?", siteID, personID).Pluck("full_name", &names).Error
	if err != nil {
		return "", fmt.Errorf("load person id=%s: %w", personID, err)
	}
	if len(names) == 0 {
		return "", apperror.NewNotFound("person")
	}
	return names[0], nil
}
