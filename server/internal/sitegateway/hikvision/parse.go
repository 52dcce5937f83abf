package hikvision

import (
	"encoding/json"
	"encoding/xml"
	"errors"
	"fmt"
	"slices"
	"time"

	"lintel/server/internal/sitegateway/device"
)

const (
	majorAlarm     = 1
	majorOperation = 3
	majorEvent     = 5
)

type eventCode struct{ major, minor int }

var eventTypesByCode = map[eventCode]device.EventType{
	{majorEvent, 23}:       device.EventExitRequest,
	{majorEvent, 25}:       device.EventDoorOpened,
	{majorEvent, 26}:       device.EventDoorClosed,
	{majorEvent, 27}:       device.EventDoorOpened,  // Forced; the server raises the alarm.
	{majorOperation, 1024}: device.EventExitRequest, // Released from Hikvision's own software.
	{majorAlarm, 1028}:     device.EventTamper,      // The terminal.
	{majorAlarm, 1030}:     device.EventTamper,      // An attached reader.
	{majorAlarm, 1045}:     device.EventFire,        // Input shorted.
	{majorAlarm, 1046}:     device.EventFire,        // Input open.
}

// minorsByResult lists the authentication outcomes of majorEvent, for every combination of card,
// fingerprint, face, iris, code and password.
var minorsByResult = map[device.Result][]int{
	device.ResultGranted:            {1, 2, 16, 38, 40, 43, 46, 54, 57, 60, 63, 66, 69, 72, 75, 77, 101, 105, 153, 156, 159, 179, 181, 190},
	device.ResultDeniedRestricted:   {3, 6, 7, 8, 39, 61, 76, 104, 113, 151, 155},
	device.ResultUnknownCredential:  {9},
	device.ResultDeniedAntipassback: {10},
	device.ResultDeniedInterlock:    {11},
}

var directionsByAttendanceStatus = map[string]device.Direction{
	"checkIn": device.DirectionIn, "checkOut": device.DirectionOut,
	"breakIn": device.DirectionIn, "breakOut": device.DirectionOut,
	"overtimeIn": device.DirectionIn, "overtimeOut": device.DirectionOut,
}

// row omits the name and the picture's address, which are never read.
type row struct {
	Major            int    `json:"major"`
	Minor            int    `json:"minor"`
	Time             string `json:"time"`
	SerialNo         uint32 `json:"serialNo"`
	EmployeeNo       string `json:"employeeNoString"`
	CardNo           string `json:"cardNo"`
	CardReaderNo     int    `json:"cardReaderNo"`
	AttendanceStatus string `json:"attendanceStatus"`
}

func parseTime(body []byte) (time.Time, error) {
	var document struct {
		LocalTime string `xml:"localTime"`
	}
	if err := xml.Unmarshal(body, &document); err != nil {
		return time.Time{}, fmt.Errorf("parse time document: %w", err)
	}
	// With time.Parse, an offset equal to the host's would bring the host's daylight-saving rules.
	return time.ParseInLocation(time.RFC3339, document.LocalTime, time.UTC)
}

// parsePage leaves the rows encoded, so that a malformed row does not fail its page.
func parsePage(body []byte) (rows []json.RawMessage, hasMore bool, err error) {
	var document struct {
		AcsEvent struct {
			Status   string            `json:"responseStatusStrg"`
			InfoList []json.RawMessage `json:"InfoList"`
		} `json:"AcsEvent"`
	}
	if err := json.Unmarshal(body, &document); err != nil {
		return nil, false, fmt.Errorf("parse event page: %w", err)
	}
	switch page := document.AcsEvent; {
	case page.Status == "OK" || page.Status == "NO MATCH":
		return page.InfoList, false, nil
	case page.Status == "MORE" && len(page.InfoList) > 0:
		return page.InfoList, true, nil
	default:
		return nil, false, fmt.Errorf("event page has responseStatusStrg %.20q and %d rows", page.Status, len(page.InfoList))
	}
}

// parseRow returns an event without DoorID and At. Its Type is empty if Lintel has no use for it.
func parseRow(encoded []byte) (device.Event, error) {
	var record row
	if err := json.Unmarshal(encoded, &record); err != nil {
		return device.Event{}, fmt.Errorf("parse event row: %w", err)
	}
	event := record.classify()
	if event.Type == "" {
		return device.Event{}, nil
	}
	if record.SerialNo == 0 {
		return device.Event{}, errors.New("event row has no serialNo")
	}
	wallTime, err := device.ParseWallTime(time.RFC3339, record.Time)
	if err != nil {
		return device.Event{}, fmt.Errorf("event row serialNo=%d has invalid time %.30q", record.SerialNo, record.Time)
	}
	event.WallTime, event.Sequence = wallTime, int64(record.SerialNo)
	return event, nil
}

func (r row) classify() device.Event {
	result := r.classifyResult()
	swipe := device.Event{Type: device.EventSwipe, Direction: r.classifyDirection(), Result: result}
	switch {
	case result == "":
		return device.Event{Type: eventTypesByCode[eventCode{r.Major, r.Minor}]}
	case r.EmployeeNo != "":
		swipe.CredentialKind, swipe.CredentialValue = device.CredentialBiometric, r.EmployeeNo
		return swipe
	case r.CardNo != "":
		swipe.CredentialKind, swipe.CredentialValue = device.CredentialCard, r.CardNo
		return swipe
	case result == device.ResultGranted:
		// An anonymous release still explains the opening that follows.
		return device.Event{Type: device.EventExitRequest}
	default:
		return device.Event{}
	}
}

func (r row) classifyResult() device.Result {
	for result, minors := range minorsByResult {
		if r.Major == majorEvent && slices.Contains(minors, r.Minor) {
			return result
		}
	}
	return ""
}

// classifyDirection prefers the key that the person pressed. Reader 2 is the attached exit reader.
func (r row) classifyDirection() device.Direction {
	if direction, isKnown := directionsByAttendanceStatus[r.AttendanceStatus]; isKnown {
		return direction
	}
	if r.CardReaderNo == 2 {
		return device.DirectionOut
	}
	return device.DirectionIn
}
