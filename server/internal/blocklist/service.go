package blocklist

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/textnorm"
	"lintel/server/internal/sites"
)

// Service manages the blocklist.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// ListBlockEntries returns a page of the organisation's entries, in name order.
func (s *Service) ListBlockEntries(ctx context.Context, user identity.User, params api.ListBlockEntriesParams) (api.BlockEntryList, error) {
	page, err := pagination.ParseRequest[pagination.SearchKey](params.Limit, params.Cursor)
	if err != nil {
		return api.BlockEntryList{}, err
	}
	query := s.queryEntries(ctx, user)
	if params.Search != nil {
		for _, word := range splitWords(textnorm.Fold(*params.Search)) {
			query = query.Where("search_key LIKE ?", database.BuildContainsPattern(word))
		}
	}
	if page.After != nil {
		query = query.Where("(search_key, id) > (?, ?)", page.After.SearchKey, page.After.ID)
	}
	var rows []blockEntry
	if err := query.Order("search_key, id").Limit(page.QueryLimit()).Find(&rows).Error; err != nil {
		return api.BlockEntryList{}, fmt.Errorf("list block entries org_id=%s: %w", user.OrgID, err)
	}
	rows, nextCursor, err := pagination.TrimPage(page, rows, blockEntry.getSortKey)
	items := make([]api.BlockEntry, len(rows))
	for index, row := range rows {
		items[index] = row.toAPI(user)
	}
	return api.BlockEntryList{Items: items, NextCursor: nextCursor}, err
}

// CreateBlockEntry blocks a person at every site of user's organisation.
func (s *Service) CreateBlockEntry(ctx context.Context, user identity.User, input api.BlockEntryInput) (api.BlockEntry, error) {
	nameKeys := buildNameKeys(input.FullName)
	if len(nameKeys) == 0 {
		return api.BlockEntry{}, apperror.NewFieldError("invalidInput", "fullName", "Enter their full name.")
	}
	siteIDs, err := user.ResolveSiteFilter(input.PhoneSiteID)
	if err != nil {
		return api.BlockEntry{}, err
	}
	phoneNumber, err := sites.NewService(s.Dependencies).NormalisePhone(ctx, user.OrgID, siteIDs, input.Phone)
	if err != nil {
		return api.BlockEntry{}, err
	}
	row := blockEntry{
		ID: database.ResolveID(input.ID), OrgID: user.OrgID, FullName: strings.TrimSpace(input.FullName),
		NameKeys: database.NewArray(nameKeys), SearchKey: textnorm.Fold(input.FullName), Phone: phoneNumber,
		Reason: strings.TrimSpace(input.Reason), AddedBy: user.ID, AddedByName: user.DisplayName, CreatedAt: s.Clock.Now(),
	}
	if phoneNumber != nil {
		row.SearchKey += " " + *phoneNumber
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
			return database.TranslateError(err, "blocklist entry", row.ID)
		}
		return s.recordChange(ctx, user, row, audit.Change{Action: "created", After: row.describeForAudit()})
	})
	return row.toAPI(user), err
}

// DeleteBlockEntry removes an entry of user's organisation.
func (s *Service) DeleteBlockEntry(ctx context.Context, user identity.User, entryID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		var row blockEntry
		if err := s.queryEntries(ctx, user).Take(&row, "id = ?", entryID).Error; err != nil {
			return database.TranslateError(err, "blocklist entry", entryID)
		}
		if err := s.DB.WithContext(ctx).Delete(&row).Error; err != nil {
			return database.TranslateError(err, "blocklist entry", entryID)
		}
		return s.recordChange(ctx, user, row, audit.Change{Action: "deleted", Before: row.describeForAudit()})
	})
}

func (s *Service) queryEntries(ctx context.Context, user identity.User) *gorm.DB {
	return s.DB.WithContext(ctx).Where("org_id = ?", user.OrgID).
		Select("*, (SELECT display_name FROM users WHERE id = added_by) AS added_by_name")
}

// recordChange audits change as a change of row, and publishes it.
func (s *Service) recordChange(ctx context.Context, user identity.User, row blockEntry, change audit.Change) error {
	s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, Topic: api.LiveTopicBlocklist})
	change.EntityType, change.EntityID, change.EntityName = "blockEntry", row.ID, row.FullName
	return audit.NewService(s.Dependencies).RecordChanges(ctx, user, change)
}
