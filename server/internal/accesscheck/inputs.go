package accesscheck

import (
	"context"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/rules"
)

type checkedDoor struct {
	Name                   string
	SiteID                 uuid.UUID
	SiteName               string
	Driver                 api.Driver
	AntiPassback           rules.AntiPassbackMode
	AntiPassbackResetHours int
	IsLockedDown           bool
	Partners               []partnerDoor `gorm:"serializer:json"`
}

type partnerDoor struct {
	Name string
	rules.InterlockPartner
}

type checkedPerson struct {
	FullName        string
	Active          bool
	AccessGroupName *string
	IsDoorInGroup   bool
	Windows         []rules.AccessWindow `gorm:"serializer:json"`
	// CredentialKind is nil when the person has never held a credential.
	CredentialKind   *api.CredentialKind
	CredentialStatus rules.CredentialStatus
	Presence         *rules.Presence `gorm:"serializer:json"`
}

func (s *Service) loadDoor(ctx context.Context, user identity.User, doorID uuid.UUID) (checkedDoor, error) {
	var door checkedDoor
	err := s.DB.WithContext(ctx).Raw(`
		SELECT doors.name, doors.site_id, sites.name AS site_name, doors.driver, doors.anti_passback,
			organisations.anti_passback_reset_hours, sites.lockdown_at IS NOT NULL AS is_locked_down,
			(SELECT json_agg(json_build_object('Name', partner.name, 'IsClosed', state = 'closed', 'ReservedAt', reserved_at)
					ORDER BY partner.name)
				FROM doors AS partner JOIN door_states ON door_id = partner.id
				WHERE partner.site_id = doors.site_id AND partner.interlock_group = doors.interlock_group
					AND partner.id <> doors.id AND partner.deleted_at IS NULL) AS partners
		FROM doors
		JOIN sites ON sites.id = doors.site_id
		JOIN organisations ON organisations.id = doors.org_id
		WHERE doors.id = ? AND doors.site_id = ANY(?) AND doors.deleted_at IS NULL`,
		doorID, database.NewArray(user.SiteIDs())).Take(&door).Error
	return door, database.TranslateError(err, "door", doorID)
}

func (s *Service) loadPerson(ctx context.Context, user identity.User, personID, doorID, doorSiteID uuid.UUID) (checkedPerson, error) {
	var person checkedPerson
	err := s.DB.WithContext(ctx).Raw(`
		SELECT people.full_name, people.active, access_groups.name AS access_group_name, access_groups.windows,
			credential.kind AS credential_kind, credential.status AS credential_status,
			EXISTS (SELECT FROM access_group_doors WHERE access_group_id = access_groups.id AND door_id = @doorID) AS is_door_in_group,
			(SELECT json_build_object('IsInside', inside, 'LastAt', last_at, 'IsReset', is_anti_passback_reset)
				FROM presence_states WHERE site_id = @doorSiteID AND person_id = people.id) AS presence
		FROM people
		LEFT JOIN access_groups ON access_groups.id = people.access_group_id
		LEFT JOIN LATERAL (
			SELECT kind, status FROM credentials WHERE person_id = people.id
			ORDER BY array_position(ARRAY['active', 'suspended', 'revoked'], status), issued_at LIMIT 1
		) AS credential ON true
		WHERE people.id = @personID AND people.site_id = ANY(@siteIDs)`,
		map[string]any{"personID": personID, "doorID": doorID, "doorSiteID": doorSiteID, "siteIDs": database.NewArray(user.SiteIDs())},
	).Take(&person).Error
	return person, database.TranslateError(err, "person", personID)
}
