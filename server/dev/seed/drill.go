package seed

import (
	"context"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/rollcall"
)

const (
	drillDuration     = 7*time.Minute + 40*time.Second
	drillMarkInterval = 1500 * time.Millisecond
	drillMissingCount = 2
)

// createDrill holds a drill at Riverside HQ last Thursday, in which nearly everyone is marked safe.
func (c *company) createDrill(ctx context.Context) error {
	operator, siteID := c.usersByRole[api.RoleOperator], c.siteIDs[0]
	day := c.Clock.Now().In(operator.GetSiteLocation(siteID)).AddDate(0, 0, -1)
	for day.Weekday() != time.Thursday {
		day = day.AddDate(0, 0, -1)
	}
	startedAt := time.Date(day.Year(), day.Month(), day.Day(), 10, 45, 0, 0, day.Location())
	changes := api.RollCallChanges{SiteID: siteID, IsDrill: true, StartedAt: startedAt, EndedAt: new(startedAt.Add(drillDuration))}

	service := rollcall.NewService(c.Dependencies)
	drill, err := service.MergeRollCall(ctx, operator, database.NewID(), changes)
	if err != nil {
		return err
	}
	entries, err := service.ListRollCallEntries(ctx, operator, drill.ID, api.ListRollCallEntriesParams{Limit: new(500)})
	if err != nil {
		return err
	}
	for index, entry := range entries.Items {
		if index >= drillMissingCount && entry.Status == api.OccupantStatusMissing {
			markedAt := startedAt.Add(time.Minute + time.Duration(index)*drillMarkInterval)
			changes.Marks = append(changes.Marks, api.RollCallMark{OccupantID: entry.ID, IsSafe: true, AtMs: markedAt.UnixMilli()})
		}
	}
	_, err = service.MergeRollCall(ctx, operator, drill.ID, changes)
	return err
}
