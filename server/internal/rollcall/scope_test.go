package rollcall_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestRollCallIsHiddenFromOtherSitesAndOrganisations(t *testing.T) {
	s := newTestSite(t)
	phone := s.createPhone("10:00")
	phone.sendEnd("10:05")
	otherSiteOperator := s.CreateUser(api.RoleOperator)
	s.ExecuteSQL("UPDATE user_sites SET site_id = ? WHERE user_id = ?", s.CreateSite(), otherSiteOperator.UserID)
	sitePath := "/sites/" + s.SiteID.String()
	paths := []string{sitePath + "/roster", sitePath + "/roll-call", phone.path, phone.path + "/entries", phone.path + "/csv", phone.path + "/printout"}

	for _, caller := range []servertest.Client{otherSiteOperator, s.CreateOrganisation().Admin} {
		for _, path := range paths {
			caller.Get(path).RequireStatus(http.StatusNotFound)
		}
		caller.Put(phone.path, phone.start).RequireStatus(http.StatusNotFound)
		assert.Empty(t, servertest.DecodeBody[api.RollCallList](caller.Get("/roll-calls")).Items)
	}
}

func TestIDOfAnotherSitesRollCallIsRefused(t *testing.T) {
	s := newTestSite(t)
	phone := s.createPhone("10:00")
	phone.sendChanges()
	other := s.CreateOrganisation()

	other.Admin.Put(phone.path, servertest.MergeObjects(phone.start, object{"siteId": other.SiteID})).RequireStatus(http.StatusNotFound)
}

func TestAlarmOfAnotherSiteIsRefused(t *testing.T) {
	s := newTestSite(t)
	phone := s.createPhone("10:00", object{"siteId": s.CreateSite(), "alarmId": s.createFireAlarm("09:59")})

	s.Admin.Put(phone.path, phone.start).RequireStatus(http.StatusNotFound)
}

func TestMarkOfAnotherOrganisationsPersonIsSkipped(t *testing.T) {
	s := newTestSite(t)

	s.createPhone("10:00").sendMark(s.CreateOrganisation().CreatePerson(), true, "10:01")

	assert.Empty(t, s.getCurrentRollCall().Marks)
}
