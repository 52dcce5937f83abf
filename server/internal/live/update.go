// Package live tells connected clients which kinds of data changed. An update carries no rows, so
// the HTTP operations remain the only way to read data.
package live

import (
	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
)

// Update says that data of one topic changed.
type Update struct {
	OrgID uuid.UUID     `json:"orgId"`
	Topic api.LiveTopic `json:"topic"`
	// SiteID limits the update to the users of one site; zero means the whole organisation.
	SiteID uuid.UUID `json:"siteId,omitzero"`
	// PersonID also sends the update to the host who is linked to that person.
	PersonID uuid.UUID `json:"personId,omitzero"`
	// UserID sends the update to that user alone.
	UserID uuid.UUID `json:"userId,omitzero"`
}

var (
	adminRoles      = []api.Role{api.RoleAdmin}
	securityRoles   = []api.Role{api.RoleAdmin, api.RoleOperator}
	attendanceRoles = []api.Role{api.RoleAdmin, api.RoleHR}
	staffRoles      = []api.Role{api.RoleAdmin, api.RoleOperator, api.RoleHR}
	allRoles        = []api.Role{api.RoleAdmin, api.RoleOperator, api.RoleHR, api.RoleHost}
)

// rolesByTopic lists who receives a topic without being named by PersonID or UserID.
var rolesByTopic = map[api.LiveTopic][]api.Role{
	api.LiveTopicOrganisation:  allRoles,
	api.LiveTopicSites:         allRoles,
	api.LiveTopicDoors:         securityRoles,
	api.LiveTopicDoorSettings:  staffRoles,
	api.LiveTopicGateways:      adminRoles,
	api.LiveTopicAccessGroups:  securityRoles,
	api.LiveTopicPeople:        staffRoles,
	api.LiveTopicUsers:         adminRoles,
	api.LiveTopicAudit:         adminRoles,
	api.LiveTopicImports:       adminRoles,
	api.LiveTopicAlarms:        securityRoles,
	api.LiveTopicDoorEvents:    staffRoles,
	api.LiveTopicPresence:      staffRoles,
	api.LiveTopicAttendance:    attendanceRoles,
	api.LiveTopicShifts:        {api.RoleAdmin, api.RoleHR, api.RoleHost},
	api.LiveTopicLeaveTypes:    {api.RoleAdmin, api.RoleHR, api.RoleHost},
	api.LiveTopicApprovals:     attendanceRoles,
	api.LiveTopicVisitors:      staffRoles,
	api.LiveTopicBlocklist:     securityRoles,
	api.LiveTopicNotifications: adminRoles,
	api.LiveTopicRollCalls:     securityRoles,
}

func (u Update) isVisibleTo(user identity.User) bool {
	switch {
	case u.UserID != uuid.Nil:
		return u.UserID == user.ID
	case u.PersonID != uuid.Nil:
		// Only a host has topics that are limited to their own rows.
		return user.IsPerson(u.PersonID) && (user.HasRole(api.RoleHost) || user.HasRole(rolesByTopic[u.Topic]...))
	case !user.HasRole(rolesByTopic[u.Topic]...):
		return false
	case u.SiteID == uuid.Nil || user.HasRole(api.RoleAdmin):
		return true
	default:
		_, found := user.FindSite(u.SiteID)
		return found
	}
}
