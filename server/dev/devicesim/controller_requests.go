package devicesim

import (
	"time"

	"github.com/uhppoted/uhppote-core/messages"
	"github.com/uhppoted/uhppote-core/types"
)

const (
	magicWord              = 0x55aaaa55
	remoteUnlockCardNumber = 3922570474
)

// handleRequest returns nil for no reply.
func (c *Controller) handleRequest(request any) any {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isDisconnected {
		return nil
	}
	switch request := request.(type) {
	case *messages.GetStatusRequest:
		c.statusRequestCount++
		return c.buildStatus()
	case *messages.GetEventRequest:
		return c.buildEvent(int(request.Index))
	case *messages.OpenDoorRequest:
		c.unlockCounts[request.Door]++
		c.appendRecord(ControllerRecord{Reason: ReasonRemoteUnlock, DoorNumber: request.Door, CardNumber: remoteUnlockCardNumber})
		return messages.OpenDoorResponse{SerialNumber: c.serial, Succeeded: true}
	case *messages.SetPCControlRequest:
		c.isPCControlled = request.Enable && request.MagicWord == magicWord
		return messages.SetPCControlResponse{SerialNumber: c.serial, Succeeded: request.MagicWord == magicWord}
	case *messages.RecordSpecialEventsRequest:
		return messages.RecordSpecialEventsResponse{SerialNumber: c.serial, Succeeded: true}
	case *messages.GetCardsRequest:
		return messages.GetCardsResponse{SerialNumber: c.serial, Records: uint32(len(c.storedCards))}
	case *messages.DeleteCardsRequest:
		if request.MagicWord == magicWord {
			clear(c.storedCards)
		}
		return messages.DeleteCardsResponse{SerialNumber: c.serial, Succeeded: request.MagicWord == magicWord}
	case *messages.SetTimeRequest:
		now, wall := c.now(), time.Time(request.DateTime)
		c.clockOffset = time.Date(wall.Year(), wall.Month(), wall.Day(), wall.Hour(), wall.Minute(), wall.Second(), 0, now.Location()).Sub(now)
		return messages.SetTimeResponse{SerialNumber: c.serial, DateTime: request.DateTime}
	default:
		return nil
	}
}

func (c *Controller) buildEvent(index int) messages.GetEventResponse {
	if index == 0 {
		index = c.overwrittenSize + 1
	}
	if index > len(c.records) {
		return messages.GetEventResponse{SerialNumber: c.serial}
	}
	if index <= c.overwrittenSize {
		return messages.GetEventResponse{SerialNumber: c.serial, Type: 0xff}
	}
	record := c.records[index-1]
	event := messages.GetEventResponse{
		SerialNumber: c.serial,
		Index:        uint32(index),
		Type:         1,
		Granted:      record.Reason == ReasonGranted || record.Reason > ReasonDenied,
		Door:         record.DoorNumber,
		Direction:    1,
		CardNumber:   record.CardNumber,
		Timestamp:    types.DateTime(record.Time),
		Reason:       record.Reason,
	}
	if record.Reason > ReasonDenied {
		event.Type = 2
	}
	if record.IsExit {
		event.Direction = 2
	}
	return event
}

func (c *Controller) buildStatus() messages.GetStatusResponse {
	newest, now := c.buildEvent(len(c.records)), c.now().Add(c.clockOffset)
	status := messages.GetStatusResponse{
		SerialNumber: c.serial,
		EventIndex:   newest.Index,
		EventType:    newest.Type,
		Granted:      newest.Granted,
		Door:         newest.Door,
		Direction:    newest.Direction,
		CardNumber:   newest.CardNumber,
		Timestamp:    newest.Timestamp,
		Reason:       newest.Reason,
		SystemDate:   types.SystemDate(now),
		SystemTime:   types.SystemTime(now),
	}
	if c.isFireActive {
		status.InputState = 0x02
	}
	return status
}
