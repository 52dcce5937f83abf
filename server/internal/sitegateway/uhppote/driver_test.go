package uhppote_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devicesim"
	"lintel/server/internal/sitegateway/device"
	"lintel/server/internal/sitegateway/devicetest"
	"lintel/server/internal/sitegateway/uhppote"
)

var startTime = time.Date(2027, 3, 1, 9, 0, 0, 0, time.FixedZone("site", -6*3600))

type fixture struct {
	*testing.T
	driver     *uhppote.Driver
	controller *devicesim.Controller
	target     device.Device
	sink       *devicetest.Sink
}

func newFixture(t *testing.T) fixture {
	sink := devicetest.NewSink(startTime)
	controller, err := devicesim.StartController(423187757, sink.Now)
	require.NoError(t, err)
	t.Cleanup(controller.Close)
	target := device.Device{
		Address:      controller.Address(),
		Location:     startTime.Location(),
		HistoryStart: startTime.Add(-24 * time.Hour),
		Doors:        []device.Door{{ID: "front", ReaderID: "423187757-1"}, {ID: "back", ReaderID: "423187757-2"}},
	}
	return fixture{t, uhppote.NewDriver(time.Millisecond), controller, target, sink}
}

func (f fixture) startDriver() (stop func()) {
	stop = devicetest.StartDriver(f.T, f.driver, f.target, f.sink)
	f.sink.WaitForPolls(f.T)
	return stop
}

func (f fixture) addOldSwipes(age time.Duration, cardNumbers ...uint32) {
	for _, cardNumber := range cardNumbers {
		f.controller.AddRecord(devicesim.ControllerRecord{
			Time: startTime.Add(-age), Reason: devicesim.ReasonDenied, DoorNumber: 1, CardNumber: cardNumber,
		})
	}
}

func (f fixture) waitForCardNumbers(eventCount int) []string {
	f.sink.WaitForEvents(f.T, eventCount)
	f.sink.WaitForPolls(f.T)
	var cardNumbers []string
	for _, event := range f.sink.Recorded().Events {
		cardNumbers = append(cardNumbers, event.CredentialValue)
	}
	return cardNumbers
}

func TestLiveSwipeIsDecidedAndUnlocksItsDoor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startDriver()

	f.controller.Swipe(2, 10058400, true)

	swipe := f.sink.WaitForEvents(t, 1)[0]
	assert.Equal(t, "back", swipe.DoorID)
	assert.Equal(t, "10058400", swipe.CredentialValue)
	assert.Equal(t, device.DirectionOut, swipe.Direction)
	assert.Equal(t, 1, f.controller.CountUnlocks(2))
}

func TestUnlockRecordIsNotAnEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startDriver()

	f.controller.Swipe(1, 7, false)

	assert.Equal(t, []string{"7"}, f.waitForCardNumbers(1))
}

func TestMissedSwipeIsStoredAsDeniedAndUnlocksNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOldSwipes(6*time.Second, 7)

	f.startDriver()

	assert.Equal(t, device.ResultDeniedRestricted, f.sink.WaitForEvents(t, 1)[0].Result)
	assert.Zero(t, f.controller.CountUnlocks(1))
}

func TestSensorRecordsBecomeEventsInOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startDriver()

	for _, reason := range []uint8{devicesim.ReasonExitButton, devicesim.ReasonDoorOpened, devicesim.ReasonDoorClosed, devicesim.ReasonFire} {
		f.controller.AddRecord(devicesim.ControllerRecord{Reason: reason, DoorNumber: 1})
	}

	var types []device.EventType
	for _, event := range f.sink.WaitForEvents(t, 4) {
		types = append(types, event.Type)
	}
	assert.Equal(t, []device.EventType{"exitRequest", "doorOpened", "doorClosed", "fire"}, types)
}

func TestFireInputWithoutARecordIsReportedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startDriver()

	f.controller.SetFireInput(true)

	assert.Equal(t, device.EventFire, f.sink.WaitForEvents(t, 1)[0].Type)
	f.sink.WaitForPolls(t)
	assert.Len(t, f.sink.Recorded().Events, 1)
}

func TestRestartResumesAfterTheCursor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOldSwipes(time.Hour, 1, 2)
	f.startDriver()()
	f.addOldSwipes(time.Minute, 3)

	f.startDriver()

	assert.Equal(t, []string{"1", "2", "3"}, f.waitForCardNumbers(3))
}

func TestResetLogIsReadFromItsStartEvenAfterPassingTheCursor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOldSwipes(time.Hour, 1, 2)
	f.startDriver()()
	f.controller.ResetLog()
	f.addOldSwipes(time.Minute, 3, 4, 5)

	f.startDriver()

	assert.Equal(t, []string{"1", "2", "3", "4", "5"}, f.waitForCardNumbers(5))
}

func TestOverwrittenRecordsDoNotBlockTheRest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOldSwipes(time.Hour, 1)
	f.startDriver()()
	f.addOldSwipes(time.Minute, 2, 3, 4)
	f.controller.OverwriteOldest(2)

	f.startDriver()

	assert.Equal(t, []string{"1", "3", "4"}, f.waitForCardNumbers(3))
}

func TestRecordsBeforeHistoryStartAreSkipped(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOldSwipes(48*time.Hour, 1, 2, 3)
	f.addOldSwipes(time.Hour, 4)

	f.startDriver()

	assert.Equal(t, []string{"4"}, f.waitForCardNumbers(1))
}

func TestLiveSwipeOvertakesADownloadAndIsDeliveredOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOldSwipes(time.Hour, make([]uint32, 120)...)
	f.controller.Swipe(1, 7, false)

	f.startDriver()

	cardNumbers := f.waitForCardNumbers(121)
	assert.Equal(t, "7", cardNumbers[0])
	assert.NotContains(t, cardNumbers[1:], "7")
}

func TestWrongClockLocksNobodyOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.controller.SetClockOffset(-3 * time.Hour)
	f.controller.Swipe(1, 7, false)

	f.startDriver()

	assert.WithinDuration(t, startTime, f.sink.WaitForEvents(t, 1)[0].At, time.Minute)
	assert.Equal(t, 1, f.controller.CountUnlocks(1))
}

func TestWrongClockIsSet(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.controller.SetClockOffset(time.Hour)

	f.startDriver()

	assert.Zero(t, f.controller.ClockOffset())
}

func TestNoCardOpensADoorWhileTheGatewayIsDown(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.controller.StoreCard(7)
	f.startDriver()()

	f.controller.ExpirePCControl()

	assert.False(t, f.controller.Swipe(1, 7, false))
}

func TestDownloadUnlocksNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addOldSwipes(time.Hour, make([]uint32, 59)...)
	f.controller.Swipe(1, 7, false)
	var progress []int

	err := f.driver.Download(t.Context(), f.target, f.sink, func(recordCount int) { progress = append(progress, recordCount) })

	require.NoError(t, err)
	assert.Equal(t, []int{50, 60}, progress)
	assert.Len(t, f.sink.Recorded().Events, 60)
	assert.Zero(t, f.controller.CountUnlocks(1))
}

func TestUnlockPastItsDeadlineSendsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	err := f.driver.UnlockDoor(ctx, f.target, f.target.Doors[0])

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.Zero(t, f.controller.CountUnlocks(1))
}
