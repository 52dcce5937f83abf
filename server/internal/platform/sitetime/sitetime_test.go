package sitetime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/platform/sitetime"
)

func TestDayStartsAtTheTransitionWhenClocksSkipMidnight(t *testing.T) {
	location, err := sitetime.LoadLocation("America/Santiago")
	require.NoError(t, err)

	start := sitetime.GetDayStart(time.Date(2024, time.September, 8, 0, 0, 0, 0, time.UTC), location)

	assert.Equal(t, "2024-09-08T01:00:00-03:00", start.Format(time.RFC3339))
}
