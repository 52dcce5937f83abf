package imports

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/sitetime"
)

type importJob struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	Kind        api.ImportKind
	FileName    string
	UserName    string
	Total       int
	Skipped     int
	Failed      int
	Rows        database.JSONRows[importRow]          `gorm:"type:json"`
	SkippedRows database.JSONRows[int]                `gorm:"type:json"`
	Errors      database.JSONRows[api.ImportRowError] `gorm:"type:json"`
	CreatedAt   time.Time
	CommittedAt *time.Time
}

type importRow struct {
	api.ImportRow
	// CellError is the message for a fault in the file itself, which no later check can clear.
	CellError string `json:"cellError,omitempty"`
}

func (j importJob) isCommitted() bool {
	return j.CommittedAt != nil
}

func (j importJob) countValidRows() int {
	return j.Total - j.Skipped - j.Failed
}

func (j importJob) toAPI(location *time.Location) api.ImportJob {
	result := api.ImportJob{
		ID:          j.ID,
		Kind:        j.Kind,
		FileName:    j.FileName,
		UserName:    j.UserName,
		Total:       j.Total,
		Skipped:     j.Skipped,
		Failed:      j.Failed,
		Errors:      j.Errors,
		SkippedRows: j.SkippedRows,
		CommittedAt: sitetime.ConvertOptional(j.CommittedAt, location),
	}
	if j.isCommitted() {
		result.State, result.Imported = api.ImportStateCommitted, j.countValidRows()
	} else {
		result.State, result.Ready = api.ImportStatePreviewed, j.countValidRows()
	}
	return result
}

func (j importJob) toAPIWithRows(location *time.Location) api.ImportJob {
	rows := make([]api.ImportRow, len(j.Rows))
	for index, row := range j.Rows {
		rows[index] = row.ImportRow
	}
	result := j.toAPI(location)
	result.Rows = &rows
	return result
}

func (j importJob) toSummary(location *time.Location) api.ImportSummary {
	return api.ImportSummary{
		ID:          j.ID,
		Kind:        j.Kind,
		FileName:    j.FileName,
		UserName:    j.UserName,
		Imported:    j.countValidRows(),
		Skipped:     j.Skipped,
		Failed:      j.Failed,
		CommittedAt: j.CommittedAt.In(location),
	}
}
