package ingest

import (
	"context"

	"lintel/server/internal/attendance"
)

func (s *Service) recomputeAttendance(ctx context.Context, b *batch) error {
	ranges := make([]attendance.PunchRange, len(b.changedPunches))
	for index, punch := range b.changedPunches {
		ranges[index] = attendance.PunchRange{PersonID: punch.PersonID, From: punch.At, To: punch.At}
	}
	return attendance.NewService(s.Dependencies).RecomputePunchRanges(ctx, ranges)
}
