package reports_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

const firstWeek = "?from=2027-03-01&to=2027-03-07"

var (
	allKinds      = []string{"attendance", "attendance-days", "door-events", "alarms", "visitors"}
	lastDeviceSeq atomic.Int64
)

type reportPage[Row any] struct {
	Items      []Row              `json:"items"`
	NextCursor *string            `json:"nextCursor"`
	Summary    *api.ReportSummary `json:"summary"`
}

func getReport[Row any](client servertest.Client, kindAndQuery string) reportPage[Row] {
	return servertest.DecodeBody[reportPage[Row]](client.Get("/reports/" + kindAndQuery))
}

func listAllRows[Row any](client servertest.Client, kindAndQuery string) []Row {
	return servertest.ListAllItems[Row](client, "/reports/"+kindAndQuery)
}

func mapFigures(figures []api.ReportFigure) map[string]float64 {
	values := map[string]float64{}
	for _, figure := range figures {
		if figure.Value != nil {
			values[figure.Key] = *figure.Value
		}
	}
	return values
}

// mapBarTotals leaves out the empty bars.
func mapBarTotals(chart api.ReportChart) map[string]float64 {
	totals := map[string]float64{}
	for _, bar := range chart.Bars {
		for _, value := range bar.Values {
			if value > 0 {
				totals[bar.Label] += value
			}
		}
	}
	return totals
}

func exportCSV(t *testing.T, client servertest.Client, kindAndQuery string) []map[string]string {
	t.Helper()
	response := client.Get("/reports/" + kindAndQuery + "&format=csv")
	response.RequireStatus(http.StatusOK)
	return parseCSV(t, response.Body)
}

func parseCSV(t *testing.T, content []byte) []map[string]string {
	t.Helper()
	records, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(content, []byte("\uFEFF")))).ReadAll()
	require.NoError(t, err)
	var rows []map[string]string
	for _, record := range records[1:] {
		row := map[string]string{}
		for index, header := range records[0] {
			row[header] = record[index]
		}
		rows = append(rows, row)
	}
	return rows
}

func sumColumn(t *testing.T, rows []map[string]string, header string) float64 {
	t.Helper()
	var total float64
	for _, row := range rows {
		value, err := strconv.ParseFloat(row[header], 64)
		require.NoError(t, err, header)
		total += value
	}
	return total
}

func insertSwipe(org *servertest.Organisation, doorID uuid.UUID, at string, overrides ...object) uuid.UUID {
	return org.InsertRow("door_events", object{
		"site_id": org.SiteID, "door_id": doorID, "device_seq": lastDeviceSeq.Add(1), "at": at, "received_at": at,
		"type": "swipe", "direction": "in", "credential_kind": "card", "result": "granted",
	}, overrides...)
}

// insertSwipes spreads swipeCount swipes over the first week. Their device_seq counts from 1.
func insertSwipes(org *servertest.Organisation, swipeCount int) {
	org.ExecuteSQL(`
		INSERT INTO door_events (id, site_id, door_id, person_id, device_seq, at, received_at, type, direction, credential_kind, result)
		SELECT lpad(to_hex(seq), 32, '0')::uuid, ?, ?, ?, seq, at, at, 'swipe', 'in', 'card',
			CASE WHEN seq % 50 = 0 THEN 'deniedRestricted' ELSE 'granted' END
		FROM generate_series(1, ?::integer) seq,
			LATERAL (SELECT timestamptz '2027-03-01 06:00Z' + interval '6 days' * seq / ?::integer AS at) swipe`,
		org.SiteID, org.CreateDoor("bulk"), org.CreatePerson(), swipeCount, swipeCount)
}

func insertAlarm(org *servertest.Organisation, overrides ...object) uuid.UUID {
	return org.InsertRow("alarms", object{
		"site_id": org.SiteID, "type": "doorForced", "state": "open", "raised_at": "2027-03-01T09:00:00-06:00",
	}, overrides...)
}

func insertVisit(org *servertest.Organisation, hostID uuid.UUID, overrides ...object) uuid.UUID {
	return org.InsertRow("visitors", object{
		"org_id": org.ID, "site_id": org.SiteID, "full_name": "Omar Aziz", "host_person_id": hostID, "purpose": "Interview",
		"expected_at": "2027-03-01T09:00:00-06:00", "badge_code": uuid.NewString(), "state": "expected", "created_at": org.Clock.Now(),
	}, overrides...)
}
