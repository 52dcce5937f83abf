package audit

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/textnorm"
)

const maxActorCount = 50

// GetFilterOptions returns the kinds of record in the log, and the users who have an entry.
func (s *Service) GetFilterOptions(ctx context.Context, orgID uuid.UUID, actorSearch *string) (api.AuditFilterOptions, error) {
	var options api.AuditFilterOptions
	// The recursion reads one index entry per kind, where DISTINCT would read the whole log.
	err := s.DB.WithContext(ctx).Raw(`
		WITH RECURSIVE kinds (name) AS (
			SELECT min(entity_type) FROM audit_entries WHERE org_id = @orgID
			UNION ALL
			SELECT (SELECT min(entity_type) FROM audit_entries WHERE org_id = @orgID AND entity_type > name)
			FROM kinds WHERE name IS NOT NULL)
		SELECT name FROM kinds WHERE name IS NOT NULL`, map[string]any{"orgID": orgID}).Scan(&options.EntityTypes).Error
	if err != nil {
		return options, fmt.Errorf("list audit entity types org_id=%s: %w", orgID, err)
	}

	actors := s.DB.WithContext(ctx).Table("users").Select("id", "display_name", "email").
		Joins("CROSS JOIN LATERAL (SELECT FROM audit_entries WHERE org_id = users.org_id AND actor_user_id = users.id ORDER BY at LIMIT 1) AS entry").
		Where("org_id = ?", orgID)
	if search := textnorm.TrimOptional(actorSearch); search != nil {
		actors = actors.Where("display_name || ' ' || email ILIKE ?", database.BuildContainsPattern(*search))
	}
	if err := actors.Order("display_name, id").Limit(maxActorCount).Scan(&options.Actors).Error; err != nil {
		return options, fmt.Errorf("list audit actors org_id=%s: %w", orgID, err)
	}
	return options, nil
}
