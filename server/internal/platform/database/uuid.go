package database

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerUUIDEncoder sends a uuid.UUID as its 16 bytes. Without it, pgx formats each one as text,
// fails to encode that, and parses it again.
func registerUUIDEncoder(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.TryWrapEncodePlanFuncs = slices.Insert(types.TryWrapEncodePlanFuncs, 0, wrapUUIDEncodePlan)
	return nil
}

func wrapUUIDEncodePlan(value any) (plan pgtype.WrappedEncodePlanNextSetter, nextValue any, isUUID bool) {
	if _, isUUID := value.(uuid.UUID); !isUUID {
		return nil, nil, false
	}
	return &uuidEncodePlan{}, pgtype.UUID{}, true
}

type uuidEncodePlan struct {
	next pgtype.EncodePlan
}

func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) {
	p.next = next
}

func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	return p.next.Encode(pgtype.UUID{Bytes: value.(uuid.UUID), Valid: true}, buffer)
}
