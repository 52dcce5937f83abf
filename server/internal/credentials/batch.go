package credentials

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/credentialkey"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/validation"
)

const duplicateCode = "duplicateCredential"

// SuppliedPINMessage refuses a PIN that a user typed or imported.
const SuppliedPINMessage = "Lintel generates PINs, so one can't be chosen or imported."

var valueLabelsByKind = map[api.CredentialKind]string{
	api.CredentialKindCard:      "card number",
	api.CredentialKindBiometric: "template reference",
}

// GetValueLabel returns what users call the value of a credential of kind.
func GetValueLabel(kind api.CredentialKind) string {
	return valueLabelsByKind[kind]
}

// Enrolment is a credential to be given to a person.
type Enrolment struct {
	PersonID uuid.UUID
	api.CredentialInput
}

// LookupKey is equal for credentials that a reader cannot tell apart.
type LookupKey struct {
	Kind     api.CredentialKind
	MatchKey string
}

// Batch checks and inserts any number of cards and template references with two statements.
type Batch struct {
	service          *Service
	orgID            uuid.UUID
	holderNamesByKey map[LookupKey]string
	addedKeys        map[LookupKey]bool
	rows             []credential
}

// NewBatch returns an empty Batch to which any of candidates can be added. The caller has checked
// that their people are within its scope.
func (s *Service) NewBatch(ctx context.Context, orgID uuid.UUID, candidates []Enrolment) (*Batch, error) {
	var matchKeys []string
	for _, candidate := range candidates {
		if candidate.Value != nil {
			matchKeys = append(matchKeys, s.buildLookupKey(candidate.Kind, *candidate.Value).MatchKey)
		}
	}
	var existingRows []struct {
		Kind     api.CredentialKind
		MatchKey string
		FullName string
	}
	err := s.DB.WithContext(ctx).Table("credentials").Select("kind", "match_key", "full_name").
		Joins("JOIN people ON people.id = credentials.person_id").
		Where("credentials.org_id = ? AND match_key = ANY(?) AND status <> 'revoked'", orgID, database.NewArray(matchKeys)).
		Scan(&existingRows).Error
	if err != nil {
		return nil, fmt.Errorf("load enrolled credentials candidate_count=%d: %w", len(candidates), err)
	}
	batch := &Batch{service: s, orgID: orgID, holderNamesByKey: map[LookupKey]string{}, addedKeys: map[LookupKey]bool{}}
	for _, row := range existingRows {
		batch.holderNamesByKey[LookupKey{row.Kind, row.MatchKey}] = row.FullName
	}
	return batch, nil
}

// BuildKey returns the key of enrolment, which has a value.
func (b *Batch) BuildKey(enrolment Enrolment) LookupKey {
	return b.service.buildLookupKey(enrolment.Kind, *enrolment.Value)
}

// Check returns the refusal that Add would return, and adds nothing.
func (b *Batch) Check(enrolment Enrolment) error {
	if err := validation.ValidateStruct(enrolment.CredentialInput); err != nil {
		return err
	}
	if enrolment.Kind == api.CredentialKindPIN {
		return apperror.NewFieldError("suppliedPin", "value", SuppliedPINMessage)
	}
	label := GetValueLabel(enrolment.Kind)
	if enrolment.Value == nil || strings.TrimSpace(*enrolment.Value) == "" {
		return apperror.NewFieldError("invalidInput", "value", fmt.Sprintf("Enter the %s.", label))
	}
	key := b.BuildKey(enrolment)
	if holderName, found := b.holderNamesByKey[key]; found {
		return apperror.NewFieldError(duplicateCode, "value", fmt.Sprintf("This %s already belongs to %s.", label, holderName))
	}
	if b.addedKeys[key] {
		return apperror.NewFieldError(duplicateCode, "value", fmt.Sprintf("This %s is a duplicate of an earlier row.", label))
	}
	return nil
}

// Add includes enrolment in the batch and returns the credential's ID, or returns a refusal.
func (b *Batch) Add(enrolment Enrolment) (uuid.UUID, error) {
	if err := b.Check(enrolment); err != nil {
		return uuid.Nil, err
	}
	row := b.service.buildCredential(b.orgID, enrolment, *enrolment.Value)
	row.Value = new(strings.TrimSpace(*enrolment.Value))
	b.addedKeys[LookupKey{row.Kind, row.MatchKey}] = true
	b.rows = append(b.rows, row)
	return row.ID, nil
}

// Insert stores what was added. The caller writes the audit entry.
func (b *Batch) Insert(ctx context.Context) error {
	return b.service.insertCredentials(ctx, b.rows...)
}

func (s *Service) buildLookupKey(kind api.CredentialKind, value string) LookupKey {
	return LookupKey{Kind: kind, MatchKey: credentialkey.Build(kind, value, s.Config.CredentialHMACKey)}
}

// buildCredential leaves Value unset, because a PIN's is never stored.
func (s *Service) buildCredential(orgID uuid.UUID, enrolment Enrolment, value string) credential {
	return credential{
		ID:       database.ResolveID(enrolment.ID),
		OrgID:    orgID,
		PersonID: enrolment.PersonID,
		Kind:     enrolment.Kind,
		MatchKey: s.buildLookupKey(enrolment.Kind, value).MatchKey,
		Status:   api.CredentialStatusActive,
		IssuedAt: s.Clock.Now(),
	}
}

func (s *Service) insertCredentials(ctx context.Context, rows ...credential) error {
	if len(rows) == 0 {
		return nil
	}
	err := s.DB.WithContext(ctx).Exec(`
		INSERT INTO credentials (id, org_id, person_id, kind, value, match_key, status, issued_at)
		SELECT * FROM unnest(?::uuid[], ?::uuid[], ?::uuid[], ?::text[], ?::text[], ?::text[], ?::text[], ?::timestamptz[])`,
		database.NewColumnArray(rows, func(row credential) uuid.UUID { return row.ID }),
		database.NewColumnArray(rows, func(row credential) uuid.UUID { return row.OrgID }),
		database.NewColumnArray(rows, func(row credential) uuid.UUID { return row.PersonID }),
		database.NewColumnArray(rows, func(row credential) string { return string(row.Kind) }),
		database.NewColumnArray(rows, func(row credential) *string { return row.Value }),
		database.NewColumnArray(rows, func(row credential) string { return row.MatchKey }),
		database.NewColumnArray(rows, func(row credential) string { return string(row.Status) }),
		database.NewColumnArray(rows, func(row credential) time.Time { return row.IssuedAt }),
	).Error
	if database.GetViolatedConstraint(err) == "credentials_match_key" {
		return apperror.NewFieldError(duplicateCode, "value", "This credential was just given to someone else.")
	}
	if err != nil {
		return fmt.Errorf("insert credentials row_count=%d: %w", len(rows), err)
	}
	s.Hub.Publish(ctx, live.Update{OrgID: rows[0].OrgID, Topic: api.LiveTopicPeople})
	return nil
}
