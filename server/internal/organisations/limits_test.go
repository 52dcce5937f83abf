package organisations_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/organisations"
	"lintel/server/internal/servertest"
)

// addPeople creates people as a feature must: in the transaction that checked the limit.
func addPeople(ctx context.Context, org *servertest.Organisation, personCount int) error {
	return org.Deps.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := organisations.NewService(org.Deps).RequirePeopleCapacity(ctx, org.ID, personCount); err != nil {
			return err
		}
		return org.Deps.DB.WithContext(ctx).Exec(`
			INSERT INTO people (id, org_id, site_id, employee_code, full_name, search_key, active, start_date, created_at)
			SELECT gen_random_uuid(), ?, ?, gen_random_uuid(), 'Person', 'person', true, '2027-01-01', '2027-01-01'
			FROM generate_series(1, ?)`, org.ID, org.SiteID, personCount).Error
	})
}

func TestPeopleLimitHoldsUnderConcurrentTransactions(t *testing.T) {
	org := servertest.NewServer(t).CreateOrganisation(servertest.Object{"edition": "small"})
	require.NoError(t, addPeople(t.Context(), org, 497))

	servertest.RunConcurrently(10, func(int) error { return addPeople(t.Context(), org, 1) })

	require.Equal(t, 500, org.CountRows("people"))
}

func TestPeopleRefusalNamesTheLimitAndTheRemainder(t *testing.T) {
	org := servertest.NewServer(t).CreateOrganisation(servertest.Object{"edition": "medium"})
	org.CreatePerson()

	err := addPeople(t.Context(), org, 5000)

	require.EqualError(t, err, "The medium edition allows 5,000 active people, so there is room for only 4,999 more.")
}

func TestDowngradeThatTheDataExceedsIsRefused(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateSite()
	require.NoError(t, addPeople(t.Context(), org, 501))
	for input, expectedMessage := range map[organisations.EditionInput]string{
		{Deployment: "clientServer"}: "A client-server deployment allows 1 site, and this organisation has 2.",
		{Edition: "small"}: "The small edition allows 1 site, and this organisation has 2. " +
			"The small edition allows 500 active people, and this organisation has 501.",
	} {
		_, err := organisations.NewService(org.Deps).ChangeEdition(t.Context(), org.ID, input)

		require.EqualError(t, err, expectedMessage)
	}
	require.Equal(t, 1, org.CountRows("organisations WHERE edition = 'large' AND deployment = 'enterprise'"))
}

func TestDowngradeAtTheLimitIsApplied(t *testing.T) {
	org := servertest.NewOrganisation(t)
	require.NoError(t, addPeople(t.Context(), org, 500))

	_, err := organisations.NewService(org.Deps).ChangeEdition(t.Context(), org.ID, organisations.EditionInput{Edition: "small"})

	require.NoError(t, err)
	require.Equal(t, 1, org.CountRows("organisations WHERE edition = 'small' AND deployment = 'enterprise'"))
}

func TestEditionChangeIsAudited(t *testing.T) {
	org := servertest.NewOrganisation(t)

	_, err := organisations.NewService(org.Deps).ChangeEdition(t.Context(), org.ID, organisations.EditionInput{Edition: "small"})

	require.NoError(t, err)
	require.Equal(t, 1, org.CountRows("audit_entries WHERE before->>'edition' = 'large' AND after->>'edition' = 'small'"))
}
