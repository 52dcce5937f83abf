package alarms_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestAcknowledgeAlarm(t *testing.T) {
	org := servertest.NewOrganisation(t)
	operator := org.CreateUser(api.RoleOperator, object{"display_name": "Sam Reyes"})

	t.Run("records who acknowledged and their note", func(t *testing.T) {
		alarm := servertest.DecodeBody[api.Alarm](acknowledgeAlarm(operator, org.CreateAlarm(), " Walking over "))

		assert.Equal(t, api.AlarmStateAcknowledged, alarm.State)
		assert.Equal(t, new("Sam Reyes"), alarm.AckByName)
		assert.Equal(t, new("Walking over"), alarm.AckNote)
	})

	t.Run("needs no body", func(t *testing.T) {
		alarm := servertest.DecodeBody[api.Alarm](operator.Post("/alarms/"+org.CreateAlarm().String()+"/ack", nil))

		assert.Equal(t, api.AlarmStateAcknowledged, alarm.State)
	})

	t.Run("a later acknowledgement succeeds and changes nothing", func(t *testing.T) {
		alarmID := org.CreateAlarm()
		first := servertest.DecodeBody[api.Alarm](acknowledgeAlarm(operator, alarmID, "First"))

		second := servertest.DecodeBody[api.Alarm](acknowledgeAlarm(org.Admin, alarmID, "Second"))

		assert.Equal(t, first, second)
	})

	t.Run("does not reopen a resolved alarm", func(t *testing.T) {
		alarm := servertest.DecodeBody[api.Alarm](acknowledgeAlarm(operator, createResolvedAlarm(org), ""))

		assert.Equal(t, api.AlarmStateResolved, alarm.State)
	})

	t.Run("concurrent acknowledgements all succeed and one is audited", func(t *testing.T) {
		alarmID := org.CreateAlarm()

		responses := servertest.RunConcurrently(6, func(int) servertest.Response { return acknowledgeAlarm(operator, alarmID, "") })

		assert.Equal(t, map[int]int{http.StatusOK: 6}, servertest.CountByStatus(responses))
		assert.Equal(t, 1, org.CountRows("audit_entries WHERE entity_id = ? AND action = 'acknowledged'", alarmID))
	})
}

func TestResolveAlarm(t *testing.T) {
	org := servertest.NewOrganisation(t)
	operator := org.CreateUser(api.RoleOperator, object{"display_name": "Sam Reyes"})

	t.Run("refuses a blank note", func(t *testing.T) {
		alarmID := org.CreateAlarm()

		resolveAlarm(operator, alarmID, " \n").RequireFieldError("note")

		assert.Equal(t, api.AlarmStateOpen, getAlarm(operator, alarmID).State)
	})

	t.Run("acknowledges an open alarm too", func(t *testing.T) {
		alarm := servertest.DecodeBody[api.Alarm](resolveAlarm(operator, org.CreateAlarm(), "Latch repaired"))

		assert.Equal(t, api.AlarmStateResolved, alarm.State)
		assert.Equal(t, &operator.UserID, alarm.AckBy)
	})

	t.Run("keeps the acknowledgement and both notes", func(t *testing.T) {
		alarmID := org.CreateAlarm()
		acknowledgeAlarm(operator, alarmID, "Walking over").RequireStatus(http.StatusOK)

		alarm := servertest.DecodeBody[api.Alarm](resolveAlarm(org.Admin, alarmID, "Latch repaired"))

		assert.Equal(t, &operator.UserID, alarm.AckBy)
		assert.Equal(t, new("Walking over"), alarm.AckNote)
		assert.Equal(t, new("Latch repaired"), alarm.Note)
	})

	t.Run("is audited with its note", func(t *testing.T) {
		alarmID := org.CreateAlarm()

		resolveAlarm(operator, alarmID, "Latch repaired").RequireStatus(http.StatusOK)

		assert.Equal(t, 1, org.CountRows("audit_entries WHERE entity_id = ? AND after->>'note' = 'Latch repaired'", alarmID))
	})

	t.Run("tells a later caller who resolved it", func(t *testing.T) {
		alarmID := createResolvedAlarm(org, object{"resolved_by": operator.UserID})

		refusal := resolveAlarm(org.Admin, alarmID, "Done").RequireError(http.StatusConflict)

		assert.Equal(t, "Sam Reyes has already resolved this alarm.", refusal.Message)
	})

	t.Run("one of several concurrent calls wins", func(t *testing.T) {
		alarmID := org.CreateAlarm()

		responses := servertest.RunConcurrently(6, func(int) servertest.Response { return resolveAlarm(operator, alarmID, "Done") })

		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, servertest.CountByStatus(responses))
	})
}

func TestAlarmOutsideScopeIsNotFound(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteID := org.CreateSite()
	doorID := org.CreateDoor("R1", object{"site_id": siteID})
	alarmID := org.CreateAlarm(object{"site_id": siteID, "door_id": doorID})

	for name, client := range map[string]servertest.Client{
		"another site":         org.CreateUser(api.RoleOperator),
		"another organisation": org.CreateOrganisation().Admin,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, listAlarms(client, "").Items)
			assert.Equal(t, http.StatusNotFound, client.Get("/alarms?siteId="+siteID.String()).Status)
			assert.Equal(t, http.StatusNotFound, client.Get("/alarms?doorId="+doorID.String()).Status)
			assert.Equal(t, http.StatusNotFound, client.Get("/alarms/"+alarmID.String()).Status)
			assert.Equal(t, http.StatusNotFound, acknowledgeAlarm(client, alarmID, "").Status)
			assert.Equal(t, http.StatusNotFound, resolveAlarm(client, alarmID, "Done").Status)
		})
	}
}
