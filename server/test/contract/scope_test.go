package contract_test

import (
	"context"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

const emptyList = `{"items":[],"nextCursor":null}`

var (
	uuidPattern = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)
	// A snapshot's cursor changes with every transaction on the database server.
	snapshotCursorPattern = regexp.MustCompile(`"cursor":"[^"]*"`)
)

// boundary is a limit of scope: callers must neither see nor change the rows that addForeignRows adds.
type boundary struct {
	callers        []string
	addForeignRows func(own rowSet) rowSet
	// exemptOperationID crosses the boundary by design.
	exemptOperationID string
}

var boundaries = map[string]boundary{
	"organisation": {
		callers:        []string{"admin", "operator", "hr", "host", api.AccessGateway},
		addForeignRows: func(own rowSet) rowSet { return own.createRowSet() },
	},
	"site": {
		callers:        []string{"operator", "hr", "host", api.AccessGateway},
		addForeignRows: func(own rowSet) rowSet { return own.withNewSite().withNewPerson() },
		// A card from any site can be swiped at this one.
		exemptOperationID: "getGatewaySnapshot",
	},
	"person": {
		callers:        []string{"host"},
		addForeignRows: rowSet.withNewPerson,
	},
}

// call is a valid request for the caller's own rows.
type call struct {
	requestBuilder
	name   string
	caller servertest.Client
}

func runForEachBoundary(t *testing.T, run func(t *testing.T, b boundary, own rowSet)) {
	t.Parallel()
	for name, b := range boundaries {
		t.Run(name, func(t *testing.T) { run(t, b, startServer(t).createRowSet()) })
	}
}

func (b boundary) listCalls(own rowSet) []call {
	var calls []call
	for _, o := range operations {
		for _, access := range b.callers {
			if o.AllowsCaller(access) && o.ID != b.exemptOperationID {
				calls = append(calls, call{newRequestBuilder(o, own), o.ID + " as " + access, own.getCaller(access)})
			}
		}
	}
	return calls
}

// listReads returns each GET alone, and with each value of each of its parameters.
func (b boundary) listReads(own rowSet) []call {
	var reads []call
	for _, c := range b.listCalls(own) {
		if c.operation.Method != http.MethodGet {
			continue
		}
		reads = append(reads, c)
		for _, f := range c.operation.listFields() {
			for _, value := range append([]any{c.buildValue(f)}, f.schema.Enum...) {
				reads = append(reads, call{c.withValue(f.path, value), c.name + " with " + f.path, c.caller})
			}
		}
	}
	return reads
}

func assertSameResponses(t *testing.T, reads []call, applyChange func()) {
	// An export adds an audit entry. In reverse, the audit log is read after the exports, and then before.
	expectedBodies := make([]string, len(reads))
	for index, read := range slices.Backward(reads) {
		expectedBodies[index] = getComparableBody(read.send(read.caller))
	}
	applyChange()
	for index, read := range reads {
		assert.Equal(t, expectedBodies[index], getComparableBody(read.send(read.caller)), read.name)
	}
}

func TestForeignRowsChangeNoResponse(t *testing.T) {
	runForEachBoundary(t, func(t *testing.T, b boundary, own rowSet) {
		assertSameResponses(t, b.listReads(own), func() { b.addForeignRows(own) })
	})
}

func TestSecurityDataChangesNoResponseToHROrAHost(t *testing.T) {
	rows := startServer(t).createRowSet()

	assertSameResponses(t, boundary{callers: []string{"hr", "host"}}.listReads(rows), func() {
		rows.postEvent("2027-03-01 19:00:00", object{"type": "doorOpened"})
		rows.post(rows.org.Admin, "/block-entries", object{"fullName": "Sample Visitor", "phone": "+13125550100", "reason": "Theft"})
		rows.post(rows.org.Admin, "/visitors/"+rows.ids["visitors"]+"/screen", nil)
	})
}

func TestLeaveDataChangesNoResponseToAnOperator(t *testing.T) {
	rows := startServer(t).createRowSet()

	assertSameResponses(t, boundary{callers: []string{"operator"}}.listReads(rows), func() {
		rows.post(rows.org.Admin, "/leave-requests", object{
			"personId": rows.ids["personWithoutUser"], "leaveTypeId": rows.ids["leave-types"],
			"from": "2027-03-01", "to": "2027-03-01", "reason": "Surgery",
		})
	})
}

