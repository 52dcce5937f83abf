package simulator

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"

	"lintel/server/dev/sample"
	"lintel/server/internal/api"
)

const (
	unlockPollInterval = time.Second
	doorOpenDuration   = 4 * time.Second
)

// lockSimulator opens each door that is unlocked remotely, and closes it after doorOpenDuration.
type lockSimulator struct {
	client             Client
	openedAtByReaderID map[string]time.Time
}

func answerUnlocks(ctx context.Context, client Client, clock clockwork.Clock, logger *slog.Logger) {
	locks := lockSimulator{client: client, openedAtByReaderID: map[string]time.Time{}}
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(unlockPollInterval):
		}
		if err := locks.advanceTo(ctx, clock.Now()); err != nil && ctx.Err() == nil {
			logger.Warn("simulate locks", "gateway", client.Site.GatewayName, "error", err)
		}
	}
}

func (s lockSimulator) advanceTo(ctx context.Context, now time.Time) error {
	var commands api.ClaimedUnlockList
	err := s.client.sendJSON(ctx, http.MethodPost, "/gateway/unlock-commands/claim", api.UnlockClaimInput{Driver: api.DriverAPI}, &commands)
	if err != nil {
		return err
	}
	var signals []api.GatewayEvent
	for _, command := range commands.Items {
		outcomePath := "/gateway/unlock-commands/" + command.ID.String() + "/outcome"
		if err := s.client.sendJSON(ctx, http.MethodPut, outcomePath, api.UnlockOutcomeInput{IsUnlocked: true}, nil); err != nil {
			return err
		}
		s.openedAtByReaderID[command.ReaderID] = now
		signals = append(signals, sample.BuildSignal(api.DoorEventTypeDoorOpened, sample.Door{ReaderID: command.ReaderID}, now))
	}
	for readerID, openedAt := range s.openedAtByReaderID {
		// The dev clock can be set backwards.
		if now.Sub(openedAt).Abs() >= doorOpenDuration {
			delete(s.openedAtByReaderID, readerID)
			signals = append(signals, sample.BuildSignal(api.DoorEventTypeDoorClosed, sample.Door{ReaderID: readerID}, now))
		}
	}
	_, err = s.client.PostEvents(ctx, signals...)
	return err
}
