package people

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/platform/identity"
)

type auditSnapshot struct {
	Name         string     `json:"name"`
	EmployeeCode string     `json:"employeeCode"`
	Site         string     `json:"site"`
	Email        *string    `json:"email"`
	Phone        *string    `json:"phone"`
	AccessGroup  *string    `json:"accessGroup"`
	Shift        *string    `json:"shift"`
	StartDate    types.Date `json:"startDate"`
	Active       bool       `json:"active"`
}

func buildAuditSnapshot(state api.Person) auditSnapshot {
	return auditSnapshot{
		Name:         state.FullName,
		EmployeeCode: state.EmployeeCode,
		Site:         state.SiteName,
		Email:        state.Email,
		Phone:        state.FormattedPhone,
		AccessGroup:  state.AccessGroupName,
		Shift:        state.ShiftName,
		StartDate:    state.StartDate,
		Active:       state.Active,
	}
}

// recordChange writes an audit entry. before is nil for a new person.
func (s *Service) recordChange(ctx context.Context, admin identity.User, action string, before *api.Person, after api.Person) error {
	change := audit.Change{
		Action:     action,
		EntityType: "person",
		EntityID:   after.ID,
		EntityName: after.FullName,
		SiteID:     &after.SiteID,
		After:      buildAuditSnapshot(after),
	}
	if before != nil {
		change.Before = buildAuditSnapshot(*before)
	}
	return audit.NewService(s.Dependencies).RecordChanges(ctx, admin, change)
}
