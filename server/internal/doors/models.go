package doors

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/textnorm"
)

// door is a row of doors. Its JSON form is what the audit log shows.
type door struct {
	ID             uuid.UUID            `json:"-"`
	OrgID          uuid.UUID            `json:"-"`
	SiteID         uuid.UUID            `json:"-"`
	Name           string               `json:"name"`
	ReaderID       string               `json:"reader"`
	InterlockGroup *string              `json:"interlockGroup"`
	HeldOpenSec    int                  `json:"heldOpenSeconds"`
	AntiPassback   api.AntiPassbackMode `json:"antiPassback"`
	IsPerimeter    bool                 `json:"perimeter"`
	Driver         api.Driver           `json:"driver"`
	DeviceAddress  *string              `json:"deviceAddress"`
	DirectionMode  api.DirectionMode    `json:"directionMode"`
	Version        int                  `json:"-"`
	CreatedAt      time.Time            `json:"-"`

	SiteName string        `json:"site" gorm:"->"`
	State    api.DoorState `json:"-" gorm:"->"`
}

func (d *door) applyInput(input api.DoorInput) {
	d.SiteID = input.SiteID
	d.Name = strings.TrimSpace(input.Name)
	d.ReaderID = strings.TrimSpace(input.ReaderID)
	d.InterlockGroup = textnorm.TrimOptional(input.InterlockGroup)
	d.HeldOpenSec = input.HeldOpenSec
	d.AntiPassback = input.AntiPassback
	d.DeviceAddress = textnorm.TrimOptional(input.DeviceAddress)
	if input.IsPerimeter != nil {
		d.IsPerimeter = *input.IsPerimeter
	}
	if input.Driver != nil {
		d.Driver = *input.Driver
	}
	if input.DirectionMode != nil {
		d.DirectionMode = *input.DirectionMode
	}
}

func (d *door) toAPI(user identity.User) api.Door {
	result := api.Door{
		ID:             d.ID,
		SiteID:         d.SiteID,
		SiteName:       d.SiteName,
		Name:           d.Name,
		ReaderID:       d.ReaderID,
		InterlockGroup: d.InterlockGroup,
		HeldOpenSec:    d.HeldOpenSec,
		AntiPassback:   d.AntiPassback,
		IsPerimeter:    d.IsPerimeter,
		Driver:         d.Driver,
		DirectionMode:  d.DirectionMode,
		State:          d.State,
		Version:        d.Version,
	}
	if user.HasRole(api.RoleAdmin) {
		result.DeviceAddress = d.DeviceAddress
	}
	return result
}

func (d *door) toName() api.DoorName {
	return api.DoorName{ID: d.ID, SiteID: d.SiteID, SiteName: d.SiteName, Name: d.Name}
}

func (d *door) toListItem(user identity.User) (item api.DoorListItem, err error) {
	if user.HasRole(api.RoleHR) {
		err = item.FromDoorName(d.toName())
	} else {
		err = item.FromDoor(d.toAPI(user))
	}
	return item, err
}
