package imports_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

const (
	peopleHeader      = "employeeCode,fullName,siteName\n"
	credentialsHeader = "employeeCode,kind,value\n"
)

type formFields = map[string]string

// createOrganisation returns an organisation whose site is called Riverside HQ.
func createOrganisation(server *servertest.Server, overrides ...servertest.Object) *servertest.Organisation {
	org := server.CreateOrganisation(overrides...)
	org.ExecuteSQL("UPDATE sites SET name = 'Riverside HQ' WHERE id = ?", org.SiteID)
	return org
}

func newOrganisation(t testing.TB, overrides ...servertest.Object) *servertest.Organisation {
	return createOrganisation(servertest.NewServer(t), overrides...)
}

func createStaffGroupAndDayShift(org *servertest.Organisation) {
	org.CreateAccessGroup(nil, servertest.Object{"name": "Staff"})
	org.CreateShift(servertest.Object{"name": "Day"})
}

func uploadFile(client servertest.Client, path, content string, fields formFields) servertest.Response {
	return client.SendFile(http.MethodPost, path, "new%20staff.csv", []byte(content), fields)
}

func previewFile(org *servertest.Organisation, content string, fields formFields) api.ImportJob {
	return servertest.DecodeBody[api.ImportJob](uploadFile(org.Admin, "/imports/preview", content, fields))
}

func previewPeople(org *servertest.Organisation, content string) api.ImportJob {
	return previewFile(org, content, formFields{"kind": "people"})
}

func previewCredentials(org *servertest.Organisation, content string) api.ImportJob {
	return previewFile(org, content, formFields{"kind": "credentials"})
}

func getJobPath(job api.ImportJob) string {
	return "/imports/" + job.ID.String()
}

func commitJob(org *servertest.Organisation, job api.ImportJob, excludedRows ...int) api.ImportJob {
	return servertest.DecodeBody[api.ImportJob](org.Admin.Post(getJobPath(job)+"/commit", servertest.Object{"excludedRows": excludedRows}))
}

func listPeople(org *servertest.Organisation) []api.Person {
	return servertest.DecodeBody[api.PersonList](org.Admin.Get("/people")).Items
}

func listValues(job api.ImportJob) (values []api.ImportTextByField) {
	for _, row := range *job.Rows {
		if !row.IsRepeatedHeader {
			values = append(values, row.Values)
		}
	}
	return values
}

// buildRows formats rowFormat with each number from 1 to rowCount.
func buildRows(rowFormat string, rowCount int) string {
	var rows strings.Builder
	for index := range rowCount {
		fmt.Fprintf(&rows, rowFormat+"\n", index+1)
	}
	return rows.String()
}

func buildFileWithEveryColumn(rowCount int) string {
	return "employeeCode,fullName,siteName,email,phone,accessGroup,shift,cardNumber\n" +
		buildRows("E-%[1]d,Tomás Ortega %[1]d,Riverside HQ,user%[1]d@example.com,(312) 555-%04[1]d,Staff,Day,%08[1]d", rowCount)
}
