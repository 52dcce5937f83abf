package servertest

import (
	"bytes"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"strings"

	"github.com/stretchr/testify/require"
	"golang.org/x/net/html"

	"lintel/server/internal/api"
)

// Browser requests web pages and keeps their cookies. It follows no redirect.
type Browser struct {
	client  Client
	cookies *cookiejar.Jar
	origin  *url.URL
}

// Element is an HTML element, with the text of its descendants.
type Element struct {
	Text       string
	Attributes map[string]string
}

// NewBrowser returns a signed-out browser.
func (s *Server) NewBrowser() Browser {
	cookies, err := cookiejar.New(nil)
	require.NoError(s.t, err)
	origin, err := url.Parse(s.Deps.Config.PublicURL)
	require.NoError(s.t, err)
	return Browser{client: s.NewClient(""), cookies: cookies, origin: origin}
}

// CreateWebTicket returns the path that signs a browser in as the client's user.
func (c Client) CreateWebTicket() string {
	return "/web/enter?ticket=" + DecodeBody[api.WebTicket](c.Post("/web-tickets", nil)).Ticket
}

// OpenWebView returns a browser that a ticket has signed in as the client's user.
func (c Client) OpenWebView() Browser {
	browser := c.server.NewBrowser()
	browser.Get(c.CreateWebTicket()).RequireStatus(http.StatusSeeOther)
	return browser
}

// WithHeader returns the same browser, sending one more header.
func (b Browser) WithHeader(name, value string) Browser {
	b.client = b.client.WithHeader(name, value)
	return b
}

func (b Browser) Get(path string) Response { return b.send(http.MethodGet, path, nil) }

func (b Browser) PostForm(path string, form url.Values) Response {
	return b.WithHeader("Content-Type", "application/x-www-form-urlencoded").send(http.MethodPost, path, []byte(form.Encode()))
}

func (b Browser) send(method, path string, body []byte) Response {
	var pairs []string
	for _, cookie := range b.cookies.Cookies(b.origin) {
		pairs = append(pairs, cookie.String())
	}
	response := b.client.WithHeader("Cookie", strings.Join(pairs, "; ")).Send(method, path, body)
	b.cookies.SetCookies(b.origin, response.ListCookies())
	return response
}

// ListCookies returns the cookies that the response sets.
func (r Response) ListCookies() []*http.Cookie {
	return (&http.Response{Header: r.Header}).Cookies()
}

// FindElements parses the body as HTML and returns the elements named tagName.
func (r Response) FindElements(tagName string) []Element {
	document, err := html.Parse(bytes.NewReader(r.Body))
	require.NoError(r.t, err)
	var elements []Element
	for node := range document.Descendants() {
		if node.Type == html.ElementNode && node.Data == tagName {
			elements = append(elements, toElement(node))
		}
	}
	return elements
}

// ListTexts returns the text of each element named tagName.
func (r Response) ListTexts(tagName string) []string {
	var texts []string
	for _, element := range r.FindElements(tagName) {
		texts = append(texts, element.Text)
	}
	return texts
}

func toElement(node *html.Node) Element {
	element := Element{Attributes: map[string]string{}}
	for _, attribute := range node.Attr {
		element.Attributes[attribute.Key] = attribute.Val
	}
	for descendant := range node.Descendants() {
		if descendant.Type == html.TextNode {
			element.Text += descendant.Data
		}
	}
	return element
}
