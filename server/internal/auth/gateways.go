package auth

import (
	"context"
	"fmt"

	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/secret"
)

// AuthenticateGateway returns the gateway that holds gatewayKey.
func (s *Service) AuthenticateGateway(ctx context.Context, gatewayKey string) (identity.Gateway, error) {
	var gateway identity.Gateway
	result := s.DB.WithContext(database.WithPriority(ctx)).Raw(
		"SELECT id, org_id, site_id FROM gateways WHERE key_hash = ? AND revoked_at IS NULL",
		secret.HashToken(gatewayKey)).Scan(&gateway)
	if result.Error != nil {
		return gateway, fmt.Errorf("load gateway: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return gateway, apperror.New(apperror.KindUnauthenticated, "badGatewayKey", "This gateway key is unknown or revoked.")
	}
	return gateway, nil
}
