package seed

import (
	"context"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/messaging"
	"lintel/server/internal/users"
)

// createOtherUsers adds two hosts and an open invitation besides the test logins.
func (c *company) createOtherUsers(ctx context.Context) error {
	deps := c.Dependencies
	deps.Senders = messaging.Senders{}
	inputs := []api.UserInput{
		{Email: "mei.kato@example.com", PersonID: new(c.personIDsByName["Mei Kato"]), Password: new(Password)},
		{Email: "tomas.ortega@example.com", PersonID: new(c.personIDsByName["Tomás Ortega"]), Password: new(Password)},
		{Email: "ade.bello@example.com", PersonID: new(c.personIDsByName["Ade Bello"])},
	}
	for _, input := range inputs {
		input.Role = api.RoleHost
		if _, err := users.NewService(deps).CreateUser(ctx, c.usersByRole[api.RoleAdmin], input); err != nil {
			return err
		}
	}
	return nil
}
