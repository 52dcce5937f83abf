package attendance_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func createLargeWorkplace(t *testing.T) (*workplace, uuid.UUID) {
	w, personID := createDayWorker(t, twoLateDays)
	w.InsertPeople(1000)
	return w, personID
}

func TestLargeChangeIsRecomputedByTheJob(t *testing.T) {
	w, personID := createLargeWorkplace(t)
	w.createHoliday(w.SiteID, "03-01")

	w.RunJobs()

	assert.Equal(t, figures{455, 0, 0, 425, "present"}, w.getFigures(personID, "03-01"))
	assert.Zero(t, w.CountRows("queued_recomputes"))
}

func TestLargeChangeLocksNobody(t *testing.T) {
	w, _ := createLargeWorkplace(t)
	w.LockRows("people")

	w.createHoliday(w.SiteID, "03-01")

	assert.Equal(t, 1, w.CountRows("holidays"))
}
