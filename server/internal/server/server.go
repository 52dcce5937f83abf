// Package server assembles the features into one HTTP server with its background work.
package server

import (
	"context"
	"fmt"
	"net"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"golang.org/x/sync/errgroup"

	"lintel/server/internal/api"
	"lintel/server/internal/applink"
	"lintel/server/internal/auth"
	"lintel/server/internal/live"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/jobs"
	"lintel/server/internal/platform/validation"
	"lintel/server/internal/reports"
	"lintel/server/internal/webreports"
)

const (
	maxBodyBytes    = 8 << 20
	maxHeaderBytes  = 16 << 10
	readTimeout     = time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 30 * time.Second
)

// Server is one instance. It keeps no state of its own, so several can share a database.
type Server struct {
	App *fiber.App

	deps platform.Dependencies
	jobs []jobs.Job
}

// New builds a server. The given middlewares run before every route.
func New(deps platform.Dependencies, middlewares ...fiber.Handler) *Server {
	app := fiber.New(fiber.Config{
		Immutable:                    true,
		BodyLimit:                    maxBodyBytes,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  readTimeout,
		IdleTimeout:                  idleTimeout,
		DisableStartupMessage:        true,
		DisablePreParseMultipartForm: true,
		EnableTrustedProxyCheck:      true,
		EnableIPValidation:           true,
		TrustedProxies:               deps.Config.TrustedProxies,
		ProxyHeader:                  "X-Real-IP",
		JSONEncoder:                  func(value any) ([]byte, error) { return json.Marshal(value) },
		JSONDecoder:                  validation.DecodeJSON,
		ErrorHandler:                 newErrorHandler(deps.Logger),
	})
	app.Use(newRequestLogger(deps.Logger), recover.New(recover.Config{EnableStackTrace: true}), prepareRequest)
	for _, middleware := range middlewares {
		app.Use(middleware)
	}

	// Phones read these unpaged lists repeatedly, often on mobile data.
	app.Use([]string{"/sites/:id/roster", "/sites/:id/roll-call"}, compress.New(compress.Config{Level: compress.LevelBestSpeed}))
	app.Get("/live", live.NewSocketHandler(deps.Hub, auth.NewService(deps).AuthenticateUser))
	app.Get(applink.Route, applink.NewPageHandler(deps.Config.PublicURL))
	reportService := reports.NewService(deps)
	webreports.RegisterPages(app, deps, reportService, describeError)
	api.RegisterHandlers(newGuardedRouter(app, deps),
		api.NewStrictHandler(newHandlers(deps, reportService), []api.StrictMiddlewareFunc{validateRequest}))

	return &Server{App: app, deps: deps, jobs: listJobs(deps)}
}

// Run serves on listener until ctx ends, then lets the requests in progress finish.
func (s *Server) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.App.Listener(shutdownListener{Listener: listener, ctx: ctx}) })
	group.Go(func() error { return jobs.RunScheduler(ctx, s.deps.Logger, s.jobs) })
	group.Go(func() error {
		notifications.NewService(s.deps).RunDispatcher(ctx)
		return nil
	})
	// The hub outlasts the requests in progress, whose updates the other instances still need.
	hubCtx, stopHub := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error {
		s.deps.Hub.Run(hubCtx)
		return nil
	})
	group.Go(func() error {
		defer stopHub()
		<-ctx.Done()
		// Shutdown closes only a listener that is already being served.
		defer listener.Close()
		return s.App.ShutdownWithTimeout(shutdownTimeout)
	})
	return group.Wait()
}

// RunJobsOnce runs each periodic job now, without the scheduler, and then sends what is due.
func (s *Server) RunJobsOnce(ctx context.Context) error {
	for _, job := range s.jobs {
		if err := job.Run(ctx); err != nil {
			return fmt.Errorf("run job=%s: %w", job.Name, err)
		}
	}
	return notifications.NewService(s.deps).SendDueDeliveries(ctx)
}
