// Command dev runs the server for development and end-to-end tests. It creates and migrates its
// database, seeds a sample company once, and hands in stand-ins and a clock that tests can set.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gofiber/fiber/v2/middleware/cors"
	"golang.org/x/crypto/bcrypt"

	"lintel/server/dev/devdb"
	"lintel/server/dev/fakesenders"
	"lintel/server/dev/seed"
	"lintel/server/dev/simulator"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/config"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/messaging"
	"lintel/server/internal/server"
	"lintel/server/migrations"
)

type options struct {
	listenAddress         string
	usesTemporaryDatabase bool
	shouldSeed            bool
	shouldSimulate        bool
	startTime             time.Time
}

func main() {
	var opts options
	flag.StringVar(&opts.listenAddress, "listen", ":8080", "listen address; port 0 picks a free port")
	flag.BoolVar(&opts.usesTemporaryDatabase, "temporary-database", false, "use a new database and drop it on exit")
	flag.BoolVar(&opts.shouldSeed, "seed", true, "create the sample company unless it exists")
	flag.BoolVar(&opts.shouldSimulate, "simulate", true, "post reader events for the sample company")
	flag.TextVar(&opts.startTime, "start-time", time.Now(), "initial time of the clock, in RFC 3339")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runOnDatabase(ctx, opts)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runOnDatabase(ctx context.Context, opts options) error {
	databaseURL, err := devdb.GetURL()
	if err != nil {
		return err
	}
	if opts.usesTemporaryDatabase {
		databaseURL = devdb.BuildTemporaryURL(databaseURL)
	}
	if err := devdb.CreateDatabase(ctx, databaseURL); err != nil {
		return err
	}
	err = runServer(ctx, opts, databaseURL.String())
	if opts.usesTemporaryDatabase {
		err = errors.Join(err, devdb.DropDatabase(context.WithoutCancel(ctx), databaseURL))
	}
	return err
}

func runServer(ctx context.Context, opts options, databaseURL string) error {
	listener, err := net.Listen("tcp", opts.listenAddress)
	if err != nil {
		return err
	}
	serverURL := fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)
	cfg, err := buildConfig(databaseURL, serverURL)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, cfg.Database)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := migrations.Apply(ctx, db.Pool()); err != nil {
		return err
	}

	clock := newSettableClock()
	clock.SetTime(opts.startTime)
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: cfg.LogLevel}))
	deps := platform.NewDependencies(cfg, db, clock, logger)
	configuredSenders, err := messaging.NewSenders(cfg, clock)
	if err != nil {
		return err
	}
	recorder := fakesenders.NewRecorder(os.Stdout)
	deps.Senders = recorder.FillSenders(configuredSenders)
	// The browser preview has another origin than the server.
	instance := server.New(deps, cors.New(cors.Config{ExposeHeaders: "*", MaxAge: 600}), allowFraming)
	controls{deps: deps, server: instance, clock: clock, recorder: recorder}.registerRoutes()

	if opts.shouldSeed {
		if err := seed.CreateCompanyOnce(ctx, deps); err != nil {
			return fmt.Errorf("seed sample company: %w", err)
		}
	}
	if opts.shouldSeed && opts.shouldSimulate {
		go simulator.Run(ctx, serverURL, clock, logger)
	}
	fmt.Println("Lintel dev server is listening on", serverURL)
	return instance.Run(ctx, listener)
}

// buildConfig lets the environment override the development defaults.
func buildConfig(databaseURL, serverURL string) (config.Config, error) {
	environment := map[string]string{
		"PUBLIC_URL":          serverURL,
		"JWT_SECRET":          "development-only-session-signing-secret",
		"CREDENTIAL_HMAC_KEY": "development-only-credential-hmac-key",
		"LOG_LEVEL":           "warn",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	environment["DATABASE_URL"] = databaseURL
	cfg, err := config.Parse(environment)
	cfg.PasswordHashCost = bcrypt.MinCost
	return cfg, err
}
