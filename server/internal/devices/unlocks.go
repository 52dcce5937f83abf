package devices

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/ingest"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/rules"
)

// The states of an unlock command that gateways read and cause.
const (
	unlockPending         = "pending"
	unlockDelivered       = "delivered"
	unlockSucceeded       = "unlocked"
	unlockFailed          = "failed"
	unlockDeniedInterlock = "deniedInterlock"
)

type pendingUnlock struct {
	ID        uuid.UUID
	DoorID    uuid.UUID
	ReaderID  string
	ExpiresAt time.Time
}

// ClaimUnlockCommands delivers the site's unexpired commands for doors with the given driver. Each
// counts as a grant from now on; one that its interlock group blocks is denied instead.
func (s *Service) ClaimUnlockCommands(ctx context.Context, gateway identity.Gateway, driver api.Driver) ([]api.ClaimedUnlock, error) {
	var commands []pendingUnlock
	err := s.DB.WithContext(ctx).Table("unlock_commands").
		Select("unlock_commands.id, door_id, reader_id, expires_at").
		Joins("JOIN doors ON doors.id = door_id AND doors.site_id = unlock_commands.site_id AND deleted_at IS NULL").
		Where("unlock_commands.site_id = ? AND state = 'pending' AND expires_at > ? AND driver = ?", gateway.SiteID, s.Clock.Now(), driver).
		Order("expires_at, unlock_commands.id").Scan(&commands).Error
	if err != nil {
		return nil, fmt.Errorf("list pending unlocks site_id=%s: %w", gateway.SiteID, err)
	}
	var claimed []api.ClaimedUnlock
	for _, command := range commands {
		isGranted, err := s.claimUnlock(ctx, gateway, command)
		if err != nil {
			return nil, fmt.Errorf("claim unlock id=%s: %w", command.ID, err)
		}
		if isGranted {
			// A later release would outlast the grant, and could open two interlocked doors at once.
			lifetime := min(s.Clock.Until(command.ExpiresAt), rules.GrantDuration)
			claimed = append(claimed, api.ClaimedUnlock{ID: command.ID, ReaderID: command.ReaderID, ExpiresInMs: int(lifetime.Milliseconds())})
		}
	}
	return claimed, nil
}

func (s *Service) claimUnlock(ctx context.Context, gateway identity.Gateway, command pendingUnlock) (isGranted bool, err error) {
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		isClaimed, err := s.changeUnlockState(ctx, gateway, command.ID, unlockPending, unlockDelivered)
		if err != nil || !isClaimed {
			return err
		}
		isGranted, err = ingest.NewService(s.Dependencies).GrantRemoteUnlock(ctx, gateway.SiteID, command.DoorID)
		if err != nil || isGranted {
			return err
		}
		_, err = s.changeUnlockState(ctx, gateway, command.ID, unlockDelivered, unlockDeniedInterlock)
		return err
	})
	return isGranted, err
}

// RecordUnlockOutcome ends a delivered command. The first outcome stands.
func (s *Service) RecordUnlockOutcome(ctx context.Context, gateway identity.Gateway, commandID uuid.UUID, isUnlocked bool) error {
	outcome := unlockFailed
	if isUnlocked {
		outcome = unlockSucceeded
	}
	isChanged, err := s.changeUnlockState(ctx, gateway, commandID, unlockDelivered, outcome)
	if err == nil && !isChanged {
		return apperror.NewNotFound("unlock")
	}
	return err
}

func (s *Service) changeUnlockState(ctx context.Context, gateway identity.Gateway, commandID uuid.UUID, from, to string) (bool, error) {
	result := s.DB.WithContext(ctx).Table("unlock_commands").
		Where("id = ? AND site_id = ? AND state = ?", commandID, gateway.SiteID, from).Update("state", to)
	if result.Error != nil {
		return false, fmt.Errorf("set unlock id=%s state=%s: %w", commandID, to, result.Error)
	}
	s.Hub.Publish(ctx, live.Update{OrgID: gateway.OrgID, SiteID: gateway.SiteID, Topic: api.LiveTopicDoors})
	return result.RowsAffected > 0, nil
}
