package rollcall

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"strings"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/csvexport"
	"lintel/server/internal/platform/identity"
)

// noLimit is GORM's value for a query without LIMIT.
const noLimit = -1

var (
	//go:embed printout.html
	printoutSource   string
	printoutTemplate = template.Must(template.New("printout").Parse(printoutSource))

	columnTitles = []string{"Name", "Status", "Type", "Host", "Phone", "Last door", "Last seen", "Marked safe", "Marked by"}

	labelsByStatus = map[api.OccupantStatus]string{
		api.OccupantStatusReentered: "Went back in",
		api.OccupantStatusMissing:   "Missing",
		api.OccupantStatusStale:     "Not seen for 24 hours",
		api.OccupantStatusLeft:      "Swiped out",
		api.OccupantStatusSafe:      "Safe",
	}
)

// reportTable is a whole report as text, in site time.
type reportTable struct {
	api.RollCall
	Title        string
	ColumnTitles []string
	Rows         [][]string
}

// ExportRollCall returns the report of an ended roll call as CSV.
func (s *Service) ExportRollCall(ctx context.Context, user identity.User, aliasID uuid.UUID) ([]byte, error) {
	table, err := s.buildReportTable(ctx, user, aliasID)
	if err != nil {
		return nil, err
	}
	var content bytes.Buffer
	writer := csvexport.NewWriter(&content)
	for _, cells := range append([][]string{table.ColumnTitles}, table.Rows...) {
		if err := writer.WriteRow(cells...); err != nil {
			return nil, fmt.Errorf("write CSV roll_call_id=%s: %w", table.ID, err)
		}
	}
	err = writer.Flush()
	return content.Bytes(), err
}

// GetRollCallPrintout returns the report of an ended roll call as an HTML document.
func (s *Service) GetRollCallPrintout(ctx context.Context, user identity.User, aliasID uuid.UUID) (api.RollCallPrintout, error) {
	table, err := s.buildReportTable(ctx, user, aliasID)
	if err != nil {
		return api.RollCallPrintout{}, err
	}
	var document strings.Builder
	if err := printoutTemplate.Execute(&document, table); err != nil {
		return api.RollCallPrintout{}, fmt.Errorf("render printout roll_call_id=%s: %w", table.ID, err)
	}
	return api.RollCallPrintout{HTML: document.String()}, nil
}

func (s *Service) buildReportTable(ctx context.Context, user identity.User, aliasID uuid.UUID) (reportTable, error) {
	row, err := s.requireEnded(ctx, user, aliasID)
	if err != nil {
		return reportTable{}, err
	}
	entries, err := s.listEntries(ctx, user, row, nil, noLimit)
	table := reportTable{RollCall: row.toAPI(user), Title: row.getTitle(), ColumnTitles: columnTitles}
	for _, entry := range entries {
		occupantType := "Employee"
		if entry.HostName != nil {
			occupantType = "Visitor"
		}
		table.Rows = append(table.Rows, []string{
			entry.FullName, labelsByStatus[entry.Status], occupantType, formatText(entry.HostName), formatText(entry.Phone),
			formatText(entry.LastDoorName), formatTime(entry.LastAt), formatTime(entry.MarkedAt), formatText(entry.MarkedByName),
		})
	}
	return table, err
}

func formatText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}

func formatTime(at *time.Time) string {
	if at == nil {
		return ""
	}
	return at.Format(time.DateTime)
}
