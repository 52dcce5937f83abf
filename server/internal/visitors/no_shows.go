package visitors

import (
	"context"
	"fmt"
)

// MarkNoShows is a periodic job.
func (s *Service) MarkNoShows(ctx context.Context) error {
	var missed []*visitor
	err := s.DB.WithContext(ctx).Raw(`
		WITH missed AS (
			UPDATE visitors SET state = 'noShow'
			WHERE id = ANY(ARRAY(
				SELECT id FROM visitors WHERE state = 'expected' AND expected_at <= ? FOR NO KEY UPDATE SKIP LOCKED))
			RETURNING id, org_id, site_id, host_person_id, expected_at
		), recorded AS (
			INSERT INTO visit_events (id, visitor_id, kind, at)
			SELECT gen_random_uuid(), id, 'missed', expected_at + make_interval(secs => ?) FROM missed
		)
		SELECT DISTINCT org_id, site_id, host_person_id FROM missed`,
		s.Clock.Now().Add(-noShowDelay), noShowDelay.Seconds()).Scan(&missed).Error
	if err != nil {
		return fmt.Errorf("mark no-shows: %w", err)
	}
	for _, row := range missed {
		s.publishChange(ctx, row)
	}
	return nil
}
