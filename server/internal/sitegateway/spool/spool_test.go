package spool

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	bolt "go.etcd.io/bbolt"

	"lintel/server/internal/sitegateway/device"
)

func openSpool(t *testing.T) *Spool {
	spool, err := Open(filepath.Join(t.TempDir(), "spool.db"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, spool.Close()) })
	return spool
}

func reopenSpool(t *testing.T, spool *Spool) *Spool {
	path := spool.database.Path()
	require.NoError(t, spool.Close())
	reopened, err := Open(path)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, reopened.Close()) })
	return reopened
}

func appendEvents(t *testing.T, spool *Spool, eventType device.EventType, sequences ...int64) {
	for _, sequence := range sequences {
		event := device.Event{DoorID: "front", Type: eventType, Sequence: sequence}
		require.NoError(t, spool.AppendEvents("controller", []device.Event{event}, sequence))
	}
}

func listBacklog(t *testing.T, spool *Spool) []Entry {
	entries, err := spool.ListBacklog(100)
	require.NoError(t, err)
	return entries
}

func listSequences(t *testing.T, spool *Spool) []int64 {
	var sequences []int64
	for _, entry := range listBacklog(t, spool) {
		sequences = append(sequences, entry.Sequence)
	}
	return sequences
}

func TestEventsAndCursorSurviveARestart(t *testing.T) {
	spool := openSpool(t)
	appendEvents(t, spool, device.EventSwipe, 9, 3)

	spool = reopenSpool(t, spool)

	var cursor int64
	require.NoError(t, spool.LoadCursor("controller", &cursor))
	assert.EqualValues(t, 3, cursor)
	assert.Equal(t, []int64{9, 3}, listSequences(t, spool))
	assert.Equal(t, 2, spool.CountBacklog())
}

func TestAlarmInputOvertakesTheBacklog(t *testing.T) {
	spool := openSpool(t)
	appendEvents(t, spool, device.EventSwipe, 1, 2)

	appendEvents(t, spool, device.EventFire, 3)

	assert.Equal(t, []int64{3, 1, 2}, listSequences(t, spool))
}

func TestNothingOvertakesAHeldEntry(t *testing.T) {
	spool := openSpool(t)
	held, err := spool.AppendHeld("controller", Entry{Event: device.Event{Sequence: 1}}, nil)
	require.NoError(t, err)
	appendEvents(t, spool, device.EventDoorOpened, 2)
	require.Empty(t, listSequences(t, spool))

	require.NoError(t, spool.ReleaseHeld(held))

	assert.Equal(t, []int64{1, 2}, listSequences(t, spool))
}

func TestRestartReleasesAHeldEntry(t *testing.T) {
	spool := openSpool(t)
	_, err := spool.AppendHeld("controller", Entry{Event: device.Event{Sequence: 1}}, nil)
	require.NoError(t, err)

	assert.Equal(t, []int64{1}, listSequences(t, reopenSpool(t, spool)))
}

func TestRejectedEntryIsKeptUntilRequeued(t *testing.T) {
	spool := openSpool(t)
	appendEvents(t, spool, device.EventSwipe, 1, 2, 3)
	entries := listBacklog(t, spool)
	require.NoError(t, spool.Acknowledge(entries[1:2], entries[:1]))
	require.Equal(t, Counts{Backlog: 1, Rejected: 1}, spool.CountByDoor()["front"])

	require.NoError(t, spool.RequeueRejected())

	assert.Equal(t, []int64{1, 3}, listSequences(t, spool))
}

func TestCompleteSnapshotReplacesEveryPerson(t *testing.T) {
	spool := openSpool(t)
	require.NoError(t, SaveSnapshot(spool, "first", map[string]string{"1": "Ada"}, true))
	require.NoError(t, SaveSnapshot(spool, "second", map[string]string{"2": "Ben"}, true))
	require.NoError(t, SaveSnapshot(spool, "third", map[string]string{"3": "Cy"}, false))

	var configuration string
	people, err := LoadSnapshot[string](reopenSpool(t, spool), &configuration)

	require.NoError(t, err)
	assert.Equal(t, "third", configuration)
	assert.Equal(t, []string{"Ben", "Cy"}, people)
}

func TestAnotherFormatVersionIsRefused(t *testing.T) {
	spool := openSpool(t)
	path := spool.database.Path()
	require.NoError(t, spool.database.Update(func(tx *bolt.Tx) error {
		return tx.Bucket(metadataBucket).Put(formatVersionKey, []byte("2"))
	}))
	require.NoError(t, spool.Close())

	_, err := Open(path)

	assert.ErrorContains(t, err, "format version 2")
}
