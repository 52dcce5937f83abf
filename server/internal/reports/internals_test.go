package reports

import "io"

const (
	ExportBatchSize   = exportBatchSize
	ExportIdleTimeout = exportIdleTimeout
)

// GetBody lets a test pause an export by not reading it. Over TCP, socket buffers would absorb it.
func (e Export) GetBody() io.ReadCloser {
	return e.body
}
