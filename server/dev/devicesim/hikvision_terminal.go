package devicesim

import (
	"crypto/md5"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"regexp"
	"strings"
	"sync"
	"time"
)

// HikvisionUsername is the account that a HikvisionTerminal accepts.
const HikvisionUsername = "admin"

const (
	hikvisionRealm      = "DS-SIMULATED"
	hikvisionTimeLayout = "2006-01-02T15:04:05-07:00"
	hikvisionPageSize   = 30
	// nonceUseLimit is the number of requests after which a nonce is refused without a challenge.
	nonceUseLimit = 50
)

var digestParameterPattern = regexp.MustCompile(`(\w+)="?([^",]*)"?`)

// HikvisionTerminal is a Hikvision access terminal with Digest authentication.
type HikvisionTerminal struct {
	password string
	now      func() time.Time
	server   *httptest.Server

	mutex            sync.Mutex
	rows             []hikvisionRow
	lastSerialNo     int
	nonce            string
	nonceUseCount    int
	failedLoginCount int
	isDisconnected   bool
}

type hikvisionRow struct {
	time   time.Time
	fields map[string]any
}

// StartHikvisionTerminal listens on a free loopback port. now returns the terminal's clock.
func StartHikvisionTerminal(password string, now func() time.Time) *HikvisionTerminal {
	terminal := &HikvisionTerminal{password: password, now: now, nonce: rand.Text()}
	terminal.server = httptest.NewServer(http.HandlerFunc(terminal.serveRequest))
	return terminal
}

// Address returns the terminal's IP address and port.
func (t *HikvisionTerminal) Address() string { return t.server.Listener.Addr().String() }

// Close stops the terminal.
func (t *HikvisionTerminal) Close() { t.server.Close() }

// AddPunch logs a recognised face.
func (t *HikvisionTerminal) AddPunch(punch Punch) {
	readerNumber := 1
	if punch.IsExit {
		readerNumber = 2
	}
	t.AddRow(punch.Time, map[string]any{"major": 5, "minor": 75, "employeeNoString": punch.UserID, "cardReaderNo": readerNumber})
}

// AddRow logs fields, to which it adds time and serialNo.
func (t *HikvisionTerminal) AddRow(at time.Time, fields map[string]any) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.lastSerialNo++
	fields["time"], fields["serialNo"] = at.Format(hikvisionTimeLayout), t.lastSerialNo
	t.rows = append(t.rows, hikvisionRow{time: at.Truncate(time.Second), fields: fields})
}

// ResetSerialNumbers restarts serialNo at 1 and keeps the log.
func (t *HikvisionTerminal) ResetSerialNumbers() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.lastSerialNo = 0
}

// SetDisconnected makes the terminal drop every connection.
func (t *HikvisionTerminal) SetDisconnected(isDisconnected bool) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.isDisconnected = isDisconnected
}

// CountFailedLogins returns the number of requests with a wrong password.
func (t *HikvisionTerminal) CountFailedLogins() int {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	return t.failedLoginCount
}

func (t *HikvisionTerminal) serveRequest(response http.ResponseWriter, request *http.Request) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.isDisconnected {
		panic(http.ErrAbortHandler)
	}
	if !t.authenticateRequest(response, request) {
		response.WriteHeader(http.StatusUnauthorized)
		return
	}
	switch request.Method + " " + request.URL.Path {
	case "GET /ISAPI/System/time":
		_, _ = fmt.Fprintf(response, `<?xml version="1.0" encoding="UTF-8"?><Time><localTime>%s</localTime></Time>`,
			t.now().Format(hikvisionTimeLayout))
	case "POST /ISAPI/AccessControl/AcsEvent":
		t.searchRows(response, request)
	default:
		http.NotFound(response, request)
	}
}

func (t *HikvisionTerminal) authenticateRequest(response http.ResponseWriter, request *http.Request) bool {
	parameters := map[string]string{}
	for _, match := range digestParameterPattern.FindAllStringSubmatch(request.Header.Get("Authorization"), -1) {
		parameters[match[1]] = match[2]
	}
	expected := hashDigest(hashDigest(HikvisionUsername, hikvisionRealm, t.password), t.nonce,
		parameters["nc"], parameters["cnonce"], "auth", hashDigest(request.Method, request.RequestURI))
	if parameters["response"] != expected {
		if parameters["nonce"] == t.nonce {
			t.failedLoginCount++
		}
		response.Header().Set("WWW-Authenticate", fmt.Sprintf(`Digest qop="auth", realm=%q, nonce=%q`, hikvisionRealm, t.nonce))
		return false
	}
	if t.nonceUseCount++; t.nonceUseCount > nonceUseLimit {
		t.nonce, t.nonceUseCount = rand.Text(), 0
		return false
	}
	return true
}

func hashDigest(parts ...string) string {
	return fmt.Sprintf("%x", md5.Sum([]byte(strings.Join(parts, ":"))))
}

func (t *HikvisionTerminal) searchRows(response http.ResponseWriter, request *http.Request) {
	var search struct {
		AcsEventCond struct {
			SearchID             string
			SearchResultPosition int
			MaxResults           int
			StartTime, EndTime   string
		}
	}
	decodeErr := json.NewDecoder(request.Body).Decode(&search)
	condition := search.AcsEventCond
	start, startErr := time.Parse(hikvisionTimeLayout, condition.StartTime)
	end, endErr := time.Parse(hikvisionTimeLayout, condition.EndTime)
	hasFraction := strings.Contains(condition.StartTime+condition.EndTime, ".")
	if decodeErr != nil || startErr != nil || endErr != nil || hasFraction || len(condition.SearchID) > 20 {
		http.Error(response, `{"statusCode":6,"subStatusCode":"badJsonContent"}`, http.StatusBadRequest)
		return
	}
	var matches []map[string]any
	for _, row := range t.rows {
		if !row.time.Before(start) && !row.time.After(end) {
			matches = append(matches, row.fields)
		}
	}
	remaining := matches[min(condition.SearchResultPosition, len(matches)):]
	rows := remaining[:min(len(remaining), condition.MaxResults, hikvisionPageSize)]
	page := map[string]any{"responseStatusStrg": "NO MATCH", "numOfMatches": len(rows), "totalMatches": len(matches)}
	if len(rows) > 0 {
		page["responseStatusStrg"], page["InfoList"] = "OK", rows
	}
	if len(rows) < len(remaining) {
		page["responseStatusStrg"] = "MORE"
	}
	_ = json.NewEncoder(response).Encode(map[string]any{"AcsEvent": page})
}
