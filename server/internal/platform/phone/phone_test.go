package phone_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/platform/phone"
)

func TestNormaliseReturnsE164(t *testing.T) {
	testCases := []struct{ text, countryCode, expected string }{
		{"(312) 555-0142", "US", "+13125550142"},
		{"1-312-555-0142", "US", "+13125550142"},
		{"07700 900123", "GB", "+447700900123"},
		{"0044 7700 900123", "DE", "+447700900123"},
		{"+44 (0)7700 900123", "US", "+447700900123"},
		{"+91 98765 43210", "", "+919876543210"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.text, func(t *testing.T) {
			actual, err := phone.Normalise(testCase.text, testCase.countryCode)

			require.NoError(t, err)
			require.Equal(t, testCase.expected, actual)
		})
	}
}

func TestFormatGroupsDigits(t *testing.T) {
	require.Equal(t, "+1 312-555-0142", phone.Format("+13125550142"))
}

func TestNormaliseNamesWhatIsWrong(t *testing.T) {
	testCases := []struct{ text, countryCode, expectedMessage string }{
		{"312 555 0142", "", "country code"},
		{"555-0142", "US", "area code"},
		{"unknown", "US", "area code"},
		{"312 555 0142 ext. 7", "US", "extension"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.text, func(t *testing.T) {
			_, err := phone.Normalise(testCase.text, testCase.countryCode)

			require.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}
