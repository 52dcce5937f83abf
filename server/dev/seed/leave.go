package seed

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/dev/sample"
	"lintel/server/internal/api"
	"lintel/server/internal/leave"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/sitetime"
)

const (
	// Each person asks for vacations between these many days ahead.
	minNoticeDayCount = 12
	maxNoticeDayCount = 52
	// pendingDayCount is how long a request waits for its decision.
	pendingDayCount = 8
)

var vacationReasons = []string{
	"Family trip", "Visiting my parents", "", "My sister's wedding", "School holidays", "", "Moving house",
}

type seededLeave struct {
	PersonID    uuid.UUID
	LeaveTypeID uuid.UUID
	From        time.Time
	To          time.Time
	Reason      string
	CreatedAt   time.Time
	IsPending   bool
}

// createLeave books the dates on which the sample people stay away, so no stored day changes.
func (c *company) createLeave(ctx context.Context) error {
	typeIDsByName := map[string]uuid.UUID{}
	for _, input := range []api.LeaveTypeInput{{Name: "Annual", YearlyQuota: 20}, {Name: "Sick", YearlyQuota: 10}} {
		created, err := leave.NewService(c.Dependencies).CreateType(ctx, c.usersByRole[api.RoleAdmin], input)
		if err != nil {
			return err
		}
		typeIDsByName[input.Name] = created.ID
	}
	var rows []seededLeave
	for index, person := range sample.People {
		if person.Shift != nil {
			rows = append(rows, c.listVacations(index, person, typeIDsByName["Annual"])...)
			rows = append(rows, c.listSickDays(index, person, typeIDsByName["Sick"])...)
		}
	}
	return c.DB.WithContext(ctx).Exec(`
		INSERT INTO leave_requests (id, org_id, person_id, leave_type_id, from_date, to_date, reason, state, created_at)
		SELECT gen_random_uuid(), ?, "PersonID", "LeaveTypeID", "From", "To", "Reason",
			CASE WHEN "IsPending" THEN 'pending' ELSE 'approved' END, "CreatedAt"
		FROM json_to_recordset(?::json) AS request ("PersonID" uuid, "LeaveTypeID" uuid, "From" date, "To" date,
			"Reason" text, "CreatedAt" timestamptz, "IsPending" boolean)`,
		c.orgID, database.JSONRows[seededLeave](rows)).Error
}

func (c *company) listVacations(personIndex int, person *sample.Person, typeID uuid.UUID) (rows []seededLeave) {
	noticeDayCount := minNoticeDayCount + personIndex*17%(maxNoticeDayCount-minNoticeDayCount)
	isInVacation := false
	for _, date := range c.listWorkDates(person, noticeDayCount+7) {
		switch {
		case !person.IsOnVacation(date):
			isInVacation = false
		case isInVacation:
			rows[len(rows)-1].To = date
		default:
			isInVacation = true
			createdAt := getOfficeTime(date.AddDate(0, 0, -noticeDayCount), personIndex)
			rows = append(rows, seededLeave{
				PersonID: c.personIDsByName[person.FullName], LeaveTypeID: typeID, From: date, To: date,
				Reason: vacationReasons[personIndex%len(vacationReasons)], CreatedAt: createdAt,
				IsPending: createdAt.AddDate(0, 0, pendingDayCount).After(c.Clock.Now()),
			})
		}
	}
	return slices.DeleteFunc(rows, func(row seededLeave) bool { return row.CreatedAt.After(c.Clock.Now()) })
}

// listSickDays leaves every fourth person's unexplained, so that they read as absent.
func (c *company) listSickDays(personIndex int, person *sample.Person, typeID uuid.UUID) (rows []seededLeave) {
	for _, date := range c.listWorkDates(person, -2) {
		if personIndex%4 != 0 && person.IsSick(date) && !person.IsOnVacation(date) {
			rows = append(rows, seededLeave{
				PersonID: c.personIDsByName[person.FullName], LeaveTypeID: typeID, From: date, To: date,
				Reason: "Unwell", CreatedAt: getOfficeTime(date, personIndex),
			})
		}
	}
	return rows
}

// listWorkDates returns person's working dates from the start of the history to lastDayOffset from today.
func (c *company) listWorkDates(person *sample.Person, lastDayOffset int) (dates []time.Time) {
	lastDate := sitetime.GetDate(c.Clock.Now(), time.UTC).AddDate(0, 0, lastDayOffset)
	for date := sitetime.GetDate(c.getHistoryStart(), time.UTC); !date.After(lastDate); date = date.AddDate(0, 0, 1) {
		if slices.Contains(person.Shift.WorkDays, date.Weekday()) && !sample.IsHoliday(date) {
			dates = append(dates, date)
		}
	}
	return dates
}

// getOfficeTime returns an instant in the sites' office hours on date, different for each person.
func getOfficeTime(date time.Time, personIndex int) time.Time {
	return date.Add(15*time.Hour + time.Duration(personIndex)*time.Minute)
}
