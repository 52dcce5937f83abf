package registration

import (
	"context"
	"fmt"
	"math/big"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/credentials"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
)

const maxSkippedNumberCount = 1000

var digitsPattern = regexp.MustCompile(`^\d+$`)

// PreviewCardRange pairs people with consecutive numbers, and names the holder of each one in use.
func (s *Service) PreviewCardRange(ctx context.Context, admin identity.User, input api.CardRangeInput) (api.CardRangePreview, error) {
	var preview api.CardRangePreview
	firstNumber := strings.TrimSpace(input.FirstNumber)
	if !digitsPattern.MatchString(firstNumber) {
		return preview, apperror.NewFieldError("invalidInput", "firstNumber", "Use digits only.")
	}
	holdersByID, err := s.credentials.LoadHolders(ctx, admin, input.PersonIDs)
	if err != nil {
		return preview, err
	}
	skipLimit := 0
	if optional.GetOrZero(input.SkipsUsedNumbers) {
		skipLimit = maxSkippedNumberCount
	}
	cards := buildConsecutiveCards(firstNumber, len(input.PersonIDs)+skipLimit)
	batch, err := s.credentials.NewBatch(ctx, admin.OrgID, cards)
	if err != nil {
		return preview, err
	}

	for index := 0; len(preview.Items) < len(input.PersonIDs); index++ {
		cardNumber, conflict := *cards[index].Value, batch.Check(cards[index])
		if conflict != nil && len(preview.SkippedNumbers) < skipLimit {
			preview.SkippedNumbers = append(preview.SkippedNumbers, cardNumber)
			continue
		}
		holder := holdersByID[input.PersonIDs[len(preview.Items)]]
		entry := api.CardRangeEntry{PersonID: holder.ID, FullName: holder.FullName, EmployeeCode: holder.EmployeeCode, CardNumber: cardNumber}
		if conflict != nil {
			entry.Conflict = new(conflict.Error())
		}
		preview.Items = append(preview.Items, entry)
	}
	return preview, nil
}

// buildConsecutiveCards pads each number with zeros to the length of firstNumber, which is decimal.
func buildConsecutiveCards(firstNumber string, cardCount int) []credentials.Enrolment {
	number, _ := new(big.Int).SetString(firstNumber, 10)
	cards := make([]credentials.Enrolment, cardCount)
	for index := range cards {
		cards[index] = buildCardEnrolment(uuid.Nil, fmt.Sprintf("%0*d", len(firstNumber), number))
		number.Add(number, big.NewInt(1))
	}
	return cards
}
