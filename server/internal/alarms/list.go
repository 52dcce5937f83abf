package alarms

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/siterange"
)

const (
	// pollOverlap covers a resolution that commits after a poll with a later serverTime.
	pollOverlap      = time.Minute
	defaultPollLimit = 500
)

var stateOrder = []api.AlarmState{api.AlarmStateOpen, api.AlarmStateAcknowledged, api.AlarmStateResolved}

type listFilter struct {
	api.ListAlarmsParams
	ranges siterange.Ranges
}

type sortKey struct {
	State api.AlarmState
	At    time.Time
	ID    uuid.UUID
}

// ListAlarms returns a page of the alarms at user's sites, in stateOrder and then newest first.
func (s *Service) ListAlarms(ctx context.Context, user identity.User, params api.ListAlarmsParams) (api.AlarmList, error) {
	list := api.AlarmList{ServerTime: s.Clock.Now().In(user.OrgLocation)}
	ranges, err := siterange.ResolveFilter(ctx, s.DB, user,
		siterange.Filter{SiteID: params.SiteID, DoorID: params.DoorID, From: params.From, To: params.To})
	if err != nil {
		return list, err
	}
	filter := listFilter{ListAlarmsParams: params, ranges: ranges}

	var rows []alarmRow
	if params.Since == nil {
		rows, list.NextCursor, err = s.findPage(ctx, filter)
	} else {
		rows, list.NextCursor, err = s.findPollPage(ctx, filter)
	}
	if err != nil {
		return list, err
	}
	for _, row := range removeOutdatedRows(rows) {
		list.Items = append(list.Items, row.toAPI(user))
	}
	if list.OpenCount, err = s.countInState(ctx, filter, api.AlarmStateOpen); err != nil {
		return list, err
	}
	list.AcknowledgedCount, err = s.countInState(ctx, filter, api.AlarmStateAcknowledged)
	return list, err
}

// CountOpenAlarms returns how many of a site's alarms nobody has acknowledged.
func (s *Service) CountOpenAlarms(ctx context.Context, user identity.User, siteID uuid.UUID) (int, error) {
	ranges, err := siterange.ResolveFilter(ctx, s.DB, user, siterange.Filter{SiteID: &siteID})
	if err != nil {
		return 0, err
	}
	return s.countInState(ctx, listFilter{ranges: ranges}, api.AlarmStateOpen)
}

// removeOutdatedRows keeps the last row of an alarm that changed state between two states' queries.
func removeOutdatedRows(rows []alarmRow) []alarmRow {
	latestStates := make(map[uuid.UUID]api.AlarmState, len(rows))
	for _, row := range rows {
		latestStates[row.ID] = row.State
	}
	return slices.DeleteFunc(rows, func(row alarmRow) bool { return row.State != latestStates[row.ID] })
}

// findPage reads one state after another, from the cursor's, until the page is full.
func (s *Service) findPage(ctx context.Context, filter listFilter) ([]alarmRow, *string, error) {
	page, err := pagination.ParseRequest[sortKey](filter.Limit, filter.Cursor)
	if err != nil {
		return nil, nil, err
	}
	states, after := stateOrder, page.After
	if after != nil {
		states = stateOrder[max(0, slices.Index(stateOrder, after.State)):]
	}
	var rows []alarmRow
	for _, state := range states {
		if len(rows) == page.QueryLimit() {
			break
		}
		stateRows, err := s.findInState(ctx, filter, state, after, page.QueryLimit()-len(rows))
		if err != nil {
			return nil, nil, err
		}
		rows, after = append(rows, stateRows...), nil
	}
	return pagination.TrimPage(page, rows, func(row alarmRow) sortKey {
		return sortKey{State: row.State, At: row.RaisedAt, ID: row.ID}
	})
}

// findPollPage pages the alarms resolved since filter.Since. The first page starts with every
// unresolved alarm.
func (s *Service) findPollPage(ctx context.Context, filter listFilter) ([]alarmRow, *string, error) {
	if filter.From != nil || filter.To != nil {
		return nil, nil, apperror.NewFieldError("invalidInput", "since", "since can't be combined with from or to.")
	}
	page, err := pagination.ParseRequest[sortKey](cmp.Or(filter.Limit, new(defaultPollLimit)), filter.Cursor)
	if err != nil {
		return nil, nil, err
	}
	var open, acknowledged []alarmRow
	if page.After == nil {
		if open, err = s.findInState(ctx, filter, api.AlarmStateOpen, nil, database.NoLimit); err != nil {
			return nil, nil, err
		}
		if acknowledged, err = s.findInState(ctx, filter, api.AlarmStateAcknowledged, nil, database.NoLimit); err != nil {
			return nil, nil, err
		}
	}
	resolved, err := s.findInState(ctx, filter, api.AlarmStateResolved, page.After, page.QueryLimit())
	if err != nil {
		return nil, nil, err
	}
	resolved, nextCursor, err := pagination.TrimPage(page, resolved, func(row alarmRow) sortKey {
		return sortKey{State: row.State, At: *row.ResolvedAt, ID: row.ID}
	})
	return slices.Concat(open, acknowledged, resolved), nextCursor, err
}

// findInState returns at most limit alarms in state that sort after the key after, newest first.
func (s *Service) findInState(ctx context.Context, filter listFilter, state api.AlarmState, after *sortKey, limit int) ([]alarmRow, error) {
	if filter.State != nil && *filter.State != state {
		return nil, nil
	}
	siteAlarms, sortColumn := s.querySiteAlarms(ctx, filter, state), "alarms.raised_at"
	if filter.Since != nil && state == api.AlarmStateResolved {
		siteAlarms, sortColumn = siteAlarms.Where("resolved_at >= ?", filter.Since.Add(-pollOverlap)), "alarms.resolved_at"
	} else if after != nil {
		filter.ranges = filter.ranges.TruncateAfter(after.At)
	}
	if after != nil {
		siteAlarms = siteAlarms.Where("("+sortColumn+", alarms.id) < (?, ?)", after.At, after.ID)
	}
	order := sortColumn + " DESC, alarms.id DESC"

	var rows []alarmRow
	query := s.DB.WithContext(ctx).
		Table("? CROSS JOIN LATERAL (?) AS alarms", filter.ranges.BuildTable(), siteAlarms.Order(order).Limit(limit))
	if err := joinNames(query).Order(order).Limit(limit).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list alarms state=%s: %w", state, err)
	}
	return rows, nil
}

func (s *Service) countInState(ctx context.Context, filter listFilter, state api.AlarmState) (int, error) {
	var alarmCount int
	err := s.DB.WithContext(ctx).Raw("SELECT coalesce(sum((?)), 0) FROM ?",
		s.querySiteAlarms(ctx, filter, state).Select("count(*)"), filter.ranges.BuildTable()).Scan(&alarmCount).Error
	if err != nil {
		return 0, fmt.Errorf("count alarms state=%s: %w", state, err)
	}
	return alarmCount, nil
}

// querySiteAlarms returns the subquery for one row of site_range.
func (s *Service) querySiteAlarms(ctx context.Context, filter listFilter, state api.AlarmState) *gorm.DB {
	query := s.DB.WithContext(ctx).Table("alarms").Where("state = ?", state).
		Where("alarms.site_id = site_range.site_id AND raised_at >= site_range.start_at AND raised_at < site_range.end_at")
	if filter.Type != nil {
		query = query.Where("type = ?", filter.Type)
	}
	if filter.DoorID != nil {
		query = query.Where("door_id = ?", filter.DoorID)
	}
	return query
}
