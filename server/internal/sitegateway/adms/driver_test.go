package adms_test

import (
	"bytes"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devicesim"
	"lintel/server/internal/sitegateway/adms"
	"lintel/server/internal/sitegateway/device"
	"lintel/server/internal/sitegateway/devicetest"
)

const (
	serial     = "CKJX2200417"
	uploadPath = "/iclock/cdata?table=ATTLOG&SN=" + serial
	pollPath   = "/iclock/getrequest?SN=" + serial
	pushedRow  = "41\t2027-03-01 08:55:10\t1\t15\t\t0\t0\t\r\n"
)

var startTime = time.Date(2027, 3, 1, 15, 0, 0, 0, time.UTC)

type fixture struct {
	*testing.T
	driver  *adms.Driver
	address string
	target  device.Device
	sink    *devicetest.Sink
	log     *bytes.Buffer
}

func buildTarget(tb testing.TB, zone string) device.Device {
	location, err := time.LoadLocation(zone)
	require.NoError(tb, err)
	return device.Device{
		ID: serial, Address: "127.0.0.1", Location: location, HistoryStart: startTime.Add(-72 * time.Hour),
		Doors: []device.Door{{ID: "lobby", ReaderID: serial}},
	}
}

func startFixture(t *testing.T, target device.Device) fixture {
	server := httptest.NewUnstartedServer(nil)
	f := fixture{T: t, address: server.Listener.Addr().String(), target: target, sink: devicetest.NewSink(startTime), log: &bytes.Buffer{}}
	f.driver = adms.NewDriver(f.address, slog.New(slog.NewTextHandler(f.log, nil)))
	server.Config.Handler = f.driver
	server.Start()
	t.Cleanup(server.Close)
	devicetest.StartDriver(t, f.driver, target, f.sink)
	devicetest.WaitUntil(t, func() bool {
		status, _ := f.sendRequest(http.MethodGet, "/iclock/ping?SN="+serial, "")
		return status == http.StatusOK || f.sink.Recorded().Fault != ""
	})
	return f
}

func startChicagoFixture(t *testing.T) fixture {
	return startFixture(t, buildTarget(t, "America/Chicago"))
}

func (f fixture) sendRequest(method, path, body string) (status int, reply string) {
	request, err := http.NewRequestWithContext(f.Context(), method, "http://"+f.address+path, strings.NewReader(body))
	require.NoError(f, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(f, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(f, err)
	return response.StatusCode, string(content)
}

func (f fixture) sendHandshake() []string {
	_, reply := f.sendRequest(http.MethodGet, "/iclock/cdata?options=all&SN="+serial, "")
	return strings.Split(reply, "\n")
}

func TestPushedPunchBecomesAGrantedSwipeInSiteTime(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)

	_, reply := f.sendRequest(http.MethodPost, uploadPath, pushedRow)

	require.Equal(t, "OK:1", reply)
	swipe := f.sink.Recorded().Events[0]
	assert.Equal(t, "2027-03-01T14:55:10Z", swipe.At.UTC().Format(time.RFC3339))
	assert.Equal(t, "41", swipe.CredentialValue)
	assert.Equal(t, device.DirectionOut, swipe.Direction)
	assert.Equal(t, device.ResultGranted, swipe.Result)
}

func TestESSLPathsAreAccepted(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)

	_, reply := f.sendRequest(http.MethodPost, "/iclock/cdata.aspx?table=ATTLOG&SN="+serial, pushedRow)

	assert.Equal(t, "OK:1", reply)
}

func TestUploadIsNotAcknowledgedUnlessStored(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)
	f.sink.FailStores(errors.New("disk full"))

	status, _ := f.sendRequest(http.MethodPost, uploadPath, pushedRow)

	assert.Equal(t, http.StatusInternalServerError, status)
}

func TestBadRowIsReportedAndBlocksNoOther(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)

	_, reply := f.sendRequest(http.MethodPost, uploadPath, "40\t2027-02-30 08:00:00\t0\t1\n"+pushedRow)

	assert.Equal(t, "OK:1", reply)
	assert.ErrorContains(t, f.sink.Recorded().BadRecords[0], "line 1: time must be YYYY-MM-DD HH:MM:SS")
}

