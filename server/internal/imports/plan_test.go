package imports_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/auth"
	"lintel/server/internal/imports"
	"lintel/server/internal/servertest"
)

func TestCommitDoesNotScanPeopleForEachRowAfterASmallImport(t *testing.T) {
	const rowCount = 1000
	const header = "employeeCode,fullName,siteName,cardNumber\n"
	org := createOrganisation(servertest.NewServer(t))
	org.InsertPeople(10)
	org.ExecuteSQL("VACUUM ANALYZE people")
	admin, err := auth.NewService(org.Deps).AuthenticateUser(t.Context(), org.Admin.Token)
	require.NoError(t, err)
	smallJob := previewPeople(org, header+buildRows("A-%[1]d,Mei Kato,Riverside HQ,A%[1]d", 10))
	largeJob := previewPeople(org, header+buildRows("B-%[1]d,Ade Bello,Riverside HQ,B%[1]d", rowCount))

	// One transaction keeps both commits on one connection, with its cached plans.
	var scannedBefore, scannedAfter int
	err = org.Deps.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		const countQuery = "SELECT pg_stat_get_xact_tuples_returned('people'::regclass)"
		service := imports.NewService(org.Deps)
		_, err := service.CommitImport(ctx, admin, smallJob.ID, nil)
		require.NoError(t, err)
		require.NoError(t, org.Deps.DB.WithContext(ctx).Raw(countQuery).Scan(&scannedBefore).Error)
		_, err = service.CommitImport(ctx, admin, largeJob.ID, nil)
		require.NoError(t, err)
		return org.Deps.DB.WithContext(ctx).Raw(countQuery).Scan(&scannedAfter).Error
	})

	require.NoError(t, err)
	require.Equal(t, rowCount, largeJob.Ready)
	require.Less(t, scannedAfter-scannedBefore, 10*rowCount)
}
