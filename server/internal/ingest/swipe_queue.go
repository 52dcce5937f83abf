package ingest

import (
	"bytes"
	"context"
	"fmt"
	"maps"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

const (
	// With more than busySwipeCount swipes in progress, a group waits for maxGroupSize swipes, but no
	// longer than maxGroupDelay.
	busySwipeCount = 4
	maxGroupSize   = 4
	maxGroupDelay  = 4 * time.Millisecond
	// A lock that one swipe needs must not hold up the others in its group.
	setGroupLockTimeout = "SET LOCAL lock_timeout = '10ms'"
)

// swipeQueue is a group commit. Most of a single swipe's cost is per statement, so on a busy server
// the swipes that arrive together share a transaction.
type swipeQueue struct {
	service          *Service
	activeSwipeCount atomic.Int64

	mutex     sync.Mutex
	openGroup *swipeGroup
}

// swipeGroup is run by the request of its first swipe.
type swipeGroup struct {
	sitesByID  map[uuid.UUID]*siteSwipes
	swipeCount int
	full       chan struct{}

	done         chan struct{}
	isRolledBack bool
	commitError  error
}

type siteSwipes struct {
	gateway identity.Gateway
	inputs  []api.GatewayEvent
	batch   *batch
}

type queuedSwipe struct {
	group          *swipeGroup
	site           *siteSwipes
	eventIndex     int
	isFirstInGroup bool
}

func newSwipeQueue(service *Service) *swipeQueue {
	return &swipeQueue{service: service, openGroup: newSwipeGroup()}
}

func newSwipeGroup() *swipeGroup {
	return &swipeGroup{sitesByID: map[uuid.UUID]*siteSwipes{}, full: make(chan struct{}), done: make(chan struct{})}
}

// ingestSwipe returns what Service.IngestEvents would return for input alone.
func (q *swipeQueue) ingestSwipe(ctx context.Context, gateway identity.Gateway, input api.GatewayEvent) ([]api.GatewayEventResult, error) {
	isBusy := q.activeSwipeCount.Add(1) > busySwipeCount
	defer q.activeSwipeCount.Add(-1)
	swipe := q.enqueueSwipe(gateway, input)
	group := swipe.group
	if swipe.isFirstInGroup {
		if isBusy {
			group.waitUntilFull()
		}
		q.closeGroup(group)
		if group.swipeCount == 1 {
			return q.service.IngestEvents(ctx, gateway, []api.GatewayEvent{input})
		}
		q.runGroup(ctx, group)
	}
	<-group.done
	switch {
	case group.isRolledBack:
		// Alone, each swipe waits only for its own locks and gets only its own error.
		return q.service.IngestEvents(ctx, gateway, []api.GatewayEvent{input})
	case group.commitError != nil:
		return nil, fmt.Errorf("commit swipe_count=%d: %w", group.swipeCount, group.commitError)
	default:
		return []api.GatewayEventResult{swipe.site.batch.events[swipe.eventIndex].buildResult(q.service.Clock.Now())}, nil
	}
}

func (q *swipeQueue) enqueueSwipe(gateway identity.Gateway, input api.GatewayEvent) queuedSwipe {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	group := q.openGroup
	site := group.sitesByID[gateway.SiteID]
	if site != nil && !bytes.Equal(site.gateway.KeyHash, gateway.KeyHash) {
		// A site has one batch in a group, and a batch is checked against one key.
		group, site = newSwipeGroup(), nil
		close(group.full)
	}
	if site == nil {
		site = &siteSwipes{gateway: gateway}
		group.sitesByID[gateway.SiteID] = site
	}
	site.inputs = append(site.inputs, input)
	group.swipeCount++
	if group.swipeCount == maxGroupSize {
		q.openGroup = newSwipeGroup()
		close(group.full)
	}
	return queuedSwipe{group: group, site: site, eventIndex: len(site.inputs) - 1, isFirstInGroup: group.swipeCount == 1}
}

func (g *swipeGroup) waitUntilFull() {
	select {
	case <-g.full:
	case <-time.After(maxGroupDelay):
	}
}

func (q *swipeQueue) closeGroup(group *swipeGroup) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.openGroup == group {
		q.openGroup = newSwipeGroup()
	}
}

func (q *swipeQueue) runGroup(ctx context.Context, group *swipeGroup) {
	defer close(group.done)
	// This holds until every statement has succeeded, and so after a panic too.
	group.isRolledBack = true
	s := q.service
	var batches []*batch
	// Sorted, so that all groups lock the doors of different sites in the same order.
	for _, siteID := range slices.SortedFunc(maps.Keys(group.sitesByID), compareIDs) {
		site := group.sitesByID[siteID]
		site.batch = newBatch(site.gateway, site.inputs, s.Clock.Now(), s.Config.CredentialHMACKey)
		batches = append(batches, site.batch)
	}
	group.commitError = s.DB.RunInTransaction(database.WithPriority(ctx), func(ctx context.Context) error {
		err := s.DB.WithContext(ctx).Exec(setGroupLockTimeout).Error
		if err == nil {
			err = s.ingestBatches(ctx, batches)
		}
		group.isRolledBack = err != nil
		return err
	})
}
