package notifications

import (
	"context"
	"errors"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/messaging"
)

// retryDelays holds the delay after each failed attempt. The failure after the last one is final.
var retryDelays = []time.Duration{
	2 * time.Second, 10 * time.Second, 30 * time.Second, 2 * time.Minute, 10 * time.Minute, 30 * time.Minute, 2 * time.Hour,
}

func (s *Service) recordResult(ctx context.Context, leased attempt, sendErr error) error {
	if sendErr != nil || leased.Delivery.LastError != nil {
		// Admins' lists of failed deliveries change.
		defer s.Hub.Publish(ctx, live.Update{OrgID: leased.Delivery.OrgID, Topic: api.LiveTopicNotifications})
	}
	if sendErr == nil {
		return s.DB.WithContext(ctx).Model(&leased.Delivery).Updates(map[string]any{
			"state": api.DeliveryStateSent, "email_ciphertext": nil, "last_error": nil, "last_failed_at": nil,
		}).Error
	}
	failure, found := errors.AsType[*messaging.SendError](sendErr)
	if !found {
		failure = &messaging.SendError{Summary: "The message couldn't be sent."}
	}
	if failure.Kind == messaging.FailureUnregistered {
		return s.discardPush(ctx, leased)
	}
	s.Logger.Warn("delivery failed", "deliveryId", leased.Delivery.ID, "transport", leased.Delivery.Transport,
		"attemptCount", leased.Delivery.AttemptCount, "error", sendErr)
	return s.recordFailure(ctx, leased, failure)
}

func (s *Service) recordFailure(ctx context.Context, leased attempt, failure *messaging.SendError) error {
	now, attemptCount := s.Clock.Now(), leased.Delivery.AttemptCount
	columns := map[string]any{"last_error": failure.Summary, "last_failed_at": now, "state": api.DeliveryStateFailed}
	if failure.Kind == messaging.FailureTemporary && attemptCount <= len(retryDelays) {
		if retryAt := now.Add(retryDelays[attemptCount-1]); retryAt.Before(leased.ExpiresAt) {
			columns["state"], columns["next_attempt_at"] = api.DeliveryStatePending, retryAt
		}
	}
	// A different attempt_count means that the lease ended and another instance took the delivery.
	return s.DB.WithContext(ctx).Model(&leased.Delivery).Where("attempt_count = ?", attemptCount).Updates(columns).Error
}

// discardPush handles a phone that has signed out or removed the app, which no admin can correct.
func (s *Service) discardPush(ctx context.Context, leased attempt) error {
	if err := s.DB.WithContext(ctx).Delete(&pushDevice{}, "push_token = ?", leased.PushToken).Error; err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Delete(&leased.Delivery).Error
}
