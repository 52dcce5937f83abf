package main

import (
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"

	"lintel/server/dev/fakesenders"
	"lintel/server/dev/seed"
	"lintel/server/internal/organisations"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/secret"
	"lintel/server/internal/server"
)

// controls are the routes under /dev that end-to-end tests use.
type controls struct {
	deps     platform.Dependencies
	server   *server.Server
	clock    *settableClock
	recorder *fakesenders.Recorder
}

func (c controls) registerRoutes() {
	routes := c.server.App.Group("/dev/", requireLoopback)
	routes.Put("/clock", c.setClock)
	routes.Post("/jobs", c.runJobs)
	routes.Post("/organisations", c.createOrganisation)
	routes.Get("/messages", c.listMessages)
}

func requireLoopback(request *fiber.Ctx) error {
	if strings.HasPrefix(strings.ToLower(request.Path()), "/dev/") && !request.Context().RemoteIP().IsLoopback() {
		return fiber.ErrNotFound
	}
	return request.Next()
}

// setClock also runs the periodic jobs, so that what is due at the new time has happened.
func (c controls) setClock(request *fiber.Ctx) error {
	var body struct {
		Now time.Time `json:"now"`
	}
	if err := request.BodyParser(&body); err != nil {
		return err
	}
	c.clock.SetTime(body.Now)
	return c.runJobs(request)
}

func (c controls) runJobs(request *fiber.Ctx) error {
	if err := c.server.RunJobsOnce(request.UserContext()); err != nil {
		return err
	}
	return request.SendStatus(fiber.StatusNoContent)
}

func (c controls) listMessages(request *fiber.Ctx) error {
	return request.JSON(fiber.Map{
		"emails": c.recorder.ListEmails(), "sms": c.recorder.ListSMS(), "pushes": c.recorder.ListPushes(),
	})
}

// createOrganisation creates an empty organisation. The JSON body overrides the defaults.
func (c controls) createOrganisation(request *fiber.Ctx) error {
	input := organisations.CreateInput{
		Name:          "Northwind Works",
		Edition:       "large",
		Deployment:    "enterprise",
		Timezone:      "America/Chicago",
		AdminName:     "Alex Morgan",
		AdminEmail:    "admin-" + strings.ToLower(secret.GenerateToken()[:8]) + "@example.com",
		AdminPassword: seed.Password,
	}
	if err := request.BodyParser(&input); err != nil {
		return err
	}
	orgID, _, err := organisations.NewService(c.deps).CreateOrganisation(request.UserContext(), input)
	if err != nil {
		return err
	}
	return request.JSON(fiber.Map{"orgId": orgID, "email": input.AdminEmail, "password": input.AdminPassword})
}
