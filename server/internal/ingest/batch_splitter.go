package ingest

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
	"lintel/server/internal/platform/parallel"
)

const (
	minSplitEventCount = 100
	maxPartitionCount  = 4
)

// batchSplitter divides a download of swipes by person into concurrent transactions, because one
// transaction uses only one of PostgreSQL's cores. To leave connections for live swipes, it splits one
// batch at a time, over at most half of the pool.
type batchSplitter struct {
	service        *Service
	partitionCount int
	mutex          sync.Mutex
}

func newBatchSplitter(service *Service) *batchSplitter {
	return &batchSplitter{service: service, partitionCount: min(maxPartitionCount, service.Config.Database.MaxPriorityConnections/2)}
}

// ingestBatch returns what Service.IngestEvents would return. After an error, some of inputs can be
// stored; the gateway's retry gets those back as duplicates.
func (s *batchSplitter) ingestBatch(ctx context.Context, gateway identity.Gateway, inputs []api.GatewayEvent) ([]api.GatewayEventResult, error) {
	if s.partitionCount < 2 || !canSplitBatch(inputs) || !s.mutex.TryLock() {
		return s.service.IngestEvents(ctx, gateway, inputs)
	}
	defer s.mutex.Unlock()
	partitions, err := s.partitionByPerson(ctx, gateway, inputs)
	if err != nil {
		return nil, err
	}
	merged := batch{events: make([]*event, len(inputs))}
	partitionErrors := parallel.MapWithWorkers(len(partitions), partitions, func(indexes []int) error {
		partitionInputs := make([]api.GatewayEvent, len(indexes))
		for position, index := range indexes {
			partitionInputs[position] = inputs[index]
		}
		partition, err := s.service.commitBatch(ctx, gateway, partitionInputs)
		if err != nil {
			return err
		}
		for position, index := range indexes {
			merged.events[index] = partition.events[position]
		}
		return nil
	})
	if err := errors.Join(partitionErrors...); err != nil {
		return nil, err
	}
	return merged.buildResults(s.service.Clock.Now()), nil
}

// canSplitBatch reports false when the events of different people can depend on their order. A sensor
// event follows anyone's grant, a PIN swipe can arrive without naming its person, and the first of two
// events with one sequence is the one to store.
func canSplitBatch(inputs []api.GatewayEvent) bool {
	if len(inputs) < minSplitEventCount {
		return false
	}
	type sequence struct {
		readerID         string
		epoch, deviceSeq int64
	}
	sequences := make(map[sequence]struct{}, len(inputs))
	for _, input := range inputs {
		if input.Type != api.DoorEventTypeSwipe || optional.GetOrZero(input.CredentialKind) == api.CredentialKindPIN {
			return false
		}
		sequences[sequence{input.ReaderID, optional.GetOrZero(input.SequenceEpoch), input.DeviceSeq}] = struct{}{}
	}
	return len(sequences) == len(inputs)
}

// partitionByPerson returns ascending indexes of swipes. A person's swipes share a partition, whichever
// credentials they used. The first partition takes everyone whose results can depend on someone else:
// at an interlocked door, or through a number that was issued to several people in turn.
func (s *batchSplitter) partitionByPerson(ctx context.Context, gateway identity.Gateway, swipes []api.GatewayEvent) ([][]int, error) {
	matchKeys := make([]string, len(swipes))
	for index := range swipes {
		matchKeys[index] = buildMatchKey(&swipes[index], s.service.Config.CredentialHMACKey)
	}
	holderIDsByMatchKey, err := s.loadHolderIDs(ctx, gateway.OrgID, matchKeys)
	if err != nil {
		return nil, err
	}
	interlockedReaderIDs, err := s.listInterlockedReaderIDs(ctx, gateway.SiteID)
	if err != nil {
		return nil, err
	}
	partitionIndexByPerson := map[uuid.UUID]int{}
	for index, swipe := range swipes {
		holderIDs := holderIDsByMatchKey[matchKeys[index]]
		dependsOnOthers := len(holderIDs) > 1 || slices.Contains(interlockedReaderIDs, swipe.ReaderID)
		for _, personID := range holderIDs {
			if dependsOnOthers {
				partitionIndexByPerson[personID] = 0
			} else if _, isAssigned := partitionIndexByPerson[personID]; !isAssigned {
				partitionIndexByPerson[personID] = len(partitionIndexByPerson) % s.partitionCount
			}
		}
	}
	partitions := make([][]int, s.partitionCount)
	for index, matchKey := range matchKeys {
		var partitionIndex int
		if holderIDs := holderIDsByMatchKey[matchKey]; len(holderIDs) > 0 {
			partitionIndex = partitionIndexByPerson[holderIDs[0]]
		}
		partitions[partitionIndex] = append(partitions[partitionIndex], index)
	}
	return slices.DeleteFunc(partitions, func(indexes []int) bool { return len(indexes) == 0 }), nil
}

// loadHolderIDs returns everyone who has ever held each of matchKeys.
func (s *batchSplitter) loadHolderIDs(ctx context.Context, orgID uuid.UUID, matchKeys []string) (map[string][]uuid.UUID, error) {
	var credentials []struct {
		MatchKey string
		PersonID uuid.UUID
	}
	err := s.service.DB.WithContext(database.WithPriority(ctx)).Table("credentials").Select("match_key", "person_id").
		Where("match_key = ANY(?) AND org_id = ?", database.NewArray(matchKeys), orgID).Scan(&credentials).Error
	if err != nil {
		return nil, fmt.Errorf("load credential holders org_id=%s: %w", orgID, err)
	}
	holderIDsByMatchKey := make(map[string][]uuid.UUID, len(credentials))
	for _, credential := range credentials {
		holderIDsByMatchKey[credential.MatchKey] = append(holderIDsByMatchKey[credential.MatchKey], credential.PersonID)
	}
	return holderIDsByMatchKey, nil
}

func (s *batchSplitter) listInterlockedReaderIDs(ctx context.Context, siteID uuid.UUID) (readerIDs []string, err error) {
	err = s.service.DB.WithContext(database.WithPriority(ctx)).Table("doors").
		Where("site_id = ? AND interlock_group IS NOT NULL AND deleted_at IS NULL", siteID).Pluck("reader_id", &readerIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list interlocked readers site_id=%s: %w", siteID, err)
	}
	return readerIDs, nil
}
