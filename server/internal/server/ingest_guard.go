package server

import (
	"cmp"
	"sync"

	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/auth"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/secret"
)

const ingestOperationID = "ingestEvents"

// newIngestGuard is authoriseGateway without a query for each swipe. A key's gateway and site never
// change, so it caches them. Ingest checks that the key is still valid in the first statement of each
// transaction, before it stores or answers anything.
func newIngestGuard(service *auth.Service) fiber.Handler {
	var gatewaysByKeyHash sync.Map
	return func(c *fiber.Ctx) error {
		ctx, keyHash := c.UserContext(), secret.HashToken(getBearerToken(c))
		gateway, isCached := gatewaysByKeyHash.Load(string(keyHash))
		if !isCached {
			var err error
			if gateway, err = service.FindGateway(ctx, keyHash); err != nil {
				return err
			}
			gatewaysByKeyHash.Store(string(keyHash), gateway)
		}
		c.SetUserContext(identity.WithGateway(ctx, gateway.(identity.Gateway)))
		err := c.Next()
		if err == nil || database.IsUnavailable(err) {
			return err
		}
		// A revoked key is answered as such, whatever else is wrong with the request.
		gatewaysByKeyHash.Delete(string(keyHash))
		_, keyError := service.FindGateway(ctx, keyHash)
		return cmp.Or(keyError, err)
	}
}
