package attendance_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lintel/server/internal/api"
	"lintel/server/internal/rapidtest"
	"lintel/server/internal/servertest"
)

type generatedPunch struct {
	direction string
	at        time.Time
}

// drawPunches draws gaps around the limits of the rules: repeats, breaks, and 20 hours.
func drawPunches(t *rapid.T, at time.Time) []generatedPunch {
	gapSeconds := rapid.OneOf(rapid.IntRange(0, 200), rapid.IntRange(3600, 10*3600), rapid.IntRange(14*3600, 30*3600))
	punches := make([]generatedPunch, rapid.IntRange(4, 14).Draw(t, "punchCount"))
	for index := range punches {
		at = at.Add(time.Duration(gapSeconds.Draw(t, "gapSeconds")) * time.Second)
		punches[index] = generatedPunch{rapid.SampledFrom([]string{"in", "out", "alternating"}).Draw(t, "direction"), at}
	}
	return punches
}

func (w *workplace) buildSwipes(personID uuid.UUID, punches []generatedPunch) (swipes []object) {
	for _, punch := range punches {
		swipes = append(swipes, w.buildSwipe(personID, punch.direction, punch.at))
	}
	return swipes
}

func (w *workplace) listAnonymousDays(personID uuid.UUID) []api.AttendanceDay {
	days := w.listDays(personID, "03-08", "04-02")
	for index := range days {
		days[index].PersonID, days[index].PersonName, days[index].EmployeeCode = uuid.Nil, "", ""
	}
	return days
}

// The punches span a clock change and a change of shift.
func TestArrivalOrderBatchingAndDuplicatesGiveSameDays(t *testing.T) {
	w := newWorkplace(t)
	w.setClock("04-05 12:00")
	earlyShift := servertest.MergeObjects(dayShift, object{"start": "00:30", "end": "08:30"})
	shiftIDs := []uuid.UUID{w.CreateShift(dayShift), w.CreateShift(nightShift), w.CreateShift(earlyShift)}

	rapidtest.Check(t, 40, func(t *rapid.T) {
		firstShiftID := rapid.SampledFrom(append(shiftIDs, uuid.Nil)).Draw(t, "firstShift")
		secondShiftID := rapid.SampledFrom(shiftIDs).Draw(t, "secondShift")
		orderedPersonID, shuffledPersonID := w.createEmployee(firstShiftID), w.createEmployee(firstShiftID)
		w.assignShift(orderedPersonID, secondShiftID, "03-13")
		w.assignShift(shuffledPersonID, secondShiftID, "03-13")
		punches := drawPunches(t, w.parseTime("03-11 18:00"))

		w.postEvents(w.buildSwipes(orderedPersonID, punches)...)
		swipes := w.buildSwipes(shuffledPersonID, punches)
		duplicates := rapid.SliceOfN(rapid.SampledFrom(swipes), 0, 3).Draw(t, "duplicates")
		for remaining := rapid.Permutation(slices.Concat(swipes, duplicates)).Draw(t, "arrivals"); len(remaining) > 0; {
			batchSize := rapid.IntRange(1, min(4, len(remaining))).Draw(t, "batchSize")
			w.postEvents(remaining[:batchSize]...)
			remaining = remaining[batchSize:]
		}

		require.Equal(t, w.listAnonymousDays(orderedPersonID), w.listAnonymousDays(shuffledPersonID))
	})
}
