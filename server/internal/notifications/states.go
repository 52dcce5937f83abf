package notifications

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"lintel/server/internal/api"
)

// statePrecedence decides a channel with several deliveries: one phone that was reached is enough.
var statePrecedence = []api.DeliveryState{api.DeliveryStateSent, api.DeliveryStatePending, api.DeliveryStateFailed}

// GetDeliveryStates returns how far the notifications with this kind and referenceID have got.
func (s *Service) GetDeliveryStates(ctx context.Context, kind string, referenceID uuid.UUID) (api.DeliveryStates, error) {
	const inApp transport = "inApp"
	type stateRow struct {
		Transport transport
		State     api.DeliveryState
	}
	var rows []stateRow
	err := s.DB.WithContext(ctx).Raw(`
		WITH matched AS (SELECT * FROM notifications WHERE reference_id = @referenceID AND kind = @kind)
		SELECT transport, state FROM deliveries WHERE notification_id IN (SELECT id FROM matched)
		UNION
		SELECT @inApp, CASE WHEN shown_at IS NULL THEN 'pending' ELSE 'sent' END
		FROM matched WHERE user_id IS NOT NULL AND (shown_at IS NOT NULL OR expires_at > @now)`,
		map[string]any{"referenceID": referenceID, "kind": kind, "inApp": inApp, "now": s.Clock.Now()}).Scan(&rows).Error
	if err != nil {
		return api.DeliveryStates{}, fmt.Errorf("read delivery states kind=%s reference_id=%s: %w", kind, referenceID, err)
	}
	getState := func(transports ...transport) api.DeliveryState {
		for _, state := range statePrecedence {
			for _, via := range transports {
				if slices.Contains(rows, stateRow{via, state}) {
					return state
				}
			}
		}
		return api.DeliveryStateNone
	}
	return api.DeliveryStates{
		InApp: getState(inApp),
		Push:  getState(transportAPNs, transportFCM),
		Email: getState(transportSMTP),
		SMS:   getState(transportSMS),
	}, nil
}
