package validation

import (
	"fmt"
	"reflect"
	"strings"
)

// collectMissingFields adds to fieldErrors each required property of schemaType that is absent or
// null in the decoded JSON document. The validator cannot tell an absent 0 or false from a sent
// one. A generated field is required when its json tag has no options.
func collectMissingFields(fieldErrors map[string]string, path string, schemaType reflect.Type, document any) {
	switch schemaType.Kind() {
	case reflect.Pointer:
		collectMissingFields(fieldErrors, path, schemaType.Elem(), document)
	case reflect.Slice:
		items, _ := document.([]any)
		if schemaType.Elem().Kind() != reflect.Struct {
			return
		}
		for index, item := range items {
			collectMissingFields(fieldErrors, fmt.Sprintf("%s[%d]", path, index), schemaType.Elem(), item)
		}
	case reflect.Struct:
		properties, isObject := document.(map[string]any)
		if !isObject {
			return
		}
		for field := range schemaType.Fields() {
			name, _, isOptional := strings.Cut(field.Tag.Get("json"), ",")
			fieldPath := strings.TrimPrefix(path+"."+name, ".")
			if properties[name] != nil {
				collectMissingFields(fieldErrors, fieldPath, field.Type, properties[name])
			} else if !isOptional && field.Type.Kind() != reflect.Pointer {
				fieldErrors[fieldPath] = requiredMessage
			}
		}
	}
}
