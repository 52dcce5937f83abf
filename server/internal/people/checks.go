package people

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
	"lintel/server/internal/platform/phone"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/platform/textnorm"
)

const duplicateCodeErrorCode = "duplicateEmployeeCode"

type codeHolder struct {
	ID       uuid.UUID `json:"id"`
	FullName string    `json:"fullName"`
}

// references is what an organisation holds that a person's details are checked against.
type references struct {
	CountryCodesBySiteID map[uuid.UUID]string  `gorm:"serializer:json"`
	AccessGroupIDs       []uuid.UUID           `gorm:"serializer:json;column:access_group_ids"`
	ShiftIDs             []uuid.UUID           `gorm:"serializer:json;column:shift_ids"`
	HoldersByCode        map[string]codeHolder `gorm:"serializer:json"`
}

// loadReferences also keeps the sites from being deleted until ctx's transaction ends.
func (s *Service) loadReferences(ctx context.Context, orgID uuid.UUID, employeeCodes []string) (references, error) {
	var loaded references
	err := s.DB.WithContext(ctx).Raw(`
		WITH locked_sites AS (SELECT id, country_code FROM sites WHERE org_id = @orgID AND deleted_at IS NULL FOR KEY SHARE)
		SELECT
			(SELECT json_object_agg(id, country_code) FROM locked_sites) AS country_codes_by_site_id,
			(SELECT json_agg(id) FROM access_groups WHERE org_id = @orgID) AS access_group_ids,
			(SELECT json_agg(id) FROM shifts WHERE org_id = @orgID AND deleted_at IS NULL) AS shift_ids,
			(SELECT json_object_agg(employee_code, json_build_object('id', id, 'fullName', full_name))
				FROM people WHERE org_id = @orgID AND employee_code = ANY(@employeeCodes)) AS holders_by_code`,
		map[string]any{"orgID": orgID, "employeeCodes": database.NewArray(employeeCodes)}).Scan(&loaded).Error
	if err != nil {
		return loaded, fmt.Errorf("load references org_id=%s: %w", orgID, err)
	}
	return loaded, nil
}

// buildPerson returns the row of a new person with input's details, or a refusal of them. The
// row's ID is zero unless input has one.
func (s *Service) buildPerson(user identity.User, known references, input api.PersonInput) (person, error) {
	row := person{
		ID:            optional.GetOrZero(input.ID),
		OrgID:         user.OrgID,
		SiteID:        input.SiteID,
		Email:         textnorm.TrimOptional(input.Email),
		AccessGroupID: input.AccessGroupID,
		Active:        true,
		StartDate:     sitetime.GetDate(s.Clock.Now(), user.GetSiteLocation(input.SiteID)),
		Version:       1,
		CreatedAt:     s.Clock.Now(),
	}
	row.setNameAndCode(input.FullName, input.EmployeeCode)
	if input.StartDate != nil {
		row.StartDate = input.StartDate.Time
	}
	countryCode, isSiteKnown := known.CountryCodesBySiteID[input.SiteID]
	holder, isCodeInUse := known.HoldersByCode[row.EmployeeCode]
	switch {
	case !isSiteKnown:
		return row, apperror.NewNotFound("site")
	case input.AccessGroupID != nil && !slices.Contains(known.AccessGroupIDs, *input.AccessGroupID):
		return row, apperror.NewNotFound("access group")
	case input.ShiftID != nil && !slices.Contains(known.ShiftIDs, *input.ShiftID):
		return row, apperror.NewNotFound("shift")
	case isCodeInUse && holder.ID != row.ID:
		return row, apperror.NewFieldError(duplicateCodeErrorCode, "employeeCode",
			fmt.Sprintf("Employee code %s already belongs to %s.", row.EmployeeCode, holder.FullName))
	}
	var err error
	row.Phone, err = phone.NormaliseOptional(input.Phone, countryCode)
	return row, err
}

// translateWriteError covers a concurrent change between loadReferences and the write.
func translateWriteError(err error) error {
	switch database.GetViolatedConstraint(err) {
	case "people_employee_code_key":
		return apperror.NewFieldError(duplicateCodeErrorCode, "employeeCode", "This employee code was just given to someone else.")
	case "people_access_group_fkey":
		return apperror.NewNotFound("access group")
	default:
		return fmt.Errorf("write people: %w", err)
	}
}
