package webreports

import (
	"embed"
	"html/template"
	"net/http"
	"net/url"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/etag"
	"github.com/gofiber/fiber/v2/middleware/filesystem"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/reports"
)

const (
	routePrefix = "/web"

	contentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; " +
		"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

var (
	//go:embed assets
	assetFiles embed.FS
	//go:embed templates
	templateFiles embed.FS

	templates = template.Must(template.New("").Funcs(templateFunctions).ParseFS(templateFiles, "templates/*.html"))

	errorTitlesByStatus = map[int]string{
		fiber.StatusForbidden:       "You can't open this",
		fiber.StatusNotFound:        "Nothing here",
		fiber.StatusTooManyRequests: "The server is busy",
	}
)

// ErrorDescriber returns the status and the user's message for any error.
type ErrorDescriber func(err error) (int, api.ErrorBody)

type pages struct {
	*Service
	reports       *reports.Service
	describeError ErrorDescriber
	// serverPath is the path of PUBLIC_URL, which a reverse proxy removes from requests.
	serverPath string
	isHTTPS    bool
}

// layout is the data of every page. Viewer is nil before sign-in.
type layout struct {
	Title     string
	BasePath  string
	CSRFToken string
	Viewer    *viewer
	Tabs      []link
}

type link struct {
	Label     string
	URL       string
	IsCurrent bool
}

// RegisterPages adds the web pages' routes to app.
func RegisterPages(app fiber.Router, deps platform.Dependencies, reportService *reports.Service, describeError ErrorDescriber) {
	// config.Parse has checked PublicURL.
	publicURL, _ := url.Parse(deps.Config.PublicURL)
	p := &pages{
		Service: NewService(deps), reports: reportService, describeError: describeError,
		serverPath: publicURL.EscapedPath(), isHTTPS: publicURL.Scheme == "https",
	}
	app.Get("/", func(c *fiber.Ctx) error { return c.Redirect(p.buildPath("", nil)) })

	web := app.Group(routePrefix + "/")
	web.Use("assets", etag.New(), allowRevalidation,
		filesystem.New(filesystem.Config{Root: http.FS(assetFiles), PathPrefix: "assets"}))
	addPage := func(method, path string, handlers ...fiber.Handler) {
		web.Add(method, path, append([]fiber.Handler{p.preparePage}, handlers...)...)
	}
	addPage(fiber.MethodGet, "sign-in", p.showSignIn)
	addPage(fiber.MethodPost, "sign-in", refuseCrossSite, p.checkCSRFToken, p.submitSignIn)
	addPage(fiber.MethodPost, "sign-out", refuseCrossSite, p.checkCSRFToken, p.requireViewer, p.submitSignOut)
	addPage(fiber.MethodGet, "enter", refuseCrossSite, p.enterWithTicket)
	addPage(fiber.MethodGet, "", p.requireViewer, p.redirectToFirstReport)
	for _, report := range reportPages {
		addPage(fiber.MethodGet, string(report.kind), p.requireViewer, p.newReportHandler(report))
		addPage(fiber.MethodGet, string(report.kind)+".csv", refuseCrossSite, p.requireViewer, p.newExportHandler(report))
	}
	addPage(fiber.MethodGet, "+", func(*fiber.Ctx) error { return fiber.ErrNotFound })
}

func allowRevalidation(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-cache")
	return c.Next()
}

// preparePage sets the security headers, and answers an error with a page.
func (p *pages) preparePage(c *fiber.Ctx) error {
	c.Set(fiber.HeaderContentSecurityPolicy, contentSecurityPolicy)
	c.Set(fiber.HeaderReferrerPolicy, "same-origin")
	err := c.Next()
	if err == nil {
		return nil
	}
	status, body := p.describeError(err)
	if status >= fiber.StatusInternalServerError {
		p.Logger.Error("page failed", "route", c.Route().Path, "error", err)
	}
	title, found := errorTitlesByStatus[status]
	if !found {
		title = "Couldn't load this"
	}
	return renderPage(c.Status(status), "error.html", struct {
		layout
		Message string
	}{p.buildLayout(c, title), body.Message})
}

func (p *pages) buildLayout(c *fiber.Ctx, title string) layout {
	page := layout{Title: title, BasePath: p.serverPath + routePrefix, CSRFToken: p.ensureCSRFToken(c), Viewer: getViewer(c)}
	if page.Viewer != nil {
		page.Tabs = p.buildTabs(page.Viewer.User, "", nil)
	}
	return page
}

func (p *pages) buildPath(pageName string, query url.Values) string {
	path := p.serverPath + routePrefix + "/" + pageName
	if len(query) == 0 {
		return path
	}
	return path + "?" + query.Encode()
}

func renderPage(c *fiber.Ctx, templateName string, data any) error {
	c.Response().ResetBody()
	return templates.ExecuteTemplate(c.Type("html", "utf-8"), templateName, data)
}
