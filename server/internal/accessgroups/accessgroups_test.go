package accessgroups_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestGroupKeepsWholeDayAndOvernightWindows(t *testing.T) {
	org := servertest.NewOrganisation(t)
	input := api.AccessGroupInput{
		Name:    "Night crew",
		DoorIDs: []uuid.UUID{org.CreateDoor("R-1")},
		Windows: []api.AccessWindow{{Day: 0, From: "00:00", To: "24:00"}, {Day: 1, From: "22:00", To: "06:00"}},
	}

	created := servertest.DecodeBody[api.AccessGroup](org.Admin.Post("/access-groups", input))

	require.Equal(t, input.Windows, created.Windows)
	require.Equal(t, created, servertest.DecodeBody[api.AccessGroup](org.Admin.Get("/access-groups/"+created.ID.String())))
}

func TestInvalidWindowIsRefusedByField(t *testing.T) {
	org := servertest.NewOrganisation(t)
	for window, expectedField := range map[api.AccessWindow]string{
		{Day: 7, From: "09:00", To: "17:00"}: "windows[0].day",
		{Day: 1, From: "24:00", To: "06:00"}: "windows[0].from",
		{Day: 1, From: "09:00", To: "09:00"}: "windows[0].to",
		{Day: 1, From: "09:00", To: "24:01"}: "windows[0].to",
	} {
		input := api.AccessGroupInput{Name: "Staff", Windows: []api.AccessWindow{window}}

		org.Admin.Post("/access-groups", input).RequireFieldError(expectedField)
	}
}

func TestGroupNameIsUniqueWithoutLetterCase(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateAccessGroup(nil, servertest.Object{"name": "Staff"})

	org.Admin.Post("/access-groups", api.AccessGroupInput{Name: "staff"}).RequireFieldError("name")
}

func TestGroupWithAnUnavailableDoorIsNotCreated(t *testing.T) {
	org := servertest.NewOrganisation(t)
	deletedDoorID := org.CreateDoor("R-1", servertest.Object{"deleted_at": org.Clock.Now()})
	for _, doorID := range []uuid.UUID{deletedDoorID, org.CreateOrganisation().CreateDoor("R-1")} {
		input := api.AccessGroupInput{Name: "Staff", DoorIDs: []uuid.UUID{doorID}}

		org.Admin.Post("/access-groups", input).RequireStatus(http.StatusNotFound)
	}
	require.Zero(t, org.CountRows("access_groups"))
}

func TestEditReplacesDoorsAndWindows(t *testing.T) {
	org := servertest.NewOrganisation(t)
	groupID := org.CreateAccessGroup([]uuid.UUID{org.CreateDoor("A")})
	input := api.AccessGroupInput{Name: "Staff", DoorIDs: []uuid.UUID{org.CreateDoor("B")}, Version: new(1)}

	group := servertest.DecodeBody[api.AccessGroup](org.Admin.Put("/access-groups/"+groupID.String(), input))

	require.Equal(t, input.DoorIDs, group.DoorIDs)
	require.Empty(t, group.Windows)
}

func TestAuditShowsDoorNamesAndHours(t *testing.T) {
	org := servertest.NewOrganisation(t)
	doorID := org.CreateDoor("A", servertest.Object{"site_id": org.CreateSite(servertest.Object{"name": "Depot"})})

	org.Admin.Post("/access-groups", api.AccessGroupInput{
		Name: "Staff", DoorIDs: []uuid.UUID{doorID}, Windows: []api.AccessWindow{{Day: 1, From: "09:00", To: "17:00"}},
	}).RequireStatus(http.StatusCreated)

	require.Equal(t, 1, org.CountRows("audit_entries WHERE after::jsonb = ?",
		`{"name": "Staff", "doors": ["Door A (Depot)"], "hours": ["Mon 09:00–17:00"]}`))
}

func TestOnlyOneOfConcurrentEditsIsSaved(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := "/access-groups/" + org.CreateAccessGroup(nil).String()

	responses := servertest.RunConcurrently(5, func(index int) servertest.Response {
		return org.Admin.Put(path, api.AccessGroupInput{Name: fmt.Sprint("Staff ", index), Version: new(1)})
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, servertest.CountByStatus(responses))
}

func TestOperatorSeesOnlyDoorsAndActiveMembersOfOwnSites(t *testing.T) {
	org := servertest.NewOrganisation(t)
	otherSite := servertest.Object{"site_id": org.CreateSite()}
	doorID := org.CreateDoor("A")
	membership := servertest.Object{"access_group_id": org.CreateAccessGroup([]uuid.UUID{doorID, org.CreateDoor("B", otherSite)})}
	org.CreatePerson(membership)
	org.CreatePerson(membership, otherSite)
	org.CreatePerson(membership, servertest.Object{"active": false})

	group := servertest.DecodeBody[api.AccessGroupList](org.CreateUser(api.RoleOperator).Get("/access-groups")).Items[0]

	require.Equal(t, []uuid.UUID{doorID}, group.DoorIDs)
	require.Equal(t, 1, group.MemberCount)
}

func TestDeleteNamesTheMembers(t *testing.T) {
	org := servertest.NewOrganisation(t)
	groupID := org.CreateAccessGroup(nil, servertest.Object{"name": "Staff"})
	for name, isActive := range map[string]bool{"Ana": false, "Ben": true, "Cai": true, "Dev": false} {
		org.CreatePerson(servertest.Object{"access_group_id": groupID, "full_name": name, "active": isActive})
	}

	refusal := org.Admin.Delete("/access-groups/" + groupID.String()).RequireError(http.StatusConflict)

	require.Equal(t, "Staff can't be deleted while it has 4 people: Ben, Cai, Ana (deactivated) and 1 other.", refusal.Message)
}

func TestGroupWithoutMembersIsDeleted(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := "/access-groups/" + org.CreateAccessGroup([]uuid.UUID{org.CreateDoor("A")}).String()

	org.Admin.Delete(path).RequireStatus(http.StatusNoContent)

	org.Admin.Get(path).RequireStatus(http.StatusNotFound)
}

func TestAnotherOrganisationsGroupIsNotFound(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := "/access-groups/" + org.CreateAccessGroup(nil).String()
	otherAdmin := org.CreateOrganisation().Admin

	require.Empty(t, servertest.DecodeBody[api.AccessGroupList](otherAdmin.Get("/access-groups")).Items)
	otherAdmin.Get(path).RequireStatus(http.StatusNotFound)
	otherAdmin.Put(path, api.AccessGroupInput{Name: "Staff", Version: new(1)}).RequireStatus(http.StatusNotFound)
	otherAdmin.Delete(path).RequireStatus(http.StatusNotFound)
}
