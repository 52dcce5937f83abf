package faults_test

import (
	"fmt"
	"net"
	"net/http"
	"net/url"
	"path/filepath"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devicesim"
	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

const (
	knownCardNumber   = 3141592653
	unknownCardNumber = 2718281828
	mistypedPIN       = "161803398"
	// submittedSecret stands for each password, token or key that a user or an installer types.
	submittedSecret = "s3cret-under-test"
)

var linkTokenPattern = regexp.MustCompile(`\w+$`)

// issuedSecrets are the secrets that the server generates.
type issuedSecrets struct {
	sessionToken, passwordToken, gatewayKey, pin, webTicket string
}

func (d *deployment) assertLogHoldsNoSecret(p *process, otherSecrets ...string) {
	databaseURL, err := url.Parse(d.Deps.Config.Database.URL)
	require.NoError(d.t, err)
	databasePassword, _ := databaseURL.User.Password()
	secrets := append(otherSecrets, fmt.Sprint(knownCardNumber), fmt.Sprint(unknownCardNumber), mistypedPIN,
		submittedSecret, servertest.Password, d.Admin.Token, d.gateway.Token, databasePassword,
		d.Deps.Config.JWTSecret, d.Deps.Config.CredentialHMACKey)
	for line := range strings.Lines(p.readLog()) {
		for _, secret := range secrets {
			assert.NotContains(d.t, line, secret)
		}
	}
}

func (d *deployment) issueSecrets(server *instance, credentialsPath string) issuedSecrets {
	admin := d.Admin.WithBaseURL(server.url)
	readField := func(name string, response servertest.Response) string {
		return servertest.DecodeBody[object](response)[name].(string)
	}
	linkPath := fmt.Sprintf("/users/%s/password-link", d.CreateUser(api.RoleOperator).UserID)
	return issuedSecrets{
		sessionToken:  readField("token", admin.Post("/auth/login", object{"email": admin.Email, "password": servertest.Password})),
		passwordToken: linkTokenPattern.FindString(readField("url", admin.Post(linkPath, nil))),
		gatewayKey:    readField("gatewayKey", admin.Post("/gateways", object{"siteId": d.SiteID, "name": "Spare"})),
		webTicket:     readField("ticket", admin.Post("/web-tickets", nil)),
		pin:           readField("pin", admin.Post(credentialsPath, object{"kind": "pin"})),
	}
}

// sendSecrets sends each kind of secret, in valid and invalid requests. The responses do not matter.
func (d *deployment) sendSecrets(server *instance, credentialsPath, deviceLoginPath string, issued issuedSecrets) {
	admin, gateway := d.Admin.WithBaseURL(server.url), d.gateway.WithBaseURL(server.url)
	admin.Post("/auth/login", object{"email": submittedSecret, "password": submittedSecret})
	admin.Post("/auth/login", []byte(`{"password": `+submittedSecret))
	admin.Post("/auth/set-password", object{"token": issued.passwordToken, "password": submittedSecret})
	admin.Post("/users", object{"email": "new@example.com", "role": "admin", "password": submittedSecret})
	admin.Put("/me/password", object{"currentPassword": submittedSecret, "newPassword": submittedSecret})
	admin.Put("/me/device", object{"pushToken": submittedSecret, "platform": "ios", "deviceId": "phone"})
	admin.Put(deviceLoginPath, object{"username": "admin", "password": submittedSecret})
	admin.Post(credentialsPath, object{"kind": "card", "value": fmt.Sprint(knownCardNumber)})
	admin.Post(credentialsPath, object{"kind": "card", "value": fmt.Sprint(knownCardNumber, d.lastSeq.Add(1))})
	admin.Post(credentialsPath, object{"kind": "pin", "value": mistypedPIN})
	admin.Get(fmt.Sprint("/people?search=", knownCardNumber))
	admin.Get("/people/" + submittedSecret)
	admin.Get("/" + issued.passwordToken + "?token=" + issued.sessionToken)
	admin.Get("/web/enter?ticket=" + issued.webTicket)
	d.NewClient(submittedSecret).WithBaseURL(server.url).Get("/me")
	d.NewClient(issued.gatewayKey).WithBaseURL(server.url).Get("/gateway/snapshot")
	servertest.OpenSocket(d.t, server.url, issued.sessionToken)
	for _, value := range []any{fmt.Sprint(knownCardNumber), fmt.Sprint(unknownCardNumber), unknownCardNumber, issued.pin, mistypedPIN} {
		for _, kind := range []string{"card", "pin"} {
			swipe := d.buildSwipe("lobby", "", "in")
			swipe["credentialKind"], swipe["credentialValue"] = kind, value
			gateway.Post("/gateway/events", object{"events": []object{swipe}})
		}
	}
}

// failEveryWrite makes PostgreSQL refuse each insert and update, with an error that quotes the row.
func (d *deployment) failEveryWrite() {
	d.ExecuteSQL(`DO $$ DECLARE table_name text; BEGIN
		FOR table_name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limit_counters' LOOP
			EXECUTE format('ALTER TABLE %I ADD CONSTRAINT injected_failure CHECK (false) NOT VALID', table_name);
			COMMIT;
		END LOOP;
	END $$`)
}

func TestServerLogHoldsNoSecretOfARequest(t *testing.T) {
	d := createDeployment(t)
	credentialsPath := fmt.Sprintf("/people/%s/credentials", d.createCardHolder(fmt.Sprint(knownCardNumber)))
	deviceLoginPath := fmt.Sprintf("/doors/%s/device-login", d.createDoor("lobby", object{"driver": "hikvisionIsapi"}))
	server := d.startInstance()
	issued := d.issueSecrets(server, credentialsPath)

	d.sendSecrets(server, credentialsPath, deviceLoginPath, issued)
	d.failEveryWrite()
	d.sendSecrets(server, credentialsPath, deviceLoginPath, issued)

	server.waitForLog("request failed.*injected_failure")
	d.assertLogHoldsNoSecret(server.process, issued.sessionToken, issued.passwordToken, issued.gatewayKey, issued.pin, issued.webTicket)
}

// startFailingProvider returns a loopback port that closes each connection without an answer.
func startFailingProvider(t *testing.T) (port int) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			connection.Close()
		}
	}()
	return listener.Addr().(*net.TCPAddr).Port
}

