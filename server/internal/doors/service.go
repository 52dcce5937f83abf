package doors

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
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/textnorm"
)

// Service manages doors and their rules.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// ListDoors returns a page of the doors at user's sites.
func (s *Service) ListDoors(ctx context.Context, user identity.User, params api.ListDoorsParams) (api.DoorList, error) {
	request, err := pagination.ParseRequest[pagination.NameKey](params.Limit, params.Cursor)
	if err != nil {
		return api.DoorList{}, err
	}
	query, err := s.filterDoors(ctx, user, params)
	if err != nil {
		return api.DoorList{}, err
	}
	var rows []door
	if err := query.Scopes(pagination.OrderByName(request)).Find(&rows).Error; err != nil {
		return api.DoorList{}, fmt.Errorf("list doors org_id=%s: %w", user.OrgID, err)
	}
	rows, nextCursor, err := pagination.TrimPage(request, rows, func(row door) pagination.NameKey {
		return pagination.NameKey{Name: row.Name, ID: row.ID}
	})
	if err != nil {
		return api.DoorList{}, err
	}
	items := make([]api.DoorListItem, len(rows))
	for index, row := range rows {
		if items[index], err = row.toListItem(user); err != nil {
			return api.DoorList{}, fmt.Errorf("encode door id=%s: %w", row.ID, err)
		}
	}
	return api.DoorList{Items: items, NextCursor: nextCursor}, nil
}

// GetDoor returns a door at one of user's sites.
func (s *Service) GetDoor(ctx context.Context, user identity.User, doorID uuid.UUID) (api.Door, error) {
	var row door
	err := s.queryDoors(ctx, user.OrgID, user.SiteIDs()).Take(&row, "id = ?", doorID).Error
	return row.toAPI(user), translateError(err, doorID)
}

// CountDoorStates counts the doors in each state at siteID, or at all of user's sites when it is nil.
func (s *Service) CountDoorStates(ctx context.Context, user identity.User, siteID *uuid.UUID) (api.DoorStateCounts, error) {
	var counts api.DoorStateCounts
	siteIDs, err := user.ResolveSiteFilter(siteID)
	if err != nil {
		return counts, err
	}
	err = s.queryDoors(ctx, user.OrgID, siteIDs).Select(`
		count(*) FILTER (WHERE state = 'closed') AS closed,
		count(*) FILTER (WHERE state = 'open') AS open,
		count(*) FILTER (WHERE state = 'held') AS held,
		count(*) FILTER (WHERE state = 'forced') AS forced,
		count(*) FILTER (WHERE state = 'offline') AS offline`).Scan(&counts).Error
	if err != nil {
		return counts, fmt.Errorf("count door states org_id=%s: %w", user.OrgID, err)
	}
	return counts, nil
}

func (s *Service) filterDoors(ctx context.Context, user identity.User, params api.ListDoorsParams) (*gorm.DB, error) {
	siteIDs, err := user.ResolveSiteFilter(params.SiteID)
	if err != nil {
		return nil, err
	}
	searchedText := "name || ' ' || reader_id"
	if user.HasRole(api.RoleHR) {
		// A filter on a hidden field would reveal it.
		if params.State != nil {
			return nil, apperror.NewForbidden()
		}
		searchedText = "name"
	}

	query := s.queryDoors(ctx, user.OrgID, siteIDs)
	if params.State != nil {
		query = query.Where("state = ?", *params.State)
	}
	if search := textnorm.TrimOptional(params.Search); search != nil {
		query = query.Where("strpos(lower(unaccent(?)), lower(unaccent(?))) > 0", gorm.Expr(searchedText), *search)
	}
	return query, nil
}

func (s *Service) queryDoors(ctx context.Context, orgID uuid.UUID, siteIDs []uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Table("doors").
		Select("doors.*, state, (SELECT name FROM sites WHERE id = doors.site_id) AS site_name").
		Joins("JOIN door_states ON door_states.door_id = doors.id").
		Where("doors.org_id = ? AND doors.site_id = ANY(?) AND deleted_at IS NULL", orgID, database.NewArray(siteIDs))
}

func translateError(err error, doorID uuid.UUID) error {
	if database.GetViolatedConstraint(err) == "doors_reader_key" {
		return apperror.NewFieldError("readerInUse", "readerId", "Another door at this site already uses this reader.")
	}
	return database.TranslateError(err, "door", doorID)
}
