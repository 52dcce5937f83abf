package audit_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

func insertEntry(org *servertest.Organisation, entityName string, overrides ...object) {
	org.InsertRow("audit_entries", object{
		"org_id": org.ID, "action": "updated", "entity_type": "door", "entity_id": uuid.New(),
		"entity_name": entityName, "at": org.Clock.Now(),
	}, overrides...)
}

func listEntries(org *servertest.Organisation, query string) api.AuditEntryList {
	return servertest.DecodeBody[api.AuditEntryList](org.Admin.Get("/audit-entries?" + query))
}

func listEntityNames(org *servertest.Organisation, query string) []string {
	var names []string
	for _, entry := range listEntries(org, query).Items {
		names = append(names, entry.EntityName)
	}
	return names
}

func TestEntryHoldsTheActorAndTheValuesBeforeAndAfter(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID := org.CreatePerson()
	cardID := org.CreateCard(personID, "0042")
	operator := org.CreateUser(api.RoleOperator, object{"display_name": "Sam Reyes"})

	operator.Post("/credentials/"+cardID.String()+"/suspend", nil).RequireStatus(http.StatusOK)

	entry := listEntries(org, "entityId="+personID.String()).Items[0]
	require.Equal(t, new("Sam Reyes"), entry.ActorName)
	require.JSONEq(t, `{"kind":"card","number":"0042","status":"active"}`, entry.Before.String())
	require.JSONEq(t, `{"kind":"card","number":"0042","status":"suspended"}`, entry.After.String())
}

func TestFiltersNarrowTheLog(t *testing.T) {
	org := servertest.NewOrganisation(t)
	entityID := uuid.New()
	insertEntry(org, "by actor", object{"actor_user_id": org.Admin.UserID})
	insertEntry(org, "by type", object{"entity_type": "accessGroup"})
	insertEntry(org, "by record", object{"entity_id": entityID})
	insertEntry(org, "by site", object{"site_id": org.SiteID})

	expectedNamesByQuery := map[string][]string{
		"actorUserId=" + org.Admin.UserID.String():             {"by actor"},
		"entityType=accessGroup":                               {"by type"},
		"entityId=" + entityID.String():                        {"by record"},
		"siteId=" + org.SiteID.String():                        {"by site"},
		"entityType=accessGroup&siteId=" + org.SiteID.String(): nil,
	}
	for query, expectedNames := range expectedNamesByQuery {
		assert.Equal(t, expectedNames, listEntityNames(org, query), query)
	}
}

func TestDateFilterUsesTheOrganisationTimeZone(t *testing.T) {
	org := servertest.NewOrganisation(t)
	for _, wallClock := range []string{"2027-03-01 23:59:59", "2027-03-02 00:00:00", "2027-03-02 23:59:59", "2027-03-03 00:00:00"} {
		insertEntry(org, wallClock, object{"at": servertest.ParseSiteTime(t, wallClock)})
	}

	names := listEntityNames(org, "from=2027-03-02&to=2027-03-02")

	require.Equal(t, []string{"2027-03-02 23:59:59", "2027-03-02 00:00:00"}, names)
}

func TestReversedDatesAreRefused(t *testing.T) {
	org := servertest.NewOrganisation(t)

	org.Admin.Get("/audit-entries?from=2027-03-02&to=2027-03-01").RequireFieldError("to")
}

func TestPagesContinueThroughEntriesOfOneInstant(t *testing.T) {
	org := servertest.NewOrganisation(t)
	for _, name := range []string{"first", "second", "third"} {
		insertEntry(org, name)
	}

	firstPage := listEntries(org, "limit=1")

	require.Equal(t, []string{"second", "first"}, listEntityNames(org, "cursor="+*firstPage.NextCursor))
}

func TestEntityTypesAreListedOnce(t *testing.T) {
	org := servertest.NewOrganisation(t)
	insertEntry(org, "Lobby")
	insertEntry(org, "Dock")
	insertEntry(org, "Staff", object{"entity_type": "accessGroup"})

	list := servertest.DecodeBody[api.AuditEntityTypeList](org.Admin.Get("/audit-entity-types"))

	require.Equal(t, []string{"accessGroup", "door"}, list.Items)
}

func TestActorSearchListsOnlyUsersWithAnEntry(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateUser(api.RoleOperator, object{"display_name": "Ana Reyes"})
	operator := org.CreateUser(api.RoleOperator, object{"display_name": "Sam Reyes"})
	insertEntry(org, "Lobby", object{"actor_user_id": operator.UserID})
	insertEntry(org, "Dock", object{"actor_user_id": org.Admin.UserID})

	list := servertest.DecodeBody[api.AuditActorList](org.Admin.Get("/audit-actors?search=reyes"))

	require.Equal(t, []api.AuditActor{{ID: operator.UserID, DisplayName: "Sam Reyes", Email: operator.Email}}, list.Items)
}

func TestActorSearchIgnoresCaseAccentsAndWordOrder(t *testing.T) {
	org := servertest.NewOrganisation(t)
	operator := org.CreateUser(api.RoleOperator, object{"display_name": "Tomás Ortega"})
	insertEntry(org, "Lobby", object{"actor_user_id": operator.UserID})

	for _, search := range []string{"tomas", "TOMÁS", "ortéga", "ortega tomas"} {
		list := servertest.DecodeBody[api.AuditActorList](org.Admin.Get("/audit-actors?search=" + url.QueryEscape(search)))

		require.Len(t, list.Items, 1, search)
	}
}

func TestAnotherOrganisationSeesNoEntry(t *testing.T) {
	org := servertest.NewOrganisation(t)
	entityID := uuid.New()
	insertEntry(org, "Lobby", object{"entity_id": entityID, "actor_user_id": org.Admin.UserID})
	other := org.CreateOrganisation()

	require.Empty(t, listEntityNames(other, "entityId="+entityID.String()))
	require.Empty(t, servertest.DecodeBody[api.AuditEntityTypeList](other.Admin.Get("/audit-entity-types")).Items)
	require.Empty(t, servertest.DecodeBody[api.AuditActorList](other.Admin.Get("/audit-actors")).Items)
	other.Admin.Get("/audit-entries?siteId=" + org.SiteID.String()).RequireStatus(http.StatusNotFound)
}

func TestDatabaseRefusesToChangeEntries(t *testing.T) {
	org := servertest.NewOrganisation(t)
	insertEntry(org, "Lobby")

	for _, statement := range []string{"UPDATE audit_entries SET action = 'created'", "DELETE FROM audit_entries", "TRUNCATE audit_entries"} {
		assert.ErrorContains(t, org.Deps.DB.WithContext(t.Context()).Exec(statement).Error, "append-only")
	}
}
