package users

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/phone"
	"lintel/server/internal/platform/sitetime"
)

var labelsByRole = map[api.Role]string{
	api.RoleAdmin:    "Administrator",
	api.RoleOperator: "Security operator",
	api.RoleHR:       "HR officer",
	api.RoleHost:     "Host",
}

type user struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	PersonID     *uuid.UUID
	Email        string
	DisplayName  string
	SearchKey    string
	Phone        *string
	PasswordHash *string
	Role         api.Role
	Active       bool
	Version      int
	CreatedAt    time.Time
}

// userDetails is a user with what screens show of other tables.
type userDetails struct {
	User           user        `gorm:"embedded"`
	SiteIDs        []uuid.UUID `gorm:"serializer:json"`
	PersonName     *string
	TokenExpiresAt *time.Time
}

type userSite struct {
	UserID uuid.UUID
	SiteID uuid.UUID
}

type passwordToken struct {
	TokenHash []byte `gorm:"primaryKey"`
	UserID    uuid.UUID
	ExpiresAt time.Time
}

func (u user) getStatus() api.UserStatus {
	switch {
	case !u.Active:
		return api.UserStatusDeactivated
	case u.PasswordHash == nil:
		return api.UserStatusInvited
	default:
		return api.UserStatusActive
	}
}

func (d userDetails) toAPI(admin identity.User) api.User {
	result := api.User{
		ID:          d.User.ID,
		OrgID:       d.User.OrgID,
		Email:       d.User.Email,
		DisplayName: d.User.DisplayName,
		Role:        d.User.Role,
		SiteIDs:     d.SiteIDs,
		PersonID:    d.User.PersonID,
		PersonName:  d.PersonName,
		Status:      d.User.getStatus(),
		Version:     d.User.Version,
	}
	if d.User.Phone != nil {
		result.Phone = new(phone.Format(*d.User.Phone))
	}
	if result.Status == api.UserStatusInvited {
		result.InvitationExpiresAt = sitetime.ConvertOptional(d.TokenExpiresAt, admin.OrgLocation)
	}
	return result
}

func (d userDetails) toAuditValues(admin identity.User) map[string]any {
	siteNames := make([]string, len(d.SiteIDs))
	for index, siteID := range d.SiteIDs {
		site, _ := admin.FindSite(siteID)
		siteNames[index] = site.Name
	}
	return map[string]any{
		"name": d.User.DisplayName, "email": d.User.Email, "phone": d.User.Phone,
		"role": labelsByRole[d.User.Role], "sites": siteNames, "linkedPerson": d.PersonName,
	}
}

func (u user) isLinkedTo(personID uuid.UUID) bool {
	return u.PersonID != nil && *u.PersonID == personID
}
