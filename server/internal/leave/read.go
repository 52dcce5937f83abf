package leave

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/review"
)

const maxListedColleagueCount = 5

// ListRequests returns a page of the requests that user may see.
func (s *Service) ListRequests(ctx context.Context, user identity.User, filter review.Filter) (list api.LeaveRequestList, err error) {
	rows, nextCursor, err := review.ListRequests[leaveRequest](ctx, s.review, user, filter)
	if err != nil {
		return list, err
	}
	requests, err := s.countRequests(ctx, rows...)
	for _, request := range requests {
		list.Items = append(list.Items, request.toAPI(user, s.Clock.Now()))
	}
	list.NextCursor = nextCursor
	return list, err
}

// GetRequestContext returns the balances that a request draws on, and who else is away meanwhile.
func (s *Service) GetRequestContext(ctx context.Context, user identity.User, requestID uuid.UUID) (result api.LeaveContext, err error) {
	rows, err := review.GetRequests[leaveRequest](ctx, s.review, user, requestID)
	if err != nil {
		return result, err
	}
	// The colleagues are those at the person's current site.
	if _, hasSite := user.FindSite(rows[0].Person.SiteID); !hasSite {
		return result, apperror.NewNotFound("request")
	}
	request, usage, err := s.countWithUsage(ctx, rows[0])
	if err != nil {
		return result, err
	}
	result.Years = usage.listYears(request)
	result.OthersAway, result.OthersAwayCount, err = s.listColleagueLeave(ctx, rows[0])
	return result, err
}

func (s *Service) listColleagueLeave(ctx context.Context, request leaveRequest) (items []api.ColleagueLeave, personCount int, err error) {
	var rows []struct {
		ID          uuid.UUID
		FullName    string
		FromDate    time.Time
		ToDate      time.Time
		IsPending   bool
		PersonCount int
	}
	err = s.DB.WithContext(ctx).Table("leave_requests").Joins("JOIN people ON people.id = person_id").
		Select(`people.id, full_name, min(from_date) AS from_date, max(to_date) AS to_date,
			bool_and(state = 'pending') AS is_pending, count(*) OVER () AS person_count`).
		Where(usesQuota).Where("site_id = ? AND active AND person_id <> ?", request.Person.SiteID, request.Person.ID).
		Where("daterange(from_date, to_date, '[]') && daterange(?::date, ?::date, '[]')", request.FromDate, request.ToDate).
		Group("people.id").Order("is_pending, search_key").Limit(maxListedColleagueCount).Scan(&rows).Error
	if err != nil {
		return nil, 0, fmt.Errorf("list overlapping leave request_id=%s: %w", request.ID, err)
	}
	for _, row := range rows {
		personCount = row.PersonCount
		items = append(items, api.ColleagueLeave{
			PersonID: row.ID, PersonName: row.FullName, IsPending: row.IsPending,
			From: types.Date{Time: row.FromDate}, To: types.Date{Time: row.ToDate},
		})
	}
	return items, personCount, nil
}

func (r countedRequest) toAPI(user identity.User, now time.Time) api.LeaveRequest {
	return api.LeaveRequest{
		ID:            r.ID,
		PersonID:      r.Person.ID,
		PersonName:    r.Person.Name,
		SiteName:      r.Person.SiteName,
		LeaveTypeID:   r.LeaveTypeID,
		LeaveTypeName: r.leaveType.Name,
		From:          types.Date{Time: r.FromDate},
		To:            types.Date{Time: r.ToDate},
		HalfDay:       r.HalfDay,
		Days:          r.days.Sum(),
		Reason:        r.Reason,
		State:         r.State,
		CreatedAt:     r.CreatedAt.In(r.Person.Timezone.Location),
		Decision:      r.GetDecision(),
		CanCancel:     r.CheckCancellable(user, r.hasStarted(now)) == nil,
	}
}
