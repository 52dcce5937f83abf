// Package phone normalises the phone numbers that users type.
package phone

import (
	"strings"

	"github.com/nyaruka/phonenumbers"

	"lintel/server/internal/platform/apperror"
)

// Normalise returns text as an E.164 number, or a refusal of the field "phone". A number without a
// leading + is read as one of countryCode (ISO 3166-1 alpha-2), which is "" when it is unknown.
func Normalise(text, countryCode string) (string, error) {
	number, err := phonenumbers.Parse(text, countryCode)
	switch {
	case err != nil && countryCode == "" && !strings.Contains(text, "+"):
		return "", newRefusal("Start the phone number with its country code, such as +1.")
	// Only the length is checked, because number ranges are assigned faster than the library is updated.
	case err != nil || phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE:
		return "", newRefusal("Enter a full phone number, with its area code.")
	case number.GetExtension() != "":
		return "", newRefusal("Enter a phone number without an extension.")
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// NormaliseOptional is Normalise for an optional field: it returns nil when text is nil or blank.
func NormaliseOptional(text *string, countryCode string) (*string, error) {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil, nil
	}
	number, err := Normalise(*text, countryCode)
	if err != nil {
		return nil, err
	}
	return &number, nil
}

// Format groups the digits of a normalised number for display. Any other text is returned as it is.
func Format(normalised string) string {
	number, err := phonenumbers.Parse(normalised, "")
	if err != nil {
		return normalised
	}
	return phonenumbers.Format(number, phonenumbers.INTERNATIONAL)
}

func newRefusal(message string) error {
	return apperror.NewFieldError("invalidPhone", "phone", message)
}
