package users

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/auth"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
	"lintel/server/internal/platform/pagination"
)

const maxInvitationCount = 5000

type hostCandidate struct {
	ID        uuid.UUID
	SiteID    uuid.UUID
	FullName  string
	Email     string
	SearchKey string
}

// ListHostCandidates returns a page of the people whom InviteHosts can invite.
func (s *Service) ListHostCandidates(ctx context.Context, admin identity.User, params api.ListHostCandidatesParams) (api.HostCandidateList, error) {
	request, err := pagination.ParseRequest[pagination.SearchKey](params.Limit, params.Cursor)
	if err != nil {
		return api.HostCandidateList{}, err
	}
	siteIDs, err := admin.ResolveSiteFilter(params.SiteID)
	if err != nil {
		return api.HostCandidateList{}, err
	}
	var page api.HostCandidateList
	if request.After == nil && params.Search == nil {
		var totalCount int64
		if err := s.queryCandidates(ctx, admin.OrgID, siteIDs).Count(&totalCount).Error; err != nil {
			return page, fmt.Errorf("count host candidates org_id=%s: %w", admin.OrgID, err)
		}
		page.TotalCount = new(int(totalCount))
	}
	var rows []hostCandidate
	if err := selectPage(s.queryCandidates(ctx, admin.OrgID, siteIDs), params.Search, request).Find(&rows).Error; err != nil {
		return page, fmt.Errorf("list host candidates org_id=%s: %w", admin.OrgID, err)
	}
	rows, page.NextCursor, err = pagination.TrimPage(request, rows, func(row hostCandidate) pagination.SearchKey {
		return pagination.SearchKey{SearchKey: row.SearchKey, ID: row.ID}
	})
	for _, row := range rows {
		page.Items = append(page.Items, api.HostCandidate{ID: row.ID, FullName: row.FullName, Email: row.Email})
	}
	return page, err
}

// InviteHosts adds a host at their own site for each selected candidate, and e-mails the invitations.
func (s *Service) InviteHosts(ctx context.Context, admin identity.User, input api.HostInvitationInput) (api.HostInvitationResult, error) {
	var result api.HostInvitationResult
	if optional.GetOrZero(input.IncludesEveryone) == (input.PersonIDs != nil) {
		return result, apperror.NewFieldError("invalidInput", "personIds", "Send either personIds or includesEveryone.")
	}
	if !s.notifications.CanSendEmail() {
		return result, apperror.New(apperror.KindInvalid, "emailUnavailable",
			"This server can't send e-mail. Add users one at a time and share their links.")
	}
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		organisation, err := s.organisations.LockOrganisation(ctx, admin.OrgID)
		if err != nil {
			return err
		}
		candidates, err := s.listSelectedCandidates(ctx, admin, input)
		if err != nil || len(candidates) == 0 {
			return err
		}
		rows, err := s.createHosts(ctx, admin, candidates)
		if err != nil {
			return err
		}
		result.InvitedCount = len(rows)
		_, err = s.issueLinks(ctx, organisation.Name, rows...)
		return err
	})
	if input.PersonIDs != nil {
		result.SkippedCount = len(*input.PersonIDs) - result.InvitedCount
	}
	return result, err
}

func (s *Service) listSelectedCandidates(ctx context.Context, admin identity.User, input api.HostInvitationInput) ([]hostCandidate, error) {
	siteIDs, err := admin.ResolveSiteFilter(input.SiteID)
	if err != nil {
		return nil, err
	}
	query := s.queryCandidates(ctx, admin.OrgID, siteIDs)
	if input.PersonIDs != nil {
		query = query.Where("id = ANY(?)", database.NewArray(*input.PersonIDs))
	}
	var candidates []hostCandidate
	if err := query.Order("search_key, id").Limit(maxInvitationCount).Find(&candidates).Error; err != nil {
		return nil, fmt.Errorf("list host candidates org_id=%s: %w", admin.OrgID, err)
	}
	return candidates, nil
}

func (s *Service) createHosts(ctx context.Context, admin identity.User, candidates []hostCandidate) ([]user, error) {
	rows := make([]user, len(candidates))
	assignments := make([]userSite, len(candidates))
	changes := make([]audit.Change, len(candidates))
	for index, person := range candidates {
		row := user{
			ID: database.NewID(), OrgID: admin.OrgID, PersonID: &person.ID, Email: auth.NormaliseEmail(person.Email),
			DisplayName: person.FullName, SearchKey: auth.BuildSearchKey(person.FullName, person.Email),
			Role: api.RoleHost, Active: true, Version: 1, CreatedAt: s.Clock.Now(),
		}
		details := userDetails{User: row, SiteIDs: []uuid.UUID{person.SiteID}, PersonName: &person.FullName}
		rows[index], assignments[index] = row, userSite{UserID: row.ID, SiteID: person.SiteID}
		changes[index] = audit.Change{
			Action: "created", EntityType: "user", EntityID: row.ID, EntityName: row.DisplayName, After: details.toAuditValues(admin),
		}
	}
	if err := s.DB.WithContext(ctx).Create(&rows).Error; err != nil {
		return nil, translateError(err, rows[0].ID)
	}
	if err := s.DB.WithContext(ctx).Create(&assignments).Error; err != nil {
		return nil, fmt.Errorf("insert user sites org_id=%s: %w", admin.OrgID, err)
	}
	s.publishChange(ctx, admin.OrgID)
	return rows, s.audit.RecordChanges(ctx, admin, changes...)
}

// queryCandidates leaves out an address that two people share: whoever read it first would see the
// other's attendance and leave.
func (s *Service) queryCandidates(ctx context.Context, orgID uuid.UUID, siteIDs []uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Table("people").
		Where("org_id = ? AND site_id = ANY(?) AND active AND email IS NOT NULL", orgID, database.NewArray(siteIDs)).
		Where("NOT EXISTS (SELECT FROM users WHERE users.person_id = people.id)").
		Where("NOT EXISTS (SELECT FROM users WHERE users.email = lower(people.email))").
		Where(`NOT EXISTS (SELECT FROM people AS other WHERE lower(other.email) = lower(people.email)
			AND other.id <> people.id AND other.org_id = people.org_id AND other.active)`)
}
