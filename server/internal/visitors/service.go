package visitors

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/idempotency"
	"lintel/server/internal/live"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

const columnsWithNames = `visitors.*,
	(SELECT full_name FROM people WHERE id = visitors.host_person_id) AS host_name,
	(SELECT name FROM sites WHERE id = visitors.site_id) AS site_name,
	(SELECT timezone FROM sites WHERE id = visitors.site_id) AS timezone`

// Service manages visits.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// GetVisitor returns a visit within user's scope.
func (s *Service) GetVisitor(ctx context.Context, user identity.User, visitorID uuid.UUID) (api.Visitor, error) {
	row, err := s.findVisitor(ctx, user, visitorID)
	if err != nil {
		return api.Visitor{}, err
	}
	return row.toAPI(user), nil
}

// LookUpVisitor returns the visit with badgeCode, if it is within user's scope.
func (s *Service) LookUpVisitor(ctx context.Context, user identity.User, badgeCode string) (api.Visitor, error) {
	row, err := takeVisitor(s.queryInScope(ctx, user).Where("badge_code = ?", strings.Join(strings.Fields(badgeCode), "")))
	if apperror.HasKind(err, apperror.KindNotFound) {
		return api.Visitor{}, apperror.New(apperror.KindNotFound, "notFound", "No visit at your sites has this code. Try searching by name.")
	}
	if err != nil {
		return api.Visitor{}, err
	}
	return row.toAPI(user), nil
}

// queryInScope is for reading one row by a unique key: IS TRUE keeps a cached plan from scanning the
// host's or the sites' index instead.
func (s *Service) queryInScope(ctx context.Context, user identity.User) *gorm.DB {
	query := s.DB.WithContext(ctx).Select(columnsWithNames)
	if user.HasRole(api.RoleHost) {
		return query.Where("(host_person_id = ?) IS TRUE", user.PersonID)
	}
	return query.Where("(site_id = ANY(?)) IS TRUE", database.NewArray(user.SiteIDs()))
}

func (s *Service) findVisitor(ctx context.Context, user identity.User, visitorID uuid.UUID, clauses ...clause.Expression) (*visitor, error) {
	return takeVisitor(s.queryInScope(ctx, user).Where("id = ?", visitorID).Clauses(clauses...))
}

func takeVisitor(query *gorm.DB) (*visitor, error) {
	var row visitor
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.NewNotFound("visitor")
	}
	if err != nil {
		return nil, fmt.Errorf("read visitor: %w", err)
	}
	return &row, row.loadLocation()
}

// changeVisitor locks a visit, lets applyChange edit it, and stores the result.
func (s *Service) changeVisitor(ctx context.Context, user identity.User, visitorID uuid.UUID, applyChange func(context.Context, *visitor) error) (api.Visitor, error) {
	var visit api.Visitor
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		row, err := s.findVisitor(ctx, user, visitorID, clause.Locking{Strength: "NO KEY UPDATE"})
		if err != nil {
			return err
		}
		// The change can take the visit away from its current site or host.
		s.publishChange(ctx, row)
		if err := applyChange(ctx, row); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Select("*").Updates(row).Error; err != nil {
			return fmt.Errorf("update visitor id=%s: %w", visitorID, err)
		}
		visit, err = s.finishWrite(ctx, user, row)
		return err
	})
	return visit, err
}

// finishWrite publishes a stored row and returns it with its generated columns.
func (s *Service) finishWrite(ctx context.Context, user identity.User, row *visitor) (api.Visitor, error) {
	s.publishChange(ctx, row)
	visit, err := s.GetVisitor(ctx, user, row.ID)
	if err != nil {
		return visit, err
	}
	// A response that is stored for replay can outlive the retention period.
	replay := visit
	replay.Phone, replay.FormattedPhone, replay.Email = nil, nil, nil
	return visit, idempotency.ReplaceStoredBody(ctx, replay)
}

func (s *Service) publishChange(ctx context.Context, row *visitor) {
	s.Hub.Publish(ctx, live.Update{OrgID: row.OrgID, SiteID: row.SiteID, Topic: api.LiveTopicVisitors})
	s.Hub.Publish(ctx, live.Update{OrgID: row.OrgID, PersonID: row.HostPersonID, Topic: api.LiveTopicVisitors})
}
