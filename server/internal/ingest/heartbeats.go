package ingest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/gateways"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

const (
	heartbeatTimeout = 90 * time.Second
	// startupGracePeriod lets gateways reconnect, so that the server's own downtime raises no alarms.
	startupGracePeriod = 45 * time.Second
)

// RecordHeartbeat stores the health of readers. It ignores a reader that no door of the site has.
func (s *Service) RecordHeartbeat(ctx context.Context, gateway identity.Gateway, readers []api.ReaderHeartbeat) (api.HeartbeatResult, error) {
	if err := gateways.NewService(s.Dependencies).RecordHeartbeat(ctx, gateway); err != nil {
		return api.HeartbeatResult{}, err
	}
	var hasReconnectedReader bool
	err := s.DB.WithContext(ctx).Raw(`
		WITH reported AS MATERIALIZED (
			SELECT door_id, is_offline AS was_offline, "isOnline" IS NOT false AS is_online, reader.*
			FROM jsonb_to_recordset(@readers) AS reader ("readerId" text, "isOnline" boolean,
				"clockDriftSec" bigint, "backlogCount" integer, "rejectedCount" integer, fault text)
			JOIN doors ON site_id = @siteID AND reader_id = "readerId" AND deleted_at IS NULL
			JOIN door_states ON door_id = doors.id
			ORDER BY door_id
			FOR NO KEY UPDATE OF door_states
		), updated AS (
			UPDATE door_states SET is_offline = is_offline AND NOT is_online,
				last_heartbeat_at = CASE WHEN is_online THEN @now ELSE last_heartbeat_at END,
				health_reported_at = @now, clock_drift_sec = "clockDriftSec", fault = reported.fault,
				backlog_count = coalesce("backlogCount", 0), rejected_count = coalesce("rejectedCount", 0)
			FROM reported WHERE door_states.door_id = reported.door_id
		)
		SELECT EXISTS (SELECT FROM reported WHERE was_offline AND is_online)`,
		map[string]any{
			"now": s.Clock.Now(), "siteID": gateway.SiteID,
			"readers": database.JSONRows[api.ReaderHeartbeat](readers),
		}).Scan(&hasReconnectedReader).Error
	if err != nil {
		return api.HeartbeatResult{}, fmt.Errorf("store heartbeat gateway_id=%s: %w", gateway.ID, err)
	}
	s.publishSiteUpdate(ctx, gateway, api.LiveTopicGateways)
	if hasReconnectedReader {
		s.publishSiteUpdate(ctx, gateway, api.LiveTopicDoors)
	}

	sequences, err := s.listLastSequences(ctx, gateway.SiteID)
	return api.HeartbeatResult{ServerTime: s.Clock.Now().UTC(), Readers: sequences}, err
}

func (s *Service) listLastSequences(ctx context.Context, siteID uuid.UUID) ([]api.ReaderSequence, error) {
	var sequences []api.ReaderSequence
	err := s.DB.WithContext(ctx).Raw(`
		SELECT reader_id, sequence_epoch, device_seq AS last_device_seq
		FROM doors LEFT JOIN LATERAL (
			SELECT sequence_epoch, device_seq FROM door_events
			WHERE door_id = doors.id AND sequence_epoch > ?
			ORDER BY sequence_epoch DESC, device_seq DESC LIMIT 1
		) AS last_event ON true
		WHERE site_id = ? AND deleted_at IS NULL
		ORDER BY reader_id`, serverEventEpoch, siteID).Scan(&sequences).Error
	if err != nil {
		return nil, fmt.Errorf("load last sequences site_id=%s: %w", siteID, err)
	}
	return sequences, nil
}

// NewOfflineCheck returns the job that marks offline each reader whose heartbeats have stopped, and
// raises its alarm.
func (s *Service) NewOfflineCheck() func(context.Context) error {
	startedAt := s.Clock.Now()
	return func(ctx context.Context) error {
		if s.Clock.Since(startedAt).Abs() < startupGracePeriod {
			return nil
		}
		return s.raiseOfflineAlarms(ctx)
	}
}

func (s *Service) raiseOfflineAlarms(ctx context.Context) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		var triggers []alarms.Trigger
		err := s.DB.WithContext(ctx).Raw(`
			WITH silent AS MATERIALIZED (
				SELECT org_id, site_id, door_id FROM door_states JOIN doors ON doors.id = door_id
				WHERE last_heartbeat_at <= ? AND NOT is_offline AND deleted_at IS NULL
				FOR NO KEY UPDATE OF door_states SKIP LOCKED
			)
			UPDATE door_states SET is_offline = true FROM silent WHERE door_states.door_id = silent.door_id
			RETURNING silent.*, last_heartbeat_at AS onset_at`, s.Clock.Now().Add(-heartbeatTimeout)).Scan(&triggers).Error
		if err != nil {
			return fmt.Errorf("mark offline doors: %w", err)
		}
		for index, trigger := range triggers {
			triggers[index].Type, triggers[index].RaisedAt = api.AlarmTypeDeviceOffline, trigger.OnsetAt.Add(heartbeatTimeout)
			s.Hub.Publish(ctx, live.Update{OrgID: trigger.OrgID, SiteID: trigger.SiteID, Topic: api.LiveTopicGateways})
		}
		return s.raiseDoorStateAlarms(ctx, triggers)
	})
}
