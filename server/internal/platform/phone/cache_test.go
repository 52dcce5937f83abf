package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/platform/phone"
)

func TestCacheGivesTheUncachedResult(t *testing.T) {
	inputs := []phone.Input{
		{Text: "020 7946 0000", CountryCode: "GB"},
		{Text: "020 7946 0000", CountryCode: "DE"},
		{Text: "555", CountryCode: "US"},
		{Text: " ", CountryCode: "US"},
	}
	cache := phone.BuildCache(inputs)
	for _, input := range inputs {
		expectedNumber, expectedErr := phone.NormaliseOptional(&input.Text, input.CountryCode)

		number, err := cache.NormaliseOptional(&input.Text, input.CountryCode)

		assert.Equal(t, expectedNumber, number)
		assert.Equal(t, expectedErr, err)
	}
}
