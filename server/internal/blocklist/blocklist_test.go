package blocklist_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

func createEntry(client servertest.Client, fullName, phone string) api.BlockEntry {
	return servertest.DecodeBody[api.BlockEntry](client.Post("/block-entries", object{"fullName": fullName, "phone": phone, "reason": "Theft"}))
}

func listEntries(client servertest.Client, query string) api.BlockEntryList {
	return servertest.DecodeBody[api.BlockEntryList](client.Get("/block-entries?" + query))
}

func TestEntryNamesItsAuthor(t *testing.T) {
	org := servertest.NewOrganisation(t)

	createEntry(org.CreateUser(api.RoleOperator, object{"display_name": "Sam Reyes"}), "Victor Hale", "")

	assert.Equal(t, "Sam Reyes", listEntries(org.Admin, "").Items[0].AddedByName)
}

func TestEntryPhoneIsNormalised(t *testing.T) {
	org := servertest.NewOrganisation(t)

	createEntry(org.CreateUser(api.RoleOperator), "Victor Hale", "(312) 555-0142")

	assert.Equal(t, new("+13125550142"), listEntries(org.Admin, "").Items[0].Phone)
}

func TestEntriesArePagedByName(t *testing.T) {
	org := servertest.NewOrganisation(t)
	last, first := createEntry(org.Admin, "Victor Hale", ""), createEntry(org.Admin, "Álvaro Ruiz", "")

	page := listEntries(org.Admin, "limit=1")

	assert.Equal(t, []api.BlockEntry{first}, page.Items)
	assert.Equal(t, api.BlockEntryList{Items: []api.BlockEntry{last}}, listEntries(org.Admin, "limit=1&cursor="+*page.NextCursor))
}

func TestSearchCoversNameAndPhone(t *testing.T) {
	org := servertest.NewOrganisation(t)
	entry := createEntry(org.Admin, "Álvaro Ruiz", "+13125550142")
	createEntry(org.Admin, "Victor Hale", "+13125550199")

	for _, search := range []string{"ruiz, alv", "(312) 555-0142", "0142"} {
		assert.Equal(t, []api.BlockEntry{entry}, listEntries(org.Admin, "search="+url.QueryEscape(search)).Items, search)
	}
}

func TestNameWithoutALetterIsRefused(t *testing.T) {
	servertest.NewOrganisation(t).Admin.Post("/block-entries", object{"fullName": "?!", "reason": "Theft"}).RequireFieldError("fullName")
}

func TestNationalNumberNeedsASiteWhenCountriesDiffer(t *testing.T) {
	org := servertest.NewOrganisation(t)
	londonID := org.CreateSite(object{"country_code": "GB"})
	input := object{"fullName": "Victor Hale", "phone": "020 7946 0958", "reason": "Theft"}

	org.Admin.Post("/block-entries", input).RequireFieldError("phone")

	input["phoneSiteId"] = londonID
	assert.Equal(t, "+442079460958", *servertest.DecodeBody[api.BlockEntry](org.Admin.Post("/block-entries", input)).Phone)
}

func TestRemovalIsAudited(t *testing.T) {
	org := servertest.NewOrganisation(t)
	entry := createEntry(org.Admin, "Victor Hale", "")

	org.Admin.Delete("/block-entries/" + entry.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listEntries(org.Admin, "").Items)
	assert.Equal(t, 1, org.CountRows("audit_entries WHERE action = 'deleted' AND before->>'reason' = 'Theft'"))
}

func TestAnotherOrganisationCannotReadOrRemoveAnEntry(t *testing.T) {
	org := servertest.NewOrganisation(t)
	entry, otherAdmin := createEntry(org.Admin, "Victor Hale", ""), org.CreateOrganisation().Admin

	assert.Empty(t, listEntries(otherAdmin, "").Items)
	otherAdmin.Delete("/block-entries/" + entry.ID.String()).RequireError(http.StatusNotFound)
}
