package webreports

import (
	"cmp"
	"strings"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/optional"
	"lintel/server/internal/platform/wording"
	"lintel/server/internal/reports"
)

type (
	personRow = api.AttendanceReportRow
	dayRow    = api.AttendanceDayReportRow
	eventRow  = api.DoorEvent
	alarmRow  = api.AlarmReportRow
	visitRow  = api.VisitorReportRow
)

var reportPages = []reportPage{
	newReportPage(reports.Attendance, api.ReportKindAttendance, "Attendance", personColumns),
	newReportPage(reports.AttendanceDays, api.ReportKindAttendance, "Attendance", dayColumns),
	newReportPage(reports.DoorEvents, api.ReportKindDoorEvents, "Door events", eventColumns),
	newReportPage(reports.Alarms, api.ReportKindAlarms, "Alarms", alarmColumns),
	newReportPage(reports.Visitors, api.ReportKindVisitors, "Visitors", visitColumns),
}

var (
	attendanceTones = map[api.AttendanceStatus]api.ReportTone{
		api.AttendanceStatusPresent:    api.ReportToneSuccess,
		api.AttendanceStatusAbsent:     api.ReportToneDanger,
		api.AttendanceStatusLeave:      api.ReportToneViolet,
		api.AttendanceStatusIncomplete: api.ReportToneInfo,
	}
	alarmTones = map[api.AlarmState]api.ReportTone{
		api.AlarmStateOpen:         api.ReportToneDanger,
		api.AlarmStateAcknowledged: api.ReportToneAccent,
		api.AlarmStateResolved:     api.ReportToneSuccess,
	}
	visitTones = map[api.VisitorState]api.ReportTone{
		api.VisitorStateExpected: api.ReportToneInfo,
		api.VisitorStateOnSite:   api.ReportToneSuccess,
		api.VisitorStateDenied:   api.ReportToneDanger,
		api.VisitorStateNoShow:   api.ReportToneAccent,
	}
)

var personColumns = []column[personRow]{
	{"Person", titleColumn, func(r personRow) cell { return cell{Text: r.PersonName, Detail: r.EmployeeCode} }},
	{siteHeader, textColumn, func(r personRow) cell { return cell{Text: r.SiteName} }},
	{"Present", numberColumn, func(r personRow) cell { return newDaysCell(r.PresentDays) }},
	{"Absent", numberColumn, func(r personRow) cell { return newDaysCell(r.AbsentDays) }},
	{"Leave", numberColumn, newLeaveCell},
	{"Days off", numberColumn, func(r personRow) cell { return newDaysCell(r.WeekOffDays + r.HolidayDays) }},
	{"Incomplete", numberColumn, func(r personRow) cell { return newDaysCell(r.IncompleteDays) }},
	{"Worked", numberColumn, func(r personRow) cell { return newMinutesCell(r.WorkedMin) }},
	{"Late", numberColumn, newLateCell},
	{"Early", numberColumn, func(r personRow) cell { return newMinutesCell(r.EarlyMin) }},
	{"Overtime", numberColumn, func(r personRow) cell { return newMinutesCell(r.OvertimeMin) }},
	{"Approved", numberColumn, func(r personRow) cell { return newMinutesCell(r.ApprovedOvertimeMin) }},
}

var dayColumns = []column[dayRow]{
	{"Person", titleColumn, func(r dayRow) cell { return cell{Text: r.PersonName, Detail: r.EmployeeCode} }},
	{siteHeader, textColumn, func(r dayRow) cell { return cell{Text: r.SiteName} }},
	{"Date", timeColumn, func(r dayRow) cell { return cell{Text: r.Date.Format(dateLayout)} }},
	{"Status", tagColumn, newDayStatusCell},
	{"In", numberColumn, func(r dayRow) cell { return newTimeOfDayCell(r.FirstIn) }},
	{"Out", numberColumn, func(r dayRow) cell { return newTimeOfDayCell(r.LastOut) }},
	{"Worked", numberColumn, func(r dayRow) cell { return newMinutesCell(r.WorkedMin) }},
	{"Late", numberColumn, func(r dayRow) cell { return newMinutesCell(r.LateMin) }},
	{"Early", numberColumn, func(r dayRow) cell { return newMinutesCell(r.EarlyMin) }},
	{"Overtime", numberColumn, func(r dayRow) cell {
		return newMinutesCell(r.OvertimeMin).withDetail(reports.OvertimeStateLabels.FormatOptional(r.OvertimeState))
	}},
}

