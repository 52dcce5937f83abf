package idempotency_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func postSite(client servertest.Client, name string) servertest.Response {
	return client.WithHeader("Idempotency-Key", "key-1").Post("/sites", servertest.Object{"name": name, "lat": 1, "lng": 2})
}

func TestRepeatedWriteReturnsTheFirstResponse(t *testing.T) {
	org := servertest.NewOrganisation(t)
	first := postSite(org.Admin, "Depot")

	repeated := postSite(org.Admin, "Depot")

	repeated.RequireStatus(http.StatusCreated)
	assert.JSONEq(t, string(first.Body), string(repeated.Body))
}

func TestConcurrentRepeatsWriteOnce(t *testing.T) {
	org := servertest.NewOrganisation(t)

	responses := servertest.RunConcurrently(20, func(int) servertest.Response { return postSite(org.Admin, "Depot") })

	assert.Equal(t, map[int]int{http.StatusCreated: 20}, servertest.CountByStatus(responses))
	assert.Equal(t, 1, org.CountRows("sites WHERE name = 'Depot'"))
}

func TestKeyCannotBeReusedForAnotherRequest(t *testing.T) {
	org := servertest.NewOrganisation(t)
	postSite(org.Admin, "Depot")

	response := postSite(org.Admin, "Annex")

	assert.Equal(t, "idempotencyKeyReused", response.RequireError(http.StatusUnprocessableEntity).Code)
}

func TestRefusedWriteLeavesItsKeyUnused(t *testing.T) {
	org := servertest.NewOrganisation(t)
	postSite(org.Admin, " ").RequireFieldError("name")

	postSite(org.Admin, "Depot").RequireStatus(http.StatusCreated)
}

func TestKeyBelongsToOneUser(t *testing.T) {
	org := servertest.NewOrganisation(t)
	postSite(org.Admin, "Depot")

	postSite(org.CreateUser(api.RoleAdmin), "Annex").RequireStatus(http.StatusCreated)
}
