// Package credentials enrols, suspends and revokes cards, PINs and biometric references.
package credentials

import "lintel/server/internal/platform"

// Handler serves this package's operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler on deps.
func NewHandler(deps platform.Dependencies) *Handler {
	return &Handler{service: NewService(deps)}
}
