package shifts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
)

// Assignment gives people a shift from a date until each one's next dated assignment.
type Assignment struct {
	OrgID     uuid.UUID
	PersonIDs []uuid.UUID
	// ShiftID is nil for no shift.
	ShiftID *uuid.UUID
	// From is nil for today at each person's site.
	From *time.Time
}

// assignee is a person as they are before an assignment, on the date from which it applies.
type assignee struct {
	ID       uuid.UUID
	SiteID   uuid.UUID
	FullName string
	FromDate time.Time
	// UntilDate is the date of the person's next dated change, if there is one.
	UntilDate *time.Time
	ShiftID   *uuid.UUID
	ShiftName *string
}

// AssignInitialShift gives new people a shift that extends back without limit.
func (s *Service) AssignInitialShift(ctx context.Context, orgID, shiftID uuid.UUID, personIDs []uuid.UUID) error {
	return s.runScheduleChange(ctx, orgID, func(ctx context.Context) error {
		if _, err := s.getAssignableShiftName(ctx, orgID, &shiftID); err != nil {
			return err
		}
		err := s.DB.WithContext(ctx).Exec(`
			INSERT INTO shift_assignments (person_id, dates, shift_id)
			SELECT unnest(?::uuid[]), daterange(NULL, NULL), ?`, database.NewArray(personIDs), shiftID).Error
		if err != nil {
			return fmt.Errorf("insert shift assignments shift_id=%s: %w", shiftID, err)
		}
		return nil
	})
}

// AssignShift applies assignment and recomputes the days that it covers. The caller audits it.
func (s *Service) AssignShift(ctx context.Context, assignment Assignment) error {
	return s.runScheduleChange(ctx, assignment.OrgID, func(ctx context.Context) error {
		if _, err := s.getAssignableShiftName(ctx, assignment.OrgID, assignment.ShiftID); err != nil {
			return err
		}
		people, err := s.listAssignees(ctx, assignment)
		if err != nil {
			return err
		}
		_, err = s.applyAssignment(ctx, assignment, people)
		return err
	})
}

// AssignShiftAsUser is AssignShift within user's sites, with an audit entry for each changed person.
func (s *Service) AssignShiftAsUser(ctx context.Context, user identity.User, input api.ShiftAssignmentInput) error {
	assignment := Assignment{OrgID: user.OrgID, PersonIDs: input.PersonIDs, ShiftID: input.ShiftID}
	if input.EffectiveFrom != nil {
		assignment.From = &input.EffectiveFrom.Time
		if err := validateEffectiveDate(*assignment.From, s.getToday(user)); err != nil {
			return err
		}
	}
	return s.runScheduleChange(ctx, user.OrgID, func(ctx context.Context) error {
		people, err := s.listAssignees(ctx, assignment)
		if err != nil {
			return err
		}
		if countPeopleInScope(user, people) != len(input.PersonIDs) {
			return apperror.NewNotFound("person")
		}
		shiftName, err := s.getAssignableShiftName(ctx, user.OrgID, input.ShiftID)
		if err != nil {
			return err
		}
		changedPeople, err := s.applyAssignment(ctx, assignment, people)
		if err != nil {
			return err
		}
		changes := make([]audit.Change, len(changedPeople))
		for index, person := range changedPeople {
			changes[index] = audit.Change{
				Action: "shiftAssigned", EntityType: "person", EntityID: person.ID, EntityName: person.FullName,
				SiteID: &person.SiteID,
				Before: map[string]any{"shift": person.ShiftName},
				After:  map[string]any{"shift": shiftName, "appliesFrom": person.FromDate.Format(time.DateOnly)},
			}
		}
		// A person's record includes their shift, so an edit that started earlier must now conflict.
		err = s.DB.WithContext(ctx).Exec(
			"UPDATE people SET version = version + 1 WHERE id = ANY(?)", database.NewArray(listAssigneeIDs(changedPeople))).Error
		if err != nil {
			return fmt.Errorf("increment person versions person_count=%d: %w", len(changedPeople), err)
		}
		return s.audit.RecordChanges(ctx, user, changes...)
	})
}

