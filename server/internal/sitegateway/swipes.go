package sitegateway

import (
	"context"
	"errors"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/rules"
	"lintel/server/internal/sitegateway/device"
	"lintel/server/internal/sitegateway/spool"
)

// swipeTimeout is when a swipe stops being able to unlock, because its holder may have left.
const swipeTimeout = 10 * time.Second

// decideSwipe asks the server, or decides itself if the server does not answer in time.
//
// The swipe is first spooled as "not unlocked". If the gateway dies or the unlock fails, that is
// what it enforced, and it replaces a grant that the server may have stored.
func (g *gateway) decideSwipe(ctx context.Context, deviceKey string, swipe device.Event, cursor any, unlock func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, swipeTimeout)
	defer cancel()
	swipe.At, swipe.Result = g.server.Now(), device.ResultDeniedRestricted
	notUnlocked := spool.Entry{Event: swipe, IsDecidedByGateway: true, DenialReason: string(api.DenialReasonNotUnlocked)}
	entry, err := g.spool.AppendHeld(deviceKey, notUnlocked, cursor)
	if err != nil {
		return err
	}
	defer g.signalUpload()

	if g.isServerReachable.Load() {
		decision, err := g.requestDecision(ctx, swipe)
		if err == nil {
			return g.enforceServerDecision(ctx, entry, decision, unlock)
		}
		g.logger.Warn("deciding without the server", "error", err)
		g.isServerReachable.Store(false)
	}
	entry, err = g.enforceOwnDecision(ctx, entry, unlock)
	return errors.Join(err, g.spool.ReleaseHeld(entry))
}

func (g *gateway) requestDecision(ctx context.Context, swipe device.Event) (api.GatewayEventResult, error) {
	ctx, cancel := context.WithTimeout(ctx, g.timing.DecisionTimeout)
	defer cancel()
	door, _ := g.site.FindDoor(swipe.DoorID)
	swipe.Result = ""
	results, err := g.server.postEvents(ctx, []api.GatewayEvent{encodeEvent(spool.Entry{Event: swipe}, door.ReaderID)})
	if err != nil {
		return api.GatewayEventResult{}, err
	}
	return results[0], nil
}

func (g *gateway) enforceServerDecision(ctx context.Context, entry spool.Entry, decision api.GatewayEventResult, unlock func(context.Context) error) error {
	isDenied := decision.Result != nil && *decision.Result != api.AccessResultGranted
	switch {
	case decision.ShouldUnlock:
		if err := unlock(ctx); err != nil {
			return errors.Join(err, g.spool.ReleaseHeld(entry))
		}
		entry.Result = device.ResultGranted
		g.site.ApplyEvents(g.server.Now(), entry.Event)
	case !isDenied:
		return g.spool.ReleaseHeld(entry)
	}
	return g.spool.Acknowledge([]spool.Entry{entry}, nil)
}

// enforceOwnDecision returns entry with the enforced result, which is unchanged if the unlock fails.
func (g *gateway) enforceOwnDecision(ctx context.Context, entry spool.Entry, unlock func(context.Context) error) (spool.Entry, error) {
	g.offlineDecisionMutex.Lock()
	defer g.offlineDecisionMutex.Unlock()
	decision := g.site.DecideSwipe(entry.Event, g.isDoorOnline)
	if decision.Result == rules.AccessGranted {
		if err := unlock(ctx); err != nil {
			return entry, err
		}
	}
	entry.Result, entry.DenialReason, entry.Warning = device.Result(decision.Result), string(decision.DenialReason), string(decision.Warning)
	g.site.ApplyEvents(g.server.Now(), entry.Event)
	return entry, nil
}
