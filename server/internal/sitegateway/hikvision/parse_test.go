package hikvision

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/sitegateway/device"
)

func TestClassifyRow(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		row      row
		expected device.Event
	}{
		"face with the check-out key": {
			row{Major: 5, Minor: 75, EmployeeNo: "41", CardReaderNo: 1, AttendanceStatus: "checkOut"},
			device.Event{Type: "swipe", Direction: "out", CredentialKind: "biometric", CredentialValue: "41", Result: "granted"},
		},
		"unknown card at the exit reader": {
			row{Major: 5, Minor: 9, CardNo: "0012345", CardReaderNo: 2},
			device.Event{Type: "swipe", Direction: "out", CredentialKind: "card", CredentialValue: "0012345", Result: "unknownCredential"},
		},
		"grant to nobody":   {row{Major: 5, Minor: 181}, device.Event{Type: "exitRequest"}},
		"unrecognised face": {row{Major: 5, Minor: 76}, device.Event{}},
		"tamper":            {row{Major: 1, Minor: 1028}, device.Event{Type: "tamper"}},
		"clock adjustment":  {row{Major: 3, Minor: 1029}, device.Event{}},
	}
	for name, testCase := range cases {
		assert.Equal(t, testCase.expected, testCase.row.classify(), name)
	}
}

func FuzzParsePage(f *testing.F) {
	f.Add([]byte(`{"AcsEvent":{"responseStatusStrg":"MORE","InfoList":[{"major":5,"minor":75,"serialNo":9,"employeeNoString":"41","time":"2027-07-01T09:00:00+03:00"}]}}`))
	f.Add([]byte(`{"AcsEvent":{"responseStatusStrg":"MORE"}}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		rows, hasMore, _ := parsePage(body)
		assert.False(t, hasMore && len(rows) == 0, "paging would never end")
		for _, encoded := range rows {
			if event, _ := parseRow(encoded); event.Type == device.EventSwipe {
				assert.NotEmpty(t, event.CredentialValue)
			}
		}
	})
}

func FuzzParseTime(f *testing.F) {
	f.Add([]byte(`<Time><localTime>2027-07-01T09:00:00+03:00</localTime></Time>`))
	f.Fuzz(func(t *testing.T, body []byte) {
		if parsed, err := parseTime(body); err == nil {
			assert.Equal(t, parsed.Unix(), device.NewWallTime(parsed).In(parsed.Location()).Unix())
		}
	})
}
