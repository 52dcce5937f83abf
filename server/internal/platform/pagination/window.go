package pagination

import (
	"fmt"

	"gorm.io/gorm"
)

// Window is the first Size rows of Candidates, a query in page order that starts at the cursor.
//
// A common filter is fastest tested row by row in page order, and a rare one is fastest found as a set
// and sorted. The planner cannot tell which it has, so a list tries a Window and then the set.
type Window struct {
	Candidates *gorm.DB
	Size       int
}

// FindInWindow scans the query that selectMatches builds on window's rows, up to limit rows.
// isComplete is false when a candidate after the window could belong on the page.
func FindInWindow[Row any](db *gorm.DB, window Window, limit int, selectMatches func(windowRows *gorm.DB) *gorm.DB) (rows []Row, isComplete bool, err error) {
	candidates := window.Candidates.Session(&gorm.Session{})
	if err := selectMatches(candidates.Limit(window.Size)).Limit(limit).Scan(&rows).Error; err != nil {
		return nil, false, fmt.Errorf("find matches window_size=%d: %w", window.Size, err)
	}
	if len(rows) == limit {
		return rows, true, nil
	}
	var laterRows []bool
	if err := db.Raw("SELECT true FROM (?) AS later", candidates.Offset(window.Size).Limit(1)).Scan(&laterRows).Error; err != nil {
		return nil, false, fmt.Errorf("find a candidate after window_size=%d: %w", window.Size, err)
	}
	return rows, len(laterRows) == 0, nil
}
