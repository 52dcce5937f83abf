package adms

import (
	"context"
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"net/url"
	"time"

	"lintel/server/internal/sitegateway/device"
)

// A terminal only talks to the listener that it is configured for. Download therefore asks the
// running gateway, on that listener, to query the terminal and to stream its progress.
const (
	downloadPath        = "/lintel/download"
	progressInterval    = 500 * time.Millisecond
	downloadIdleTimeout = 2 * time.Minute
)

type downloadProgress struct {
	RecordCount int    `json:"recordCount"`
	IsDone      bool   `json:"isDone"`
	Error       string `json:"error,omitempty"`
}

// Download has the terminal upload its records again. They go to the running gateway's spool.
func (d *Driver) Download(ctx context.Context, target device.Device, _ device.HistorySink, reportProgress func(int)) error {
	host, port, err := net.SplitHostPort(d.listenAddress)
	if err != nil {
		return fmt.Errorf("ADMS_LISTEN_ADDRESS must be that of the running gateway: %w", err)
	}
	if host == "" || net.ParseIP(host).IsUnspecified() {
		host = "127.0.0.1"
	}
	query := url.Values{"SN": {target.ID}, "since": {target.HistoryStart.Format(time.RFC3339)}}
	endpoint := url.URL{Scheme: "http", Host: net.JoinHostPort(host, port), Path: downloadPath, RawQuery: query.Encode()}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint.String(), nil)
	if err != nil {
		return err
	}
	response, err := (&http.Transport{DisableKeepAlives: true}).RoundTrip(request)
	if err != nil {
		return fmt.Errorf("`lintel-gateway run` must be running on this machine: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("running gateway answered %s for serial %s", response.Status, target.ID)
	}
	for decoder := json.NewDecoder(response.Body); ; {
		var progress downloadProgress
		if err := decoder.Decode(&progress); err != nil {
			return fmt.Errorf("read download progress: %w", err)
		}
		reportProgress(progress.RecordCount)
		if progress.Error != "" {
			return fmt.Errorf("query serial %s: %s", target.ID, progress.Error)
		}
		if progress.IsDone {
			return nil
		}
	}
}

func (d *Driver) serveDownload(response http.ResponseWriter, request *http.Request) {
	approved := d.findTerminal(request.URL.Query().Get("SN"))
	if approved == nil || request.Method != http.MethodPost || !isFromLocalHost(request) {
		http.NotFound(response, request)
		return
	}
	since, err := time.Parse(time.RFC3339, request.URL.Query().Get("since"))
	if err != nil {
		http.Error(response, "since must be an RFC 3339 timestamp", http.StatusBadRequest)
		return
	}
	initialCount := approved.recordCount.Load()
	returnCodes := approved.requestHistory(since)
	idleTimer := time.NewTimer(downloadIdleTimeout)
	defer idleTimer.Stop()
	for progress := (downloadProgress{}); !progress.IsDone; {
		select {
		case <-request.Context().Done():
			return
		case <-time.After(progressInterval):
		case <-idleTimer.C:
			progress.IsDone, progress.Error = true, fmt.Sprintf("no answer within %s", downloadIdleTimeout)
		case returnCode := <-returnCodes:
			progress.IsDone = true
			if returnCode < 0 {
				progress.Error = fmt.Sprintf("terminal returned error %d", returnCode)
			}
		}
		if recordCount := int(approved.recordCount.Load() - initialCount); recordCount != progress.RecordCount {
			progress.RecordCount = recordCount
			idleTimer.Reset(downloadIdleTimeout)
		}
		if json.NewEncoder(response).Encode(progress) != nil || http.NewResponseController(response).Flush() != nil {
			return
		}
	}
}

func isFromLocalHost(request *http.Request) bool {
	localAddress, isKnown := request.Context().Value(http.LocalAddrContextKey).(net.Addr)
	return isKnown && parseHost(localAddress.String()) == parseHost(request.RemoteAddr)
}
