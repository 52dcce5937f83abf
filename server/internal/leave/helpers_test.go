package leave_test

import (
	"fmt"
	"net/http"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

func setQuota(office *servertest.Office, yearlyQuota float64) {
	office.Admin.Put("/leave-types/"+office.LeaveTypeID.String(), object{"name": "Annual", "yearlyQuota": yearlyQuota, "version": 1}).
		RequireStatus(http.StatusOK)
}

// getBalance returns the host's annual leave.
func getBalance(office *servertest.Office, year int) api.LeaveBalance {
	return servertest.DecodeBody[api.LeaveBalanceList](office.Host.Get(fmt.Sprint("/leave-balances?year=", year))).Items[0]
}

func createApprovedLeave(office *servertest.Office, fromDate, toDate string, overrides ...object) api.LeaveRequest {
	request := office.RequestLeave(office.Host, fromDate, toDate, overrides...)
	office.ApproveItems(api.ApprovalKindLeave, request.ID)
	return request
}

func postCancellation(employee servertest.Employee, request api.LeaveRequest, note string) servertest.Response {
	return employee.Post("/leave-requests/"+request.ID.String()+"/cancel", object{"note": note})
}
