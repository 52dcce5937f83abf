package webreports

import (
	"crypto/subtle"
	"time"

	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/secret"
)

const (
	sessionCookie = "lintel-session"
	csrfCookie    = "lintel-csrf"
)

var errForgedRequest = apperror.New(apperror.KindForbidden, "forgedRequest",
	"This request didn't come from a current Lintel page. Open the reports and try again.")

// buildCookie returns a cookie that ends when the browser closes. A browser drops a Secure cookie
// that arrives over HTTP. The __Host- prefix stops a sibling domain from planting one.
func (p *pages) buildCookie(name, value string) *fiber.Cookie {
	if p.isHTTPS {
		name = "__Host-" + name
	}
	return &fiber.Cookie{Name: name, Value: value, Path: "/", Secure: p.isHTTPS, HTTPOnly: true, SameSite: fiber.CookieSameSiteLaxMode}
}

func (p *pages) getCookie(c *fiber.Ctx, name string) string {
	return c.Cookies(p.buildCookie(name, "").Name)
}

func (p *pages) deleteCookie(c *fiber.Ctx, name string) {
	cookie := p.buildCookie(name, "")
	cookie.Expires = time.Unix(0, 0)
	c.Cookie(cookie)
}

// ensureCSRFToken returns the double-submit token for forms. Fiber's CSRF middleware keeps tokens in
// one process, and so fails behind a load balancer.
func (p *pages) ensureCSRFToken(c *fiber.Ctx) string {
	token := p.getCookie(c, csrfCookie)
	if token == "" {
		token = secret.GenerateToken()
		c.Cookie(p.buildCookie(csrfCookie, token))
	}
	return token
}

func (p *pages) checkCSRFToken(c *fiber.Ctx) error {
	token := p.getCookie(c, csrfCookie)
	if token == "" || subtle.ConstantTimeCompare([]byte(token), []byte(getFormField(c, "csrfToken"))) != 1 {
		return errForgedRequest
	}
	return c.Next()
}

// refuseCrossSite also guards the GET requests that have an effect, which carry no CSRF token.
func refuseCrossSite(c *fiber.Ctx) error {
	if c.Get("Sec-Fetch-Site") == "cross-site" {
		return errForgedRequest
	}
	return c.Next()
}

// getFormField reads only the body, where c.FormValue would accept a password in the URL.
func getFormField(c *fiber.Ctx, name string) string {
	return string(c.Request().PostArgs().Peek(name))
}
