package adms

import (
	"errors"
	"fmt"
	"hash/fnv"
	"io"
	"regexp"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"lintel/server/internal/sitegateway/device"
)

const (
	// A pushed row is: user ID, time, state, verify mode, work code, and reserved columns.
	pushStateColumn = 2
	// An exported row is: user ID, time, machine number, state, verify mode, work code.
	exportStateColumn = 3

	// maxLogBytes is more than a million rows; terminals store a few hundred thousand.
	maxLogBytes = 64 << 20
)

var userIDPattern = regexp.MustCompile(`^[0-9A-Za-z_-]{1,64}$`)

// directionsByState has check-in/out, break out/in and overtime in/out. Terminals with the state
// keys turned off send 255.
var directionsByState = map[int]device.Direction{
	0: device.DirectionIn, 1: device.DirectionOut,
	2: device.DirectionOut, 3: device.DirectionIn,
	4: device.DirectionIn, 5: device.DirectionOut,
}

// ReadExport reads the attlog.dat that a terminal writes to a USB drive. Its events have the same
// identities as the pushed ones.
func ReadExport(file io.Reader, target device.Device, sink device.HistorySink) ([]device.Event, error) {
	text := transform.NewReader(file, unicode.BOMOverride(transform.Nop))
	return readPunches(text, exportStateColumn, target, sink)
}

// readPunches reports each row that it cannot parse to sink, and returns the others.
func readPunches(source io.Reader, stateColumn int, target device.Device, sink device.HistorySink) ([]device.Event, error) {
	content, err := io.ReadAll(io.LimitReader(source, maxLogBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read attendance log: %w", err)
	}
	if len(content) > maxLogBytes {
		return nil, fmt.Errorf("attendance log exceeds %d bytes", maxLogBytes)
	}
	now := sink.Now()
	var events []device.Event
	text := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(content))
	for lineIndex, line := range strings.Split(text, "\n") {
		if strings.TrimSpace(line) == "" {
			continue
		}
		event, err := parsePunch(line, stateColumn)
		if err != nil {
			sink.ReportBadRecord(fmt.Errorf("line %d: %w", lineIndex+1, err))
			continue
		}
		event.DoorID = target.Doors[0].ID
		event.At = event.WallTime.Resolve(target.Location, now)
		events = append(events, event)
	}
	return events, nil
}

// parsePunch quotes nothing in its errors, which are logged: a corrupt row can hold a card number.
func parsePunch(line string, stateColumn int) (device.Event, error) {
	columns := strings.Split(line, "\t")
	if len(columns) <= stateColumn {
		return device.Event{}, fmt.Errorf("expected at least %d tab-separated columns, got %d", stateColumn+1, len(columns))
	}
	userID := strings.TrimSpace(columns[0])
	if !userIDPattern.MatchString(userID) {
		return device.Event{}, errors.New("user ID must be letters and digits")
	}
	wallTime, err := device.ParseWallTime(time.DateTime, strings.TrimSpace(columns[1]))
	if err != nil {
		return device.Event{}, errors.New("time must be YYYY-MM-DD HH:MM:SS")
	}
	var direction device.Direction
	if stateText := strings.TrimSpace(columns[stateColumn]); stateText != "" {
		state, err := strconv.Atoi(stateText)
		if err != nil {
			return device.Event{}, errors.New("state must be an integer")
		}
		direction = directionsByState[state]
	}
	return device.Event{
		WallTime:  wallTime,
		Sequence:  hashUserID(userID),
		Type:      device.EventSwipe,
		Direction: direction,
		// The row names the user, not the finger, face or card that identified them.
		CredentialKind:  device.CredentialBiometric,
		CredentialValue: userID,
		Result:          device.ResultGranted,
	}, nil
}

// hashUserID replaces the record number, which these terminals lack. It has 52 bits, so that it
// is exact as a JSON number.
func hashUserID(userID string) int64 {
	hash := fnv.New64a()
	hash.Write([]byte(userID))
	return int64(hash.Sum64() & (1<<52 - 1))
}
