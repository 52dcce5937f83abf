package validation

import (
	"fmt"
	"reflect"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// collectMissingFields adds to fieldErrors each required property of schemaType that is absent or
// null in the JSON document. The validator cannot tell an absent 0 or false from a sent one. A
// generated field is required when its json tag has no options.
func collectMissingFields(fieldErrors map[string]string, path string, schemaType reflect.Type, document jsontext.Value) {
	switch schemaType.Kind() {
	case reflect.Pointer:
		collectMissingFields(fieldErrors, path, schemaType.Elem(), document)
	case reflect.Slice:
		var items []jsontext.Value
		if schemaType.Elem().Kind() != reflect.Struct || json.Unmarshal(document, &items, lenientOptions) != nil {
			return
		}
		for index, item := range items {
			collectMissingFields(fieldErrors, fmt.Sprintf("%s[%d]", path, index), schemaType.Elem(), item)
		}
	case reflect.Struct:
		// A time or a date is a struct that is written as a string.
		var properties map[string]jsontext.Value
		if document.Kind() == '"' || json.Unmarshal(document, &properties, lenientOptions) != nil {
			return
		}
		for field := range schemaType.Fields() {
			name, _, isOptional := strings.Cut(field.Tag.Get("json"), ",")
			if property, found := properties[name]; found && property.Kind() != 'n' {
				collectMissingFields(fieldErrors, joinPath(path, name), field.Type, property)
			} else if !isOptional && field.Type.Kind() != reflect.Pointer {
				fieldErrors[joinPath(path, name)] = requiredMessage
			}
		}
	}
}

func joinPath(path, name string) string {
	if path == "" {
		return name
	}
	return path + "." + name
}
