// Package ingest decides and stores the events that gateways post, and owns the state that follows
// from them: presence and door state.
package ingest

import (
	"context"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/identity"
)

// Handler serves this package's operations.
type Handler struct {
	service  *Service
	swipes   *swipeQueue
	splitter *batchSplitter
}

// NewHandler returns a Handler on deps.
func NewHandler(deps platform.Dependencies) *Handler {
	service := NewService(deps)
	return &Handler{service: service, swipes: newSwipeQueue(service), splitter: newBatchSplitter(service)}
}

// IngestEvents answers an invalid event with its own error, and ingests the others.
func (h *Handler) IngestEvents(ctx context.Context, request api.IngestEventsRequestObject) (api.IngestEventsResponseObject, error) {
	results := make([]api.GatewayEventResult, len(request.Body.Events))
	validEvents := make([]api.GatewayEvent, 0, len(results))
	validIndexes := make([]int, 0, len(results))
	for index, parsed := range parseEvents(request.Body.Events) {
		if parsed.err != nil {
			results[index] = buildErrorResult(parseDeviceSeq(request.Body.Events[index]), parsed.err)
			continue
		}
		validEvents, validIndexes = append(validEvents, parsed.event), append(validIndexes, index)
	}

	validResults, err := h.ingestValidEvents(ctx, identity.GetGateway(ctx), validEvents)
	if err != nil {
		return nil, err
	}
	for position, index := range validIndexes {
		results[index] = validResults[position]
	}
	return api.IngestEvents200JSONResponse{Results: results}, nil
}

func (h *Handler) ingestValidEvents(ctx context.Context, gateway identity.Gateway, inputs []api.GatewayEvent) ([]api.GatewayEventResult, error) {
	if len(inputs) == 0 {
		// No statement would check the key, which the route has only cached.
		_, err := auth.NewService(h.service.Dependencies).FindGateway(ctx, gateway.KeyHash)
		return nil, err
	}
	if len(inputs) == 1 && inputs[0].Type == api.DoorEventTypeSwipe && inputs[0].Result == nil {
		return h.swipes.ingestSwipe(ctx, gateway, inputs[0])
	}
	return h.splitter.ingestBatch(ctx, gateway, inputs)
}

// RecordHeartbeat stores the health that a gateway reports.
func (h *Handler) RecordHeartbeat(ctx context.Context, request api.RecordHeartbeatRequestObject) (api.RecordHeartbeatResponseObject, error) {
	result, err := h.service.RecordHeartbeat(ctx, identity.GetGateway(ctx), request.Body.Readers)
	return api.RecordHeartbeat200JSONResponse(result), err
}
