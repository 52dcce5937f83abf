package shifts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func getPolicy(client servertest.Client) api.Policy {
	return servertest.DecodeBody[api.Policy](client.Get("/policy"))
}

func TestPolicyBelongsToOneOrganisation(t *testing.T) {
	org := servertest.NewOrganisation(t)
	other := org.CreateOrganisation()

	org.Admin.Put("/policy", object{"workedTimeMethod": "pairs", "antiPassbackResetHours": 12, "version": 1}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.Policy{WorkedTimeMethod: "pairs", AntiPassbackResetHours: new(12), Version: 2}, getPolicy(org.Admin))
	assert.Equal(t, api.Policy{WorkedTimeMethod: "firstInLastOut", Version: 1}, getPolicy(other.Admin))
}

func TestTimedResetCanBeTurnedOff(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.Admin.Put("/policy", object{"workedTimeMethod": "pairs", "antiPassbackResetHours": 12, "version": 1}).RequireStatus(http.StatusOK)

	org.Admin.Put("/policy", object{"workedTimeMethod": "pairs", "version": 2}).RequireStatus(http.StatusOK)

	assert.Nil(t, getPolicy(org.Admin).AntiPassbackResetHours)
}

func TestStalePolicyEditConflicts(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.Admin.Put("/policy", object{"workedTimeMethod": "pairs", "version": 1}).RequireStatus(http.StatusOK)

	org.Admin.Put("/policy", object{"workedTimeMethod": "firstInLastOut", "version": 1}).RequireStatus(http.StatusConflict)
}
