package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
)

// GetProfile returns user with their organisation and sites.
func (s *Service) GetProfile(ctx context.Context, user identity.User) (api.Profile, error) {
	var organisation api.ProfileOrganisation
	if err := s.DB.WithContext(ctx).Table("organisations").Take(&organisation, "id = ?", user.OrgID).Error; err != nil {
		return api.Profile{}, fmt.Errorf("load organisation id=%s: %w", user.OrgID, err)
	}
	organisation.CurrentTime = s.Clock.Now().In(user.OrgLocation)
	sites, err := s.listProfileSites(ctx, user)
	return api.Profile{User: toSessionUser(user), Organisation: organisation, Sites: sites}, err
}

func (s *Service) listProfileSites(ctx context.Context, user identity.User) ([]api.ProfileSite, error) {
	var rows []struct {
		ID          uuid.UUID
		Name        string
		Lat, Lng    float64
		Timezone    string
		CountryCode *string
	}
	err := s.DB.WithContext(ctx).Table("sites").Where("id IN ? AND deleted_at IS NULL", user.SiteIDs()).
		Order("created_at, id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list sites user_id=%s: %w", user.ID, err)
	}
	sites := make([]api.ProfileSite, len(rows))
	for index, row := range rows {
		now := s.Clock.Now().In(user.GetSiteLocation(row.ID))
		_, offsetSeconds := now.Zone()
		sites[index] = api.ProfileSite{
			ID:           row.ID,
			Name:         row.Name,
			Lat:          row.Lat,
			Lng:          row.Lng,
			Timezone:     row.Timezone,
			CountryCode:  row.CountryCode,
			CurrentDate:  types.Date{Time: sitetime.GetDate(now, now.Location())},
			UTCOffsetMin: offsetSeconds / 60,
		}
	}
	return sites, nil
}

func toSessionUser(user identity.User) api.SessionUser {
	var siteIDs []uuid.UUID
	for _, site := range user.Sites {
		if !site.IsDeleted {
			siteIDs = append(siteIDs, site.ID)
		}
	}
	return api.SessionUser{
		ID:          user.ID,
		OrgID:       user.OrgID,
		PersonID:    user.PersonID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Role:        user.Role,
		SiteIDs:     siteIDs,
	}
}
