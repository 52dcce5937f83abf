package sitegateway_test

import (
	"math/rand/v2"
	"strconv"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devicesim"
	"lintel/server/internal/servertest"
	"lintel/server/internal/sitegateway/devicetest"
)

const (
	workerCount     = 100
	dayCount        = 25
	eventsPerDay    = 4 * workerCount
	totalEventCount = dayCount * eventsPerDay
)

// workload is a site with one device of each kind, at which 100 people punch four times a day.
type workload struct {
	*site
	gateway        *gatewayProcess
	admsTerminal   *devicesim.ADMSTerminal
	hikvision      *devicesim.HikvisionTerminal
	hikvisionClock *clockwork.FakeClock
	random         *rand.Rand
	isDisconnected bool
	eventCount     int
}

func TestTenThousandEventsAreStoredExactlyOnceDespiteFaults(t *testing.T) {
	t.Parallel()
	var expectedEvents, expectedAttendance []string
	t.Run("without faults", func(t *testing.T) {
		undisturbed := startWorkload(t)
		undisturbed.runDays(dayCount)
		expectedEvents, expectedAttendance = undisturbed.listEvents(), undisturbed.listAttendance()
	})

	w := startWorkload(t)
	w.runDays(3)
	w.WaitForRows(w.eventCount, "door_events")

	// The counters restart while the gateway is down, and pass their old values before it is back.
	w.killGateway()
	w.controller.ResetLog()
	w.hikvision.ResetSerialNumbers()
	w.runDays(4)
	w.gateway = w.startGatewayProcess()
	w.runDays(1)

	// The gateway is killed with a backlog, and restarts while the server is still stopped.
	w.link.isDown.Store(true)
	w.runDays(3)
	w.waitForControllerPolls()
	w.killGateway()
	w.gateway = w.startGatewayProcess()
	w.runDays(3)

	// The server stores a batch, and its answer is lost.
	w.link.dropNextResponse(eventsPath)
	w.link.isDown.Store(false)
	w.runDays(2)

	w.setReadersDisconnected(true)
	w.runDays(4)
	w.WaitForRows(3, "door_states WHERE fault = 'unreachable'")
	w.setReadersDisconnected(false)

	// The gateway is killed while it downloads and uploads.
	w.runDays(2)
	w.waitForControllerPolls()
	w.killGateway()
	w.gateway = w.startGatewayProcess()
	w.runDays(3)

	require.Len(t, w.listEvents(), totalEventCount)
	require.Equal(t, expectedEvents, w.listEvents())
	require.Len(t, w.listAttendance(), dayCount*workerCount)
	require.Equal(t, expectedAttendance, w.listAttendance())
}

func startWorkload(t *testing.T) *workload {
	firstDay := servertest.ParseSiteTime(t, "2027-02-01 00:00:00")
	addedEarlier := object{"created_at": firstDay}
	w := &workload{
		site:           newSite(t, addedEarlier),
		admsTerminal:   devicesim.NewADMSTerminal(admsSerial),
		hikvisionClock: clockwork.NewFakeClockAt(firstDay),
		random:         rand.New(rand.NewPCG(1, 2)),
	}
	w.hikvision = devicesim.StartHikvisionTerminal(terminalPassword, w.hikvisionClock.Now)
	w.addHikvisionDoor(w.hikvision, addedEarlier)
	w.CreateDoor(admsSerial, object{"driver": "zktecoAdms", "device_address": "127.0.0.1"}, addedEarlier)
	// With this method, the punches around the break change the worked minutes too.
	w.ExecuteSQL("UPDATE organisations SET worked_time_method = 'pairs'")
	for number := 1; number <= workerCount; number++ {
		personID := w.CreatePerson(object{"employee_code": strconv.Itoa(number)})
		w.CreateCard(personID, strconv.Itoa(number))
		w.CreateCard(personID, strconv.Itoa(number), object{"kind": "biometric"})
	}
	w.gateway = w.startGatewayProcess()
	return w
}

func (w *workload) runDays(count int) {
	for range count {
		pickTime := func(hour time.Duration) time.Time {
			return w.hikvisionClock.Now().Add(hour*time.Hour + time.Duration(w.random.IntN(3600))*time.Second)
		}
		for number := 1; number <= workerCount; number++ {
			userID := strconv.Itoa(number)
			w.admsTerminal.AddPunch(devicesim.Punch{UserID: userID, Time: pickTime(8)})
			w.hikvision.AddPunch(devicesim.Punch{UserID: userID, Time: pickTime(11), IsExit: true})
			w.controller.AddRecord(devicesim.ControllerRecord{
				Time: pickTime(13), Reason: devicesim.ReasonGranted, DoorNumber: 1, CardNumber: uint32(number),
			})
			w.admsTerminal.AddPunch(devicesim.Punch{UserID: userID, Time: pickTime(17), IsExit: true})
		}
		w.eventCount += eventsPerDay
		w.hikvisionClock.Advance(24 * time.Hour)
		if w.gateway != nil && !w.isDisconnected {
			devicetest.WaitUntil(w.t, func() bool { return w.admsTerminal.Synchronise(w.t.Context(), w.gateway.admsAddress) == nil })
		}
	}
}

func (w *workload) killGateway() {
	w.gateway.kill()
	w.gateway = nil
}

func (w *workload) setReadersDisconnected(isDisconnected bool) {
	w.isDisconnected = isDisconnected
	w.controller.SetDisconnected(isDisconnected)
	w.hikvision.SetDisconnected(isDisconnected)
}

// listEvents first waits for an empty backlog, so that a duplicate cannot arrive afterwards.
func (w *workload) listEvents() []string {
	w.WaitForRows(w.eventCount, "door_events")
	w.link.waitForRequests("/gateway/heartbeats")
	w.WaitForRows(w.CountRows("doors"), "door_states WHERE backlog_count = 0")
	return w.QueryStrings(`SELECT concat_ws(' ', employee_code, at, reader_id, direction, result)
		FROM door_events JOIN doors ON doors.id = door_id LEFT JOIN people ON people.id = person_id ORDER BY 1`)
}

func (w *workload) listAttendance() []string {
	return w.QueryStrings(`SELECT concat_ws(' ', employee_code, date, first_in, last_out, worked_min)
		FROM attendance_days JOIN people ON people.id = person_id ORDER BY 1`)
}
