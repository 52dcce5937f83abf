package users

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/textnorm"
)

var conditionsByStatus = map[api.UserStatus]string{
	api.UserStatusActive:      "active AND password_hash IS NOT NULL",
	api.UserStatusInvited:     "active AND password_hash IS NULL",
	api.UserStatusDeactivated: "NOT active",
}

// ListUsers returns a page of the organisation's users by name.
func (s *Service) ListUsers(ctx context.Context, admin identity.User, params api.ListUsersParams) (api.UserList, error) {
	request, err := pagination.ParseRequest[pagination.SearchKey](params.Limit, params.Cursor)
	if err != nil {
		return api.UserList{}, err
	}
	query := s.queryDetails(ctx, admin.OrgID)
	if params.Role != nil {
		query = query.Where("role = ?", *params.Role)
	}
	if params.Status != nil {
		query = query.Where(conditionsByStatus[*params.Status])
	}
	var rows []userDetails
	if err := selectPage(query, params.Search, request).Find(&rows).Error; err != nil {
		return api.UserList{}, fmt.Errorf("list users org_id=%s: %w", admin.OrgID, err)
	}
	rows, nextCursor, err := pagination.TrimPage(request, rows, func(row userDetails) pagination.SearchKey {
		return pagination.SearchKey{SearchKey: row.User.SearchKey, ID: row.User.ID}
	})
	items := make([]api.User, len(rows))
	for index, row := range rows {
		items[index] = row.toAPI(admin)
	}
	return api.UserList{Items: items, NextCursor: nextCursor}, err
}

// GetUser returns a user of admin's organisation.
func (s *Service) GetUser(ctx context.Context, admin identity.User, userID uuid.UUID) (api.User, error) {
	details, err := s.getDetails(ctx, admin.OrgID, userID)
	return details.toAPI(admin), err
}

func (s *Service) getDetails(ctx context.Context, orgID, userID uuid.UUID) (userDetails, error) {
	var details userDetails
	err := s.queryDetails(ctx, orgID).Take(&details, "id = ?", userID).Error
	return details, translateError(err, userID)
}

func (s *Service) queryDetails(ctx context.Context, orgID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Table("users").Where("org_id = ?", orgID).Select(`users.*,
		(SELECT full_name FROM people WHERE id = users.person_id) AS person_name,
		(SELECT json_agg(site_id ORDER BY sites.created_at, site_id) FROM user_sites JOIN sites ON sites.id = site_id
			WHERE user_id = users.id AND deleted_at IS NULL) AS site_ids,
		(SELECT max(expires_at) FROM password_tokens WHERE user_id = users.id AND expires_at > ?) AS token_expires_at`,
		s.Clock.Now())
}

// selectPage narrows a query on users or people to one page of the rows with every word of search.
func selectPage(query *gorm.DB, search *string, request pagination.Request[pagination.SearchKey]) *gorm.DB {
	if search != nil {
		for word := range strings.FieldsSeq(textnorm.Fold(*search)) {
			// IS TRUE keeps a cached plan on the index that has the list's order.
			query = query.Where("(search_key LIKE ?) IS TRUE", database.BuildContainsPattern(word))
		}
	}
	if request.After != nil {
		query = query.Where("(search_key, id) > (?, ?)", request.After.SearchKey, request.After.ID)
	}
	return query.Order("search_key, id").Limit(request.QueryLimit())
}
