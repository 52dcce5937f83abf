package leave

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
)

// quotaUsage is one person's pending and approved requests in some calendar years.
type quotaUsage []countedRequest

// ListBalances returns a person's balance of each leave type in one year.
func (s *Service) ListBalances(ctx context.Context, user identity.User, params api.ListLeaveBalancesParams) (list api.LeaveBalanceList, err error) {
	person, err := s.review.GetPerson(ctx, user, params.PersonID)
	if err != nil {
		return list, err
	}
	year := person.GetDate(s.Clock.Now()).Year()
	if params.Year != nil {
		year = *params.Year
	}
	usage, err := s.readQuotaUsage(ctx, person.ID, year, year)
	if err != nil {
		return list, err
	}
	leaveTypes, err := s.listTypeRows(ctx, user.OrgID)
	for _, row := range leaveTypes {
		list.Items = append(list.Items, usage.getBalance(row, year))
	}
	return list, err
}

func (s *Service) readQuotaUsage(ctx context.Context, personID uuid.UUID, firstYear, lastYear int) (quotaUsage, error) {
	var rows []leaveRequest
	err := s.DB.WithContext(ctx).Where(usesQuota).
		Where("person_id = ? AND to_date >= ? AND from_date < ?", personID, getYearStart(firstYear), getYearStart(lastYear+1)).
		Order("to_date").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list leave person_id=%s first_year=%d: %w", personID, firstYear, err)
	}
	return s.countRequests(ctx, rows...)
}

func (u quotaUsage) getBalance(row leaveType, year int) api.LeaveBalance {
	balance := api.LeaveBalance{LeaveTypeID: row.ID, LeaveTypeName: row.Name, Year: year, YearlyQuota: row.YearlyQuota}
	for _, request := range u {
		switch {
		case request.LeaveTypeID != row.ID:
		case request.State == api.ApprovalStateApproved:
			balance.ApprovedDays += request.days[year]
		default:
			balance.PendingDays += request.days[year]
		}
	}
	balance.RemainingDays = balance.YearlyQuota - balance.ApprovedDays - balance.PendingDays
	return balance
}

// listYears returns, in order, each year from which request takes days.
func (u quotaUsage) listYears(request countedRequest) (years []api.LeaveYear) {
	for _, year := range slices.Sorted(maps.Keys(request.days)) {
		years = append(years, api.LeaveYear{Days: request.days[year], Balance: u.getBalance(request.leaveType, year)})
	}
	return years
}

func getYearStart(year int) time.Time {
	return time.Date(year, time.January, 1, 0, 0, 0, 0, time.UTC)
}
