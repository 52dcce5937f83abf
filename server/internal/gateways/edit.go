package gateways

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/secret"
	"lintel/server/internal/sites"
)

// CreateGateway adds a gateway. Its key is in the result, and is stored only as a hash.
func (s *Service) CreateGateway(ctx context.Context, user identity.User, input api.GatewayInput) (api.GatewayWithKey, error) {
	site, err := user.RequireSite(input.SiteID)
	if err != nil {
		return api.GatewayWithKey{}, err
	}
	key := secret.GenerateToken()
	row := gateway{
		ID: database.ResolveID(input.ID), OrgID: user.OrgID, SiteID: site.ID, Name: strings.TrimSpace(input.Name),
		KeyHash: secret.HashToken(key), Version: 1, CreatedAt: s.Clock.Now(),
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := sites.NewService(s.Dependencies).RetainSite(ctx, user.OrgID, site.ID); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
			return database.TranslateError(err, "gateway", row.ID)
		}
		return s.recordChange(ctx, user, row, audit.Change{
			Action: "created", After: map[string]string{"name": row.Name, "site": site.Name},
		})
	})
	return attachKey(row.toAPI(user, s.Clock.Now()), key), err
}

// UpdateGateway renames a gateway.
func (s *Service) UpdateGateway(ctx context.Context, user identity.User, gatewayID uuid.UUID, input api.GatewayUpdate) (api.Gateway, error) {
	var row gateway
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) (err error) {
		if row, err = s.lockGateway(ctx, user, gatewayID); err != nil {
			return err
		}
		if input.Version != row.Version {
			return apperror.NewEditConflict("gateway")
		}
		previousName := row.Name
		row.Name = strings.TrimSpace(input.Name)
		row.Version++
		return s.storeChange(ctx, user, row, audit.Change{
			Action: "updated", Before: map[string]string{"name": previousName}, After: map[string]string{"name": row.Name},
		})
	})
	return row.toAPI(user, s.Clock.Now()), err
}

// RotateGatewayKey replaces the key of a gateway that is not revoked.
func (s *Service) RotateGatewayKey(ctx context.Context, user identity.User, gatewayID uuid.UUID) (api.GatewayWithKey, error) {
	key := secret.GenerateToken()
	var row gateway
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) (err error) {
		if row, err = s.lockGateway(ctx, user, gatewayID); err != nil {
			return err
		}
		if row.RevokedAt != nil {
			return apperror.New(apperror.KindConflict, "gatewayRevoked", "This gateway is revoked. Add a new gateway instead.")
		}
		row.KeyHash = secret.HashToken(key)
		return s.storeChange(ctx, user, row, audit.Change{Action: "keyRotated"})
	})
	return attachKey(row.toAPI(user, s.Clock.Now()), key), err
}

// RevokeGateway makes the server refuse a gateway's key permanently.
func (s *Service) RevokeGateway(ctx context.Context, user identity.User, gatewayID uuid.UUID) (api.Gateway, error) {
	var row gateway
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) (err error) {
		if row, err = s.lockGateway(ctx, user, gatewayID); err != nil {
			return err
		}
		if row.RevokedAt != nil {
			return nil
		}
		row.RevokedAt = new(s.Clock.Now())
		return s.storeChange(ctx, user, row, audit.Change{Action: "revoked"})
	})
	return row.toAPI(user, s.Clock.Now()), err
}

func (s *Service) lockGateway(ctx context.Context, user identity.User, gatewayID uuid.UUID) (gateway, error) {
	var row gateway
	err := s.DB.WithContext(ctx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Take(&row, "id = ? AND org_id = ?", gatewayID, user.OrgID).Error
	return row, database.TranslateError(err, "gateway", gatewayID)
}

func (s *Service) storeChange(ctx context.Context, user identity.User, row gateway, change audit.Change) error {
	if err := s.DB.WithContext(ctx).Select("name", "key_hash", "revoked_at", "version").Updates(&row).Error; err != nil {
		return database.TranslateError(err, "gateway", row.ID)
	}
	return s.recordChange(ctx, user, row, change)
}

// recordChange audits change as a change of row, and publishes it.
func (s *Service) recordChange(ctx context.Context, user identity.User, row gateway, change audit.Change) error {
	s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, SiteID: row.SiteID, Topic: api.LiveTopicGateways})
	change.EntityType, change.EntityID, change.EntityName, change.SiteID = "gateway", row.ID, row.Name, &row.SiteID
	return audit.NewService(s.Dependencies).RecordChanges(ctx, user, change)
}
