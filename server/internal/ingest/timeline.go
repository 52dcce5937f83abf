package ingest

import (
	"slices"
	"sort"
	"time"
)

// timeline holds the values that something had over time, so that a late event can be judged against
// the state at its own time.
type timeline[Value any] []timedValue[Value]

type timedValue[Value any] struct {
	at    time.Time
	value Value
}

// addValue places value after any other that has the same time.
func (t *timeline[Value]) addValue(at time.Time, value Value) {
	*t = slices.Insert(*t, t.countUntil(at), timedValue[Value]{at: at, value: value})
}

// findLatest returns the last entry at or before the given time, or a zero entry.
func (t *timeline[Value]) findLatest(at time.Time) timedValue[Value] {
	count := t.countUntil(at)
	if count == 0 {
		return timedValue[Value]{}
	}
	return (*t)[count-1]
}

func (t *timeline[Value]) countUntil(at time.Time) int {
	return sort.Search(len(*t), func(index int) bool { return (*t)[index].at.After(at) })
}
