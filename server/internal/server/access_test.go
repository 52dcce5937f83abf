package server_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

var (
	allRoles             = []api.Role{api.RoleAdmin, api.RoleOperator, api.RoleHR, api.RoleHost}
	pathParameterPattern = regexp.MustCompile(`:\w+`)
)

// expectedAccess states who may call each operation, independently of the x-access lists that it checks.
var expectedAccess = []struct{ callers, operationIDs string }{
	// Signing in.
	{"public", "getHealth signIn requestPasswordReset checkPasswordToken setPassword"},
	// Site gateways.
	{"gateway", "ingestEvents recordHeartbeat getGatewaySnapshot claimUnlockCommands reportUnlockOutcome"},
	// A user's own account and Home.
	{"admin operator hr host", `
		signOut getProfile changePassword updateOwnPhone registerDevice unregisterDevice getNotificationSettings
		updateNotificationSettings listNotifications markNotificationsShown getHomeSummary`},
	// Alarms, door state, unlock, lockdown and roll call.
	{"admin operator", `
		listAlarms getAlarm acknowledgeAlarm resolveAlarm getDoor countDoorStates listDeviceHealth
		listPersonTerminals checkAccess unlockDoor getUnlockCommand resetAntiPassback listLockdowns getSiteLockdown
		startLockdown liftLockdown getRoster getSiteRollCall listRollCalls getRollCall mergeRollCall
		listRollCallEntries exportRollCall getRollCallPrintout`},
	// Door events; a host reads their own punches.
	{"admin operator hr host", "listDoorEvents"},
	// People on site and late arrivals.
	{"admin operator hr", "listPeopleOnSite listLateArrivals"},
	// Reading people.
	{"admin operator hr", "listPeople listPersonSummaries getPerson"},
	// Suspending a credential.
	{"admin operator", "suspendCredential"},
	// Assigning a shift.
	{"admin hr", "assignShift"},
	// Editing people.
	{"admin", `
		createPerson updatePerson deactivatePerson reactivatePerson assignAccessGroup
		enrolCredential reactivateCredential
		revokeCredential previewCardRange assignCards listPresentedCards`},
	// Attendance and leave; a host has their own.
	{"admin hr host", `
		listAttendanceDays getAttendanceTotals getAttendanceDay listHolidays listLeaveBalances previewLeave
		listLeaveRequests createLeaveRequest cancelLeaveRequest listPunchCorrections previewPunchCorrection
		createPunchCorrection cancelPunchCorrection`},
	// Approvals, and the rules that they rest on.
	{"admin hr", `
		getApprovalCounts decideApprovals listOvertimeApprovals cancelOvertimeDecision getLeaveContext
		getCorrectionEffect getShift getPolicy`},
	// Reading visitors; a host reads their own.
	{"admin operator hr host", "listVisitors getVisitor getVisitActivity getVisitorPhoto getVisitorCounts"},
	// Registering visitors.
	{"admin operator host", "createVisitor updateVisitor cancelVisitor"},
	// Reception and the blocklist.
	{"admin operator", `
		lookUpVisitor screenVisitor checkInVisitor denyVisitor checkOutVisitor setVisitorPhoto getVisitorInlinePhoto
		listBlockEntries createBlockEntry deleteBlockEntry`},
	// Reports.
	{"admin operator hr", "getDoorEventReport getVisitorReport createWebTicket"},
	{"admin operator", "getAlarmReport"},
	{"admin hr", "getAttendanceReport getAttendanceDayReport"},
	// Names for pickers and filters.
	{"admin operator hr host", "listSites getSite"},
	{"admin operator hr", "listDoors"},
	{"admin operator", "listAccessGroups"},
	{"admin hr host", "listShifts listLeaveTypes"},
	// Editing sites, doors, groups, shifts and policies.
	{"admin", `
		getOrganisation updateOrganisation getSetupProgress createSite updateSite deleteSite createDoor updateDoor
		deleteDoor setDeviceLogin getAccessGroup createAccessGroup updateAccessGroup deleteAccessGroup createShift
		updateShift deleteShift createHoliday deleteHoliday createLeaveType updateLeaveType deleteLeaveType
		updatePolicy getVisitorPolicy updateVisitorPolicy`},
	// Imports, users, gateways and the audit log.
	{"admin", `
		listImports getImport readImportColumns previewImport checkImport commitImport downloadImportErrors
		downloadImportTemplate listUsers getUser createUser updateUser deactivateUser reactivateUser
		issuePasswordLink listHostCandidates inviteHosts listFailedDeliveries retryDelivery listGateways getGateway
		createGateway updateGateway rotateGatewayKey revokeGateway listAuditEntries listAuditEntityTypes
		listAuditActors`},
}

