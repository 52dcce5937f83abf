package imports

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"lintel/server/internal/credentials"
)

// enrolmentBatch is a credentials.Batch whose refusal of a duplicate names the earlier row.
type enrolmentBatch struct {
	batch           *credentials.Batch
	rowNumbersByKey map[credentials.LookupKey]int
}

func (s *Service) newEnrolmentBatch(ctx context.Context, orgID uuid.UUID, candidates []credentials.Enrolment) (*enrolmentBatch, error) {
	batch, err := credentials.NewService(s.Dependencies).NewBatch(ctx, orgID, candidates)
	return &enrolmentBatch{batch: batch, rowNumbersByKey: map[credentials.LookupKey]int{}}, err
}

func (b *enrolmentBatch) checkEnrolment(enrolment credentials.Enrolment) error {
	return cmp.Or(b.checkDuplicate(enrolment), b.batch.Check(enrolment))
}

func (b *enrolmentBatch) checkDuplicate(enrolment credentials.Enrolment) error {
	if firstRowNumber, isDuplicate := b.rowNumbersByKey[b.batch.BuildKey(enrolment)]; isDuplicate {
		return newRowError("Duplicate %s: %s is also on row %d.", credentials.GetValueLabel(enrolment.Kind), *enrolment.Value, firstRowNumber)
	}
	return nil
}

func (b *enrolmentBatch) addEnrolment(rowNumber int, enrolment credentials.Enrolment) error {
	if err := b.checkDuplicate(enrolment); err != nil {
		return err
	}
	b.rowNumbersByKey[b.batch.BuildKey(enrolment)] = rowNumber
	_, err := b.batch.Add(enrolment)
	return err
}

func (b *enrolmentBatch) insertRows(ctx context.Context) error {
	return b.batch.Insert(ctx)
}
