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
)

const maxSummaryCount = 5000

// ListPeople returns one page of the people who match filter, in name order.
func (s *Service) ListPeople(ctx context.Context, user identity.User, filter Filter, limit *int, cursor *string) (api.PersonList, error) {
	var list api.PersonList
	page, err := pagination.ParseRequest[pagination.SearchKey](limit, cursor)
	if err != nil {
		return list, err
	}
	query, err := s.buildMatchQuery(ctx, user, filter)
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
	if filter.ShiftID != nil || (filter.HasCard != nil && !*filter.HasCard) {
		// These can match very few. OFFSET 0 finds them in one join, not with a lookup for each name.
		query = s.DB.WithContext(ctx).Table("(? OFFSET 0) AS matches", query.Select("search_key", "id"))
	}
	var keys []pagination.SearchKey
	if err := query.Select("search_key", "id").Order("search_key, id").Limit(page.QueryLimit()).Scan(&keys).Error; err != nil {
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

// ListSummaries returns everyone who matches filter, or a refusal when that is over maxSummaryCount.
func (s *Service) ListSummaries(ctx context.Context, user identity.User, filter Filter) ([]api.PersonSummary, error) {
	query, err := s.buildMatchQuery(ctx, user, filter)
	if err != nil {
		return nil, err
	}
	var summaries []api.PersonSummary
	err = query.Select("id", "full_name", "employee_code").Order("search_key, id").Limit(maxSummaryCount + 1).Scan(&summaries).Error
	if err != nil {
		return nil, fmt.Errorf("list person summaries org_id=%s: %w", user.OrgID, err)
	}
	if len(summaries) > maxSummaryCount {
		return nil, apperror.New(apperror.KindInvalid, "tooManyPeople", "You can select up to 5,000 people at once. Narrow the search first.")
	}
	return summaries, nil
}
