package queryplan_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/queryplan"
	"lintel/server/internal/servertest"
)

func TestRunWithIndexLookupsAppliesEverySetting(t *testing.T) {
	db := servertest.NewOrganisation(t).Deps.DB

	err := queryplan.RunWithIndexLookups(t.Context(), db, func(ctx context.Context) error {
		for name, expected := range database.IndexLookupSettings {
			var actual string
			require.NoError(t, db.WithContext(ctx).Raw("SELECT current_setting(?)", name).Scan(&actual).Error)
			assert.Equal(t, expected, actual, name)
		}
		return nil
	})

	require.NoError(t, err)
}
