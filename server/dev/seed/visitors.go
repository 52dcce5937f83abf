package seed

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/blocklist"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/textnorm"
	"lintel/server/internal/visitors"
)

const (
	visitDay      = 24 * time.Hour
	visitDuration = 95 * time.Minute
)

type sampleVisit struct {
	fullName, company, purpose, hostName string
	siteIndex                            int
	// offset is the expected time relative to the time of seeding.
	offset time.Duration
	state  api.VisitorState
}

// A visitor's phone number ends in their index here, so Victor Hale's matches his block entry.
var sampleVisits = []sampleVisit{
	{"Victor Hale", "", "Collecting belongings", "Mei Kato", 0, -6*visitDay - 2*time.Hour, api.VisitorStateDenied},
	{"Lena Fischer", "Nordlicht", "Design review", "Priya Nair", 0, -15 * time.Minute, api.VisitorStateExpected},
	{"Jonah Webb", "Webb Audit", "Annual audit", "Mei Kato", 0, 30 * time.Minute, api.VisitorStateExpected},
	{"Sara Amin", "", "Interview", "Ade Bello", 0, 2 * time.Hour, api.VisitorStateExpected},
	{"Dana Whitlock", "Prairie Legal", "Contract signing", "Alex Morgan", 0, 150 * time.Minute, api.VisitorStateExpected},
	{"Diego Cruz", "Lakeside Lifts", "Lift service", "Alex Morgan", 0, visitDay - 3*time.Hour, api.VisitorStateExpected},
	{"Noor Siddiqui", "Brightwater Labs", "Supplier demo", "Priya Nair", 0, visitDay, api.VisitorStateExpected},
	{"Felix Aubert", "Maison Aubert", "Quarterly review", "Priya Nair", 0, 3 * visitDay, api.VisitorStateExpected},
	{"Colm Brady", "Chesapeake Freight", "Customs inspection", "Alex Morgan", 1, time.Hour, api.VisitorStateExpected},
	{"Imani Cole", "Cole & Partners", "Workshop", "Priya Nair", 0, -45 * time.Minute, api.VisitorStateOnSite},
	{"Theo Marsh", "Cole & Partners", "Workshop", "Priya Nair", 0, -45 * time.Minute, api.VisitorStateOnSite},
	{"Rosa Delgado", "Midwest Fire Safety", "Extinguisher check", "Alex Morgan", 0, -3 * time.Hour, api.VisitorStateOnSite},
	{"Anders Holm", "Polar Cooling", "Server room cooling", "Ade Bello", 0, -20 * time.Hour, api.VisitorStateOnSite},
	{"Bea Santos", "Harbor Pest Control", "Monthly inspection", "Alex Morgan", 1, -time.Hour, api.VisitorStateOnSite},
	{"Marcus Bell", "Great Lakes Insurance", "Renewal", "Hannah Okafor", 0, -4 * time.Hour, api.VisitorStateCheckedOut},
	{"Yara Costa", "", "Interview", "Hannah Okafor", 0, -5 * time.Hour, api.VisitorStateNoShow},
	{"Lena Fischer", "Nordlicht", "Project kick-off", "Priya Nair", 0, -visitDay - time.Hour, api.VisitorStateCheckedOut},
	{"Pavel Orlov", "Orlov Print", "Proof check", "Priya Nair", 0, -visitDay - 3*time.Hour, api.VisitorStateCancelled},
	{"June Abbott", "City of Chicago", "Building inspection", "Alex Morgan", 0, -4 * visitDay, api.VisitorStateCheckedOut},
	{"Colm Brady", "Chesapeake Freight", "Rate review", "Alex Morgan", 1, -5 * visitDay, api.VisitorStateCheckedOut},
	{"Jonah Webb", "Webb Audit", "Audit planning", "Mei Kato", 0, -7 * visitDay, api.VisitorStateCheckedOut},
	{"Kofi Mensah", "Brightwater Labs", "Calibration", "Ade Bello", 0, -12 * visitDay, api.VisitorStateCheckedOut},
	{"Diego Cruz", "Lakeside Lifts", "Lift service", "Alex Morgan", 0, -21 * visitDay, api.VisitorStateCheckedOut},
}

