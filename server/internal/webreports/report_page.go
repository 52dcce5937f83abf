package webreports

import (
	"net/url"
	"slices"
	"time"

	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/api"
	"lintel/server/internal/applink"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/reports"
)

type option struct {
	Value      string
	Label      string
	IsSelected bool
}

// reportView is the data of report.html. With a FilterError it has only the filter form.
type reportView struct {
	layout
	Kind        api.ReportKind
	Filter      pageFilter
	SiteName    string
	ReadAt      time.Time
	Presets     []link
	Sites       []option
	Statuses    []option
	Variants    []link
	FilterError string

	ExportURL         string
	IncompleteDaysURL string
	ApprovalsURL      string
	Table             table
	Pager             pager
}

func listReadableTabs(user identity.User) []reportPage {
	return slices.DeleteFunc(slices.Clone(reportPages), func(report reportPage) bool {
		return report.kind != report.tabKind || !reports.CanRead(user, report.kind)
	})
}

func (p *pages) buildTabs(user identity.User, currentKind api.ReportKind, query url.Values) []link {
	var tabs []link
	for _, report := range listReadableTabs(user) {
		tabs = append(tabs, link{Label: report.tabLabel, URL: p.buildPath(string(report.kind), query), IsCurrent: report.kind == currentKind})
	}
	return tabs
}

func (p *pages) redirectToFirstReport(c *fiber.Ctx) error {
	tabs := p.buildTabs(getViewer(c).User, "", nil)
	if len(tabs) == 0 {
		return errNoReports
	}
	return c.Redirect(tabs[0].URL, fiber.StatusSeeOther)
}

func (p *pages) newReportHandler(report reportPage) fiber.Handler {
	return func(c *fiber.Ctx) error {
		user, position := getViewer(c).User, parsePagePosition(c)
		if !reports.CanRead(user, report.kind) {
			return apperror.NewForbidden()
		}
		filter, err := parseFilter(c, report.kind, user, p.Clock.Now())
		view := p.buildReportView(c, report, filter)
		if err == nil {
			view.Table, err = report.readTable(c.UserContext(), p.reports, user, filter, position.getCursor())
		}
		if apperror.HasKind(err, apperror.KindInvalid) {
			status, body := p.describeError(err)
			view.FilterError = body.Message
			return renderPage(c.Status(status), "report.html", view)
		}
		if err != nil {
			return err
		}
		view.Pager = p.buildPager(report.kind, filter, position, view.Table)
		return renderPage(c, "report.html", view)
	}
}

func (p *pages) newExportHandler(report reportPage) fiber.Handler {
	return func(c *fiber.Ctx) error {
		user := getViewer(c).User
		filter, err := parseFilter(c, report.kind, user, p.Clock.Now())
		if err != nil {
			return err
		}
		export, err := report.startExport(c.UserContext(), p.reports, user, filter.Filter)
		if err != nil {
			return err
		}
		return export.Send(c)
	}
}

func (p *pages) buildReportView(c *fiber.Ctx, report reportPage, filter pageFilter) reportView {
	user, sharedQuery := getViewer(c).User, filter.withStatus(nil).encodeQuery()
	view := reportView{
		layout:    p.buildLayout(c, report.title),
		Kind:      report.kind,
		Filter:    filter,
		ReadAt:    p.Clock.Now().In(filter.getLocation(user)),
		Sites:     listSiteOptions(user, filter),
		ExportURL: p.buildPath(string(report.kind)+".csv", filter.encodeQuery()),
	}
	view.Tabs = p.buildTabs(user, report.tabKind, sharedQuery)
	view.Presets = p.buildPresetLinks(report.kind, filter, sitetime.GetDate(view.ReadAt, view.ReadAt.Location()))
	if index := slices.IndexFunc(view.Sites, func(site option) bool { return site.IsSelected }); index >= 0 {
		view.SiteName = view.Sites[index].Label
	}
	if report.tabKind == api.ReportKindAttendance {
		isByDay := report.kind == api.ReportKindAttendanceDays
		view.Variants = []link{
			{Label: "By person", URL: p.buildPath(string(api.ReportKindAttendance), sharedQuery), IsCurrent: !isByDay},
			{Label: "Day by day", URL: p.buildPath(string(api.ReportKindAttendanceDays), sharedQuery), IsCurrent: isByDay},
		}
		view.IncompleteDaysURL = p.buildPath(string(api.ReportKindAttendanceDays),
			filter.withStatus(new(api.AttendanceStatusIncomplete)).encodeQuery())
		view.ApprovalsURL = applink.BuildURL(p.serverPath, "approvals")
		if isByDay {
			view.Statuses = listStatusOptions(filter)
		}
	}
	return view
}

func (p *pages) buildPresetLinks(kind api.ReportKind, filter pageFilter, today time.Time) []link {
	presets := listDatePresets(today)
	currentIndex := slices.IndexFunc(presets, func(preset datePreset) bool {
		return preset.from.Equal(filter.From) && preset.to.Equal(filter.To)
	})
	links := make([]link, len(presets))
	for index, preset := range presets {
		filter.From, filter.To = preset.from, preset.to
		links[index] = link{Label: preset.label, URL: p.buildPath(string(kind), filter.encodeQuery()), IsCurrent: index == currentIndex}
	}
	return links
}

// listSiteOptions includes deleted sites, whose history stays readable.
func listSiteOptions(user identity.User, filter pageFilter) []option {
	if len(user.Sites) == 1 {
		return []option{{Label: user.Sites[0].Name, IsSelected: true}}
	}
	options := []option{{Label: "All sites", IsSelected: filter.SiteID == nil}}
	for _, site := range user.Sites {
		label := site.Name
		if site.IsDeleted {
			label += " (deleted)"
		}
		options = append(options, option{Value: site.ID.String(), Label: label, IsSelected: filter.SiteID != nil && *filter.SiteID == site.ID})
	}
	return options
}

func listStatusOptions(filter pageFilter) []option {
	options := []option{{Label: "Any status", IsSelected: filter.Status == nil}}
	for _, status := range []api.AttendanceStatus{
		api.AttendanceStatusPresent, api.AttendanceStatusIncomplete, api.AttendanceStatusAbsent,
		api.AttendanceStatusLeave, api.AttendanceStatusWeekOff, api.AttendanceStatusHoliday,
	} {
		options = append(options, option{
			Value: string(status), Label: reports.AttendanceStatusLabels.Format(status),
			IsSelected: filter.Status != nil && *filter.Status == status,
		})
	}
	return options
}
