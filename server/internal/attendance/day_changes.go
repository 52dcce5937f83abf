package attendance

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/rules"
)

// dayChanges collects the computed days that can differ from the stored ones.
type dayChanges struct {
	// newPunchesByPerson count, although they are not stored yet.
	newPunchesByPerson map[uuid.UUID][]punchRecord
	// hasOnlyNewPunches is true when nothing that is stored has changed.
	hasOnlyNewPunches bool

	upserts       []personDay
	deletions     []personDay
	updates       []live.Update
	isInByEventID map[uuid.UUID]bool
}

func newDayChanges() *dayChanges {
	return &dayChanges{newPunchesByPerson: map[uuid.UUID][]punchRecord{}, isInByEventID: map[uuid.UUID]bool{}}
}

// addAffectedDays adds nothing and reports false when the days need more than the interval that was read.
func (c *dayChanges) addAffectedDays(person *personInputs, changedInterval, readInterval rules.Interval) bool {
	calendar := rules.NewCalendar(person.getSchedule)
	storedRecords := person.listCountedRecords()
	records := slices.Concat(storedRecords, c.newPunchesByPerson[person.PersonID])
	storedPunches, punches := toPunches(storedRecords), toPunches(records)

	firstDate, lastDate := calendar.GetAffectedDates(changedInterval)
	requiredInterval := calendar.GetInputInterval(firstDate, lastDate)
	// A day that is independent both without and with the new punches leaves the earlier days as they are.
	if date := calendar.GetAttendanceDate(changedInterval.Start); c.hasOnlyNewPunches &&
		calendar.IsIndependentOfEarlierDays(date, storedPunches) &&
		calendar.IsIndependentOfEarlierDays(date, punches) {
		firstDate, requiredInterval.Start = date, calendar.GetIndependentInputStart(date)
	}
	if requiredInterval.Start.Before(readInterval.Start) || requiredInterval.End.After(readInterval.End) {
		return false
	}
	punchesByDate := rules.AssignPunches(calendar, punches)
	firstDate = sitetime.GetLater(firstDate, calendar.GetFirstOpenDate(punchesByDate, changedInterval.Start))
	var previousPunchesByDate map[time.Time][]rules.AssignedPunch
	if c.hasOnlyNewPunches {
		previousPunchesByDate = rules.AssignPunches(calendar, storedPunches)
	}
	for date := firstDate; !date.After(lastDate); date = date.Add(oneDay) {
		c.addDay(person, date, punchesByDate[date], previousPunchesByDate[date])
		for _, punch := range punchesByDate[date] {
			if record := records[punch.SourceIndex]; record.Direction == rules.PunchAlternating {
				c.isInByEventID[record.ID] = punch.Direction == rules.PunchIn
			}
		}
	}
	return true
}

// addDay knows the stored day only with hasOnlyNewPunches: it is then the day of previousPunches.
func (c *dayChanges) addDay(person *personInputs, date time.Time, punches, previousPunches []rules.AssignedPunch) {
	if c.hasOnlyNewPunches && slices.Equal(punches, previousPunches) {
		return
	}
	schedule := person.getSchedule(date)
	day := personDay{PersonID: person.PersonID, Date: date, SiteID: person.getSettings(date).SiteID}
	if len(punches) > 0 {
		day.AttendanceDay = rules.ComputeAttendanceDay(schedule, punches)
		c.upserts = append(c.upserts, day)
	} else {
		c.deletions = append(c.deletions, day)
	}
	update := live.Update{OrgID: person.OrgID, SiteID: day.SiteID, PersonID: person.PersonID, Topic: api.LiveTopicAttendance}
	c.updates = append(c.updates, update)
	if !c.hasOnlyNewPunches || day.OvertimeMin != rules.ComputeAttendanceDay(schedule, previousPunches).OvertimeMin {
		update.Topic = api.LiveTopicApprovals
		c.updates = append(c.updates, update)
	}
}
