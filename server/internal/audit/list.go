package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/platform/validation"
)

const newestFirst = "at DESC, id DESC"

type listedEntry struct {
	ID          uuid.UUID
	SiteID      *uuid.UUID
	ActorUserID *uuid.UUID
	ActorName   *string
	Action      string
	EntityType  string
	EntityID    uuid.UUID
	EntityName  string
	Before      *string
	After       *string
	At          time.Time
}

// ListEntries returns one page of the log, newest first. All times are in one zone, so that entries
// of different sites read in order.
func (s *Service) ListEntries(ctx context.Context, admin identity.User, params api.ListAuditEntriesParams) (api.AuditEntryList, error) {
	var list api.AuditEntryList
	page, err := pagination.ParseRequest[pagination.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	if _, err := admin.ResolveSiteFilter(params.SiteID); err != nil {
		return list, err
	}
	if err := validation.ValidateDateOrder(params.From, params.To); err != nil {
		return list, err
	}
	location := admin.OrgLocation
	if params.SiteID != nil {
		location = admin.GetSiteLocation(*params.SiteID)
	}

	pageIDs := s.buildMatchQuery(ctx, admin.OrgID, params, location).Select("id").Order(newestFirst).Limit(page.QueryLimit())
	if page.After != nil {
		pageIDs = pageIDs.Where("(at, id) < (?, ?)", page.After.At, page.After.ID)
	}
	var rows []listedEntry
	if err := s.DB.WithContext(ctx).Table("audit_entries").Where("id IN (?)", pageIDs).Order(newestFirst).Scan(&rows).Error; err != nil {
		return list, fmt.Errorf("list audit entries org_id=%s: %w", admin.OrgID, err)
	}
	rows, list.NextCursor, err = pagination.TrimPage(page, rows, func(row listedEntry) pagination.TimeKey {
		return pagination.TimeKey{At: row.At, ID: row.ID}
	})
	for _, row := range rows {
		list.Items = append(list.Items, row.toAPI(admin, location))
	}
	return list, err
}

func (s *Service) buildMatchQuery(ctx context.Context, orgID uuid.UUID, params api.ListAuditEntriesParams, location *time.Location) *gorm.DB {
	query := s.DB.WithContext(ctx).Table("audit_entries").Where("org_id = ?", orgID)
	if params.ActorUserID != nil {
		query = query.Where("actor_user_id = ?", *params.ActorUserID)
	}
	if params.EntityType != nil {
		query = query.Where("entity_type = ?", *params.EntityType)
	}
	if params.EntityID != nil {
		query = query.Where("entity_id = ?", *params.EntityID)
	}
	if params.SiteID != nil {
		query = query.Where("site_id = ?", *params.SiteID)
	}
	if params.From != nil {
		query = query.Where("at >= ?", sitetime.GetDayStart(params.From.Time, location))
	}
	if params.To != nil {
		query = query.Where("at < ?", sitetime.GetDayStart(params.To.AddDate(0, 0, 1), location))
	}
	return query
}

func (e listedEntry) toAPI(admin identity.User, location *time.Location) api.AuditEntry {
	entry := api.AuditEntry{
		ID:          e.ID,
		ActorUserID: e.ActorUserID,
		ActorName:   e.ActorName,
		Action:      e.Action,
		EntityType:  e.EntityType,
		EntityID:    e.EntityID,
		EntityName:  e.EntityName,
		Before:      toSnapshot(e.Before),
		After:       toSnapshot(e.After),
		At:          e.At.In(location),
	}
	if e.SiteID != nil {
		site, _ := admin.FindSite(*e.SiteID)
		entry.SiteName = &site.Name
	}
	return entry
}

func toSnapshot(document *string) *api.AuditSnapshot {
	if document == nil {
		return nil
	}
	return new(api.AuditSnapshot(*document))
}
