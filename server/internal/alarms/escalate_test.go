package alarms_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

// createSiteWithAlarm has an admin, an operator and an HR user, each with a phone number.
func createSiteWithAlarm(t *testing.T, alarmType api.AlarmType, state api.AlarmState) *servertest.Organisation {
	org := servertest.NewOrganisation(t)
	org.CreateUser(api.RoleOperator)
	org.CreateUser(api.RoleHR)
	org.ExecuteSQL("UPDATE users SET phone = '+1312555010' || length(role)")
	org.CreateAlarm(object{"door_id": org.CreateDoor("R1"), "type": alarmType, "state": state})
	return org
}

func TestOpenFireAlarmIsEscalatedAfterSixtySeconds(t *testing.T) {
	org := createSiteWithAlarm(t, api.AlarmTypeFire, api.AlarmStateOpen)
	org.Clock.Advance(59 * time.Second)
	org.RunJobs()
	require.Empty(t, org.Sent.ListSMS())

	org.Clock.Advance(time.Second)
	org.RunJobs()

	require.Len(t, org.Sent.ListSMS(), 2)
	assert.Regexp(t, `Fire alarm not acknowledged\W+Door R1, Site \d+, 10:00`, org.Sent.ListSMS()[0].Text)
	assert.Len(t, org.Sent.ListEmails(), 2)
}

func TestConcurrentInstancesEscalateOnce(t *testing.T) {
	org := createSiteWithAlarm(t, api.AlarmTypeFire, api.AlarmStateOpen)
	org.Clock.Advance(time.Minute)

	errs := servertest.RunConcurrently(4, func(int) error { return alarms.NewService(org.Deps).EscalateFireAlarms(t.Context()) })
	org.RunJobs()

	require.NoError(t, errors.Join(errs...))
	assert.Len(t, org.Sent.ListSMS(), 2)
	assert.Equal(t, 1, org.CountRows("audit_entries WHERE action = 'escalated'"))
}

func TestAcknowledgedFireAlarmIsNotEscalated(t *testing.T) {
	org := createSiteWithAlarm(t, api.AlarmTypeFire, api.AlarmStateAcknowledged)

	org.Clock.Advance(time.Minute)
	org.RunJobs()

	assert.Empty(t, org.Sent.ListSMS())
}

func TestTamperAlarmIsNotEscalated(t *testing.T) {
	org := createSiteWithAlarm(t, api.AlarmTypeTamper, api.AlarmStateOpen)

	org.Clock.Advance(time.Minute)
	org.RunJobs()

	assert.Empty(t, org.Sent.ListSMS())
}
