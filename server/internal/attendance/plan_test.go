package attendance_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/attendance"
)

// A scan of any other index of these tables would make a punch cost more as history grows.
func TestRecomputeReadsHistoryByPersonEvenWithEmptyStatistics(t *testing.T) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(dayShift))
	w.ExecuteSQL("ANALYZE door_events, leave_requests, punch_corrections")

	var leadingColumns []string
	err := w.Deps.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		punches := []attendance.PunchChange{{PersonID: personID, At: w.Clock.Now()}}
		if _, err := attendance.NewService(w.Deps).ComputePunchEffects(ctx, punches, nil); err != nil {
			return err
		}
		return w.Deps.DB.WithContext(ctx).Raw(`
			SELECT indrelid::regclass || '.' || pg_get_indexdef(indexrelid, 1, false)
			FROM pg_index WHERE pg_stat_get_xact_numscans(indexrelid) > 0`).Scan(&leadingColumns).Error
	})

	require.NoError(t, err)
	assert.Subset(t, leadingColumns, []string{
		"door_events.person_id", "leave_requests.person_id", "punch_corrections.person_id",
	})
}
