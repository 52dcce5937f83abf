package devices

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

// punchOverlap covers a live swipe that commits after a snapshot with a later time was read.
const punchOverlap = 15 * time.Second

// credentialRow is one credential with its holder.
type credentialRow struct {
	api.SnapshotCredential
	PersonID            uuid.UUID
	Active              bool
	AccessGroupID       *uuid.UUID
	Inside              bool
	LastAt              *time.Time
	IsAntiPassbackReset bool
}

func (s *Service) addChangedPeople(ctx context.Context, gateway identity.Gateway, previous *snapshotCursor, snapshot *api.Snapshot) error {
	// The cursor is read first, so that a change committed after it is sent twice and not missed.
	next, err := s.readSnapshotCursor(ctx)
	if err != nil {
		return err
	}
	people := s.DB.WithContext(ctx).Table("people")
	if next.canContinueFrom(previous) {
		snapshot.IsComplete, next.CompleteAt = false, previous.CompleteAt
		var personIDs []uuid.UUID
		if personIDs, err = s.listChangedPersonIDs(ctx, gateway, *previous); len(personIDs) > 0 {
			snapshot.People, err = readSnapshotPeople(people.Where("people.id = ANY(?)", database.NewArray(personIDs)), gateway)
		}
	} else {
		snapshot.People, err = readSnapshotPeople(people.Where("people.org_id = ?", gateway.OrgID), gateway)
	}
	if err != nil {
		return err
	}
	snapshot.Cursor, err = next.encode()
	return err
}

// listChangedPersonIDs finds changes of presence through their punches, which spares each swipe a
// write to person_changes.
func (s *Service) listChangedPersonIDs(ctx context.Context, gateway identity.Gateway, previous snapshotCursor) ([]uuid.UUID, error) {
	var personIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Raw(`
		SELECT person_id FROM person_changes WHERE org_id = @orgID AND transaction_id >= @nextID
		UNION SELECT person_id FROM person_changes WHERE org_id = @orgID AND transaction_id = ANY(@runningIDs)
		UNION SELECT person_id FROM door_events WHERE site_id = @siteID AND type = 'swipe' AND at >= @since AND is_punch`,
		map[string]any{
			"orgID": gateway.OrgID, "siteID": gateway.SiteID, "since": previous.ReadAt.Add(-punchOverlap),
			"nextID": previous.NextTransactionID, "runningIDs": database.NewArray(previous.RunningTransactionIDs),
		}).Scan(&personIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list changed people org_id=%s: %w", gateway.OrgID, err)
	}
	return personIDs, nil
}

func readSnapshotPeople(people *gorm.DB, gateway identity.Gateway) ([]api.SnapshotPerson, error) {
	var rows []credentialRow
	err := people.
		Select("people.id AS person_id, active, access_group_id, kind, match_key, status, inside, last_at, is_anti_passback_reset").
		Joins("LEFT JOIN credentials ON credentials.person_id = people.id AND kind <> 'pin'").
		Joins("LEFT JOIN presence_states ON presence_states.person_id = people.id AND presence_states.site_id = ?", gateway.SiteID).
		Order("people.id").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read snapshot people org_id=%s: %w", gateway.OrgID, err)
	}
	var snapshotPeople []api.SnapshotPerson
	for index, row := range rows {
		if index == 0 || row.PersonID != rows[index-1].PersonID {
			snapshotPeople = append(snapshotPeople, row.buildPerson())
		}
		if row.Kind != "" {
			person := &snapshotPeople[len(snapshotPeople)-1]
			person.Credentials = append(person.Credentials, row.SnapshotCredential)
		}
	}
	return snapshotPeople, nil
}

func (r credentialRow) buildPerson() api.SnapshotPerson {
	person := api.SnapshotPerson{ID: r.PersonID, Active: r.Active, AccessGroupID: r.AccessGroupID}
	if r.LastAt != nil {
		person.Presence = &api.SnapshotPresence{Inside: r.Inside, LastAt: *r.LastAt, IsAntiPassbackReset: r.IsAntiPassbackReset}
	}
	return person
}
