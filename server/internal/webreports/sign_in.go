package webreports

import (
	"path"
	"strings"

	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/validation"
)

type viewerKey struct{}

type signInPage struct {
	layout
	ActionURL    string
	Email        string
	ErrorMessage string
}

var errIncompleteSignIn = apperror.New(apperror.KindInvalid, "invalidInput", "Enter your e-mail address and password.")

// getViewer returns nil unless requireViewer has run.
func getViewer(c *fiber.Ctx) *viewer {
	current, _ := c.Locals(viewerKey{}).(*viewer)
	return current
}

// requireViewer redirects a signed-out browser to sign-in, which returns it to the requested report.
func (p *pages) requireViewer(c *fiber.Ctx) error {
	current, err := p.authenticateViewer(c.UserContext(), p.getCookie(c, sessionCookie))
	if apperror.HasKind(err, apperror.KindUnauthenticated) {
		kind := strings.TrimSuffix(path.Base(c.Path()), ".csv")
		return c.Redirect(p.buildSignInPath(c, kind), fiber.StatusSeeOther)
	}
	if err != nil {
		return err
	}
	c.Locals(viewerKey{}, &current)
	return c.Next()
}

func (p *pages) buildSignInPath(c *fiber.Ctx, kind string) string {
	query := copyFilterQuery(c)
	if api.ReportKind(kind).Valid() {
		query.Set("kind", kind)
	}
	return p.buildPath("sign-in", query)
}

func (p *pages) buildSignInPage(c *fiber.Ctx) signInPage {
	return signInPage{layout: p.buildLayout(c, "Sign in"), ActionURL: p.buildSignInPath(c, c.Query("kind"))}
}

func (p *pages) showSignIn(c *fiber.Ctx) error {
	return renderPage(c, "sign-in.html", p.buildSignInPage(c))
}

func (p *pages) submitSignIn(c *fiber.Ctx) error {
	input := api.SignInJSONRequestBody{Email: strings.TrimSpace(getFormField(c, "email")), Password: getFormField(c, "password")}
	if validation.ValidateStruct(input) != nil {
		return p.renderSignInRefusal(c, input.Email, errIncompleteSignIn)
	}
	token, err := p.signIn(c.UserContext(), input.Email, input.Password)
	if err != nil {
		return p.renderSignInRefusal(c, input.Email, err)
	}
	return p.startWebSession(c, token)
}

func (p *pages) renderSignInRefusal(c *fiber.Ctx, email string, err error) error {
	status, body := p.describeError(err)
	if status >= fiber.StatusInternalServerError {
		return err
	}
	page := p.buildSignInPage(c)
	page.Email, page.ErrorMessage = email, body.Message
	return renderPage(c.Status(status), "sign-in.html", page)
}

func (p *pages) enterWithTicket(c *fiber.Ctx) error {
	token, err := p.redeemTicket(c.UserContext(), c.Query("ticket"))
	if err != nil {
		return err
	}
	return p.startWebSession(c, token)
}

// startWebSession redirects to the report that the query names. It takes no URL from the request, so
// it cannot redirect to another site.
func (p *pages) startWebSession(c *fiber.Ctx, token string) error {
	c.Cookie(p.buildCookie(sessionCookie, token))
	if kind := c.Query("kind"); api.ReportKind(kind).Valid() {
		return c.Redirect(p.buildPath(kind, copyFilterQuery(c)), fiber.StatusSeeOther)
	}
	return c.Redirect(p.buildPath("", nil), fiber.StatusSeeOther)
}

func (p *pages) submitSignOut(c *fiber.Ctx) error {
	if err := p.signOut(c.UserContext(), *getViewer(c), p.getCookie(c, sessionCookie)); err != nil {
		return err
	}
	p.deleteCookie(c, sessionCookie)
	return c.Redirect(p.buildPath("sign-in", nil), fiber.StatusSeeOther)
}
