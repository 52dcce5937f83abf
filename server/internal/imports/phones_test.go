package imports_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestEachPhoneIsReadWithItsOwnSiteCountry(t *testing.T) {
	org := createOrganisation(servertest.NewServer(t))
	org.CreateSite(servertest.Object{"name": "London", "country_code": "GB"})
	org.CreateSite(servertest.Object{"name": "Berlin", "country_code": "DE"})

	job := commitJob(org, previewPeople(org, "employeeCode,fullName,siteName,phone\n"+
		"E-1,Ade Bello,London,020 7946 0000\nE-2,Mei Kato,Berlin,020 7946 0000\n"+
		"E-3,Lena Fischer,London,555\nE-4,Tomás Ortega,London, \n"))

	phonesByCode := map[string]*string{}
	for _, person := range servertest.DecodeBody[api.PersonList](org.Admin.Get("/people")).Items {
		phonesByCode[person.EmployeeCode] = person.Phone
	}
	require.Equal(t, map[string]*string{"E-1": new("+442079460000"), "E-2": new("+492079460000"), "E-4": nil}, phonesByCode)
	require.Equal(t, []api.ImportRowError{{Row: 4, Message: "Enter a full phone number, with its area code."}}, job.Errors)
}
