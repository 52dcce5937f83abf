package webreports

import (
	"fmt"
	"math"
	"strings"

	"lintel/server/internal/api"
)

const (
	maxAxisLabelCount = 6
	maxGridStepCount  = 4
	barWidthFraction  = 0.72
	maxBarWidth       = 0.08
)

// fraction is a share of a chart's width or height. Charts are laid out in percentages, so that they
// fill any width while their text keeps its size.
type fraction float64

func (f fraction) String() string {
	return fmt.Sprintf("%.2f%%", float64(f)*100)
}

// segment is one series' part of a stacked bar.
type segment struct {
	Start, Length fraction
	Tone          api.ReportTone
}

type chartBar struct {
	X, Width    fraction
	Description string
	Segments    []segment
}

type axisTick struct {
	Position fraction
	Label    string
}

type chartLayout struct {
	api.ReportChart
	Columns    []chartBar
	GridLines  []axisTick
	AxisLabels []axisTick
}

type siteLayout struct {
	api.ReportSiteFigures
	Segments []segment
}

// layOutChart returns nil for a chart with nothing to compare.
func layOutChart(chart api.ReportChart) *chartLayout {
	var maxTotal float64
	for _, bar := range chart.Bars {
		maxTotal = max(maxTotal, sumValues(bar.Values))
	}
	if maxTotal == 0 || len(chart.Bars) < 2 {
		return nil
	}

	layout := chartLayout{ReportChart: chart}
	gridStep := chooseGridStep(maxTotal)
	scale := math.Ceil(maxTotal/gridStep) * gridStep
	for value := 0.0; value <= scale; value += gridStep {
		layout.GridLines = append(layout.GridLines, axisTick{Position: fraction(1 - value/scale), Label: formatDecimal(value)})
	}
	slotWidth := 1 / fraction(len(chart.Bars))
	barWidth := min(slotWidth*barWidthFraction, maxBarWidth)
	labelInterval := (len(chart.Bars) + maxAxisLabelCount - 1) / maxAxisLabelCount
	for index, bar := range chart.Bars {
		centre := (fraction(index) + 0.5) * slotWidth
		layout.Columns = append(layout.Columns, chartBar{
			X: centre - barWidth/2, Width: barWidth,
			Description: describeBar(bar, chart.Series), Segments: stackSegments(bar.Values, chart.Series, scale),
		})
		if index%labelInterval == 0 {
			layout.AxisLabels = append(layout.AxisLabels, axisTick{Position: centre, Label: bar.Label})
		}
	}
	return &layout
}

// layOutSites gives each site a horizontal bar, on the scale of the largest.
func layOutSites(summary api.ReportSummary) []siteLayout {
	var maxTotal float64
	for _, site := range summary.Sites {
		maxTotal = max(maxTotal, sumValues(site.Values))
	}
	layouts := make([]siteLayout, len(summary.Sites))
	for index, site := range summary.Sites {
		layouts[index] = siteLayout{site, stackSegments(site.Values, summary.Chart.Series, maxTotal)}
	}
	return layouts
}

// chooseGridStep returns the smallest of 1, 2, 5, 10, 20… that covers maxValue in maxGridStepCount steps.
func chooseGridStep(maxValue float64) float64 {
	for magnitude := 1.0; ; magnitude *= 10 {
		for _, multiple := range []float64{1, 2, 5} {
			if step := multiple * magnitude; step*maxGridStepCount >= maxValue {
				return step
			}
		}
	}
}

func stackSegments(values []float64, series []api.ReportSeries, scale float64) []segment {
	var segments []segment
	var start fraction
	for index, value := range values {
		if value > 0 {
			length := fraction(value / scale)
			segments = append(segments, segment{Start: start, Length: length, Tone: series[index].Tone})
			start += length
		}
	}
	return segments
}

func describeBar(bar api.ReportBar, series []api.ReportSeries) string {
	parts := make([]string, len(series))
	for index, value := range bar.Values {
		parts[index] = series[index].Label + " " + formatDecimal(value)
	}
	return bar.Label + ": " + strings.Join(parts, ", ")
}

func sumValues(values []float64) float64 {
	var total float64
	for _, value := range values {
		total += value
	}
	return total
}
