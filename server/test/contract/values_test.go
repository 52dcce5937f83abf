package contract_test

import (
	"math"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"
)

const specialCharacters = `'"\%_?@a $1;--<b>=`

// hugeText is nearly the longest that fits in a URL.
var hugeText = strings.Repeat("9", 12_000)

var invalidValuesByFormat = map[string][]any{
	"uuid":         {"not-a-uuid"},
	"date":         {"2027-02-30"},
	"date-time":    {"2027-03-01T25:00:00Z"},
	"time-of-day":  {"24:01", "9:5"},
	"email":        {"no-at-sign", "a@example.com\r\nBcc: b@example.com"},
	"timezone":     {"Mars/Olympus", "Local"},
	"country-code": {"XX"},
}

var extremeValuesByFormat = map[string][]any{
	"uuid":        {uuid.Nil, uuid.Max},
	"date":        {"0000-01-01", "1900-01-01", "2027-03-14", "2200-12-31", "9999-12-31"},
	"date-time":   {"0000-01-01T00:00:00+23:59", "1900-01-01T00:00:00+23:59", "2200-12-31T23:59:59.999999999-23:59", "9999-12-31T23:59:59-23:59"},
	"time-of-day": {"00:00", "24:00"},
	"timezone":    {"Pacific/Kiritimati", "Australia/Lord_Howe", "UTC"},
	"binary":      {"\x00", "\xff\xfe\x00", `"`, hugeText, samplePNG[:40]},
}

// listInvalidValues returns values that the field's schema forbids.
func listInvalidValues(f field) []any {
	schema := f.schema
	var values []any
	switch {
	case schema.Format == "binary":
	case schema.Type.Is("string"):
		values = append([]any{"a\x00b", buildOverlongText(schema)}, invalidValuesByFormat[schema.Format]...)
	case schema.Type.Is("integer"):
		values = append(listOutOfRangeNumbers(schema), 1.5)
	case schema.Type.Is("number"):
		values = listOutOfRangeNumbers(schema)
	case schema.Type.Is("boolean"):
		values = []any{"maybe"}
	}
	if f.isInJSONBody() && f.isRequired {
		values = append(values, nil)
	}
	if f.isInJSONBody() {
		return append(values, listWrongTypes(schema)...)
	}
	if schema.Format != "binary" {
		values = append(values, "\xff")
	}
	return values
}

func buildOverlongText(schema *openapi3.Schema) string {
	if schema.MaxLength == nil {
		return hugeText
	}
	return strings.Repeat("x", int(*schema.MaxLength)+1)
}

func listOutOfRangeNumbers(schema *openapi3.Schema) []any {
	return []any{int64(*schema.Min) - 1, int64(*schema.Max) + 1, uint64(math.MaxUint64), jsontext.Value("1e999"), "NaN"}
}

func listWrongTypes(schema *openapi3.Schema) []any {
	valuesByType := map[string]any{"string": "text", "number": 0.5, "boolean": true, "array": []any{1}, "object": object{"a": 1}}
	var values []any
	for typeName, value := range valuesByType {
		if !schema.Type.Is(typeName) {
			values = append(values, value)
		}
	}
	return values
}

// listExtremeValues returns values at the limits of the field's schema, which a service may accept or refuse.
func listExtremeValues(f field, validValue any) []any {
	schema := f.schema
	values := slices.Concat([]any{validValue, nil}, extremeValuesByFormat[schema.Format], schema.Enum)
	// An empty path segment would select another operation.
	if !strings.HasPrefix(f.path, "path.") {
		values = append(values, "")
	}
	switch {
	case schema.MaxLength != nil:
		maxLength := min(int(*schema.MaxLength), 1000)
		// Unicode normalisation expands U+FDFA to 18 characters, and removes a lone accent.
		return append(values, " ", "0", "\u0301", specialCharacters, strings.Repeat("\ufdfa", maxLength), strings.Repeat("9", maxLength))
	case schema.Min != nil:
		return append(values, int64(*schema.Min), int64(*schema.Max))
	case schema.MaxItems != nil:
		return append(values, []any{}, []any{nil}, slices.Repeat(validValue.([]any), 2))
	case schema.Type.Is("boolean"):
		return append(values, false)
	default:
		return values
	}
}
