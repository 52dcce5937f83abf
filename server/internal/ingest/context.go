package ingest

import (
	"context"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/auth"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/rules"
)

// eventContext is what the database knows about one event's site, door and credential. It is read for
// every event, so a changed rule applies to the next swipe on any instance.
type eventContext struct {
	BatchIndex int
	EventIndex int
	IsKeyValid bool

	Timezone               string
	LockdownAt             time.Time
	AntiPassbackResetHours int

	DoorID        uuid.UUID
	Driver        api.Driver
	DirectionMode rules.DirectionMode
	AntiPassback  rules.AntiPassbackMode
	IsPerimeter   bool
	IsInterlocked bool

	CredentialID     uuid.UUID
	CredentialStatus rules.CredentialStatus
	PersonID         uuid.UUID
	IsPersonActive   bool
	AccessGroupID    uuid.UUID
	IsDoorInGroup    bool
	WindowsJSON      string

	Inside              bool
	LastAt              time.Time
	IsAntiPassbackReset bool

	AttendanceInputsJSON string
}

type batchLookup struct {
	BatchIndex int             `json:"batch_index"`
	KeyHash    string          `json:"key_hash"`
	Lookups    []contextLookup `json:"lookups"`
}

type contextLookup struct {
	EventIndex int                `json:"event_index"`
	ReaderID   string             `json:"reader_id"`
	Kind       api.CredentialKind `json:"kind,omitzero"`
	MatchKey   string             `json:"match_key,omitzero"`
	// PastAt gives a backlog's swipe to whoever held a reissued card number at that time.
	PastAt         time.Time `json:"past_at,omitzero"`
	StoredPersonID uuid.UUID `json:"stored_person_id,omitzero"`
	// InputsFrom and InputsTo ask for AttendanceInputsJSON.
	InputsFrom time.Time `json:"inputs_from,omitzero"`
	InputsTo   time.Time `json:"inputs_to,omitzero"`
}

// The lateral subqueries run in the order of the sorted events, which locks people by ID. A row lock
// that had to wait returns the row's newest version, so presence is current.
const eventContextQuery = `
	SELECT event.*, person.active AS is_person_active, person.access_group_id,
		presence.inside, presence.last_at, presence.is_anti_passback_reset,
		(SELECT windows FROM access_groups WHERE org_id = person.org_id AND id = person.access_group_id) AS windows_json,
		(SELECT true FROM access_group_doors
			WHERE access_group_id = person.access_group_id AND door_id = event.door_id) AS is_door_in_group,
		CASE WHEN inputs_from IS NOT NULL AND is_perimeter AND person.id IS NOT NULL THEN
			(SELECT read_person_inputs(ARRAY[person.id], ARRAY[inputs_from], ARRAY[inputs_to]))
		END AS attendance_inputs_json
	FROM (
		SELECT batch_index, event_index, gateway.site_id IS NOT NULL AS is_key_valid,
			gateway.site_id, sites.timezone, lockdown_at, anti_passback_reset_hours,
			door.*, credential_id, credential_status, coalesce(stored_person_id, credential.person_id) AS person_id,
			inputs_from, inputs_to
		FROM jsonb_to_recordset(?) AS batch (batch_index integer, key_hash text, lookups jsonb)
		LEFT JOIN LATERAL (
			SELECT site_id FROM gateways WHERE key_hash = decode(batch.key_hash, 'hex') AND revoked_at IS NULL LIMIT 1
		) AS gateway ON true
		LEFT JOIN sites ON sites.id = gateway.site_id
		LEFT JOIN organisations ON organisations.id = sites.org_id
		CROSS JOIN jsonb_to_recordset(lookups) AS lookup (event_index integer, reader_id text, kind text, match_key text,
			past_at timestamptz, stored_person_id uuid, inputs_from timestamptz, inputs_to timestamptz)
		LEFT JOIN LATERAL (
			SELECT id AS door_id, driver, direction_mode, anti_passback, is_perimeter,
				interlock_group IS NOT NULL AS is_interlocked
			FROM doors WHERE site_id = sites.id AND reader_id = lookup.reader_id AND deleted_at IS NULL
			LIMIT 1
		) AS door ON true
		LEFT JOIN LATERAL (
			SELECT id AS credential_id, status AS credential_status, person_id
			FROM credentials WHERE match_key = lookup.match_key AND org_id = sites.org_id AND kind = lookup.kind
			ORDER BY (lookup.past_at BETWEEN issued_at AND revoked_at) IS TRUE DESC, status = 'revoked', issued_at DESC
			LIMIT 1
		) AS credential ON true
		ORDER BY person_id
	) AS event
	LEFT JOIN LATERAL (
		SELECT id, org_id, active, access_group_id FROM people WHERE id = event.person_id FOR NO KEY UPDATE
	) AS person ON true
	LEFT JOIN LATERAL (
		SELECT inside, last_at, is_anti_passback_reset
		FROM presence_states WHERE site_id = event.site_id AND person_id = person.id FOR NO KEY UPDATE
	) AS presence ON true`

