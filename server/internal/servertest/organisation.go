package servertest

import (
	"fmt"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/platform/credentialkey"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/secret"
	"lintel/server/internal/platform/textnorm"
)

// Password is the password of every user that CreateUser adds.
const Password = "test-only-password"

const allWeekWindows = `[{"day":0,"from":"00:00","to":"24:00"},{"day":1,"from":"00:00","to":"24:00"},
	{"day":2,"from":"00:00","to":"24:00"},{"day":3,"from":"00:00","to":"24:00"},{"day":4,"from":"00:00","to":"24:00"},
	{"day":5,"from":"00:00","to":"24:00"},{"day":6,"from":"00:00","to":"24:00"}]`

var nameCounter atomic.Int64

// Organisation builds rows in one organisation. Each builder takes column values that override its
// defaults.
type Organisation struct {
	*Server
	ID     uuid.UUID
	SiteID uuid.UUID
	Admin  Client
}

// NewOrganisation returns an organisation on a server of its own.
func NewOrganisation(t testing.TB, options ...Option) *Organisation {
	t.Helper()
	return NewServer(t, options...).CreateOrganisation()
}

// CreateOrganisation adds a large enterprise organisation with one site and a signed-in admin.
func (s *Server) CreateOrganisation(overrides ...Object) *Organisation {
	s.t.Helper()
	o := &Organisation{Server: s}
	o.ID = s.InsertRow("organisations", Object{
		"name": buildName("Organisation "), "edition": "large", "deployment": "enterprise",
		"timezone": Timezone, "created_at": s.Clock.Now(),
	}, overrides...)
	o.SiteID = o.CreateSite()
	o.Admin = o.CreateUser(api.RoleAdmin)
	return o
}

// InsertRow adds a row with a new id to table, and returns that id.
func (s *Server) InsertRow(table string, defaults Object, overrides ...Object) uuid.UUID {
	s.t.Helper()
	id := database.NewID()
	row := MergeObjects(defaults, overrides...)
	row["id"] = id
	require.NoError(s.t, s.Deps.DB.WithContext(s.t.Context()).Table(table).Create(row).Error)
	return id
}

func (o *Organisation) CreateSite(overrides ...Object) uuid.UUID {
	o.t.Helper()
	return o.InsertRow("sites", Object{
		"org_id": o.ID, "name": buildName("Site "), "lat": 41.88, "lng": -87.63, "timezone": Timezone,
		"country_code": "US", "created_at": o.Clock.Now(),
	}, overrides...)
}

// CreateUser returns a signed-in user whose only site is SiteID.
func (o *Organisation) CreateUser(role api.Role, overrides ...Object) Client {
	o.t.Helper()
	authService := auth.NewService(o.Deps)
	passwordHash, err := authService.HashPassword("password", Password)
	require.NoError(o.t, err)
	row := MergeObjects(Object{
		"org_id": o.ID, "email": buildName(string(role)) + "@example.com", "display_name": buildName("User "),
		"password_hash": passwordHash, "role": role, "active": true, "created_at": o.Clock.Now(),
	}, overrides...)
	row["search_key"] = auth.BuildSearchKey(row["display_name"].(string), row["email"].(string))
	userID := o.InsertRow("users", row)
	o.ExecuteSQL("INSERT INTO user_sites (user_id, site_id) VALUES (?, ?)", userID, o.SiteID)
	token, err := authService.CreateSession(o.t.Context(), userID)
	require.NoError(o.t, err)
	// Tests move the clock by months.
	o.ExecuteSQL("UPDATE sessions SET expires_at = '2100-01-01' WHERE user_id = ?", userID)

	client := o.NewClient(token)
	client.UserID, client.Email = userID, row["email"].(string)
	return client
}

// CreateGateway returns a client that holds the new gateway's key.
func (o *Organisation) CreateGateway(overrides ...Object) Client {
	o.t.Helper()
	gatewayKey := secret.GenerateToken()
	o.InsertRow("gateways", Object{
		"org_id": o.ID, "site_id": o.SiteID, "name": buildName("Gateway "),
		"key_hash": secret.HashToken(gatewayKey), "created_at": o.Clock.Now(),
	}, overrides...)
	return o.NewClient(gatewayKey)
}

