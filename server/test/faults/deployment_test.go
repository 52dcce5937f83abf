package faults_test

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

// deployment is a test database with one organisation, on which server instances run.
type deployment struct {
	*servertest.Organisation
	gateway servertest.Client

	t       *testing.T
	groupID uuid.UUID
	lastSeq atomic.Int64
}

// instance is one `lintel-server serve`.
type instance struct {
	*process
	url string
	// applicationName identifies the instance's connections in pg_stat_activity.
	applicationName string
}

func createDeployment(t *testing.T) *deployment {
	t.Parallel()
	server := servertest.NewServer(t)
	// The production binary has only the real clock.
	server.Clock.Advance(server.Clock.Until(time.Now()))
	org := server.CreateOrganisation()
	return &deployment{Organisation: org, gateway: org.CreateGateway(), t: t, groupID: org.CreateAccessGroup(nil)}
}

func (d *deployment) startInstance(extraEnvironment ...string) *instance {
	d.t.Helper()
	started := &instance{applicationName: uuid.NewString()}
	started.process = startProcess(d.t, "lintel-server", "serve", append(extraEnvironment,
		"LISTEN_ADDRESS=127.0.0.1:0",
		"LOG_LEVEL=debug",
		"PUBLIC_URL="+d.Deps.Config.PublicURL,
		"JWT_SECRET="+d.Deps.Config.JWTSecret,
		"CREDENTIAL_HMAC_KEY="+d.Deps.Config.CredentialHMACKey,
		"DATABASE_URL="+d.Deps.Config.Database.URL,
		"DATABASE_MAX_CONNECTIONS=2",
		"DATABASE_MAX_PRIORITY_CONNECTIONS=4",
		"PGAPPNAME="+started.applicationName,
	)...)
	started.url = "http://" + started.waitForLog(`"address":"(.+?)"`)[1]
	d.waitForRelay(started)
	return started
}

// waitForRelay returns once server is listening for the live updates of other instances.
func (d *deployment) waitForRelay(server *instance) {
	d.WaitForRows(1, "pg_stat_activity WHERE application_name = ? AND query LIKE 'LISTEN %' AND state = 'idle'",
		server.applicationName)
}

// dropConnections ends server's connections to this test's database, and waits until they are gone.
func (d *deployment) dropConnections(server *instance) {
	d.ExecuteSQL(`SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = ?`, server.applicationName)
}

func (d *deployment) createDoor(readerID string, overrides ...object) uuid.UUID {
	doorID := d.CreateDoor(readerID, overrides...)
	d.ExecuteSQL("INSERT INTO access_group_doors VALUES (?, ?)", d.groupID, doorID)
	return doorID
}

// createCardHolder adds a person whose card opens every door that createDoor adds.
func (d *deployment) createCardHolder(cardNumber string) uuid.UUID {
	personID := d.CreatePerson(object{"access_group_id": d.groupID, "start_date": "2020-01-01"})
	d.CreateCard(personID, cardNumber)
	return personID
}

func (d *deployment) buildEvent(readerID, eventType string) object {
	return object{"readerId": readerID, "deviceSeq": d.lastSeq.Add(1), "at": time.Now(), "type": eventType}
}

func (d *deployment) buildSwipe(readerID, cardNumber, direction string) object {
	swipe := d.buildEvent(readerID, "swipe")
	swipe["credentialKind"], swipe["credentialValue"], swipe["direction"] = "card", cardNumber, direction
	return swipe
}

func (d *deployment) postEvents(server *instance, events ...object) []api.GatewayEventResult {
	d.t.Helper()
	response := d.gateway.WithBaseURL(server.url).Post("/gateway/events", object{"events": events})
	return servertest.DecodeBody[api.GatewayEventResults](response).Results
}

// openNewDoor adds a door that may stay open for ten minutes, and opens it with its exit button.
func (d *deployment) openNewDoor(server *instance, readerID string) {
	d.createDoor(readerID, object{"held_open_sec": 600})
	d.postEvents(server, d.buildEvent(readerID, "exitRequest"), d.buildEvent(readerID, "doorOpened"))
}

// backdateOpenings stands in for waiting until each door that openNewDoor opened is held.
func (d *deployment) backdateOpenings() {
	d.ExecuteSQL(`UPDATE door_states
		SET opened_at = opened_at - interval '601 seconds', held_check_at = held_check_at - interval '601 seconds'
		WHERE opened_at IS NOT NULL`)
}
