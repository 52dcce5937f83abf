package visitors_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

// createDocumentedVisit returns a visitor on site, with contact details, a photo and a sent pass.
func (f fixture) createDocumentedVisit() api.Visitor {
	input := f.buildInput(withEmail, object{"phone": "+13125550177"})
	visit := servertest.DecodeBody[api.Visitor](f.host.WithHeader("Idempotency-Key", "queued-write").Post("/visitors", input))
	f.uploadPhoto(f.operator, visit, encodePNG(f.t, 8, 8)).RequireStatus(http.StatusOK)
	f.RunJobs()
	return f.checkIn(visit)
}

func (f fixture) setRetentionDays(dayCount int) {
	f.Admin.Put("/visitor-policy", object{"retentionDays": dayCount}).RequireStatus(http.StatusOK)
}

func TestDetailsAreErasedWhenTheRetentionPeriodEnds(t *testing.T) {
	f := newFixture(t)
	f.setRetentionDays(7)
	visit := f.checkOut(f.createDocumentedVisit(), nil)

	f.SetTime("2027-03-08 09:59:59")
	f.RunJobs()
	assert.Equal(t, visit, f.getVisitor(visit))

	f.SetTime("2027-03-08 10:00:00")
	f.RunJobs()
	erased := f.getVisitor(visit)
	assert.Equal(t, []*string{nil, nil, nil}, []*string{erased.Phone, erased.Email, erased.PhotoURL})
	assert.Equal(t, "Lena Fischer", erased.FullName)
	assert.Zero(t, f.CountRows("visitor_photos"))
}

func TestErasedDetailsRemainInNoTable(t *testing.T) {
	f := newFixture(t)
	f.setRetentionDays(1)
	f.checkOut(f.createDocumentedVisit(), nil)

	f.SetTime("2027-03-03 10:00:00")
	f.RunJobs()

	var tableNames []string
	require.NoError(t, f.Deps.DB.WithContext(t.Context()).
		Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tableNames).Error)
	require.Contains(t, tableNames, "idempotency_keys")
	for _, tableName := range tableNames {
		for _, detail := range []string{"lena@example.org", "3125550177"} {
			// A bytea column appears as hexadecimal in a row's text.
			rowCount := f.CountRows(tableName+" AS stored WHERE stored::text ~ ? OR stored::text ~ encode(convert_to(?, 'UTF8'), 'hex')", detail, detail)
			assert.Zero(t, rowCount, "%s in %s", detail, tableName)
		}
	}
}

func TestNothingIsErasedByDefault(t *testing.T) {
	f := newFixture(t)
	f.CreateOrganisation().Admin.Put("/visitor-policy", object{"retentionDays": 1}).RequireStatus(http.StatusOK)
	visit := f.checkOut(f.createDocumentedVisit(), nil)

	f.SetTime("2037-03-01 10:00:00")
	f.RunJobs()

	assert.Equal(t, visit, f.getVisitor(visit))
}

func TestVisitorOnSiteIsNeverErased(t *testing.T) {
	f := newFixture(t)
	f.setRetentionDays(1)
	visit := f.createDocumentedVisit()

	f.SetTime("2027-03-05 10:00:00")
	f.RunJobs()

	assert.Equal(t, visit, f.getVisitor(visit))
}

func TestRetentionCanBeTurnedOff(t *testing.T) {
	f := newFixture(t)
	f.setRetentionDays(30)

	f.Admin.Put("/visitor-policy", object{}).RequireStatus(http.StatusOK)

	assert.Nil(t, servertest.DecodeBody[api.VisitorPolicy](f.Admin.Get("/visitor-policy")).RetentionDays)
}
