package people

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/organisations"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/shifts"
	"lintel/server/internal/users"
)

// CreatePerson adds one person.
func (s *Service) CreatePerson(ctx context.Context, admin identity.User, input api.PersonInput) (api.Person, error) {
	var created api.Person
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if _, err := organisations.NewService(s.Dependencies).LockOrganisation(ctx, admin.OrgID); err != nil {
			return err
		}
		batch, err := s.NewBatch(ctx, admin, []api.PersonInput{input})
		if err != nil {
			return err
		}
		personID, err := batch.Add(input)
		if err != nil {
			return err
		}
		if err := batch.Insert(ctx); err != nil {
			return err
		}
		if created, err = s.GetPerson(ctx, admin, personID); err != nil {
			return err
		}
		return s.recordChange(ctx, admin, "created", nil, created)
	})
	return created, err
}

// UpdatePerson replaces a person's details, unless they changed since update.Version.
func (s *Service) UpdatePerson(ctx context.Context, admin identity.User, personID uuid.UUID, update api.PersonUpdate) (api.Person, error) {
	var after api.Person
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		before, err := s.lockPerson(ctx, admin, personID)
		if err != nil {
			return err
		}
		if before.Version != update.Version {
			return apperror.NewEditConflict("person")
		}
		if err := s.updateDetails(ctx, admin, before, update); err != nil {
			return err
		}
		if update.ShiftChange != nil {
			assignment := shifts.Assignment{OrgID: admin.OrgID, PersonIDs: []uuid.UUID{personID}, ShiftID: update.ShiftChange.ShiftID}
			if err := shifts.NewService(s.Dependencies).AssignShift(ctx, assignment); err != nil {
				return err
			}
		}
		if after, err = s.GetPerson(ctx, admin, personID); err != nil {
			return err
		}
		s.publishChange(ctx, admin.OrgID)
		return s.recordChange(ctx, admin, "updated", &before, after)
	})
	return after, err
}

func (s *Service) updateDetails(ctx context.Context, admin identity.User, before api.Person, update api.PersonUpdate) error {
	known, err := s.loadReferences(ctx, admin.OrgID, []string{strings.TrimSpace(update.EmployeeCode)})
	if err != nil {
		return err
	}
	row, err := s.buildPerson(admin, known, api.PersonInput{
		ID:            &before.ID,
		SiteID:        update.SiteID,
		EmployeeCode:  update.EmployeeCode,
		FullName:      update.FullName,
		Email:         update.Email,
		Phone:         update.Phone,
		AccessGroupID: update.AccessGroupID,
		StartDate:     &update.StartDate,
	})
	if err != nil {
		return err
	}
	row.Version = before.Version + 1
	writeRow := func() error {
		if err := s.DB.WithContext(ctx).Select("*").Omit("id", "org_id", "active", "created_at").Updates(&row).Error; err != nil {
			return translateWriteError(err)
		}
		return nil
	}
	if row.SiteID == before.SiteID {
		return writeRow()
	}
	if err := users.NewService(s.Dependencies).AddSiteToLinkedHost(ctx, admin, before.ID, row.SiteID); err != nil {
		return err
	}
	// Earlier attendance days keep the previous site's time zone and holidays.
	scope := attendance.Scope{OrgID: admin.OrgID, PersonID: &before.ID}
	return attendance.NewService(s.Dependencies).ApplyFromToday(ctx, scope, writeRow)
}
