package doors_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func buildInput(org *servertest.Organisation, overrides servertest.Object) servertest.Object {
	return servertest.MergeObjects(servertest.Object{
		"siteId": org.SiteID, "name": "Main entrance", "readerId": "R-1", "heldOpenSec": 30, "antiPassback": "off",
	}, overrides)
}

func TestNewDoorIsAClosedPerimeterDoor(t *testing.T) {
	org := servertest.NewOrganisation(t)

	created := servertest.DecodeBody[api.Door](org.Admin.Post("/doors", buildInput(org, nil)))

	require.Equal(t, api.DoorStateClosed, created.State)
	require.True(t, created.IsPerimeter)
	require.Equal(t, created, servertest.DecodeBody[api.Door](org.Admin.Get("/doors/"+created.ID.String())))
}

func TestInvalidDoorIsRefusedByField(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateDoor("R-2")
	for _, testCase := range []struct {
		overrides     servertest.Object
		expectedField string
	}{
		{servertest.Object{"heldOpenSec": 4}, "heldOpenSec"},
		{servertest.Object{"heldOpenSec": 601}, "heldOpenSec"},
		{servertest.Object{"name": "  "}, "name"},
		{servertest.Object{"readerId": " R-2 "}, "readerId"},
		{servertest.Object{"antiPassback": "hard", "isPerimeter": false}, "antiPassback"},
		{servertest.Object{"driver": "hikvisionIsapi"}, "deviceAddress"},
	} {
		org.Admin.Post("/doors", buildInput(org, testCase.overrides)).RequireFieldError(testCase.expectedField)
	}
}

func TestEditStoresFalseAndClearedValues(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := "/doors/" + org.CreateDoor("R-1", servertest.Object{"interlock_group": "Lab"}).String()

	org.Admin.Put(path, buildInput(org, servertest.Object{"isPerimeter": false, "version": 1})).RequireStatus(http.StatusOK)

	door := servertest.DecodeBody[api.Door](org.Admin.Get(path))
	require.False(t, door.IsPerimeter)
	require.Nil(t, door.InterlockGroup)
}

func TestOnlyOneOfConcurrentEditsIsSaved(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := "/doors/" + org.CreateDoor("R-1").String()

	responses := servertest.RunConcurrently(5, func(index int) servertest.Response {
		return org.Admin.Put(path, buildInput(org, servertest.Object{"heldOpenSec": 60 + index, "version": 1}))
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, servertest.CountByStatus(responses))
}

func TestMoveIsAuditedWithSiteNames(t *testing.T) {
	org := servertest.NewOrganisation(t)
	doorID := org.CreateDoor("R-1", servertest.Object{"site_id": org.CreateSite(servertest.Object{"name": "Depot"})})
	input := buildInput(org, servertest.Object{"siteId": org.CreateSite(servertest.Object{"name": "Plant"}), "version": 1})

	org.Admin.Put("/doors/"+doorID.String(), input).RequireStatus(http.StatusOK)

	require.Equal(t, 1, org.CountRows(
		"audit_entries WHERE entity_id = ? AND before->>'site' = 'Depot' AND after->>'site' = 'Plant'", doorID))
}

func TestInterlockGroupTakesTheSpellingOfItsPartners(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateDoor("R-2", servertest.Object{"interlock_group": "Lab airlock"})

	response := org.Admin.Post("/doors", buildInput(org, servertest.Object{"interlockGroup": " LAB  airlock"}))

	require.Equal(t, new("Lab airlock"), servertest.DecodeBody[api.Door](response).InterlockGroup)
}

func TestDeleteNamesTheAccessGroupsOfTheDoor(t *testing.T) {
	org := servertest.NewOrganisation(t)
	doorID := org.CreateDoor("R-1")
	org.CreateAccessGroup([]uuid.UUID{doorID}, servertest.Object{"name": "Staff"})
	org.CreateAccessGroup([]uuid.UUID{doorID}, servertest.Object{"name": "Cleaners"})

	refusal := org.Admin.Delete("/doors/" + doorID.String()).RequireError(http.StatusConflict)

	require.Equal(t, "Door R-1 can't be deleted while it is in 2 access groups: Cleaners and Staff.", refusal.Message)
}

func TestDeletedDoorIsNotFound(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := "/doors/" + org.CreateDoor("R-1").String()

	org.Admin.Delete(path).RequireStatus(http.StatusNoContent)

	org.Admin.Get(path).RequireStatus(http.StatusNotFound)
}

func TestEventsKeepTheNameOfADeletedDoor(t *testing.T) {
	org := servertest.NewOrganisation(t)
	doorID := org.CreateDoor("R-1", servertest.Object{"name": "Old gate"})
	org.CreateGateway().PostEvents(org.BuildSwipe("R-1", "1001"))

	org.Admin.Delete("/doors/" + doorID.String()).RequireStatus(http.StatusNoContent)

	require.Contains(t, string(org.Admin.Get("/door-events").Body), `"doorName":"Old gate"`)
}

func TestReaderOfADeletedDoorCanBeUsedAgain(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateDoor("R-1", servertest.Object{"deleted_at": org.Clock.Now()})

	org.Admin.Post("/doors", buildInput(org, nil)).RequireStatus(http.StatusCreated)
}

func TestAnotherOrganisationsRowsAreNotFound(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := "/doors/" + org.CreateDoor("R-1").String()
	other := org.CreateOrganisation()
	otherPath := "/doors/" + other.CreateDoor("R-2").String()

	other.Admin.Get(path).RequireStatus(http.StatusNotFound)
	other.Admin.Delete(path).RequireStatus(http.StatusNotFound)
	other.Admin.Put(path, buildInput(other, servertest.Object{"version": 1})).RequireStatus(http.StatusNotFound)
	other.Admin.Put(otherPath, buildInput(org, servertest.Object{"version": 1})).RequireStatus(http.StatusNotFound)
	other.Admin.Post("/doors", buildInput(org, nil)).RequireStatus(http.StatusNotFound)
}

func TestNewDoorIsPublished(t *testing.T) {
	org := servertest.NewOrganisation(t)
	expectedTopics := []api.LiveTopic{api.LiveTopicDoors, api.LiveTopicDoorSettings, api.LiveTopicAudit}
	subscription := org.Admin.SubscribeToUpdates()

	org.Admin.Post("/doors", buildInput(org, nil)).RequireStatus(http.StatusCreated)

	org.Deps.Hub.Flush(t.Context())
	require.ElementsMatch(t, expectedTopics, subscription.TakeTopics())
}
