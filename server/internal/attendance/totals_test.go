package attendance

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"lintel/server/internal/api"
)

func TestAddTotalsCoversEveryField(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		addend := rapid.Make[api.AttendanceTotals]().Draw(t, "addend")
		var sum api.AttendanceTotals

		addTotals(&sum, addend)

		assert.Equal(t, addend, sum)
	})
}
