package server

import (
	"lintel/server/internal/accesscheck"
	"lintel/server/internal/accessgroups"
	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/approvals"
	"lintel/server/internal/attendance"
	"lintel/server/internal/audit"
	"lintel/server/internal/auth"
	"lintel/server/internal/blocklist"
	"lintel/server/internal/corrections"
	"lintel/server/internal/credentials"
	"lintel/server/internal/devices"
	"lintel/server/internal/doorcontrol"
	"lintel/server/internal/doors"
	"lintel/server/internal/events"
	"lintel/server/internal/gateways"
	"lintel/server/internal/home"
	"lintel/server/internal/imports"
	"lintel/server/internal/ingest"
	"lintel/server/internal/leave"
	"lintel/server/internal/notifications"
	"lintel/server/internal/organisations"
	"lintel/server/internal/people"
	"lintel/server/internal/platform"
	"lintel/server/internal/registration"
	"lintel/server/internal/reports"
	"lintel/server/internal/rollcall"
	"lintel/server/internal/shifts"
	"lintel/server/internal/sites"
	"lintel/server/internal/users"
	"lintel/server/internal/visitors"
	"lintel/server/internal/webreports"
)

// The aliases give each embedded Handler its own field name.
type (
	accesscheckHandler   = accesscheck.Handler
	accessgroupsHandler  = accessgroups.Handler
	alarmsHandler        = alarms.Handler
	approvalsHandler     = approvals.Handler
	attendanceHandler    = attendance.Handler
	auditHandler         = audit.Handler
	authHandler          = auth.Handler
	blocklistHandler     = blocklist.Handler
	correctionsHandler   = corrections.Handler
	credentialsHandler   = credentials.Handler
	devicesHandler       = devices.Handler
	doorcontrolHandler   = doorcontrol.Handler
	doorsHandler         = doors.Handler
	eventsHandler        = events.Handler
	gatewaysHandler      = gateways.Handler
	homeHandler          = home.Handler
	importsHandler       = imports.Handler
	ingestHandler        = ingest.Handler
	leaveHandler         = leave.Handler
	notificationsHandler = notifications.Handler
	organisationsHandler = organisations.Handler
	peopleHandler        = people.Handler
	rollcallHandler      = rollcall.Handler
	registrationHandler  = registration.Handler
	reportsHandler       = reports.Handler
	shiftsHandler        = shifts.Handler
	sitesHandler         = sites.Handler
	usersHandler         = users.Handler
	visitorsHandler      = visitors.Handler
	webreportsHandler    = webreports.Handler
)

// handlers implements the whole API by embedding the handler of each feature.
type handlers struct {
	*healthHandler
	*accesscheckHandler
	*accessgroupsHandler
	*alarmsHandler
	*approvalsHandler
	*attendanceHandler
	*auditHandler
	*authHandler
	*blocklistHandler
	*correctionsHandler
	*credentialsHandler
	*devicesHandler
	*doorcontrolHandler
	*doorsHandler
	*eventsHandler
	*gatewaysHandler
	*homeHandler
	*importsHandler
	*ingestHandler
	*leaveHandler
	*notificationsHandler
	*organisationsHandler
	*peopleHandler
	*rollcallHandler
	*registrationHandler
	*reportsHandler
	*shiftsHandler
	*sitesHandler
	*usersHandler
	*visitorsHandler
	*webreportsHandler
}

func newHandlers(deps platform.Dependencies, reportService *reports.Service) api.StrictServerInterface {
	return handlers{
		&healthHandler{db: deps.DB},
		accesscheck.NewHandler(deps),
		accessgroups.NewHandler(deps),
		alarms.NewHandler(deps),
		approvals.NewHandler(deps),
		attendance.NewHandler(deps),
		audit.NewHandler(deps),
		auth.NewHandler(deps),
		blocklist.NewHandler(deps),
		corrections.NewHandler(deps),
		credentials.NewHandler(deps),
		devices.NewHandler(deps),
		doorcontrol.NewHandler(deps),
		doors.NewHandler(deps),
		events.NewHandler(deps),
		gateways.NewHandler(deps),
		home.NewHandler(deps),
		imports.NewHandler(deps),
		ingest.NewHandler(deps),
		leave.NewHandler(deps),
		notifications.NewHandler(deps),
		organisations.NewHandler(deps),
		people.NewHandler(deps),
		rollcall.NewHandler(deps),
		registration.NewHandler(deps),
		reports.NewHandler(reportService),
		shifts.NewHandler(deps),
		sites.NewHandler(deps),
		users.NewHandler(deps),
		visitors.NewHandler(deps),
		webreports.NewHandler(deps),
	}
}
