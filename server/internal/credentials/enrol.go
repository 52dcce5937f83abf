package credentials

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"strconv"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/textnorm"
)

// A PIN identifies its holder by itself. With nine digits, a guess opens a door less than once in
// 10,000 tries even when 50,000 people hold one. The first digit is not 0, which keypads can drop.
const (
	minPIN = 100_000_000
	maxPIN = 999_999_999
)

// EnrolCredential gives one person a credential. A generated PIN is in the result and nowhere else.
func (s *Service) EnrolCredential(ctx context.Context, user identity.User, enrolment Enrolment) (api.PersonCredential, error) {
	var result api.PersonCredential
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		person, err := s.lockHolder(ctx, user, enrolment.PersonID)
		if err != nil {
			return err
		}
		var row credential
		var pin *string
		if enrolment.Kind == api.CredentialKindPIN && textnorm.TrimOptional(enrolment.Value) == nil {
			row, pin, err = s.replacePIN(ctx, user, person, enrolment)
		} else {
			row, err = s.enrolValue(ctx, user.OrgID, enrolment)
		}
		if err != nil {
			return err
		}
		result = row.toAPI(user.GetSiteLocation(person.SiteID))
		result.PIN = pin
		return s.recordChange(ctx, user, person, "enrolled", nil, row)
	})
	return result, err
}

func (s *Service) enrolValue(ctx context.Context, orgID uuid.UUID, enrolment Enrolment) (credential, error) {
	batch, err := s.NewBatch(ctx, orgID, []Enrolment{enrolment})
	if err != nil {
		return credential{}, err
	}
	if _, err := batch.Add(enrolment); err != nil {
		return credential{}, err
	}
	return batch.rows[0], batch.Insert(ctx)
}

// replacePIN revokes the previous PIN, so that one whose response was lost does not stay valid.
func (s *Service) replacePIN(ctx context.Context, user identity.User, person Holder, enrolment Enrolment) (credential, *string, error) {
	var previousRows []credential
	err := s.DB.WithContext(ctx).Find(&previousRows, "person_id = ? AND kind = 'pin' AND status <> 'revoked'", person.ID).Error
	if err != nil {
		return credential{}, nil, fmt.Errorf("load PINs person_id=%s: %w", person.ID, err)
	}
	for _, previous := range previousRows {
		if _, err := s.updateStatus(ctx, user, person, previous, api.CredentialStatusRevoked); err != nil {
			return credential{}, nil, err
		}
	}
	pin, err := s.generateUnusedPIN(ctx, user.OrgID)
	if err != nil {
		return credential{}, nil, err
	}
	row := s.buildCredential(user.OrgID, enrolment, pin)
	return row, &pin, s.insertCredentials(ctx, row)
}

// generateUnusedPIN also avoids revoked PINs, which their former holders still know.
func (s *Service) generateUnusedPIN(ctx context.Context, orgID uuid.UUID) (string, error) {
	for {
		offset, err := rand.Int(rand.Reader, big.NewInt(maxPIN-minPIN+1))
		if err != nil {
			return "", fmt.Errorf("generate PIN: %w", err)
		}
		pin := strconv.FormatInt(minPIN+offset.Int64(), 10)
		var useCount int64
		err = s.DB.WithContext(ctx).Model(&credential{}).
			Where("org_id = ? AND match_key = ?", orgID, s.buildLookupKey(api.CredentialKindPIN, pin).MatchKey).
			Count(&useCount).Error
		if err != nil {
			return "", fmt.Errorf("count uses of a generated PIN org_id=%s: %w", orgID, err)
		}
		if useCount == 0 {
			return pin, nil
		}
	}
}
