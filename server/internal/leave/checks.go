package leave

import (
	"fmt"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/validation"
)

const (
	maxRequestDayCount = 366
	maxYearsAhead      = 10
)

func (r leaveRequest) validateDates(now time.Time) error {
	if err := validation.ValidateDateRange(r.FromDate, r.ToDate, maxRequestDayCount); err != nil {
		return err
	}
	switch {
	case r.ToDate.After(now.AddDate(maxYearsAhead, 0, 0)):
		return apperror.NewFieldError("invalidInput", "to", fmt.Sprintf("Choose dates within the next %d years.", maxYearsAhead))
	case r.FromDate.Before(r.Person.StartDate):
		return apperror.NewFieldError("invalidInput", "from",
			fmt.Sprintf("Leave can't begin before the start date, %s.", r.Person.StartDate.Format("2 Jan 2006")))
	case r.HalfDay != nil && !r.FromDate.Equal(r.ToDate):
		return apperror.NewFieldError("invalidInput", "halfDay", "A half day must start and end on the same date.")
	default:
		return nil
	}
}

// findRefusal returns why request cannot be added to the usage, worded for user, or nil if it can.
func (u quotaUsage) findRefusal(user identity.User, request countedRequest) *apperror.Error {
	personHas := request.Person.Name + " has"
	if user.IsPerson(request.Person.ID) {
		personHas = "You have"
	}
	if len(request.days) == 0 {
		return apperror.NewFieldError("noWorkingDays", "to", personHas+" no working days on these dates.")
	}
	for _, other := range u {
		if other.getPeriod().Overlaps(request.getPeriod()) {
			return apperror.NewFieldError("leaveOverlap", "to",
				fmt.Sprintf("%s %s leave for %s already.", personHas, other.State, other.formatDates()))
		}
	}
	for _, year := range u.listYears(request) {
		if year.Days > year.Balance.RemainingDays {
			return apperror.NewFieldError("quotaExceeded", "to", describeShortfall(personHas, year))
		}
	}
	return nil
}

func describeShortfall(personHas string, year api.LeaveYear) string {
	remaining := "no days"
	if year.Balance.RemainingDays > 0 {
		remaining = formatDays(year.Balance.RemainingDays)
	}
	return fmt.Sprintf("%s %s left of the %d quota for %s, and this request needs %s.",
		personHas, remaining, year.Balance.Year, year.Balance.LeaveTypeName, formatDays(year.Days))
}
