// Package seed creates the sample company and its test logins.
package seed

import (
	"context"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/identity"
)

// Password is the password of every test login.
const Password = "lintel-dev-password"

// company is what the seeding steps have created so far.
type company struct {
	platform.Dependencies
	orgID uuid.UUID
	// siteIDs holds Riverside HQ, then Harbour Depot.
	siteIDs     []uuid.UUID
	usersByRole map[api.Role]identity.User
	// gateways is in the order of siteIDs.
	gateways []identity.Gateway
	// Package sample lists the names.
	doorIDsByName        map[string]uuid.UUID
	accessGroupIDsByName map[string]uuid.UUID
	shiftIDsByName       map[string]uuid.UUID
	personIDsByName      map[string]uuid.UUID
}

// CreateCompanyOnce does nothing when the sample company exists.
func CreateCompanyOnce(ctx context.Context, deps platform.Dependencies) error {
	var organisationCount int64
	if err := deps.DB.WithContext(ctx).Table("organisations").Count(&organisationCount).Error; err != nil || organisationCount > 0 {
		return err
	}
	c := &company{Dependencies: deps, usersByRole: map[api.Role]identity.User{}}
	steps := []func(context.Context) error{
		c.createOrganisation,
		c.createSites,
		c.createLogins,
		c.createDoors,
		c.createGateways,
		c.createAccessGroups,
		c.createShifts,
		c.createHolidays,
		c.createPeople,
		c.createCards,
		c.withdrawAccess,
		c.createImport,
		c.linkLoginsToPeople,
		c.createOtherUsers,
		c.createHistory,
		c.createLeave,
		c.createCorrections,
		c.createDecisions,
		c.createAlarms,
		c.createBlockEntries,
		c.createVisits,
		c.createDrill,
	}
	return deps.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		for _, runStep := range steps {
			if err := runStep(ctx); err != nil {
				return err
			}
		}
		return nil
	})
}
