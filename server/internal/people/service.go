package people

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/organisations"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/identity"
)

// Service manages the people who hold credentials.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// lockPerson locks the organisation and then the person, and returns the person's current state.
func (s *Service) lockPerson(ctx context.Context, user identity.User, personID uuid.UUID) (api.Person, error) {
	if _, err := organisations.NewService(s.Dependencies).LockOrganisation(ctx, user.OrgID); err != nil {
		return api.Person{}, err
	}
	err := s.DB.WithContext(ctx).Exec("SELECT FROM people WHERE id = ? AND org_id = ? FOR NO KEY UPDATE", personID, user.OrgID).Error
	if err != nil {
		return api.Person{}, fmt.Errorf("lock person_id=%s: %w", personID, err)
	}
	return s.GetPerson(ctx, user, personID)
}

func (s *Service) publishChange(ctx context.Context, orgID uuid.UUID) {
	for _, topic := range []api.LiveTopic{api.LiveTopicPeople, api.LiveTopicAttendance} {
		s.Hub.Publish(ctx, live.Update{OrgID: orgID, Topic: topic})
	}
}