func TestEachOperationAllowsTheExpectedCallers(t *testing.T) {
	expectedCallersByID := map[string][]string{}
	for _, rule := range expectedAccess {
		for operationID := range strings.FieldsSeq(rule.operationIDs) {
			expectedCallersByID[operationID] = strings.Fields(rule.callers)
		}
	}

	for _, operation := range api.Operations {
		assert.ElementsMatch(t, expectedCallersByID[operation.ID], operation.Access, operation.ID)
		delete(expectedCallersByID, operation.ID)
	}
	assert.Empty(t, expectedCallersByID, "expectedAccess names operations that do not exist")
}

func callOperation(client servertest.Client, operation api.Operation) servertest.Response {
	return client.Send(operation.Method, pathParameterPattern.ReplaceAllString(operation.Path, uuid.NewString()), nil)
}

func TestEveryOperationHasAnAccessRule(t *testing.T) {
	for _, operation := range api.Operations {
		assert.NotEmpty(t, operation.Access, operation.ID)
		if operation.AllowsCaller(api.AccessPublic) || operation.AllowsCaller(api.AccessGateway) {
			assert.Len(t, operation.Access, 1, operation.ID)
		} else {
			assert.Subset(t, []string{"admin", "operator", "hr", "host"}, operation.Access, operation.ID)
		}
	}
}

func TestAnonymousCallerReachesOnlyPublicOperations(t *testing.T) {
	anonymous := servertest.NewServer(t).NewClient("")

	for _, operation := range api.Operations {
		isRefused := callOperation(anonymous, operation).Status == http.StatusUnauthorized
		assert.Equal(t, !operation.AllowsCaller(api.AccessPublic), isRefused, operation.ID)
	}
}

func TestGatewayKeyReachesNoUserOperation(t *testing.T) {
	gateway := servertest.NewOrganisation(t).CreateGateway()

	for _, operation := range api.Operations {
		if !operation.AllowsCaller(api.AccessPublic) && !operation.AllowsCaller(api.AccessGateway) {
			assert.Equal(t, http.StatusUnauthorized, callOperation(gateway, operation).Status, operation.ID)
		}
	}
}

func TestSessionTokenReachesNoGatewayOperation(t *testing.T) {
	admin := servertest.NewOrganisation(t).Admin

	for _, operation := range api.Operations {
		if operation.AllowsCaller(api.AccessGateway) {
			assert.Equal(t, http.StatusUnauthorized, callOperation(admin, operation).Status, operation.ID)
		}
	}
}

func TestEveryRoleAgainstEveryOperation(t *testing.T) {
	org := servertest.NewOrganisation(t)

	for _, role := range allRoles {
		for _, operation := range api.Operations {
			if operation.AllowsCaller(api.AccessPublic) || operation.AllowsCaller(api.AccessGateway) {
				continue
			}
			// Some operations end the caller's session.
			user := org.CreateUser(role, servertest.Object{"person_id": org.CreatePerson()})
			status := callOperation(user, operation).Status
			assert.Equal(t, !operation.AllowsCaller(string(role)), status == http.StatusForbidden, "%s %s", role, operation.ID)
			assert.Less(t, status, http.StatusInternalServerError, "%s %s", role, operation.ID)
		}
	}
}
