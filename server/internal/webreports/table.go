package webreports

import (
	"context"
	"slices"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/reports"
)

const siteHeader = "Site"

// reportPage is a report with its rows converted to table cells.
type reportPage struct {
	kind     api.ReportKind
	title    string
	tabKind  api.ReportKind
	tabLabel string

	readTable   func(context.Context, *reports.Service, identity.User, pageFilter, *string) (table, error)
	startExport func(context.Context, *reports.Service, identity.User, reports.Filter) (reports.Export, error)
}

// columnStyle is a CSS class.
type columnStyle string

const (
	// titleColumn heads a row's card on a narrow screen, with tagColumn beside it.
	titleColumn  columnStyle = "title"
	tagColumn    columnStyle = "status"
	textColumn   columnStyle = "text"
	timeColumn   columnStyle = "time"
	numberColumn columnStyle = "number"
)

type column[Row any] struct {
	header  string
	style   columnStyle
	getCell func(Row) cell
}

type header struct {
	Label string
	Style columnStyle
}

type cell struct {
	Text   string
	Detail string
	// Tone makes Text a tag.
	Tone api.ReportTone
}

type table struct {
	Headers []header
	Rows    [][]cell
	// Summary is nil after the first page.
	Summary    *api.ReportSummary
	nextCursor *string
}

func newReportPage[Row any](report reports.Report[Row], tabKind api.ReportKind, tabLabel string, columns []column[Row]) reportPage {
	readTable := func(ctx context.Context, service *reports.Service, user identity.User, filter pageFilter, cursor *string) (table, error) {
		page, err := report.ReadPage(ctx, service, user, filter.Filter, &filter.PageSize, cursor)
		if err != nil {
			return table{}, err
		}
		hasOneSite := filter.SiteID != nil || len(user.Sites) == 1
		return buildTable(page, slices.DeleteFunc(slices.Clone(columns), func(column column[Row]) bool {
			return hasOneSite && column.header == siteHeader
		})), nil
	}
	return reportPage{
		kind: report.Kind, title: report.Title, tabKind: tabKind, tabLabel: tabLabel,
		readTable: readTable, startExport: report.StartExport,
	}
}

func buildTable[Row any](page reports.Page[Row], columns []column[Row]) table {
	result := table{Summary: page.Summary, nextCursor: page.NextCursor}
	for _, column := range columns {
		result.Headers = append(result.Headers, header{Label: column.header, Style: column.style})
	}
	for _, item := range page.Items {
		cells := make([]cell, len(columns))
		for index, column := range columns {
			cells[index] = column.getCell(item)
		}
		result.Rows = append(result.Rows, cells)
	}
	return result
}
