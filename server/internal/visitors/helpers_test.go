package visitors_test

import (
	"bytes"
	"image"
	"image/png"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

// fixture is an organisation with an operator and the host Priya Nair.
type fixture struct {
	*servertest.Organisation
	t            testing.TB
	operator     servertest.Client
	host         servertest.Client
	hostPersonID uuid.UUID
}

func newFixture(t testing.TB, options ...servertest.Option) fixture {
	org := servertest.NewServer(t, options...).CreateOrganisation(object{"name": "Alder & Finch"})
	org.ExecuteSQL("UPDATE sites SET name = 'Riverside HQ'")
	hostPersonID := org.CreatePerson(object{"full_name": "Priya Nair", "phone": "+13125550101"})
	return fixture{
		Organisation: org, t: t, hostPersonID: hostPersonID,
		operator: org.CreateUser(api.RoleOperator, object{"display_name": "Sam Reyes"}),
		host:     org.CreateUser(api.RoleHost, object{"person_id": hostPersonID}),
	}
}

func (f fixture) buildInput(overrides ...object) object {
	input := servertest.MergeObjects(object{
		"siteId": f.SiteID, "fullName": "Lena Fischer", "hostPersonId": f.hostPersonID,
		"purpose": "Design review", "expectedAt": f.Clock.Now(),
	}, overrides...)
	maps.DeleteFunc(input, func(_ string, value any) bool { return value == nil })
	return input
}

func (f fixture) createVisitor(overrides ...object) api.Visitor {
	f.t.Helper()
	return servertest.DecodeBody[api.Visitor](f.Admin.Post("/visitors", f.buildInput(overrides...)))
}

func (f fixture) getVisitor(visit api.Visitor) api.Visitor {
	f.t.Helper()
	return servertest.DecodeBody[api.Visitor](f.Admin.Get(buildPath(visit, "")))
}

func (f fixture) attemptCheckIn(visit api.Visitor, overrideNote string) servertest.Response {
	return f.operator.Post(buildPath(visit, "/check-in"), object{"idConfirmed": true, "overrideNote": overrideNote})
}

func (f fixture) checkIn(visit api.Visitor) api.Visitor {
	f.t.Helper()
	return servertest.DecodeBody[api.Visitor](f.attemptCheckIn(visit, ""))
}

func (f fixture) checkOut(visit api.Visitor, body object) api.Visitor {
	f.t.Helper()
	return servertest.DecodeBody[api.Visitor](f.operator.Post(buildPath(visit, "/check-out"), body))
}

func (f fixture) blockPerson(fullName, phone string) api.BlockEntry {
	f.t.Helper()
	return servertest.DecodeBody[api.BlockEntry](
		f.operator.Post("/block-entries", object{"fullName": fullName, "phone": phone, "reason": "Threatened staff"}))
}

func (f fixture) uploadPhoto(client servertest.Client, visit api.Visitor, content []byte) servertest.Response {
	return client.SendFile(http.MethodPut, buildPath(visit, "/photo"), "photo.jpg", content, nil)
}

func encodePNG(t testing.TB, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

func buildPath(visit api.Visitor, suffix string) string {
	return "/visitors/" + visit.ID.String() + suffix
}

func getActivity(client servertest.Client, visit api.Visitor) api.VisitActivity {
	return servertest.DecodeBody[api.VisitActivity](client.Get(buildPath(visit, "/activity")))
}

func listEventKinds(client servertest.Client, visit api.Visitor) []string {
	var kinds []string
	for _, event := range getActivity(client, visit).Events {
		kinds = append(kinds, string(event.Kind))
	}
	return kinds
}

func listNames(client servertest.Client, query string) []string {
	var names []string
	for _, visit := range servertest.DecodeBody[api.VisitorList](client.Get("/visitors?" + query)).Items {
		names = append(names, visit.FullName)
	}
	return names
}
