package sitegateway

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/sitegateway/adms"
	"lintel/server/internal/sitegateway/device"
	"lintel/server/internal/sitegateway/spool"
)

const (
	progressPrintInterval = time.Second
	maxPrintedBadRecords  = 20
)

// downloadSink is a device.HistorySink that posts straight to the server and counts the results.
type downloadSink struct {
	*serverClient
	doors  map[string]api.SnapshotDoor
	name   string
	output io.Writer

	readCount      int
	newCount       int
	duplicateCount int
	badCount       int
	lastPrintedAt  time.Time
}

func (s *downloadSink) readDevice(ctx context.Context, target configuredDevice, export io.Reader) (err error) {
	s.printLine("reading")
	if export == nil {
		err = target.driver.Download(ctx, target.Device, s, s.reportProgress)
	} else {
		err = s.readExport(ctx, target.Device, export)
	}
	if err != nil {
		return err
	}
	if s.newCount+s.duplicateCount == 0 {
		// An ADMS terminal's records go through the running gateway, and not through this sink.
		s.printLine("done, %d records read", s.readCount)
	} else {
		s.printLine("done, %d records read, %d new, %d already stored", s.readCount, s.newCount, s.duplicateCount)
	}
	if s.badCount > 0 {
		return fmt.Errorf("%d records were not stored", s.badCount)
	}
	return nil
}

func (s *downloadSink) readExport(ctx context.Context, target device.Device, export io.Reader) error {
	events, err := adms.ReadExport(export, target, s)
	if err != nil {
		return err
	}
	if len(events) == 0 {
		return errors.New("the file has no attendance records; use attlog.dat as the terminal wrote it")
	}
	events = slices.DeleteFunc(events, func(event device.Event) bool { return event.At.Before(target.HistoryStart) })
	for batch := range slices.Chunk(events, maxBatchSize) {
		if err := s.StoreEvents(ctx, batch, nil); err != nil {
			return err
		}
		s.reportProgress(s.readCount + len(batch))
	}
	return nil
}

func (s *downloadSink) StoreEvents(ctx context.Context, events []device.Event, _ any) error {
	var encoded []api.GatewayEvent
	for _, event := range events {
		// Old sensor records would only raise alarms for incidents that are long over.
		if door := s.doors[event.DoorID]; event.Type == device.EventSwipe || !event.At.Before(door.HistoryStart) {
			encoded = append(encoded, encodeEvent(spool.Entry{Event: event}, door.ReaderID))
		}
	}
	if len(encoded) == 0 {
		return nil
	}
	results, err := s.postEvents(ctx, encoded)
	for index, result := range results {
		switch {
		case result.Error != nil:
			s.ReportBadRecord(fmt.Errorf("record at %s: %s", encoded[index].At.Format(time.RFC3339), result.Error.Message))
		case result.IsDuplicate:
			s.duplicateCount++
		default:
			s.newCount++
		}
	}
	return err
}

func (s *downloadSink) ReportBadRecord(err error) {
	if s.badCount++; s.badCount <= maxPrintedBadRecords {
		s.printLine("skipped %v", err)
	}
}

func (s *downloadSink) reportProgress(recordCount int) {
	s.readCount = recordCount
	if recordCount > 0 && time.Since(s.lastPrintedAt) >= progressPrintInterval {
		s.printLine("%d records read", recordCount)
	}
}

func (s *downloadSink) printLine(format string, values ...any) {
	s.lastPrintedAt = time.Now()
	fmt.Fprintf(s.output, "%s: %s\n", s.name, fmt.Sprintf(format, values...))
}
