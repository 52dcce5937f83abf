package visitors

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/phone"
	"lintel/server/internal/platform/sitetime"
)

const (
	noShowDelay  = 4 * time.Hour
	overdueDelay = 12 * time.Hour

	visitTimeLayout = "Mon 2 Jan 2006, 15:04"
)

var refusalsByState = map[api.VisitorState]string{
	api.VisitorStateExpected:   "This visitor hasn't checked in yet.",
	api.VisitorStateNoShow:     "This visitor hasn't checked in yet.",
	api.VisitorStateOnSite:     "This visitor has already checked in.",
	api.VisitorStateCheckedOut: "This visit is over. Register a new visit instead.",
	api.VisitorStateDenied:     "This visitor was not admitted.",
	api.VisitorStateCancelled:  "This visit was cancelled. Register a new visit instead.",
}

// visitor is one visit.
type visitor struct {
	ID              uuid.UUID
	OrgID           uuid.UUID
	SiteID          uuid.UUID
	FullName        string
	Company         *string
	SearchKey       string
	Phone           *string
	Email           *string
	HostPersonID    uuid.UUID
	Purpose         string
	ExpectedAt      time.Time
	IsWalkIn        bool
	BadgeCode       string
	PhotoID         *uuid.UUID
	State           api.VisitorState
	StoppedEntryIDs []uuid.UUID `gorm:"column:stopped_entry_ids;serializer:json"`
	CheckInAt       *time.Time
	CheckOutAt      *time.Time
	ClosedAt        *time.Time
	ErasedAt        *time.Time
	Version         int
	CreatedAt       time.Time

	StateAt  time.Time `gorm:"->"`
	HostName string    `gorm:"->"`
	SiteName string    `gorm:"->"`
	Timezone string    `gorm:"->"`
	// location is Timezone, loaded. A host's visit can be at a site that is not one of the host's.
	location *time.Location
}

func (v *visitor) loadLocation() (err error) {
	v.location, err = sitetime.LoadLocation(v.Timezone)
	return err
}

func (v *visitor) setSite(site identity.Site) {
	v.SiteID, v.SiteName, v.location = site.ID, site.Name, site.Location
}

// isAwaited reports whether the visitor can still arrive.
func (v *visitor) isAwaited() bool {
	return v.State == api.VisitorStateExpected || v.State == api.VisitorStateNoShow
}

// newStateRefusal is the answer to an action that the visit's state does not allow.
func (v *visitor) newStateRefusal() error {
	return apperror.New(apperror.KindConflict, "wrongVisitorState", refusalsByState[v.State])
}

func (v *visitor) formatExpectedAt() string {
	return v.ExpectedAt.In(v.location).Format(visitTimeLayout)
}

// describeForAudit leaves out the contact details, which the audit log would keep past their retention.
func (v *visitor) describeForAudit() map[string]any {
	return map[string]any{
		"fullName": v.FullName, "company": v.Company, "host": v.HostName, "site": v.SiteName,
		"purpose": v.Purpose, "expected": v.formatExpectedAt(),
	}
}

func (v *visitor) toAPI(user identity.User) api.Visitor {
	visit := api.Visitor{
		ID:           v.ID,
		SiteID:       v.SiteID,
		SiteName:     v.SiteName,
		FullName:     v.FullName,
		Company:      v.Company,
		Phone:        v.Phone,
		Email:        v.Email,
		HostPersonID: v.HostPersonID,
		HostName:     v.HostName,
		Purpose:      v.Purpose,
		ExpectedAt:   v.ExpectedAt.In(v.location),
		IsWalkIn:     v.IsWalkIn,
		State:        v.State,
		StateAt:      v.StateAt.In(v.location),
		CheckInAt:    sitetime.ConvertOptional(v.CheckInAt, v.location),
		CheckOutAt:   sitetime.ConvertOptional(v.CheckOutAt, v.location),
		ErasedAt:     sitetime.ConvertOptional(v.ErasedAt, v.location),
		Version:      v.Version,
	}
	if v.Phone != nil {
		visit.FormattedPhone = new(phone.Format(*v.Phone))
	}
	if v.PhotoID != nil {
		visit.PhotoURL = new(fmt.Sprintf("/visitors/%s/photo?v=%s", v.ID, v.PhotoID))
	}
	if v.State == api.VisitorStateOnSite {
		visit.OverdueAt = new(visit.StateAt.Add(overdueDelay))
	}
	if !user.HasRole(api.RoleHR) {
		visit.BadgeCode = &v.BadgeCode
	}
	return visit
}
