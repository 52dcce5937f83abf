package alarms_test

import (
	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

func createAlarm(org *servertest.Organisation, overrides ...object) uuid.UUID {
	return org.InsertRow("alarms", object{
		"site_id": org.SiteID, "type": "doorForced", "state": "open", "raised_at": org.Clock.Now(),
	}, overrides...)
}

func createResolvedAlarm(org *servertest.Organisation, overrides ...object) uuid.UUID {
	resolution := object{"state": "resolved", "resolved_by": org.Admin.UserID, "resolved_at": org.Clock.Now(), "note": "Checked"}
	return createAlarm(org, append([]object{resolution}, overrides...)...)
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
	page := listAlarms(client, query)
	alarmIDs := getAlarmIDs(page)
	for page.NextCursor != nil {
		page = listAlarms(client, query+"&cursor="+*page.NextCursor)
		alarmIDs = append(alarmIDs, getAlarmIDs(page)...)
	}
	return alarmIDs
}
