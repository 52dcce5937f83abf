package rollcall

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/sitetime"
)

var statusesByUrgency = []api.OccupantStatus{
	api.OccupantStatusReentered, api.OccupantStatusMissing, api.OccupantStatusStale, api.OccupantStatusLeft, api.OccupantStatusSafe,
}

type storedEntry struct {
	RollCallID   uuid.UUID          `json:"roll_call_id"`
	SortIndex    int                `json:"sort_index"`
	OccupantID   uuid.UUID          `json:"occupant_id"`
	Status       api.OccupantStatus `json:"status"`
	LastDoorName string             `json:"last_door_name,omitzero"`
	LastAt       time.Time          `json:"last_at,omitzero"`
}

type reportEntry struct {
	api.RollCallEntry
	SortIndex int32
}

// storeReport replaces the entries of an ended roll call with the state of its site at its end.
func (s *Service) storeReport(ctx context.Context, row *rollCall) (api.RollCallTotals, error) {
	occupants, err := s.listOccupants(ctx, row)
	if err != nil {
		return api.RollCallTotals{}, err
	}
	occupantsByStatus := map[api.OccupantStatus][]occupant{}
	for _, o := range occupants {
		status := o.getStatus(row.StartedAt)
		occupantsByStatus[status] = append(occupantsByStatus[status], o)
	}
	var entries database.JSONRows[storedEntry]
	for _, status := range statusesByUrgency {
		for _, o := range occupantsByStatus[status] {
			entries = append(entries, storedEntry{
				RollCallID: row.ID, SortIndex: len(entries), OccupantID: o.ID, Status: status, LastDoorName: o.LastDoorName, LastAt: o.LastAt,
			})
		}
	}
	if err := s.replaceEntries(ctx, row.ID, entries); err != nil {
		return api.RollCallTotals{}, fmt.Errorf("store report roll_call_id=%s: %w", row.ID, err)
	}
	return api.RollCallTotals{
		MissingCount: len(occupantsByStatus[api.OccupantStatusMissing]) + len(occupantsByStatus[api.OccupantStatusReentered]),
		LeftCount:    len(occupantsByStatus[api.OccupantStatusLeft]),
		SafeCount:    len(occupantsByStatus[api.OccupantStatusSafe]),
		StaleCount:   len(occupantsByStatus[api.OccupantStatusStale]),
	}, nil
}

func (s *Service) replaceEntries(ctx context.Context, rollCallID uuid.UUID, entries database.JSONRows[storedEntry]) error {
	err := s.DB.WithContext(ctx).Exec("DELETE FROM roll_call_entries WHERE roll_call_id = ?", rollCallID).Error
	if err != nil || len(entries) == 0 {
		return err
	}
	return s.DB.WithContext(ctx).
		Exec("INSERT INTO roll_call_entries SELECT * FROM jsonb_populate_recordset(NULL::roll_call_entries, ?)", entries).Error
}

// ListRollCallEntries returns a page of an ended roll call's report, with the missing first.
func (s *Service) ListRollCallEntries(ctx context.Context, user identity.User, aliasID uuid.UUID, params api.ListRollCallEntriesParams) (api.RollCallEntryList, error) {
	var list api.RollCallEntryList
	page, err := pagination.ParseRequest[int32](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	row, err := s.requireEnded(ctx, user, aliasID)
	if err != nil {
		return list, err
	}
	entries, err := s.listEntries(ctx, user, row, page.After, page.QueryLimit())
	if err != nil {
		return list, err
	}
	entries, list.NextCursor, err = pagination.TrimPage(page, entries, func(entry reportEntry) int32 { return entry.SortIndex })
	for _, entry := range entries {
		list.Items = append(list.Items, entry.RollCallEntry)
	}
	return list, err
}

func (s *Service) requireEnded(ctx context.Context, user identity.User, aliasID uuid.UUID) (*rollCall, error) {
	row, err := s.requireRollCall(ctx, user, aliasID)
	if err == nil && row.EndedAt == nil {
		return nil, apperror.New(apperror.KindConflict, "rollCallRunning", "This roll call is still running. End it to get its report.")
	}
	return row, err
}

func (s *Service) listEntries(ctx context.Context, user identity.User, row *rollCall, afterIndex *int32, limit int) ([]reportEntry, error) {
	page := s.DB.WithContext(ctx).Table("roll_call_entries").Where("roll_call_id = ?", row.ID).Order("sort_index").Limit(limit)
	if afterIndex != nil {
		page = page.Where("sort_index > ?", *afterIndex)
	}
	var entries []reportEntry
	err := s.DB.WithContext(ctx).Table("(?) AS entries", page).
		Select(`sort_index, entries.occupant_id AS id, status, last_door_name, last_at,
			coalesce(people.full_name, visitors.full_name) AS full_name, coalesce(people.phone, visitors.phone) AS phone,
			hosts.full_name AS host_name, marked_at, users.display_name AS marked_by_name`).
		Joins("LEFT JOIN people ON people.id = entries.occupant_id").
		Joins("LEFT JOIN visitors ON visitors.id = entries.occupant_id").
		Joins("LEFT JOIN people AS hosts ON hosts.id = visitors.host_person_id").
		Joins(`LEFT JOIN LATERAL (SELECT marked_at, marked_by FROM roll_call_marks
			WHERE roll_call_id = entries.roll_call_id AND occupant_id = entries.occupant_id AND is_safe LIMIT 1) AS mark ON true`).
		Joins("LEFT JOIN users ON users.id = marked_by").
		Order("sort_index").Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("list entries roll_call_id=%s: %w", row.ID, err)
	}
	location := user.GetSiteLocation(row.SiteID)
	for index := range entries {
		entry := &entries[index]
		entry.LastAt, entry.MarkedAt = sitetime.ConvertOptional(entry.LastAt, location), sitetime.ConvertOptional(entry.MarkedAt, location)
	}
	return entries, nil
}
