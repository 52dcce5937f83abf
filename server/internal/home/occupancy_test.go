package home_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/servertest"
)

const timeOfDayLayout = "15:04"

func createPunch(t *testing.T, org *servertest.Organisation, personID uuid.UUID, direction, wallClock string) {
	org.InsertRow("door_events", object{
		"site_id": org.SiteID, "door_id": uuid.New(), "device_seq": 1, "type": "swipe", "result": "granted", "is_punch": true,
		"person_id": personID, "direction": direction, "at": servertest.ParseSiteTime(t, wallClock), "received_at": org.Clock.Now(),
	})
}

// getCountsByStartTime returns the chart's past and current intervals.
func getCountsByStartTime(org *servertest.Organisation) map[string]int {
	counts := map[string]int{}
	for _, interval := range getSummary(org, org.Admin).Occupancy.Intervals {
		if interval.PeopleCount != nil {
			counts[interval.StartAt.Format(timeOfDayLayout)] = *interval.PeopleCount
		}
	}
	return counts
}

func TestOccupancyWindow(t *testing.T) {
	org := servertest.NewOrganisation(t)
	for _, testCase := range []struct {
		name, now, expectedStart, expectedEnd string
		expectedIntervalCount                 int
	}{
		{"afternoon", "2027-03-01 13:04:00", "06:00", "18:00", 24},
		{"after midnight", "2027-03-02 00:10:00", "18:00", "06:00", 24},
		{"clocks go forward", "2027-03-14 11:45:00", "00:00", "12:00", 22},
		{"clocks go back", "2027-11-07 11:45:00", "00:00", "12:00", 26},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			org.SetTime(testCase.now)

			intervals := getSummary(org, org.Admin).Occupancy.Intervals

			assert.Len(t, intervals, testCase.expectedIntervalCount)
			assert.Equal(t, testCase.expectedStart, intervals[0].StartAt.Format(timeOfDayLayout))
			assert.Equal(t, testCase.expectedEnd, intervals[len(intervals)-1].EndAt.Format(timeOfDayLayout))
		})
	}
}

func TestOccupancyCounts(t *testing.T) {
	server := servertest.NewServer(t)
	server.SetTime("2027-03-01 10:15:00")

	t.Run("a person counts from their entry until their exit", func(t *testing.T) {
		org := server.CreateOrganisation()
		personID := org.CreatePerson()
		createPunch(t, org, personID, "in", "2027-03-01 08:10:00")
		createPunch(t, org, personID, "out", "2027-03-01 09:10:00")

		org.RunJobs()

		assert.Subset(t, getCountsByStartTime(org), map[string]int{"07:30": 0, "08:00": 1, "08:30": 1, "09:00": 0})
	})

	t.Run("a repeated entry counts once", func(t *testing.T) {
		org := server.CreateOrganisation()
		personID := org.CreatePerson()
		createPunch(t, org, personID, "in", "2027-03-01 08:10:00")
		createPunch(t, org, personID, "in", "2027-03-01 08:20:00")

		org.RunJobs()

		assert.Equal(t, 1, getCountsByStartTime(org)["08:00"])
	})

	t.Run("an entry with no exit counts for 24 hours", func(t *testing.T) {
		org := server.CreateOrganisation()
		createPunch(t, org, org.CreatePerson(), "in", "2027-02-28 08:10:00")

		org.RunJobs()

		assert.Subset(t, getCountsByStartTime(org), map[string]int{"00:00": 1, "07:30": 1, "08:00": 0})
	})

	t.Run("a late download corrects past intervals", func(t *testing.T) {
		org := server.CreateOrganisation()
		org.RunJobs()
		createPunch(t, org, org.CreatePerson(), "in", "2027-03-01 08:10:00")

		org.RunJobs()

		assert.Equal(t, 1, getCountsByStartTime(org)["08:00"])
	})

	t.Run("the current interval is live and later ones are empty", func(t *testing.T) {
		org := server.CreateOrganisation()
		org.ExecuteSQL("INSERT INTO presence_states (inside, person_id, site_id, last_door_id, last_at) VALUES (true, ?, ?, ?, ?)",
			org.CreatePerson(), org.SiteID, org.CreateDoor("R1"), org.Clock.Now())

		counts := getCountsByStartTime(org)

		assert.Equal(t, 1, counts["10:00"])
		assert.NotContains(t, counts, "10:30")
	})
}
