package imports_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func newOrganisationWithCardHolder(t *testing.T) *servertest.Organisation {
	org := newOrganisation(t)
	org.CreateCard(org.CreatePerson(servertest.Object{"employee_code": "007", "full_name": "Priya Nair"}), "5001")
	return org
}

func TestEveryColumnReachesThePerson(t *testing.T) {
	org := newOrganisation(t)
	createStaffGroupAndDayShift(org)

	commitJob(org, previewPeople(org, buildFileWithEveryColumn(1)))

	person := listPeople(org)[0]
	assert.Equal(t,
		[]string{"Riverside HQ", "user1@example.com", "+13125550001", "Staff", "Day", "00000001"},
		[]string{person.SiteName, *person.Email, *person.Phone, *person.AccessGroupName, *person.ShiftName, *(*person.Credentials)[0].Value})
}

func TestInvalidPersonRowFailsWithItsCause(t *testing.T) {
	org := newOrganisationWithCardHolder(t)
	org.CreateOrganisation().CreateSite(servertest.Object{"name": "Elsewhere"})
	for row, expectedMessage := range map[string]string{
		",Ana,Riverside HQ":                               "Employee code is missing.",
		"1,Ana":                                           "Site name is missing.",
		"1,Ana,Elsewhere":                                 "There is no site called “Elsewhere”.",
		"007,Ana,Riverside HQ,5001":                       "Employee code 007 already belongs to Priya Nair.",
		"1,Ana,Riverside HQ,005001":                       "This card number already belongs to Priya Nair.",
		"1,Ana,Riverside HQ,1.23457E+13":                  "Card number 1.23457E+13 was rounded by a spreadsheet.",
		`1,Ana,Riverside HQ,"1,23457E+13"`:                "Card number 1,23457E+13 was rounded by a spreadsheet.",
		"1,Ana,Riverside HQ,5002.0":                       "Card number 5002.0 was reformatted by a spreadsheet.",
		"1,Ana,Riverside HQ,5\u00A0002":                   "Card number 5 002 was reformatted by a spreadsheet.",
		"1,Ana,Riverside HQ,５００２":                         "has digits that no reader reports",
		"1E+12,Ana,Riverside HQ":                          "Employee code 1E+12 was rounded by a spreadsheet.",
		"1,Ana,Riverside HQ,,ana":                         "E-mail: Enter a valid e-mail address.",
		"1,Ana,Riverside HQ,,,555":                        "Enter a full phone number",
		"1,Ana,Riverside HQ,,,,Cleaners":                  "There is no access group called “Cleaners”.",
		"1,Ana,Riverside HQ,,,,,Night":                    "There is no shift called “Night”.",
		"1,Ana,Riverside HQ,,,,,,extra":                   "more cells than there are columns",
		"1,A\x00na,Riverside HQ":                          "Full name contains an invisible control character.",
		"1,Zo\uFFFD,Riverside HQ":                         "Full name has a character that was lost in the wrong encoding.",
		"1,Ana,Riverside HQ," + strings.Repeat("1", 129):  "Card number: Use at most 128 characters.",
		"1," + strings.Repeat("a", 900) + ",Riverside HQ": "Full name: Use at most 120 characters.",
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			job := commitJob(org, previewPeople(org, "employeeCode,fullName,siteName,cardNumber,email,phone,accessGroup,shift\n"+row))

			require.Len(t, job.Errors, 1)
			assert.Contains(t, job.Errors[0].Message, expectedMessage)
			assert.Equal(t, 1, org.CountRows("people"))
		})
	}
}

func TestLaterDuplicateCodeFails(t *testing.T) {
	org := newOrganisation(t)

	job := commitJob(org, previewPeople(org, peopleHeader+buildRows("E-%d,First,Riverside HQ", 9)+"E-3,Second,Riverside HQ\n"))

	assert.Equal(t, []int{10, 9, 1}, []int{job.Total, job.Imported, job.Failed})
	assert.Equal(t, []api.ImportRowError{{Row: 11, Message: "Duplicate employee code: E-3 is also on row 4."}}, job.Errors)
	assert.Equal(t, 9, org.CountRows("people WHERE full_name = 'First'"))
}

