package messaging

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/go-json-experiment/json"
)

const (
	// SendTimeout limits one attempt.
	SendTimeout      = 15 * time.Second
	maxResponseBytes = 16 << 10
	pingInterval     = time.Minute
)

// NewHTTPClient returns the client for SMS and push requests.
func NewHTTPClient() *http.Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	// Without pings, every request would time out on an HTTP/2 connection that a firewall has dropped.
	transport.HTTP2 = &http.HTTP2Config{SendPingTimeout: pingInterval}
	return &http.Client{
		Transport: transport,
		Timeout:   SendTimeout,
		// A redirect turns the POST into a GET, whose 200 would count as sent.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

// provider is an HTTP service that takes messages.
type provider struct {
	// name starts the sentences that admins read.
	name   string
	client *http.Client
}

type providerResponse struct {
	status int
	body   []byte
}

func (r providerResponse) isSuccess() bool {
	return r.status >= http.StatusOK && r.status < http.StatusMultipleChoices
}

func (p provider) postJSON(ctx context.Context, endpoint string, header http.Header, payload any) (providerResponse, error) {
	requestBody, err := json.Marshal(payload)
	if err != nil {
		return providerResponse{}, fmt.Errorf("encode request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(requestBody))
	if err != nil {
		return providerResponse{}, p.newConnectionError(err)
	}
	request.Header = header
	request.Header.Set("Content-Type", "application/json")
	response, err := p.client.Do(request)
	if err != nil {
		return providerResponse{}, p.newConnectionError(err)
	}
	defer response.Body.Close()
	// The status decides the outcome, so an incomplete body must not cause a second send.
	responseBody, _ := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	return providerResponse{status: response.StatusCode, body: responseBody}, nil
}

// newConnectionError drops the request's URL, which can hold a push token or an API key.
func (p provider) newConnectionError(err error) error {
	if urlError, found := errors.AsType[*url.Error](err); found {
		err = urlError.Err
	}
	return &SendError{Summary: p.name + " didn't answer.", Cause: err}
}

// newStatusError describes a refusal. errorCode is the provider's own, or "".
func (p provider) newStatusError(status int, errorCode string) *SendError {
	kind := FailurePermanent
	if status == http.StatusRequestTimeout || status == http.StatusTooManyRequests || status >= http.StatusInternalServerError {
		kind = FailureTemporary
	}
	if errorCode == "" {
		errorCode = http.StatusText(status)
	}
	return &SendError{Kind: kind, Summary: fmt.Sprintf("%s refused the message (%d %s).", p.name, status, errorCode)}
}

// checkURL leaves value out of its error, because a URL can hold an API key.
func checkURL(variableName, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an absolute http or https URL", variableName)
	}
	return nil
}
