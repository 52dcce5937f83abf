package validation_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/platform/validation"
)

type window struct {
	Day  int    `json:"day" validate:"omitnil,min=0,max=6"`
	From string `json:"from" validate:"omitnil,time_of_day"`
}

type input struct {
	ID      *uuid.UUID  `json:"id,omitempty"`
	Name    *string     `json:"name,omitempty" validate:"omitnil,max=5,text,not_blank"`
	Date    *types.Date `json:"date,omitempty" validate:"omitnil,calendar_year"`
	At      *time.Time  `json:"at,omitempty" validate:"omitnil,calendar_year"`
	Windows *[]window   `json:"windows,omitempty" validate:"omitnil,max=2,dive"`
}

func decodeAndValidate(body string) error {
	var value input
	if err := validation.DecodeJSON([]byte(body), &value); err != nil {
		return err
	}
	return validation.ValidateBody(&value, []byte(body))
}

func TestValidBodyPasses(t *testing.T) {
	assert.NoError(t, decodeAndValidate(
		`{"name":"Zoë","date":"2027-03-01","at":"2027-03-01T09:00:00Z","windows":[{"day":0,"from":"24:00"}]}`))
}

func TestRefusalNamesTheFieldAndCause(t *testing.T) {
	expectedMessagesByBody := map[string]string{
		`[]`:                                       "The request body must be a JSON object.",
		`{"name":`:                                 "name: Must be valid JSON.",
		`{"id":"7"}`:                               "id: Must be a UUID.",
		`{"name":"  "}`:                            "name: This is required.",
		`{"name":"a\u0000"}`:                       "name: Contains characters that can't be stored.",
		`{"name":"abcdef"}`:                        "name: Use at most 5 characters.",
		`{"date":"01/03/2027"}`:                    "date: Must be a date such as 2027-03-01.",
		`{"date":"9999-12-31"}`:                    "date: Choose a year from 1900 to 2200.",
		`{"at":"0001-01-01T00:00:00Z"}`:            "at: Choose a year from 1900 to 2200.",
		`{"windows":[{"from":"09:00"}]}`:           "windows[0].day: This is required.",
		`{"windows":[{"day":7,"from":"09:00"}]}`:   "windows[0].day: Must be at most 6.",
		`{"windows":[{"day":1.5,"from":"09:00"}]}`: "windows[0].day: Must be a whole number within range.",
		`{"windows":[{"day":1,"from":"9:00"}]}`:    "windows[0].from: Enter a time such as 09:30.",
	}
	for body, expectedMessage := range expectedMessagesByBody {
		assert.EqualError(t, decodeAndValidate(body), expectedMessage, body)
	}
}