func TestForeignIDIsAnsweredLikeAnUnknownOne(t *testing.T) {
	runForEachBoundary(t, func(t *testing.T, b boundary, own rowSet) {
		foreign := b.addForeignRows(own)
		unknown := replaceForeignIDs(own, foreign)

		for _, c := range b.listCalls(own) {
			unknownCalls := c.listSubstitutions(unknown)
			for index, foreignCall := range c.listSubstitutions(foreign) {
				actual, expected := foreignCall.send(c.caller), unknownCalls[index].send(c.caller)

				if c.operation.Method == http.MethodGet || expected.Status >= http.StatusBadRequest {
					assert.Contains(t, []string{getComparableBody(expected), emptyList}, getComparableBody(actual), foreignCall.name)
				}
			}
		}
	})
}

func TestForeignIDInThePathIsNotFound(t *testing.T) {
	runForEachBoundary(t, func(t *testing.T, b boundary, own rowSet) {
		foreign := b.addForeignRows(own)

		for _, c := range b.listCalls(own) {
			for _, foreignCall := range c.listSubstitutions(foreign) {
				if strings.HasSuffix(foreignCall.name, "path.id") {
					assert.Equal(t, http.StatusNotFound, foreignCall.send(c.caller).Status, foreignCall.name)
				}
			}
		}
	})
}

func TestWriteNeitherChangesNorRefersToAForeignRow(t *testing.T) {
	runForEachBoundary(t, func(t *testing.T, b boundary, own rowSet) {
		ownIDs := findIDs(own.dumpRows(t.Context()))
		foreign := b.addForeignRows(own)
		initialRows := own.dumpRows(t.Context())
		foreignIDs := subtractItems(findIDs(initialRows), ownIDs)
		var changedRows []string
		own.beforeRollback = func(ctx context.Context) {
			rows := own.dumpRows(ctx)
			changedRows = append(subtractItems(rows, initialRows), subtractItems(initialRows, rows)...)
		}

		for _, c := range b.listCalls(own) {
			if c.operation.Method == http.MethodGet {
				continue
			}
			for _, write := range append(c.listSubstitutions(foreign), c) {
				changedRows = nil
				response := write.send(c.caller)

				for _, text := range append(changedRows, string(response.Body)) {
					hasForeignID := slices.ContainsFunc(foreignIDs, func(id string) bool { return strings.Contains(text, id) })
					assert.False(t, hasForeignID, "%s: %s", write.name, text)
				}
			}
		}
	})
}

// listSubstitutions returns c with each one of its references taken from other, and with all of them.
func (c call) listSubstitutions(other rowSet) []call {
	var calls []call
	for _, f := range c.operation.listFields() {
		if name, isReference := c.findRowName(f); isReference && other.ids[name] != c.rows.ids[name] {
			calls = append(calls, call{c.withValue(f.path, other.ids[name]), c.name + " with a foreign " + f.path, c.caller})
		}
	}
	return append(calls, call{newRequestBuilder(c.operation, other), c.name + " with foreign rows", c.caller})
}

// replaceForeignIDs returns foreign with an unused ID in place of each one that own does not share.
func replaceForeignIDs(own, foreign rowSet) rowSet {
	foreign.ids = maps.Clone(foreign.ids)
	for name, id := range foreign.ids {
		if id != own.ids[name] {
			foreign.ids[name] = uuid.NewString()
		}
	}
	return foreign
}

func getComparableBody(response servertest.Response) string {
	body := jsontext.Value(response.Body)
	_ = body.Canonicalize() // A body that is not JSON stays as it is.
	return snapshotCursorPattern.ReplaceAllString(string(body), "")
}

func findIDs(rows []string) []string {
	return uuidPattern.FindAllString(strings.Join(rows, " "), -1)
}

func subtractItems(items, removedItems []string) []string {
	sorted := slices.Sorted(slices.Values(removedItems))
	return slices.DeleteFunc(slices.Clone(items), func(item string) bool {
		_, found := slices.BinarySearch(sorted, item)
		return found
	})
}
