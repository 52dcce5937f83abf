package contract_test

import (
	"image"
	"image/png"
	"log"
	"strings"

	"lintel/server/internal/servertest"
)

const sampleCSV = "employeeCode,fullName,siteName\nN1,Noor Haddad,Head office\nN2,Tom Berg,Head office\n"

var samplePNG = encodeSamplePNG()

// rowNamesByField gives the row that each UUID field refers to.
var rowNamesByField = map[string]rowName{
	"accessGroupId":   "access-groups",
	"actorUserId":     "users",
	"alarmId":         "alarms",
	"doorId":          "doors",
	"doorIds":         "doors",
	"entityId":        "people",
	"hostPersonId":    "people",
	"leaveTypeId":     "leave-types",
	"occupantId":      "people",
	"personId":        "people",
	"personIds":       "people",
	"phoneSiteId":     "sites",
	"replacedPunchId": "punch",
	"shiftId":         "shifts",
	"siteId":          "sites",
	"siteIds":         "sites",
}

// overridesByOperation holds, by field path, the values that a valid request needs and that its schema
// does not imply.
var overridesByOperation = map[string]object{
	"cancelLeaveRequest":     {"path.id": rowName("approvedLeave"), "body.note": "Plans changed"},
	"cancelOvertimeDecision": {"body.note": "Approved in error"},
	"cancelPunchCorrection":  {"path.id": rowName("approvedCorrection"), "body.note": "Wrong day"},
	"checkOutVisitor":        {"path.id": rowName("visitorOnSite")},
	"checkPasswordToken":     {"body.token": rowName("passwordToken")},
	"changePassword":         {"body.currentPassword": servertest.Password, "body.newPassword": "another-password"},
	"createAccessGroup":      {"body.windows[0].to": "17:00"},
	"createLeaveRequest":     {"body.personId": rowName("people")},
	"createPunchCorrection":  {"body.personId": rowName("people"), "body.time": "18:00", "body.direction": "out"},
	"createUser":             {"body.role": "host", "body.personId": rowName("personWithoutUser"), "body.siteIds[0]": rowName("sites")},
	"createVisitor":          {"body.hostPersonId": rowName("people"), "body.expectedAt": samplesByFormat["date-time"]},
	"decideApprovals":        {"body.ids[0]": rowName("leave-requests")},
	"deleteAccessGroup":      {"path.id": rowName("unusedAccessGroup")},
	"deleteDoor":             {"path.id": rowName("terminalDoor")},
	"deleteLeaveType":        {"path.id": rowName("unusedLeaveType")},
	"deleteShift":            {"path.id": rowName("unusedShift")},
	"deleteSite":             {"path.id": rowName("emptySite")},
	"enrolCredential":        {"body.value": "9001"},
	"ingestEvents": {
		"body.events[0].readerId": "lobby", "body.events[0].direction": "out",
		"body.events[0].credentialKind": "card", "body.events[0].credentialValue": "1004",
	},
	"inviteHosts":            {"body.personIds[0]": rowName("personWithoutUser")},
	"listLeaveBalances":      {"query.personId": rowName("people")},
	"lookUpVisitor":          {"body.badgeCode": rowName("badgeCode")},
	"markNotificationsShown": {"body.ids[0]": rowName("notification")},
	"previewCardRange":       {"body.firstNumber": "9001"},
	"previewImport":          {"form.file": sampleCSV},
	"readImportColumns":      {"form.file": sampleCSV},
	"previewLeave":           {"query.personId": rowName("people")},
	"previewPunchCorrection": {"query.personId": rowName("people"), "query.time": "18:00", "query.direction": "out"},
	"reactivateCredential":   {"path.id": rowName("suspendedCredential")},
	"reactivatePerson":       {"path.id": rowName("inactivePerson")},
	"reactivateUser":         {"path.id": rowName("inactiveUser")},
	"recordHeartbeat":        {"body.readers[0].readerId": "lobby"},
	"reportUnlockOutcome":    {"path.id": rowName("unlock-commands")},
	"setDeviceLogin":         {"path.id": rowName("terminalDoor")},
	"setPassword":            {"body.token": rowName("passwordToken")},
	"setVisitorPhoto":        {"form.file": samplePNG},
	"signIn":                 {"body.email": rowName("hostEmail")},
	"updateAccessGroup":      {"body.version": 1, "body.windows[0].to": "17:00"},
	"updateDoor":             {"body.version": 1},
	"updateLeaveType":        {"body.version": 1},
	"updateOrganisation":     {"body.version": 2},
	"updatePolicy":           {"body.version": 2},
	"updateSite":             {"body.version": 1},
	"updateVisitor":          {"body.version": 1, "body.expectedDate": "2027-03-02", "body.expectedTime": "09:00"},
}

func encodeSamplePNG() string {
	var content strings.Builder
	if err := png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))); err != nil {
		log.Panic(err)
	}
	return content.String()
}
