package reports

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/csvexport"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

const exportBatchSize = 5000

// Export is a CSV file that is being written. Its receiver must send it.
type Export struct {
	fileName string
	body     io.ReadCloser
}

// StartExport audits the export, and returns once its first bytes are ready.
func (r Report[Row]) StartExport(ctx context.Context, s *Service, user identity.User, filter Filter) (Export, error) {
	selection, err := s.resolveFilter(ctx, user, r.Kind, filter)
	if err != nil {
		return Export{}, err
	}
	body, err := s.startStream(ctx, func(db *gorm.DB, output io.Writer) error { return r.writeCSV(db, selection, output) })
	if err != nil {
		return Export{}, fmt.Errorf("export report kind=%s org_id=%s: %w", r.Kind, user.OrgID, err)
	}
	if err := s.auditExport(ctx, r.Title, selection); err != nil {
		return Export{}, errors.Join(err, body.Close())
	}
	fileName := fmt.Sprintf("lintel-%s-%s-to-%s.csv", r.Kind, filter.From.Format(time.DateOnly), filter.To.Format(time.DateOnly))
	return Export{fileName: fileName, body: body}, nil
}

func (r Report[Row]) writeCSV(db *gorm.DB, selection selection, output io.Writer) error {
	columns, err := r.listColumns(db, selection)
	if err != nil {
		return err
	}
	writer, err := csvexport.NewWriter(output, listHeaders(columns)...)
	if err != nil {
		return err
	}
	cells := make([]csvexport.Cell, len(columns))
	var after *sortKey
	for {
		batch, err := r.findRows(db, selection, after, exportBatchSize)
		if err != nil {
			return err
		}
		for _, keyed := range batch {
			for index, column := range columns {
				cells[index] = column.getCell(keyed.row)
			}
			if err := writer.WriteRow(cells...); err != nil {
				return err
			}
		}
		if len(batch) < exportBatchSize {
			return writer.Flush()
		}
		after = &batch[len(batch)-1].key
	}
}

func (s *Service) auditExport(ctx context.Context, title string, selection selection) error {
	details := struct {
		From   string                `json:"from"`
		To     string                `json:"to"`
		Site   string                `json:"site"`
		Status *api.AttendanceStatus `json:"status,omitempty"`
	}{selection.From.Format(time.DateOnly), selection.To.Format(time.DateOnly), "All their sites", selection.Status}
	if selection.SiteID != nil {
		details.Site = selection.getSite(*selection.SiteID).Name
	}
	return audit.NewService(s.Dependencies).RecordChanges(ctx, selection.user, audit.Change{
		Action: "exported", EntityType: "report", EntityID: database.NewID(), EntityName: title,
		SiteID: selection.SiteID, After: details,
	})
}
