package alarms

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

// Service raises alarms and moves them from open to resolved.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// GetAlarm returns an alarm at one of user's sites.
func (s *Service) GetAlarm(ctx context.Context, user identity.User, alarmID uuid.UUID) (api.Alarm, error) {
	var rows []alarmRow
	err := joinNames(s.DB.WithContext(ctx).Table("alarms")).
		Where("alarms.id = ? AND alarms.site_id = ANY(?)", alarmID, database.NewArray(user.SiteIDs())).Scan(&rows).Error
	if err != nil {
		return api.Alarm{}, fmt.Errorf("load alarm id=%s: %w", alarmID, err)
	}
	if len(rows) == 0 {
		return api.Alarm{}, apperror.NewNotFound("alarm")
	}
	return rows[0].toAPI(user), nil
}

// joinNames selects alarmRow's columns from a query that has a table named alarms.
func joinNames(query *gorm.DB) *gorm.DB {
	return query.Select(`alarms.*, doors.name AS door_name, door_states.state AS door_state,
			(SELECT full_name FROM visitors WHERE id = alarms.visitor_id) AS visitor_name,
			(SELECT display_name FROM users WHERE id = alarms.ack_by) AS ack_by_name,
			(SELECT display_name FROM users WHERE id = alarms.resolved_by) AS resolved_by_name`).
		Joins("LEFT JOIN doors ON doors.id = alarms.door_id").
		Joins("LEFT JOIN door_states ON door_states.door_id = doors.id AND doors.deleted_at IS NULL")
}
