package reports_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestDatesAreEachSitesOwn(t *testing.T) {
	org := servertest.NewOrganisation(t)
	tokyo := object{"site_id": org.CreateSite(object{"timezone": "Asia/Tokyo"})}
	chicagoDoorID, tokyoDoorID := org.CreateDoor("chicago"), org.CreateDoor("tokyo", tokyo)
	for _, wallClock := range []string{"2027-02-28T23:59:59", "2027-03-01T00:00:00", "2027-03-02T23:59:59", "2027-03-03T00:00:00"} {
		insertSwipe(org, chicagoDoorID, wallClock+"-06:00")
		insertSwipe(org, tokyoDoorID, wallClock+"+09:00", tokyo)
	}
	const query = "door-events?from=2027-03-01&to=2027-03-02"

	var times []string
	for _, row := range exportCSV(t, org.Admin, query) {
		times = append(times, row["Time"]+" "+row["Time zone"])
	}

	assert.Equal(t, []string{
		"2027-03-02 23:59:59 UTC-06:00", "2027-03-02 23:59:59 UTC+09:00",
		"2027-03-01 00:00:00 UTC-06:00", "2027-03-01 00:00:00 UTC+09:00",
	}, times)
	assert.Equal(t, map[string]float64{"1 Mar": 2, "2 Mar": 2}, mapBarTotals(getReport[any](org.Admin, query).Summary.Chart))
}

func TestChartPeriodsFollowTheLengthOfTheRange(t *testing.T) {
	org := servertest.NewOrganisation(t)
	doorID := org.CreateDoor("door")
	// Chicago's clocks go forward on 14 March and back on 7 November.
	for _, at := range []string{"2027-03-14T01:30-06", "2027-03-14T03:30-05", "2027-03-15T00:00-05", "2027-11-07T01:30-05", "2027-11-07T01:30-06"} {
		insertSwipe(org, doorID, at)
	}

	for query, expectedTotals := range map[string]map[string]float64{
		"from=2027-03-14&to=2027-03-14": {"01:00": 1, "03:00": 1},
		"from=2027-11-07&to=2027-11-07": {"01:00": 2},
		"from=2027-03-01&to=2027-03-31": {"14 Mar": 2, "15 Mar": 1},
		"from=2027-03-10&to=2027-05-31": {"10 Mar": 2, "15 Mar": 1},
		"from=2027-01-01&to=2027-12-31": {"Mar 2027": 3, "Nov 2027": 2},
	} {
		assert.Equal(t, expectedTotals, mapBarTotals(getReport[any](org.Admin, "door-events?"+query).Summary.Chart), query)
	}
}

func TestPagesKeepEverySwipeOfOneInstantAcrossSites(t *testing.T) {
	org := servertest.NewOrganisation(t)
	otherSite := object{"site_id": org.CreateSite()}
	doorID, otherDoorID := org.CreateDoor("door"), org.CreateDoor("other", otherSite)
	var expectedIDs, actualIDs []uuid.UUID
	for range 3 {
		expectedIDs = append(expectedIDs,
			insertSwipe(org, doorID, "2027-03-01T15:00Z"), insertSwipe(org, otherDoorID, "2027-03-01T15:00Z", otherSite))
	}

	for _, event := range listAllRows[api.DoorEvent](org.Admin, "door-events"+firstWeek+"&limit=2") {
		actualIDs = append(actualIDs, event.ID)
	}

	assert.ElementsMatch(t, expectedIDs, actualIDs)
}

func TestDoorEventFiguresCountSwipesByResult(t *testing.T) {
	org := servertest.NewOrganisation(t)
	doorID := org.CreateDoor("door")
	for _, result := range []string{"granted", "granted", "deniedRestricted", "deniedAntipassback", "deniedInterlock", "unknownCredential"} {
		insertSwipe(org, doorID, "2027-03-01T15:00Z", object{"result": result})
	}
	insertSwipe(org, doorID, "2027-03-01T15:00Z", object{"type": "doorOpened", "result": nil})

	figures := mapFigures(getReport[any](org.Admin, "door-events"+firstWeek).Summary.Figures)

	assert.Equal(t, map[string]float64{"events": 6, "granted": 2, "denied": 4, "unknownCredential": 1}, figures)
}

