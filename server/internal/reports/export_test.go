package reports_test

import (
	"context"
	"io"
	"net/http"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/reports"
	"lintel/server/internal/servertest"
)

const (
	swipeExportPath = "/reports/door-events" + firstWeek + "&format=csv"
	// largeSwipeCount needs a second batch, and the first is larger than the export's buffers.
	largeSwipeCount = reports.ExportBatchSize + 10
)

// exporter starts exports of largeSwipeCount swipes on a service that has one slot.
type exporter struct {
	*servertest.Organisation
	service *reports.Service
}

func newExporter(t *testing.T) exporter {
	org := servertest.NewOrganisation(t)
	insertSwipes(org, largeSwipeCount)
	deps := org.Deps
	deps.Config.Database.MaxConnections = 4
	return exporter{org, reports.NewService(deps)}
}

func (e exporter) startExport(ctx context.Context) (io.ReadCloser, error) {
	user, err := auth.NewService(e.Deps).AuthenticateUser(ctx, e.Admin.Token)
	if err != nil {
		return nil, err
	}
	firstDate := time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)
	export, err := reports.DoorEvents.StartExport(ctx, e.service, user, reports.Filter{From: firstDate, To: firstDate.AddDate(0, 0, 6)})
	return export.GetBody(), err
}

// startPausedExport ends its request's context, as a handler that has returned does.
func (e exporter) startPausedExport(t *testing.T) io.ReadCloser {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	body, err := e.startExport(ctx)
	require.NoError(t, err)
	t.Cleanup(func() { body.Close() })
	return body
}

func (e exporter) hasFreeSlot() bool {
	body, err := e.startExport(context.Background())
	return err == nil && body.Close() == nil
}

func requestDownload(t testing.TB, url, token string) *http.Response {
	request, err := http.NewRequest(http.MethodGet, url, nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+token)
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	t.Cleanup(func() { response.Body.Close() })
	return response
}

// corruptOldestSwipe makes the last row of an export impossible to decode.
func corruptOldestSwipe(org *servertest.Organisation) {
	org.ExecuteSQL("ALTER TABLE door_events ALTER device_seq TYPE numeric")
	org.ExecuteSQL("UPDATE door_events SET device_seq = 0.5 WHERE device_seq = 1")
}

func TestExportThatFailsMidwayIsAnErrorAtTheClient(t *testing.T) {
	org := servertest.NewOrganisation(t)
	insertSwipes(org, largeSwipeCount)
	corruptOldestSwipe(org)

	response := requestDownload(t, org.Listen()+swipeExportPath, org.Admin.Token)
	content, err := io.ReadAll(response.Body)

	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.NotEmpty(t, content)
	assert.ErrorIs(t, err, syscall.ECONNRESET)
}

func TestExportThatFailsAtOnceIsAServerError(t *testing.T) {
	org := servertest.NewOrganisation(t)
	insertSwipes(org, 3)
	corruptOldestSwipe(org)

	org.Admin.Get(swipeExportPath).RequireError(http.StatusInternalServerError)
}

func TestExportReadsOneSnapshot(t *testing.T) {
	exporter := newExporter(t)
	body := exporter.startPausedExport(t)

	exporter.ExecuteSQL("DELETE FROM door_events")
	content, err := io.ReadAll(body)

	require.NoError(t, err)
	assert.Len(t, parseCSV(t, content), largeSwipeCount)
}

func TestExportIsRefusedWhileEverySlotIsInUse(t *testing.T) {
	exporter := newExporter(t)
	exporter.startPausedExport(t)

	_, err := exporter.startExport(t.Context())

	assert.True(t, apperror.HasKind(err, apperror.KindRateLimited), "got %v", err)
}

func TestCancelledExportFreesItsSlot(t *testing.T) {
	exporter := newExporter(t)

	require.NoError(t, exporter.startPausedExport(t).Close())

	servertest.WaitUntil(t, "the slot is free", exporter.hasFreeSlot)
}

func TestExportThatIsNotReadTimesOutAsAnError(t *testing.T) {
	exporter := newExporter(t)
	body := exporter.startPausedExport(t)

	// The export restarts its timer until its buffers are full.
	servertest.WaitUntil(t, "the export has timed out", func() bool {
		exporter.Clock.Advance(reports.ExportIdleTimeout)
		return exporter.hasFreeSlot()
	})
	_, err := io.ReadAll(body)

	assert.ErrorIs(t, err, context.Canceled)
}

func TestExportIsNamedForItsReportAndDates(t *testing.T) {
	header := servertest.NewOrganisation(t).Admin.Get(swipeExportPath).Header

	assert.Equal(t, "attachment; filename=lintel-door-events-2027-03-01-to-2027-03-07.csv", header.Get("Content-Disposition"))
}

func TestExportIsAuditedAndAPageIsNot(t *testing.T) {
	org := servertest.NewOrganisation(t)
	query := "visitors" + firstWeek + "&siteId=" + org.CreateSite(object{"name": "Westgate"}).String()

	getReport[any](org.Admin, query)
	exportCSV(t, org.Admin, query)

	entries := servertest.DecodeBody[api.AuditEntryList](org.Admin.Get("/audit-entries")).Items
	require.Len(t, entries, 1)
	assert.Equal(t, []string{"report", "exported", "Visitor log"}, []string{entries[0].EntityType, entries[0].Action, entries[0].EntityName})
	assert.JSONEq(t, `{"from": "2027-03-01", "to": "2027-03-07", "site": "Westgate"}`, string(*entries[0].After))
}
