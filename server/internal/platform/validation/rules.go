package validation

import (
	"fmt"
	"reflect"
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/oapi-codegen/runtime/types"
)

const (
	minYear = 1900
	maxYear = 2200
)

var timeOfDayPattern = regexp.MustCompile(`^(([01]\d|2[0-3]):[0-5]\d|24:00)$`)

var messagesByTag = map[string]string{
	"not_blank":        requiredMessage,
	"text":             "Contains characters that can't be stored.",
	"email":            "Enter a valid e-mail address.",
	"time_of_day":      "Enter a time such as 09:30.",
	"timezone":         "Choose a time zone such as America/Chicago.",
	"iso3166_1_alpha2": "Choose a two-letter country code such as US.",
	"unique":           "Must not repeat an item.",
	"calendar_year":    fmt.Sprintf("Choose a year from %d to %d.", minYear, maxYear),
}

func newValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	validate.RegisterCustomTypeFunc(func(date reflect.Value) any {
		return date.Interface().(types.Date).Time
	}, types.Date{})

	rules := map[string]validator.Func{
		"not_blank":     validators.NotBlank,
		"text":          isStorableText,
		"time_of_day":   isTimeOfDay,
		"calendar_year": hasSupportedYear,
	}
	for tag, rule := range rules {
		if err := validate.RegisterValidation(tag, rule); err != nil {
			panic(fmt.Sprintf("register validation tag=%s: %v", tag, err))
		}
	}
	return validate
}

// isStorableText rejects what a PostgreSQL text value cannot hold.
func isStorableText(field validator.FieldLevel) bool {
	text := field.Field().String()
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func isTimeOfDay(field validator.FieldLevel) bool {
	return timeOfDayPattern.MatchString(field.Field().String())
}

func hasSupportedYear(field validator.FieldLevel) bool {
	year := field.Field().Interface().(time.Time).Year()
	return year >= minYear && year <= maxYear
}

func describeFailure(failure validator.FieldError) string {
	switch failure.Tag() {
	case "min":
		return describeBound("at least", failure)
	case "max":
		return describeBound("at most", failure)
	case "oneof":
		return fmt.Sprintf("Must be one of: %s.", strings.ReplaceAll(failure.Param(), " ", ", "))
	}
	if message, found := messagesByTag[failure.Tag()]; found {
		return message
	}
	return "This isn't valid."
}

func describeBound(comparison string, failure validator.FieldError) string {
	switch failure.Kind() {
	case reflect.String:
		return fmt.Sprintf("Use %s %s characters.", comparison, failure.Param())
	case reflect.Slice:
		return fmt.Sprintf("Choose %s %s.", comparison, failure.Param())
	default:
		return fmt.Sprintf("Must be %s %s.", comparison, failure.Param())
	}
}
