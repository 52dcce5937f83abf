package main

import (
	"strings"

	"github.com/gofiber/fiber/v2"
)

// allowFraming lets the browser preview show the web reports in its stand-in web view, an iframe.
func allowFraming(c *fiber.Ctx) error {
	err := c.Next()
	if policy := c.GetRespHeader(fiber.HeaderContentSecurityPolicy); policy != "" {
		c.Set(fiber.HeaderContentSecurityPolicy,
			strings.Replace(policy, "frame-ancestors 'none'", "frame-ancestors localhost:* 127.0.0.1:*", 1))
	}
	return err
}
