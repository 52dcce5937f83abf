package pagination

import (
	"bytes"
	"cmp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// TimeKey is the sort key of a list in chronological order.
type TimeKey struct {
	At time.Time
	ID uuid.UUID
}

// SearchKey is the sort key of a list in the order of a search_key column.
type SearchKey struct {
	SearchKey string
	ID        uuid.UUID
}

// Compare orders keys as PostgreSQL does, where search_key has the C collation.
func (k SearchKey) Compare(other SearchKey) int {
	return cmp.Or(cmp.Compare(k.SearchKey, other.SearchKey), bytes.Compare(k.ID[:], other.ID[:]))
}

// NameKey is the sort key of a list in alphabetical order.
type NameKey struct {
	Name string    `json:"name"`
	ID   uuid.UUID `json:"id"`
}

// OrderByName is a GORM scope that reads request's page from a query with name and id columns.
func OrderByName(request Request[NameKey]) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if request.After != nil {
			query = query.Where("(lower(name), id) > (lower(?), ?)", request.After.Name, request.After.ID)
		}
		return query.Order("lower(name), id").Limit(request.QueryLimit())
	}
}
