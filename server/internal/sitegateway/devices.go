package sitegateway

import (
	"context"
	"fmt"
	"slices"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/sitegateway/device"
)

// configuredDevice is a device with the driver that serves it.
type configuredDevice struct {
	device.Device
	driverName api.Driver
	driver     device.Driver
}

// getKey identifies the device in the spool and the log.
func (d configuredDevice) getKey() string {
	return string(d.driverName) + "/" + d.ID
}

// hasSameSettings ignores HistoryStart, which moves daily and matters only without a cursor.
func (d configuredDevice) hasSameSettings(other configuredDevice) bool {
	return d.getKey() == other.getKey() && d.Address == other.Address &&
		d.Username == other.Username && d.Password == other.Password &&
		d.Location.String() == other.Location.String() && slices.Equal(d.Doors, other.Doors)
}

// listDevices groups the site's doors by physical device. It omits the doors of other software,
// and reader IDs that their driver cannot parse, which the server does not accept.
func listDevices(site api.SnapshotSite, drivers map[api.Driver]device.Driver) ([]configuredDevice, error) {
	location, err := sitetime.LoadLocation(site.Timezone)
	if err != nil {
		return nil, fmt.Errorf("load site timezone %q: %w", site.Timezone, err)
	}
	var devices []configuredDevice
	for _, door := range site.Doors {
		driver, isDriven := drivers[door.Driver]
		if !isDriven {
			continue
		}
		deviceID, err := driver.ParseDeviceID(door.ReaderID)
		if err != nil {
			continue
		}
		index := slices.IndexFunc(devices, func(other configuredDevice) bool {
			return other.driverName == door.Driver && other.ID == deviceID
		})
		if index < 0 {
			index = len(devices)
			devices = append(devices, configuredDevice{driverName: door.Driver, driver: driver, Device: device.Device{
				ID: deviceID, Address: door.DeviceAddress, Username: door.DeviceUsername, Password: door.DevicePassword,
				Location: location, HistoryStart: door.HistoryStart,
			}})
		}
		devices[index].Doors = append(devices[index].Doors, device.Door{ID: door.ID.String(), ReaderID: door.ReaderID})
	}
	return devices, nil
}

// replaceSessions stops the sessions whose settings changed, then starts the missing ones.
func (g *gateway) replaceSessions(ctx context.Context, devices []configuredDevice) {
	var sessions []*session
	for _, running := range g.listSessions() {
		if slices.ContainsFunc(devices, running.target.hasSameSettings) {
			sessions = append(sessions, running)
		} else {
			running.stop()
		}
	}
	for _, target := range devices {
		if !slices.ContainsFunc(sessions, func(running *session) bool { return running.target.hasSameSettings(target) }) {
			sessions = append(sessions, g.startSession(ctx, target))
		}
	}
	g.sessions.Store(&sessions)
}

func (g *gateway) listSessions() []*session {
	return *g.sessions.Load()
}

// findSession returns the first door that matches, with its session, or a nil session.
func (g *gateway) findSession(matches func(device.Door) bool) (*session, device.Door) {
	for _, running := range g.listSessions() {
		if index := slices.IndexFunc(running.target.Doors, matches); index >= 0 {
			return running, running.target.Doors[index]
		}
	}
	return nil, device.Door{}
}

func (g *gateway) isDoorOnline(doorID string) bool {
	running, _ := g.findSession(func(door device.Door) bool { return door.ID == doorID })
	return running != nil && running.getHealth().isOnline()
}
