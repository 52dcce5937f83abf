package sitegateway

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/sitegateway/device"
)

const defaultDownloadDays = 30

// DownloadRequest selects the records that Download reads.
type DownloadRequest struct {
	// ReaderID limits the download to one door's device. It is required with Export.
	ReaderID string
	// SinceDate is a site date, YYYY-MM-DD. It defaults to 30 days ago, and for Export to every row.
	SinceDate string
	// Export is a terminal's attlog.dat, which is read in place of the terminal.
	Export io.Reader
}

// Download sends devices' stored records to the server, which ignores those that it has, and
// writes its progress to output. It does not use the spool, so it can run beside Run.
func Download(ctx context.Context, options Options, request DownloadRequest, output io.Writer) error {
	server, err := newServerClient(options)
	if err != nil {
		return err
	}
	defer server.transport.CloseIdleConnections()
	snapshot, err := server.getSnapshot(ctx, nil)
	if err != nil {
		return err
	}
	targets, err := listDevices(snapshot.Site, newDrivers(options))
	if err != nil {
		return err
	}
	if targets, err = request.selectDevices(targets, server.Now()); err != nil {
		return err
	}
	doors := map[string]api.SnapshotDoor{}
	for _, door := range snapshot.Site.Doors {
		doors[door.ID.String()] = door
	}

	var failures []error
	for _, target := range targets {
		sink := &downloadSink{serverClient: server, doors: doors, name: doors[target.Doors[0].ID].Name, output: output}
		if err := sink.readDevice(ctx, target, request.Export); err != nil {
			failures = append(failures, fmt.Errorf("%s: %w", sink.name, err))
		}
	}
	return errors.Join(failures...)
}

func (r DownloadRequest) selectDevices(devices []configuredDevice, now time.Time) ([]configuredDevice, error) {
	if r.ReaderID != "" {
		devices = slices.DeleteFunc(devices, func(target configuredDevice) bool {
			return !slices.ContainsFunc(target.Doors, func(door device.Door) bool { return door.ReaderID == r.ReaderID })
		})
	}
	switch {
	case len(devices) == 0 && r.ReaderID == "":
		return nil, errors.New("this gateway's site has no controller or terminal")
	case len(devices) == 0:
		return nil, fmt.Errorf("no controller or terminal at this gateway's site has reader ID %q", r.ReaderID)
	case r.Export != nil && (r.ReaderID == "" || devices[0].driverName != api.DriverZktecoAdms):
		return nil, errors.New("--file needs --reader with the serial number of a ZKTeco or eSSL terminal")
	}

	var start time.Time
	if r.SinceDate != "" {
		var err error
		if start, err = time.ParseInLocation(time.DateOnly, r.SinceDate, devices[0].Location); err != nil {
			return nil, fmt.Errorf("--since must be YYYY-MM-DD, got %q", r.SinceDate)
		}
	} else if r.Export == nil {
		start = now.AddDate(0, 0, -defaultDownloadDays)
	}
	for index := range devices {
		devices[index].HistoryStart = start
	}
	return devices, nil
}
