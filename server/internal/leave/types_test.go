package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestTypeNamesAreUniqueInAnyLetterCase(t *testing.T) {
	response := servertest.NewOffice(t).Admin.Post("/leave-types", object{"name": " ANNUAL ", "yearlyQuota": 5})

	assert.Equal(t, "Another leave type has this name.", response.RequireFieldError("name"))
}

func TestQuotaIsInWholeOrHalfDays(t *testing.T) {
	response := servertest.NewOffice(t).Admin.Post("/leave-types", object{"name": "Study", "yearlyQuota": 2.25})

	assert.Equal(t, "Use whole or half days.", response.RequireFieldError("yearlyQuota"))
}

func TestQuotaCanBeLoweredToZero(t *testing.T) {
	office := servertest.NewOffice(t)
	createApprovedLeave(office, "03-02", "03-02")

	setQuota(office, 0)

	assert.Equal(t, -1.0, getBalance(office, 2027).RemainingDays)
}

func TestEditOfAnOutdatedTypeConflicts(t *testing.T) {
	office := servertest.NewOffice(t)
	setQuota(office, 25)

	response := office.Admin.Put("/leave-types/"+office.LeaveTypeID.String(), object{"name": "Holiday", "yearlyQuota": 20, "version": 1})

	response.RequireStatus(http.StatusConflict)
}

func TestDeletingATypeInUseNamesWhoUsesIt(t *testing.T) {
	office := servertest.NewOffice(t)
	createApprovedLeave(office, "03-02", "03-02")
	office.RequestLeave(office.HR, "02-01", "02-01")

	refusal := office.Admin.Delete("/leave-types/" + office.LeaveTypeID.String()).RequireError(http.StatusConflict)

	assert.Contains(t, refusal.Message, "Annual is used by pending or upcoming leave for Hannah Okafor and Priya Nair.")
}

func TestPastLeaveKeepsTheNameOfADeletedType(t *testing.T) {
	office := servertest.NewOffice(t)
	createApprovedLeave(office, "02-01", "02-01")

	office.Admin.Delete("/leave-types/" + office.LeaveTypeID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, servertest.DecodeBody[api.LeaveTypeList](office.Host.Get("/leave-types")).Items)
	assert.Equal(t, "Annual", servertest.DecodeBody[api.LeaveRequestList](office.Host.Get("/leave-requests")).Items[0].LeaveTypeName)
}

func TestAnotherOrganisationsTypeIsNotFound(t *testing.T) {
	office := servertest.NewOffice(t)
	otherTypeID := office.CreateOffice().LeaveTypeID
	path := "/leave-types/" + otherTypeID.String()

	office.Admin.Put(path, object{"name": "Taken", "yearlyQuota": 1, "version": 1}).RequireStatus(http.StatusNotFound)
	office.Admin.Delete(path).RequireStatus(http.StatusNotFound)
	office.PostLeave(office.Host, "03-02", "03-02", object{"leaveTypeId": otherTypeID}).RequireStatus(http.StatusNotFound)
}
