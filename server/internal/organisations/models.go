package organisations

import (
	"github.com/google/uuid"

	"lintel/server/internal/api"
)

// Organisation is a row of organisations. Its JSON form is what the audit log shows.
type Organisation struct {
	ID         uuid.UUID      `json:"-"`
	Name       string         `json:"name"`
	Edition    api.Edition    `json:"edition"`
	Deployment api.Deployment `json:"deployment"`
	Timezone   string         `json:"timezone"`
	Version    int            `json:"-"`
}
