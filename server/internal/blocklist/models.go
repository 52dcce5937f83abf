package blocklist

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/phone"
)

type blockEntry struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	FullName    string
	NameKeys    pgtype.Array[string] `gorm:"type:text[];->:false;<-:create"`
	SearchKey   string
	Phone       *string
	Reason      string
	AddedBy     uuid.UUID
	AddedByName string `gorm:"->"`
	CreatedAt   time.Time
}

func (e blockEntry) getSortKey() pagination.SearchKey {
	return pagination.SearchKey{SearchKey: e.SearchKey, ID: e.ID}
}

func (e blockEntry) describeForAudit() map[string]string {
	return map[string]string{"fullName": e.FullName, "reason": e.Reason}
}

func (e blockEntry) toAPI(user identity.User) api.BlockEntry {
	entry := api.BlockEntry{
		ID: e.ID, FullName: e.FullName, Phone: e.Phone, Reason: e.Reason,
		AddedBy: e.AddedBy, AddedByName: e.AddedByName, CreatedAt: e.CreatedAt.In(user.OrgLocation),
	}
	if e.Phone != nil {
		entry.FormattedPhone = new(phone.Format(*e.Phone))
	}
	return entry
}
