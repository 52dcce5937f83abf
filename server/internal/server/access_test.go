package server_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

var (
	allRoles             = []api.Role{api.RoleAdmin, api.RoleOperator, api.RoleHR, api.RoleHost}
	pathParameterPattern = regexp.MustCompile(`:\w+`)
)

func callOperation(client servertest.Client, operation api.Operation) servertest.Response {
	return client.Send(operation.Method, pathParameterPattern.ReplaceAllString(operation.Path, uuid.NewString()), nil)
}

func TestEveryOperationHasAnAccessRule(t *testing.T) {
	for _, operation := range api.Operations {
		assert.NotEmpty(t, operation.Access, operation.ID)
		if operation.AllowsCaller(api.AccessPublic) || operation.AllowsCaller(api.AccessGateway) {
			assert.Len(t, operation.Access, 1, operation.ID)
		} else {
			assert.Subset(t, []string{"admin", "operator", "hr", "host"}, operation.Access, operation.ID)
		}
	}
}

func TestAnonymousCallerReachesOnlyPublicOperations(t *testing.T) {
	anonymous := servertest.NewServer(t).NewClient("")

	for _, operation := range api.Operations {
		isRefused := callOperation(anonymous, operation).Status == http.StatusUnauthorized
		assert.Equal(t, !operation.AllowsCaller(api.AccessPublic), isRefused, operation.ID)
	}
}

func TestGatewayKeyReachesNoUserOperation(t *testing.T) {
	gateway := servertest.NewOrganisation(t).CreateGateway()

	for _, operation := range api.Operations {
		if !operation.AllowsCaller(api.AccessPublic) && !operation.AllowsCaller(api.AccessGateway) {
			assert.Equal(t, http.StatusUnauthorized, callOperation(gateway, operation).Status, operation.ID)
		}
	}
}

func TestSessionTokenReachesNoGatewayOperation(t *testing.T) {
	admin := servertest.NewOrganisation(t).Admin

	for _, operation := range api.Operations {
		if operation.AllowsCaller(api.AccessGateway) {
			assert.Equal(t, http.StatusUnauthorized, callOperation(admin, operation).Status, operation.ID)
		}
	}
}

func TestEveryRoleAgainstEveryOperation(t *testing.T) {
	org := servertest.NewOrganisation(t)

	for _, role := range allRoles {
		for _, operation := range api.Operations {
			if operation.AllowsCaller(api.AccessPublic) || operation.AllowsCaller(api.AccessGateway) {
				continue
			}
			// Some operations end the caller's session.
			user := org.CreateUser(role, servertest.Object{"person_id": org.CreatePerson()})
			status := callOperation(user, operation).Status
			assert.Equal(t, !operation.AllowsCaller(string(role)), status == http.StatusForbidden, "%s %s", role, operation.ID)
			assert.Less(t, status, http.StatusInternalServerError, "%s %s", role, operation.ID)
		}
	}
}
