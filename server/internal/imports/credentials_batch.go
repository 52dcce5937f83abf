package imports

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/credentials"
	"lintel/server/internal/platform/database"
)

type credentialsBatch struct {
	*enrolmentBatch
	holdersByCode map[string]credentials.Holder
}

// newCredentialsBatch also adds each holder's name to rows, for the preview to show.
func (s *Service) newCredentialsBatch(ctx context.Context, orgID uuid.UUID, rows []importRow) (*credentialsBatch, error) {
	employeeCodes := make([]string, len(rows))
	candidates := make([]credentials.Enrolment, len(rows))
	for index, row := range rows {
		employeeCodes[index], candidates[index] = row.Values[api.ImportFieldEmployeeCode], buildEnrolment(row, uuid.Nil)
	}
	var holders []credentials.Holder
	err := s.DB.WithContext(ctx).Table("people").Select("id", "full_name", "employee_code").
		Find(&holders, "org_id = ? AND employee_code = ANY(?)", orgID, database.NewArray(employeeCodes)).Error
	if err != nil {
		return nil, fmt.Errorf("load holders row_count=%d: %w", len(rows), err)
	}
	batch := &credentialsBatch{holdersByCode: map[string]credentials.Holder{}}
	for _, holder := range holders {
		batch.holdersByCode[holder.EmployeeCode] = holder
	}
	for index, row := range rows {
		if holder, found := batch.holdersByCode[employeeCodes[index]]; found {
			row.Values[api.ImportFieldFullName] = holder.FullName
		}
	}
	batch.enrolmentBatch, err = s.newEnrolmentBatch(ctx, orgID, candidates)
	return batch, err
}

func (b *credentialsBatch) addRow(row importRow) error {
	employeeCode := row.Values[api.ImportFieldEmployeeCode]
	holder, found := b.holdersByCode[employeeCode]
	if !found {
		return newRowError("Nobody has the employee code %s.", employeeCode)
	}
	return b.addEnrolment(row.Row, buildEnrolment(row, holder.ID))
}

func buildEnrolment(row importRow, personID uuid.UUID) credentials.Enrolment {
	return credentials.Enrolment{
		PersonID:        personID,
		CredentialInput: api.CredentialInput{Kind: getCredentialKind(row.Values), Value: new(row.Values[api.ImportFieldValue])},
	}
}
