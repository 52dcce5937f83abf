package devices

import (
	"context"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/go-json-experiment/json"

	"lintel/server/internal/platform/apperror"
)

// completeSnapshotInterval bounds the life of a change that no cursor shows, such as a restored
// backup or a late event from another source.
const completeSnapshotInterval = time.Hour

// snapshotCursor names the transactions whose changes a gateway may not have seen.
type snapshotCursor struct {
	NextTransactionID     int64
	RunningTransactionIDs []int64 `gorm:"serializer:json"`
	ReadAt                time.Time
	CompleteAt            time.Time
}

func (s *Service) readSnapshotCursor(ctx context.Context) (snapshotCursor, error) {
	var cursor snapshotCursor
	err := s.DB.WithContext(ctx).Raw(`
		SELECT pg_snapshot_xmax(snapshot)::text::bigint AS next_transaction_id,
			to_json(ARRAY(SELECT pg_snapshot_xip(snapshot)::text::bigint)) AS running_transaction_ids
		FROM pg_current_snapshot() AS snapshot`).Scan(&cursor).Error
	if err != nil {
		return snapshotCursor{}, fmt.Errorf("read transaction snapshot: %w", err)
	}
	cursor.ReadAt = s.Clock.Now()
	cursor.CompleteAt = cursor.ReadAt
	return cursor, nil
}

// canContinueFrom reports whether the changes since previous bring a gateway up to date.
func (c snapshotCursor) canContinueFrom(previous *snapshotCursor) bool {
	return previous != nil && previous.NextTransactionID <= c.NextTransactionID &&
		c.ReadAt.Sub(previous.CompleteAt).Abs() < completeSnapshotInterval
}

func (c snapshotCursor) encode() (*string, error) {
	encoded, err := json.Marshal(c)
	return new(base64.RawURLEncoding.EncodeToString(encoded)), err
}

// decodeSnapshotCursor returns nil for no cursor.
func decodeSnapshotCursor(encoded *string) (*snapshotCursor, error) {
	if encoded == nil || *encoded == "" {
		return nil, nil
	}
	var cursor snapshotCursor
	content, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil || json.Unmarshal(content, &cursor) != nil {
		return nil, apperror.NewFieldError("invalidInput", "cursor", "cursor must be that of the previous snapshot.")
	}
	return &cursor, nil
}
