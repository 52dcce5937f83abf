package people

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/organisations"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/phone"
	"lintel/server/internal/platform/validation"
	"lintel/server/internal/shifts"
)

// Batch checks and inserts new people with a number of statements that does not grow with their count.
type Batch struct {
	service            *Service
	admin              identity.User
	known              references
	addedCodes         map[string]bool
	rows               []person
	personIDsByShiftID map[uuid.UUID][]uuid.UUID
}

// NewBatch returns an empty Batch to which any of candidates can be added. A caller that goes on to
// Insert locks the organisation first, so that what the checks read cannot change.
func (s *Service) NewBatch(ctx context.Context, admin identity.User, candidates []api.PersonInput) (*Batch, error) {
	employeeCodes := make([]string, len(candidates))
	for index, candidate := range candidates {
		employeeCodes[index] = strings.TrimSpace(candidate.EmployeeCode)
	}
	known, err := s.loadReferences(ctx, admin.OrgID, employeeCodes)
	if err != nil {
		return nil, err
	}
	var phoneInputs []phone.Input
	for _, candidate := range candidates {
		if candidate.Phone != nil {
			phoneInputs = append(phoneInputs, phone.Input{Text: *candidate.Phone, CountryCode: known.CountryCodesBySiteID[candidate.SiteID]})
		}
	}
	known.phones = phone.BuildCache(phoneInputs)
	return &Batch{
		service:            s,
		admin:              admin,
		known:              known,
		addedCodes:         map[string]bool{},
		personIDsByShiftID: map[uuid.UUID][]uuid.UUID{},
	}, nil
}

// Check returns the refusal that Add would return, and adds nothing.
func (b *Batch) Check(input api.PersonInput) error {
	_, err := b.buildRow(input)
	return err
}

func (b *Batch) buildRow(input api.PersonInput) (person, error) {
	if err := validation.ValidateStruct(input); err != nil {
		return person{}, err
	}
	row, err := b.service.buildPerson(b.admin, b.known, input)
	if err == nil && b.addedCodes[row.EmployeeCode] {
		return row, apperror.NewFieldError(duplicateCodeErrorCode, "employeeCode",
			fmt.Sprintf("Employee code %s is a duplicate of an earlier row.", row.EmployeeCode))
	}
	return row, err
}

// Add includes input in the batch and returns the person's ID, or returns a refusal.
func (b *Batch) Add(input api.PersonInput) (uuid.UUID, error) {
	row, err := b.buildRow(input)
	if err != nil {
		return uuid.Nil, err
	}
	b.addedCodes[row.EmployeeCode] = true
	b.rows = append(b.rows, row)
	if input.ShiftID != nil {
		b.personIDsByShiftID[*input.ShiftID] = append(b.personIDsByShiftID[*input.ShiftID], row.ID)
	}
	return row.ID, nil
}

// Insert stores what was added, in ctx's transaction, or refuses all of it at the edition's people
// limit. The caller writes the audit entry.
func (b *Batch) Insert(ctx context.Context) error {
	if len(b.rows) == 0 {
		return nil
	}
	s, orgID := b.service, b.admin.OrgID
	if err := organisations.NewService(s.Dependencies).RequirePeopleCapacity(ctx, orgID, len(b.rows)); err != nil {
		return err
	}
	err := s.DB.WithContext(ctx).
		Exec("INSERT INTO people SELECT * FROM json_populate_recordset(NULL::people, ?)", database.JSONRows[person](b.rows)).Error
	if err != nil {
		return translateWriteError(err)
	}
	for shiftID, personIDs := range b.personIDsByShiftID {
		if err := shifts.NewService(s.Dependencies).AssignInitialShift(ctx, orgID, shiftID, personIDs); err != nil {
			return err
		}
	}
	s.publishChange(ctx, orgID)
	return nil
}
