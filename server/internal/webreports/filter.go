package webreports

import (
	"net/url"
	"slices"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/platform/validation"
	"lintel/server/internal/reports"
)

// pageSizes starts with the default.
var pageSizes = []int{50, 500}

var errInvalidDates = apperror.New(apperror.KindInvalid, "invalidInput", "Choose a valid first and last day.")

// pageFilter is the state that a report's links and form carry.
type pageFilter struct {
	reports.Filter
	PageSize int
}

type datePreset struct {
	label    string
	from, to time.Time
}

func listDatePresets(today time.Time) []datePreset {
	yesterday := today.AddDate(0, 0, -1)
	weekStart := today.AddDate(0, 0, -(int(today.Weekday())+6)%7)
	monthStart := getMonthStart(today)
	return []datePreset{
		{"Today", today, today},
		{"Yesterday", yesterday, yesterday},
		{"Last 7 days", today.AddDate(0, 0, -6), today},
		{"Last week", weekStart.AddDate(0, 0, -7), weekStart.AddDate(0, 0, -1)},
		{"Last 30 days", today.AddDate(0, 0, -29), today},
		{"This month", monthStart, today},
		{"Last month", monthStart.AddDate(0, -1, 0), monthStart.AddDate(0, 0, -1)},
	}
}

func getMonthStart(date time.Time) time.Time {
	return date.AddDate(0, 0, 1-date.Day())
}

// getLocation returns the zone that decides today's date: the site's when there is only one.
func (f pageFilter) getLocation(user identity.User) *time.Location {
	if f.SiteID != nil {
		return user.GetSiteLocation(*f.SiteID)
	}
	if len(user.Sites) == 1 {
		return user.Sites[0].Location
	}
	return user.OrgLocation
}

// parseFilter defaults to this month at all sites. With an error, the filter can still fill the form.
func parseFilter(c *fiber.Ctx, kind api.ReportKind, user identity.User, now time.Time) (pageFilter, error) {
	filter := pageFilter{PageSize: pageSizes[0]}
	if pageSize := c.QueryInt("limit"); slices.Contains(pageSizes, pageSize) {
		filter.PageSize = pageSize
	}
	if status := api.AttendanceStatus(c.Query("status")); status.Valid() && kind == api.ReportKindAttendanceDays {
		filter.Status = &status
	}
	if c.Query("siteId") != "" {
		siteID, err := uuid.Parse(c.Query("siteId"))
		if err != nil {
			return filter, apperror.NewNotFound("site")
		}
		filter.SiteID = &siteID
	}

	today := sitetime.GetDate(now, filter.getLocation(user))
	filter.From, filter.To = getMonthStart(today), today
	if c.Query("from") == "" && c.Query("to") == "" {
		return filter, nil
	}
	from, fromError := time.Parse(time.DateOnly, c.Query("from"))
	to, toError := time.Parse(time.DateOnly, c.Query("to"))
	params := api.GetAttendanceReportParams{From: types.Date{Time: from}, To: types.Date{Time: to}}
	if fromError != nil || toError != nil || validation.ValidateStruct(params) != nil {
		return filter, errInvalidDates
	}
	filter.From, filter.To = from, to
	return filter, nil
}

func (f pageFilter) encodeQuery() url.Values {
	query := url.Values{"from": {f.From.Format(time.DateOnly)}, "to": {f.To.Format(time.DateOnly)}}
	if f.SiteID != nil {
		query.Set("siteId", f.SiteID.String())
	}
	if f.Status != nil {
		query.Set("status", string(*f.Status))
	}
	if f.PageSize != pageSizes[0] {
		query.Set("limit", strconv.Itoa(f.PageSize))
	}
	return query
}

func (f pageFilter) withStatus(status *api.AttendanceStatus) pageFilter {
	f.Status = status
	return f
}

// copyFilterQuery carries a filter through sign-in without parsing it.
func copyFilterQuery(c *fiber.Ctx) url.Values {
	query := url.Values{}
	for _, name := range []string{"from", "to", "siteId", "status"} {
		if value := c.Query(name); value != "" {
			query.Set(name, value)
		}
	}
	return query
}