func TestUnapprovedSerialIsRefused(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)

	status, _ := f.sendRequest(http.MethodPost, "/iclock/cdata?table=ATTLOG&SN=OTHER1", pushedRow)

	assert.Equal(t, http.StatusForbidden, status)
	assert.Empty(t, f.sink.Recorded().Events)
}

func TestApprovedSerialFromAnotherAddressIsRefused(t *testing.T) {
	t.Parallel()
	target := buildTarget(t, "UTC")
	target.Address = "192.0.2.10"
	f := startFixture(t, target)

	status, _ := f.sendRequest(http.MethodPost, uploadPath, pushedRow)

	assert.Equal(t, http.StatusForbidden, status)
	assert.Equal(t, device.FaultWrongAddress, f.sink.Recorded().Fault)
}

func TestAccessModeRecordsAreNotAcknowledged(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)

	status, _ := f.sendRequest(http.MethodPost, "/iclock/cdata?table=rtlog&SN="+serial, "time=2027-03-01 08:00:00\tpin=41")

	assert.Equal(t, http.StatusNotImplemented, status)
	assert.Equal(t, device.FaultUnsupportedMode, f.sink.Recorded().Fault)
}

func TestTemplatesAreAcknowledgedAndDiscarded(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)

	_, reply := f.sendRequest(http.MethodPost, "/iclock/cdata?table=OPERLOG&SN="+serial, "FP PIN=41\tFID=6\tTMP=c2VjcmV0")

	assert.Equal(t, "OK", reply)
	assert.Empty(t, f.sink.Recorded().Events)
	assert.Empty(t, f.sink.Recorded().BadRecords)
	assert.NotContains(t, f.log.String(), "c2VjcmV0")
}

func TestHandshakeCarriesTheSiteOffset(t *testing.T) {
	t.Parallel()
	for zone, expected := range map[string]string{
		"America/Chicago": "TimeZone=-6", "Asia/Kolkata": "TimeZone=330", "Pacific/Auckland": "TimeZone=780",
	} {
		t.Run(zone, func(t *testing.T) {
			assert.Contains(t, startFixture(t, buildTarget(t, zone)).sendHandshake(), expected)
		})
	}
}

func TestStampCannotInjectAnOption(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)

	f.sendRequest(http.MethodPost, uploadPath+"&Stamp=1%0AEncrypt=1", pushedRow)

	assert.NotContains(t, f.sendHandshake(), "Encrypt=1")
}

func TestDaylightSavingRepeatsTheHandshake(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)
	f.sendHandshake()
	f.sink.Clock.Advance(14 * 24 * time.Hour)

	_, reply := f.sendRequest(http.MethodGet, pollPath, "")

	assert.Contains(t, reply, ":CHECK\n")
}

func TestMissedPunchesAreQueriedOnReconnect(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)
	terminal := devicesim.NewADMSTerminal(serial)
	require.NoError(t, terminal.Synchronise(t.Context(), f.address))
	terminal.AddPunch(devicesim.Punch{UserID: "41", Time: startTime.Add(time.Hour).In(f.target.Location)})
	terminal.MarkUploaded()
	f.sink.Clock.Advance(10 * 24 * time.Hour)

	require.NoError(t, terminal.Synchronise(t.Context(), f.address))

	assert.Len(t, f.sink.Recorded().Events, 1)
}

func TestConnectedTerminalIsNotQueriedAgain(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)
	require.NoError(t, devicesim.NewADMSTerminal(serial).Synchronise(t.Context(), f.address))
	f.sink.Clock.Advance(5 * time.Second)

	_, reply := f.sendRequest(http.MethodGet, pollPath, "")

	assert.Equal(t, "OK", reply)
}

func TestDownloadQueriesTheTerminalThroughTheRunningGateway(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)
	terminal := devicesim.NewADMSTerminal(serial)
	terminal.AddPunch(devicesim.Punch{UserID: "41", Time: startTime.AddDate(0, -1, 0)})
	terminal.MarkUploaded()
	f.target.HistoryStart = startTime.AddDate(-1, 0, 0)
	recordCount, result := 0, make(chan error, 1)

	go func() {
		result <- f.driver.Download(t.Context(), f.target, nil, func(count int) { recordCount = count })
	}()
	devicetest.WaitUntil(t, func() bool { return terminal.Synchronise(t.Context(), f.address) == nil && len(result) == 1 })

	require.NoError(t, <-result)
	assert.Equal(t, 1, recordCount)
}
