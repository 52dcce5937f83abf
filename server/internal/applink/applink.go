// Package applink builds and serves the web links that open the app. Mail and chat apps do not make
// a lintel:// address tappable, so a link goes to a page that forwards to one.
package applink

import (
	_ "embed"
	"fmt"
	"html/template"

	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/platform/secret"
)

// Route is the path of the forwarding page.
const Route = "/open"

const contentSecurityPolicy = "default-src 'none'; script-src 'nonce-%[1]s'; style-src 'nonce-%[1]s'; " +
	"base-uri 'none'; frame-ancestors 'none'"

var (
	//go:embed page.html
	pageSource   string
	pageTemplate = template.Must(template.New("page.html").Parse(pageSource))
)

// BuildURL returns the link that opens appPath. The path goes in the fragment, which browsers send
// to no server, so a token in it reaches no log and no Referer header.
func BuildURL(publicURL, appPath string) string {
	return publicURL + Route + "#" + appPath
}

// NewPageHandler serves the forwarding page.
func NewPageHandler(publicURL string) fiber.Handler {
	return func(c *fiber.Ctx) error {
		nonce := secret.GenerateToken()
		c.Set(fiber.HeaderContentSecurityPolicy, fmt.Sprintf(contentSecurityPolicy, nonce))
		c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
		c.Type("html", "utf-8")
		return pageTemplate.Execute(c, map[string]string{"Nonce": nonce, "PublicURL": publicURL})
	}
}
