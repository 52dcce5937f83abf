package sitegateway

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
)

const (
	// responseTimeout runs until the headers arrive; a large snapshot then has transferTimeout.
	responseTimeout = 30 * time.Second
	transferTimeout = 5 * time.Minute
)

// statusError is a response other than 2xx.
type statusError struct {
	operation string
	status    int
	message   string
}

func (e *statusError) Error() string {
	return fmt.Sprintf("%s: status %d %s", e.operation, e.status, e.message)
}

func hasStatus(err error, statuses ...int) bool {
	failure, isResponse := errors.AsType[*statusError](err)
	return isResponse && slices.Contains(statuses, failure.status)
}

// serverClient calls the server's gateway API, and keeps the server's time.
type serverClient struct {
	baseURL    string
	gatewayKey string
	transport  *http.Transport
	// clockOffset is the server's time minus this machine's, as a time.Duration.
	clockOffset atomic.Int64
}

func newServerClient(options Options) (*serverClient, error) {
	serverURL, err := url.Parse(options.ServerURL)
	if err != nil || serverURL.Host == "" || (serverURL.Scheme != "http" && serverURL.Scheme != "https") {
		return nil, fmt.Errorf("SERVER_URL must be an absolute http or https URL, got %q", options.ServerURL)
	}
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.ResponseHeaderTimeout = responseTimeout
	// One per background loop and some for swipes, which then need no TLS handshake.
	transport.MaxIdleConnsPerHost = 8
	return &serverClient{baseURL: strings.TrimRight(options.ServerURL, "/"), gatewayKey: options.GatewayKey, transport: transport}, nil
}

// Now returns the server's time, or this machine's until the server has answered.
func (c *serverClient) Now() time.Time {
	return time.Now().Add(time.Duration(c.clockOffset.Load())).Round(0)
}

func (c *serverClient) getSnapshot(ctx context.Context, cursor *string) (api.Snapshot, error) {
	query := url.Values{}
	if cursor != nil {
		query.Set("cursor", *cursor)
	}
	var snapshot api.Snapshot
	sentAt := time.Now()
	if err := c.sendRequest(ctx, http.MethodGet, "/gateway/snapshot?"+query.Encode(), nil, &snapshot); err != nil {
		return api.Snapshot{}, err
	}
	// The server read its clock between sentAt and now. The offset moves only when it is outside
	// those bounds, so that network jitter cannot reorder consecutive events.
	lowest, highest := time.Until(snapshot.ServerTime), snapshot.ServerTime.Sub(sentAt)
	c.clockOffset.Store(min(max(c.clockOffset.Load(), int64(lowest)), int64(highest)))
	return snapshot, nil
}

func (c *serverClient) postEvents(ctx context.Context, events []api.GatewayEvent) ([]api.GatewayEventResult, error) {
	var response api.GatewayEventResults
	if err := c.sendRequest(ctx, http.MethodPost, "/gateway/events", map[string]any{"events": events}, &response); err != nil {
		return nil, err
	}
	if len(response.Results) != len(events) {
		return nil, fmt.Errorf("server returned %d results for %d events", len(response.Results), len(events))
	}
	return response.Results, nil
}

func (c *serverClient) postHeartbeat(ctx context.Context, readers []api.ReaderHeartbeat) error {
	return c.sendRequest(ctx, http.MethodPost, "/gateway/heartbeats", api.HeartbeatInput{Readers: readers}, nil)
}

func (c *serverClient) claimUnlocks(ctx context.Context, driver api.Driver) ([]api.ClaimedUnlock, error) {
	var response api.ClaimedUnlockList
	err := c.sendRequest(ctx, http.MethodPost, "/gateway/unlock-commands/claim", api.UnlockClaimInput{Driver: driver}, &response)
	return response.Items, err
}

func (c *serverClient) putUnlockOutcome(ctx context.Context, commandID uuid.UUID, isUnlocked bool) error {
	path := "/gateway/unlock-commands/" + commandID.String() + "/outcome"
	return c.sendRequest(ctx, http.MethodPut, path, api.UnlockOutcomeInput{IsUnlocked: isUnlocked}, nil)
}

// sendRequest sends body and decodes the response into result. Either can be nil.
func (c *serverClient) sendRequest(ctx context.Context, method, path string, body, result any) error {
	ctx, cancel := context.WithTimeout(ctx, transferTimeout)
	defer cancel()
	var encodedBody bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encodedBody).Encode(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, &encodedBody)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+c.gatewayKey)
	request.Header.Set("Content-Type", "application/json")
	operation := method + " " + request.URL.Path

	response, err := c.transport.RoundTrip(request)
	if err != nil {
		return fmt.Errorf("%s: %w", operation, err)
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil {
		return fmt.Errorf("%s: %w", operation, err)
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		var refusal api.ErrorBody
		_ = json.Unmarshal(content, &refusal) // A proxy's error page has no message.
		return &statusError{operation: operation, status: response.StatusCode, message: refusal.Message}
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(content, result)
}
