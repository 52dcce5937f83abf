package sites

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
)

// site is a row of sites. Its JSON form is what the audit log shows.
type site struct {
	ID          uuid.UUID `json:"-"`
	OrgID       uuid.UUID `json:"-"`
	Name        string    `json:"name"`
	Lat         float64   `json:"latitude"`
	Lng         float64   `json:"longitude"`
	Timezone    string    `json:"timezone"`
	CountryCode *string   `json:"country"`
	Version     int       `json:"-"`
	CreatedAt   time.Time `json:"-"`
}

func (s *site) applyInput(input api.SiteInput) {
	s.Name, s.Lat, s.Lng, s.CountryCode = strings.TrimSpace(input.Name), input.Lat, input.Lng, input.CountryCode
	if input.Timezone != nil {
		s.Timezone = *input.Timezone
	}
}
