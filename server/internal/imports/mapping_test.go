package imports_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

const germanFile = "Mitarbeiter, Januar\nNummer;Vorname;Nachname;Standort\n007;Zoë;Müller;Riverside HQ\n"

func readLayout(org *servertest.Organisation, kind, content string) api.ImportLayout {
	return servertest.DecodeBody[api.ImportLayout](uploadFile(org.Admin, "/imports/columns", content, formFields{"kind": kind}))
}

func TestLayoutListsUniqueColumnNamesWithSamples(t *testing.T) {
	layout := readLayout(newOrganisation(t), "people", "Code,Name,Name,,\n1,Ana,A,x,\n2,Ben,A,,\n")

	assert.Equal(t, []api.ImportColumn{
		{Name: "Code", Samples: []string{"1", "2"}},
		{Name: "Name", Samples: []string{"Ana", "Ben"}},
		{Name: "Name (column C)", Samples: []string{"A"}},
		{Name: "Column D", Samples: []string{"x"}},
	}, layout.Columns)
}

func TestMostSpecificHeaderIsSuggested(t *testing.T) {
	layout := readLayout(newOrganisation(t), "people", "ID,Employee ID,First name,Last name,Full name\n1,E-1,Ana,Cruz,Ana Cruz\n")

	assert.Equal(t, api.ImportTextByField{"employeeCode": "Employee ID", "fullName": "Full name"}, layout.SuggestedMapping)
}

func TestNameBesideSurnameIsTheFirstName(t *testing.T) {
	job := previewPeople(newOrganisation(t), "Code,Surname,Name,Site\n1,Cruz,Ana,Riverside HQ\n")

	assert.Equal(t, "Ana Cruz", listValues(job)[0][api.ImportFieldFullName])
}

func TestUnknownHeadersCanBeMapped(t *testing.T) {
	mapping := `{"employeeCode":"Nummer","firstName":"Vorname","lastName":"Nachname","siteName":"Standort"}`

	job := previewFile(newOrganisation(t), germanFile, formFields{"kind": "people", "columnMapping": mapping})

	assert.Equal(t, []api.ImportTextByField{{"employeeCode": "007", "fullName": "Zoë Müller", "siteName": "Riverside HQ"}}, listValues(job))
}

func TestMappingToAnAbsentColumnIsRefused(t *testing.T) {
	fields := formFields{"kind": "people", "columnMapping": `{"employeeCode":"Kennung"}`}

	response := uploadFile(newOrganisation(t).Admin, "/imports/preview", germanFile, fields)

	assert.Equal(t, "This file has no column called “Kennung”.", response.RequireFieldError("columnMapping"))
}

func TestPINColumnHasNoSamples(t *testing.T) {
	layout := readLayout(newOrganisation(t), "people", "Code,Name,Door PIN\n1,Ana,482913\n")

	assert.Equal(t, api.ImportColumn{Name: "Door PIN", Samples: []string{}, IsPIN: true}, layout.Columns[2])
}

func TestPINRowIsNotSampled(t *testing.T) {
	layout := readLayout(newOrganisation(t), "credentials", credentialsHeader+"1,pin,482913\n2,card,1001\n")

	assert.Equal(t, []string{"1001"}, layout.Columns[2].Samples)
}

func TestPINColumnCannotBeMapped(t *testing.T) {
	fields := formFields{"kind": "people", "columnMapping": `{"employeeCode":"Code","fullName":"Name","siteName":"Site","cardNumber":"PIN"}`}

	response := uploadFile(newOrganisation(t).Admin, "/imports/preview", "Code,Name,Site,PIN\n1,Ana,HQ,482913\n", fields)

	assert.Contains(t, response.RequireFieldError("columnMapping"), "Lintel generates PINs")
}
