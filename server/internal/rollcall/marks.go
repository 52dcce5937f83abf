package rollcall

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
)

// At equal times "not safe" wins, so the result does not depend on the order of arrival.
const storeMarksSQL = `
	INSERT INTO roll_call_marks AS stored (roll_call_id, occupant_id, is_safe, marked_at, marked_by)
	SELECT DISTINCT ON (occupant_id) CAST(@rollCallID AS uuid), occupant_id, is_safe, marked_at, marked_by
	FROM jsonb_populate_recordset(NULL::roll_call_marks, @marks)
	WHERE (SELECT true FROM presence_states WHERE site_id = @siteID AND person_id = occupant_id)
		OR (SELECT site_id = @siteID FROM visitors WHERE id = occupant_id)
	ORDER BY occupant_id, marked_at DESC, is_safe
	ON CONFLICT (roll_call_id, occupant_id) DO UPDATE
	SET is_safe = excluded.is_safe, marked_at = excluded.marked_at, marked_by = excluded.marked_by
	WHERE (excluded.marked_at, NOT excluded.is_safe) > (stored.marked_at, NOT stored.is_safe)`

// storeMarks keeps each occupant's latest mark, and returns how many changed. It skips a mark of
// someone who was never at the site: a refusal would lose the other marks of the request.
func (s *Service) storeMarks(ctx context.Context, target *rollCall, marks database.JSONRows[rollCallMark]) (int, error) {
	if len(marks) == 0 {
		return 0, nil
	}
	result := s.DB.WithContext(ctx).Exec(storeMarksSQL, map[string]any{"rollCallID": target.ID, "siteID": target.SiteID, "marks": marks})
	if result.Error != nil {
		return 0, fmt.Errorf("store marks roll_call_id=%s: %w", target.ID, result.Error)
	}
	return int(result.RowsAffected), nil
}

func (s *Service) listMarks(ctx context.Context, rollCallID uuid.UUID) ([]rollCallMark, error) {
	var marks []rollCallMark
	err := s.DB.WithContext(ctx).Select("occupant_id, is_safe, marked_at, marked_by").
		Where("roll_call_id = ?", rollCallID).Order("marked_at, occupant_id").Find(&marks).Error
	if err != nil {
		return nil, fmt.Errorf("list marks roll_call_id=%s: %w", rollCallID, err)
	}
	return marks, nil
}
