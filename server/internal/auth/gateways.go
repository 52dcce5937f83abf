package auth

import (
	"context"
	"fmt"

	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/secret"
)

// ErrBadGatewayKey refuses a key that no active gateway holds.
var ErrBadGatewayKey = apperror.New(apperror.KindUnauthenticated, "badGatewayKey", "This gateway key is unknown or revoked.")

// AuthenticateGateway returns the gateway that holds gatewayKey.
func (s *Service) AuthenticateGateway(ctx context.Context, gatewayKey string) (identity.Gateway, error) {
	return s.FindGateway(ctx, secret.HashToken(gatewayKey))
}

// FindGateway returns the active gateway whose key has keyHash, or ErrBadGatewayKey.
func (s *Service) FindGateway(ctx context.Context, keyHash []byte) (identity.Gateway, error) {
	var gateway identity.Gateway
	result := s.DB.WithContext(database.WithPriority(ctx)).Raw(
		"SELECT id, org_id, site_id, key_hash FROM gateways WHERE key_hash = ? AND revoked_at IS NULL", keyHash).Scan(&gateway)
	if result.Error != nil {
		return gateway, fmt.Errorf("load gateway: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return gateway, ErrBadGatewayKey
	}
	return gateway, nil
}
