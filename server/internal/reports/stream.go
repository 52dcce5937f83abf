package reports

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"runtime/debug"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"lintel/server/internal/platform/apperror"
)

const (
	exportBufferBytes = 64 << 10
	exportTimeout     = 30 * time.Minute
	// exportIdleTimeout frees the slot and the snapshot of an export whose client has stopped reading.
	exportIdleTimeout = time.Minute
)

var errTooManyExports = apperror.New(apperror.KindRateLimited, "tooManyExports",
	"Other exports are running. Try again in a minute.")

// startStream runs write in the background, where it outlives ctx, and returns its output. An error
// before the first bytes is returned here, and a later one by the reader.
func (s *Service) startStream(ctx context.Context, write func(db *gorm.DB, output io.Writer) error) (io.ReadCloser, error) {
	if !s.exportSlots.TryAcquire(1) {
		return nil, errTooManyExports
	}
	pipeReader, pipeWriter := io.Pipe()
	go func() {
		err := s.writeStream(context.WithoutCancel(ctx), pipeWriter, write)
		if err != nil && !errors.Is(err, io.ErrClosedPipe) {
			s.Logger.Error("export failed", "error", err)
		}
		s.exportSlots.Release(1)
		pipeWriter.CloseWithError(err)
	}()

	reader := bufio.NewReaderSize(pipeReader, exportBufferBytes)
	if _, err := reader.Peek(1); err != nil {
		return nil, err
	}
	return struct {
		io.Reader
		io.Closer
	}{reader, pipeReader}, nil
}

func (s *Service) writeStream(ctx context.Context, pipe *io.PipeWriter, write func(db *gorm.DB, output io.Writer) error) (err error) {
	// The server's recover middleware does not cover this goroutine.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, exportTimeout)
	defer cancel()
	idleTimer := s.Clock.AfterFunc(exportIdleTimeout, cancel)
	defer idleTimer.Stop()
	// Closing the pipe ends a Write that is waiting for the client.
	stopClosing := context.AfterFunc(ctx, func() { pipe.CloseWithError(ctx.Err()) })
	defer stopClosing()

	output := bufio.NewWriterSize(idleResettingWriter{output: pipe, idleTimer: idleTimer}, exportBufferBytes)
	if err := s.runInSnapshot(ctx, func(db *gorm.DB) error { return write(db, output) }); err != nil {
		return err
	}
	return output.Flush()
}

type idleResettingWriter struct {
	output    io.Writer
	idleTimer clockwork.Timer
}

func (w idleResettingWriter) Write(data []byte) (int, error) {
	w.idleTimer.Reset(exportIdleTimeout)
	return w.output.Write(data)
}

// resettingReader makes connection close with a TCP reset after a read error. A lenient client could
// take an orderly close between two chunks for the end of the file.
type resettingReader struct {
	io.ReadCloser
	connection net.Conn
}

func (r resettingReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.ReadCloser.Read(buffer)
	connection, isTCP := r.connection.(interface{ SetLinger(seconds int) error })
	if isTCP && err != nil && !errors.Is(err, io.EOF) {
		err = errors.Join(err, connection.SetLinger(0))
	}
	return byteCount, err
}
