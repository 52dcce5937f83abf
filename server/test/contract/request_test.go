package contract_test

import (
	"bytes"
	"fmt"
	"maps"
	"mime/multipart"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/servertest"
)

var samplesByFormat = map[string]any{
	"date": "2027-03-01", "date-time": "2027-03-01T19:00:00-06:00", "time-of-day": "09:00",
	"email": "sample@example.com", "timezone": "America/Chicago", "country-code": "US",
}

var samplesByName = map[string]any{"phone": "+13125550100", "password": servertest.Password, "end": "17:00", "limit": 50, "cursor": ""}

// requestBuilder builds an operation's input from its required fields and the overridden ones.
type requestBuilder struct {
	operation operation
	rows      rowSet
	// overrides holds values by field path. A rowName among them stands for that row's ID.
	overrides object
}

func newRequestBuilder(operation operation, rows rowSet) requestBuilder {
	return requestBuilder{operation: operation, rows: rows, overrides: overridesByOperation[operation.ID]}
}

func (b requestBuilder) withValue(path string, value any) requestBuilder {
	overrides := object{}
	maps.Copy(overrides, b.overrides)
	overrides[path] = value
	b.overrides = overrides
	return b
}

// findRowName returns the row of the fixture that the field refers to, if it is a reference.
func (b requestBuilder) findRowName(f field) (rowName, bool) {
	if value, isOverridden := b.overrides[f.path]; isOverridden {
		name, isReference := value.(rowName)
		return name, isReference
	}
	if f.schema.Format != "uuid" {
		return "", false
	}
	switch collections := strings.Split(strings.ReplaceAll(b.operation.Path, "/:id", ""), "/")[1:]; f.path {
	case "path.id":
		return rowName(collections[0]), true
	case "body.id":
		return rowName(collections[len(collections)-1]), true
	default:
		return rowNamesByField[f.getName()], true
	}
}

func (b requestBuilder) buildValue(f field) any {
	if name, isReference := b.findRowName(f); isReference {
		require.Contains(b.rows.t, b.rows.ids, name, "the fixture has no row for %s of %s", f.path, b.operation.ID)
		return b.rows.ids[name]
	}
	if value, isOverridden := b.overrides[f.path]; isOverridden {
		return value
	}
	switch {
	case f.schema.Type.Is("array"):
		return []any{b.buildValue(f.listChildren()[0])}
	case f.schema.Type.Is("object"):
		properties := object{}
		for _, child := range f.listChildren() {
			if child.isRequired || b.hasOverrideWithin(child) {
				properties[child.getName()] = b.buildValue(child)
			}
		}
		return properties
	default:
		return buildSample(f)
	}
}

func (b requestBuilder) hasOverrideWithin(f field) bool {
	for path := range b.overrides {
		if path == f.path || strings.HasPrefix(path, f.path+".") || strings.HasPrefix(path, f.path+"[") {
			return true
		}
	}
	return false
}

func buildSample(f field) any {
	switch {
	case samplesByName[f.getName()] != nil:
		return samplesByName[f.getName()]
	case samplesByFormat[f.schema.Format] != nil:
		return samplesByFormat[f.schema.Format]
	case len(f.schema.Enum) > 0:
		return f.schema.Enum[0]
	case f.schema.Min != nil:
		return int64(*f.schema.Min)
	case f.schema.Type.Is("boolean"):
		return true
	default:
		return "Sample"
	}
}

// buildPart returns the path parameters, query, body or form, or nil if the operation has none.
func (b requestBuilder) buildPart(name string) object {
	schema, found := b.operation.input.Properties[name]
	if !found {
		return nil
	}
	return b.buildValue(newField(name, schema)).(object)
}

func (b requestBuilder) buildURL() string {
	path := b.operation.Path
	for name, value := range b.buildPart("path") {
		path = strings.Replace(path, ":"+name, url.PathEscape(fmt.Sprint(value)), 1)
	}
	return path + "?" + encodeQuery(b.buildPart("query"))
}

func (b requestBuilder) send(client servertest.Client) servertest.Response {
	if form := b.buildPart("form"); form != nil {
		return sendForm(b.rows.t, client, b.operation.Method, b.buildURL(), form)
	}
	if body := b.buildPart("body"); body != nil {
		return client.Send(b.operation.Method, b.buildURL(), body)
	}
	return client.Send(b.operation.Method, b.buildURL(), nil)
}

func encodeQuery(parameters object) string {
	query := url.Values{}
	for name, value := range parameters {
		items, isList := value.([]any)
		if !isList {
			items = []any{value}
		}
		for _, item := range items {
			query.Add(name, fmt.Sprint(item))
		}
	}
	return query.Encode()
}

func sendForm(t *testing.T, client servertest.Client, method, path string, parts object) servertest.Response {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	for name, value := range parts {
		if name != "file" {
			require.NoError(t, form.WriteField(name, fmt.Sprint(value)))
			continue
		}
		file, err := form.CreateFormFile(name, "upload")
		require.NoError(t, err)
		fmt.Fprint(file, value)
	}
	require.NoError(t, form.Close())
	return client.WithHeader("Content-Type", form.FormDataContentType()).Send(method, path, buffer.Bytes())
}
