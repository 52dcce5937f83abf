// Package platform and its subpackages hold what every feature shares.
package platform

import (
	"log/slog"

	"github.com/jonboulle/clockwork"

	"lintel/server/internal/live"
	"lintel/server/internal/platform/config"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/messaging"
)

// Dependencies is what an entry point hands to each feature.
type Dependencies struct {
	Config config.Config
	DB     *database.DB
	Clock  clockwork.Clock
	Hub    *live.Hub
	Logger *slog.Logger
	// Senders is empty unless the entry point sets it.
	Senders messaging.Senders
}

// NewDependencies combines its parameters with a live update hub on db.
func NewDependencies(cfg config.Config, db *database.DB, clock clockwork.Clock, logger *slog.Logger) Dependencies {
	return Dependencies{Config: cfg, DB: db, Clock: clock, Hub: live.NewHub(db, logger), Logger: logger}
}
