package imports_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

const duplicateCodeFile = peopleHeader + "1,First,Riverside HQ\n1,Second,Riverside HQ\n"

func TestPreviewImportsNothing(t *testing.T) {
	org := newOrganisation(t)

	job := previewPeople(org, cleanFile)

	assert.Equal(t, api.ImportStatePreviewed, job.State)
	assert.Equal(t, []int{2, 0}, []int{job.Ready, job.Imported})
	assert.Zero(t, org.CountRows("people"))
}

func TestSkippedCountsExcludedRowsAndRepeatedHeaders(t *testing.T) {
	org := newOrganisation(t)

	job := commitJob(org, previewPeople(org, cleanFile+cleanHeader), 2)

	assert.Equal(t, []int{3, 1, 2}, []int{job.Total, job.Imported, job.Skipped})
	assert.Equal(t, []int{2, 4}, job.SkippedRows)
}

func TestExcludingTheFirstDuplicateImportsTheSecond(t *testing.T) {
	org := newOrganisation(t)

	commitJob(org, previewPeople(org, duplicateCodeFile), 2)

	assert.Equal(t, "Second", listPeople(org)[0].FullName)
}

func TestCheckAppliesExclusionsWithoutImporting(t *testing.T) {
	org := newOrganisation(t)
	preview := previewPeople(org, duplicateCodeFile)

	job := servertest.DecodeBody[api.ImportJob](org.Admin.Post(getJobPath(preview)+"/check", servertest.Object{"excludedRows": []int{2}}))

	assert.Equal(t, []int{1, 1, 0}, []int{job.Ready, job.Skipped, job.Failed})
	assert.Zero(t, org.CountRows("people"))
}

func TestCommitChecksRowsAgain(t *testing.T) {
	org := newOrganisation(t)
	preview := previewPeople(org, cleanFile)
	org.CreatePerson(servertest.Object{"employee_code": "007", "full_name": "Priya Nair"})

	job := commitJob(org, preview)

	assert.Equal(t, []api.ImportRowError{{Row: 2, Message: "Employee code 007 already belongs to Priya Nair."}}, job.Errors)
	assert.Equal(t, 1, job.Imported)
}

func TestRepeatedCommitsImportOnce(t *testing.T) {
	org := newOrganisation(t)
	preview := previewPeople(org, cleanFile)

	jobs := servertest.RunConcurrently(4, func(int) api.ImportJob { return commitJob(org, preview) })

	for _, job := range jobs {
		assert.Equal(t, []int{2, 0}, []int{job.Imported, job.Failed})
	}
	assert.Equal(t, 2, org.CountRows("people"))
	assert.Equal(t, 1, org.CountRows("audit_entries"))
}

func TestRowsPastThePeopleLimitFail(t *testing.T) {
	org := newOrganisation(t, servertest.Object{"edition": "small"})

	job := previewPeople(org, peopleHeader+buildRows("%d,Ana,Riverside HQ", 501))

	expectedMessage := "The small edition allows 500 active people, and this row is past that limit."
	assert.Equal(t, []api.ImportRowError{{Row: 502, Message: expectedMessage}}, job.Errors)
}

func TestRacingImportsStayWithinThePeopleLimit(t *testing.T) {
	org := newOrganisation(t, servertest.Object{"edition": "small"})
	previews := []api.ImportJob{
		previewPeople(org, peopleHeader+buildRows("A-%d,Ana,Riverside HQ", 300)),
		previewPeople(org, peopleHeader+buildRows("B-%d,Ben,Riverside HQ", 300)),
	}

	importedCounts := servertest.RunConcurrently(2, func(index int) int { return commitJob(org, previews[index]).Imported })

	assert.ElementsMatch(t, []int{300, 200}, importedCounts)
	assert.Equal(t, 500, org.CountRows("people"))
}

func TestFailureDuringCommitLeavesNoRows(t *testing.T) {
	org := newOrganisation(t)
	preview := previewPeople(org, cleanFile)
	org.ExecuteSQL("ALTER TABLE audit_entries ADD CHECK (false)")

	org.Admin.Post(getJobPath(preview)+"/commit", nil).RequireStatus(http.StatusInternalServerError)

	assert.Zero(t, org.CountRows("people"))
	assert.Zero(t, org.CountRows("credentials"))
	assert.Zero(t, org.CountRows("import_jobs WHERE committed_at IS NOT NULL"))
}

func TestCommitIsAudited(t *testing.T) {
	org := newOrganisation(t)

	commitJob(org, previewPeople(org, duplicateCodeFile))

	entry := servertest.DecodeBody[api.AuditEntryList](org.Admin.Get("/audit-entries")).Items[0]
	assert.Equal(t, "new staff.csv", entry.EntityName)
	assert.JSONEq(t, `{"kind":"people","imported":1,"skipped":0,"failed":1}`, string(*entry.After))
}

func TestCommitPublishesALiveUpdate(t *testing.T) {
	org := newOrganisation(t)
	socket := servertest.OpenSocket(t, org.Listen(), org.Admin.Token)

	commitJob(org, previewPeople(org, cleanFile))

	assert.NoError(t, socket.WaitForTopic(api.LiveTopicImports))
}

func TestStatementCountDoesNotGrowWithRows(t *testing.T) {
	server := servertest.NewServer(t)
	var statementCount int
	increment := func(*gorm.DB) { statementCount++ }
	callbacks := server.Deps.DB.WithContext(t.Context()).Callback()
	for _, register := range []func(string, func(*gorm.DB)) error{
		callbacks.Create().Register, callbacks.Query().Register, callbacks.Update().Register, callbacks.Row().Register, callbacks.Raw().Register,
	} {
		require.NoError(t, register("countStatement", increment))
	}
	countStatements := func(rowCount int) int {
		org := createOrganisation(server)
		createStaffGroupAndDayShift(org)
		statementCount = 0
		require.Equal(t, rowCount, commitJob(org, previewPeople(org, buildFileWithEveryColumn(rowCount))).Imported)
		require.Equal(t, rowCount, commitJob(org, previewCredentials(org, credentialsHeader+buildRows("E-%[1]d,face,%[1]d", rowCount))).Imported)
		return statementCount
	}

	expectedCount := countStatements(1)

	require.Positive(t, expectedCount)
	assert.Equal(t, expectedCount, countStatements(5000))
}