var eventColumns = []column[eventRow]{
	{"Time", timeColumn, func(r eventRow) cell { return cell{Text: r.At.Format("15:04:05"), Detail: r.At.Format(dateLayout)} }},
	{"Person", titleColumn, func(r eventRow) cell {
		return cell{Text: cmp.Or(optional.GetOrZero(r.PersonName), "Unknown"), Detail: optional.GetOrZero(r.EmployeeCode)}
	}},
	{"Door", textColumn, func(r eventRow) cell {
		return cell{Text: r.DoorName, Detail: reports.DirectionLabels.FormatOptional(r.Direction)}
	}},
	{siteHeader, textColumn, func(r eventRow) cell { return cell{Text: r.SiteName} }},
	{"Result", tagColumn, newResultCell},
}

var alarmColumns = []column[alarmRow]{
	{"Raised", timeColumn, func(r alarmRow) cell { return newTimestampCell(&r.RaisedAt) }},
	{"Alarm", titleColumn, func(r alarmRow) cell {
		return cell{Text: reports.AlarmTypeLabels.Format(r.Type), Detail: optional.GetOrZero(cmp.Or(r.DoorName, r.VisitorName))}
	}},
	{siteHeader, textColumn, func(r alarmRow) cell { return cell{Text: r.SiteName} }},
	{"State", tagColumn, func(r alarmRow) cell { return newTagCell(r.State, reports.AlarmStateLabels, alarmTones) }},
	{"To acknowledge", textColumn, func(r alarmRow) cell {
		return newSecondsCell(r.TimeToAckSec).withDetail(optional.GetOrZero(r.AckByName))
	}},
	{"To resolve", textColumn, func(r alarmRow) cell {
		return newSecondsCell(r.TimeToResolveSec).withDetail(optional.GetOrZero(r.ResolvedByName))
	}},
	{"Note", textColumn, func(r alarmRow) cell { return cell{Text: optional.GetOrZero(cmp.Or(r.Note, r.AckNote))} }},
}

var visitColumns = []column[visitRow]{
	{"Visitor", titleColumn, func(r visitRow) cell { return cell{Text: r.FullName, Detail: optional.GetOrZero(r.Company)} }},
	{"Host", textColumn, func(r visitRow) cell { return cell{Text: r.HostName, Detail: r.Purpose} }},
	{siteHeader, textColumn, func(r visitRow) cell { return cell{Text: r.SiteName} }},
	{"State", tagColumn, func(r visitRow) cell { return newTagCell(r.State, reports.VisitorStateLabels, visitTones) }},
	{"Expected", timeColumn, func(r visitRow) cell { return newTimestampCell(&r.ExpectedAt) }},
	{"In", timeColumn, func(r visitRow) cell { return newTimestampCell(r.CheckInAt) }},
	{"Out", timeColumn, func(r visitRow) cell { return newTimestampCell(r.CheckOutAt) }},
	{"Stay", numberColumn, newStayCell},
}

func newLeaveCell(row personRow) cell {
	parts := make([]string, len(row.LeaveByType))
	for index, leave := range row.LeaveByType {
		parts[index] = leave.LeaveTypeName + " " + formatDecimal(leave.Days)
	}
	return newDaysCell(row.LeaveDays).withDetail(strings.Join(parts, "\n"))
}

func newLateCell(row personRow) cell {
	if row.LateDays == 0 {
		return cell{}
	}
	return newMinutesCell(row.LateMin).withDetail(wording.FormatCount(row.LateDays, "day", "days"))
}

func newDayStatusCell(row dayRow) cell {
	if row.Status == nil {
		return cell{}
	}
	detail := optional.GetOrZero(row.LeaveTypeName)
	if row.LeaveDays == 0.5 {
		detail += ", half day"
	}
	return newTagCell(*row.Status, reports.AttendanceStatusLabels, attendanceTones).withDetail(detail)
}

func newResultCell(event eventRow) cell {
	if event.Result != api.AccessResultGranted {
		return cell{Text: "Denied", Detail: reports.DenialReasonLabels.FormatOptional(event.DenialReason), Tone: api.ReportToneDanger}
	}
	remark := cmp.Or(reports.AccessWarningLabels.FormatOptional(event.Warning), reports.ClockFlagLabels.FormatOptional(event.ClockFlag))
	return cell{Text: "Granted", Detail: remark, Tone: api.ReportToneSuccess}
}

func newStayCell(visit visitRow) cell {
	if visit.DurationMin == nil {
		return cell{}
	}
	return cell{Text: wording.FormatMinutes(*visit.DurationMin)}
}
