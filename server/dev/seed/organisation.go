package seed

import (
	"context"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/organisations"
	"lintel/server/internal/platform/database"
)

func (c *company) createOrganisation(ctx context.Context) (err error) {
	c.orgID, _, err = organisations.NewService(c.Dependencies).CreateOrganisation(ctx, organisations.CreateInput{
		Name:          "Alder & Finch",
		Edition:       "medium",
		Deployment:    "enterprise",
		Timezone:      "America/Chicago",
		AdminName:     "Alex Morgan",
		AdminEmail:    "admin@example.com",
		AdminPassword: Password,
	})
	return err
}

func (c *company) createSites(ctx context.Context) error {
	c.siteIDs = []uuid.UUID{database.NewID(), database.NewID()}
	return c.DB.WithContext(ctx).Exec(`
		INSERT INTO sites (id, org_id, name, lat, lng, timezone, country_code, created_at) VALUES
			(@firstID, @orgID, 'Riverside HQ', 41.8868, -87.6386, 'America/Chicago', 'US', @now),
			(@secondID, @orgID, 'Harbour Depot', 39.2640, -76.5790, 'America/New_York', 'US', @now)`,
		map[string]any{"firstID": c.siteIDs[0], "secondID": c.siteIDs[1], "orgID": c.orgID, "now": c.Clock.Now()}).Error
}

// createLogins adds <role>@example.com for each role but admin, with the admin's password.
func (c *company) createLogins(ctx context.Context) error {
	err := c.DB.WithContext(ctx).Exec(`
		WITH created AS (
			INSERT INTO users (id, org_id, email, display_name, search_key, password_hash, role, active, created_at)
			SELECT gen_random_uuid(), org_id, login.role || ?, login.name, lower(login.name), password_hash, login.role, true, created_at
			FROM users, (VALUES ('operator', 'Sam Reyes'), ('hr', 'Hannah Okafor'), ('host', 'Priya Nair')) AS login (role, name)
			RETURNING id)
		INSERT INTO user_sites SELECT created.id, sites.id FROM created, sites`, "@example.com").Error
	if err != nil {
		return err
	}
	return c.loadUsers(ctx)
}

// loadUsers reads the logins' current scope, for steps that call services as those users.
func (c *company) loadUsers(ctx context.Context) error {
	authService := auth.NewService(c.Dependencies)
	for _, role := range []api.Role{api.RoleAdmin, api.RoleOperator, api.RoleHR, api.RoleHost} {
		token, err := authService.SignIn(ctx, string(role)+"@example.com", Password)
		if err != nil {
			return err
		}
		if c.usersByRole[role], err = authService.AuthenticateUser(ctx, token); err != nil {
			return err
		}
	}
	return nil
}
