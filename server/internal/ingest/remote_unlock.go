package ingest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/rules"
)

// serverEventEpoch is the sequence epoch of events that no device reported. Devices cannot use it.
const serverEventEpoch = -1

// GrantRemoteUnlock reports false when the door's interlock group blocks it. Otherwise it reserves the
// group and stores a grant, so that an opening within rules.GrantDuration is not a forced one. The
// caller has checked that doorID is a door of siteID.
func (s *Service) GrantRemoteUnlock(ctx context.Context, siteID, doorID uuid.UUID) (isGranted bool, err error) {
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		doors, err := s.lockDoors(ctx, siteID, []uuid.UUID{doorID})
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		var partners []rules.InterlockPartner
		for _, partner := range doors.listPartners(doorID) {
			partners = append(partners, partner.getCurrentState(now, now))
		}
		if isGranted = !rules.IsInterlockBlocked(partners, now); !isGranted {
			return nil
		}
		doors[doorID].reserveGroup(now, now)
		if err := s.storeDoors(ctx, doors); err != nil {
			return err
		}
		return s.DB.WithContext(ctx).Table("door_events").Clauses(clause.OnConflict{DoNothing: true}).Create(map[string]any{
			"id": database.NewID(), "site_id": siteID, "door_id": doorID, "type": "remoteUnlock",
			"sequence_epoch": serverEventEpoch, "device_seq": now.UnixMicro(), "received_at": now,
			// Devices report whole seconds, and the opening must not appear to precede its grant.
			"at": now.Truncate(time.Second),
		}).Error
	})
	if err != nil {
		return false, fmt.Errorf("grant remote unlock door_id=%s: %w", doorID, err)
	}
	return isGranted, nil
}
