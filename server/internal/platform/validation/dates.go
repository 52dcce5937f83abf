package validation

import (
	"fmt"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/platform/apperror"
)

// ValidateDateOrder refuses a filter whose optional bounds are reversed.
func ValidateDateOrder(from, to *types.Date) error {
	if from != nil && to != nil && to.Before(from.Time) {
		return apperror.NewFieldError(errorCode, "to", "The last date can't be before the first.")
	}
	return nil
}

// ValidateDateRange refuses inclusive dates that are reversed or cover more than maxDayCount days.
func ValidateDateRange(from, to time.Time, maxDayCount int) error {
	if to.Before(from) {
		return apperror.NewFieldError(errorCode, "to", "The last day can't be before the first.")
	}
	if !to.Before(from.AddDate(0, 0, maxDayCount)) {
		return apperror.NewFieldError(errorCode, "to", fmt.Sprintf("Choose at most %d days.", maxDayCount))
	}
	return nil
}
