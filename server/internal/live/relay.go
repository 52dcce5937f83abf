package live

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
)

const (
	relayChannel = "lintel_live"
	// updatesPerPayload keeps a payload under NOTIFY's limit of 8,000 bytes.
	updatesPerPayload = 32
	notifyTimeout     = time.Second
	reconnectDelay    = time.Second
)

type relayPayload struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Updates    []Update  `json:"updates"`
}

// notifyInstances runs outside the transactions that caused updates, because NOTIFY serialises commits.
func (h *Hub) notifyInstances(ctx context.Context, updates []Update) error {
	var payloads []string
	for chunk := range slices.Chunk(updates, updatesPerPayload) {
		payload, err := json.Marshal(relayPayload{InstanceID: h.instanceID, Updates: chunk})
		if err != nil {
			return err
		}
		payloads = append(payloads, string(payload))
	}
	ctx, cancel := context.WithTimeout(ctx, notifyTimeout)
	defer cancel()
	return h.db.WithContext(ctx).Exec("SELECT pg_notify(?, payload) FROM unnest(?::text[]) AS payload",
		relayChannel, database.NewArray(payloads)).Error
}

func (h *Hub) listenToInstances(ctx context.Context) {
	for isReconnect := false; ctx.Err() == nil; isReconnect = true {
		if err := h.receivePayloads(ctx, isReconnect); ctx.Err() == nil {
			h.logger.Warn("listen to other instances", "error", err)
			waitForDuration(ctx, reconnectDelay)
		}
	}
}

func (h *Hub) receivePayloads(ctx context.Context, isReconnect bool) error {
	connection, err := h.db.OpenConnection(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+relayChannel); err != nil {
		return err
	}
	if isReconnect {
		h.deliverAllTopics()
	}
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var payload relayPayload
		if err := json.Unmarshal([]byte(notification.Payload), &payload); err != nil {
			return fmt.Errorf("decode payload on channel=%s: %w", relayChannel, err)
		}
		if payload.InstanceID != h.instanceID {
			h.deliverUpdates(payload.Updates)
		}
	}
}

// deliverAllTopics covers the updates that other instances sent while the listener was disconnected.
func (h *Hub) deliverAllTopics() {
	for _, subscription := range h.listSubscriptions() {
		for topic := range rolesByTopic {
			subscription.addUpdates([]Update{{OrgID: subscription.user.OrgID, Topic: topic}})
		}
	}
}