// loadEventContexts also checks that each gateway's key is still valid, and locks the people whose
// credentials were swiped.
func (s *Service) loadEventContexts(ctx context.Context, batches []*batch) error {
	var batchLookups database.JSONRows[batchLookup]
	var eventCount int
	for batchIndex, b := range batches {
		batchLookups = append(batchLookups, batchLookup{batchIndex, hex.EncodeToString(b.gateway.KeyHash), b.listContextLookups()})
		eventCount += len(b.events)
	}
	if eventCount == 1 {
		// This saves one event a round trip. For several, one call for all of them costs less.
		interval, lookup := attendance.GetNewPunchInterval(batches[0].events[0].At), &batchLookups[0].Lookups[0]
		lookup.InputsFrom, lookup.InputsTo = interval.Start, interval.End
	}
	contexts := make([]eventContext, 0, eventCount)
	if err := s.DB.WithContext(ctx).Raw(eventContextQuery, batchLookups).Scan(&contexts).Error; err != nil {
		return fmt.Errorf("load event contexts: %w", err)
	}
	for index := range contexts {
		if err := batches[contexts[index].BatchIndex].addContext(&contexts[index]); err != nil {
			return err
		}
	}
	return nil
}

func (b *batch) listContextLookups() []contextLookup {
	lookups := make([]contextLookup, len(b.events))
	for index, e := range b.events {
		lookups[index] = contextLookup{
			EventIndex: index, ReaderID: e.input.ReaderID, Kind: e.CredentialKind, MatchKey: e.matchKey,
			StoredPersonID: b.storedPersonIDs[index],
		}
		if !e.isLive(b.now) {
			lookups[index].PastAt = e.At
		}
	}
	return lookups
}

func (b *batch) addContext(context *eventContext) (err error) {
	if !context.IsKeyValid {
		return auth.ErrBadGatewayKey
	}
	b.events[context.EventIndex].setContext(context)
	if context.PersonID != uuid.Nil && b.peopleByID[context.PersonID] == nil {
		b.peopleByID[context.PersonID] = newPerson(presenceState{
			PersonID: context.PersonID, Inside: context.Inside, LastAt: context.LastAt,
			IsAntiPassbackReset: context.IsAntiPassbackReset,
		})
	}
	if _, isParsed := b.windowsByGroupID[context.AccessGroupID]; !isParsed && context.WindowsJSON != "" {
		var windows []rules.AccessWindow
		if err := json.Unmarshal([]byte(context.WindowsJSON), &windows); err != nil {
			return fmt.Errorf("decode windows of access_group_id=%s: %w", context.AccessGroupID, err)
		}
		b.windowsByGroupID[context.AccessGroupID] = windows
	}
	b.location, err = sitetime.LoadLocation(context.Timezone)
	return err
}
