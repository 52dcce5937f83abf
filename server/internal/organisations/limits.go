package organisations

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/wording"
)

const unlimited = math.MaxInt32

var limitsByEdition = map[api.Edition]struct{ sites, people int }{
	api.EditionSmall:  {sites: 1, people: 500},
	api.EditionMedium: {sites: 5, people: 5000},
	api.EditionLarge:  {sites: unlimited, people: unlimited},
}

// Usage is how much of one limit an organisation uses.
type Usage struct {
	count int
	limit int
	// rule states the limit as the start of a sentence for users.
	rule string
}

// CountRemaining returns how many more rows fit.
func (u Usage) CountRemaining() int {
	return max(0, u.limit-u.count)
}

// DescribeRule states the limit as the start of a sentence for users.
func (u Usage) DescribeRule() string {
	return u.rule
}

// RequireCapacity returns a refusal that names the limit, unless addedCount more rows fit.
func (u Usage) RequireCapacity(addedCount int) error {
	if addedCount <= u.CountRemaining() {
		return nil
	}
	if u.CountRemaining() == 0 {
		return newLimitError(u.rule + ", and you have reached that limit.")
	}
	return newLimitError(fmt.Sprintf("%s, so there is room for only %s more.", u.rule, wording.FormatNumber(u.CountRemaining())))
}

func (u Usage) toAPI() api.EditionUsage {
	if u.limit == unlimited {
		return api.EditionUsage{Count: u.count}
	}
	return api.EditionUsage{Count: u.count, Limit: &u.limit}
}

func newLimitError(message string) error {
	return apperror.New(apperror.KindInvalid, "editionLimit", message)
}

// RequirePeopleCapacity refuses addedCount more active people unless they fit the edition. Call it
// in the transaction that creates or reactivates them, before locking any people row.
func (s *Service) RequirePeopleCapacity(ctx context.Context, orgID uuid.UUID, addedCount int) error {
	usage, err := s.LockPeopleUsage(ctx, orgID)
	if err != nil {
		return err
	}
	return usage.RequireCapacity(addedCount)
}

// LockPeopleUsage locks the organisation, so that the result holds until ctx's transaction ends.
func (s *Service) LockPeopleUsage(ctx context.Context, orgID uuid.UUID) (Usage, error) {
	organisation, err := s.LockOrganisation(ctx, orgID)
	if err != nil {
		return Usage{}, err
	}
	if limitsByEdition[organisation.Edition].people == unlimited {
		// Counting would slow every create in the largest organisations, and decide nothing.
		return Usage{limit: unlimited}, nil
	}
	return s.getPeopleUsage(ctx, organisation)
}

// RequireSiteCapacity is RequirePeopleCapacity for one more site.
func (s *Service) RequireSiteCapacity(ctx context.Context, orgID uuid.UUID) error {
	organisation, err := s.LockOrganisation(ctx, orgID)
	if err != nil {
		return err
	}
	usage, err := s.getSiteUsage(ctx, organisation)
	if err != nil {
		return err
	}
	return usage.RequireCapacity(1)
}

func (s *Service) getPeopleUsage(ctx context.Context, organisation Organisation) (Usage, error) {
	limit := limitsByEdition[organisation.Edition].people
	rule := fmt.Sprintf("The %s edition allows %s", organisation.Edition,
		wording.FormatCount(limit, "active person", "active people"))

	var count int64
	err := s.DB.WithContext(ctx).Table("people").Where("org_id = ? AND active", organisation.ID).Count(&count).Error
	if err != nil {
		return Usage{}, fmt.Errorf("count people org_id=%s: %w", organisation.ID, err)
	}
	return Usage{count: int(count), limit: limit, rule: rule}, nil
}

func (s *Service) getSiteUsage(ctx context.Context, organisation Organisation) (Usage, error) {
	limit := limitsByEdition[organisation.Edition].sites
	rule := fmt.Sprintf("The %s edition allows %s", organisation.Edition, wording.FormatCount(limit, "site", "sites"))
	if organisation.Deployment == api.DeploymentClientServer && limit > 1 {
		limit, rule = 1, "A client-server deployment allows 1 site"
	}

	var count int64
	err := s.DB.WithContext(ctx).Table("sites").Where("org_id = ? AND deleted_at IS NULL", organisation.ID).Count(&count).Error
	if err != nil {
		return Usage{}, fmt.Errorf("count sites org_id=%s: %w", organisation.ID, err)
	}
	return Usage{count: int(count), limit: limit, rule: rule}, nil
}
