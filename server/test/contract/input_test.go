package contract_test

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"math"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/servertest"
)

var forgedKeyValues = []any{
	nil, true, -1, math.MaxInt64, "", "a\x00b", specialCharacters, []any{nil},
	"0000-01-01", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59",
}

func describeExchange(o operation, path string, value any, response servertest.Response) string {
	return fmt.Sprintf("%s with %s=%.50q: %d %.300s", o.ID, path, fmt.Sprint(value), response.Status, response.Body)
}

// assertDocumentedResponse checks the status, content type and JSON body against openapi.yaml.
func assertDocumentedResponse(t *testing.T, o operation, response servertest.Response, description string) {
	t.Helper()
	documented := o.spec.Responses.Status(response.Status)
	if response.Status >= http.StatusBadRequest && response.Status < http.StatusInternalServerError {
		documented = o.spec.Responses.Default()
	}
	if !assert.NotNil(t, documented, description) || len(documented.Value.Content) == 0 {
		return
	}
	contentType := response.Header.Get("Content-Type")
	content := documented.Value.Content.Get(contentType)
	if assert.NotNil(t, content, description) && strings.HasPrefix(contentType, "application/json") {
		var body any
		require.NoError(t, json.Unmarshal(response.Body, &body), description)
		assert.NoError(t, content.Schema.Value.VisitJSON(body), description)
	}
}

func TestFixtureHasRowsInEveryTable(t *testing.T) {
	rows := startServer(t).createRowSet()

	for _, table := range rows.listTables(t.Context()) {
		// This work queue has rows only during a large recompute.
		if table != "queued_recomputes" {
			assert.NotZero(t, rows.CountRows(table), table)
		}
	}
}

func TestValidRequestSucceeds(t *testing.T) {
	rows := startServer(t).createRowSet()

	for _, o := range operations {
		for _, access := range o.Access {
			response := newRequestBuilder(o, rows).send(rows.getCaller(access))

			description := describeExchange(o, "caller", access, response)
			// A host can cancel only a pending correction, and an approver only an approved one.
			isRefusalExpected := o.ID == "cancelPunchCorrection" && access == "host"
			assert.Equal(t, isRefusalExpected, response.Status >= http.StatusMultipleChoices, description)
			assertDocumentedResponse(t, o, response, description)
		}
	}
}

func TestInvalidValueIsRefusedByName(t *testing.T) {
	rows := startServer(t).createRowSet()

	for _, o := range operations {
		for _, f := range o.listFields() {
			for _, value := range listInvalidValues(f) {
				response := newRequestBuilder(o, rows).withValue(f.path, value).send(rows.getCaller(o.Access[0]))

				assert.Regexp(t, buildRefusalPattern(f), getRefusal(response), describeExchange(o, f.path, value, response))
			}
		}
	}
}

func buildRefusalPattern(f field) string {
	if f.path == "body.events[0]" {
		// The position of its result identifies an event.
		return "invalidInput"
	}
	return `\b` + f.getName() + `\b`
}

// getRefusal returns the text of a 4xx response, or of the error for one event of a batch.
func getRefusal(response servertest.Response) string {
	if response.Status >= http.StatusBadRequest && response.Status < http.StatusInternalServerError {
		return string(response.Body)
	}
	_, eventError, _ := strings.Cut(string(response.Body), `"error":`)
	return eventError
}

func TestExtremeValueGetsADocumentedResponse(t *testing.T) {
	rows := startServer(t).createRowSet()

	for _, o := range operations {
		builder := newRequestBuilder(o, rows)
		for _, f := range o.listFields() {
			for _, value := range listExtremeValues(f, builder.buildValue(f)) {
				response := builder.withValue(f.path, value).send(rows.getCaller(o.Access[0]))

				assertDocumentedResponse(t, o, response, describeExchange(o, f.path, value, response))
			}
		}
	}
}

func TestMalformedBodyIsRefused(t *testing.T) {
	rows := startServer(t).createRowSet()
	bodies := []string{"{", "[]", `"text"`, "\xff", `{"a": 1, "a": 2}`, strings.Repeat(`{"a":`, 20_000)}

	for _, o := range operations {
		if o.spec.RequestBody == nil {
			continue
		}
		builder := newRequestBuilder(o, rows)
		caller := rows.getCaller(o.Access[0]).WithHeader("Content-Type", "multipart/form-data; boundary=absent")
		for _, body := range bodies {
			response := caller.Send(o.Method, builder.buildURL(), []byte(body))

			assert.NotEmpty(t, getRefusal(response), describeExchange(o, "body", body, response))
		}
	}
}

func TestForgedCursorGetsADocumentedResponse(t *testing.T) {
	rows := startServer(t).createRowSet()
	rows.withNewSite().withNewPerson()

	for _, o := range operations {
		if o.spec.Parameters.GetByInAndName("query", "cursor") == nil {
			continue
		}
		builder, caller := newRequestBuilder(o, rows), rows.getCaller(o.Access[0])
		firstPage := servertest.DecodeBody[object](builder.withValue("query.limit", 1).send(caller))
		cursor, found := cmp.Or(firstPage["nextCursor"], firstPage["cursor"]).(string)
		assert.True(t, found, "the fixture needs two rows for %s", o.ID)

		for _, key := range forgeCursorKeys(t, cursor) {
			response := builder.withValue("query.cursor", base64.RawURLEncoding.EncodeToString(key)).send(caller)

			assertDocumentedResponse(t, o, response, describeExchange(o, "cursor", string(key), response))
		}
	}
}

// forgeCursorKeys returns the JSON sort key in cursor with each of its members, or the whole, replaced.
func forgeCursorKeys(t *testing.T, cursor string) (encodedKeys [][]byte) {
	content, err := base64.RawURLEncoding.DecodeString(cursor)
	require.NoError(t, err)
	var members object
	_ = json.Unmarshal(content, &members) // A key that is not an object has no members.
	addKey := func(key any) {
		encoded, err := json.Marshal(key)
		require.NoError(t, err)
		encodedKeys = append(encodedKeys, encoded)
	}
	addKey(object{})
	for _, value := range forgedKeyValues {
		addKey(value)
		for name := range members {
			forged := maps.Clone(members)
			forged[name] = value
			addKey(forged)
		}
	}
	return encodedKeys
}
