package blocklist

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/textnorm"
)

const apostrophes = "'‘`ʻʼ"

// FindMatches returns the entries that share fullName or phoneNumber (E.164), full matches first.
func (s *Service) FindMatches(ctx context.Context, user identity.User, fullName string, phoneNumber *string) ([]api.BlockMatch, error) {
	nameKeys := database.NewArray(buildNameKeys(fullName))
	var sameName, samePhone []blockEntry
	if err := s.queryEntries(ctx, user).Find(&sameName, "name_keys && ?", nameKeys).Error; err != nil {
		return nil, fmt.Errorf("match block entries by name org_id=%s: %w", user.OrgID, err)
	}
	if err := s.queryEntries(ctx, user).Find(&samePhone, "phone = ? AND NOT name_keys && ?", phoneNumber, nameKeys).Error; err != nil {
		return nil, fmt.Errorf("match block entries by phone org_id=%s: %w", user.OrgID, err)
	}

	var full, partial []api.BlockMatch
	for _, entry := range sameName {
		if arePhonesEqual(entry.Phone, phoneNumber) {
			full = append(full, api.BlockMatch{Kind: api.BlockMatchKindFull, Entry: entry.toAPI(user)})
		} else {
			partial = append(partial, api.BlockMatch{Kind: api.BlockMatchKindName, Entry: entry.toAPI(user)})
		}
	}
	for _, entry := range samePhone {
		partial = append(partial, api.BlockMatch{Kind: api.BlockMatchKindPhone, Entry: entry.toAPI(user)})
	}
	return slices.Concat(full, partial), nil
}

func arePhonesEqual(left, right *string) bool {
	if left == nil || right == nil {
		return left == nil && right == nil
	}
	return *left == *right
}

// buildNameKeys returns fullName without case, accents, punctuation or word order. Punctuation can
// be typed as a space ("Mary Jane") or left out ("OBrien"), so there is a key for each reading.
func buildNameKeys(fullName string) []string {
	folded := textnorm.Fold(removeCharacters(fullName, isInvisible))
	var keys []string
	for _, reading := range []string{folded, removeCharacters(folded, isApostrophe), removeCharacters(folded, isPunctuation)} {
		words := splitWords(reading)
		slices.Sort(words)
		if key := strings.Join(words, " "); key != "" && !slices.Contains(keys, key) {
			keys = append(keys, key)
		}
	}
	return keys
}

func splitWords(text string) []string {
	return strings.FieldsFunc(text, func(character rune) bool { return unicode.IsSpace(character) || isPunctuation(character) })
}

func removeCharacters(text string, shouldRemove func(rune) bool) string {
	return string(slices.DeleteFunc([]rune(text), shouldRemove))
}

func isInvisible(character rune) bool {
	return unicode.In(character, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
}

func isApostrophe(character rune) bool {
	return strings.ContainsRune(apostrophes, character)
}

func isPunctuation(character rune) bool {
	return isApostrophe(character) || !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Number, unicode.Space)
}
