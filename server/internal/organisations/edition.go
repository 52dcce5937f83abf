package organisations

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/platform/validation"
	"lintel/server/internal/platform/wording"
)

// EditionInput is a change of edition, deployment or both. An empty field keeps its value.
type EditionInput struct {
	Edition    string `json:"edition" validate:"omitempty,oneof=small medium large"`
	Deployment string `json:"deployment" validate:"omitempty,oneof=clientServer enterprise"`
}

// ListOrganisations returns every organisation in the database, by name.
func (s *Service) ListOrganisations(ctx context.Context) ([]Organisation, error) {
	var organisations []Organisation
	if err := s.DB.WithContext(ctx).Order("lower(name), id").Find(&organisations).Error; err != nil {
		return nil, fmt.Errorf("list organisations: %w", err)
	}
	return organisations, nil
}

// ChangeEdition applies input, unless the organisation has more sites or people than it allows.
func (s *Service) ChangeEdition(ctx context.Context, orgID uuid.UUID, input EditionInput) (Organisation, error) {
	if err := validation.ValidateStruct(input); err != nil {
		return Organisation{}, err
	}
	var after Organisation
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		before, err := s.LockOrganisation(ctx, orgID)
		if err != nil {
			return err
		}
		after = before
		after.Edition = cmp.Or(api.Edition(input.Edition), before.Edition)
		after.Deployment = cmp.Or(api.Deployment(input.Deployment), before.Deployment)
		if err := s.requireWithinLimits(ctx, after); err != nil {
			return err
		}
		if err := s.storeOrganisation(ctx, after); err != nil {
			return err
		}
		return audit.NewService(s.Dependencies).RecordSystemChanges(ctx, orgID, buildChange("editionChanged", before, after))
	})
	return after, err
}

func (s *Service) requireWithinLimits(ctx context.Context, organisation Organisation) error {
	siteUsage, err := s.getSiteUsage(ctx, organisation)
	if err != nil {
		return err
	}
	peopleUsage, err := s.getPeopleUsage(ctx, organisation)
	if err != nil {
		return err
	}
	var messages []string
	for _, usage := range []Usage{siteUsage, peopleUsage} {
		if usage.count > usage.limit {
			messages = append(messages, fmt.Sprintf("%s, and this organisation has %s.", usage.rule, wording.FormatNumber(usage.count)))
		}
	}
	if len(messages) > 0 {
		return newLimitError(strings.Join(messages, " "))
	}
	return nil
}
