package imports

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/organisations"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

const previewLifetime = 24 * time.Hour

// Service previews and commits files of people and credentials.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

type auditSnapshot struct {
	Kind     api.ImportKind `json:"kind"`
	Imported int            `json:"imported"`
	Skipped  int            `json:"skipped"`
	Failed   int            `json:"failed"`
}

// PreviewImport checks upload and stores its rows for a later commit.
func (s *Service) PreviewImport(ctx context.Context, admin identity.User, upload Upload) (api.ImportJob, error) {
	rows, err := parseRows(upload)
	if err != nil {
		return api.ImportJob{}, err
	}
	job := importJob{
		ID:        database.NewID(),
		OrgID:     admin.OrgID,
		Kind:      upload.Kind,
		FileName:  upload.FileName,
		UserName:  admin.DisplayName,
		Rows:      rows,
		CreatedAt: s.Clock.Now(),
	}
	if _, err := s.checkRows(ctx, admin, &job, nil); err != nil {
		return api.ImportJob{}, err
	}
	if err := s.DB.WithContext(ctx).Create(&job).Error; err != nil {
		return api.ImportJob{}, fmt.Errorf("insert import row_count=%d: %w", len(rows), err)
	}
	return job.toAPIWithRows(admin.OrgLocation), nil
}

// CheckImport returns what CommitImport would do now, and changes nothing.
func (s *Service) CheckImport(ctx context.Context, admin identity.User, jobID uuid.UUID, excludedRows []int) (api.ImportJob, error) {
	job, err := loadJob(s.DB.WithContext(ctx), admin.OrgID, jobID)
	if err == nil && !job.isCommitted() {
		_, err = s.checkRows(ctx, admin, &job, excludedRows)
	}
	return job.toAPI(admin.OrgLocation), err
}

// CommitImport stores the rows that are valid now. For a committed import it returns the first result.
func (s *Service) CommitImport(ctx context.Context, admin identity.User, jobID uuid.UUID, excludedRows []int) (api.ImportJob, error) {
	var job importJob
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// The lock makes each import see the rows of the one before it.
		_, err := organisations.NewService(s.Dependencies).LockOrganisation(ctx, admin.OrgID)
		if err != nil {
			return err
		}
		job, err = loadJob(s.DB.WithContext(ctx).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), admin.OrgID, jobID)
		if err != nil || job.isCommitted() {
			return err
		}
		batch, err := s.checkRows(ctx, admin, &job, excludedRows)
		if err != nil {
			return err
		}
		if err := batch.insertRows(ctx); err != nil {
			return err
		}
		return s.recordCommit(ctx, admin, &job)
	})
	return job.toAPI(admin.OrgLocation), err
}

func (s *Service) recordCommit(ctx context.Context, admin identity.User, job *importJob) error {
	job.CommittedAt, job.UserName = new(s.Clock.Now()), admin.DisplayName
	err := s.DB.WithContext(ctx).Select("committed_at", "user_name", "skipped", "failed", "skipped_rows", "errors").Updates(job).Error
	if err != nil {
		return fmt.Errorf("update import_id=%s: %w", job.ID, err)
	}
	s.Hub.Publish(ctx, live.Update{OrgID: admin.OrgID, Topic: api.LiveTopicImports})
	return audit.NewService(s.Dependencies).RecordChanges(ctx, admin, audit.Change{
		Action:     "completed",
		EntityType: "import",
		EntityID:   job.ID,
		EntityName: job.FileName,
		After:      auditSnapshot{Kind: job.Kind, Imported: job.countValidRows(), Skipped: job.Skipped, Failed: job.Failed},
	})
}

// DeleteAbandonedPreviews deletes the previews that were not committed within previewLifetime.
func (s *Service) DeleteAbandonedPreviews(ctx context.Context) error {
	cutoff := s.Clock.Now().Add(-previewLifetime)
	if err := s.DB.WithContext(ctx).Delete(&importJob{}, "committed_at IS NULL AND created_at < ?", cutoff).Error; err != nil {
		return fmt.Errorf("delete abandoned previews: %w", err)
	}
	return nil
}

func loadJob(query *gorm.DB, orgID, jobID uuid.UUID) (importJob, error) {
	var job importJob
	err := query.Take(&job, "id = ? AND org_id = ?", jobID, orgID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return job, apperror.New(apperror.KindNotFound, "notFound",
			"We couldn't find that import. A preview is kept for 24 hours, so check the file again.")
	}
	if err != nil {
		return job, fmt.Errorf("load import_id=%s: %w", jobID, err)
	}
	return job, nil
}
