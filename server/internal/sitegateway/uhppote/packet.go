package uhppote

import (
	"encoding/binary"
	"encoding/hex"
	"fmt"
	"strconv"

	"lintel/server/internal/sitegateway/device"
)

// The two replies that carry timestamps are parsed here because uhppote-core parses them in the
// host's time zone, which shifts a controller's wall time during the host's daylight-saving gap.

const (
	packetSize = 64

	oldestRecordIndex     = 0
	recordTypeOverwritten = 0xff
	directionOut          = 2
	fireInputMask         = 0x02

	reasonSwipeGranted = 1
	reasonAntiPassback = 8
	reasonInterlock    = 12
	reasonLastSwipe    = 18
	reasonExitButton   = 20
	reasonDoorOpened   = 23
	reasonDoorClosed   = 24
	reasonFire         = 39

	// unsetWallTime, 2000-01-01 00:00:00, replaces the invalid dates of an uninitialised clock.
	// The server keeps and flags such events.
	unsetWallTime device.WallTime = 946684800
)

// record is one entry of a controller's log. Index is 0 if the entry is absent or overwritten.
type record struct {
	Index      uint32
	IsGranted  bool
	DoorNumber uint8
	Direction  uint8
	CardNumber uint32
	WallTime   device.WallTime
	Reason     uint8
}

type status struct {
	Newest       record
	WallTime     device.WallTime
	IsFireActive bool
}

func parseRecord(packet []byte) (record, error) {
	if len(packet) != packetSize {
		return record{}, fmt.Errorf("packet must have %d bytes, got %d", packetSize, len(packet))
	}
	if packet[12] == recordTypeOverwritten {
		return record{}, nil
	}
	return record{
		Index:      binary.LittleEndian.Uint32(packet[8:12]),
		IsGranted:  packet[13] == 1,
		DoorNumber: packet[14],
		Direction:  packet[15],
		CardNumber: binary.LittleEndian.Uint32(packet[16:20]),
		WallTime:   parseBCDTime(packet[20:27]),
		Reason:     packet[27],
	}, nil
}

func parseStatus(packet []byte) (status, error) {
	newest, err := parseRecord(packet)
	if err != nil {
		return status{}, err
	}
	const century = 0x20
	clock := []byte{century, packet[51], packet[52], packet[53], packet[37], packet[38], packet[39]}
	return status{
		Newest:       newest,
		WallTime:     parseBCDTime(clock),
		IsFireActive: packet[50]&fireInputMask != 0,
	}, nil
}

func parseBCDTime(digits []byte) device.WallTime {
	wallTime, err := device.ParseWallTime("20060102150405", hex.EncodeToString(digits))
	if err != nil {
		return unsetWallTime
	}
	return wallTime
}

// classify returns the record's event without DoorID and At, or false if Lintel has no use for it.
// Held and forced records are dropped because the server derives both from the door sensor.
func (r record) classify() (device.Event, bool) {
	event := device.Event{WallTime: r.WallTime, Sequence: int64(r.Index)}
	switch {
	case r.Reason >= reasonSwipeGranted && r.Reason <= reasonLastSwipe:
		event.Type = device.EventSwipe
		event.Direction = device.DirectionIn
		if r.Direction == directionOut {
			event.Direction = device.DirectionOut
		}
		event.CredentialKind = device.CredentialCard
		event.CredentialValue = strconv.FormatUint(uint64(r.CardNumber), 10)
		event.Result = r.classifyResult()
	case r.Reason == reasonExitButton:
		event.Type = device.EventExitRequest
	case r.Reason == reasonDoorOpened:
		event.Type = device.EventDoorOpened
	case r.Reason == reasonDoorClosed:
		event.Type = device.EventDoorClosed
	case r.Reason == reasonFire:
		event.Type = device.EventFire
	default:
		return device.Event{}, false
	}
	return event, true
}

func (r record) classifyResult() device.Result {
	switch {
	case r.IsGranted:
		return device.ResultGranted
	case r.Reason == reasonAntiPassback:
		return device.ResultDeniedAntipassback
	case r.Reason == reasonInterlock:
		return device.ResultDeniedInterlock
	default:
		return device.ResultDeniedRestricted
	}
}
