package leave

import (
	"context"
	"fmt"
	"math"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/platform/wording"
)

const maxTypeCount = 50

// ListTypes returns the leave types of user's organisation by name.
func (s *Service) ListTypes(ctx context.Context, user identity.User) (list api.LeaveTypeList, err error) {
	rows, err := s.listTypeRows(ctx, user.OrgID)
	for _, row := range rows {
		list.Items = append(list.Items, row.toAPI())
	}
	return list, err
}

// CreateType adds a leave type.
func (s *Service) CreateType(ctx context.Context, user identity.User, input api.LeaveTypeInput) (api.LeaveType, error) {
	row := leaveType{ID: database.ResolveID(input.ID), OrgID: user.OrgID, CreatedAt: s.Clock.Now()}
	if err := row.applyInput(input); err != nil {
		return api.LeaveType{}, err
	}
	return row.toAPI(), s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.attendance.LockSchedules(ctx, user.OrgID); err != nil {
			return err
		}
		existing, err := s.listTypeRows(ctx, user.OrgID)
		if err != nil {
			return err
		}
		if len(existing) >= maxTypeCount {
			return apperror.New(apperror.KindInvalid, "limitReached",
				fmt.Sprintf("You can have at most %d leave types. Delete one first.", maxTypeCount))
		}
		if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
			return translateTypeError(err, row.ID)
		}
		return s.announceTypeChange(ctx, user, row, audit.Change{Action: "created", After: row.buildAuditValues()})
	})
}

// UpdateType changes a leave type's name and quota. A lower quota cancels no leave.
func (s *Service) UpdateType(ctx context.Context, user identity.User, typeID uuid.UUID, input api.LeaveTypeInput) (api.LeaveType, error) {
	var row leaveType
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) (err error) {
		if row, err = s.lockType(ctx, user.OrgID, typeID, clause.LockingStrengthUpdate); err != nil {
			return err
		}
		if err := apperror.CheckVersion("leave type", input.Version, row.Version); err != nil {
			return err
		}
		before := row.buildAuditValues()
		if err := row.applyInput(input); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Select("name", "yearly_quota", "version").Updates(&row).Error; err != nil {
			return translateTypeError(err, row.ID)
		}
		return s.announceTypeChange(ctx, user, row, audit.Change{Action: "updated", Before: before, After: row.buildAuditValues()})
	})
	return row.toAPI(), err
}

// DeleteType hides a leave type that no pending, current or future leave uses.
func (s *Service) DeleteType(ctx context.Context, user identity.User, typeID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		row, err := s.lockType(ctx, user.OrgID, typeID, clause.LockingStrengthUpdate)
		if err != nil {
			return err
		}
		if err := s.requireUnusedType(ctx, user, row); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Model(&row).Update("deleted_at", s.Clock.Now()).Error; err != nil {
			return fmt.Errorf("delete leave type id=%s: %w", typeID, err)
		}
		return s.announceTypeChange(ctx, user, row, audit.Change{Action: "deleted", Before: row.buildAuditValues()})
	})
}

func (s *Service) requireUnusedType(ctx context.Context, user identity.User, row leaveType) error {
	personIDs := s.DB.WithContext(ctx).Model(&leaveRequest{}).Select("person_id").
		Where("org_id = ? AND leave_type_id = ?", row.OrgID, row.ID).
		Where("state = 'pending' OR (state = 'approved' AND daterange(from_date, to_date, '[]') && daterange(?::date, NULL))",
			sitetime.GetDate(s.Clock.Now(), user.OrgLocation))
	var names []string
	err := s.DB.WithContext(ctx).Table("people").Where("id IN (?)", personIDs).Order("search_key").Pluck("full_name", &names).Error
	if err != nil {
		return fmt.Errorf("list people leave_type_id=%s: %w", row.ID, err)
	}
	if len(names) == 0 {
		return nil
	}
	return apperror.New(apperror.KindConflict, "inUse", fmt.Sprintf(
		"%s is used by pending or upcoming leave for %s. Reject or cancel it first, or wait until it has been taken.",
		row.Name, wording.FormatNames(names, len(names))))
}

func (s *Service) queryTypes(ctx context.Context, orgID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Where("org_id = ? AND deleted_at IS NULL", orgID)
}

func (s *Service) listTypeRows(ctx context.Context, orgID uuid.UUID) ([]leaveType, error) {
	var rows []leaveType
	if err := s.queryTypes(ctx, orgID).Order("lower(name)").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list leave types org_id=%s: %w", orgID, err)
	}
	return rows, nil
}

// lockType reads a type that is not deleted. A request's share lock holds off its deletion.
func (s *Service) lockType(ctx context.Context, orgID, typeID uuid.UUID, strength string) (leaveType, error) {
	var row leaveType
	err := s.queryTypes(ctx, orgID).Clauses(clause.Locking{Strength: strength}).Where("id = ?", typeID).Take(&row).Error
	return row, database.TranslateError(err, "leave type", typeID)
}

func (s *Service) announceTypeChange(ctx context.Context, user identity.User, row leaveType, change audit.Change) error {
	s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, Topic: api.LiveTopicLeaveTypes})
	change.EntityType, change.EntityID, change.EntityName = "leaveType", row.ID, row.Name
	return s.audit.RecordChanges(ctx, user, change)
}

// applyInput makes input the type's next version.
func (t *leaveType) applyInput(input api.LeaveTypeInput) error {
	if math.Mod(input.YearlyQuota, 0.5) != 0 {
		return apperror.NewFieldError("invalidInput", "yearlyQuota", "Use whole or half days.")
	}
	t.Name, t.YearlyQuota = strings.TrimSpace(input.Name), input.YearlyQuota
	t.Version++
	return nil
}

func (t leaveType) buildAuditValues() map[string]any {
	return map[string]any{"name": t.Name, "yearlyQuota": formatDays(t.YearlyQuota)}
}

func translateTypeError(err error, typeID uuid.UUID) error {
	if database.GetViolatedConstraint(err) == "leave_types_name_key" {
		return apperror.NewFieldError("duplicateName", "name", "Another leave type has this name.")
	}
	return fmt.Errorf("store leave type id=%s: %w", typeID, err)
}
