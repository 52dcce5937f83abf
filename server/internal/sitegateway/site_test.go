package sitegateway_test

import (
	"context"
	"fmt"
	"log/slog"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devicesim"
	"lintel/server/internal/platform"
	"lintel/server/internal/servertest"
	"lintel/server/internal/sitegateway"
	"lintel/server/internal/sitegateway/devicetest"
)

const (
	controllerSerial = 423187757
	admsSerial       = "CKJX2200417"
	cardNumber       = 10058400

	entryReader = false
	exitReader  = true
)

type object = servertest.Object

var testTiming = sitegateway.Timing{
	SnapshotInterval:       20 * time.Millisecond,
	HeartbeatInterval:      30 * time.Millisecond,
	UnlockPollInterval:     30 * time.Millisecond,
	ControllerPollInterval: 5 * time.Millisecond,
	TerminalPollInterval:   20 * time.Millisecond,
	DecisionTimeout:        time.Minute,
	MinRetryDelay:          time.Millisecond,
	MaxRetryDelay:          20 * time.Millisecond,
}

// runningClock adds real elapsed time to a fake clock, since a gateway's clock keeps running.
type runningClock struct {
	clockwork.Clock
	startedAt time.Time
}

func (c runningClock) Now() time.Time                  { return c.Clock.Now().Add(time.Since(c.startedAt)) }
func (c runningClock) Since(t time.Time) time.Duration { return c.Now().Sub(t) }
func (c runningClock) Until(t time.Time) time.Duration { return t.Sub(c.Now()) }

// site is a real server, a controller with doors 1 and 2, and a person whose card opens both.
type site struct {
	*servertest.Organisation
	t          *testing.T
	link       *serverLink
	controller *devicesim.Controller
	options    sitegateway.Options
	doorIDs    []uuid.UUID
	personID   uuid.UUID
}

func newSite(t *testing.T, doorOverrides ...object) *site {
	s := &site{t: t, Organisation: servertest.NewOrganisation(t, func(deps *platform.Dependencies) {
		deps.Clock = runningClock{deps.Clock, time.Now()}
	})}
	var err error
	s.controller, err = devicesim.StartController(controllerSerial, s.Deps.Clock.Now)
	require.NoError(t, err)
	t.Cleanup(s.controller.Close)
	for _, doorNumber := range []int{1, 2} {
		overrides := append([]object{{"driver": "uhppote", "device_address": s.controller.Address()}}, doorOverrides...)
		s.doorIDs = append(s.doorIDs, s.CreateDoor(fmt.Sprint(controllerSerial, "-", doorNumber), overrides...))
	}
	s.personID = s.CreatePerson(object{"access_group_id": s.CreateAccessGroup(s.doorIDs)})
	s.CreateCard(s.personID, fmt.Sprint("00", cardNumber))

	s.link = startServerLink(t, s.App)
	s.options = sitegateway.Options{
		ServerURL:  s.link.url,
		GatewayKey: s.CreateGateway().Token,
		SpoolPath:  filepath.Join(t.TempDir(), "gateway.spool"),
		Timing:     testTiming,
		Logger:     slog.New(slog.NewTextHandler(t.Output(), nil)),
	}
	return s
}

// startGateway returns once the gateway is polling the controller.
func (s *site) startGateway() (stop func()) {
	ctx, cancel := context.WithCancel(s.t.Context())
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(s.t, sitegateway.Run(ctx, s.options)) })
	stop = func() {
		cancel()
		running.Wait()
	}
	s.t.Cleanup(stop)
	s.waitForControllerPolls()
	return stop
}

// waitForControllerPolls returns once the gateway has handled every record in the log.
func (s *site) waitForControllerPolls() {
	expectedCount := s.controller.CountStatusRequests() + 3
	devicetest.WaitUntil(s.t, func() bool { return s.controller.CountStatusRequests() >= expectedCount })
}

// goOffline cuts the link after the gateway has stored the current rules.
func (s *site) goOffline() {
	s.link.waitForRequests(snapshotPath)
	s.link.isDown.Store(true)
}

func (s *site) swipeCard(doorNumber uint8, isExit bool) (isUnlocked bool) {
	unlockCount := s.controller.CountUnlocks(doorNumber)
	s.controller.Swipe(doorNumber, cardNumber, isExit)
	s.waitForControllerPolls()
	return s.controller.CountUnlocks(doorNumber) > unlockCount
}

func (s *site) addRecord(doorNumber, reason uint8) {
	s.controller.AddRecord(devicesim.ControllerRecord{Reason: reason, DoorNumber: doorNumber})
	s.waitForControllerPolls()
}

// waitForSwipes returns each stored swipe's decider, result and denial reason.
func (s *site) waitForSwipes(swipeCount int) []string {
	s.WaitForRows(swipeCount, "door_events WHERE type = 'swipe'")
	return s.QueryStrings("SELECT concat_ws(' ', decided_by, result, denial_reason) FROM door_events WHERE type = 'swipe' ORDER BY at")
}
