package queryplan

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/parallel"
)

// maxConcurrentScanCount limits the connections that one request uses.
const maxConcurrentScanCount = 4

// ScanBySite divides siteIDs between concurrent queries with custom plans, and returns the rows of all
// of them. Each query has its own snapshot and connection, so ctx must have no transaction.
func ScanBySite[Row any](
	ctx context.Context, db *database.DB, siteIDs []uuid.UUID, buildQuery func(ctx context.Context, siteIDs []uuid.UUID) *gorm.DB,
) (rows []Row, err error) {
	type scanResult struct {
		rows []Row
		err  error
	}
	chunkSize := (len(siteIDs)-1)/maxConcurrentScanCount + 1
	results := parallel.Map(slices.Collect(slices.Chunk(siteIDs, chunkSize)), func(chunk []uuid.UUID) (result scanResult) {
		result.err = RunWithCustomPlans(ctx, db, func(ctx context.Context) error {
			return buildQuery(ctx, chunk).Scan(&result.rows).Error
		})
		return result
	})
	for _, result := range results {
		rows, err = append(rows, result.rows...), errors.Join(err, result.err)
	}
	return rows, err
}
