package registration

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/credentials"
	"lintel/server/internal/organisations"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

// Service registers cards in bulk.
type Service struct {
	platform.Dependencies
	credentials *credentials.Service
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps, credentials: credentials.NewService(deps)}
}

// AssignCards enrols every card or none. It takes the previewed pairs and not a range, so that
// nobody gets a number other than the one that the admin saw.
func (s *Service) AssignCards(ctx context.Context, admin identity.User, assignments []api.CardAssignment) error {
	personIDs := make([]uuid.UUID, len(assignments))
	enrolments := make([]credentials.Enrolment, len(assignments))
	for index, assignment := range assignments {
		personIDs[index], enrolments[index] = assignment.PersonID, buildCardEnrolment(assignment.PersonID, assignment.CardNumber)
	}
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// Without the lock, two batches with the same numbers in different orders could deadlock.
		if _, err := organisations.NewService(s.Dependencies).LockOrganisation(ctx, admin.OrgID); err != nil {
			return err
		}
		holdersByID, err := s.credentials.LoadHolders(ctx, admin, personIDs)
		if err != nil {
			return err
		}
		batch, err := s.credentials.NewBatch(ctx, admin.OrgID, enrolments)
		if err != nil {
			return err
		}
		for _, enrolment := range enrolments {
			_, err := batch.Add(enrolment)
			if apperror.HasKind(err, apperror.KindInvalid) {
				return apperror.New(apperror.KindInvalid, "cardUnavailable",
					fmt.Sprintf("No cards were assigned, because of %s. %s", *enrolment.Value, err))
			}
			if err != nil {
				return err
			}
		}
		if err := batch.Insert(ctx); err != nil {
			return err
		}
		return batch.RecordEnrolments(ctx, admin, holdersByID)
	})
}

func buildCardEnrolment(personID uuid.UUID, cardNumber string) credentials.Enrolment {
	return credentials.Enrolment{
		PersonID:        personID,
		CredentialInput: api.CredentialInput{Kind: api.CredentialKindCard, Value: &cardNumber},
	}
}
