package simulator

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/http"
	"slices"

	"github.com/go-json-experiment/json"

	"lintel/server/dev/sample"
	"lintel/server/internal/api"
)

const eventsPerRequest = 500

// Client calls the gateway API as the gateway of one sample site.
type Client struct {
	ServerURL string
	Site      *sample.Site
}

// PostEvents fails when the server refuses any of events.
func (c Client) PostEvents(ctx context.Context, events ...api.GatewayEvent) ([]api.GatewayEventResult, error) {
	var results []api.GatewayEventResult
	for chunk := range slices.Chunk(events, eventsPerRequest) {
		var response api.GatewayEventResults
		if err := c.sendJSON(ctx, http.MethodPost, "/gateway/events", map[string]any{"events": chunk}, &response); err != nil {
			return nil, err
		}
		results = append(results, response.Results...)
	}
	for index, result := range results {
		if result.Error != nil {
			return nil, fmt.Errorf("event refused reader_id=%s: %s", events[index].ReaderID, result.Error.Message)
		}
	}
	return results, nil
}

// PostHeartbeat reports every sample reader of the site as online.
func (c Client) PostHeartbeat(ctx context.Context) (api.HeartbeatResult, error) {
	var input api.HeartbeatInput
	for _, door := range c.Site.Doors {
		input.Readers = append(input.Readers, api.ReaderHeartbeat{ReaderID: door.ReaderID, ClockDriftSec: new(int64(0))})
	}
	var result api.HeartbeatResult
	err := c.sendJSON(ctx, http.MethodPost, "/gateway/heartbeats", input, &result)
	return result, err
}

func (c Client) sendJSON(ctx context.Context, method, path string, input, output any) error {
	body, err := json.Marshal(input)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, method, c.ServerURL+path, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+c.Site.GatewayKey)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	if response.StatusCode == http.StatusNoContent {
		return nil
	}
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("%s %s returned status=%d: %s", method, path, response.StatusCode, content)
	}
	return json.Unmarshal(content, output)
}
