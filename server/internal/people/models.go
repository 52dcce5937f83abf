package people

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/platform/textnorm"
)

// person is a row of people. Its JSON names are the columns, for Batch.Insert.
type person struct {
	ID            uuid.UUID  `json:"id"`
	OrgID         uuid.UUID  `json:"org_id"`
	SiteID        uuid.UUID  `json:"site_id"`
	EmployeeCode  string     `json:"employee_code"`
	FullName      string     `json:"full_name"`
	SearchKey     string     `json:"search_key"`
	Email         *string    `json:"email"`
	Phone         *string    `json:"phone"`
	AccessGroupID *uuid.UUID `json:"access_group_id"`
	Active        bool       `json:"active"`
	StartDate     time.Time  `json:"start_date"`
	Version       int        `json:"version"`
	CreatedAt     time.Time  `json:"created_at"`
}

func (p *person) setNameAndCode(fullName, employeeCode string) {
	p.FullName = textnorm.CollapseWhiteSpace(fullName)
	p.EmployeeCode = strings.TrimSpace(employeeCode)
	p.SearchKey = textnorm.Fold(p.FullName + " " + p.EmployeeCode)
}
