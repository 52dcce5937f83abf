package seed

import (
	"context"
	"time"

	"lintel/server/dev/sample"
	"lintel/server/internal/platform/database"
)

// createHolidays covers the history and the coming year. It runs before any day is computed.
func (c *company) createHolidays(ctx context.Context) error {
	first, last := c.getHistoryStart().AddDate(0, -1, 0), c.Clock.Now().AddDate(1, 0, 0)
	var rows []map[string]any
	for year := first.Year(); year <= last.Year(); year++ {
		for _, holiday := range sample.Holidays {
			date := time.Date(year, holiday.Month, holiday.Day, 0, 0, 0, 0, time.UTC)
			if date.Before(first) || date.After(last) {
				continue
			}
			for _, siteID := range c.siteIDs {
				rows = append(rows, map[string]any{"id": database.NewID(), "site_id": siteID, "date": date, "name": holiday.Name})
			}
		}
	}
	return c.DB.WithContext(ctx).Table("holidays").Create(rows).Error
}
