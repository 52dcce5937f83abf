package imports

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
)

// GetImport returns an import with its rows.
func (s *Service) GetImport(ctx context.Context, admin identity.User, jobID uuid.UUID) (api.ImportJob, error) {
	job, err := loadJob(s.DB.WithContext(ctx), admin.OrgID, jobID)
	return job.toAPIWithRows(admin.OrgLocation), err
}

// ListImports returns one page of committed imports, newest first.
func (s *Service) ListImports(ctx context.Context, admin identity.User, params api.ListImportsParams) (api.ImportSummaryList, error) {
	var list api.ImportSummaryList
	page, err := pagination.ParseRequest[pagination.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	query := s.DB.WithContext(ctx).Omit("rows", "skipped_rows", "errors").
		Where("org_id = ? AND committed_at IS NOT NULL", admin.OrgID).Order("committed_at DESC, id DESC").Limit(page.QueryLimit())
	if page.After != nil {
		query = query.Where("(committed_at, id) < (?, ?)", page.After.At, page.After.ID)
	}
	var jobs []importJob
	if err := query.Find(&jobs).Error; err != nil {
		return list, fmt.Errorf("list imports org_id=%s: %w", admin.OrgID, err)
	}
	jobs, list.NextCursor, err = pagination.TrimPage(page, jobs, func(job importJob) pagination.TimeKey {
		return pagination.TimeKey{At: *job.CommittedAt, ID: job.ID}
	})
	for _, job := range jobs {
		list.Items = append(list.Items, job.toSummary(admin.OrgLocation))
	}
	return list, err
}
