package devices

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

// recentUsePeriod is how long a punch counts as evidence that a person is enrolled on a terminal.
const recentUsePeriod = 90 * 24 * time.Hour

// ListPersonTerminals returns the standalone terminals on which a person may be enrolled. Lintel
// cannot read their user lists, so it names each one that the person is likely to use.
func (s *Service) ListPersonTerminals(ctx context.Context, user identity.User, personID uuid.UUID) ([]api.PersonTerminal, error) {
	siteIDs := database.NewArray(user.SiteIDs())
	var person struct {
		SiteID        uuid.UUID
		AccessGroupID *uuid.UUID
	}
	err := s.DB.WithContext(ctx).Table("people").Where("id = ? AND site_id = ANY(?)", personID, siteIDs).Take(&person).Error
	if err != nil {
		return nil, database.TranslateError(err, "person", personID)
	}

	var terminals []api.PersonTerminal
	err = s.DB.WithContext(ctx).Table("doors").
		Select("doors.id AS door_id, doors.name AS door_name, sites.name AS site_name").
		Joins("JOIN sites ON sites.id = doors.site_id").
		Where("doors.site_id = ANY(?) AND doors.driver IN ? AND doors.deleted_at IS NULL", siteIDs, api.StandaloneDrivers).
		Where(`(doors.site_id = ?
			OR doors.id IN (SELECT door_id FROM access_group_doors WHERE access_group_id = ?)
			OR doors.id IN (SELECT door_id FROM door_events WHERE person_id = ? AND at >= ?))`,
			person.SiteID, person.AccessGroupID, personID, s.Clock.Now().Add(-recentUsePeriod)).
		Order("sites.name, doors.name").Scan(&terminals).Error
	if err != nil {
		return nil, fmt.Errorf("list terminals person_id=%s: %w", personID, err)
	}
	return terminals, nil
}
