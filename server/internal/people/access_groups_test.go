package people_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func assignAccessGroup(org *servertest.Organisation, groupID uuid.UUID, personIDs ...uuid.UUID) servertest.Response {
	return org.Admin.Post("/access-group-assignments", object{"accessGroupId": groupID, "personIds": personIDs})
}

func listAuditEntries(org *servertest.Organisation, personID uuid.UUID) []api.AuditEntry {
	return servertest.DecodeBody[api.AuditEntryList](org.Admin.Get("/audit-entries?entityId=" + personID.String())).Items
}

func TestAssignmentMovesOnlyTheChosenPeople(t *testing.T) {
	org := servertest.NewOrganisation(t)
	groupID, previousGroupID := org.CreateAccessGroup(nil), org.CreateAccessGroup(nil, object{"name": "Office"})
	ungroupedID := org.CreatePerson(object{"full_name": "Ade"})
	groupedID := org.CreatePerson(object{"full_name": "Bea", "access_group_id": previousGroupID})
	org.CreatePerson(object{"full_name": "Cal", "access_group_id": previousGroupID})

	assignAccessGroup(org, groupID, ungroupedID, groupedID).RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"Ade", "Bea"}, listNames(org.Admin, "accessGroupId="+groupID.String()))
}

func TestAssignmentIsAuditedWithBothGroups(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID := org.CreatePerson(object{"access_group_id": org.CreateAccessGroup(nil, object{"name": "Office"})})

	assignAccessGroup(org, org.CreateAccessGroup(nil, object{"name": "Lab"}), personID).RequireStatus(http.StatusNoContent)

	entry := listAuditEntries(org, personID)[0]
	require.JSONEq(t, `{"accessGroup":"Office"}`, entry.Before.String())
	require.JSONEq(t, `{"accessGroup":"Lab"}`, entry.After.String())
}

func TestAssigningAMemberAgainRecordsNothing(t *testing.T) {
	org := servertest.NewOrganisation(t)
	groupID := org.CreateAccessGroup(nil)
	personID := org.CreatePerson(object{"access_group_id": groupID})

	assignAccessGroup(org, groupID, personID).RequireStatus(http.StatusNoContent)

	require.Empty(t, listAuditEntries(org, personID))
}

func TestEditStartedBeforeAnAssignmentConflicts(t *testing.T) {
	org := servertest.NewOrganisation(t)
	created := createPerson(org, nil)

	assignAccessGroup(org, org.CreateAccessGroup(nil), created.ID).RequireStatus(http.StatusNoContent)

	org.Admin.Put(buildPath(created.ID), buildUpdate(created, nil)).RequireStatus(http.StatusConflict)
}

func TestAssignmentWithAnotherOrganisationsPersonMovesNobody(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID := org.CreatePerson()

	assignAccessGroup(org, org.CreateAccessGroup(nil), personID, org.CreateOrganisation().CreatePerson()).
		RequireStatus(http.StatusNotFound)

	require.Nil(t, getPerson(org.Admin, personID).AccessGroupID)
}

func TestAnotherOrganisationsGroupCannotBeAssigned(t *testing.T) {
	org := servertest.NewOrganisation(t)

	assignAccessGroup(org, org.CreateOrganisation().CreateAccessGroup(nil), org.CreatePerson()).RequireStatus(http.StatusNotFound)
}

func TestAssignmentTakesFiveThousandPeople(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.InsertPeople(5000)
	var personIDs []uuid.UUID
	for _, summary := range servertest.DecodeBody[api.PersonSummaryList](org.Admin.Get("/person-summaries")).Items {
		personIDs = append(personIDs, summary.ID)
	}

	assignAccessGroup(org, org.CreateAccessGroup(nil), personIDs...).RequireStatus(http.StatusNoContent)

	require.Empty(t, listNames(org.Admin, "hasAccessGroup=false"))
}
