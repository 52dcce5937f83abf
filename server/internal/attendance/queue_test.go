package attendance_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func createLargeWorkplace(t *testing.T) (*workplace, uuid.UUID) {
	w, personID := createDayWorker(t, twoLateDays)
	w.ExecuteSQL(`
		INSERT INTO people (id, org_id, site_id, employee_code, full_name, search_key, active, start_date, created_at)
		SELECT gen_random_uuid(), org_id, site_id, n, n, n, true, start_date, created_at
		FROM people, generate_series(1, 1000) AS n WHERE id = ?`, personID)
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
