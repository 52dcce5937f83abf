package reports

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/platform/database"
)

// queryPeople selects everyone who can have a day in the selection.
func queryPeople(db *gorm.DB, selection selection) *gorm.DB {
	siteIDs := database.NewArray(selection.siteIDs)
	return db.Table("people").Where("org_id = ?", selection.user.OrgID).Where(`site_id = ANY(?) OR id IN (
		SELECT person_id FROM past_attendance_settings WHERE site_id = ANY(?) AND upper(dates) > ?)`,
		siteIDs, siteIDs, selection.From)
}

// queryEachPerson joins people to personRows, a subquery on people.id. Run for one person at a time,
// it reaches their days by index, and its cost does not depend on the size of the site.
func queryEachPerson(db *gorm.DB, personIDs []uuid.UUID, personRows *gorm.DB) *gorm.DB {
	return db.Table("people CROSS JOIN LATERAL (? OFFSET 0) AS days", personRows).
		Where("people.id = ANY(?)", database.NewArray(personIDs)).Order("people.search_key, people.id")
}

// findRowsByPerson passes batches of people, in order of name, to findRows until it has limit rows.
// A person can have fewer rows than maxRowsPerPerson, and a former employee has none.
func findRowsByPerson[Row any](people *gorm.DB, limit, maxRowsPerPerson int, findRows func(personIDs []uuid.UUID) ([]Row, error)) ([]Row, error) {
	people = people.Select("id, search_key AS name").Order("search_key, id").Session(&gorm.Session{})
	remainingPeople := people
	// The first and the last person of a page can each have only part of their rows on it.
	batchSize, maxBatchSize := limit/maxRowsPerPerson+2, exportBatchSize/maxRowsPerPerson+2

	var rows []Row
	for len(rows) < limit {
		var keys []sortKey
		if err := remainingPeople.Limit(batchSize).Scan(&keys).Error; err != nil {
			return nil, fmt.Errorf("find people: %w", err)
		}
		personIDs := make([]uuid.UUID, len(keys))
		for index, key := range keys {
			personIDs[index] = key.ID
		}
		batch, err := findRows(personIDs)
		if err != nil {
			return nil, err
		}
		rows = append(rows, batch...)
		if len(keys) < batchSize {
			break
		}
		last := keys[len(keys)-1]
		remainingPeople = people.Where("(search_key, id) > (?, ?)", last.Name, last.ID)
		batchSize = min(2*batchSize, maxBatchSize)
	}
	return rows[:min(limit, len(rows))], nil
}
