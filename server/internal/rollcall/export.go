package rollcall

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/csvexport"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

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

// reportTable is a whole report, in site time.
type reportTable struct {
	api.RollCall
	Title        string
	ColumnTitles []string
	Entries      []reportEntry
}

// ExportRollCall returns the report of an ended roll call as CSV.
func (s *Service) ExportRollCall(ctx context.Context, user identity.User, aliasID uuid.UUID) ([]byte, error) {
	table, err := s.buildReportTable(ctx, user, aliasID)
	if err != nil {
		return nil, err
	}
	var content bytes.Buffer
	writer, err := csvexport.NewWriter(&content, table.ColumnTitles...)
	if err != nil {
		return nil, err
	}
	location := user.GetSiteLocation(table.SiteID)
	for _, entry := range table.Entries {
		err := writer.WriteRow(
			csvexport.Text(entry.FullName), csvexport.Text(entry.GetStatusLabel()), csvexport.Text(entry.GetTypeLabel()),
			csvexport.OptionalText(entry.HostName), csvexport.OptionalText(entry.Phone),
			csvexport.OptionalText(entry.LastDoorName), csvexport.Timestamp(entry.LastAt, location),
			csvexport.Timestamp(entry.MarkedAt, location), csvexport.OptionalText(entry.MarkedByName))
		if err != nil {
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
	entries, err := s.listEntries(ctx, user, row, nil, database.NoLimit)
	return reportTable{
		RollCall: row.toAPI(user), Title: row.getTitle(), ColumnTitles: columnTitles, Entries: entries,
	}, err
}

// GetStatusLabel is exported for the template.
func (e reportEntry) GetStatusLabel() string {
	return labelsByStatus[e.Status]
}

// GetTypeLabel is exported for the template.
func (e reportEntry) GetTypeLabel() string {
	if e.HostName != nil {
		return "Visitor"
	}
	return "Employee"
}
