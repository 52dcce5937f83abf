package sitegateway

import (
	"context"
	"net/http"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/optional"
	"lintel/server/internal/sitegateway/device"
	"lintel/server/internal/sitegateway/spool"
)

const (
	maxBatchSize = 500
	// maxSingleEventFailures is how often an event may fail a request alone before it is set aside.
	maxSingleEventFailures = 5
	requeueInterval        = time.Hour
)

func (g *gateway) signalUpload() {
	select {
	case g.uploadSignal <- struct{}{}:
	default:
	}
}

func (g *gateway) requeueRejected(context.Context) error {
	defer g.signalUpload()
	return g.spool.RequeueRejected()
}

// uploadBacklog sends the backlog in order, whenever there is one, until ctx is done.
func (g *gateway) uploadBacklog(ctx context.Context) {
	backlog := uploader{gateway: g, batchSize: maxBatchSize}
	for failureCount := 0; ctx.Err() == nil; {
		sentCount, err := backlog.uploadNextBatch(ctx)
		if err != nil {
			if failureCount++; failureCount == 1 && ctx.Err() == nil {
				g.logger.Warn("upload is failing", "backlogCount", g.spool.CountBacklog(), "error", err)
			}
			waitForDelay(ctx, g.timing.computeRetryDelay(failureCount))
			continue
		}
		failureCount = 0
		if sentCount == 0 {
			select {
			case <-ctx.Done():
			case <-g.uploadSignal:
			}
		}
	}
}

// uploader halves a batch that the server fails as a whole, to isolate an event that causes it.
type uploader struct {
	*gateway
	batchSize               int
	singleEventFailureCount int
}

func (u *uploader) uploadNextBatch(ctx context.Context) (sentCount int, err error) {
	if !u.isServerReachable.Load() {
		return 0, nil
	}
	entries, err := u.spool.ListBacklog(u.batchSize)
	if err != nil || len(entries) == 0 {
		return 0, err
	}
	err = u.uploadEntries(ctx, entries)
	switch {
	case err == nil:
		u.batchSize, u.singleEventFailureCount = min(2*u.batchSize, maxBatchSize), 0
	case !hasStatus(err, http.StatusBadRequest, http.StatusRequestEntityTooLarge, http.StatusUnprocessableEntity, http.StatusInternalServerError):
	case len(entries) > 1:
		u.batchSize = len(entries) / 2
	case u.singleEventFailureCount < maxSingleEventFailures:
		u.singleEventFailureCount++
	default:
		u.singleEventFailureCount = 0
		u.logRejection(entries[0], err.Error())
		err = u.spool.Acknowledge(nil, entries)
	}
	return len(entries), err
}

func (u *uploader) uploadEntries(ctx context.Context, entries []spool.Entry) error {
	events := make([]api.GatewayEvent, len(entries))
	for index, entry := range entries {
		// A deleted door gives an empty reader ID, for which the server rejects the event.
		door, _ := u.site.FindDoor(entry.DoorID)
		events[index] = encodeEvent(entry, door.ReaderID)
	}
	results, err := u.server.postEvents(ctx, events)
	if err != nil {
		return err
	}
	var delivered, rejected []spool.Entry
	for index, result := range results {
		if result.Error == nil {
			delivered = append(delivered, entries[index])
			continue
		}
		u.logRejection(entries[index], result.Error.Message)
		rejected = append(rejected, entries[index])
	}
	return u.spool.Acknowledge(delivered, rejected)
}

func (u *uploader) logRejection(entry spool.Entry, reason string) {
	u.logger.Warn("server rejected event", "doorId", entry.DoorID, "type", entry.Type, "at", entry.At, "reason", reason)
}

// encodeEvent sends the record's wall time as its epoch, so that a restarted counter never repeats
// an identity. See device.Event.
func encodeEvent(entry spool.Entry, readerID string) api.GatewayEvent {
	event := api.GatewayEvent{
		ReaderID:        readerID,
		SequenceEpoch:   new(int64(entry.WallTime)),
		DeviceSeq:       entry.Sequence,
		At:              entry.At.UTC().Truncate(time.Microsecond),
		Type:            api.DoorEventType(entry.Type),
		Direction:       optional.OmitZero(api.Direction(entry.Direction)),
		CredentialKind:  optional.OmitZero(api.CredentialKind(entry.CredentialKind)),
		CredentialValue: optional.OmitZero(entry.CredentialValue),
		Result:          optional.OmitZero(api.AccessResult(entry.Result)),
		DenialReason:    optional.OmitZero(api.DenialReason(entry.DenialReason)),
		Warning:         optional.OmitZero(api.AccessWarning(entry.Warning)),
	}
	if entry.IsDecidedByGateway {
		event.DecidedBy = new(api.AccessDeciderGateway)
	} else if entry.Result != "" {
		// A re-read controller log shows every swipe as denied. This keeps it from replacing a grant.
		event.DecidedBy = new(api.AccessDeciderDevice)
		if entry.Result != device.ResultGranted {
			event.DenialReason = new(api.DenialReasonDeniedByDevice)
		}
	}
	return event
}
