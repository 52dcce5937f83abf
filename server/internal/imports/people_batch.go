package imports

import (
	"cmp"
	"context"

	"lintel/server/internal/api"
	"lintel/server/internal/credentials"
	"lintel/server/internal/organisations"
	"lintel/server/internal/people"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/textnorm"
)

type peopleBatch struct {
	people               *people.Batch
	cards                *enrolmentBatch
	names                nameIndex
	usage                organisations.Usage
	resolvedRowsByNumber map[int]resolvedRow
	rowNumbersByCode     map[string]int
}

// resolvedRow is a row with its names resolved to IDs, or the refusal of one of those names.
type resolvedRow struct {
	input api.PersonInput
	err   error
}

func (s *Service) newPeopleBatch(ctx context.Context, admin identity.User, rows []importRow) (*peopleBatch, error) {
	batch := &peopleBatch{
		resolvedRowsByNumber: make(map[int]resolvedRow, len(rows)),
		rowNumbersByCode:     make(map[string]int, len(rows)),
	}
	var err error
	if batch.usage, err = organisations.NewService(s.Dependencies).LockPeopleUsage(ctx, admin.OrgID); err != nil {
		return nil, err
	}
	if batch.names, err = s.loadNameIndex(ctx, admin.OrgID); err != nil {
		return nil, err
	}
	candidates := make([]api.PersonInput, len(rows))
	cards := make([]credentials.Enrolment, len(rows))
	for index, row := range rows {
		input, err := batch.buildInput(row.Values)
		batch.resolvedRowsByNumber[row.Row] = resolvedRow{input: input, err: err}
		candidates[index], cards[index] = input, buildCardEnrolment(row)
	}
	if batch.people, err = people.NewService(s.Dependencies).NewBatch(ctx, admin, candidates); err != nil {
		return nil, err
	}
	batch.cards, err = s.newEnrolmentBatch(ctx, admin.OrgID, cards)
	return batch, err
}

func (b *peopleBatch) addRow(row importRow) error {
	resolved := b.resolvedRowsByNumber[row.Row]
	input, err := resolved.input, resolved.err
	if err != nil {
		return err
	}
	if firstRowNumber, isDuplicate := b.rowNumbersByCode[input.EmployeeCode]; isDuplicate {
		return newRowError("Duplicate employee code: %s is also on row %d.", input.EmployeeCode, firstRowNumber)
	}
	card := buildCardEnrolment(row)
	if err := b.checkCardAndCapacity(card); err != nil {
		// For someone who was imported before, the employee code is the cause to name.
		return cmp.Or(b.people.Check(input), err)
	}
	if card.PersonID, err = b.people.Add(input); err != nil {
		return err
	}
	b.rowNumbersByCode[input.EmployeeCode] = row.Row
	if card.Value == nil {
		return nil
	}
	return b.cards.addEnrolment(row.Row, card)
}

func (b *peopleBatch) checkCardAndCapacity(card credentials.Enrolment) error {
	if card.Value != nil {
		if err := b.cards.checkEnrolment(card); err != nil {
			return err
		}
	}
	if len(b.rowNumbersByCode) >= b.usage.CountRemaining() {
		return newRowError("%s, and this row is past that limit.", b.usage.DescribeRule())
	}
	return nil
}

func (b *peopleBatch) buildInput(values api.ImportTextByField) (api.PersonInput, error) {
	siteID, siteErr := b.names.findID(siteNoun, values[api.ImportFieldSiteName])
	accessGroupID, accessGroupErr := b.names.findID(accessGroupNoun, values[api.ImportFieldAccessGroup])
	shiftID, shiftErr := b.names.findID(shiftNoun, values[api.ImportFieldShift])
	if err := cmp.Or(siteErr, accessGroupErr, shiftErr); err != nil {
		return api.PersonInput{}, err
	}
	if siteID == nil {
		return api.PersonInput{}, newRowError("Site name is missing.")
	}
	return api.PersonInput{
		EmployeeCode:  values[api.ImportFieldEmployeeCode],
		FullName:      values[api.ImportFieldFullName],
		Email:         textnorm.TrimOptional(new(values[api.ImportFieldEmail])),
		Phone:         textnorm.TrimOptional(new(values[api.ImportFieldPhone])),
		SiteID:        *siteID,
		AccessGroupID: accessGroupID,
		ShiftID:       shiftID,
	}, nil
}

func (b *peopleBatch) insertRows(ctx context.Context) error {
	if err := b.people.Insert(ctx); err != nil {
		return err
	}
	return b.cards.insertRows(ctx)
}

// buildCardEnrolment leaves Value nil for a row without a card.
func buildCardEnrolment(row importRow) credentials.Enrolment {
	cardNumber := textnorm.TrimOptional(new(row.Values[api.ImportFieldCardNumber]))
	return credentials.Enrolment{CredentialInput: api.CredentialInput{Kind: api.CredentialKindCard, Value: cardNumber}}
}
