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

	mutex         sync.Mutex
	pending       map[Update]struct{}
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

// Run delivers updates until ctx ends.
func (h *Hub) Run(ctx context.Context) {
	var listener sync.WaitGroup
	defer listener.Wait()
	listener.Go(func() { h.listenToInstances(ctx) })
	for {
		select {
		case <-ctx.Done():
			return
		case <-h.hasPending:
			h.Flush(ctx)
			waitForDuration(ctx, flushInterval)
		}
	}
}

// Flush delivers the updates that were published since the previous flush.
func (h *Hub) Flush(ctx context.Context) {
	h.mutex.Lock()
	updates := slices.Collect(maps.Keys(h.pending))
	clear(h.pending)
	h.mutex.Unlock()

	h.deliverUpdates(updates)
	if err := h.notifyInstances(ctx, updates); err != nil && ctx.Err() == nil {
		h.logger.Warn("notify other instances", "updateCount", len(updates), "error", err)
	}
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
