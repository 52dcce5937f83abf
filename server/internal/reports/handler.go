package reports

import (
	"context"

	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/api"
	"lintel/server/internal/csvexport"
	"lintel/server/internal/platform/identity"
)

// Handler serves this package's operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler on service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) GetAttendanceReport(ctx context.Context, request api.GetAttendanceReportRequestObject) (api.GetAttendanceReportResponseObject, error) {
	user, params := identity.GetUser(ctx), request.Params
	filter := Filter{From: params.From.Time, To: params.To.Time, SiteID: params.SiteID}
	if isCSV(params.Format) {
		export, err := Attendance.StartExport(ctx, h.service, user, filter)
		return csvResponse{export}, err
	}
	page, err := Attendance.ReadPage(ctx, h.service, user, filter, params.Limit, params.Cursor)
	return api.GetAttendanceReport200JSONResponse(page), err
}

func (h *Handler) GetAttendanceDayReport(ctx context.Context, request api.GetAttendanceDayReportRequestObject) (api.GetAttendanceDayReportResponseObject, error) {
	user, params := identity.GetUser(ctx), request.Params
	filter := Filter{From: params.From.Time, To: params.To.Time, SiteID: params.SiteID, Status: params.Status}
	if isCSV(params.Format) {
		export, err := AttendanceDays.StartExport(ctx, h.service, user, filter)
		return csvResponse{export}, err
	}
	page, err := AttendanceDays.ReadPage(ctx, h.service, user, filter, params.Limit, params.Cursor)
	return api.GetAttendanceDayReport200JSONResponse(page), err
}

func (h *Handler) GetDoorEventReport(ctx context.Context, request api.GetDoorEventReportRequestObject) (api.GetDoorEventReportResponseObject, error) {
	user, params := identity.GetUser(ctx), request.Params
	filter := Filter{From: params.From.Time, To: params.To.Time, SiteID: params.SiteID}
	if isCSV(params.Format) {
		export, err := DoorEvents.StartExport(ctx, h.service, user, filter)
		return csvResponse{export}, err
	}
	page, err := DoorEvents.ReadPage(ctx, h.service, user, filter, params.Limit, params.Cursor)
	return api.GetDoorEventReport200JSONResponse(page), err
}

func (h *Handler) GetAlarmReport(ctx context.Context, request api.GetAlarmReportRequestObject) (api.GetAlarmReportResponseObject, error) {
	user, params := identity.GetUser(ctx), request.Params
	filter := Filter{From: params.From.Time, To: params.To.Time, SiteID: params.SiteID}
	if isCSV(params.Format) {
		export, err := Alarms.StartExport(ctx, h.service, user, filter)
		return csvResponse{export}, err
	}
	page, err := Alarms.ReadPage(ctx, h.service, user, filter, params.Limit, params.Cursor)
	return api.GetAlarmReport200JSONResponse(page), err
}

func (h *Handler) GetVisitorReport(ctx context.Context, request api.GetVisitorReportRequestObject) (api.GetVisitorReportResponseObject, error) {
	user, params := identity.GetUser(ctx), request.Params
	filter := Filter{From: params.From.Time, To: params.To.Time, SiteID: params.SiteID}
	if isCSV(params.Format) {
		export, err := Visitors.StartExport(ctx, h.service, user, filter)
		return csvResponse{export}, err
	}
	page, err := Visitors.ReadPage(ctx, h.service, user, filter, params.Limit, params.Cursor)
	return api.GetVisitorReport200JSONResponse(page), err
}

func isCSV(format *api.ReportFormat) bool {
	return format != nil && *format == api.ReportFormatCSV
}

// Send streams the file as c's response. After a read error, fasthttp closes the connection without
// the last chunk, so the client sees a failed download. Fiber's stream writer cannot report one.
func (e Export) Send(c *fiber.Ctx) error {
	c.Set(fiber.HeaderContentType, csvexport.ContentType)
	c.Set(fiber.HeaderContentDisposition, csvexport.FormatContentDisposition(e.fileName))
	return c.SendStream(resettingReader{ReadCloser: e.body, connection: c.Context().Conn()})
}

// csvResponse replaces the generated CSV responses, which read the whole body into memory.
type csvResponse struct {
	Export
}

func (r csvResponse) VisitGetAttendanceReportResponse(c *fiber.Ctx) error    { return r.Send(c) }
func (r csvResponse) VisitGetAttendanceDayReportResponse(c *fiber.Ctx) error { return r.Send(c) }
func (r csvResponse) VisitGetDoorEventReportResponse(c *fiber.Ctx) error     { return r.Send(c) }
func (r csvResponse) VisitGetAlarmReportResponse(c *fiber.Ctx) error         { return r.Send(c) }
func (r csvResponse) VisitGetVisitorReportResponse(c *fiber.Ctx) error       { return r.Send(c) }
