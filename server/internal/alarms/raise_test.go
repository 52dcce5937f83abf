package alarms_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func buildTrigger(org *servertest.Organisation, alarmType api.AlarmType) alarms.Trigger {
	return alarms.Trigger{
		OrgID: org.ID, SiteID: org.SiteID, Type: alarmType, DoorID: new(org.CreateDoor("R1")), RaisedAt: org.Clock.Now(),
	}
}

func TestRaiseAlarms(t *testing.T) {
	server := servertest.NewServer(t)
	service := alarms.NewService(server.Deps)

	t.Run("concurrent callers raise one alarm for one opening", func(t *testing.T) {
		org := server.CreateOrganisation()
		trigger := buildTrigger(org, api.AlarmTypeDoorHeld)
		trigger.OnsetAt = new(org.Clock.Now())

		errs := servertest.RunConcurrently(8, func(int) error { return service.RaiseAlarms(t.Context(), trigger) })

		require.NoError(t, errors.Join(errs...))
		assert.Len(t, listAlarms(org.Admin, "").Items, 1)
	})

	t.Run("an opening whose alarm was resolved raises no other", func(t *testing.T) {
		org := server.CreateOrganisation()
		trigger := buildTrigger(org, api.AlarmTypeDoorHeld)
		trigger.OnsetAt = new(org.Clock.Now())
		createResolvedAlarm(org, object{"type": "doorHeld", "door_id": trigger.DoorID, "onset_at": trigger.OnsetAt})

		require.NoError(t, service.RaiseAlarms(t.Context(), trigger))

		assert.Zero(t, listAlarms(org.Admin, "").OpenCount)
	})

	t.Run("a second opening raises its own alarm", func(t *testing.T) {
		org := server.CreateOrganisation()
		first := buildTrigger(org, api.AlarmTypeDoorHeld)
		second := first
		first.OnsetAt, second.OnsetAt = new(org.Clock.Now().Add(-time.Hour)), new(org.Clock.Now())

		require.NoError(t, service.RaiseAlarms(t.Context(), first, second))

		assert.Equal(t, 2, listAlarms(org.Admin, "").OpenCount)
	})

	t.Run("a repeating fire signal has one open alarm", func(t *testing.T) {
		org := server.CreateOrganisation()
		trigger := buildTrigger(org, api.AlarmTypeFire)

		require.NoError(t, service.RaiseAlarms(t.Context(), trigger, trigger))

		assert.Len(t, listAlarms(org.Admin, "").Items, 1)
	})

	t.Run("a fire after an acknowledged one opens a new alarm", func(t *testing.T) {
		org := server.CreateOrganisation()
		trigger := buildTrigger(org, api.AlarmTypeFire)
		require.NoError(t, service.RaiseAlarms(t.Context(), trigger))
		acknowledgeAlarm(org.Admin, listAlarms(org.Admin, "").Items[0].ID, "").RequireStatus(http.StatusOK)

		require.NoError(t, service.RaiseAlarms(t.Context(), trigger))

		assert.Equal(t, 1, listAlarms(org.Admin, "").OpenCount)
	})
}
