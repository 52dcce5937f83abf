package reports

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/sitetime"
)

// Alarms lists alarms, newest first.
var Alarms = Report[api.AlarmReportRow]{
	Kind:        api.ReportKindAlarms,
	Title:       "Alarms",
	findRows:    findAlarms,
	summarise:   summariseAlarms,
	listColumns: listAlarmColumns,
}

// responseTimeColumns are never negative, although raised_at can come from a reader's fast clock.
const responseTimeColumns = `
	floor(extract(epoch FROM ack_at - least(raised_at, ack_at)))::bigint AS time_to_ack_sec,
	floor(extract(epoch FROM resolved_at - least(raised_at, resolved_at)))::bigint AS time_to_resolve_sec`

var (
	alarmTable = historyTable{name: "alarms", timeColumn: "raised_at", condition: "true"}

	alarmSummary = summaryDefinition{
		chartSubject: "Alarms",
		figures: []measure{
			{key: "alarms", label: "Alarms", aggregate: "count(state)"},
			{key: "unresolved", label: "Unresolved", aggregate: buildCount("state <> 'resolved'"), tone: api.ReportToneDanger},
			{key: "averageTimeToAckSec", label: "Average to acknowledge", aggregate: "round(avg(time_to_ack_sec))", unit: api.ReportUnitSeconds},
			{key: "averageTimeToResolveSec", label: "Average to resolve", aggregate: "round(avg(time_to_resolve_sec))", unit: api.ReportUnitSeconds},
		},
		series: []measure{
			{label: "Fire", aggregate: buildCount("type = 'fire'"), tone: api.ReportToneDanger},
			{label: "Forced or tampered", aggregate: buildCount("type IN ('doorForced', 'tamper')"), tone: api.ReportToneViolet},
			{label: "Held open", aggregate: buildCount("type = 'doorHeld'"), tone: api.ReportToneAccent},
			{label: "Offline", aggregate: buildCount("type = 'deviceOffline'"), tone: api.ReportToneInfo},
			{label: "Blocklist", aggregate: buildCount("type = 'blocklistHit'"), tone: api.ReportToneNeutral},
		},
	}
)

func findAlarms(db *gorm.DB, selection selection, after *sortKey, limit int) ([]keyedRow[api.AlarmReportRow], error) {
	var alarms []api.AlarmReportRow
	err := alarmTable.queryPage(db, selection, after, limit).Select(`alarms.*,
		(SELECT name FROM doors WHERE id = alarms.door_id) AS door_name,
		(SELECT full_name FROM visitors WHERE id = alarms.visitor_id) AS visitor_name,
		(SELECT display_name FROM users WHERE id = alarms.ack_by) AS ack_by_name,
		(SELECT display_name FROM users WHERE id = alarms.resolved_by) AS resolved_by_name,` + responseTimeColumns).
		Scan(&alarms).Error
	if err != nil {
		return nil, fmt.Errorf("find alarms: %w", err)
	}
	rows := make([]keyedRow[api.AlarmReportRow], len(alarms))
	for index, alarm := range alarms {
		site := selection.getSite(alarm.SiteID)
		alarm.SiteName, alarm.RaisedAt = site.Name, alarm.RaisedAt.In(site.Location)
		alarm.AckAt = sitetime.ConvertOptional(alarm.AckAt, site.Location)
		alarm.ResolvedAt = sitetime.ConvertOptional(alarm.ResolvedAt, site.Location)
		rows[index] = keyedRow[api.AlarmReportRow]{sortKey{At: alarm.RaisedAt, ID: alarm.ID}, alarm}
	}
	return rows, nil
}

func summariseAlarms(db *gorm.DB, selection selection) (api.ReportSummary, error) {
	axis := buildTimeAxis(selection.Filter)
	facts := alarmTable.queryFacts(db, selection, axis, "type, state,"+responseTimeColumns)
	return alarmSummary.summarise(db, selection, axis, facts)
}

func listAlarmColumns(*gorm.DB, selection) ([]column[api.AlarmReportRow], error) {
	type row = api.AlarmReportRow
	return []column[row]{
		newTimeColumn("Raised", func(r row) *time.Time { return new(r.RaisedAt) }),
		newOffsetColumn(func(r row) time.Time { return r.RaisedAt }),
		newTextColumn("Site", func(r row) string { return r.SiteName }),
		newTextColumn("Type", func(r row) string { return AlarmTypeLabels.Format(r.Type) }),
		newOptionalTextColumn("Door", func(r row) *string { return r.DoorName }),
		newOptionalTextColumn("Visitor", func(r row) *string { return r.VisitorName }),
		newTextColumn("State", func(r row) string { return AlarmStateLabels.Format(r.State) }),
		newTimeColumn("Acknowledged", func(r row) *time.Time { return r.AckAt }),
		newOptionalTextColumn("Acknowledged by", func(r row) *string { return r.AckByName }),
		newOptionalIntegerColumn("Seconds to acknowledge", func(r row) *int { return r.TimeToAckSec }),
		newOptionalTextColumn("Acknowledgement note", func(r row) *string { return r.AckNote }),
		newTimeColumn("Resolved", func(r row) *time.Time { return r.ResolvedAt }),
		newOptionalTextColumn("Resolved by", func(r row) *string { return r.ResolvedByName }),
		newOptionalIntegerColumn("Seconds to resolve", func(r row) *int { return r.TimeToResolveSec }),
		newOptionalTextColumn("Resolution note", func(r row) *string { return r.Note }),
	}, nil
}
