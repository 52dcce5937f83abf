package attendance

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/queryplan"
	"lintel/server/internal/platform/textnorm"
)

// windowPageCount is the number of pages of people whose days are derived one person at a time.
const windowPageCount = 4

// dayRequest asks for a page of the days that meet condition, of the people who match search.
type dayRequest struct {
	orgID     uuid.UUID
	days      readableDays
	condition string
	search    *string
	page      pagination.Request[dayKey]
}

// getPersonLimit returns how many people with a matching day always fill the page. The cursor's own
// person may have no day left.
func (r dayRequest) getPersonLimit() int {
	return r.page.QueryLimit() + 1
}

// findDays tries the next people in name order, and finds the matching people as a set if too few of
// those match. A range that is too long for that continues in name order.
func (s *Service) findDays(ctx context.Context, request dayRequest) (rows []dayRow, err error) {
	limit := request.page.QueryLimit()
	windowSize := windowPageCount * limit
	for offset := 0; offset == 0 || request.days.countDates() > maxScannedDayCount; offset += windowSize {
		personIDs, err := s.listNextPersonIDs(ctx, request, offset, windowSize)
		if err != nil {
			return nil, err
		}
		windowRows, err := s.findDaysOfPeople(ctx, request, personIDs, limit-len(rows))
		if rows = append(rows, windowRows...); err != nil || len(rows) == limit || len(personIDs) < windowSize {
			return rows, err
		}
	}
	personIDs, err := s.listMatchingPersonIDs(ctx, request)
	if err != nil {
		return nil, err
	}
	return s.findDaysOfPeople(ctx, request, personIDs, limit)
}

// listNextPersonIDs returns a range of the people of queryPeople who can have a day in request.
func (s *Service) listNextPersonIDs(ctx context.Context, request dayRequest, offset, limit int) (personIDs []uuid.UUID, err error) {
	err = queryplan.RunWithCustomPlans(ctx, s.DB, func(ctx context.Context) error {
		people, siteIDs := s.queryPeople(ctx, request), database.NewArray(request.days.siteIDs)
		if personID := request.days.personID; personID != nil {
			people = people.Where("id = ?", *personID)
		}
		return people.Where("org_id = ?", request.orgID).Where(`site_id = ANY(?) OR id IN (
			SELECT person_id FROM person_periods WHERE site_id = ANY(?) AND until_date > ? AND site_id <> current_site_id)`,
			siteIDs, siteIDs, request.days.from).Offset(offset).Limit(limit).Pluck("id", &personIDs).Error
	})
	if err != nil {
		return nil, fmt.Errorf("list next people offset=%d: %w", offset, err)
	}
	return personIDs, nil
}

// listMatchingPersonIDs returns the first people of queryPeople who have a matching day.
func (s *Service) listMatchingPersonIDs(ctx context.Context, request dayRequest) ([]uuid.UUID, error) {
	keys, err := queryplan.ScanBySite[pagination.SearchKey](ctx, s.DB, request.days.siteIDs, func(ctx context.Context, siteIDs []uuid.UUID) *gorm.DB {
		matches := s.queryAllDays(ctx, request.days.withSites(siteIDs), "unnest(person_ids)", request.condition)
		return s.queryPeople(ctx, request).Select("search_key, id").Where("id = ANY(ARRAY(?))", matches).Limit(request.getPersonLimit())
	})
	if err != nil {
		return nil, fmt.Errorf("list matching people: %w", err)
	}
	slices.SortFunc(keys, pagination.SearchKey.Compare)
	personIDs := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		personIDs[index] = key.ID
	}
	// A person who moved can match at two sites.
	return slices.Compact(personIDs), nil
}

// queryPeople selects the people who match request's search, in name order from the cursor's person.
func (s *Service) queryPeople(ctx context.Context, request dayRequest) *gorm.DB {
	query := s.DB.WithContext(ctx).Table("people").Order("search_key, id")
	if request.search != nil {
		query = query.Where("search_key LIKE ?", database.BuildContainsPattern(textnorm.Fold(*request.search)))
	}
	if after := request.page.After; after != nil {
		query = query.Where("(search_key, id) >= (?, ?)", after.SearchKey, after.PersonID)
	}
	return query
}

// findDaysOfPeople derives the days of one of personIDs after another, and stops at limit rows.
func (s *Service) findDaysOfPeople(ctx context.Context, request dayRequest, personIDs []uuid.UUID, limit int) (rows []dayRow, err error) {
	if len(personIDs) == 0 {
		return nil, nil
	}
	err = queryplan.RunWithIndexLookups(ctx, s.DB, func(ctx context.Context) error {
		days := s.querySource(ctx, fullDays, request.days).Select(dayColumns).Where("person_id = listed.id").Where(request.condition)
		if after := request.page.After; after != nil {
			days = days.Where(`(search_key COLLATE "C", person_id, date) > (?, ?, ?)`, after.SearchKey, after.PersonID, after.Date)
		}
		return s.DB.WithContext(ctx).
			Table("unnest(?::uuid[]) WITH ORDINALITY AS listed (id, position) CROSS JOIN LATERAL (? OFFSET 0) AS days",
				database.NewArray(personIDs), days.Order("date")).
			Select("days.*").Order("position").Limit(limit).Scan(&rows).Error
	})
	if err != nil {
		return nil, fmt.Errorf("derive days person_count=%d: %w", len(personIDs), err)
	}
	return rows, nil
}
