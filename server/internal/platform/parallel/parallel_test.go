package parallel_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/platform/parallel"
)

func TestMapReturnsTheSequentialResults(t *testing.T) {
	for _, inputCount := range []int{0, 1, 1001} {
		inputs, expected := make([]int, inputCount), make([]string, inputCount)
		for index := range inputs {
			inputs[index], expected[index] = index, strconv.Itoa(index)
		}

		assert.Equal(t, expected, parallel.Map(inputs, strconv.Itoa))
	}
}

func TestMapPanicsInTheCallingGoroutine(t *testing.T) {
	assert.Panics(t, func() {
		parallel.Map([]int{1, 0, 0}, func(divisor int) int { return 1 / divisor })
	})
}
