package rollcall

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/events"
	"lintel/server/internal/platform/sitetime"
)

// occupantsSQL lists who was inside at @until, who left since @since, and who is marked safe.
// Presence that changed after @until is read back from the punches. The last door of someone inside
// may be an interior one, which tells responders where to look.
const occupantsSQL = `
	WITH safe_marks AS NOT MATERIALIZED (
		SELECT occupant_id, marked_at FROM roll_call_marks WHERE roll_call_id = @rollCallID AND is_safe
	), passages AS (
		SELECT person_id, inside, last_door_id, last_at FROM presence_states
		WHERE site_id = @siteID AND last_at <= @until
		UNION ALL
		SELECT person_id, coalesce(punch.direction = 'in', false), punch.door_id, punch.at
		FROM presence_states AS presence
		LEFT JOIN LATERAL (
			SELECT direction, door_id, at FROM door_events
			WHERE person_id = presence.person_id AND at <= @until AND site_id = presence.site_id AND is_punch
			ORDER BY at DESC LIMIT 1) AS punch ON true
		WHERE site_id = @siteID AND last_at > @until
	), visit_ids AS (
		SELECT id FROM visitors WHERE site_id = @siteID AND state = 'onSite' AND check_in_at <= @until
		UNION SELECT id FROM visitors WHERE site_id = @siteID AND check_out_at >= @since AND check_in_at <= @until
		UNION SELECT occupant_id FROM safe_marks
	)
	SELECT people.id, full_name, search_key AS sort_key, phone, NULL AS host_name, NULL AS host_phone,
		(SELECT string_agg(match_key, E'\n') FROM credentials
			WHERE credentials.person_id = people.id AND kind = 'card' AND status <> 'revoked') AS badge_codes,
		inside AS is_inside, doors.name AS last_door_name,
		coalesce(swipe.at, last_at) AS last_at, marked_at AS marked_safe_at
	FROM passages
	JOIN people ON people.id = person_id
	LEFT JOIN safe_marks ON occupant_id = person_id
	LEFT JOIN LATERAL (
		SELECT door_id, at FROM door_events
		WHERE inside AND person_id = passages.person_id AND at > last_at AND at <= @until
			AND site_id = @siteID AND result = 'granted' AND clock_flag IS NULL
		ORDER BY at DESC LIMIT 1) AS swipe ON true
	LEFT JOIN doors ON doors.id = coalesce(swipe.door_id, last_door_id)
	WHERE (inside AND (active OR last_at > @staleBefore)) OR last_at >= @since OR marked_at IS NOT NULL
	UNION ALL
	SELECT visitors.id, visitors.full_name, lower(visitors.full_name) COLLATE "C", visitors.phone, hosts.full_name, hosts.phone,
		badge_code, visit.is_inside, NULL, visit.last_at, marked_at
	FROM visit_ids
	JOIN visitors USING (id)
	JOIN people AS hosts ON hosts.id = host_person_id
	LEFT JOIN safe_marks ON occupant_id = visitors.id
	CROSS JOIN LATERAL (
		SELECT (check_out_at <= @until) IS NOT TRUE AS is_inside,
			CASE WHEN check_out_at <= @until THEN check_out_at ELSE check_in_at END AS last_at) AS visit
	ORDER BY sort_key, id`

// endOfTime includes passages that a reader's fast clock stamped in the future.
var endOfTime = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)

// occupant is a person, or a visitor if it has a HostName.
type occupant struct {
	ID        uuid.UUID
	FullName  string
	Phone     *string
	HostName  *string
	HostPhone *string
	// BadgeCodes holds one card number or badge code on each line.
	BadgeCodes   string
	IsInside     bool
	LastAt       time.Time
	LastDoorName string
	MarkedSafeAt *time.Time
}

// listOccupants returns, by name, the occupants of row's site during row.
func (s *Service) listOccupants(ctx context.Context, row *rollCall) ([]occupant, error) {
	since, err := s.getEvacuationStart(ctx, row)
	if err != nil {
		return nil, err
	}
	until := endOfTime
	if row.EndedAt != nil {
		until = *row.EndedAt
	}
	var occupants []occupant
	err = s.DB.WithContext(ctx).Raw(occupantsSQL, map[string]any{
		"rollCallID": row.ID, "siteID": row.SiteID, "since": since, "until": until,
		"staleBefore": row.StartedAt.Add(-events.PresenceLifetime),
	}).Scan(&occupants).Error
	if err != nil {
		return nil, fmt.Errorf("list occupants site_id=%s: %w", row.SiteID, err)
	}
	return occupants, nil
}

// getEvacuationStart returns the time of row's alarm, because people leave before anyone starts
// counting. It is at most idleTimeout before row's start.
func (s *Service) getEvacuationStart(ctx context.Context, row *rollCall) (time.Time, error) {
	if row.AlarmID == nil {
		return row.StartedAt, nil
	}
	var raisedAt time.Time
	if err := s.DB.WithContext(ctx).Table("alarms").Select("raised_at").Where("id = ?", row.AlarmID).Scan(&raisedAt).Error; err != nil {
		return raisedAt, fmt.Errorf("load alarm id=%s: %w", row.AlarmID, err)
	}
	return sitetime.GetLater(sitetime.GetEarlier(raisedAt, row.StartedAt), row.StartedAt.Add(-idleTimeout)), nil
}

// getStatus has a counterpart in the app, which must work it out offline.
func (o occupant) getStatus(startedAt time.Time) api.OccupantStatus {
	switch {
	case o.MarkedSafeAt != nil && o.IsInside && o.LastAt.UnixMilli() > o.MarkedSafeAt.UnixMilli():
		return api.OccupantStatusReentered
	case o.MarkedSafeAt != nil:
		return api.OccupantStatusSafe
	case !o.IsInside:
		return api.OccupantStatusLeft
	case startedAt.Sub(o.LastAt) >= events.PresenceLifetime:
		return api.OccupantStatusStale
	default:
		return api.OccupantStatusMissing
	}
}