func countPeopleInScope(user identity.User, people []assignee) (personCount int) {
	for _, person := range people {
		if _, found := user.FindSite(person.SiteID); found {
			personCount++
		}
	}
	return personCount
}

// getAssignableShiftName returns nil for no shift, and refuses a shift that the organisation lacks.
func (s *Service) getAssignableShiftName(ctx context.Context, orgID uuid.UUID, shiftID *uuid.UUID) (*string, error) {
	if shiftID == nil {
		return nil, nil
	}
	row, err := s.getShiftRow(ctx, orgID, *shiftID)
	if apperror.HasKind(err, apperror.KindNotFound) {
		return nil, apperror.NewFieldError("invalidInput", "shiftId", "That shift no longer exists. Choose another.")
	}
	return &row.Name, err
}

func (s *Service) listAssignees(ctx context.Context, assignment Assignment) ([]assignee, error) {
	var people []assignee
	err := s.DB.WithContext(ctx).Raw(`
		SELECT people.id, people.site_id, people.full_name, from_date, shifts.id AS shift_id, shifts.name AS shift_name,
			coalesce(upper(dates), (
				SELECT min(lower(later.dates)) FROM shift_assignments later
				WHERE later.person_id = people.id AND lower(later.dates) > from_date)) AS until_date
		FROM people
		JOIN sites ON sites.id = people.site_id
		CROSS JOIN coalesce(?::date, (?::timestamptz AT TIME ZONE sites.timezone)::date) AS from_date
		LEFT JOIN shift_assignments ON person_id = people.id AND dates @> from_date
		LEFT JOIN shifts ON shifts.id = shift_id
		WHERE people.org_id = ? AND people.id = ANY(?)
		ORDER BY people.id FOR NO KEY UPDATE OF people`,
		assignment.From, s.Clock.Now(), assignment.OrgID, database.NewArray(assignment.PersonIDs)).Scan(&people).Error
	if err != nil {
		return nil, fmt.Errorf("lock assignees person_count=%d: %w", len(assignment.PersonIDs), err)
	}
	return people, nil
}

// applyAssignment returns those of people who did not have the shift already.
func (s *Service) applyAssignment(ctx context.Context, assignment Assignment, people []assignee) ([]assignee, error) {
	var changedPeople []assignee
	peopleByDate := map[time.Time][]assignee{}
	for _, person := range people {
		if optional.GetOrZero(person.ShiftID) != optional.GetOrZero(assignment.ShiftID) {
			changedPeople = append(changedPeople, person)
			peopleByDate[person.FromDate] = append(peopleByDate[person.FromDate], person)
		}
	}
	for fromDate, people := range peopleByDate {
		if err := s.replaceAssignments(ctx, people, assignment.ShiftID, fromDate); err != nil {
			return nil, err
		}
	}
	s.Hub.Publish(ctx, live.Update{OrgID: assignment.OrgID, Topic: api.LiveTopicPeople})
	return changedPeople, nil
}

func (s *Service) replaceAssignments(ctx context.Context, people []assignee, shiftID *uuid.UUID, fromDate time.Time) error {
	personIDs := listAssigneeIDs(people)
	if err := s.endPeriodsAt(ctx, "shift_assignments", "person_id", personIDs, fromDate); err != nil {
		return err
	}
	if shiftID != nil {
		err := s.DB.WithContext(ctx).Exec(`
			INSERT INTO shift_assignments (person_id, shift_id, dates)
			SELECT "ID", ?, daterange("FromDate", "UntilDate")
			FROM json_to_recordset(?) AS assignee ("ID" uuid, "FromDate" date, "UntilDate" date)`,
			*shiftID, database.JSONRows[assignee](people)).Error
		if err != nil {
			return fmt.Errorf("insert shift assignments shift_id=%s: %w", *shiftID, err)
		}
	}
	return s.recomputeFromDate(ctx, personIDs, fromDate)
}

func listAssigneeIDs(people []assignee) []uuid.UUID {
	personIDs := make([]uuid.UUID, len(people))
	for index, person := range people {
		personIDs[index] = person.ID
	}
	return personIDs
}