var sampleBlockEntries = []api.BlockEntryInput{
	{FullName: "Victor Hale", Phone: new("+18725550100"), Reason: "Removed from site for threatening staff"},
	{FullName: "Dana Whitlock", Phone: new("+16305550177"), Reason: "Photographed the lab without permission"},
	{FullName: "Ray Kowalski", Reason: "Posed as a courier at the loading dock"},
	{FullName: "Trent Maddox", Phone: new("+14435550163"), Reason: "Former contractor; equipment not returned"},
}

func (c *company) createBlockEntries(ctx context.Context) error {
	for index, input := range sampleBlockEntries {
		deps := c.Dependencies
		deps.Clock = clockwork.NewFakeClockAt(c.Clock.Now().AddDate(0, 0, -28+5*index))
		if _, err := blocklist.NewService(deps).CreateBlockEntry(ctx, c.usersByRole[api.RoleOperator], input); err != nil {
			return err
		}
	}
	return nil
}

func (c *company) createVisits(ctx context.Context) error {
	for index, visit := range sampleVisits {
		if err := c.replayVisit(ctx, index, visit); err != nil {
			return fmt.Errorf("seed visit index=%d: %w", index, err)
		}
	}
	// These messages belong to the past, so they must not be sent or pop up now.
	return c.DB.WithContext(ctx).Exec(`
		WITH shown AS (
			UPDATE notifications SET shown_at = created_at
			WHERE reference_id IN (SELECT id FROM visitors UNION SELECT id FROM alarms WHERE visitor_id IS NOT NULL)
			RETURNING id)
		UPDATE deliveries SET state = 'sent' WHERE notification_id IN (SELECT id FROM shown)`).Error
}

// replayVisit calls the services on a clock of its own, so that the visit gets a real timeline.
func (c *company) replayVisit(ctx context.Context, index int, visit sampleVisit) error {
	expectedAt := c.Clock.Now().Truncate(15 * time.Minute).Add(visit.offset)
	clock := clockwork.NewFakeClockAt(c.Clock.Now().Add(min(visit.offset, 0) - visitDay - time.Duration(7*index)*time.Minute))
	deps := c.Dependencies
	deps.Clock = clock
	service, operator := visitors.NewService(deps), c.usersByRole[api.RoleOperator]
	registrar := operator
	if host := c.usersByRole[api.RoleHost]; host.DisplayName == visit.hostName {
		registrar = host
	}

	created, err := service.CreateVisitor(ctx, registrar, api.VisitorInput{
		SiteID: &c.siteIDs[visit.siteIndex], HostPersonID: new(c.personIDsByName[visit.hostName]),
		FullName: visit.fullName, Company: &visit.company, Purpose: &visit.purpose, ExpectedAt: &expectedAt,
		Phone: new(fmt.Sprintf("+187255501%02d", index)),
		Email: new(strings.ReplaceAll(textnorm.Fold(visit.fullName), " ", ".") + "@example.org"),
	})
	if err != nil || slices.Contains([]api.VisitorState{api.VisitorStateExpected, api.VisitorStateNoShow}, visit.state) {
		return err
	}
	clock.Advance(clock.Until(expectedAt) - time.Duration(index%9)*time.Minute)
	switch visit.state {
	case api.VisitorStateCancelled:
		_, err = service.CancelVisitor(ctx, registrar, created.ID)
	case api.VisitorStateDenied:
		err = c.denyEntry(ctx, deps, created)
	default:
		_, err = service.CheckInVisitor(ctx, operator, created.ID, api.VisitorCheckInInput{IDConfirmed: true})
	}
	if err == nil && visit.state == api.VisitorStateCheckedOut {
		clock.Advance(visitDuration)
		_, err = service.CheckOutVisitor(ctx, operator, created.ID, nil)
	}
	return err
}

// denyEntry stops a blocked visitor and resolves the alarm that this raises.
func (c *company) denyEntry(ctx context.Context, deps platform.Dependencies, visit api.Visitor) error {
	operator := c.usersByRole[api.RoleOperator]
	if _, err := visitors.NewService(deps).ScreenVisitor(ctx, operator, visit.ID, nil); err != nil {
		return err
	}
	resolvedAt := deps.Clock.Now().Add(9 * time.Minute)
	return c.DB.WithContext(ctx).Where("visitor_id = ?", visit.ID).Updates(alarms.Alarm{
		State: api.AlarmStateResolved, AckBy: &operator.ID, AckAt: &resolvedAt,
		ResolvedBy: &operator.ID, ResolvedAt: &resolvedAt, Note: new("Escorted to the gate."),
	}).Error
}
