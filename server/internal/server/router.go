package server

import (
	"strings"

	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/idempotency"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

// guardedRouter puts each operation's access rule in front of its generated route, so that a caller
// is authorised before any input is parsed.
type guardedRouter struct {
	fiber.Router
	auth        *auth.Service
	idempotency *idempotency.Service
}

func newGuardedRouter(router fiber.Router, deps platform.Dependencies) guardedRouter {
	return guardedRouter{Router: router, auth: auth.NewService(deps), idempotency: idempotency.NewService(deps)}
}

func (r guardedRouter) Get(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Add(fiber.MethodGet, path, handlers...)
}

func (r guardedRouter) Post(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Add(fiber.MethodPost, path, handlers...)
}

func (r guardedRouter) Put(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Add(fiber.MethodPut, path, handlers...)
}

func (r guardedRouter) Patch(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Add(fiber.MethodPatch, path, handlers...)
}

func (r guardedRouter) Delete(path string, handlers ...fiber.Handler) fiber.Router {
	return r.Add(fiber.MethodDelete, path, handlers...)
}

func (r guardedRouter) Add(method, path string, handlers ...fiber.Handler) fiber.Router {
	operation := getOperation(method, path)
	var guards []fiber.Handler
	switch {
	case operation.AllowsCaller(api.AccessPublic):
	case operation.ID == ingestOperationID:
		guards = append(guards, newIngestGuard(r.auth))
	case operation.AllowsCaller(api.AccessGateway):
		guards = append(guards, r.authoriseGateway)
	default:
		guards = append(guards, r.newUserAuthoriser(operation))
		if method != fiber.MethodGet && !operation.SkipsIdempotency {
			guards = append(guards, r.idempotency.HandleRequest)
		}
	}
	if operation.HasJSONBody {
		guards = append(guards, prepareJSONBody)
	}
	return r.Router.Add(method, path, append(guards, handlers...)...)
}

func (r guardedRouter) newUserAuthoriser(operation api.Operation) fiber.Handler {
	return func(c *fiber.Ctx) error {
		user, err := r.auth.AuthenticateUser(c.UserContext(), getBearerToken(c))
		if err != nil {
			return err
		}
		if !operation.AllowsCaller(string(user.Role)) {
			return apperror.NewForbidden()
		}
		c.SetUserContext(identity.WithUser(c.UserContext(), user))
		return c.Next()
	}
}

func (r guardedRouter) authoriseGateway(c *fiber.Ctx) error {
	gateway, err := r.auth.AuthenticateGateway(c.UserContext(), getBearerToken(c))
	if err != nil {
		return err
	}
	c.SetUserContext(identity.WithGateway(c.UserContext(), gateway))
	return c.Next()
}

func getBearerToken(c *fiber.Ctx) string {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getOperation returns an Operation that allows no caller when the API has none for method and path.
func getOperation(method, path string) api.Operation {
	for _, operation := range api.Operations {
		if operation.Path == path && operation.Method == method {
			return operation
		}
	}
	return api.Operation{}
}
