package people

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/queryplan"
)

const (
	maxSummaryCount = 5000
	// windowPageCount is the number of pages of people whose shift or card is looked up one at a time.
	windowPageCount = 10
)

// ListPeople returns one page of the people who match filter, in name order.
func (s *Service) ListPeople(ctx context.Context, user identity.User, filter Filter, limit *int, cursor *string) (api.PersonList, error) {
	var list api.PersonList
	page, err := pagination.ParseRequest[pagination.SearchKey](limit, cursor)
	if err != nil {
		return list, err
	}
	query, err := s.buildCandidateQuery(ctx, user, filter)
	if err != nil {
		return list, err
	}
	if page.After != nil {
		query = query.Where("(search_key, id) > (?, ?)", page.After.SearchKey, page.After.ID)
	} else if filter.isCountable() {
		var totalCount int64
		if err := query.Session(&gorm.Session{}).Count(&totalCount).Error; err != nil {
			return list, fmt.Errorf("count people org_id=%s: %w", user.OrgID, err)
		}
		list.TotalCount = new(int(totalCount))
	}
	var keys []pagination.SearchKey
	if filter.hasRelations() {
		keys, err = s.findKeysByRelations(ctx, user, filter, query, page.QueryLimit())
	} else {
		err = query.Select("search_key", "id").Order("search_key, id").Limit(page.QueryLimit()).Scan(&keys).Error
	}
	if err != nil {
		return list, fmt.Errorf("list people org_id=%s: %w", user.OrgID, err)
	}
	if keys, list.NextCursor, err = pagination.TrimPage(page, keys, func(key pagination.SearchKey) pagination.SearchKey { return key }); err != nil {
		return list, err
	}
	personIDs := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		personIDs[index] = key.ID
	}
	list.Items, err = s.loadPeople(ctx, user, personIDs)
	return list, err
}

// findKeysByRelations returns the first limit of candidates that have filter's shift and card.
func (s *Service) findKeysByRelations(
	ctx context.Context, user identity.User, filter Filter, candidates *gorm.DB, limit int,
) (keys []pagination.SearchKey, err error) {
	candidates = candidates.Select("search_key, id, site_id").Session(&gorm.Session{})
	err = queryplan.RunWithCustomPlans(ctx, s.DB, func(ctx context.Context) error {
		selectKeys := func(table string, rows *gorm.DB) *gorm.DB {
			return s.DB.WithContext(ctx).Table(table, rows).Select("search_key, id").Order("search_key, id")
		}
		window := pagination.Window{Candidates: candidates.Order("search_key, id"), Size: windowPageCount * limit}
		var isComplete bool
		keys, isComplete, err = pagination.FindInWindow[pagination.SearchKey](s.DB.WithContext(ctx), window, limit, func(people *gorm.DB) *gorm.DB {
			return s.matchRelations(selectKeys("(?) AS people", people), user, filter, testsByLookup)
		})
		if err != nil || isComplete {
			return err
		}
		// OFFSET 0 finds the matches in one join, and not in page order.
		return selectKeys("(? OFFSET 0) AS people", s.matchRelations(candidates, user, filter, testsByJoin)).Limit(limit).Scan(&keys).Error
	})
	return keys, err
}

// ListSummaries returns everyone who matches filter, or a refusal when that is over maxSummaryCount.
func (s *Service) ListSummaries(ctx context.Context, user identity.User, filter Filter) ([]api.PersonSummary, error) {
	query, err := s.buildCandidateQuery(ctx, user, filter)
	if err != nil {
		return nil, err
	}
	var summaries []api.PersonSummary
	err = s.matchRelations(query, user, filter, testsByJoin).
		Select("id", "full_name", "employee_code").Order("search_key, id").Limit(maxSummaryCount + 1).Scan(&summaries).Error
	if err != nil {
		return nil, fmt.Errorf("list person summaries org_id=%s: %w", user.OrgID, err)
	}
	if len(summaries) > maxSummaryCount {
		return nil, apperror.New(apperror.KindInvalid, "tooManyPeople", "You can select up to 5,000 people at once. Narrow the search first.")
	}
	return summaries, nil
}
