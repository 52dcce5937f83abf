package adms_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"lintel/server/internal/sitegateway/adms"
	"lintel/server/internal/sitegateway/device"
	"lintel/server/internal/sitegateway/devicetest"
)

const exportedRows = "       41\t2027-03-01 08:55:10\t7\t1\t15\t0\n      108\t2027-03-01 08:54:02\t7\t0\t1\t0\n"

func readExport(tb testing.TB, content string) ([]device.Event, []error) {
	sink := devicetest.NewSink(startTime)
	events, err := adms.ReadExport(strings.NewReader(content), buildTarget(tb, "America/Chicago"), sink)
	require.NoError(tb, err)
	return events, sink.Recorded().BadRecords
}

func TestExportedRowEqualsThePushedOne(t *testing.T) {
	t.Parallel()
	f := startChicagoFixture(t)
	f.sendRequest(http.MethodPost, uploadPath, pushedRow)

	events, _ := readExport(t, exportedRows)

	assert.Equal(t, f.sink.Recorded().Events[0], events[0])
}

func TestExportReadsTheSameAfterBeingSavedByAnEditor(t *testing.T) {
	t.Parallel()
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(exportedRows)
	require.NoError(t, err)
	expected, _ := readExport(t, exportedRows)

	for name, content := range map[string]string{
		"CRLF":             strings.ReplaceAll(exportedRows, "\n", "\r\n"),
		"UTF-8 BOM":        "\ufeff" + exportedRows,
		"UTF-16":           utf16,
		"blank rows":       "\n" + exportedRows + "\t\t\n",
		"no final newline": strings.TrimSuffix(exportedRows, "\n"),
	} {
		events, badRecords := readExport(t, content)
		assert.Equal(t, expected, events, name)
		assert.Empty(t, badRecords, name)
	}
}

func TestPeopleWhoPunchInOneSecondGetDifferentIdentities(t *testing.T) {
	t.Parallel()
	events, _ := readExport(t, "1\t2027-03-01 08:00:00\t1\t0\t1\t0\n2\t2027-03-01 08:00:00\t1\t0\t1\t0\n")

	assert.NotEqual(t, events[0].Sequence, events[1].Sequence)
}

func TestStateWithoutAMeaningGivesNoDirection(t *testing.T) {
	t.Parallel()
	events, _ := readExport(t, "5\t2027-03-01 08:00:00\t1\t255\t1\t0\n")

	assert.Empty(t, events[0].Direction)
}

func FuzzReadExport(f *testing.F) {
	f.Add(exportedRows)
	f.Add("\xff\xfeZZZZ\t2027-13-01 00:00:00\t90\t90\r")
	f.Fuzz(func(t *testing.T, content string) {
		const validRow = "99\t2027-03-01 08:00:00\t1\t0\t1\t0\n"

		events, _ := readExport(t, validRow+content+"\n"+validRow)

		require.GreaterOrEqual(t, len(events), 2)
		assert.Equal(t, events[0], events[len(events)-1])
	})
}
