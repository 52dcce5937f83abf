package alarms_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/platform/messaging"
	"lintel/server/internal/servertest"
)

// raiseAndListPushes returns what the phone of a new operator has received.
func raiseAndListPushes(t *testing.T, org *servertest.Organisation, batches ...[]alarms.Trigger) []messaging.Push {
	t.Helper()
	org.RegisterPushDevice(org.CreateUser(api.RoleOperator))
	for _, triggers := range batches {
		require.NoError(t, alarms.NewService(org.Deps).RaiseAlarms(t.Context(), triggers...))
	}
	org.RunJobs()
	return org.Sent.ListPushes()
}

func buildTriggers(org *servertest.Organisation, alarmType api.AlarmType, doorCount int, age time.Duration) []alarms.Trigger {
	triggers := make([]alarms.Trigger, doorCount)
	for index := range triggers {
		triggers[index] = alarms.Trigger{
			OrgID: org.ID, SiteID: org.SiteID, Type: alarmType,
			DoorID: new(org.CreateDoor(fmt.Sprint("R", index+1))), RaisedAt: org.Clock.Now().Add(-age),
		}
	}
	return triggers
}

func TestAlarmIsPushedToSecurityAndNotToHR(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.RegisterPushDevice(org.CreateUser(api.RoleHR))

	pushes := raiseAndListPushes(t, org, buildTriggers(org, api.AlarmTypeDoorForced, 1, 0))

	alarm := listAlarms(org.Admin, "").Items[0]
	require.Len(t, pushes, 1)
	require.Equal(t, "Door R1, "+alarm.SiteName+", 10:00", pushes[0].Body)
	require.Equal(t, "alarms/"+alarm.ID.String(), pushes[0].Path)
}

func TestAlarmsRaisedTogetherShareOnePush(t *testing.T) {
	org := servertest.NewOrganisation(t)

	pushes := raiseAndListPushes(t, org, buildTriggers(org, api.AlarmTypeDeviceOffline, 12, 0))

	require.Len(t, pushes, 1)
	require.Contains(t, pushes[0].Body, "Door R1 and 11 more")
}

func TestBatchesOfOldAlarmsShareOnePush(t *testing.T) {
	org := servertest.NewOrganisation(t)
	triggers := buildTriggers(org, api.AlarmTypeDoorForced, 6, 3*time.Hour)

	pushes := raiseAndListPushes(t, org, triggers[:3], triggers[3:])

	require.Len(t, pushes, 1)
	require.Equal(t, "Earlier alarms have come in", pushes[0].Title)
}

func TestOldFireIsPushedAndMarkedLate(t *testing.T) {
	org := servertest.NewOrganisation(t)

	pushes := raiseAndListPushes(t, org, buildTriggers(org, api.AlarmTypeFire, 1, time.Hour))

	require.Equal(t, messaging.PushCategoryFire, pushes[0].Category)
	require.Contains(t, pushes[0].Body, "Mon 1 Mar 09:00 (reported late)")
}

func TestResolvedAlarmNoLongerPopsUp(t *testing.T) {
	org := servertest.NewOrganisation(t)
	operator := org.CreateUser(api.RoleOperator)
	require.NoError(t, alarms.NewService(org.Deps).RaiseAlarms(t.Context(), buildTrigger(org, api.AlarmTypeDoorForced)))

	resolveAlarm(org.Admin, listAlarms(org.Admin, "").Items[0].ID, "Checked").RequireStatus(http.StatusOK)

	require.Empty(t, servertest.DecodeBody[api.NotificationList](operator.Get("/me/notifications")).Items)
}
