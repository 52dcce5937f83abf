// Package sitegateway connects one site's controllers and terminals to the server. It spools every
// event to disk before acknowledging it, and decides swipes itself while the server is unreachable.
package sitegateway

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/sitegateway/adms"
	"lintel/server/internal/sitegateway/device"
	"lintel/server/internal/sitegateway/hikvision"
	"lintel/server/internal/sitegateway/offline"
	"lintel/server/internal/sitegateway/spool"
	"lintel/server/internal/sitegateway/uhppote"
)

const admsRequestTimeout = 2 * time.Minute

// Options configures Run and Download.
type Options struct {
	ServerURL  string `env:"SERVER_URL,notEmpty"`
	GatewayKey string `env:"GATEWAY_KEY,notEmpty"`
	SpoolPath  string `env:"SPOOL_PATH" envDefault:"lintel-gateway.spool"`
	// ADMSListenAddress is empty unless the site has ZKTeco or eSSL terminals.
	ADMSListenAddress string `env:"ADMS_LISTEN_ADDRESS"`

	Timing Timing
	Logger *slog.Logger
}

// Timing holds the gateway's intervals and timeouts.
type Timing struct {
	SnapshotInterval       time.Duration
	HeartbeatInterval      time.Duration
	UnlockPollInterval     time.Duration
	ControllerPollInterval time.Duration
	TerminalPollInterval   time.Duration
	// DecisionTimeout is how long a person waits for the server before the gateway decides.
	DecisionTimeout time.Duration
	MinRetryDelay   time.Duration
	MaxRetryDelay   time.Duration
}

// DefaultTiming is the timing of a production gateway.
var DefaultTiming = Timing{
	SnapshotInterval:       2 * time.Second,
	HeartbeatInterval:      10 * time.Second,
	UnlockPollInterval:     500 * time.Millisecond,
	ControllerPollInterval: 100 * time.Millisecond,
	TerminalPollInterval:   2 * time.Second,
	DecisionTimeout:        1500 * time.Millisecond,
	MinRetryDelay:          500 * time.Millisecond,
	MaxRetryDelay:          5 * time.Second,
}

type gateway struct {
	timing  Timing
	logger  *slog.Logger
	server  *serverClient
	spool   *spool.Spool
	site    *offline.Site
	drivers map[api.Driver]device.Driver

	isServerReachable atomic.Bool
	// uploadSignal wakes the uploader.
	uploadSignal chan struct{}
	// offlineDecisionMutex makes each offline decision see the effects of the one before.
	offlineDecisionMutex sync.Mutex
	// sessions is replaced as a whole, and only by the goroutine that applies snapshots.
	sessions atomic.Pointer[[]*session]
}

// Run drives the site's devices until ctx is done. It needs no server to start from a stored
// snapshot.
func Run(ctx context.Context, options Options) (err error) {
	g := &gateway{
		timing:       options.Timing,
		logger:       options.Logger,
		site:         offline.NewSite(),
		drivers:      newDrivers(options),
		uploadSignal: make(chan struct{}, 1),
	}
	g.sessions.Store(new([]*session))
	// The stored rules may be old, so the first swipe tries the server.
	g.isServerReachable.Store(true)
	if g.server, err = newServerClient(options); err != nil {
		return err
	}
	defer g.server.transport.CloseIdleConnections()
	if g.spool, err = spool.Open(options.SpoolPath); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, g.spool.Close()) }()

	snapshots := &snapshotFollower{gateway: g}
	defer g.replaceSessions(ctx, nil)
	if err := snapshots.restoreSnapshot(ctx); err != nil {
		return err
	}
	if options.ADMSListenAddress != "" {
		admsServer, err := g.serveADMS(options.ADMSListenAddress)
		if err != nil {
			return err
		}
		defer admsServer.Close()
	}

	var loops sync.WaitGroup
	loops.Go(func() { g.repeatTask(ctx, "fetch snapshot", g.timing.SnapshotInterval, snapshots.fetchSnapshot) })
	loops.Go(func() { g.repeatTask(ctx, "send heartbeat", g.timing.HeartbeatInterval, g.sendHeartbeat) })
	loops.Go(func() { g.repeatTask(ctx, "deliver unlocks", g.timing.UnlockPollInterval, g.deliverUnlocks) })
	loops.Go(func() { g.repeatTask(ctx, "requeue rejected events", requeueInterval, g.requeueRejected) })
	loops.Go(func() { g.uploadBacklog(ctx) })
	loops.Wait()
	return nil
}

func newDrivers(options Options) map[api.Driver]device.Driver {
	return map[api.Driver]device.Driver{
		api.DriverUhppote:        uhppote.NewDriver(options.Timing.ControllerPollInterval),
		api.DriverZktecoAdms:     adms.NewDriver(options.ADMSListenAddress, options.Logger),
		api.DriverHikvisionIsapi: hikvision.NewDriver(options.Timing.TerminalPollInterval),
	}
}

func (g *gateway) serveADMS(address string) (*http.Server, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen on ADMS_LISTEN_ADDRESS: %w", err)
	}
	g.logger.Info("listening for ADMS terminals", "admsAddress", listener.Addr().String())
	server := &http.Server{Handler: g.drivers[api.DriverZktecoAdms].(*adms.Driver), ReadTimeout: admsRequestTimeout}
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			g.logger.Error("serve ADMS terminals", "error", err)
		}
	}()
	return server, nil
}

func (g *gateway) markServerReachable() {
	g.isServerReachable.Store(true)
	g.signalUpload()
}

// repeatTask runs task until ctx is done. It logs the start and the end of a series of failures.
func (g *gateway) repeatTask(ctx context.Context, taskName string, interval time.Duration, task func(context.Context) error) {
	for isFailing := false; ; {
		err := task(ctx)
		switch {
		case ctx.Err() != nil:
			return
		case err != nil && !isFailing:
			g.logger.Warn("task is failing", "task", taskName, "error", err)
		case err == nil && isFailing:
			g.logger.Info("task recovered", "task", taskName)
		}
		isFailing = err != nil
		waitForDelay(ctx, interval)
	}
}

func waitForDelay(ctx context.Context, delay time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(delay):
	}
}

// computeRetryDelay doubles with each consecutive failure.
func (t Timing) computeRetryDelay(failureCount int) time.Duration {
	const maxDoublings = 16
	return min(t.MinRetryDelay<<min(failureCount-1, maxDoublings), t.MaxRetryDelay)
}
