package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
)

// sessionUser is a session's user with the sites in their scope.
type sessionUser struct {
	ID          uuid.UUID
	SessionID   uuid.UUID
	OrgID       uuid.UUID
	PersonID    *uuid.UUID
	Email       string
	DisplayName string
	Role        api.Role
	Timezone    string
	ExpiresAt   time.Time
	Sites       []scopedSite `gorm:"serializer:json"`
}

type scopedSite struct {
	ID        uuid.UUID `json:"id"`
	Name      string    `json:"name"`
	Timezone  string    `json:"timezone"`
	IsDeleted bool      `json:"isDeleted"`
}

func (s *Service) loadSessionUser(ctx context.Context, sessionID uuid.UUID) (sessionUser, error) {
	var row sessionUser
	result := s.DB.WithContext(ctx).Raw(`
		SELECT users.id, sessions.id AS session_id, users.org_id, users.person_id, users.email,
			users.display_name, users.role, organisations.timezone, sessions.expires_at,
			(SELECT json_agg(json_build_object('id', sites.id, 'name', sites.name,
					'timezone', sites.timezone, 'isDeleted', sites.deleted_at IS NOT NULL)
					ORDER BY sites.created_at, sites.id)
				FROM sites
				WHERE sites.org_id = users.org_id AND (users.role = 'admin'
					OR sites.id IN (SELECT site_id FROM user_sites WHERE user_id = users.id))) AS sites
		FROM sessions
		JOIN users ON users.id = sessions.user_id AND users.active
		JOIN organisations ON organisations.id = users.org_id
		WHERE sessions.id = ? AND sessions.expires_at > ?`, sessionID, s.Clock.Now()).Scan(&row)
	if result.Error != nil {
		return row, fmt.Errorf("load session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return row, errSessionEnded
	}
	return row, nil
}

func (row sessionUser) toIdentity() (identity.User, error) {
	orgLocation, err := sitetime.LoadLocation(row.Timezone)
	if err != nil {
		return identity.User{}, err
	}
	sites := make([]identity.Site, len(row.Sites))
	for index, site := range row.Sites {
		location, err := sitetime.LoadLocation(site.Timezone)
		if err != nil {
			return identity.User{}, err
		}
		sites[index] = identity.Site{ID: site.ID, Name: site.Name, Location: location, IsDeleted: site.IsDeleted}
	}
	return identity.User{
		ID:          row.ID,
		SessionID:   row.SessionID,
		OrgID:       row.OrgID,
		PersonID:    row.PersonID,
		Email:       row.Email,
		DisplayName: row.DisplayName,
		Role:        row.Role,
		OrgLocation: orgLocation,
		Sites:       sites,
	}, nil
}