func TestServerLogHoldsNoSecretOfAFailedDelivery(t *testing.T) {
	d := createDeployment(t)
	d.createDoor("lobby")
	d.createOperatorWithSMS()
	port := startFailingProvider(t)
	server := d.startInstance(
		"SMTP_HOST=127.0.0.1", fmt.Sprint("SMTP_PORT=", port), "SMTP_FROM=lintel@example.com",
		"SMTP_USERNAME=lintel", "SMTP_PASSWORD="+submittedSecret,
		fmt.Sprintf("SMS_URL=http://127.0.0.1:%d/?key=%s", port, submittedSecret), "SMS_AUTHORIZATION="+submittedSecret)

	issued := d.issueSecrets(server, fmt.Sprintf("/people/%s/credentials", d.CreatePerson()))
	d.postEvents(server, d.buildEvent("lobby", "fire"))

	server.waitForLog(`delivery failed.*"smtp"`)
	server.waitForLog(`delivery failed.*"sms"`)
	d.assertLogHoldsNoSecret(server.process, issued.passwordToken)
}

func (d *deployment) startGateway(serverURL string) *process {
	return startProcess(d.t, "lintel-gateway", "run", "SERVER_URL="+serverURL, "GATEWAY_KEY="+d.gateway.Token,
		"SPOOL_PATH="+filepath.Join(d.t.TempDir(), "gateway.spool"), "ADMS_LISTEN_ADDRESS=127.0.0.1:0")
}

func TestGatewayLogHoldsNoSecretOfAnOnlineOrOfflineSwipe(t *testing.T) {
	d := createDeployment(t)
	controller, err := devicesim.StartController(423187757, time.Now)
	require.NoError(t, err)
	t.Cleanup(controller.Close)
	d.createDoor("423187757-1", object{"driver": "uhppote", "device_address": controller.Address()})
	d.createCardHolder(fmt.Sprint(knownCardNumber))
	server := d.startInstance()
	gateway := d.startGateway(server.url)
	gateway.waitForLog("device is online")

	controller.Swipe(1, knownCardNumber, false)
	controller.Swipe(1, unknownCardNumber, false)
	d.WaitForRows(2, "door_events WHERE type = 'swipe'")
	server.kill()
	controller.Swipe(1, unknownCardNumber, false)
	controller.Swipe(1, knownCardNumber, true)

	gateway.waitForLog("deciding without the server|upload is failing|fetch snapshot")
	d.assertLogHoldsNoSecret(gateway)
}

func TestGatewayLogHoldsNoRefusedTerminalPassword(t *testing.T) {
	d := createDeployment(t)
	terminal := devicesim.StartHikvisionTerminal("another-password", time.Now)
	t.Cleanup(terminal.Close)
	doorID := d.createDoor("lobby", object{"driver": "hikvisionIsapi", "device_address": terminal.Address()})
	d.Admin.Put(fmt.Sprintf("/doors/%s/device-login", doorID), object{"username": "admin", "password": submittedSecret}).
		RequireStatus(http.StatusNoContent)

	gateway := d.startGateway(d.startInstance().url)

	gateway.waitForLog("device is failing")
	d.assertLogHoldsNoSecret(gateway)
}

func TestGatewayLogHoldsNoSecretOfAnUnreadableRecord(t *testing.T) {
	d := createDeployment(t)
	d.createDoor("CKJX2200417", object{"driver": "zktecoAdms", "device_address": "127.0.0.1"})
	gateway := d.startGateway(d.startInstance().url)
	terminal := d.NewClient("").WithBaseURL("http://" + gateway.waitForLog(`"admsAddress":"(.+?)"`)[1])
	records := fmt.Sprintf("Card=%[1]d\t2027-03-01 09:00:00\t0\n41\t%[1]d\t0\n41\t2027-03-01 09:00:00\tPasswd=%[2]s\n",
		knownCardNumber, mistypedPIN)

	servertest.WaitUntil(t, "the gateway accepts the terminal", func() bool {
		return terminal.Post("/iclock/cdata?SN=CKJX2200417&table=ATTLOG", []byte(records)).Status == http.StatusOK
	})

	gateway.waitForLog("skipped unreadable record")
	d.assertLogHoldsNoSecret(gateway)
}
