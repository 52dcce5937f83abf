package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
)

// Row is a model that embeds a Request.
type Row interface {
	GetRequest() Request
	TableName() string
}

// Filter selects a page of requests.
type Filter struct {
	PersonID *uuid.UUID
	View     *api.ApprovalView
	Limit    *int
	Cursor   *string
}

func (f Filter) hasView(view api.ApprovalView) bool {
	return f.View != nil && *f.View == view
}

// ListRequests returns a page of the rows that user may see, and the cursor of the next page.
func ListRequests[R Row](ctx context.Context, s *Service, user identity.User, filter Filter) ([]R, *string, error) {
	page, err := pagination.ParseRequest[pagination.TimeKey](filter.Limit, filter.Cursor)
	if err != nil {
		return nil, nil, err
	}
	if filter.View != nil && filter.PersonID != nil {
		return nil, nil, apperror.NewFieldError("invalidInput", "view", "view can't be combined with personId.")
	}
	if filter.View != nil && !user.HasRole(approverRoles...) {
		return nil, nil, apperror.NewForbidden()
	}
	table := getTable[R]()
	var query *gorm.DB
	switch {
	case filter.hasView(api.ApprovalViewPending):
		query = StartAfter(s.QueryPending(ctx, user, table), "(request.created_at, request.id) > (?, ?)", page)
	case filter.hasView(api.ApprovalViewDecided):
		query = s.queryDecided(ctx, user, table, page)
	default:
		query = StartAfter(s.queryVisible(ctx, user, table), "(request.created_at, request.id) < (?, ?)", page).
			Order("request.created_at DESC, request.id DESC")
	}
	if filter.PersonID != nil {
		if _, err := s.GetPerson(ctx, user, filter.PersonID); err != nil {
			return nil, nil, err
		}
		query = query.Where("request.person_id = ?", *filter.PersonID)
	}
	rows, err := scanRequests[R](query.Limit(page.QueryLimit()))
	if err != nil {
		return nil, nil, err
	}
	return pagination.TrimPage(page, rows, func(row R) pagination.TimeKey {
		request := row.GetRequest()
		if filter.hasView(api.ApprovalViewDecided) {
			return pagination.TimeKey{At: *request.DecidedAt, ID: request.ID}
		}
		return pagination.TimeKey{At: request.CreatedAt, ID: request.ID}
	})
}

// GetRequests returns the rows with ids, oldest first, and refuses unless user may see them all.
func GetRequests[R Row](ctx context.Context, s *Service, user identity.User, ids ...uuid.UUID) ([]R, error) {
	rows, err := scanRequests[R](s.queryVisible(ctx, user, getTable[R]()).
		Where("request.id = ANY(?)", database.NewArray(ids)).Order("request.created_at, request.id"))
	if err == nil && len(rows) != len(ids) {
		return nil, apperror.NewNotFound("request")
	}
	return rows, err
}

// LockRequests is GetRequests under the locks of the rows' people.
func LockRequests[R Row](ctx context.Context, s *Service, user identity.User, ids ...uuid.UUID) ([]R, error) {
	rows, err := GetRequests[R](ctx, s, user, ids...)
	if err != nil {
		return nil, err
	}
	personIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		personIDs[index] = row.GetRequest().Person.ID
	}
	if err := attendance.NewService(s.Dependencies).LockPeople(ctx, personIDs...); err != nil {
		return nil, err
	}
	// The previous holder of a lock may have changed the rows.
	return GetRequests[R](ctx, s, user, ids...)
}

// QueryPending selects the rows of table that wait for user's decision, oldest first.
func (s *Service) QueryPending(ctx context.Context, user identity.User, table string) *gorm.DB {
	return s.queryVisible(ctx, user, table).
		Where("request.state = 'pending' AND request.person_id IS DISTINCT FROM ?", user.PersonID).
		Order("request.created_at, request.id")
}

// StartAfter adds condition, which compares two columns with a pagination.TimeKey, on any page but the first.
func StartAfter(query *gorm.DB, condition string, page pagination.Request[pagination.TimeKey]) *gorm.DB {
	if page.After == nil {
		return query
	}
	return query.Where(condition, page.After.At, page.After.ID)
}

// QueryEachSite runs siteQuery, which refers to scope.site_id, once for each of user's sites, and
// names the result "request". An ordered and limited siteQuery reads one page from each site's index.
func (s *Service) QueryEachSite(ctx context.Context, user identity.User, siteQuery *gorm.DB) *gorm.DB {
	return s.DB.WithContext(ctx).Table("unnest(?::uuid[]) scope (site_id) CROSS JOIN LATERAL (?) AS request",
		database.NewArray(user.SiteIDs()), siteQuery)
}

func (s *Service) queryDecided(ctx context.Context, user identity.User, table string, page pagination.Request[pagination.TimeKey]) *gorm.DB {
	siteQuery := s.DB.WithContext(ctx).Table(table).Where("decided_site_id = scope.site_id").
		Order("decided_at DESC, id DESC").Limit(page.QueryLimit())
	return s.QueryEachSite(ctx, user, StartAfter(siteQuery, "(decided_at, id) < (?, ?)", page)).
		Joins("JOIN people ON people.id = request.person_id").Order("request.decided_at DESC, request.id DESC")
}

// queryVisible selects user's own rows. An approver also sees those of the people at their sites,
// and those that were decided there before the person moved.
func (s *Service) queryVisible(ctx context.Context, user identity.User, table string) *gorm.DB {
	query := s.DB.WithContext(ctx).Table(table + " AS request").Joins("JOIN people ON people.id = request.person_id")
	if !user.HasRole(approverRoles...) {
		return query.Where("request.person_id = ?", user.PersonID)
	}
	siteIDs := database.NewArray(user.SiteIDs())
	return query.Where("request.org_id = ?", user.OrgID).
		Where("people.site_id = ANY(?) OR request.decided_site_id = ANY(?) OR people.id = ?", siteIDs, siteIDs, user.PersonID)
}

func scanRequests[R Row](query *gorm.DB) ([]R, error) {
	var rows []R
	err := query.Joins("JOIN sites ON sites.id = people.site_id").
		Select("request.*, (SELECT display_name FROM users WHERE id = request.decided_by) AS decided_by_name, " + PersonColumns).
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read requests table=%s: %w", getTable[R](), err)
	}
	return rows, nil
}

func getTable[R Row]() string {
	var row R
	return row.TableName()
}
