package visitors

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/notifications"
)

const (
	passKind         = "visitorPass"
	cancellationKind = "visitCancelled"

	// Each subject takes the organisation's name.
	invitationSubject   = "Your visit to %s"
	updateSubject       = "Updated: your visit to %s"
	cancellationSubject = "Cancelled: your visit to %s"
)

// pass is what the invitation e-mail says and where it goes.
type pass struct {
	toName, toAddress, hostName, siteName, expected string
}

func (v *visitor) getPass() pass {
	details := pass{toName: v.FullName, hostName: v.HostName, siteName: v.SiteName, expected: v.formatExpectedAt()}
	if v.Email != nil {
		details.toAddress = *v.Email
	}
	return details
}

func (v *visitor) receivesEmail() bool {
	return v.Email != nil && !v.IsWalkIn && v.State == api.VisitorStateExpected
}

func (s *Service) sendPass(ctx context.Context, row *visitor, subjectFormat string) error {
	if !row.receivesEmail() {
		return nil
	}
	barcodePNG, err := renderBarcode(row.BadgeCode)
	if err != nil {
		return err
	}
	return s.emailVisitor(ctx, row, passKind, subjectFormat, notifications.EmailContent{
		Heading:    "Your visitor pass",
		Paragraphs: []string{"Hello " + row.FullName + ",", "Show this barcode at reception, and bring photo ID."},
		Image: &notifications.EmailImage{
			PNG: barcodePNG, Width: barcodeDisplayWidth, Description: "Visitor pass barcode", Caption: formatBadgeCode(row.BadgeCode),
		},
		Footnote: "The time is local to the site. This pass is for one visit.",
	})
}

// replacePass deletes the record of the earlier e-mail, so that "sent" describes the current pass.
func (s *Service) replacePass(ctx context.Context, row *visitor) error {
	if err := notifications.NewService(s.Dependencies).DeleteNotifications(ctx, []uuid.UUID{row.ID}); err != nil {
		return err
	}
	return s.sendPass(ctx, row, updateSubject)
}

func (s *Service) withdrawPass(ctx context.Context, row *visitor) error {
	err := notifications.NewService(s.Dependencies).CancelNotifications(ctx, passKind, row.ID)
	if err != nil || !row.receivesEmail() {
		return err
	}
	return s.emailVisitor(ctx, row, cancellationKind, cancellationSubject, notifications.EmailContent{
		Heading:    "Your visit is cancelled",
		Paragraphs: []string{"Hello " + row.FullName + ",", "Your pass no longer works. Contact your host to arrange another time."},
	})
}

func (s *Service) emailVisitor(ctx context.Context, row *visitor, kind, subjectFormat string, content notifications.EmailContent) error {
	var organisationName string
	err := s.DB.WithContext(ctx).Table("organisations").Select("name").Where("id = ?", row.OrgID).Scan(&organisationName).Error
	if err != nil {
		return fmt.Errorf("read organisation name id=%s: %w", row.OrgID, err)
	}
	details := row.getPass()
	content.Subject = fmt.Sprintf(subjectFormat, organisationName)
	content.Details = []notifications.EmailDetail{
		{Label: "Host", Value: details.hostName}, {Label: "Site", Value: details.siteName}, {Label: "When", Value: details.expected},
	}
	return notifications.NewService(s.Dependencies).EnqueueEmails(ctx, notifications.Email{
		OrgID: row.OrgID, Kind: kind, ReferenceID: row.ID, ToName: details.toName, ToAddress: details.toAddress, Content: content,
	})
}
