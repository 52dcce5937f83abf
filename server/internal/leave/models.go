package leave

import (
	"strconv"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/wording"
	"lintel/server/internal/review"
	"lintel/server/internal/rules"
)

// usesQuota selects the requests whose days are taken from the quota.
const usesQuota = "state IN ('pending', 'approved')"

type leaveType struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	Name        string
	YearlyQuota float64
	Version     int
	CreatedAt   time.Time
}

func (t leaveType) toAPI() api.LeaveType {
	return api.LeaveType{ID: t.ID, Name: t.Name, YearlyQuota: t.YearlyQuota, Version: t.Version}
}

type leaveRequest struct {
	review.Request
	LeaveTypeID uuid.UUID
	FromDate    time.Time
	ToDate      time.Time
	HalfDay     *api.HalfDay
}

func (leaveRequest) TableName() string {
	return "leave_requests"
}

func (r leaveRequest) getPeriod() rules.LeavePeriod {
	period := rules.LeavePeriod{From: r.FromDate, To: r.ToDate}
	switch {
	case r.HalfDay == nil:
		period.Coverage = rules.LeaveCoverageFullDay
	case *r.HalfDay == api.HalfDayFirstHalf:
		period.Coverage = rules.LeaveCoverageFirstHalf
	default:
		period.Coverage = rules.LeaveCoverageSecondHalf
	}
	return period
}

func (r leaveRequest) hasStarted(now time.Time) bool {
	return !r.FromDate.After(r.Person.GetDate(now))
}

func (r leaveRequest) formatDates() string {
	if r.FromDate.Equal(r.ToDate) {
		return wording.FormatDate(r.FromDate)
	}
	return wording.FormatDate(r.FromDate) + " to " + wording.FormatDate(r.ToDate)
}

func formatDays(days float64) string {
	if days == 1 {
		return "1 day"
	}
	return strconv.FormatFloat(days, 'f', -1, 64) + " days"
}
