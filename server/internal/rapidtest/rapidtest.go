// Package rapidtest runs property tests reproducibly.
package rapidtest

import (
	"flag"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// Check tests property on the same caseCount generated cases in every run. rapid reads its settings
// from process-wide flags, so t must not be parallel.
func Check(t *testing.T, caseCount int, property func(*rapid.T)) {
	t.Helper()
	require.NoError(t, flag.Set("rapid.seed", "1"))
	require.NoError(t, flag.Set("rapid.checks", strconv.Itoa(caseCount)))
	require.NoError(t, flag.Set("rapid.nofailfile", "true"))
	rapid.Check(t, property)
}
