// Package validation checks requests against the constraints of openapi.yaml, which reach it as
// validator tags on the generated types.
package validation

import (
	"errors"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/platform/apperror"
)

const (
	errorCode       = "invalidInput"
	requiredMessage = "This is required."
)

var structValidator = newValidator()

// ValidateStruct checks the validate tags of value, and returns a refusal that names each bad field.
func ValidateStruct(value any) error {
	fieldErrors, err := listFieldErrors(value)
	if err != nil {
		return err
	}
	return newRefusal(fieldErrors)
}

// ValidateBody is ValidateStruct for a value decoded from the JSON object data. It also refuses
// required properties that data lacks.
func ValidateBody(value any, data []byte) error {
	fieldErrors, err := listFieldErrors(value)
	if err != nil {
		return err
	}
	collectMissingFields(fieldErrors, "", reflect.TypeOf(value), data)
	return newRefusal(fieldErrors)
}

// ValidatePathParameter checks a date or an enum in a path, whose generated field has no validate tag.
func ValidatePathParameter(name string, value any) error {
	switch typed := value.(type) {
	case types.Date:
		if structValidator.Var(typed, "calendar_year") != nil {
			return newRefusal(map[string]string{name: messagesByTag["calendar_year"]})
		}
	case interface{ Valid() bool }:
		if !typed.Valid() {
			return newRefusal(map[string]string{name: "This isn't one of the allowed values."})
		}
	}
	return nil
}

func listFieldErrors(value any) (map[string]string, error) {
	fieldErrors := map[string]string{}
	err := structValidator.Struct(value)
	failures, found := errors.AsType[validator.ValidationErrors](err)
	if err != nil && !found {
		return nil, fmt.Errorf("validate %T: %w", value, err)
	}
	for _, failure := range failures {
		_, path, _ := strings.Cut(failure.Namespace(), ".")
		fieldErrors[path] = describeFailure(failure)
	}
	return fieldErrors, nil
}

// newRefusal returns nil when fieldErrors is empty.
func newRefusal(fieldErrors map[string]string) error {
	if len(fieldErrors) == 0 {
		return nil
	}
	firstPath := slices.Min(slices.Collect(maps.Keys(fieldErrors)))
	return &apperror.Error{
		Kind:        apperror.KindInvalid,
		Code:        errorCode,
		Message:     firstPath + ": " + fieldErrors[firstPath],
		FieldErrors: fieldErrors,
	}
}
