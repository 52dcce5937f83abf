// Package jobs runs the server's periodic work.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-co-op/gocron/v2"
)

const runTimeout = 2 * time.Minute

// Job runs on every server instance, so Run must be a conditional update or use SKIP LOCKED.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunScheduler runs each job at once and then at its interval, until ctx ends.
func RunScheduler(ctx context.Context, logger *slog.Logger, jobs []Job) error {
	scheduler, err := gocron.NewScheduler()
	if err != nil {
		return fmt.Errorf("create scheduler: %w", err)
	}
	for _, job := range jobs {
		_, err := scheduler.NewJob(
			gocron.DurationJob(job.Interval),
			gocron.NewTask(func() { runJob(ctx, logger, job) }),
			gocron.WithSingletonMode(gocron.LimitModeReschedule),
			gocron.WithStartAt(gocron.WithStartImmediately()),
		)
		if err != nil {
			return fmt.Errorf("schedule job=%s: %w", job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	return scheduler.Shutdown()
}

func runJob(ctx context.Context, logger *slog.Logger, job Job) {
	runCtx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	defer func() {
		if recovered := recover(); recovered != nil {
			logger.Error("job panicked", "job", job.Name, "panic", recovered)
		}
	}()
	if err := job.Run(runCtx); err != nil && ctx.Err() == nil {
		logger.Error("job failed", "job", job.Name, "error", err)
	}
}
