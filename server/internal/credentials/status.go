package credentials

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

var auditActionsByStatus = map[api.CredentialStatus]string{
	api.CredentialStatusActive:    "reactivated",
	api.CredentialStatusSuspended: "suspended",
	api.CredentialStatusRevoked:   "revoked",
}

// ChangeStatus succeeds without a change when the credential has status already. Revocation is final.
func (s *Service) ChangeStatus(
	ctx context.Context, user identity.User, credentialID uuid.UUID, status api.CredentialStatus,
) (api.PersonCredential, error) {
	var result api.PersonCredential
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		row, person, err := s.lockCredential(ctx, user, credentialID)
		if err != nil {
			return err
		}
		if row.Status != status {
			if row, err = s.updateStatus(ctx, user, person, row, status); err != nil {
				return err
			}
		}
		result = row.toAPI(user.GetSiteLocation(person.SiteID))
		return nil
	})
	return result, err
}

// lockCredential reads the credential twice: to find its holder, and again under the holder's lock.
func (s *Service) lockCredential(ctx context.Context, user identity.User, credentialID uuid.UUID) (credential, Holder, error) {
	row, err := s.loadCredential(ctx, user, credentialID)
	if err != nil {
		return row, Holder{}, err
	}
	person, err := s.lockHolder(ctx, user, row.PersonID)
	if err != nil {
		return row, person, err
	}
	row, err = s.loadCredential(ctx, user, credentialID)
	return row, person, err
}

func (s *Service) loadCredential(ctx context.Context, user identity.User, credentialID uuid.UUID) (credential, error) {
	var row credential
	err := s.DB.WithContext(ctx).Joins("JOIN people ON people.id = credentials.person_id").
		Take(&row, "credentials.id = ? AND people.site_id = ANY(?)", credentialID, database.NewArray(user.SiteIDs())).Error
	return row, database.TranslateError(err, "credential", credentialID)
}

func (s *Service) updateStatus(
	ctx context.Context, user identity.User, person Holder, before credential, status api.CredentialStatus,
) (credential, error) {
	if before.Status == api.CredentialStatusRevoked {
		return before, apperror.New(apperror.KindConflict, "credentialRevoked", "This credential was revoked, which can't be undone.")
	}
	after := before
	after.Status = status
	if status == api.CredentialStatusRevoked {
		after.RevokedAt = new(s.Clock.Now())
	}
	if err := s.DB.WithContext(ctx).Select("status", "revoked_at").Updates(&after).Error; err != nil {
		return before, fmt.Errorf("update credential_id=%s status=%s: %w", before.ID, status, err)
	}
	s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, SiteID: person.SiteID, Topic: api.LiveTopicPeople})
	return after, s.recordChange(ctx, user, person, auditActionsByStatus[status], &before, after)
}
