package ingest_test

import (
	"context"
	"testing"

	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/ingest"
	"lintel/server/internal/platform/database"
)

// countBlocksRead runs every ingest statement during the given hour, in ctx's transaction.
func (s *testSite) countBlocksRead(ctx context.Context, hour string) int {
	getBlockCount := func() (blockCount int) {
		require.NoError(s.t, s.Deps.DB.WithContext(ctx).Raw(`SELECT sum(pg_stat_get_xact_blocks_fetched(oid))
			FROM pg_class WHERE relnamespace = 'public'::regnamespace`).Scan(&blockCount).Error)
		return blockCount
	}
	gateway, err := auth.NewService(s.Deps).AuthenticateGateway(ctx, s.gateway.Token)
	require.NoError(s.t, err)
	s.setTime(hour + ":30:00")
	liveSwipe, terminal := s.buildSwipe("in", hour+":30:00"), object{"readerId": "terminal"}
	batches := [][]object{
		{liveSwipe},
		s.buildPassage(hour+":30:00", hour+":30:00"),
		append(s.buildPassage(hour+":10:00", hour+":10:05"), s.buildSwipe("in", hour+":20:00")),
		{mergeFields(liveSwipe, deniedByGateway)},
		{s.buildSwipe("in", hour+":25:00", terminal), s.buildSwipe("in", hour+":25:30", terminal)},
	}

	initialCount := getBlockCount()
	for _, batch := range batches {
		document, err := json.Marshal(batch)
		require.NoError(s.t, err)
		var events []api.GatewayEvent
		require.NoError(s.t, json.Unmarshal(document, &events))
		_, err = ingest.NewService(s.Deps).IngestEvents(ctx, gateway, events)
		require.NoError(s.t, err)
	}
	return getBlockCount() - initialCount
}

func TestPlansMadeOnEmptyTablesDoNotReadHistory(t *testing.T) {
	site := createSite(t, hardAntiPassback, airlockGroup)
	site.createDoor("R2", airlockGroup)
	site.createDoor("terminal", object{"driver": "zktecoAdms", "direction_mode": "alternate"})
	site.ExecuteSQL("ANALYZE door_events, presence_states, attendance_days")

	// One transaction keeps one connection, and so one plan cache.
	err := site.Deps.DB.RunInTransaction(database.WithPriority(t.Context()), func(ctx context.Context) error {
		blockCountWithoutHistory := site.countBlocksRead(ctx, "10")
		require.NoError(t, site.Deps.DB.WithContext(ctx).Exec(`
			WITH other_people AS (
				INSERT INTO presence_states (site_id, person_id, inside, last_door_id, last_at)
				SELECT site_id, gen_random_uuid(), true, id, created_at FROM doors, generate_series(1, 5000)
			), other_gateways AS (
				INSERT INTO gateways (id, org_id, site_id, name, key_hash, created_at)
				SELECT gen_random_uuid(), org_id, site_id, n, sha256(n::text::bytea), created_at FROM gateways, generate_series(1, 1000) AS n
			)
			INSERT INTO door_events (id, site_id, door_id, device_seq, at, received_at, type, direction, result, person_id, is_punch, record_key)
			SELECT gen_random_uuid(), site_id, id, n, created_at - n * interval '1 hour', created_at,
				CASE WHEN n % 2 = 0 THEN 'swipe' ELSE 'doorClosed' END, 'in', 'granted', ?, true, n
			FROM doors, generate_series(1000, 6000) AS n ORDER BY n`, site.personID).Error)

		assert.Less(t, site.countBlocksRead(ctx, "11"), 2*blockCountWithoutHistory)
		return nil
	})
	require.NoError(t, err)
}
