package seed

import (
	"context"
	"time"

	"lintel/server/dev/sample"
	"lintel/server/internal/ingest"
)

func (c *company) getHistoryStart() time.Time {
	return c.Clock.Now().AddDate(0, 0, -sample.HistoryDayCount)
}

// createHistory has the server decide every swipe, so events, presence and attendance agree.
func (c *company) createHistory(ctx context.Context) error {
	for siteIndex, site := range sample.Sites {
		swipes, err := site.ListSwipes(c.getHistoryStart(), c.Clock.Now())
		if err != nil {
			return err
		}
		_, err = ingest.NewService(c.Dependencies).IngestEvents(ctx, c.gateways[siteIndex], sample.BuildEvents(swipes...))
		if err != nil {
			return err
		}
	}
	return nil
}
