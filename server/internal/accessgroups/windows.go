package accessgroups

import (
	"fmt"
	"time"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
)

func validateWindows(windows []api.AccessWindow) error {
	for index, window := range windows {
		if window.From == "24:00" {
			return apperror.NewFieldError("invalidInput", fmt.Sprintf("windows[%d].from", index),
				"Hours can't start at 24:00. Start at 00:00 on the next day.")
		}
		// Equal times could mean no time or a whole day, and a wrong guess would open doors.
		if window.From == window.To {
			return apperror.NewFieldError("invalidInput", fmt.Sprintf("windows[%d].to", index),
				"The end must differ from the start. A whole day is 00:00 to 24:00.")
		}
	}
	return nil
}

func formatWindows(windows []api.AccessWindow) []string {
	labels := make([]string, len(windows))
	for index, window := range windows {
		labels[index] = fmt.Sprintf("%.3s %s–%s", time.Weekday(window.Day), window.From, window.To)
	}
	return labels
}
