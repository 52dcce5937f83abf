package rollcall

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
)

const newestFirst = "started_at DESC, id DESC"

// Service reads rosters, merges phones' roll calls and stores their reports.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// ListRollCalls returns a page of the roll calls at user's sites, newest first.
func (s *Service) ListRollCalls(ctx context.Context, user identity.User, params api.ListRollCallsParams) (api.RollCallList, error) {
	var list api.RollCallList
	page, err := pagination.ParseRequest[pagination.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	siteIDs, err := user.ResolveSiteFilter(params.SiteID)
	if err != nil {
		return list, err
	}
	query := s.queryRollCalls(ctx).Where("site_id = ANY(?)", database.NewArray(siteIDs))
	if params.IsRunning != nil && *params.IsRunning {
		query = query.Where("ended_at IS NULL")
	} else if params.IsRunning != nil {
		query = query.Where("ended_at IS NOT NULL")
	}
	if page.After != nil {
		query = query.Where("(started_at, id) < (?, ?)", page.After.At, page.After.ID)
	}
	var rows []*rollCall
	if err := query.Order(newestFirst).Limit(page.QueryLimit()).Find(&rows).Error; err != nil {
		return list, fmt.Errorf("list roll calls user_id=%s: %w", user.ID, err)
	}
	rows, list.NextCursor, err = pagination.TrimPage(page, rows, func(row *rollCall) pagination.TimeKey {
		return pagination.TimeKey{At: row.StartedAt, ID: row.ID}
	})
	for _, row := range rows {
		list.Items = append(list.Items, row.toAPI(user))
	}
	return list, err
}

// GetRollCall returns the roll call that aliasID names at one of user's sites.
func (s *Service) GetRollCall(ctx context.Context, user identity.User, aliasID uuid.UUID) (api.RollCall, error) {
	row, err := s.requireRollCall(ctx, user, aliasID)
	if err != nil {
		return api.RollCall{}, err
	}
	return row.toAPI(user), nil
}

// GetSiteRollCall returns a site's newest roll call with its marks, until idleTimeout after its end.
func (s *Service) GetSiteRollCall(ctx context.Context, user identity.User, siteID uuid.UUID) (api.SiteRollCall, error) {
	var state api.SiteRollCall
	if _, err := user.RequireSite(siteID); err != nil {
		return state, err
	}
	row, found, err := findFirst(s.queryRollCalls(ctx).Where("site_id = ?", siteID).Order(newestFirst))
	if err != nil || !found || (row.EndedAt != nil && s.Clock.Since(*row.EndedAt) > idleTimeout) {
		return state, err
	}
	summary := row.toAPI(user)
	state.Current = &api.RollCallProgress{
		ID: row.ID, IsDrill: row.IsDrill, AlarmID: row.AlarmID,
		StartedAt: summary.StartedAt, EndedAt: summary.EndedAt, EndedByName: summary.EndedByName,
	}
	err = s.DB.WithContext(ctx).Model(&rollCallAlias{}).Where("roll_call_id = ?", row.ID).Order("id").Pluck("id", &state.Current.AliasIDs).Error
	if err != nil {
		return state, fmt.Errorf("list aliases roll_call_id=%s: %w", row.ID, err)
	}
	marks, err := s.listMarks(ctx, row.ID)
	for _, mark := range marks {
		state.Current.Marks = append(state.Current.Marks,
			api.RollCallMark{OccupantID: mark.OccupantID, IsSafe: mark.IsSafe, AtMs: mark.MarkedAt.UnixMilli()})
	}
	return state, err
}

func (s *Service) requireRollCall(ctx context.Context, user identity.User, aliasID uuid.UUID) (*rollCall, error) {
	row, found, err := findFirst(s.queryByAlias(ctx, aliasID).Where("site_id = ANY(?)", database.NewArray(user.SiteIDs())))
	if err == nil && !found {
		return nil, apperror.NewNotFound("roll call")
	}
	return row, err
}

func (s *Service) queryRollCalls(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&rollCall{}).Select(`roll_calls.*,
		(SELECT display_name FROM users WHERE users.id = started_by) AS started_by_name,
		(SELECT display_name FROM users WHERE users.id = ended_by) AS ended_by_name`)
}

func (s *Service) queryByAlias(ctx context.Context, aliasID uuid.UUID) *gorm.DB {
	return s.queryRollCalls(ctx).Where("id = (SELECT roll_call_id FROM roll_call_aliases WHERE id = ?)", aliasID)
}

func findFirst(query *gorm.DB) (row *rollCall, found bool, err error) {
	row = &rollCall{}
	result := query.Limit(1).Find(row)
	if result.Error != nil {
		return nil, false, fmt.Errorf("find roll call: %w", result.Error)
	}
	return row, result.RowsAffected > 0, nil
}
