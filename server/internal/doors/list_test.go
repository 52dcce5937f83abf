package doors_test

import (
	"maps"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func listDoorNames(client servertest.Client, query string) (names []string, nextCursor *string) {
	page := servertest.DecodeBody[struct {
		Items      []api.DoorName `json:"items"`
		NextCursor *string        `json:"nextCursor"`
	}](client.Get("/doors?" + query))
	for _, door := range page.Items {
		names = append(names, door.Name)
	}
	return names, page.NextCursor
}

func TestDoorsArePagedByNameWithoutLetterCase(t *testing.T) {
	org := servertest.NewOrganisation(t)
	for _, name := range []string{"Cellar", "bay", "Atrium"} {
		org.CreateDoor(name, servertest.Object{"name": name})
	}

	firstPage, cursor := listDoorNames(org.Admin, "limit=2")
	lastPage, lastCursor := listDoorNames(org.Admin, "limit=2&cursor="+*cursor)

	require.Equal(t, []string{"Atrium", "bay"}, firstPage)
	require.Equal(t, []string{"Cellar"}, lastPage)
	require.Nil(t, lastCursor)
}

func TestSearchMatchesNameOrReaderLiterally(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateDoor("R-1", servertest.Object{"name": "Café"})
	org.CreateDoor("R-2", servertest.Object{"name": "Lobby"})
	for search, expectedNames := range map[string][]string{"CAFE": {"Café"}, "r-2": {"Lobby"}, "%": nil} {
		names, _ := listDoorNames(org.Admin, "search="+url.QueryEscape(search))

		require.Equal(t, expectedNames, names, search)
	}
}

func TestStateFilterListsOnlyDoorsInThatState(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateDoor("A")
	org.ExecuteSQL("UPDATE door_states SET sensor_state = 'forced' WHERE door_id = ?", org.CreateDoor("B"))

	names, _ := listDoorNames(org.CreateUser(api.RoleOperator), "state=forced")

	require.Equal(t, []string{"Door B"}, names)
}

func TestStateCountsCoverTheCallersSites(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateDoor("A")
	org.CreateDoor("B", servertest.Object{"site_id": org.CreateSite()})
	org.ExecuteSQL("UPDATE door_states SET is_offline = true WHERE door_id = ?", org.CreateDoor("C"))

	counts := servertest.DecodeBody[api.DoorStateCounts](org.CreateUser(api.RoleOperator).Get("/door-state-counts"))

	require.Equal(t, api.DoorStateCounts{Closed: 1, Offline: 1}, counts)
}

func TestHRGetsOnlyNames(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateDoor("R-1")

	page := servertest.DecodeBody[struct {
		Items []servertest.Object `json:"items"`
	}](org.CreateUser(api.RoleHR).Get("/doors"))

	require.Equal(t, []string{"id", "name", "siteId", "siteName"}, slices.Sorted(maps.Keys(page.Items[0])))
}

func TestHRCannotFilterByState(t *testing.T) {
	org := servertest.NewOrganisation(t)

	org.CreateUser(api.RoleHR).Get("/doors?state=open").RequireStatus(http.StatusForbidden)
}

func TestOperatorGetsNoDeviceAddress(t *testing.T) {
	org := servertest.NewOrganisation(t)
	doorID := org.CreateDoor("R-1", servertest.Object{"device_address": "192.0.2.20"})

	door := servertest.DecodeBody[api.Door](org.CreateUser(api.RoleOperator).Get("/doors/" + doorID.String()))

	require.Nil(t, door.DeviceAddress)
}

func TestOperatorSeesNothingOfAnotherSite(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteID := org.CreateSite()
	doorID := org.CreateDoor("R-1", servertest.Object{"site_id": siteID})
	operator := org.CreateUser(api.RoleOperator)

	require.Empty(t, servertest.DecodeBody[api.DoorList](operator.Get("/doors")).Items)
	operator.Get("/doors/" + doorID.String()).RequireStatus(http.StatusNotFound)
	operator.Get("/doors?siteId=" + siteID.String()).RequireStatus(http.StatusNotFound)
}