func TestLaterDuplicateCardFailsItsWholeRow(t *testing.T) {
	org := newOrganisation(t)

	job := commitJob(org, previewPeople(org, cleanHeader+"1,Ana,Riverside HQ,1E10\n2,Ben,Riverside HQ,001e10\n"))

	assert.Equal(t, []api.ImportRowError{{Row: 3, Message: "Duplicate card number: 001e10 is also on row 2."}}, job.Errors)
	assert.Equal(t, 1, org.CountRows("people"))
}

func TestAmbiguousSiteNameFails(t *testing.T) {
	org := newOrganisation(t)
	org.CreateSite(servertest.Object{"name": "Riverside H Q"})

	job := previewPeople(org, peopleHeader+"1,Ana,riverside hq\n2,Ben,RiversideHQ\n")

	require.Len(t, job.Errors, 1)
	assert.Contains(t, job.Errors[0].Message, "“RiversideHQ” could be the site")
}

func TestCredentialsAreGivenByEmployeeCode(t *testing.T) {
	org := newOrganisationWithCardHolder(t)

	job := commitJob(org, previewCredentials(org, credentialsHeader+"007,Card,00042\n007,Fingerprint,00042\n"))

	assert.Equal(t, 2, job.Imported)
	assert.Equal(t, 1, org.CountRows("credentials WHERE kind = 'card' AND value = '00042' AND status = 'active'"))
	assert.Equal(t, 1, org.CountRows("credentials WHERE kind = 'biometric' AND value = '00042' AND status = 'active'"))
}

func TestCredentialPreviewNamesTheHolder(t *testing.T) {
	job := previewCredentials(newOrganisationWithCardHolder(t), credentialsHeader+"007,card,42\n")

	assert.Equal(t, "Priya Nair", listValues(job)[0][api.ImportFieldFullName])
}

func TestInvalidCredentialRowFailsWithItsCause(t *testing.T) {
	org := newOrganisationWithCardHolder(t)
	org.CreateOrganisation().CreatePerson(servertest.Object{"employee_code": "7"})
	for rows, expectedMessage := range map[string]string{
		"7,card,42":                 "Nobody has the employee code 7.",
		"007,card,":                 "Value is missing.",
		"007,token,42":              "The kind must be “card” or “biometric”.",
		"007,PIN,482913":            "Lintel generates PINs",
		"007,card,5001":             "This card number already belongs to Priya Nair.",
		"007,card,1.23457E+13":      "was rounded by a spreadsheet",
		"007,card,42\n007,card,042": "Duplicate card number: 042 is also on row 2.",
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			job := previewCredentials(org, credentialsHeader+rows)

			require.Len(t, job.Errors, 1)
			assert.Contains(t, job.Errors[0].Message, expectedMessage)
		})
	}
}

func TestPINInAFileIsNeitherStoredNorReturned(t *testing.T) {
	const pin = "918273645"
	org := newOrganisationWithCardHolder(t)
	for name, testCase := range map[string]struct{ kind, content string }{
		"kind pin":        {"credentials", credentialsHeader + "007,pin," + pin},
		"unknown kind":    {"credentials", credentialsHeader + "007,door code," + pin},
		"swapped columns": {"credentials", credentialsHeader + "007," + pin + ",pin"},
		"unmapped column": {"people", "employeeCode,fullName,siteName,PIN\n1,Ana,Riverside HQ," + pin},
	} {
		t.Run(name, func(t *testing.T) {
			job := previewFile(org, testCase.content, formFields{"kind": testCase.kind})

			assert.NotContains(t, fmt.Sprint(listValues(job), job.Errors), pin)
			assert.Zero(t, org.CountRows("import_jobs WHERE import_jobs::text LIKE ?", "%"+pin+"%"))
		})
	}
}
