package gateways

import (
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/sitetime"
)

const offlineTimeout = 90 * time.Second

type gateway struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	SiteID     uuid.UUID
	Name       string
	KeyHash    []byte
	LastSeenAt *time.Time
	RevokedAt  *time.Time
	Version    int
	CreatedAt  time.Time
}

type sortKey struct {
	IsRevoked bool      `json:"isRevoked"`
	Name      string    `json:"name"`
	ID        uuid.UUID `json:"id"`
}

func (g gateway) getSortKey() sortKey {
	return sortKey{IsRevoked: g.RevokedAt != nil, Name: g.Name, ID: g.ID}
}

func (g gateway) getStatus(now time.Time) api.GatewayStatus {
	switch {
	case g.RevokedAt != nil:
		return api.GatewayStatusRevoked
	case g.LastSeenAt == nil:
		return api.GatewayStatusNeverSeen
	case now.Sub(*g.LastSeenAt) > offlineTimeout:
		return api.GatewayStatusOffline
	default:
		return api.GatewayStatusOnline
	}
}

func (g gateway) toAPI(user identity.User, now time.Time) api.Gateway {
	site, _ := user.FindSite(g.SiteID)
	location := user.GetSiteLocation(g.SiteID)
	return api.Gateway{
		ID:         g.ID,
		SiteID:     g.SiteID,
		SiteName:   site.Name,
		Name:       g.Name,
		Status:     g.getStatus(now),
		LastSeenAt: sitetime.ConvertOptional(g.LastSeenAt, location),
		RevokedAt:  sitetime.ConvertOptional(g.RevokedAt, location),
		CreatedAt:  g.CreatedAt.In(location),
		Version:    g.Version,
	}
}

func attachKey(g api.Gateway, key string) api.GatewayWithKey {
	return api.GatewayWithKey{
		ID: g.ID, SiteID: g.SiteID, SiteName: g.SiteName, Name: g.Name, Status: g.Status,
		LastSeenAt: g.LastSeenAt, CreatedAt: g.CreatedAt, Version: g.Version, GatewayKey: key,
	}
}
