package attendance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
)

func TestDuePartLeavesOutLeaveAndDaysOff(t *testing.T) {
	w := newWorkplace(t)
	personID := w.createEmployee(w.CreateShift(dayShift))
	w.insertLeave(personID, "03-02", "03-02", object{"half_day": "firstHalf"})
	w.insertLeave(personID, "03-03", "03-03", object{"half_day": "secondHalf"})
	w.insertLeave(personID, "03-04", "03-04")
	w.createHoliday(w.SiteID, "03-05")

	actual := map[string]api.ShiftPart{}
	for _, day := range w.listAllPages("/attendance-days?from=2027-03-01&to=2027-03-06&status=all") {
		actual[day.Date.Format("01-02")] = *day.DuePart
	}

	assert.Equal(t, map[string]api.ShiftPart{
		"03-01": "whole", "03-02": "secondHalf", "03-03": "firstHalf", "03-04": "none", "03-05": "none", "03-06": "none",
	}, actual)
}
