package credentials

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

// Service enrols credentials and changes their status.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// ListByPerson returns the credentials of each person in locationsByPersonID, newest first and with
// times in that person's location. The caller has checked that the people are within its scope.
func (s *Service) ListByPerson(
	ctx context.Context, locationsByPersonID map[uuid.UUID]*time.Location,
) (map[uuid.UUID][]api.PersonCredential, error) {
	personIDs := slices.Collect(maps.Keys(locationsByPersonID))
	var rows []credential
	err := s.DB.WithContext(ctx).Where("person_id = ANY(?)", database.NewArray(personIDs)).
		Order("issued_at DESC, id DESC").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list credentials person_count=%d: %w", len(personIDs), err)
	}
	credentialsByPersonID := map[uuid.UUID][]api.PersonCredential{}
	for _, row := range rows {
		credentialsByPersonID[row.PersonID] = append(credentialsByPersonID[row.PersonID], row.toAPI(locationsByPersonID[row.PersonID]))
	}
	return credentialsByPersonID, nil
}

// LoadHolders returns each of personIDs, or a refusal when one is outside user's scope.
func (s *Service) LoadHolders(ctx context.Context, user identity.User, personIDs []uuid.UUID) (map[uuid.UUID]Holder, error) {
	var holders []Holder
	err := s.DB.WithContext(ctx).Table("people").Select("id", "site_id", "full_name", "employee_code").
		Find(&holders, "id = ANY(?) AND site_id = ANY(?)", database.NewArray(personIDs), database.NewArray(user.SiteIDs())).Error
	if err != nil {
		return nil, fmt.Errorf("load holders person_count=%d: %w", len(personIDs), err)
	}
	holdersByID := make(map[uuid.UUID]Holder, len(holders))
	for _, holder := range holders {
		holdersByID[holder.ID] = holder
	}
	for _, personID := range personIDs {
		if _, found := holdersByID[personID]; !found {
			return nil, apperror.NewNotFound("person")
		}
	}
	return holdersByID, nil
}

// lockHolder serialises the changes to one person's credentials.
func (s *Service) lockHolder(ctx context.Context, user identity.User, personID uuid.UUID) (Holder, error) {
	var person Holder
	err := s.DB.WithContext(ctx).Table("people").Select("id", "site_id", "full_name").
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Take(&person, "id = ? AND site_id = ANY(?)", personID, database.NewArray(user.SiteIDs())).Error
	return person, database.TranslateError(err, "person", personID)
}
