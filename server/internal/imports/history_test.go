package imports_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestHistoryPagesCommittedImportsNewestFirst(t *testing.T) {
	org := newOrganisation(t)
	older := commitJob(org, previewPeople(org, cleanFile))
	org.Clock.Advance(time.Minute)
	newer := commitJob(org, previewPeople(org, cleanFile))
	previewPeople(org, cleanFile)

	firstPage := servertest.DecodeBody[api.ImportSummaryList](org.Admin.Get("/imports?limit=1"))
	lastPage := servertest.DecodeBody[api.ImportSummaryList](org.Admin.Get("/imports?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, newer.ID, firstPage.Items[0].ID)
	assert.Equal(t, older.ID, lastPage.Items[0].ID)
	assert.Nil(t, lastPage.NextCursor)
}

func TestOnlyAbandonedPreviewsAreDeleted(t *testing.T) {
	org := newOrganisation(t)
	committed, abandoned := commitJob(org, previewPeople(org, cleanFile)), previewPeople(org, cleanFile)
	org.Clock.Advance(25 * time.Hour)
	recent := previewPeople(org, cleanFile)

	org.RunJobs()

	org.Admin.Get(getJobPath(abandoned)).RequireStatus(http.StatusNotFound)
	org.Admin.Get(getJobPath(committed)).RequireStatus(http.StatusOK)
	org.Admin.Get(getJobPath(recent)).RequireStatus(http.StatusOK)
}

func TestImportIsHiddenFromAnotherOrganisation(t *testing.T) {
	org := newOrganisation(t)
	path := getJobPath(commitJob(org, previewPeople(org, cleanFile)))
	otherAdmin := org.CreateOrganisation().Admin

	otherAdmin.Get(path).RequireStatus(http.StatusNotFound)
	otherAdmin.Get(path + "/errors").RequireStatus(http.StatusNotFound)
	otherAdmin.Post(path+"/check", nil).RequireStatus(http.StatusNotFound)
	otherAdmin.Post(path+"/commit", nil).RequireStatus(http.StatusNotFound)
	assert.Empty(t, servertest.DecodeBody[api.ImportSummaryList](otherAdmin.Get("/imports")).Items)
}

func TestErrorListKeepsFormulasAsText(t *testing.T) {
	org := newOrganisation(t)
	job := previewPeople(org, peopleHeader+"E-1,=1+1,Depot\n")

	errorList := string(org.Admin.Get(getJobPath(job) + "/errors").Body)

	assert.Contains(t, errorList, "\r\n2,There is no site called “Depot”.,E-1,'=1+1,Depot,")
}

func TestErrorListCanBeImported(t *testing.T) {
	org := newOrganisation(t)
	failed := previewPeople(org, "code,name,site,phone,card\n007,-Ana,Depot,+13125550100,12345678901234567890\n")
	org.CreateSite(servertest.Object{"name": "Depot"})

	retried := previewPeople(org, string(org.Admin.Get(getJobPath(failed)+"/errors").Body))

	require.Empty(t, retried.Errors)
	assert.Equal(t, listValues(failed), listValues(retried))
}

func TestEveryTemplateColumnMapsItself(t *testing.T) {
	org := newOrganisation(t)
	for kind, expectedCount := range map[string]int{"people": 8, "credentials": 3} {
		template := string(org.Admin.Get("/import-templates/" + kind).Body)

		layout := readLayout(org, kind, template+"a,b,c")

		assert.Len(t, layout.SuggestedMapping, expectedCount)
	}
}