// CreateDoor adds a closed perimeter door without anti-passback.
func (o *Organisation) CreateDoor(readerID string, overrides ...Object) uuid.UUID {
	o.t.Helper()
	doorID := o.InsertRow("doors", Object{
		"org_id": o.ID, "site_id": o.SiteID, "name": "Door " + readerID, "reader_id": readerID,
		"held_open_sec": 30, "anti_passback": "off", "is_perimeter": true, "created_at": o.Clock.Now(),
	}, overrides...)
	o.ExecuteSQL("INSERT INTO door_states (door_id) VALUES (?)", doorID)
	return doorID
}

// CreateAccessGroup adds a group that may open doorIDs at any time.
func (o *Organisation) CreateAccessGroup(doorIDs []uuid.UUID, overrides ...Object) uuid.UUID {
	o.t.Helper()
	groupID := o.InsertRow("access_groups", Object{
		"org_id": o.ID, "name": buildName("Group "), "windows": allWeekWindows, "created_at": o.Clock.Now(),
	}, overrides...)
	o.ExecuteSQL("INSERT INTO access_group_doors SELECT ?, unnest(?::uuid[])", groupID, database.NewArray(doorIDs))
	return groupID
}

// CreatePerson adds an active person with no access group and no shift.
func (o *Organisation) CreatePerson(overrides ...Object) uuid.UUID {
	o.t.Helper()
	row := MergeObjects(Object{
		"org_id": o.ID, "site_id": o.SiteID, "employee_code": buildName("E-"), "full_name": buildName("Person "),
		"active": true, "start_date": "2027-01-01", "created_at": o.Clock.Now(),
	}, overrides...)
	row["search_key"] = textnorm.Fold(fmt.Sprint(row["full_name"], " ", row["employee_code"]))
	return o.InsertRow("people", row)
}

// CreateCard adds an active card.
func (o *Organisation) CreateCard(personID uuid.UUID, cardNumber string, overrides ...Object) uuid.UUID {
	o.t.Helper()
	return o.InsertRow("credentials", Object{
		"org_id": o.ID, "person_id": personID, "kind": "card", "value": cardNumber, "status": "active",
		"match_key": credentialkey.Build(api.CredentialKindCard, cardNumber, ""), "issued_at": o.Clock.Now(),
	}, overrides...)
}

// CreateCardHolder adds a person in an access group, with a card.
func (o *Organisation) CreateCardHolder(accessGroupID uuid.UUID, cardNumber string) uuid.UUID {
	o.t.Helper()
	personID := o.CreatePerson(Object{"access_group_id": accessGroupID})
	o.CreateCard(personID, cardNumber)
	return personID
}

// InsertPeople adds active people in one statement, with the names Bulk 1, Bulk 2… and the codes B1, B2….
func (o *Organisation) InsertPeople(personCount int) {
	o.t.Helper()
	o.ExecuteSQL(`
		INSERT INTO people (id, org_id, site_id, employee_code, full_name, search_key, active, start_date, created_at)
		SELECT gen_random_uuid(), ?, ?, 'B' || number, 'Bulk ' || number, 'bulk ' || number, true, '2027-01-01', ?
		FROM generate_series(1, ?::integer) AS number`, o.ID, o.SiteID, o.Clock.Now(), personCount)
}

// CreateShift adds a shift from 09:00 to 17:00 on weekdays. Its overrides are fields of the API.
func (o *Organisation) CreateShift(overrides ...Object) uuid.UUID {
	return DecodeBody[api.Shift](o.Admin.Post("/shifts", MergeObjects(Object{
		"name": buildName("Shift "), "start": "09:00", "end": "17:00", "graceMin": 10, "overtimeAfterMin": 30, "weekOff": []int{0, 6},
	}, overrides...))).ID
}

// CreateAlarm adds an open alarm for a forced door, and notifies nobody.
func (o *Organisation) CreateAlarm(overrides ...Object) uuid.UUID {
	o.t.Helper()
	return o.InsertRow("alarms", Object{
		"site_id": o.SiteID, "type": "doorForced", "state": "open", "raised_at": o.Clock.Now(),
	}, overrides...)
}

// CreateVisit adds a visit that is expected now.
func (o *Organisation) CreateVisit(hostPersonID uuid.UUID, overrides ...Object) uuid.UUID {
	o.t.Helper()
	return o.InsertRow("visitors", Object{
		"org_id": o.ID, "site_id": o.SiteID, "full_name": buildName("Visitor "), "host_person_id": hostPersonID,
		"purpose": "Meeting", "badge_code": uuid.NewString(), "state": "expected",
		"expected_at": o.Clock.Now(), "created_at": o.Clock.Now(),
	}, overrides...)
}

func buildName(prefix string) string {
	return fmt.Sprint(prefix, nameCounter.Add(1))
}
