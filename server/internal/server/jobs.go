package server

import (
	"time"

	"lintel/server/internal/alarms"
	"lintel/server/internal/attendance"
	"lintel/server/internal/auth"
	"lintel/server/internal/home"
	"lintel/server/internal/idempotency"
	"lintel/server/internal/imports"
	"lintel/server/internal/ingest"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/jobs"
	"lintel/server/internal/ratelimit"
	"lintel/server/internal/users"
	"lintel/server/internal/visitors"
	"lintel/server/internal/webreports"
)

func listJobs(deps platform.Dependencies) []jobs.Job {
	return []jobs.Job{
		{Name: "raiseHeldAlarms", Interval: 500 * time.Millisecond, Run: ingest.NewService(deps).RaiseHeldAlarms},
		{Name: "raiseOfflineAlarms", Interval: 2 * time.Second, Run: ingest.NewService(deps).NewOfflineCheck()},
		{Name: "markVisitorNoShows", Interval: 5 * time.Second, Run: visitors.NewService(deps).MarkNoShows},
		{Name: "eraseExpiredVisitorDetails", Interval: 10 * time.Minute, Run: visitors.NewService(deps).EraseExpiredDetails},
		{Name: "escalateFireAlarms", Interval: 2 * time.Second, Run: alarms.NewService(deps).EscalateFireAlarms},
		{Name: "runQueuedRecomputes", Interval: time.Second, Run: attendance.NewService(deps).RunQueuedRecomputes},
		{Name: "deleteExpiredSessions", Interval: time.Hour, Run: auth.NewService(deps).DeleteExpiredSessions},
		{Name: "deleteExpiredPasswordTokens", Interval: time.Hour, Run: users.NewService(deps).DeleteExpiredTokens},
		{Name: "deleteOldNotifications", Interval: time.Hour, Run: notifications.NewService(deps).DeleteOldNotifications},
		{Name: "deleteAbandonedPreviews", Interval: time.Hour, Run: imports.NewService(deps).DeleteAbandonedPreviews},
		{Name: "deleteExpiredWebTokens", Interval: time.Hour, Run: webreports.NewService(deps).DeleteExpiredTokens},
		{Name: "deleteExpiredRateLimits", Interval: time.Hour, Run: ratelimit.NewService(deps).DeleteExpiredCounters},
		{Name: "deleteExpiredIdempotencyKeys", Interval: time.Hour, Run: idempotency.NewService(deps).DeleteExpiredKeys},
		{Name: "refreshOccupancySamples", Interval: home.SampleRefreshInterval, Run: home.NewService(deps).RefreshOccupancySamples},
	}
}
