package server

import (
	"time"

	"lintel/server/internal/auth"
	"lintel/server/internal/idempotency"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/jobs"
	"lintel/server/internal/ratelimit"
)

func listJobs(deps platform.Dependencies) []jobs.Job {
	return []jobs.Job{
		{Name: "deleteExpiredSessions", Interval: time.Hour, Run: auth.NewService(deps).DeleteExpiredSessions},
		{Name: "deleteExpiredRateLimits", Interval: time.Hour, Run: ratelimit.NewService(deps).DeleteExpiredCounters},
		{Name: "deleteExpiredIdempotencyKeys", Interval: time.Hour, Run: idempotency.NewService(deps).DeleteExpiredKeys},
	}
}
