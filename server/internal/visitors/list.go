package visitors

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/queryplan"
	"lintel/server/internal/platform/textnorm"
)

const (
	lateArrivalPeriod = 24 * time.Hour
	trigramLength     = 3
	// windowPageCount is the number of pages of visits that a search tests in list order.
	windowPageCount = 50
)

// listView selects and orders visits by the generated columns list_name and state_at.
type listView struct {
	listNames      []string
	isSoonestFirst bool
	isAwaitedOnly  bool
}

func (v listView) getOrder() string {
	if v.isSoonestFirst {
		return "state_at, id"
	}
	return "state_at DESC, id DESC"
}

// listRequest asks for a page of a view at some of user's sites.
type listRequest struct {
	user    identity.User
	siteIDs []uuid.UUID
	view    listView
	page    pagination.Request[pagination.TimeKey]
}

var (
	allVisitsView = listView{listNames: []string{"expected", "onSite", "history"}}
	viewsByName   = map[api.VisitorView]listView{
		api.VisitorViewExpected: {listNames: []string{"expected"}, isSoonestFirst: true},
		api.VisitorViewArriving: {listNames: []string{"expected", "history"}, isSoonestFirst: true, isAwaitedOnly: true},
		api.VisitorViewOnSite:   {listNames: []string{"onSite"}},
		api.VisitorViewHistory:  {listNames: []string{"history"}},
	}
)

