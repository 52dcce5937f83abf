package sites

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
)

// Service manages an organisation's sites.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// ListSites returns a page of user's sites.
func (s *Service) ListSites(ctx context.Context, user identity.User, params api.ListSitesParams) (api.SiteList, error) {
	request, err := pagination.ParseRequest[pagination.NameKey](params.Limit, params.Cursor)
	if err != nil {
		return api.SiteList{}, err
	}
	var rows []api.Site
	if err := s.querySites(ctx, user).Scopes(pagination.OrderByName(request)).Find(&rows).Error; err != nil {
		return api.SiteList{}, fmt.Errorf("list sites org_id=%s: %w", user.OrgID, err)
	}
	rows, nextCursor, err := pagination.TrimPage(request, rows, func(row api.Site) pagination.NameKey {
		return pagination.NameKey{Name: row.Name, ID: row.ID}
	})
	return api.SiteList{Items: rows, NextCursor: nextCursor}, err
}

// GetSite returns one of user's sites.
func (s *Service) GetSite(ctx context.Context, user identity.User, siteID uuid.UUID) (api.Site, error) {
	var row api.Site
	err := s.querySites(ctx, user).Take(&row, "id = ?", siteID).Error
	return row, translateError(err, siteID)
}

// RetainSite refuses a deleted site, and keeps the site from being deleted until ctx's transaction ends.
func (s *Service) RetainSite(ctx context.Context, orgID, siteID uuid.UUID) error {
	_, err := s.lockSite(ctx, orgID, siteID, "KEY SHARE")
	return err
}

func (s *Service) querySites(ctx context.Context, user identity.User) *gorm.DB {
	query := s.DB.WithContext(ctx).Table("sites").Where("org_id = ? AND deleted_at IS NULL", user.OrgID)
	if !user.HasRole(api.RoleAdmin) {
		return query.Where("id = ANY(?)", database.NewArray(user.SiteIDs()))
	}
	return query.Select(`*,
		(SELECT count(*) FROM doors WHERE site_id = sites.id AND deleted_at IS NULL) AS door_count,
		(SELECT count(*) FROM people WHERE site_id = sites.id AND active) AS people_count`)
}

func (s *Service) lockSite(ctx context.Context, orgID, siteID uuid.UUID, strength string) (site, error) {
	var row site
	err := s.DB.WithContext(ctx).Clauses(clause.Locking{Strength: strength}).
		Take(&row, "id = ? AND org_id = ? AND deleted_at IS NULL", siteID, orgID).Error
	return row, translateError(err, siteID)
}

func translateError(err error, siteID uuid.UUID) error {
	if database.GetViolatedConstraint(err) == "sites_name_key" {
		return apperror.NewFieldError("nameInUse", "name", "Another site already has this name.")
	}
	return database.TranslateError(err, "site", siteID)
}
