package imports_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

const (
	cleanHeader = "employeeCode,fullName,siteName,cardNumber\n"
	cleanRows   = "007,Zoë Müller,Riverside HQ,00012345\n1042,\"Doyle, Chris\",Riverside HQ,12345678901234567890\n"
	cleanFile   = cleanHeader + cleanRows
)

func replaceSeparator(separator string) string {
	return strings.NewReplacer(", ", ", ", ",", separator).Replace(cleanFile)
}

func encodeText(t *testing.T, target encoding.Encoding, text string) string {
	encoded, err := target.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestEveryFileFormGivesTheCleanResult(t *testing.T) {
	server := servertest.NewServer(t)
	for name, content := range map[string]string{
		"clean":                  cleanFile,
		"semicolons":             replaceSeparator(";"),
		"tabs":                   replaceSeparator("\t"),
		"space after separator":  replaceSeparator(", "),
		"sep line":               "sep=;\r\n" + replaceSeparator(";"),
		"CRLF":                   strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                     strings.ReplaceAll(cleanFile, "\n", "\r"),
		"mixed line endings":     strings.Replace(cleanFile, "\n", "\r", 1),
		"no final line ending":   strings.TrimSpace(cleanFile),
		"UTF-8 BOM":              "\uFEFF" + cleanFile,
		"UTF-16LE":               encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), replaceSeparator("\t")),
		"UTF-16BE":               encodeText(t, unicode.UTF16(unicode.BigEndian, unicode.UseBOM), cleanFile),
		"decomposed accents":     norm.NFD.String(cleanFile),
		"title rows":             "Staff, contractors, interns, and others\nSite;All;Shift;All\n\n" + replaceSeparator(";"),
		"header case and spaces": " EMPLOYEE CODE ,full_name,Site-Name,card  number\n" + cleanRows,
		"header synonyms":        "Staff No.,Name,Location,Badge #\n" + cleanRows,
		"site case and spaces":   strings.ReplaceAll(cleanFile, "Riverside HQ", " riverside\u00A0 hq "),
		"trailing empty columns": strings.ReplaceAll(cleanFile, "\n", strings.Repeat(",", 300)+"\n"),
		"blank rows":             cleanHeader + "\n  \n,,,\n" + cleanRows + ",,,\n\n",
		"repeated header":        cleanFile + "\uFEFF" + cleanHeader,
		"line break in a cell":   strings.Replace(cleanFile, "Zoë Müller", "\"Zoë\r\nMüller\"", 1),
		"text formula":           strings.Replace(cleanFile, "007", `="007"`, 1),
	} {
		t.Run(name, func(t *testing.T) {
			org := createOrganisation(server)

			job := commitJob(org, previewPeople(org, content))

			require.Empty(t, job.Errors)
			var imported [][]string
			for _, person := range listPeople(org) {
				imported = append(imported, []string{person.EmployeeCode, person.FullName, *(*person.Credentials)[0].Value})
			}
			assert.Equal(t, [][]string{{"1042", "Doyle, Chris", "12345678901234567890"}, {"007", "Zoë Müller", "00012345"}}, imported)
		})
	}
}

func TestNamesAreImportedAsTyped(t *testing.T) {
	server := servertest.NewServer(t)
	for _, name := range []string{"山田 太郎", "نور حداد", "Иван Петров", "प्रिया नायर", `Robert "Bob" Lee`, "'t Hooft", "=1+1"} {
		org := createOrganisation(server)

		commitJob(org, previewPeople(org, peopleHeader+"1,"+name+",Riverside HQ"))

		assert.Equal(t, name, listPeople(org)[0].FullName)
	}
}

func TestSelectedEncodingDecodesTheFile(t *testing.T) {
	org := newOrganisation(t)

	job := previewFile(org, encodeText(t, charmap.Windows1252, cleanFile), formFields{"kind": "people", "encoding": "windows-1252"})

	assert.Equal(t, "Zoë Müller", listValues(job)[0][api.ImportFieldFullName])
}

func TestRowNumbersAreTheSpreadsheets(t *testing.T) {
	org := newOrganisation(t)

	job := previewPeople(org, "sep=,\nStaff list\n\n"+peopleHeader+"1,\"Ana\n\nCruz\",Riverside HQ\n\n2,Ben Lee,Nowhere\n")

	assert.Equal(t, 2, job.Total)
	assert.Equal(t, []api.ImportRowError{{Row: 6, Message: "There is no site called “Nowhere”."}}, job.Errors)
}

func TestUnusableFileIsRefusedWithItsCause(t *testing.T) {
	org := newOrganisation(t)
	for name, testCase := range map[string]struct{ content, expectedMessage string }{
		"empty":                   {"", "This file is empty."},
		"only blank rows":         {"\uFEFF\n,,\n", "This file is empty."},
		"only a header":           {peopleHeader, "no rows under its column names"},
		"xlsx":                    {"PK\x03\x04\x14\x00\x06\x00", ".xlsx"},
		"missing column":          {"employeeCode,fullName\n1,Ana Cruz\n", "missing a column for site name (siteName)"},
		"only a first name":       {"employeeCode,firstName,siteName\n1,Ana,HQ\n", "missing a column for full name"},
		"unclosed quote":          {peopleHeader + "1,Ana,HQ\n2,\"Ben,HQ\n3,Cai,HQ\n", "Row 3 has a quote"},
		"unclosed in last cell":   {peopleHeader + "1,Ana,\"HQ", "Row 2 has a quote"},
		"closed by a later quote": {peopleHeader + "1,\"Ana,HQ\n2,\"Ben\",HQ\n", "Row 2 has a quote"},
		"after a bare quote":      {peopleHeader + "1,Ana \"A\",\"HQ\n2,Ben,HQ\n", "Row 2 has a quote"},
		"row 5,001":               {peopleHeader + buildRows("%d,Ana,HQ", 5001), "more than 5,000 rows"},
		"column 257":              {strings.Repeat(strings.Repeat("a,", 257)+"\n", 2), "more than 256 columns"},
		"Windows-1252":            {encodeText(t, charmap.Windows1252, cleanFile), "isn't UTF-8 text"},
		"invalid after a BOM":     {"\uFEFF" + peopleHeader + "1,Zo\xEB,HQ\n", "isn't UTF-8 text"},
		"UTF-16 without a BOM":    {encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM), peopleHeader), "isn't UTF-8 text"},
	} {
		t.Run(name, func(t *testing.T) {
			response := uploadFile(org.Admin, "/imports/preview", testCase.content, formFields{"kind": "people"})

			assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity).Message, testCase.expectedMessage)
			assert.Zero(t, org.CountRows("import_jobs"))
		})
	}
}

func TestOversizedFileIsRefused(t *testing.T) {
	org := newOrganisation(t)

	response := uploadFile(org.Admin, "/imports/preview", strings.Repeat("a", 5<<20+1), formFields{"kind": "people"})

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge).Message, "5 MB")
}

func TestInvalidFormFieldIsNamed(t *testing.T) {
	org := newOrganisation(t)
	for field, fields := range map[string]formFields{
		"kind":          {"kind": "doors"},
		"encoding":      {"kind": "people", "encoding": "unknown"},
		"columnMapping": {"kind": "people", "columnMapping": "[1]"},
	} {
		uploadFile(org.Admin, "/imports/preview", cleanFile, fields).RequireFieldError(field)
	}
}

func TestBodyThatIsNotMultipartIsRefused(t *testing.T) {
	org := newOrganisation(t)

	response := org.Admin.Post("/imports/preview", servertest.Object{"kind": "people"})

	assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity).Message, "multipart/form-data")
}
