package people_test

import (
	"maps"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

func buildInput(org *servertest.Organisation, overrides object) object {
	input := object{"siteId": org.SiteID, "employeeCode": "E-1", "fullName": "Mei Kato"}
	maps.Copy(input, overrides)
	return input
}

func buildUpdate(current api.Person, overrides object) object {
	update := object{
		"siteId": current.SiteID, "employeeCode": current.EmployeeCode, "fullName": current.FullName,
		"startDate": current.StartDate, "version": current.Version,
	}
	maps.Copy(update, overrides)
	return update
}

func buildPath(personID uuid.UUID) string {
	return "/people/" + personID.String()
}

func createPerson(org *servertest.Organisation, overrides object) api.Person {
	return servertest.DecodeBody[api.Person](org.Admin.Post("/people", buildInput(org, overrides)))
}

func createShift(org *servertest.Organisation, name string) uuid.UUID {
	return servertest.DecodeBody[api.Shift](org.Admin.Post("/shifts", object{
		"name": name, "start": "09:00", "end": "17:00", "graceMin": 10, "overtimeAfterMin": 30, "weekOff": []int{0, 6},
	})).ID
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

func insertActivePeople(org *servertest.Organisation, rowCount int) {
	org.ExecuteSQL(`
		INSERT INTO people (id, org_id, site_id, employee_code, full_name, search_key, active, start_date, created_at)
		SELECT gen_random_uuid(), ?, ?, 'B-' || n, 'Bulk', 'bulk b-' || n, true, '2027-01-01', ?
		FROM generate_series(1, ?::integer) AS n`, org.ID, org.SiteID, org.Clock.Now(), rowCount)
}
