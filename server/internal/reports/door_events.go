package reports

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/events"
	"lintel/server/internal/platform/database"
)

// DoorEvents lists swipes, newest first.
var DoorEvents = Report[api.DoorEvent]{
	Kind:        api.ReportKindDoorEvents,
	Title:       "Door events",
	findRows:    findDoorEvents,
	summarise:   summariseDoorEvents,
	listColumns: listDoorEventColumns,
}

var (
	doorEventTable = historyTable{name: "door_events", timeColumn: "at", condition: "type = 'swipe'"}

	deniedResults = []api.AccessResult{
		api.AccessResultDeniedRestricted, api.AccessResultDeniedAntipassback,
		api.AccessResultDeniedInterlock, api.AccessResultUnknownCredential,
	}

	grantedSwipes = measure{key: "granted", label: "Granted", aggregate: buildSum("swipe_count - denied_count"), tone: api.ReportToneSuccess}
	deniedSwipes  = measure{key: "denied", label: "Denied", aggregate: buildSum("denied_count"), tone: api.ReportToneDanger}

	doorEventSummary = summaryDefinition{
		chartSubject: "Events",
		figures: []measure{
			{key: "events", label: "Events", aggregate: buildSum("swipe_count")},
			grantedSwipes,
			deniedSwipes,
			{key: "unknownCredential", label: "Not enrolled", aggregate: buildSum("unknown_count"), tone: api.ReportToneAccent},
		},
		series: []measure{grantedSwipes, deniedSwipes},
	}
)

func findDoorEvents(db *gorm.DB, selection selection, after *sortKey, limit int) ([]keyedRow[api.DoorEvent], error) {
	swipes := make([]api.DoorEvent, 0, limit)
	err := doorEventTable.queryPage(db, selection, after, limit).
		Select(`door_events.id, door_events.site_id, door_id, person_id, at, device_seq, direction, credential_kind,
			result, denial_reason, warning, clock_flag, decided_by, doors.name AS door_name,
			people.full_name AS person_name, people.site_id AS person_site_id, people.employee_code`).
		Joins("JOIN doors ON doors.id = door_id").
		Joins("LEFT JOIN people ON people.id = person_id").Scan(&swipes).Error
	if err != nil {
		return nil, fmt.Errorf("find door events: %w", err)
	}
	rows := make([]keyedRow[api.DoorEvent], len(swipes))
	for index, swipe := range swipes {
		rows[index] = keyedRow[api.DoorEvent]{sortKey{At: swipe.At, ID: swipe.ID}, events.PresentEvent(swipe, selection.user)}
	}
	return rows, nil
}

// summariseDoorEvents counts each period in the indexes of swipes and of denials, without reading
// the table.
func summariseDoorEvents(db *gorm.DB, selection selection) (api.ReportSummary, error) {
	axis := buildTimeAxis(selection.Filter)
	facts := db.Raw(`
		SELECT site_id, bar_index, swipe_count, denied_count, unknown_count FROM ?,
			LATERAL (
				SELECT count(*) AS swipe_count FROM door_events
				WHERE type = 'swipe' AND site_id = period.site_id AND at >= start_at AND at < end_at
			) swipes,
			LATERAL (
				SELECT count(*) AS denied_count, count(*) FILTER (WHERE result = 'unknownCredential') AS unknown_count
				FROM door_events
				WHERE result <> 'granted' AND result = ANY(?) AND site_id = period.site_id AND at >= start_at AND at < end_at
			) denials`, axis.buildTable(selection), database.NewArray(deniedResults))
	return doorEventSummary.summarise(db, selection, axis, facts)
}

func listDoorEventColumns(*gorm.DB, selection) ([]column[api.DoorEvent], error) {
	type row = api.DoorEvent
	return []column[row]{
		newTimeColumn("Time", func(r row) *time.Time { return new(r.At) }),
		newOffsetColumn(func(r row) time.Time { return r.At }),
		newTextColumn("Site", func(r row) string { return r.SiteName }),
		newTextColumn("Door", func(r row) string { return r.DoorName }),
		newTextColumn("Direction", func(r row) string { return DirectionLabels.FormatOptional(r.Direction) }),
		newOptionalTextColumn("Employee code", func(r row) *string { return r.EmployeeCode }),
		newOptionalTextColumn("Name", func(r row) *string { return r.PersonName }),
		newTextColumn("Credential", func(r row) string { return CredentialKindLabels.FormatOptional(r.CredentialKind) }),
		newTextColumn("Result", func(r row) string { return AccessResultLabels.Format(r.Result) }),
		newTextColumn("Reason", func(r row) string { return DenialReasonLabels.FormatOptional(r.DenialReason) }),
		newTextColumn("Warning", func(r row) string { return AccessWarningLabels.FormatOptional(r.Warning) }),
		newTextColumn("Reader clock", func(r row) string { return ClockFlagLabels.FormatOptional(r.ClockFlag) }),
	}, nil
}
