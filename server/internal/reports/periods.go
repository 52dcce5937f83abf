package reports

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/sitetime"
)

const (
	maxDayCountByDay  = 31
	maxDayCountByWeek = 26 * 7
)

// period is one bar of a chart. It lasts from its wall-clock start until the next period's.
type period struct {
	label string
	date  time.Time
	hour  int
}

// chartAxis divides the selected dates into periods.
type chartAxis struct {
	unitName string
	periods  []period
}

// buildTimeAxis is buildDateAxis, but divides a single date into hours.
func buildTimeAxis(filter Filter) chartAxis {
	if filter.countDays() > 1 {
		return buildDateAxis(filter)
	}
	axis := chartAxis{unitName: "hour"}
	for hour := range 24 {
		axis.periods = append(axis.periods, period{label: fmt.Sprintf("%02d:00", hour), date: filter.From, hour: hour})
	}
	return axis
}

func buildDateAxis(filter Filter) chartAxis {
	switch dayCount := filter.countDays(); {
	case dayCount <= maxDayCountByDay:
		return divideDates(filter, "day", "2 Jan", func(time.Time) bool { return true })
	case dayCount <= maxDayCountByWeek:
		return divideDates(filter, "week", "2 Jan", func(date time.Time) bool { return date.Weekday() == time.Monday })
	default:
		return divideDates(filter, "month", "Jan 2006", func(date time.Time) bool { return date.Day() == 1 })
	}
}

func divideDates(filter Filter, unitName, labelLayout string, startsPeriod func(date time.Time) bool) chartAxis {
	axis := chartAxis{unitName: unitName}
	for date := filter.From; !date.After(filter.To); date = date.AddDate(0, 0, 1) {
		if date.Equal(filter.From) || startsPeriod(date) {
			axis.periods = append(axis.periods, period{label: date.Format(labelLayout), date: date})
		}
	}
	return axis
}

func (a chartAxis) listStartDates() []time.Time {
	dates := make([]time.Time, len(a.periods))
	for index, period := range a.periods {
		dates[index] = period.date
	}
	return dates
}

// listBoundaries returns the instant at which each period starts in location, and the end of the last.
func (a chartAxis) listBoundaries(lastDate time.Time, location *time.Location) []time.Time {
	var boundaries []time.Time
	for _, period := range a.periods {
		start := sitetime.GetDayStart(period.date, location)
		if period.hour > 0 {
			start = time.Date(period.date.Year(), period.date.Month(), period.date.Day(), period.hour, 0, 0, 0, location)
		}
		if start.Hour() < period.hour {
			// Clocks went forward over this hour, so it starts at the transition.
			_, start = start.ZoneBounds()
		}
		boundaries = append(boundaries, start)
	}
	return append(boundaries, sitetime.GetDayStart(lastDate.AddDate(0, 0, 1), location))
}

// buildTable returns the FROM item period (site_id, bar_index, start_at, end_at).
func (a chartAxis) buildTable(selection selection) clause.Expr {
	var (
		siteIDs              []uuid.UUID
		barIndexes           []int
		startTimes, endTimes []time.Time
	)
	for _, siteID := range selection.siteIDs {
		boundaries := a.listBoundaries(selection.To, selection.user.GetSiteLocation(siteID))
		for index := range a.periods {
			siteIDs, barIndexes = append(siteIDs, siteID), append(barIndexes, index)
			startTimes, endTimes = append(startTimes, boundaries[index]), append(endTimes, boundaries[index+1])
		}
	}
	return gorm.Expr(
		"unnest(?::uuid[], ?::integer[], ?::timestamptz[], ?::timestamptz[]) period (site_id, bar_index, start_at, end_at)",
		database.NewArray(siteIDs), database.NewArray(barIndexes), database.NewArray(startTimes), database.NewArray(endTimes))
}
