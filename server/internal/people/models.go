package people

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/platform/textnorm"
)

// person is a row of people.
type person struct {
	ID            uuid.UUID
	OrgID         uuid.UUID
	SiteID        uuid.UUID
	EmployeeCode  string
	FullName      string
	SearchKey     string
	Email         *string
	Phone         *string
	AccessGroupID *uuid.UUID
	Active        bool
	StartDate     time.Time
	Version       int
	CreatedAt     time.Time
}

func (p *person) setNameAndCode(fullName, employeeCode string) {
	p.FullName = textnorm.CollapseWhiteSpace(fullName)
	p.EmployeeCode = strings.TrimSpace(employeeCode)
	p.SearchKey = textnorm.Fold(p.FullName + " " + p.EmployeeCode)
}
