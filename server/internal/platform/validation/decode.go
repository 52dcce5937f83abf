package validation

import (
	"errors"
	"reflect"
	"strconv"
	"strings"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/platform/apperror"
)

// lenientOptions let a raw value through whatever it holds, for a later decoding to judge.
var lenientOptions = json.JoinOptions(jsontext.AllowDuplicateNames(true), jsontext.AllowInvalidUTF8(true))

// envelope is a body whose raw items its handler decodes one by one.
type envelope interface {
	IsEnvelope()
}

// DecodeJSON unmarshals data into target. Its error is a refusal that names the malformed field.
func DecodeJSON(data []byte, target any) error {
	var options []json.Options
	if _, isEnvelope := target.(envelope); isEnvelope {
		options = append(options, lenientOptions)
	}
	err := json.Unmarshal(data, target, options...)
	if err == nil {
		return nil
	}
	if typeError, found := errors.AsType[*json.SemanticError](err); found && typeError.JSONPointer != "" {
		return newRefusal(map[string]string{formatPath(typeError.JSONPointer): describeType(typeError.GoType)})
	}
	if syntaxError, found := errors.AsType[*jsontext.SyntacticError](err); found && syntaxError.JSONPointer != "" {
		return newRefusal(map[string]string{formatPath(syntaxError.JSONPointer): "Must be valid JSON."})
	}
	return apperror.New(apperror.KindInvalid, errorCode, "The request body must be a JSON object.")
}

// formatPath turns the pointer /windows/0/from into windows[0].from.
func formatPath(pointer jsontext.Pointer) string {
	var path strings.Builder
	for token := range pointer.Tokens() {
		if _, err := strconv.Atoi(token); err == nil {
			path.WriteString("[" + token + "]")
		} else {
			path.WriteString("." + token)
		}
	}
	return strings.TrimPrefix(path.String(), ".")
}

func describeType(expectedType reflect.Type) string {
	switch expectedType {
	case nil:
		return "Has the wrong type."
	case reflect.TypeFor[uuid.UUID]():
		return "Must be a UUID."
	case reflect.TypeFor[time.Time]():
		return "Must be an RFC 3339 timestamp."
	case reflect.TypeFor[types.Date]():
		return "Must be a date such as 2027-03-01."
	}
	switch expectedType.Kind() {
	case reflect.String:
		return "Must be text."
	case reflect.Bool:
		return "Must be true or false."
	case reflect.Int, reflect.Int32, reflect.Int64:
		return "Must be a whole number within range."
	case reflect.Float64:
		return "Must be a number."
	case reflect.Slice:
		return "Must be a list."
	default:
		return "Must be an object."
	}
}
