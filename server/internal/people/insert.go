package people

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"lintel/server/internal/platform/database"
)

func (s *Service) insertPeople(ctx context.Context, rows []person) error {
	err := s.DB.WithContext(ctx).Exec(`
		INSERT INTO people (id, org_id, site_id, employee_code, full_name, search_key, email, phone,
			access_group_id, active, start_date, version, created_at)
		SELECT * FROM unnest(?::uuid[], ?::uuid[], ?::uuid[], ?::text[], ?::text[], ?::text[], ?::text[], ?::text[],
			?::uuid[], ?::boolean[], ?::date[], ?::integer[], ?::timestamptz[])`,
		database.NewColumnArray(rows, func(row person) uuid.UUID { return row.ID }),
		database.NewColumnArray(rows, func(row person) uuid.UUID { return row.OrgID }),
		database.NewColumnArray(rows, func(row person) uuid.UUID { return row.SiteID }),
		database.NewColumnArray(rows, func(row person) string { return row.EmployeeCode }),
		database.NewColumnArray(rows, func(row person) string { return row.FullName }),
		database.NewColumnArray(rows, func(row person) string { return row.SearchKey }),
		database.NewColumnArray(rows, func(row person) *string { return row.Email }),
		database.NewColumnArray(rows, func(row person) *string { return row.Phone }),
		database.NewColumnArray(rows, func(row person) pgtype.UUID { return database.NewNullableID(row.AccessGroupID) }),
		database.NewColumnArray(rows, func(row person) bool { return row.Active }),
		database.NewColumnArray(rows, func(row person) time.Time { return row.StartDate }),
		database.NewColumnArray(rows, func(row person) int { return row.Version }),
		database.NewColumnArray(rows, func(row person) time.Time { return row.CreatedAt }),
	).Error
	if err != nil {
		return translateWriteError(err)
	}
	return nil
}
