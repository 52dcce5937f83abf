package uhppote

import (
	"bytes"
	"context"
	"fmt"
	"net"
	"net/netip"
	"sync"
	"time"

	codec "github.com/uhppoted/uhppote-core/encoding/UTO311-L0x"
	"github.com/uhppoted/uhppote-core/messages"
	"github.com/uhppoted/uhppote-core/types"
)

const (
	replyTimeout = 500 * time.Millisecond
	attemptCount = 3
	// magicWord confirms the requests that change how a controller decides.
	magicWord = 0x55aaaa55
)

// client sends requests to one controller, by unicast only.
type client struct {
	address netip.AddrPort
	serial  types.SerialNumber
	// requestMutex is shared by the controller's clients: it handles one request at a time.
	requestMutex *sync.Mutex
}

func (c client) getStatus(ctx context.Context) (status, error) {
	reply, err := c.sendRequest(ctx, messages.GetStatusRequest{SerialNumber: c.serial})
	if err != nil {
		return status{}, err
	}
	return parseStatus(reply)
}

func (c client) getRecord(ctx context.Context, index uint32) (record, error) {
	reply, err := c.sendRequest(ctx, messages.GetEventRequest{SerialNumber: c.serial, Index: index})
	if err != nil {
		return record{}, err
	}
	return parseRecord(reply)
}

func (c client) setTime(ctx context.Context, localTime time.Time) error {
	_, err := c.sendRequest(ctx, messages.SetTimeRequest{SerialNumber: c.serial, DateTime: types.DateTime(localTime)})
	return err
}

func (c client) openDoor(ctx context.Context, doorNumber uint8) error {
	return c.sendCommand(ctx, messages.OpenDoorRequest{SerialNumber: c.serial, Door: doorNumber})
}

// takeControl makes the gateway the only source of grants. A controller that hears nothing for 30
// seconds falls back to its stored cards, where a revocation could not reach them, so it keeps none.
func (c client) takeControl(ctx context.Context) error {
	err := c.sendCommand(ctx, messages.SetPCControlRequest{SerialNumber: c.serial, MagicWord: magicWord, Enable: true})
	if err != nil {
		return err
	}
	err = c.sendCommand(ctx, messages.RecordSpecialEventsRequest{SerialNumber: c.serial, Enable: true})
	if err != nil {
		return err
	}
	reply, err := c.sendRequest(ctx, messages.GetCardsRequest{SerialNumber: c.serial})
	if err != nil {
		return err
	}
	var cards messages.GetCardsResponse
	if err := codec.Unmarshal(reply, &cards); err != nil {
		return fmt.Errorf("parse card count: %w", err)
	}
	if cards.Records == 0 {
		return nil
	}
	return c.sendCommand(ctx, messages.DeleteCardsRequest{SerialNumber: c.serial, MagicWord: magicWord})
}

// sendCommand sends a request whose reply is a success flag.
func (c client) sendCommand(ctx context.Context, request any) error {
	reply, err := c.sendRequest(ctx, request)
	if err != nil {
		return err
	}
	if reply[8] != 1 {
		return fmt.Errorf("controller %d refused %T", c.serial, request)
	}
	return nil
}

func (c client) sendRequest(ctx context.Context, request any) ([]byte, error) {
	packet, err := codec.Marshal(request)
	if err != nil {
		return nil, fmt.Errorf("encode %T: %w", request, err)
	}
	c.requestMutex.Lock()
	defer c.requestMutex.Unlock()
	for range attemptCount {
		if ctx.Err() != nil {
			return nil, ctx.Err()
		}
		var reply []byte
		if reply, err = c.exchangePackets(packet); err == nil {
			return reply, nil
		}
	}
	return nil, fmt.Errorf("send %T to %s: %w", request, c.address, err)
}

// exchangePackets uses a new socket, so that a late reply cannot answer a later request.
func (c client) exchangePackets(request []byte) ([]byte, error) {
	connection, err := net.DialUDP("udp", nil, net.UDPAddrFromAddrPort(c.address))
	if err != nil {
		return nil, err
	}
	defer connection.Close()
	if err := connection.SetDeadline(time.Now().Add(replyTimeout)); err != nil {
		return nil, err
	}
	if _, err := connection.Write(request); err != nil {
		return nil, err
	}
	reply := make([]byte, packetSize+1)
	byteCount, err := connection.Read(reply)
	if err != nil {
		return nil, err
	}
	if byteCount != packetSize || reply[1] != request[1] || !bytes.Equal(reply[4:8], request[4:8]) {
		return nil, fmt.Errorf("reply of %d bytes does not match function 0x%02x and serial %d", byteCount, request[1], c.serial)
	}
	return reply[:packetSize], nil
}
