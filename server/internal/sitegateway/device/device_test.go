package device_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/sitegateway/device"
)

func TestResolveWallTime(t *testing.T) {
	cases := []struct{ name, zone, wallTime, now, expected string }{
		{"ordinary time", "America/Chicago", "2027-03-01 09:00:00", "2027-06-01T00:00:00Z", "2027-03-01T15:00:00Z"},
		{"after clocks go forward", "America/Chicago", "2027-03-14 03:30:00", "2027-06-01T00:00:00Z", "2027-03-14T08:30:00Z"},
		{"skipped hour keeps the old offset", "America/Chicago", "2027-03-14 02:30:00", "2027-06-01T00:00:00Z", "2027-03-14T08:30:00Z"},
		{"repeated hour, read in its first pass", "America/Chicago", "2027-11-07 01:30:00", "2027-11-07T06:30:02Z", "2027-11-07T06:30:00Z"},
		{"repeated hour, read in its second pass", "America/Chicago", "2027-11-07 01:30:00", "2027-11-07T07:30:02Z", "2027-11-07T07:30:00Z"},
		{"repeated hour east of UTC, read later", "Europe/Berlin", "2027-10-31 02:30:00", "2027-12-01T00:00:00Z", "2027-10-31T00:30:00Z"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			location, err := time.LoadLocation(testCase.zone)
			require.NoError(t, err)
			wallTime, err := device.ParseWallTime(time.DateTime, testCase.wallTime)
			require.NoError(t, err)
			now, err := time.Parse(time.RFC3339, testCase.now)
			require.NoError(t, err)

			assert.Equal(t, testCase.expected, wallTime.Resolve(location, now).UTC().Format(time.RFC3339))
		})
	}
}

func TestParseAddressAddsTheDefaultPort(t *testing.T) {
	address, err := device.ParseAddress("192.168.1.20", 60000)

	require.NoError(t, err)
	assert.Equal(t, "192.168.1.20:60000", address.String())
}

func TestParseAddressRefusesAnythingButOneDevice(t *testing.T) {
	for _, address := range []string{"", "reader.local", "http://10.0.0.5", "255.255.255.255", "0.0.0.0", "224.0.0.1", "169.254.0.9"} {
		_, err := device.ParseAddress(address, 80)
		assert.ErrorIs(t, err, device.FaultMisconfigured, address)
	}
}
