package faults_test

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/servertest"
)

const (
	loadWorkerCount = 4
	retryDelay      = 10 * time.Millisecond
)

// eventLoad posts events as gateways do: it repeats a batch until it is acknowledged, and never after.
type eventLoad struct {
	target atomic.Pointer[instance]

	// These count acknowledged events.
	swipeCount         atomic.Int64
	forcedOpeningCount atomic.Int64

	deployment *deployment
	isStopping atomic.Bool
	workers    sync.WaitGroup
}

func (d *deployment) startLoad(server *instance) *eventLoad {
	load := &eventLoad{deployment: d}
	load.target.Store(server)
	for index := range loadWorkerCount {
		entranceID, storeRoomID, cardNumber := fmt.Sprint("entrance-", index), fmt.Sprint("store-", index), fmt.Sprint(1001+index)
		d.createDoor(entranceID, object{"anti_passback": "hard"})
		d.createDoor(storeRoomID)
		d.createCardHolder(cardNumber)
		load.workers.Go(func() { load.runWorker(entranceID, storeRoomID, cardNumber) })
	}
	d.t.Cleanup(load.stop)
	return load
}

// runWorker sends events whose effects show a loss or a repeat. Under hard anti-passback a lost swipe
// denies the next one, and a forced opening that is applied twice raises two alarms.
func (l *eventLoad) runWorker(entranceID, storeRoomID, cardNumber string) {
	d := l.deployment
	for !l.isStopping.Load() {
		l.deliverBatch(d.buildSwipe(entranceID, cardNumber, "in"))
		l.deliverBatch(d.buildEvent(storeRoomID, "doorOpened"), d.buildEvent(storeRoomID, "doorClosed"),
			d.buildSwipe(entranceID, cardNumber, "out"))
		l.swipeCount.Add(2)
		l.forcedOpeningCount.Add(1)
	}
}

func (l *eventLoad) deliverBatch(events ...object) {
	t := l.deployment.t
	for ; t.Context().Err() == nil; time.Sleep(retryDelay) {
		gateway := l.deployment.gateway.WithBaseURL(l.target.Load().url)
		response, err := gateway.TrySend(http.MethodPost, "/gateway/events", object{"events": events})
		if err != nil {
			continue
		}
		if response.Status == http.StatusOK {
			return
		}
		// A gateway takes a 500 for a fault of the event, and sets that event aside.
		assert.Equal(t, http.StatusServiceUnavailable, response.Status, "body: %s", response.Body)
	}
}

// waitForProgress returns once some more batches have been acknowledged.
func (l *eventLoad) waitForProgress() {
	expectedCount := l.forcedOpeningCount.Load() + 3*loadWorkerCount
	servertest.WaitUntil(l.deployment.t, "batches are acknowledged", func() bool {
		return l.forcedOpeningCount.Load() >= expectedCount
	})
}

func (l *eventLoad) stop() {
	l.isStopping.Store(true)
	l.workers.Wait()
}

func (l *eventLoad) assertEachEventAppliedOnce() {
	d, swipeCount, openingCount := l.deployment, l.swipeCount.Load(), l.forcedOpeningCount.Load()
	assert.EqualValues(d.t, swipeCount+2*openingCount, d.CountRows("door_events"))
	assert.EqualValues(d.t, swipeCount, d.CountRows("door_events WHERE result = 'granted'"))
	assert.EqualValues(d.t, openingCount, d.CountRows("alarms WHERE type = 'doorForced'"))
	assert.Equal(d.t, loadWorkerCount, d.CountRows("presence_states WHERE NOT inside"))
}