func TestHistoryKeepsTheNamesOfADeletedSiteAndDoor(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteID := org.CreateSite(object{"name": "Old depot", "deleted_at": org.Clock.Now()})
	doorID := org.CreateDoor("old", object{"name": "Old gate", "site_id": siteID, "deleted_at": org.Clock.Now()})
	insertSwipe(org, doorID, "2027-03-01T15:00Z", object{"site_id": siteID})

	assert.Subset(t, exportCSV(t, org.Admin, "door-events"+firstWeek)[0], map[string]string{"Site": "Old depot", "Door": "Old gate"})
}

func TestAlarmReportAveragesTheResponseTimesThatExist(t *testing.T) {
	org := servertest.NewOrganisation(t)
	insertAlarm(org)
	insertAlarm(org, object{"state": "acknowledged", "ack_at": "2027-03-01T09:00:30-06"})
	insertAlarm(org, object{
		"state": "resolved", "ack_at": "2027-03-01T09:01:30-06", "resolved_at": "2027-03-01T09:10:00-06",
		"resolved_by": org.Admin.UserID, "note": "Wind",
	})

	report := getReport[api.AlarmReportRow](org.Admin, "alarms"+firstWeek)

	assert.Equal(t, map[string]float64{"alarms": 3, "unresolved": 2, "averageTimeToAckSec": 60, "averageTimeToResolveSec": 600},
		mapFigures(report.Summary.Figures))
	assert.Equal(t, []*int{new(90), new(30), nil},
		[]*int{report.Items[0].TimeToAckSec, report.Items[1].TimeToAckSec, report.Items[2].TimeToAckSec})
}

func TestAlarmFromAFastClockHasNoNegativeResponseTime(t *testing.T) {
	org := servertest.NewOrganisation(t)
	insertAlarm(org, object{"state": "acknowledged", "ack_at": "2027-03-01T08:59:00-06"})

	assert.Equal(t, "0", exportCSV(t, org.Admin, "alarms"+firstWeek)[0]["Seconds to acknowledge"])
}

func TestVisitIsDatedByItsCheckIn(t *testing.T) {
	org := servertest.NewOrganisation(t)
	hostID := org.CreatePerson()
	insertVisit(org, hostID, object{"state": "noShow"})
	insertVisit(org, hostID, object{
		"state": "checkedOut", "expected_at": "2027-02-28T23:30-06", "check_in_at": "2027-03-01T00:10-06", "check_out_at": "2027-03-01T01:40-06",
	})
	insertVisit(org, hostID, object{"state": "onSite", "check_in_at": "2027-03-08T09:00-06"})

	figures := mapFigures(getReport[any](org.Admin, "visitors"+firstWeek).Summary.Figures)

	assert.Equal(t, map[string]float64{"visits": 2, "checkedIn": 1, "expected": 0, "noShow": 1, "denied": 0, "averageDurationMin": 90}, figures)
}

func TestEnterpriseComparesItsCurrentSitesAndThoseWithHistory(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateSite(object{"name": "Unused", "deleted_at": org.Clock.Now()})
	insertAlarm(org, object{"site_id": org.CreateSite(object{"name": "Closed", "deleted_at": org.Clock.Now()})})

	sites := getReport[any](org.Admin, "alarms"+firstWeek).Summary.Sites

	require.Len(t, sites, 2)
	assert.Equal(t, "Closed", sites[0].SiteName)
	assert.Equal(t, map[string]float64{"alarms": 1, "unresolved": 1}, mapFigures(sites[0].Figures))
	assert.Equal(t, map[string]float64{"alarms": 0, "unresolved": 0}, mapFigures(sites[1].Figures))
}
