package server

import (
	"context"
	"fmt"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
)

type healthHandler struct {
	db *database.DB
}

func (h *healthHandler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.db.Pool().PingContext(ctx); err != nil {
		return nil, fmt.Errorf("ping database: %w", err)
	}
	return api.GetHealth200Response{}, nil
}
