package seed

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/oapi-codegen/runtime/types"

	"lintel/server/dev/sample"
	"lintel/server/internal/api"
	"lintel/server/internal/credentials"
	"lintel/server/internal/people"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/platform/textnorm"
	"lintel/server/internal/shifts"
)

func (c *company) createShifts(ctx context.Context) error {
	c.shiftIDsByName = map[string]uuid.UUID{}
	for _, shift := range sample.Shifts {
		created, err := shifts.NewService(c.Dependencies).CreateShift(ctx, c.usersByRole[api.RoleAdmin], api.ShiftInput{
			Name: shift.Name, Start: fmt.Sprintf("%02d:00", shift.StartHour), End: fmt.Sprintf("%02d:00", shift.EndHour),
			GraceMin: new(10), OvertimeAfterMin: new(30), WeekOff: new(shift.ListWeekOff()),
		})
		if err != nil {
			return err
		}
		c.shiftIDsByName[shift.Name] = created.ID
	}
	return nil
}

func (c *company) createPeople(ctx context.Context) error {
	inputs := make([]api.PersonInput, len(sample.People))
	for index, person := range sample.People {
		inputs[index] = c.buildPersonInput(index, person)
	}
	batch, err := people.NewService(c.Dependencies).NewBatch(ctx, c.usersByRole[api.RoleAdmin], inputs)
	if err != nil {
		return err
	}
	c.personIDsByName = map[string]uuid.UUID{}
	for _, input := range inputs {
		if c.personIDsByName[input.FullName], err = batch.Add(input); err != nil {
			return err
		}
	}
	return batch.Insert(ctx)
}

func (c *company) buildPersonInput(index int, person *sample.Person) api.PersonInput {
	siteID := c.siteIDs[slices.Index(sample.Sites, person.Site)]
	location := c.usersByRole[api.RoleAdmin].GetSiteLocation(siteID)
	// Numbers from 555-0100 to 555-0199 are reserved for fiction in every area code.
	areaCode := []int{312, 773, 410}[index/100]
	input := api.PersonInput{
		SiteID:       siteID,
		EmployeeCode: person.EmployeeCode,
		FullName:     person.FullName,
		Email:        new(strings.ReplaceAll(textnorm.Fold(person.FullName), " ", ".") + "@example.com"),
		Phone:        new(fmt.Sprintf("+1%d55501%02d", areaCode, index%100)),
		StartDate:    &types.Date{Time: sitetime.GetDate(c.getHistoryStart(), location)},
	}
	if person.AccessGroup != nil {
		input.AccessGroupID = new(c.accessGroupIDsByName[person.AccessGroup.Name])
	}
	if person.Shift != nil {
		input.ShiftID = new(c.shiftIDsByName[person.Shift.Name])
	}
	return input
}

func (c *company) createCards(ctx context.Context) error {
	enrolments := make([]credentials.Enrolment, len(sample.People))
	for index, person := range sample.People {
		enrolments[index] = credentials.Enrolment{
			PersonID:        c.personIDsByName[person.FullName],
			CredentialInput: api.CredentialInput{Kind: api.CredentialKindCard, Value: &person.CardNumber},
		}
	}
	deps := c.Dependencies
	deps.Clock = clockwork.NewFakeClockAt(c.getHistoryStart().AddDate(0, 0, -1))
	batch, err := credentials.NewService(deps).NewBatch(ctx, c.orgID, enrolments)
	if err != nil {
		return err
	}
	for _, enrolment := range enrolments {
		if _, err := batch.Add(enrolment); err != nil {
			return err
		}
	}
	return batch.Insert(ctx)
}

// withdrawAccess suspends and deactivates those whose swipes the history shows as denied.
func (c *company) withdrawAccess(ctx context.Context) (err error) {
	for _, person := range sample.People {
		personID := c.personIDsByName[person.FullName]
		switch {
		case person.IsCardSuspended:
			err = c.DB.WithContext(ctx).Exec("UPDATE credentials SET status = 'suspended' WHERE person_id = ?", personID).Error
		case person.IsInactive:
			err = c.DB.WithContext(ctx).Exec(`
				WITH deactivated AS (UPDATE people SET active = false WHERE id = ? RETURNING id, start_date)
				INSERT INTO inactive_periods (person_id, dates) SELECT id, daterange(start_date, NULL) FROM deactivated`,
				personID).Error
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// linkLoginsToPeople gives the admin, HR and host logins their own attendance.
func (c *company) linkLoginsToPeople(ctx context.Context) error {
	err := c.DB.WithContext(ctx).Exec(`
		UPDATE users SET person_id = people.id FROM people
		WHERE people.full_name = users.display_name AND users.role <> 'operator'`).Error
	if err != nil {
		return err
	}
	return c.loadUsers(ctx)
}
