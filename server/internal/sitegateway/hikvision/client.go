package hikvision

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/icholy/digest"

	"lintel/server/internal/sitegateway/device"
)

const (
	requestTimeout   = 15 * time.Second
	maxResponseBytes = 1 << 20
	// pageSize is the largest that terminals advertise; some return fewer rows.
	pageSize          = 30
	maxSearchIDLength = 20
	// searchTimeLayout has no fractional seconds and always an offset: terminals require both.
	searchTimeLayout = "2006-01-02T15:04:05-07:00"
)

// errNonceRetired is a 401 without a challenge, which terminals send during long downloads.
var errNonceRetired = errors.New("status 401 without a challenge")

// client sends read-only requests to one terminal.
type client struct {
	baseURL   string
	transport *digest.Transport
}

func newClient(target device.Device) (*client, error) {
	address, err := device.ParseAddress(target.Address, DefaultPort)
	if err != nil {
		return nil, err
	}
	if target.Username == "" || target.Password == "" {
		return nil, fmt.Errorf("%w: username and password are required", device.FaultMisconfigured)
	}
	return &client{
		baseURL:   "http://" + address.String(),
		transport: &digest.Transport{Username: target.Username, Password: target.Password, Transport: &http.Transport{}},
	}, nil
}

func (c *client) close() {
	c.transport.CloseIdleConnections()
}

// getTime returns the terminal's clock with the UTC offset that it claims, which can be wrong.
func (c *client) getTime(ctx context.Context) (time.Time, error) {
	body, err := c.sendRequest(ctx, http.MethodGet, "/ISAPI/System/time", nil)
	if err != nil {
		return time.Time{}, err
	}
	return parseTime(body)
}

// searchRows calls handlePage for each page of the records from start to end. It pages by
// position, because serial numbers have gaps and wrap.
func (c *client) searchRows(ctx context.Context, start, end time.Time, handlePage func([]json.RawMessage) error) error {
	searchID := rand.Text()[:maxSearchIDLength]
	for position := 0; ; {
		request, err := json.Marshal(map[string]any{"AcsEventCond": map[string]any{
			"searchID":             searchID,
			"searchResultPosition": position,
			"maxResults":           pageSize,
			"major":                0,
			"minor":                0,
			"startTime":            start.Format(searchTimeLayout),
			"endTime":              end.Format(searchTimeLayout),
		}})
		if err != nil {
			return err
		}
		body, err := c.sendRequest(ctx, http.MethodPost, "/ISAPI/AccessControl/AcsEvent?format=json", request)
		if err != nil {
			return err
		}
		rows, hasMore, err := parsePage(body)
		if err != nil {
			return err
		}
		if err := handlePage(rows); err != nil || !hasMore {
			return err
		}
		position += len(rows)
	}
}

// sendRequest negotiates a new nonce at most once, since failures count towards a lockout.
func (c *client) sendRequest(ctx context.Context, method, path string, body []byte) ([]byte, error) {
	reply, err := c.sendAttempt(ctx, method, path, body)
	if errors.Is(err, errNonceRetired) {
		return c.sendAttempt(ctx, method, path, body)
	}
	return reply, err
}

func (c *client) sendAttempt(ctx context.Context, method, path string, body []byte) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	response, err := c.transport.RoundTrip(request)
	if err != nil {
		return nil, fmt.Errorf("%s %s: %w", method, path, err)
	}
	defer response.Body.Close()
	switch {
	case response.StatusCode == http.StatusOK:
		return io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	case response.StatusCode != http.StatusUnauthorized && response.StatusCode != http.StatusForbidden:
		return nil, fmt.Errorf("%s %s: status %d", method, path, response.StatusCode)
	case response.StatusCode == http.StatusUnauthorized && response.Header.Get("WWW-Authenticate") == "":
		return nil, fmt.Errorf("%w: %s %s: %w", device.FaultUnauthorised, method, path, errNonceRetired)
	default:
		return nil, fmt.Errorf("%w: %s %s: status %d", device.FaultUnauthorised, method, path, response.StatusCode)
	}
}
