package live

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
)

// flushInterval is the least time between two flushes, which bounds the work per client in a burst.
const flushInterval = 100 * time.Millisecond

// Hub delivers updates to this instance's subscriptions and, through PostgreSQL, to other instances.
type Hub struct {
	db         *database.DB
	logger     *slog.Logger
	instanceID uuid.UUID
	hasPending chan struct{}

	mutex   sync.Mutex
	pending map[Update]struct{}
	// unrelayed holds the updates that have reached this instance's subscriptions but no other instance.
	unrelayed     map[Update]struct{}
	subscriptions map[*Subscription]struct{}
}

// NewHub returns a hub that delivers nothing until Run or Flush is called.
func NewHub(db *database.DB, logger *slog.Logger) *Hub {
	return &Hub{
		db:            db,
		logger:        logger,
		instanceID:    uuid.New(),
		hasPending:    make(chan struct{}, 1),
		pending:       map[Update]struct{}{},
		unrelayed:     map[Update]struct{}{},
		subscriptions: map[*Subscription]struct{}{},
	}
}

// Publish sends updates after ctx's transaction commits, and never when it rolls back.
func (h *Hub) Publish(ctx context.Context, updates ...Update) {
	database.RunAfterCommit(ctx, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		for _, update := range updates {
			h.pending[update] = struct{}{}
			// An update with a PersonID reaches only that person, so the roles get their own copy.
			update.PersonID = uuid.Nil
			h.pending[update] = struct{}{}
		}
		sendSignal(h.hasPending)
	})
}

// Run delivers updates until ctx ends, and then the last ones.
func (h *Hub) Run(ctx context.Context) {
	var listener sync.WaitGroup
	defer listener.Wait()
	listener.Go(func() { h.listenToInstances(ctx) })
	flushCtx := context.WithoutCancel(ctx)
	for {
		select {
		case <-ctx.Done():
			h.Flush(flushCtx)
			return
		case <-h.hasPending:
			h.Flush(flushCtx)
			waitForDuration(ctx, flushInterval)
		}
	}
}

// Flush delivers the updates that were published since the previous flush.
func (h *Hub) Flush(ctx context.Context) {
	h.mutex.Lock()
	newUpdates, relayedUpdates := h.pending, h.unrelayed
	h.pending, h.unrelayed = map[Update]struct{}{}, map[Update]struct{}{}
	h.mutex.Unlock()

	h.deliverUpdates(slices.Collect(maps.Keys(newUpdates)))
	maps.Copy(relayedUpdates, newUpdates)
	if len(relayedUpdates) == 0 {
		return
	}
	if err := h.notifyInstances(ctx, slices.Collect(maps.Keys(relayedUpdates))); err != nil {
		h.logger.Warn("notify other instances", "updateCount", len(relayedUpdates), "error", err)
		h.scheduleRelayRetry(relayedUpdates)
	}
}

func (h *Hub) scheduleRelayRetry(updates map[Update]struct{}) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	maps.Copy(h.unrelayed, updates)
	time.AfterFunc(reconnectDelay, func() { sendSignal(h.hasPending) })
}

func (h *Hub) deliverUpdates(updates []Update) {
	for _, subscription := range h.listSubscriptions() {
		subscription.addUpdates(updates)
	}
}

func (h *Hub) listSubscriptions() []*Subscription {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Collect(maps.Keys(h.subscriptions))
}

func waitForDuration(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
