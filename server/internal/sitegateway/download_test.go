package sitegateway_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devicesim"
	"lintel/server/internal/sitegateway"
)

// Every row has the same state, one repeats within a minute, and the last is out of order.
const exportedRows = "       41\t2027-02-01 08:55:10\t1\t0\t1\t0\r\n" +
	"       41\t2027-02-01 17:30:00\t1\t0\t1\t0\r\n" +
	"       41\t2027-02-01 08:55:40\t1\t0\t1\t0\r\n"

func (s *site) runDownload(request sitegateway.DownloadRequest) (string, error) {
	var output strings.Builder
	err := sitegateway.Download(s.t.Context(), s.options, request, &output)
	return output.String(), err
}

func newTerminalSite(t *testing.T) *site {
	s := newSite(t)
	s.CreateDoor(admsSerial, object{"name": "Lobby", "driver": "zktecoAdms", "device_address": "127.0.0.1", "direction_mode": "alternate"})
	s.CreateCard(s.personID, "41", object{"kind": "biometric"})
	return s
}

func (s *site) importExport(content string) (string, error) {
	return s.runDownload(sitegateway.DownloadRequest{ReaderID: admsSerial, Export: strings.NewReader(content)})
}

func TestExportBecomesAttendance(t *testing.T) {
	t.Parallel()
	s := newTerminalSite(t)

	_, err := s.importExport(exportedRows)

	require.NoError(t, err)
	assert.Equal(t, []string{"515"}, s.QueryStrings("SELECT worked_min FROM attendance_days"))
}

func TestSecondImportOfAnExportStoresNothing(t *testing.T) {
	t.Parallel()
	s := newTerminalSite(t)
	_, err := s.importExport(exportedRows)
	require.NoError(t, err)

	output, err := s.importExport(exportedRows)

	require.NoError(t, err)
	assert.Contains(t, output, "Lobby: done, 3 records read, 0 new, 3 already stored")
}

func TestCorruptExportRowIsNamedAndBlocksNoOther(t *testing.T) {
	t.Parallel()
	s := newTerminalSite(t)

	output, err := s.importExport("ZZZZ\t2047-02-30 19:13:30\t1\t90\t90\t0\n" + exportedRows)

	require.ErrorContains(t, err, "1 records were not stored")
	assert.Contains(t, output, "Lobby: skipped line 1: time must be")
	assert.Equal(t, 3, s.CountRows("door_events"))
}

func TestDownloadKeepsAGrantThatTheControllerLoggedAsDenied(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	s.startGateway()
	require.True(t, s.swipeCard(1, entryReader))

	output, err := s.runDownload(sitegateway.DownloadRequest{})

	require.NoError(t, err)
	assert.Contains(t, output, "0 new, 1 already stored")
	assert.Equal(t, []string{"server granted"}, s.waitForSwipes(1))
}

func TestDownloadRaisesNoAlarmFromBeforeTheDoorWasAdded(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	lastWeek := s.Clock.Now().AddDate(0, 0, -7)
	s.controller.AddRecord(devicesim.ControllerRecord{Time: lastWeek, Reason: devicesim.ReasonFire})
	s.controller.AddRecord(devicesim.ControllerRecord{Time: lastWeek, Reason: devicesim.ReasonGranted, DoorNumber: 1, CardNumber: cardNumber})

	_, err := s.runDownload(sitegateway.DownloadRequest{})

	require.NoError(t, err)
	assert.Equal(t, []string{"swipe"}, s.QueryStrings("SELECT type FROM door_events"))
}
