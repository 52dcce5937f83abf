package imports

import (
	"context"
	"io"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/csvexport"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

// WriteErrorList writes the failed rows under the template's headers, so that the corrected file
// can be imported.
func (s *Service) WriteErrorList(ctx context.Context, admin identity.User, jobID uuid.UUID, output io.Writer) error {
	job, err := loadJob(s.DB.WithContext(ctx), admin.OrgID, jobID)
	if err != nil {
		return err
	}
	valuesByRowNumber := map[int]api.ImportTextByField{}
	for _, row := range job.Rows {
		valuesByRowNumber[row.Row] = row.Values
	}
	writer, err := csvexport.NewWriter(output, append([]string{"Row", "Error"}, listLabels(job.Kind)...)...)
	if err != nil {
		return err
	}
	for _, rowError := range job.Errors {
		cells := []csvexport.Cell{csvexport.Integer(rowError.Row), csvexport.Text(rowError.Message)}
		for _, field := range listFields(job.Kind) {
			cells = append(cells, csvexport.Text(valuesByRowNumber[rowError.Row][field]))
		}
		if err := writer.WriteRow(cells...); err != nil {
			return err
		}
	}
	return writer.Flush()
}

func writeTemplate(kind api.ImportKind, output io.Writer) error {
	if !kind.Valid() {
		return apperror.NewNotFound("template")
	}
	writer, err := csvexport.NewWriter(output, listLabels(kind)...)
	if err != nil {
		return err
	}
	return writer.Flush()
}

func listLabels(kind api.ImportKind) (labels []string) {
	for _, field := range listFields(kind) {
		labels = append(labels, getLabel(field))
	}
	return labels
}
