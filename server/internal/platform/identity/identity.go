// Package identity describes the authenticated caller and the rows within the caller's scope.
package identity

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
)

// Site is a site within a user's scope.
type Site struct {
	ID        uuid.UUID
	Name      string
	Location  *time.Location
	IsDeleted bool
}

// User is a signed-in user, as read at the start of the request.
type User struct {
	ID          uuid.UUID
	SessionID   uuid.UUID
	OrgID       uuid.UUID
	PersonID    *uuid.UUID
	Email       string
	DisplayName string
	Role        api.Role
	OrgLocation *time.Location
	// Sites includes deleted sites, whose history stays readable. An admin has every site.
	Sites []Site
}

// Gateway is a site gateway that presented a valid key.
type Gateway struct {
	ID      uuid.UUID
	OrgID   uuid.UUID
	SiteID  uuid.UUID
	KeyHash []byte
}

// HasRole reports whether the user has one of roles.
func (u User) HasRole(roles ...api.Role) bool {
	return slices.Contains(roles, u.Role)
}

// IsPerson reports whether the user is linked to personID.
func (u User) IsPerson(personID uuid.UUID) bool {
	return u.PersonID != nil && *u.PersonID == personID
}

// SiteIDs returns the sites whose rows the user may read.
func (u User) SiteIDs() []uuid.UUID {
	siteIDs := make([]uuid.UUID, len(u.Sites))
	for index, site := range u.Sites {
		siteIDs[index] = site.ID
	}
	return siteIDs
}

// FindSite returns the site with siteID when it is within the user's scope.
func (u User) FindSite(siteID uuid.UUID) (Site, bool) {
	for _, site := range u.Sites {
		if site.ID == siteID {
			return site, true
		}
	}
	return Site{}, false
}

// RequireSite is FindSite for writes: it refuses a deleted site too.
func (u User) RequireSite(siteID uuid.UUID) (Site, error) {
	site, found := u.FindSite(siteID)
	if !found || site.IsDeleted {
		return Site{}, apperror.NewNotFound("site")
	}
	return site, nil
}

// ResolveSiteFilter returns the sites that a list covers: siteID, or all the user's when it is nil.
func (u User) ResolveSiteFilter(siteID *uuid.UUID) ([]uuid.UUID, error) {
	if siteID == nil {
		return u.SiteIDs(), nil
	}
	if _, found := u.FindSite(*siteID); !found {
		return nil, apperror.NewNotFound("site")
	}
	return []uuid.UUID{*siteID}, nil
}

// GetSiteLocation returns siteID's time zone, or the organisation's for a site outside the scope.
func (u User) GetSiteLocation(siteID uuid.UUID) *time.Location {
	if site, found := u.FindSite(siteID); found {
		return site.Location
	}
	return u.OrgLocation
}

type (
	userKey     struct{}
	gatewayKey  struct{}
	clientIPKey struct{}
)

// WithUser returns a context that carries user.
func WithUser(ctx context.Context, user User) context.Context {
	return context.WithValue(ctx, userKey{}, user)
}

// GetUser returns the caller of an operation that is open to user roles.
func GetUser(ctx context.Context) User {
	return ctx.Value(userKey{}).(User)
}

// WithGateway returns a context that carries gateway.
func WithGateway(ctx context.Context, gateway Gateway) context.Context {
	return context.WithValue(ctx, gatewayKey{}, gateway)
}

// GetGateway returns the caller of an operation that is open to gateways.
func GetGateway(ctx context.Context) Gateway {
	return ctx.Value(gatewayKey{}).(Gateway)
}

// WithClientIP returns a context that carries the client's IP address.
func WithClientIP(ctx context.Context, clientIP string) context.Context {
	return context.WithValue(ctx, clientIPKey{}, clientIP)
}

// GetClientIP returns the IP address that the request came from.
func GetClientIP(ctx context.Context) string {
	clientIP, _ := ctx.Value(clientIPKey{}).(string)
	return clientIP
}
