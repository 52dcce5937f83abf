package accessgroups

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
)

type accessGroup struct {
	ID        uuid.UUID
	OrgID     uuid.UUID
	Name      string
	Windows   []api.AccessWindow `gorm:"serializer:json"`
	Version   int
	CreatedAt time.Time

	DoorIDs     []uuid.UUID `gorm:"->;column:door_ids;serializer:json"`
	MemberCount int         `gorm:"->"`
}

// auditSnapshot is an access group as the audit log shows it.
type auditSnapshot struct {
	Name  string   `json:"name"`
	Doors []string `json:"doors"`
	Hours []string `json:"hours"`
}

func (g accessGroup) toAPI() api.AccessGroup {
	return api.AccessGroup{
		ID: g.ID, Name: g.Name, DoorIDs: g.DoorIDs, Windows: g.Windows, MemberCount: g.MemberCount, Version: g.Version,
	}
}
