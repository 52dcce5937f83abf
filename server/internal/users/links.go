package users

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/applink"
	"lintel/server/internal/audit"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/secret"
)

const (
	invitationLifetime = 7 * 24 * time.Hour
	resetLifetime      = time.Hour
	passwordLinkKind   = "passwordLink"
)

type passwordLink struct {
	url       string
	expiresAt time.Time
}

// IssuePasswordLink replaces a user's links with a new invitation or reset link.
func (s *Service) IssuePasswordLink(ctx context.Context, admin identity.User, userID uuid.UUID) (api.PasswordLink, error) {
	var issued api.PasswordLink
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		organisation, err := s.organisations.LockOrganisation(ctx, admin.OrgID)
		if err != nil {
			return err
		}
		current, err := s.lockUser(ctx, admin.OrgID, userID)
		if err != nil {
			return err
		}
		if !current.User.Active {
			return apperror.New(apperror.KindConflict, "userInactive", "Reactivate this user first.")
		}
		if err := s.revokeLinks(ctx, userID); err != nil {
			return err
		}
		links, err := s.issueLinks(ctx, organisation.Name, current.User)
		if err != nil {
			return err
		}
		issued = s.describeLink(admin, links[0])
		return s.recordChange(ctx, admin, current.User, audit.Change{Action: "passwordLinkIssued"})
	})
	return issued, err
}

// issueLinks stores a token for each of rows, and queues the e-mail that carries it.
func (s *Service) issueLinks(ctx context.Context, organisationName string, rows ...user) ([]passwordLink, error) {
	priority := notifications.PriorityNormal
	if len(rows) > 1 {
		priority = notifications.PriorityBulk
	}
	links := make([]passwordLink, len(rows))
	tokens := make([]passwordToken, len(rows))
	emails := make([]notifications.Email, len(rows))
	for index, row := range rows {
		lifetime, buildContent := resetLifetime, buildResetContent
		if row.PasswordHash == nil {
			lifetime, buildContent = invitationLifetime, buildInvitationContent
		}
		token := secret.GenerateToken()
		link := passwordLink{
			url: applink.BuildURL(s.Config.PublicURL, "set-password?token="+token), expiresAt: s.Clock.Now().Add(lifetime),
		}
		links[index] = link
		tokens[index] = passwordToken{TokenHash: secret.HashToken(token), UserID: row.ID, ExpiresAt: link.expiresAt}
		emails[index] = notifications.Email{
			OrgID: row.OrgID, Kind: passwordLinkKind, ReferenceID: row.ID, ToName: row.DisplayName, ToAddress: row.Email,
			Content: buildContent(organisationName, row, link.url), Priority: priority, Lifetime: lifetime,
		}
	}
	if err := s.DB.WithContext(ctx).Create(&tokens).Error; err != nil {
		return nil, fmt.Errorf("insert password tokens count=%d: %w", len(tokens), err)
	}
	return links, s.notifications.EnqueueEmails(ctx, emails...)
}

func (s *Service) describeLink(admin identity.User, link passwordLink) api.PasswordLink {
	return api.PasswordLink{URL: link.url, ExpiresAt: link.expiresAt.In(admin.OrgLocation), IsEmailQueued: s.notifications.CanSendEmail()}
}

func (s *Service) revokeLinks(ctx context.Context, userID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&passwordToken{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete password tokens user_id=%s: %w", userID, err)
	}
	return s.notifications.CancelNotifications(ctx, passwordLinkKind, userID)
}

// DeleteExpiredTokens is a periodic job.
func (s *Service) DeleteExpiredTokens(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&passwordToken{}, "expires_at <= ?", s.Clock.Now()).Error
}

func buildInvitationContent(organisationName string, row user, url string) notifications.EmailContent {
	return notifications.EmailContent{
		Subject:    "Join " + organisationName + " on Lintel",
		Heading:    "Welcome to Lintel",
		Paragraphs: []string{"Hello " + row.DisplayName + ",", organisationName + " uses Lintel for doors, attendance and visitors. Open this e-mail on your phone and choose a password to sign in."},
		Details:    []notifications.EmailDetail{{Label: "E-mail", Value: row.Email}, {Label: "Role", Value: labelsByRole[row.Role]}},
		Button:     &notifications.EmailButton{Label: "Choose a password", URL: url},
		Footnote:   "The link works once, within 7 days. If you weren't expecting it, you can ignore this e-mail.",
	}
}

func buildResetContent(organisationName string, row user, url string) notifications.EmailContent {
	return notifications.EmailContent{
		Subject:    "Reset your Lintel password",
		Heading:    "Reset your password",
		Paragraphs: []string{"Open this e-mail on your phone to choose a new password for " + row.Email + " at " + organisationName + "."},
		Button:     &notifications.EmailButton{Label: "Choose a new password", URL: url},
		Footnote:   "The link works once, within 1 hour. If you didn't ask for it, ignore this e-mail and your password stays the same.",
	}
}
