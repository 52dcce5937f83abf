package servertest

import (
	"bytes"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
)

// Object is a JSON object in a request, or a row's values by column.
type Object = map[string]any

// Client calls the HTTP API, in process unless it has a base URL.
type Client struct {
	// UserID and Email are set when the client is a signed-in user.
	UserID uuid.UUID
	Email  string
	Token  string

	server  *Server
	headers http.Header
	baseURL string
}

// Response is an HTTP response that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client that sends token as its bearer token; "" is an anonymous client.
func (s *Server) NewClient(token string) Client {
	return Client{Token: token, server: s, headers: http.Header{"Content-Type": {"application/json"}}}
}

// WithHeader returns a copy of the client that sends one more header.
func (c Client) WithHeader(name, value string) Client {
	c.headers = c.headers.Clone()
	c.headers.Set(name, value)
	return c
}

// WithBaseURL returns a copy of the client that calls the server at baseURL over TCP.
func (c Client) WithBaseURL(baseURL string) Client {
	c.baseURL = baseURL
	return c
}

func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

func (c Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a []byte body as it is, and any other body as JSON.
func (c Client) Send(method, path string, body any) Response {
	c.server.t.Helper()
	response, err := c.TrySend(method, path, body)
	require.NoError(c.server.t, err)
	return response
}

// SendFile sends a multipart form with content as its part "file".
func (c Client) SendFile(method, path, fileName string, content []byte, fields map[string]string) Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	require.NoError(t, form.Close())
	return c.WithHeader("Content-Type", form.FormDataContentType()).Send(method, path, body.Bytes())
}

// TrySend is Send for a request that may get no response.
func (c Client) TrySend(method, path string, body any) (Response, error) {
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		if content, err = json.Marshal(body, json.Deterministic(true)); err != nil {
			return Response{}, err
		}
	}
	request := httptest.NewRequest(method, c.baseURL+path, bytes.NewReader(content))
	request.Header = c.headers.Clone()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.sendRequest(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.server.t}, err
}

func (c Client) sendRequest(request *http.Request) (*http.Response, error) {
	if c.baseURL != "" {
		return http.DefaultTransport.RoundTrip(request)
	}
	const noTimeout = -1
	return c.server.App.Test(request, noTimeout)
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
}

// RequireError is RequireStatus for a refusal, and returns its body.
func (r Response) RequireError(expectedStatus int) api.ErrorBody {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}

// RequireFieldError stops the test unless the response is a 422 for field, and returns its message.
func (r Response) RequireFieldError(field string) string {
	r.t.Helper()
	body := r.RequireError(http.StatusUnprocessableEntity)
	require.NotNil(r.t, body.FieldErrors, "body: %s", r.Body)
	require.Contains(r.t, *body.FieldErrors, field)
	return (*body.FieldErrors)[field]
}

// DecodeBody stops the test unless the response is a success, and returns its JSON body.
func DecodeBody[Body any](response Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// ListAllItems follows nextCursor to the last page of pathAndQuery, which must contain "?".
func ListAllItems[Item any](client Client, pathAndQuery string) (items []Item) {
	client.server.t.Helper()
	for cursor := new(""); cursor != nil; {
		page := DecodeBody[struct {
			Items      []Item  `json:"items"`
			NextCursor *string `json:"nextCursor"`
		}](client.Get(pathAndQuery + "&cursor=" + *cursor))
		items, cursor = append(items, page.Items...), page.NextCursor
	}
	return items
}

// MergeObjects returns a copy of defaults with the values of overrides, of which the last one wins.
func MergeObjects(defaults Object, overrides ...Object) Object {
	merged := maps.Clone(defaults)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}
