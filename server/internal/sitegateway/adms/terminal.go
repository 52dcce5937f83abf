package adms

import (
	"context"
	"fmt"
	"io"
	"net/netip"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"lintel/server/internal/sitegateway/device"
)

const (
	// reconnectGap is the interval between polls beyond which a terminal counts as reconnected.
	reconnectGap = time.Minute
	// queryOverlap widens a query at both ends, for a terminal whose clock was wrong.
	queryOverlap = 24 * time.Hour
	// cursorSaveInterval is how often the cursor of a connected terminal advances.
	cursorSaveInterval = time.Hour

	maxCommandResultBytes = 64 << 10
)

// stampPattern keeps line breaks, which would inject options, out of the handshake.
var stampPattern = regexp.MustCompile(`^[0-9T:-]{1,32}$`)

type cursor struct {
	// Stamp is the terminal's own marker. "0" makes it upload its whole log.
	Stamp string `json:"stamp"`
	// CompleteUntil is the time up to which no record is missing.
	CompleteUntil time.Time `json:"completeUntil"`
}

// terminal is the state of one approved terminal.
type terminal struct {
	target      device.Device
	address     netip.Addr
	sink        device.Sink
	recordCount atomic.Int64

	mutex        sync.Mutex
	cursor       cursor
	lastPolledAt time.Time
	// timeZone is the value sent in the last handshake.
	timeZone       string
	lastCommandID  int64
	queuedCommands []string
	// catchUpCommandID is the query for missed records until it has succeeded, then 0.
	catchUpCommandID int64
	returnCodes      map[int64]chan<- int
}

func newTerminal(target device.Device, sink device.Sink) (*terminal, error) {
	address, err := device.ParseAddress(target.Address, 0)
	if err != nil {
		return nil, err
	}
	approved := &terminal{
		target:  target,
		address: address.Addr().Unmap(),
		sink:    sink,
		cursor:  cursor{Stamp: "0", CompleteUntil: target.HistoryStart},
		// Results of commands from before a restart must not match new commands.
		lastCommandID: sink.Now().Unix() % 1_000_000_000,
		returnCodes:   map[int64]chan<- int{},
	}
	return approved, sink.LoadCursor(&approved.cursor)
}

// startSession answers the handshake.
func (t *terminal) startSession() string {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.lastPolledAt = time.Time{}
	t.timeZone = formatTimeZone(t.sink.Now().In(t.target.Location))
	return strings.Join([]string{
		"GET OPTION FROM: " + t.target.ID,
		"ATTLOGStamp=" + t.cursor.Stamp,
		"Stamp=" + t.cursor.Stamp,
		"OPERLOGStamp=9999",
		"OpStamp=9999",
		"ErrorDelay=30",
		"Delay=5",
		"TransInterval=1",
		"TransFlag=TransData AttLog",
		"TimeZone=" + t.timeZone,
		"Realtime=1",
		"Encrypt=0",
	}, "\n")
}

func (t *terminal) storePunches(ctx context.Context, body io.Reader, stamp string) (string, error) {
	events, err := readPunches(body, pushStateColumn, t.target, t.sink)
	if err != nil {
		return "", err
	}
	t.mutex.Lock()
	defer t.mutex.Unlock()
	next := t.cursor
	if stampPattern.MatchString(stamp) {
		next.Stamp = stamp
	}
	if err := t.sink.StoreEvents(ctx, events, next); err != nil {
		return "", err
	}
	t.cursor = next
	t.recordCount.Add(int64(len(events)))
	return "OK:" + strconv.Itoa(len(events)), nil
}

// takeCommands answers a poll.
func (t *terminal) takeCommands(ctx context.Context) (string, error) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	now := t.sink.Now()
	if timeZone := formatTimeZone(now.In(t.target.Location)); timeZone != t.timeZone {
		t.timeZone = timeZone
		t.queueCommand("CHECK") // Repeats the handshake, which carries the UTC offset.
	}
	if now.Sub(t.lastPolledAt) > reconnectGap {
		t.catchUpCommandID = t.queueQuery(t.cursor.CompleteUntil.Add(-queryOverlap))
	}
	t.lastPolledAt = now

	if t.catchUpCommandID == 0 && now.Sub(t.cursor.CompleteUntil) > cursorSaveInterval {
		if err := t.advanceCursor(ctx); err != nil {
			return "", err
		}
	}
	if len(t.queuedCommands) == 0 {
		return "OK", nil
	}
	reply := strings.Join(t.queuedCommands, "")
	t.queuedCommands = nil
	return reply, nil
}

// completeCommands reads lines such as "ID=7&Return=0&CMD=DATA". A negative Return is an error.
func (t *terminal) completeCommands(ctx context.Context, body io.Reader) error {
	content, err := io.ReadAll(io.LimitReader(body, maxCommandResultBytes))
	if err != nil {
		return fmt.Errorf("read command results: %w", err)
	}
	t.mutex.Lock()
	defer t.mutex.Unlock()
	for line := range strings.Lines(string(content)) {
		commandID, returnCode, isResult := parseCommandResult(line)
		if !isResult {
			continue
		}
		if receiver, isAwaited := t.returnCodes[commandID]; isAwaited {
			delete(t.returnCodes, commandID)
			receiver <- returnCode
		}
		if commandID == t.catchUpCommandID && returnCode >= 0 {
			t.catchUpCommandID = 0
			if err := t.advanceCursor(ctx); err != nil {
				return err
			}
		}
	}
	return nil
}

// requestHistory returns a channel that receives the query's return code.
func (t *terminal) requestHistory(start time.Time) <-chan int {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	returnCode := make(chan int, 1)
	t.returnCodes[t.queueQuery(start)] = returnCode
	return returnCode
}

func (t *terminal) advanceCursor(ctx context.Context) error {
	t.cursor.CompleteUntil = t.sink.Now()
	return t.sink.StoreEvents(ctx, nil, t.cursor)
}

func (t *terminal) queueQuery(start time.Time) int64 {
	end := t.sink.Now().Add(queryOverlap)
	return t.queueCommand(fmt.Sprintf("DATA QUERY ATTLOG StartTime=%s\tEndTime=%s",
		start.In(t.target.Location).Format(time.DateTime), end.In(t.target.Location).Format(time.DateTime)))
}

// queueCommand must never be given users' text: a line break in it would start another command.
func (t *terminal) queueCommand(command string) int64 {
	t.lastCommandID++
	t.queuedCommands = append(t.queuedCommands, fmt.Sprintf("C:%d:%s\n", t.lastCommandID, command))
	return t.lastCommandID
}

func parseCommandResult(line string) (commandID int64, returnCode int, isResult bool) {
	// ParseQuery returns the valid pairs of a partly malformed line.
	values, _ := url.ParseQuery(strings.TrimSpace(line))
	commandID, idErr := strconv.ParseInt(values.Get("ID"), 10, 64)
	returnCode, returnErr := strconv.Atoi(values.Get("Return"))
	return commandID, returnCode, idErr == nil && returnErr == nil && commandID > 0
}

// formatTimeZone returns the UTC offset in hours if it is whole and within ±11, else in minutes.
func formatTimeZone(localTime time.Time) string {
	_, offsetSec := localTime.Zone()
	if offsetHours := offsetSec / 3600; offsetSec%3600 == 0 && offsetHours > -12 && offsetHours < 12 {
		return strconv.Itoa(offsetHours)
	}
	return strconv.Itoa(offsetSec / 60)
}
