package webreports

import (
	"cmp"
	"fmt"
	"html/template"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/wording"
	"lintel/server/internal/reports"
)

const (
	dateLayout         = "Mon 2 Jan"
	dateWithYearLayout = "2 Jan 2006"
	timeOfDayLayout    = "15:04"
)

var templateFunctions = template.FuncMap{
	"formatNumber":             wording.FormatNumber,
	"formatCount":              wording.FormatCount,
	"formatFigure":             formatFigure,
	"formatDateRange":          formatDateRange,
	"describePendingApprovals": describePendingApprovals,
	"layOutChart":              layOutChart,
	"layOutSites":              layOutSites,
}

func formatDecimal(value float64) string {
	return message.NewPrinter(language.English).Sprint(number.Decimal(value))
}

func formatSeconds(totalSeconds int) string {
	minutes, seconds := totalSeconds/60, totalSeconds%60
	switch {
	case minutes == 0:
		return fmt.Sprintf("%ds", seconds)
	case seconds == 0 || minutes >= 60:
		return wording.FormatMinutes(minutes)
	default:
		return fmt.Sprintf("%dm %ds", minutes, seconds)
	}
}

func formatFigure(figure api.ReportFigure) string {
	switch {
	case figure.Value == nil:
		return "–"
	case figure.Unit == api.ReportUnitMinutes:
		return wording.FormatMinutes(int(*figure.Value))
	case figure.Unit == api.ReportUnitSeconds:
		return formatSeconds(int(*figure.Value))
	default:
		return formatDecimal(*figure.Value)
	}
}

func formatDateRange(from, to time.Time) string {
	switch {
	case from.Equal(to):
		return to.Format(dateWithYearLayout)
	case from.Year() == to.Year():
		return from.Format("2 Jan") + " – " + to.Format(dateWithYearLayout)
	default:
		return from.Format(dateWithYearLayout) + " – " + to.Format(dateWithYearLayout)
	}
}

// describePendingApprovals returns "" when nothing is pending.
func describePendingApprovals(items api.ReportOpenItems) string {
	var parts []string
	addPart := func(count int, singular, plural string) {
		if count > 0 {
			parts = append(parts, wording.FormatCount(count, singular, plural))
		}
	}
	addPart(items.PendingLeaveCount, "leave request", "leave requests")
	addPart(items.PendingOvertimeCount, "day of overtime", "days of overtime")
	addPart(items.PendingCorrectionCount, "correction", "corrections")
	return wording.FormatList(parts)
}

func (c cell) withDetail(detail string) cell {
	c.Detail = detail
	return c
}

func newTagCell[Enum ~string](value Enum, labels reports.Labels[Enum], tones map[Enum]api.ReportTone) cell {
	return cell{Text: labels.Format(value), Tone: cmp.Or(tones[value], api.ReportToneNeutral)}
}

// newDaysCell and newMinutesCell leave a zero empty, so that the other figures stand out.
func newDaysCell[Days int | float64](days Days) cell {
	if days == 0 {
		return cell{}
	}
	return cell{Text: formatDecimal(float64(days))}
}

func newMinutesCell(minutes int) cell {
	if minutes == 0 {
		return cell{}
	}
	return cell{Text: wording.FormatMinutes(minutes)}
}

func newSecondsCell(seconds *int) cell {
	if seconds == nil {
		return cell{}
	}
	return cell{Text: formatSeconds(*seconds)}
}

func newTimeOfDayCell(instant *time.Time) cell {
	if instant == nil {
		return cell{}
	}
	return cell{Text: instant.Format(timeOfDayLayout)}
}

func newTimestampCell(instant *time.Time) cell {
	if instant == nil {
		return cell{}
	}
	return newTimeOfDayCell(instant).withDetail(instant.Format(dateLayout))
}
