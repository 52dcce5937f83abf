package reports

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lintel/server/internal/platform/sitetime"
)

// historyTable is a table with an index on (site_id, timeColumn, id) where condition holds.
type historyTable struct {
	name       string
	timeColumn string
	condition  string
}

// selectRows returns the rows on the selected dates that are older than the key, if one is given,
// with timeColumn as sort_at. Each site has a branch of its own, because its dates begin at its own
// instants, and because PostgreSQL then merges the branches in index order without sorting.
func (t historyTable) selectRows(selection selection, before *sortKey, limit int) clause.Expr {
	// Without its own LIMIT, a branch is planned for all its rows, and can be read whole for each page.
	branch := fmt.Sprintf(`(SELECT *, %[2]s AS sort_at FROM %[1]s
		WHERE %[3]s AND site_id = ? AND %[2]s >= ? AND (%[2]s, id) < (?, ?)
		ORDER BY sort_at DESC, id DESC LIMIT ?)`, t.name, t.timeColumn, t.condition)
	siteIDs := selection.siteIDs
	if len(siteIDs) == 0 {
		// A union needs one branch, and the nil UUID matches no row.
		siteIDs = []uuid.UUID{uuid.Nil}
	}
	var branches []string
	var values []any
	for _, siteID := range siteIDs {
		location := selection.user.GetSiteLocation(siteID)
		end := sortKey{At: sitetime.GetDayStart(selection.To.AddDate(0, 0, 1), location), ID: uuid.Nil}
		if before != nil && before.At.Before(end.At) {
			end = *before
		}
		branches = append(branches, branch)
		values = append(values, siteID, sitetime.GetDayStart(selection.From, location), end.At, end.ID, limit)
	}
	return gorm.Expr(strings.Join(branches, " UNION ALL "), values...)
}

// queryPage starts a query on the newest limit rows of selectRows, under the table's own name.
func (t historyTable) queryPage(db *gorm.DB, selection selection, before *sortKey, limit int) *gorm.DB {
	page := db.Raw("SELECT * FROM (?) selected ORDER BY sort_at DESC, id DESC LIMIT ?", t.selectRows(selection, before, limit), limit)
	return db.Table("(?) AS "+t.name, page).Order(fmt.Sprintf("sort_at DESC, %s.id DESC", t.name))
}

// queryFacts selects site_id, bar_index and columns of each row on the selected dates.
func (t historyTable) queryFacts(db *gorm.DB, selection selection, axis chartAxis, columns string) *gorm.DB {
	// OFFSET 0 keeps one index range scan for each period, where a join might read all history.
	return db.Raw(fmt.Sprintf(`
		SELECT site_id, bar_index, selected.* FROM ?, LATERAL (
			SELECT %[4]s FROM %[1]s
			WHERE %[3]s AND site_id = period.site_id AND %[2]s >= start_at AND %[2]s < end_at OFFSET 0
		) selected`, t.name, t.timeColumn, t.condition, columns), axis.buildTable(selection))
}
