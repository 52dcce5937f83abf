package audit

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/textnorm"
)

// ListEntityTypes returns the kinds of record that the log holds.
func (s *Service) ListEntityTypes(ctx context.Context, orgID uuid.UUID) ([]string, error) {
	var entityTypes []string
	// The recursion reads one index entry per kind, where DISTINCT would read the whole log.
	err := s.DB.WithContext(ctx).Raw(`
		WITH RECURSIVE kinds (name) AS (
			SELECT min(entity_type) FROM audit_entries WHERE org_id = @orgID
			UNION ALL
			SELECT (SELECT min(entity_type) FROM audit_entries WHERE org_id = @orgID AND entity_type > name)
			FROM kinds WHERE name IS NOT NULL)
		SELECT name FROM kinds WHERE name IS NOT NULL`, map[string]any{"orgID": orgID}).Scan(&entityTypes).Error
	if err != nil {
		return nil, fmt.Errorf("list audit entity types org_id=%s: %w", orgID, err)
	}
	return entityTypes, nil
}

// ListActors returns one page of the users who have an entry.
func (s *Service) ListActors(ctx context.Context, orgID uuid.UUID, params api.ListAuditActorsParams) (api.AuditActorList, error) {
	var list api.AuditActorList
	page, err := pagination.ParseRequest[pagination.NameKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	// A lateral join probes the index once per user. EXISTS can be planned as a read of the whole log.
	query := s.DB.WithContext(ctx).Table("users").Select("id", "display_name", "email").Where("org_id = ?", orgID).
		Joins(`CROSS JOIN LATERAL (
			SELECT FROM audit_entries WHERE org_id = users.org_id AND actor_user_id = users.id ORDER BY at LIMIT 1) AS entry`)
	if params.Search != nil {
		for word := range strings.FieldsSeq(textnorm.Fold(*params.Search)) {
			query = query.Where("search_key LIKE ?", database.BuildContainsPattern(word))
		}
	}
	if page.After != nil {
		query = query.Where("(display_name, id) > (?, ?)", page.After.Name, page.After.ID)
	}
	if err := query.Order("display_name, id").Limit(page.QueryLimit()).Scan(&list.Items).Error; err != nil {
		return list, fmt.Errorf("list audit actors org_id=%s: %w", orgID, err)
	}
	list.Items, list.NextCursor, err = pagination.TrimPage(page, list.Items, func(actor api.AuditActor) pagination.NameKey {
		return pagination.NameKey{Name: actor.DisplayName, ID: actor.ID}
	})
	return list, err
}
