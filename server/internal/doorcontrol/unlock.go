package doorcontrol

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/doors"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

const (
	unlockLifetime = 10 * time.Second
	// outcomeTimeout is how long after its expiry a delivered command still awaits its outcome.
	outcomeTimeout = 5 * time.Second
)

// unlockCommand is created here. Package devices delivers it and stores its outcome.
type unlockCommand struct {
	ID          uuid.UUID
	SiteID      uuid.UUID
	DoorID      uuid.UUID
	RequestedBy uuid.UUID
	RequestedAt time.Time
	ExpiresAt   time.Time
	State       api.UnlockState
}

// UnlockDoor stores a command for the door's gateway. The interlock is checked on delivery. A
// lockdown does not block it, so that an operator can let responders in.
func (s *Service) UnlockDoor(ctx context.Context, user identity.User, doorID uuid.UUID) (api.UnlockCommand, error) {
	door, err := doors.NewService(s.Dependencies).GetDoor(ctx, user, doorID)
	if err != nil {
		return api.UnlockCommand{}, err
	}
	if door.Driver.IsStandalone() {
		return api.UnlockCommand{}, apperror.New(apperror.KindInvalid, "standaloneDevice",
			"This terminal decides by itself, so Lintel can't unlock it.")
	}
	now := s.Clock.Now()
	command := unlockCommand{
		ID: database.NewID(), SiteID: door.SiteID, DoorID: door.ID, State: api.UnlockStatePending,
		RequestedBy: user.ID, RequestedAt: now, ExpiresAt: now.Add(unlockLifetime),
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.DB.WithContext(ctx).Create(&command).Error; err != nil {
			return fmt.Errorf("create unlock command door_id=%s: %w", doorID, err)
		}
		return audit.NewService(s.Dependencies).RecordChanges(ctx, user, audit.Change{
			Action: "unlockRequested", EntityType: "door", EntityID: door.ID, EntityName: door.Name, SiteID: &door.SiteID,
		})
	})
	return command.toAPI(user, now), err
}

// GetUnlockCommand returns a command at one of user's sites.
func (s *Service) GetUnlockCommand(ctx context.Context, user identity.User, commandID uuid.UUID) (api.UnlockCommand, error) {
	// Read before the row, so that a command claimed in between is never reported as expired.
	now := s.Clock.Now()
	var command unlockCommand
	err := s.DB.WithContext(ctx).Take(&command, "id = ? AND site_id = ANY(?)", commandID, database.NewArray(user.SiteIDs())).Error
	if err != nil {
		return api.UnlockCommand{}, database.TranslateError(err, "unlock", commandID)
	}
	return command.toAPI(user, now), nil
}

func (c unlockCommand) toAPI(user identity.User, now time.Time) api.UnlockCommand {
	state := c.State
	switch {
	case state == api.UnlockStatePending && !now.Before(c.ExpiresAt):
		state = api.UnlockStateExpired
	case state == api.UnlockStateDelivered && now.After(c.ExpiresAt.Add(outcomeTimeout)):
		state = api.UnlockStateUnconfirmed
	}
	return api.UnlockCommand{ID: c.ID, DoorID: c.DoorID, State: state, ExpiresAt: c.ExpiresAt.In(user.GetSiteLocation(c.SiteID))}
}
