package alarms_test

import (
	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

func createResolvedAlarm(org *servertest.Organisation, overrides ...object) uuid.UUID {
	resolution := object{"state": "resolved", "resolved_by": org.Admin.UserID, "resolved_at": org.Clock.Now(), "note": "Checked"}
	return org.CreateAlarm(append([]object{resolution}, overrides...)...)
}

func listAlarms(client servertest.Client, query string) api.AlarmList {
	return servertest.DecodeBody[api.AlarmList](client.Get("/alarms?" + query))
}

func getAlarm(client servertest.Client, alarmID uuid.UUID) api.Alarm {
	return servertest.DecodeBody[api.Alarm](client.Get("/alarms/" + alarmID.String()))
}

func acknowledgeAlarm(client servertest.Client, alarmID uuid.UUID, note string) servertest.Response {
	return client.Post("/alarms/"+alarmID.String()+"/ack", object{"note": note})
}

func resolveAlarm(client servertest.Client, alarmID uuid.UUID, note string) servertest.Response {
	return client.Post("/alarms/"+alarmID.String()+"/resolve", object{"note": note})
}

func getAlarmIDs(list api.AlarmList) []uuid.UUID {
	var alarmIDs []uuid.UUID
	for _, alarm := range list.Items {
		alarmIDs = append(alarmIDs, alarm.ID)
	}
	return alarmIDs
}

// collectAlarmIDs follows nextCursor to the last page.
func collectAlarmIDs(client servertest.Client, query string) []uuid.UUID {
	return getAlarmIDs(api.AlarmList{Items: servertest.ListAllItems[api.Alarm](client, "/alarms?"+query)})
}
