package hikvision_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devicesim"
	"lintel/server/internal/sitegateway/device"
	"lintel/server/internal/sitegateway/devicetest"
	"lintel/server/internal/sitegateway/hikvision"
)

var startTime = time.Date(2027, 7, 1, 9, 0, 0, 0, time.FixedZone("summer", 3*3600))

type fixture struct {
	*testing.T
	driver        *hikvision.Driver
	terminal      *devicesim.HikvisionTerminal
	terminalClock *clockwork.FakeClock
	target        device.Device
	sink          *devicetest.Sink
}

func newFixture(t *testing.T, terminalTime time.Time) fixture {
	terminalClock := clockwork.NewFakeClockAt(terminalTime)
	terminal := devicesim.StartHikvisionTerminal("terminal-password", terminalClock.Now)
	t.Cleanup(terminal.Close)
	target := device.Device{
		Address:      terminal.Address(),
		Username:     devicesim.HikvisionUsername,
		Password:     "terminal-password",
		Location:     startTime.Location(),
		HistoryStart: startTime.Add(-10 * time.Minute),
		Doors:        []device.Door{{ID: "lobby"}},
	}
	return fixture{t, hikvision.NewDriver(time.Millisecond), terminal, terminalClock, target, devicetest.NewSink(startTime)}
}

func (f fixture) startDriver() (stop func()) {
	stop = devicetest.StartDriver(f.T, f.driver, f.target, f.sink)
	f.sink.WaitForPolls(f.T)
	return stop
}

func (f fixture) addPunch(userID string) {
	f.terminal.AddPunch(devicesim.Punch{UserID: userID, Time: f.terminalClock.Now()})
}

func (f fixture) advanceClocks(duration time.Duration) {
	f.sink.Clock.Advance(duration)
	f.terminalClock.Advance(duration)
}

func (f fixture) download() error {
	return f.driver.Download(f.Context(), f.target, f.sink, func(int) {})
}

func TestPunchIsDeliveredOnceDespiteOverlappingSearches(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startTime)
	f.startDriver()

	f.addPunch("41")

	assert.Equal(t, "41", f.sink.WaitForEvents(t, 1)[0].CredentialValue)
	f.sink.WaitForPolls(t)
	assert.Len(t, f.sink.Recorded().Events, 1)
}

func TestRestartDeliversOnlyTheMissedPunches(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startTime)
	f.addPunch("41")
	f.advanceClocks(time.Hour)
	f.startDriver()()
	f.addPunch("42")
	f.advanceClocks(time.Hour)

	f.startDriver()

	events := f.sink.Recorded().Events
	require.Len(t, events, 2)
	assert.Equal(t, "42", events[1].CredentialValue)
}

func TestPunchAfterTheClockIsSetBackIsFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startTime)
	f.addPunch("41")
	f.startDriver()()
	f.terminalClock.Advance(-48 * time.Hour)
	f.addPunch("42")
	f.advanceClocks(time.Hour)

	f.startDriver()

	events := f.sink.Recorded().Events
	assert.Equal(t, "42", events[len(events)-1].CredentialValue)
}

func TestWrongUTCOffsetOnTheTerminalIsIgnored(t *testing.T) {
	t.Parallel()
	f := newFixture(t, time.Date(2027, 7, 1, 9, 0, 0, 0, time.FixedZone("winter", 2*3600)))
	f.addPunch("41")

	require.NoError(t, f.download())

	require.Len(t, f.sink.Recorded().Events, 1)
	assert.Equal(t, startTime, f.sink.Recorded().Events[0].At)
}

func TestClockDriftIsReported(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startTime.Add(-90*time.Second))

	f.startDriver()

	assert.Equal(t, -90*time.Second, *f.sink.Recorded().ClockDrift)
}

func TestLongDownloadSurvivesARetiredNonce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startTime)
	for userNumber := range 1600 {
		f.addPunch(strconv.Itoa(userNumber))
	}

	require.NoError(t, f.download())

	assert.Len(t, f.sink.Recorded().Events, 1600)
}

func TestWrongPasswordIsTriedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startTime)
	f.target.Password = "mistyped"

	err := f.driver.Run(t.Context(), f.target, f.sink)

	require.ErrorIs(t, err, device.FaultUnauthorised)
	assert.Equal(t, 1, f.terminal.CountFailedLogins())
}

func TestBadRowIsReportedAndBlocksNoOther(t *testing.T) {
	t.Parallel()
	f := newFixture(t, startTime)
	f.terminal.AddRow(startTime, map[string]any{"major": "five"})
	f.addPunch("41")

	require.NoError(t, f.download())

	assert.Len(t, f.sink.Recorded().BadRecords, 1)
	assert.Len(t, f.sink.Recorded().Events, 1)
}
