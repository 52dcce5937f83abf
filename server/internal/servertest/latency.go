package servertest

import (
	"slices"
	"testing"
	"time"
)

// MeasureLatency runs operation as b's loop, and reports its 95th percentile beside the mean.
func MeasureLatency(b *testing.B, operation func()) {
	b.Helper()
	var durations []time.Duration
	for b.Loop() {
		startTime := time.Now()
		operation()
		durations = append(durations, time.Since(startTime))
	}
	slices.Sort(durations)
	b.ReportMetric(durations[len(durations)*95/100].Seconds()*1000, "p95-ms")
}
