package seed

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"lintel/server/dev/sample"
	"lintel/server/internal/accessgroups"
	"lintel/server/internal/api"
	"lintel/server/internal/doors"
	"lintel/server/internal/gateways"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/secret"
)

func (c *company) createDoors(ctx context.Context) error {
	c.doorIDsByName = map[string]uuid.UUID{}
	for siteIndex, site := range sample.Sites {
		for _, door := range site.Doors {
			input := api.DoorInput{
				SiteID: c.siteIDs[siteIndex], Name: door.Name, ReaderID: door.ReaderID, HeldOpenSec: door.HeldOpenSec,
				AntiPassback: cmp.Or(door.AntiPassback, api.AntiPassbackModeOff), IsPerimeter: &door.IsPerimeter,
			}
			if door.InterlockGroup != "" {
				input.InterlockGroup = &door.InterlockGroup
			}
			created, err := doors.NewService(c.Dependencies).CreateDoor(ctx, c.usersByRole[api.RoleAdmin], input)
			if err != nil {
				return err
			}
			c.doorIDsByName[door.Name] = created.ID
		}
	}
	return nil
}

// createGateways replaces each generated key with the fixed one that the simulator presents.
func (c *company) createGateways(ctx context.Context) error {
	service := gateways.NewService(c.Dependencies)
	for siteIndex, site := range sample.Sites {
		input := api.GatewayInput{SiteID: c.siteIDs[siteIndex], Name: site.GatewayName}
		created, err := service.CreateGateway(ctx, c.usersByRole[api.RoleAdmin], input)
		if err != nil {
			return err
		}
		err = c.DB.WithContext(ctx).
			Exec("UPDATE gateways SET key_hash = ? WHERE id = ?", secret.HashToken(site.GatewayKey), created.ID).Error
		if err != nil {
			return err
		}
		gateway := identity.Gateway{ID: created.ID, OrgID: c.orgID, SiteID: created.SiteID, KeyHash: secret.HashToken(site.GatewayKey)}
		if err := service.RecordHeartbeat(ctx, gateway); err != nil {
			return err
		}
		c.gateways = append(c.gateways, gateway)
	}
	return nil
}

func (c *company) createAccessGroups(ctx context.Context) error {
	c.accessGroupIDsByName = map[string]uuid.UUID{}
	for _, group := range sample.AccessGroups {
		input := api.AccessGroupInput{Name: group.Name}
		for _, door := range group.Doors {
			input.DoorIDs = append(input.DoorIDs, c.doorIDsByName[door.Name])
		}
		for _, day := range group.Days {
			input.Windows = append(input.Windows, api.AccessWindow{Day: int(day), From: group.From, To: group.To})
		}
		created, err := accessgroups.NewService(c.Dependencies).CreateAccessGroup(ctx, c.usersByRole[api.RoleAdmin], input)
		if err != nil {
			return err
		}
		c.accessGroupIDsByName[group.Name] = created.ID
	}
	return nil
}
