package reports

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
)

// measure is a SQL aggregate over a summary's facts.
type measure struct {
	key       string
	label     string
	aggregate string
	// unit defaults to a count.
	unit api.ReportUnit
	// tone is required of a chart series.
	tone api.ReportTone
}

// summaryDefinition computes the same measures for the whole selection, each site and each bar.
type summaryDefinition struct {
	chartSubject string
	figures      []measure
	series       []measure
}

// summaryGroup is one site's values, one bar's, or the totals when it has neither.
type summaryGroup struct {
	SiteID       *uuid.UUID
	BarIndex     *int
	FigureValues []*float64 `gorm:"serializer:json"`
	SeriesValues []float64  `gorm:"serializer:json"`
}

// summarise aggregates facts, which has the columns site_id and bar_index.
func (d summaryDefinition) summarise(db *gorm.DB, selection selection, axis chartAxis, facts *gorm.DB) (api.ReportSummary, error) {
	var groups []summaryGroup
	// The outer join gives a site without facts its figures too.
	err := db.Raw(fmt.Sprintf(`
		WITH facts AS MATERIALIZED (?)
		SELECT site_id, bar_index, json_build_array(%s) AS figure_values, json_build_array(%s) AS series_values
		FROM unnest(?::uuid[]) site (site_id) LEFT JOIN facts USING (site_id)
		GROUP BY GROUPING SETS ((), (site_id), (bar_index))
		HAVING GROUPING(bar_index) = 1 OR bar_index IS NOT NULL`, joinAggregates(d.figures), joinAggregates(d.series)),
		facts, database.NewArray(selection.siteIDs)).Scan(&groups).Error
	if err != nil {
		return api.ReportSummary{}, fmt.Errorf("summarise: %w", err)
	}

	summary := api.ReportSummary{Chart: d.buildEmptyChart(axis)}
	var siteGroups []summaryGroup
	for _, group := range groups {
		switch {
		case group.SiteID != nil:
			siteGroups = append(siteGroups, group)
		case group.BarIndex != nil:
			summary.Chart.Bars[*group.BarIndex].Values = group.SeriesValues
		default:
			summary.Figures = d.buildFigures(group)
		}
	}
	summary.Sites = d.compareSites(selection, siteGroups)
	return summary, nil
}

func joinAggregates(measures []measure) string {
	aggregates := make([]string, len(measures))
	for index, measure := range measures {
		aggregates[index] = measure.aggregate
	}
	return strings.Join(aggregates, ", ")
}

func buildSum(expression string) string {
	return fmt.Sprintf("coalesce(sum(%s), 0)", expression)
}

func buildCount(condition string) string {
	return fmt.Sprintf("count(*) FILTER (WHERE %s)", condition)
}

func (d summaryDefinition) buildEmptyChart(axis chartAxis) api.ReportChart {
	chart := api.ReportChart{Title: d.chartSubject + " by " + axis.unitName}
	for _, series := range d.series {
		chart.Series = append(chart.Series, api.ReportSeries{Label: series.label, Tone: series.tone})
	}
	for _, period := range axis.periods {
		chart.Bars = append(chart.Bars, api.ReportBar{Label: period.label, Values: make([]float64, len(d.series))})
	}
	return chart
}

func (d summaryDefinition) buildFigures(group summaryGroup) []api.ReportFigure {
	figures := make([]api.ReportFigure, len(d.figures))
	for index, measure := range d.figures {
		value := group.FigureValues[index]
		figures[index] = api.ReportFigure{
			Key: measure.key, Label: measure.label, Unit: cmp.Or(measure.unit, api.ReportUnitCount), Value: value,
		}
		if measure.tone != "" && value != nil && *value > 0 {
			figures[index].Tone = &measure.tone
		}
	}
	return figures
}

// compareSites returns the sites by name. It leaves out a deleted site with nothing on these dates.
func (d summaryDefinition) compareSites(selection selection, groups []summaryGroup) []api.ReportSiteFigures {
	var sites []api.ReportSiteFigures
	for _, group := range groups {
		if site := selection.getSite(*group.SiteID); !site.IsDeleted || slices.Max(group.SeriesValues) > 0 {
			sites = append(sites, api.ReportSiteFigures{
				SiteID: site.ID, SiteName: site.Name, Figures: d.buildFigures(group), Values: group.SeriesValues,
			})
		}
	}
	if !selection.isEnterprise || len(sites) < 2 {
		return nil
	}
	slices.SortFunc(sites, func(a, b api.ReportSiteFigures) int {
		return strings.Compare(strings.ToLower(a.SiteName), strings.ToLower(b.SiteName))
	})
	return sites
}
