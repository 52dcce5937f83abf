package reports

import (
	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
)

// Labels holds the words that CSV files and web pages use for an enum's values.
type Labels[Enum ~string] map[Enum]string

// FormatOptional returns the label of value, or "" for nil.
func (l Labels[Enum]) FormatOptional(value *Enum) string {
	if value == nil {
		return ""
	}
	return l.Format(*value)
}

// Format returns the label of value, or value itself when it has none.
func (l Labels[Enum]) Format(value Enum) string {
	if label, found := l[value]; found {
		return label
	}
	return string(value)
}

// The labels of each enum in a report.
var (
	AttendanceStatusLabels = Labels[api.AttendanceStatus]{
		api.AttendanceStatusPresent:    "Present",
		api.AttendanceStatusAbsent:     "Absent",
		api.AttendanceStatusLeave:      "Leave",
		api.AttendanceStatusWeekOff:    "Week off",
		api.AttendanceStatusHoliday:    "Holiday",
		api.AttendanceStatusIncomplete: "Incomplete",
	}
	OvertimeStateLabels = Labels[api.OvertimeState]{
		api.OvertimeStatePending:  "Pending",
		api.OvertimeStateApproved: "Approved",
		api.OvertimeStateRejected: "Rejected",
	}
	DirectionLabels      = Labels[api.Direction]{api.DirectionIn: "In", api.DirectionOut: "Out"}
	CredentialKindLabels = Labels[api.CredentialKind]{
		api.CredentialKindCard:      "Card",
		api.CredentialKindBiometric: "Biometric",
		api.CredentialKindPIN:       "PIN",
	}
	AccessResultLabels = Labels[api.AccessResult]{
		api.AccessResultGranted:            "Granted",
		api.AccessResultDeniedRestricted:   "Denied: restricted",
		api.AccessResultDeniedAntipassback: "Denied: anti-passback",
		api.AccessResultDeniedInterlock:    "Denied: interlock",
		api.AccessResultUnknownCredential:  "Denied: unknown credential",
	}
	DenialReasonLabels = Labels[api.DenialReason]{
		api.DenialReasonUnknownCredential:   "Not enrolled",
		api.DenialReasonCredentialSuspended: "Card suspended",
		api.DenialReasonCredentialRevoked:   "Card revoked",
		api.DenialReasonPersonInactive:      "Person inactive",
		api.DenialReasonNoAccessGroup:       "No access group",
		api.DenialReasonDoorNotInGroup:      "Door not in access group",
		api.DenialReasonOutsideHours:        "Outside hours",
		api.DenialReasonLockdown:            "Site in lockdown",
		api.DenialReasonAlreadyInside:       "Already inside",
		api.DenialReasonAlreadyOutside:      "Already outside",
		api.DenialReasonPartnerDoorOpen:     "Partner door open",
		api.DenialReasonDeniedByDevice:      "Denied by the reader",
		api.DenialReasonNotUnlocked:         "Door didn't unlock",
		api.DenialReasonPINOffline:          "PIN used offline",
	}
	AccessWarningLabels = Labels[api.AccessWarning]{api.AccessWarningAntiPassback: "Anti-passback warning"}
	ClockFlagLabels     = Labels[api.ClockFlag]{
		api.ClockFlagFuture: "Reader clock ahead",
		api.ClockFlagReset:  "Reader clock reset",
	}
	AlarmTypeLabels  = Labels[api.AlarmType](alarms.TitlesByType)
	AlarmStateLabels = Labels[api.AlarmState]{
		api.AlarmStateOpen:         "Open",
		api.AlarmStateAcknowledged: "Acknowledged",
		api.AlarmStateResolved:     "Resolved",
	}
	VisitorStateLabels = Labels[api.VisitorState]{
		api.VisitorStateExpected:   "Expected",
		api.VisitorStateOnSite:     "On site",
		api.VisitorStateCheckedOut: "Checked out",
		api.VisitorStateDenied:     "Denied",
		api.VisitorStateNoShow:     "No-show",
		api.VisitorStateCancelled:  "Cancelled",
	}
)
