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
	"lintel/server/internal/platform/parallel"
	"lintel/server/internal/platform/validation"
	"lintel/server/internal/shifts"
)

// Batch checks and inserts new people with a number of statements that does not grow with their count.
type Batch struct {
	service            *Service
	admin              identity.User
	known              references
	draftsByCandidate  map[api.PersonInput]draft
	addedCodes         map[string]bool
	rows               []person
	personIDsByShiftID map[uuid.UUID][]uuid.UUID
}

// draft is the result of the checks that do not depend on the batch's other rows.
type draft struct {
	row person
	err error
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
	batch := &Batch{
		service:            s,
		admin:              admin,
		known:              known,
		draftsByCandidate:  make(map[api.PersonInput]draft, len(candidates)),
		addedCodes:         make(map[string]bool, len(candidates)),
		rows:               make([]person, 0, len(candidates)),
		personIDsByShiftID: map[uuid.UUID][]uuid.UUID{},
	}
	// Phone numbers, e-mail addresses and search keys are most of a large import's CPU time.
	for index, draft := range parallel.Map(candidates, batch.buildDraft) {
		batch.draftsByCandidate[candidates[index]] = draft
	}
	return batch, nil
}

func (b *Batch) buildDraft(input api.PersonInput) draft {
	if err := validation.ValidateStruct(input); err != nil {
		return draft{err: err}
	}
	row, err := b.service.buildPerson(b.admin, b.known, input)
	return draft{row: row, err: err}
}

// Check returns the refusal that Add would return, and adds nothing.
func (b *Batch) Check(input api.PersonInput) error {
	_, err := b.buildRow(input)
	return err
}

func (b *Batch) buildRow(input api.PersonInput) (person, error) {
	draft, isCached := b.draftsByCandidate[input]
	if !isCached {
		draft = b.buildDraft(input)
	}
	row, err := draft.row, draft.err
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
	row.ID = database.ResolveID(input.ID)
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
	// With the assignments first, the trigger on people computes each person's periods only once.
	for shiftID, personIDs := range b.personIDsByShiftID {
		if err := shifts.NewService(s.Dependencies).AssignInitialShift(ctx, orgID, shiftID, personIDs); err != nil {
			return err
		}
	}
	if err := s.insertPeople(ctx, b.rows); err != nil {
		return err
	}
	s.publishChange(ctx, orgID)
	return nil
}
