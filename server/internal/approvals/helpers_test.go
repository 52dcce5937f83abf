package approvals_test

import (
	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

const (
	approved = api.ApprovalOutcomeApproved
	rejected = api.ApprovalOutcomeRejected
)

var listPathsByKind = map[api.ApprovalKind]string{
	api.ApprovalKindLeave:      "/leave-requests",
	api.ApprovalKindCorrection: "/punch-corrections",
	api.ApprovalKindOvertime:   "/overtime-approvals",
}

// item has the fields that every kind shares.
type item struct {
	ID         string                `json:"id"`
	PersonName string                `json:"personName"`
	State      api.ApprovalState     `json:"state"`
	Decision   *api.ApprovalDecision `json:"decision"`
}

type itemPage struct {
	Items      []item  `json:"items"`
	NextCursor *string `json:"nextCursor"`
}

// createPendingItems gives employee one pending item of each kind, and returns their IDs.
func createPendingItems(office *servertest.Office, employee servertest.Employee) map[api.ApprovalKind]string {
	office.PostPunches(employee, "in 02-26 09:25, out 02-26 18:30")
	correction := employee.Post("/punch-corrections", object{"date": "2027-02-25", "direction": "in", "time": "09:00", "reason": "No card"})
	return map[api.ApprovalKind]string{
		api.ApprovalKindLeave:      office.RequestLeave(employee, "03-02", "03-03").ID.String(),
		api.ApprovalKindCorrection: servertest.DecodeBody[item](correction).ID,
		api.ApprovalKindOvertime:   employee.PersonID.String() + "_2027-02-26_35",
	}
}

// listItems reads every page of a view, two items at a time.
func listItems(approver servertest.Employee, kind api.ApprovalKind, view api.ApprovalView) []item {
	return servertest.ListAllItems[item](approver.Client, listPathsByKind[kind]+"?limit=2&view="+string(view))
}

func listNames(items []item) (names []string) {
	for _, listed := range items {
		names = append(names, listed.PersonName)
	}
	return names
}

func getCounts(approver servertest.Employee) api.ApprovalCounts {
	return servertest.DecodeBody[api.ApprovalCounts](approver.Get("/approval-counts"))
}
