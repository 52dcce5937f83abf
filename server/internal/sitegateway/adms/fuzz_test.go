package adms

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzParsePushedPunch(f *testing.F) {
	f.Add("41\t2027-03-01 08:55:10\t1\t15\t\t0\t0\t")
	f.Add("\t\t")
	f.Fuzz(func(t *testing.T, line string) {
		if event, err := parsePunch(line, pushStateColumn); err == nil {
			assert.Contains(t, line, event.CredentialValue)
			assert.NotEmpty(t, event.CredentialValue)
			assert.GreaterOrEqual(t, event.Sequence, int64(0))
		}
	})
}

func FuzzParseCommandResult(f *testing.F) {
	f.Add("ID=7&Return=-1004&CMD=DATA")
	f.Add("ID=%zz;Return")
	f.Fuzz(func(t *testing.T, line string) {
		if commandID, _, isResult := parseCommandResult(line); isResult {
			assert.Positive(t, commandID)
		}
	})
}
