package people_test

import (
	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

func buildInput(org *servertest.Organisation, overrides object) object {
	return servertest.MergeObjects(object{"siteId": org.SiteID, "employeeCode": "E-1", "fullName": "Mei Kato"}, overrides)
}

func buildUpdate(current api.Person, overrides object) object {
	return servertest.MergeObjects(object{
		"siteId": current.SiteID, "employeeCode": current.EmployeeCode, "fullName": current.FullName,
		"startDate": current.StartDate, "version": current.Version,
	}, overrides)
}

func buildPath(personID uuid.UUID) string {
	return "/people/" + personID.String()
}

func createPerson(org *servertest.Organisation, overrides object) api.Person {
	return servertest.DecodeBody[api.Person](org.Admin.Post("/people", buildInput(org, overrides)))
}

func getPerson(client servertest.Client, personID uuid.UUID) api.Person {
	return servertest.DecodeBody[api.Person](client.Get(buildPath(personID)))
}

func listNames(client servertest.Client, query string) []string {
	var names []string
	for _, item := range servertest.DecodeBody[api.PersonList](client.Get("/people?" + query)).Items {
		names = append(names, item.FullName)
	}
	return names
}