// ListVisitors returns a page of the visits within user's scope.
func (s *Service) ListVisitors(ctx context.Context, user identity.User, params api.ListVisitorsParams) (api.VisitorList, error) {
	var list api.VisitorList
	page, err := pagination.ParseRequest[pagination.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	siteIDs, err := s.resolveListSites(ctx, user, params.SiteID)
	if err != nil {
		return list, err
	}
	request := listRequest{user: user, siteIDs: siteIDs, view: allVisitsView, page: page}
	if params.View != nil {
		request.view = viewsByName[*params.View]
	}
	var rows []*visitor
	err = queryplan.RunWithCustomPlans(ctx, s.DB, func(ctx context.Context) (err error) {
		if patterns := buildSearchPatterns(params.Search); len(patterns) > 0 {
			rows, err = s.searchVisits(ctx, request, patterns)
			return err
		}
		return s.buildPageQuery(ctx, request).Find(&rows).Error
	})
	if err != nil {
		return list, fmt.Errorf("list visitors org_id=%s: %w", user.OrgID, err)
	}
	rows, list.NextCursor, err = pagination.TrimPage(page, rows, func(row *visitor) pagination.TimeKey {
		return pagination.TimeKey{At: row.StateAt, ID: row.ID}
	})
	for _, row := range rows {
		if err := row.loadLocation(); err != nil {
			return list, err
		}
		list.Items = append(list.Items, row.toAPI(user))
	}
	return list, err
}

// GetVisitorCounts counts the current visits within user's scope.
func (s *Service) GetVisitorCounts(ctx context.Context, user identity.User, siteID *uuid.UUID) (api.VisitorCounts, error) {
	var counts api.VisitorCounts
	siteIDs, err := s.resolveListSites(ctx, user, siteID)
	if err != nil {
		return counts, err
	}
	err = s.DB.WithContext(ctx).Table("visitors").Scopes(limitHostToOwnVisits(user)).
		Select(`count(*) FILTER (WHERE list_name = 'expected') AS expected_count,
			count(*) FILTER (WHERE list_name = 'onSite') AS on_site_count`).
		Where("site_id = ANY(?) AND list_name IN ('expected', 'onSite')", database.NewArray(siteIDs)).Scan(&counts).Error
	if err != nil {
		return counts, fmt.Errorf("count visitors org_id=%s: %w", user.OrgID, err)
	}
	return counts, nil
}

// queryRemainingVisits selects the visits after request's cursor. The caller selects the sites and lists.
func (s *Service) queryRemainingVisits(ctx context.Context, request listRequest) *gorm.DB {
	query := s.DB.WithContext(ctx).Table("visitors").Scopes(limitHostToOwnVisits(request.user))
	if request.view.isAwaitedOnly {
		query = query.Where("state IN ('expected', 'noShow') AND state_at > ?", s.Clock.Now().Add(-lateArrivalPeriod))
	}
	after := request.page.After
	switch {
	case after == nil:
		return query
	case request.view.isSoonestFirst:
		return query.Where("(state_at, id) > (?, ?)", after.At, after.ID)
	default:
		return query.Where("(state_at, id) < (?, ?)", after.At, after.ID)
	}
}

// buildPageQuery reads at most one page from the index range of each site and list, and merges them.
func (s *Service) buildPageQuery(ctx context.Context, request listRequest) *gorm.DB {
	order, limit := request.view.getOrder(), request.page.QueryLimit()
	inRange := s.queryRemainingVisits(ctx, request).Where("site_id = listed_site AND list_name = listed_name")
	return s.DB.WithContext(ctx).Raw(
		"SELECT "+columnsWithNames+" FROM unnest(?::uuid[]) AS listed_site, unnest(?::text[]) AS listed_name, "+
			"LATERAL (?) AS visitors ORDER BY "+order+" LIMIT ?",
		database.NewArray(request.siteIDs), database.NewArray(request.view.listNames), inRange.Order(order).Limit(limit), limit)
}

// searchVisits finds a common word among the next visits in list order, and a rare one by trigram.
func (s *Service) searchVisits(ctx context.Context, request listRequest, patterns []string) ([]*visitor, error) {
	db, order, limit := s.DB.WithContext(ctx), request.view.getOrder(), request.page.QueryLimit()
	candidates := s.queryRemainingVisits(ctx, request).Where("org_id = ? AND site_id = ANY(?) AND list_name IN ?",
		request.user.OrgID, database.NewArray(request.siteIDs), request.view.listNames).Session(&gorm.Session{})
	window := pagination.Window{Candidates: candidates.Order(order), Size: windowPageCount * limit}
	rows, isComplete, err := pagination.FindInWindow[*visitor](db, window, limit, func(visits *gorm.DB) *gorm.DB {
		return matchPatterns(db.Table("(?) AS visitors", visits), patterns).Select(columnsWithNames).Order(order)
	})
	if err != nil || isComplete {
		return rows, err
	}
	var matches []*visitor
	// OFFSET 0 finds the matches as a set, and not in list order.
	err = db.Table("(? OFFSET 0) AS visitors", matchPatterns(candidates, patterns)).
		Select(columnsWithNames).Order(order).Limit(limit).Scan(&matches).Error
	return matches, err
}

// resolveListSites gives a host every site, because reception can register their visitor anywhere.
func (s *Service) resolveListSites(ctx context.Context, user identity.User, siteID *uuid.UUID) ([]uuid.UUID, error) {
	if siteID != nil || !user.HasRole(api.RoleHost) {
		return user.ResolveSiteFilter(siteID)
	}
	var siteIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Table("sites").Where("org_id = ?", user.OrgID).Pluck("id", &siteIDs).Error; err != nil {
		return nil, fmt.Errorf("list sites org_id=%s: %w", user.OrgID, err)
	}
	return siteIDs, nil
}

func limitHostToOwnVisits(user identity.User) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if user.HasRole(api.RoleHost) {
			return query.Where("host_person_id = ?", user.PersonID)
		}
		return query
	}
}

// buildSearchPatterns returns a LIKE pattern for each word of search.
func buildSearchPatterns(search *string) (patterns []string) {
	for word := range strings.FieldsSeq(textnorm.Fold(strings.ReplaceAll(optional.GetOrZero(search), ",", " "))) {
		if len(word) < trigramLength {
			// One or two letters have a trigram only as the start of a word.
			word = " " + word
		}
		patterns = append(patterns, database.BuildContainsPattern(word))
	}
	return patterns
}

// matchPatterns keeps the visits whose name and company match all of patterns.
func matchPatterns(query *gorm.DB, patterns []string) *gorm.DB {
	for _, pattern := range patterns {
		query = query.Where("search_key LIKE ?", pattern)
	}
	return query
}

func buildSearchKey(fullName string, company *string) string {
	if company == nil {
		return " " + textnorm.Fold(fullName)
	}
	return " " + textnorm.Fold(fullName+" "+*company)
}
