package ingest

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

// maxAttemptCount is generous: an attempt fails only when a competing transaction has committed.
const maxAttemptCount = 20

// retriedConstraints guard the rows that cannot be locked because they do not exist yet. When another
// transaction has inserted one, the next attempt loads it.
var retriedConstraints = []string{"door_events_sequence_key", "door_events_record_key", "presence_states_pkey"}

// Service decides and stores the events that gateways post.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// IngestEvents decides and stores inputs in their order, in one transaction, and returns one result
// for each.
func (s *Service) IngestEvents(ctx context.Context, gateway identity.Gateway, inputs []api.GatewayEvent) ([]api.GatewayEventResult, error) {
	b, err := s.commitBatch(ctx, gateway, inputs)
	if err != nil {
		return nil, err
	}
	return b.buildResults(s.Clock.Now()), nil
}

func (s *Service) commitBatch(ctx context.Context, gateway identity.Gateway, inputs []api.GatewayEvent) (*batch, error) {
	ctx = database.WithPriority(ctx)
	storedPersonIDs := map[int]uuid.UUID{}
	for attempt := 1; ; attempt++ {
		b := newBatch(gateway, inputs, s.Clock.Now(), s.Config.CredentialHMACKey)
		b.storedPersonIDs = storedPersonIDs
		// A single event is nearly always new, so its first attempt leaves that check to the insert.
		b.shouldLoadStoredEvents = len(inputs) > 1 || attempt > 1
		err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error { return s.ingestBatches(ctx, []*batch{b}) })
		if err == nil {
			return b, nil
		}
		if attempt == maxAttemptCount || !isRetryable(err) {
			return nil, fmt.Errorf("ingest event_count=%d gateway_id=%s: %w", len(inputs), gateway.ID, err)
		}
	}
}

func isRetryable(err error) bool {
	return errors.Is(err, errPersonNotLocked) || slices.Contains(retriedConstraints, database.GetViolatedConstraint(err))
}

// ingestBatches runs in a transaction, with at most one batch for each site. Each step issues a constant
// number of statements, and none when it has no work.
func (s *Service) ingestBatches(ctx context.Context, batches []*batch) error {
	if err := s.loadEventContexts(ctx, batches); err != nil {
		return err
	}
	err := runSteps(ctx, batches,
		s.lockBatchDoors,
		s.markDuplicates,
		checkStoredPeopleAreLocked,
		s.replaceServerDecisions,
		s.loadEarlierPassages,
		s.loadEarlierDoorEvents,
	)
	if err != nil {
		return err
	}
	for _, b := range batches {
		b.applyEvents()
	}
	if err := s.storeEvents(ctx, batches); err != nil {
		return err
	}
	return runSteps(ctx, batches, s.storeBatchDoors, s.raiseBatchAlarms)
}

func runSteps(ctx context.Context, batches []*batch, steps ...func(context.Context, *batch) error) error {
	for _, b := range batches {
		for _, runStep := range steps {
			if err := runStep(ctx, b); err != nil {
				return err
			}
		}
	}
	return nil
}
