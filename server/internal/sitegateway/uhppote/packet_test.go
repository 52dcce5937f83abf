package uhppote

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/sitegateway/device"
)

func buildSwipePacket() []byte {
	packet := make([]byte, packetSize)
	copy(packet, []byte{
		0x17, 0x20, 0, 0, 0x2d, 0x55, 0x39, 0x19, // Header and serial number.
		0x2a, 0x01, 0, 0, 1, 0, 3, 2, // Index 298, type, denied, door 3, out.
		0xa0, 0x7a, 0x99, 0x00, // Card 10058400.
		0x20, 0x27, 0x03, 0x14, 0x02, 0x30, 0x59, 5, // Time and reason.
	})
	return packet
}

func TestParseRecordReadsEveryField(t *testing.T) {
	t.Parallel()
	expectedTime, err := device.ParseWallTime("2006-01-02 15:04:05", "2027-03-14 02:30:59")
	require.NoError(t, err)

	parsed, err := parseRecord(buildSwipePacket())

	require.NoError(t, err)
	assert.Equal(t, record{Index: 298, DoorNumber: 3, Direction: 2, CardNumber: 10058400, WallTime: expectedTime, Reason: 5}, parsed)
}

func TestRecordOfAnUninitialisedClockIsKept(t *testing.T) {
	t.Parallel()
	packet := buildSwipePacket()
	copy(packet[20:27], []byte{0x20, 0, 0, 0, 0, 0, 0})

	parsed, err := parseRecord(packet)

	require.NoError(t, err)
	assert.Equal(t, unsetWallTime, parsed.WallTime)
}

func FuzzParseStatus(f *testing.F) {
	f.Add(buildSwipePacket())
	f.Add([]byte{0x17})
	f.Fuzz(func(t *testing.T, packet []byte) {
		parsed, err := parseStatus(packet)
		require.Equal(t, len(packet) == packetSize, err == nil)
		event, _ := parsed.Newest.classify()
		assert.Equal(t, event.Type == device.EventSwipe, event.Result != "" && event.CredentialValue != "")
	})
}
