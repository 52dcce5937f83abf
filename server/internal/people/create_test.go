package people_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/people"
	"lintel/server/internal/servertest"
)

func TestNewPersonIsActiveFromTheSiteDate(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.SetTime("2027-03-01 23:30:00")

	created := createPerson(org, nil)

	require.True(t, created.Active)
	require.Equal(t, "2027-03-01", created.StartDate.String())
}

func TestNewPersonHasAnEmptyListOfCredentials(t *testing.T) {
	org := servertest.NewOrganisation(t)

	require.Equal(t, &[]api.PersonCredential{}, createPerson(org, nil).Credentials)
}

func TestNewPersonHasTheOrganisationID(t *testing.T) {
	org := servertest.NewOrganisation(t)

	require.Equal(t, org.ID, createPerson(org, nil).OrgID)
}

func TestNewPersonKeepsTheClientID(t *testing.T) {
	org := servertest.NewOrganisation(t)
	clientID := uuid.New()

	require.Equal(t, clientID, createPerson(org, object{"id": clientID}).ID)
}

func TestNewPersonGetsTheirGroupAndShift(t *testing.T) {
	org := servertest.NewOrganisation(t)
	groupID := org.CreateAccessGroup(nil, object{"name": "Staff"})

	created := createPerson(org, object{"accessGroupId": groupID, "shiftId": org.CreateShift(object{"name": "Days"})})

	require.Equal(t, new("Staff"), created.AccessGroupName)
	require.Equal(t, new("Days"), created.ShiftName)
}

func TestPhoneIsReadWithTheSiteCountry(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteID := org.CreateSite(object{"country_code": "GB"})

	created := createPerson(org, object{"siteId": siteID, "phone": "07700 900123"})

	require.Equal(t, new("+447700900123"), created.Phone)
}

func TestIncompletePhoneIsRefused(t *testing.T) {
	org := servertest.NewOrganisation(t)

	org.Admin.Post("/people", buildInput(org, object{"phone": "555"})).RequireFieldError("phone")
}

func TestDuplicateEmployeeCodeNamesItsHolder(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreatePerson(object{"employee_code": "007", "full_name": "Ade Bello"})

	response := org.Admin.Post("/people", buildInput(org, object{"employeeCode": " 007 "}))

	require.Equal(t, "Employee code 007 already belongs to Ade Bello.", response.RequireFieldError("employeeCode"))
}

func TestNewPersonCannotReferToAnotherOrganisation(t *testing.T) {
	org := servertest.NewOrganisation(t)
	other := org.CreateOrganisation()

	for field, foreignID := range (object{
		"siteId": other.SiteID, "accessGroupId": other.CreateAccessGroup(nil), "shiftId": other.CreateShift(object{"name": "Days"}),
	}) {
		org.Admin.Post("/people", buildInput(org, object{field: foreignID})).RequireStatus(http.StatusNotFound)
	}
}

func TestConcurrentCreatesAndReactivationsStayWithinThePeopleLimit(t *testing.T) {
	org := servertest.NewServer(t).CreateOrganisation(object{"edition": "small"})
	org.InsertPeople(497)
	inactiveIDs := make([]uuid.UUID, 6)
	for index := range inactiveIDs {
		inactiveIDs[index] = org.CreatePerson(object{"active": false})
	}

	responses := servertest.RunConcurrently(12, func(index int) servertest.Response {
		if index < len(inactiveIDs) {
			return org.Admin.Post(buildPath(inactiveIDs[index])+"/reactivate", nil)
		}
		return org.Admin.Post("/people", buildInput(org, object{"employeeCode": fmt.Sprint("N-", index)}))
	})

	require.Equal(t, 9, servertest.CountByStatus(responses)[http.StatusUnprocessableEntity])
	require.Equal(t, 500, org.CountRows("people WHERE active"))
}

func TestRefusalAtThePeopleLimitNamesIt(t *testing.T) {
	org := servertest.NewServer(t).CreateOrganisation(object{"edition": "small"})
	org.InsertPeople(500)

	refusal := org.Admin.Post("/people", buildInput(org, nil)).RequireError(http.StatusUnprocessableEntity)

	require.Contains(t, refusal.Message, "500 active people")
}

func TestBatchInsertsTheFirstOfTwoRowsWithOneCode(t *testing.T) {
	org := servertest.NewOrganisation(t)
	admin, err := auth.NewService(org.Deps).AuthenticateUser(t.Context(), org.Admin.Token)
	require.NoError(t, err)
	first := api.PersonInput{SiteID: org.SiteID, EmployeeCode: "E-1", FullName: "Mei Kato"}
	second := api.PersonInput{SiteID: org.SiteID, EmployeeCode: "E-1", FullName: "Ade Bello"}
	batch, err := people.NewService(org.Deps).NewBatch(t.Context(), admin, []api.PersonInput{first, second})
	require.NoError(t, err)

	_, firstErr := batch.Add(first)
	_, secondErr := batch.Add(second)
	require.NoError(t, org.Deps.DB.RunInTransaction(t.Context(), batch.Insert))

	require.NoError(t, firstErr)
	require.ErrorContains(t, secondErr, "duplicate")
	require.Equal(t, []string{"Mei Kato"}, listNames(org.Admin, ""))
}
