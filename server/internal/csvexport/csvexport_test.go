package csvexport_test

import (
	"encoding/csv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/csvexport"
)

func writeFile(t *testing.T, cell csvexport.Cell) string {
	t.Helper()
	var output strings.Builder
	writer, err := csvexport.NewWriter(&output, "Row", "Value")
	require.NoError(t, err)
	require.NoError(t, writer.WriteRow(csvexport.Integer(1), cell))
	require.NoError(t, writer.Flush())
	return output.String()
}

func encodeCell(t *testing.T, cell csvexport.Cell) string {
	t.Helper()
	records, err := csv.NewReader(strings.NewReader(writeFile(t, cell))).ReadAll()
	require.NoError(t, err)
	return records[1][1]
}

func TestFileHasByteOrderMarkAndCRLF(t *testing.T) {
	assert.Equal(t, "\uFEFFRow,Value\r\n1,Zoë\r\n", writeFile(t, csvexport.Text("Zoë")))
}

func TestOrdinaryTextIsUnchanged(t *testing.T) {
	for _, value := range []string{"", "E-007", "1042", "0", "O'Neil, \"Pat\"", "two\nlines", "山田 太郎", "May Chen", "3rd floor"} {
		assert.Equal(t, value, encodeCell(t, csvexport.Text(value)))
	}
}

func TestFormulaTextIsEscaped(t *testing.T) {
	for _, value := range []string{"=1+1", "+1+1", "-2+3", "@SUM(A1)", " =1+1", "\t=1+1", "\u200B=1+1", "＝1+1"} {
		assert.Equal(t, "'"+value, encodeCell(t, csvexport.Text(value)))
	}
}

func TestConvertibleTextKeepsItsDigits(t *testing.T) {
	for _, value := range []string{"007", "123456789012", "12345678901234567890", "12E3", "1.10", "3-14", "MAR01", "+13125550100"} {
		assert.Equal(t, "\t"+value, encodeCell(t, csvexport.Text(value)))
	}
}

func TestNumbersStayNumbers(t *testing.T) {
	assert.Equal(t, "-15", encodeCell(t, csvexport.Integer(-15)))
	assert.Equal(t, "-0.50", encodeCell(t, csvexport.Decimal(-0.5, 2)))
}

func TestTimestampIsWallClockTime(t *testing.T) {
	at := time.Date(2027, 3, 1, 15, 25, 0, 0, time.UTC)

	assert.Equal(t, "2027-03-01 09:25:00", encodeCell(t, csvexport.Timestamp(&at, time.FixedZone("CST", -6*3600))))
}

func TestUnescapeTextRemovesOnlyTheFormulaEscape(t *testing.T) {
	assert.Equal(t, "=1+1", csvexport.UnescapeText("'=1+1"))
	assert.Equal(t, "'t Hooft", csvexport.UnescapeText("'t Hooft"))
}

func TestContentDispositionEncodesTheFileName(t *testing.T) {
	assert.Equal(t, "attachment; filename*=utf-8''a%0D%0Ab.csv", csvexport.FormatContentDisposition("a\r\nb.csv"))
}
