package people

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/credentialkey"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/textnorm"
)

const (
	trigramLength       = 3
	minCardPrefixLength = 4
	// An organisation's cards often share a facility code, so a prefix could match all of them.
	maxCardMatchCount = 20
)

// buildSearchCondition matches the people whose name and code contain every word of search, and the
// holders of a card whose number starts with search.
func (s *Service) buildSearchCondition(ctx context.Context, user identity.User, search string) (*gorm.DB, error) {
	condition := s.DB.WithContext(ctx)
	words := strings.Fields(textnorm.Fold(strings.ReplaceAll(search, ",", " ")))
	if len(words) == 0 {
		return condition.Where("false"), nil
	}
	for _, word := range words {
		if utf8.RuneCountInString(word) < trigramLength {
			// IS TRUE keeps a cached plan from reading the whole trigram index for a word without a trigram.
			condition = condition.Where("(search_key LIKE ?) IS TRUE", database.BuildContainsPattern(word))
		} else {
			condition = condition.Where("search_key LIKE ?", database.BuildContainsPattern(word))
		}
	}
	if !canReadAccess(user) {
		return condition, nil
	}
	holderIDs, err := s.listCardHolderIDs(ctx, user.OrgID, search)
	if len(holderIDs) > 0 {
		condition = condition.Or("id = ANY(?)", database.NewArray(holderIDs))
	}
	return condition, err
}

// listCardHolderIDs includes revoked cards, so that a card that is handed in can be traced.
func (s *Service) listCardHolderIDs(ctx context.Context, orgID uuid.UUID, search string) ([]uuid.UUID, error) {
	firstKey := credentialkey.Build(api.CredentialKindCard, search, "")
	lastKey := firstKey
	if len(firstKey) >= minCardPrefixLength {
		lastKey += string(utf8.MaxRune)
	}
	var holderIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Table("credentials").
		Where("match_key BETWEEN ? AND ? AND org_id = ? AND kind = 'card'", firstKey, lastKey, orgID).
		Order("match_key").Limit(maxCardMatchCount).Pluck("person_id", &holderIDs).Error
	if err != nil {
		return nil, fmt.Errorf("search cards org_id=%s: %w", orgID, err)
	}
	return holderIDs, nil
}
