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
	"lintel/server/internal/platform/queryplan"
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
	sharedEmails, err := s.listSharedEmails(ctx, admin.OrgID)
	if err != nil {
		return page, err
	}
	if request.After == nil && params.Search == nil {
		counts, err := queryplan.ScanBySite[int](ctx, s.DB, siteIDs, func(ctx context.Context, siteIDs []uuid.UUID) *gorm.DB {
			return s.queryCandidates(ctx, admin.OrgID, siteIDs, sharedEmails).Select("count(*)")
		})
		if err != nil {
			return page, fmt.Errorf("count host candidates org_id=%s: %w", admin.OrgID, err)
		}
		page.TotalCount = new(0)
		for _, count := range counts {
			*page.TotalCount += count
		}
	}
	var rows []hostCandidate
	err = queryplan.RunWithCustomPlans(ctx, s.DB, func(ctx context.Context) error {
		return selectPage(s.queryCandidates(ctx, admin.OrgID, siteIDs, sharedEmails), params.Search, request).Find(&rows).Error
	})
	if err != nil {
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
	sharedEmails, err := s.listSharedEmails(ctx, admin.OrgID)
	if err != nil {
		return nil, err
	}
	query := s.queryCandidates(ctx, admin.OrgID, siteIDs, sharedEmails)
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

// queryCandidates leaves out sharedEmails: whoever read such an invitation first would see the other
// person's attendance and leave.
func (s *Service) queryCandidates(ctx context.Context, orgID uuid.UUID, siteIDs []uuid.UUID, sharedEmails []string) *gorm.DB {
	return s.queryPeopleWithEmail(ctx, orgID).
		Where("site_id = ANY(?) AND email_key <> ALL(?)", database.NewArray(siteIDs), database.NewArray(sharedEmails)).
		Where("NOT EXISTS (SELECT FROM users WHERE users.person_id = people.id)").
		Where(`NOT EXISTS (SELECT FROM users WHERE users.email = email_key COLLATE "default")`)
}

// listSharedEmails returns, in lower case, the addresses that several active people have.
func (s *Service) listSharedEmails(ctx context.Context, orgID uuid.UUID) ([]string, error) {
	var emails []string
	err := s.queryPeopleWithEmail(ctx, orgID).
		Where("email_key = ANY(ARRAY(SELECT email_key FROM repeated_emails WHERE org_id = ?))", orgID).
		Group("email_key").Having("count(*) > 1").Pluck("email_key", &emails).Error
	if err != nil {
		return nil, fmt.Errorf("list shared e-mail addresses org_id=%s: %w", orgID, err)
	}
	return emails, nil
}

func (s *Service) queryPeopleWithEmail(ctx context.Context, orgID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Table("people").Where("org_id = ? AND active AND email_key IS NOT NULL", orgID)
}
