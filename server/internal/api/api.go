// Package api holds the types and routes that are generated from openapi.yaml.
package api

import "slices"

//go:generate go run ../../tools/bundle-openapi ../..
//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

// Callers that an operation's x-access list can name besides the user roles.
const (
	AccessPublic  = "public"
	AccessGateway = "gateway"
)

// Operation is what the HTTP layer needs to know about one operation of the API.
type Operation struct {
	ID     string
	Method string
	// Path is in Fiber's syntax, such as /alarms/:id.
	Path             string
	Access           []string
	HasJSONBody      bool
	SkipsIdempotency bool
}

// AllowsCaller reports whether the access list names caller: a role, AccessPublic or AccessGateway.
func (o Operation) AllowsCaller(caller string) bool {
	return slices.Contains(o.Access, caller)
}

// IsEnvelope tells the JSON decoder that a malformed event must not fail the whole batch.
func (*GatewayEventBatch) IsEnvelope() {}

// StandaloneDrivers are those of terminals that decide by themselves, from their own user list.
var StandaloneDrivers = []Driver{DriverZktecoAdms, DriverHikvisionIsapi}

// IsStandalone reports whether the driver's devices decide by themselves, so that access groups,
// anti-passback, interlock, lockdown and remote unlock do not reach them.
func (e Driver) IsStandalone() bool {
	return slices.Contains(StandaloneDrivers, e)
}
