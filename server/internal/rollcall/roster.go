package rollcall

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"slices"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/credentialkey"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
)

const badgeDigestBytes = 6

// GetRoster returns everyone inside a site, and those who have left during its running roll call.
func (s *Service) GetRoster(ctx context.Context, user identity.User, siteID uuid.UUID) (api.Roster, error) {
	site, err := user.RequireSite(siteID)
	if err != nil {
		return api.Roster{}, err
	}
	running, found, err := findFirst(s.queryRollCalls(ctx).Where("site_id = ? AND ended_at IS NULL", siteID))
	if err != nil {
		return api.Roster{}, err
	}
	if !found {
		running = &rollCall{SiteID: siteID, StartedAt: s.Clock.Now()}
	}
	occupants, err := s.listOccupants(ctx, running)
	roster := api.Roster{GeneratedAt: s.Clock.Now().In(site.Location)}
	for _, o := range occupants {
		if o.HostName == nil {
			appendPerson(&roster, siteID, o)
		} else {
			appendVisitor(&roster, siteID, o)
		}
	}
	return roster, err
}

func appendPerson(roster *api.Roster, siteID uuid.UUID, person occupant) {
	doorIndex := slices.Index(roster.DoorNames, person.LastDoorName)
	if doorIndex < 0 {
		doorIndex = len(roster.DoorNames)
		roster.DoorNames = append(roster.DoorNames, person.LastDoorName)
	}
	columns := &roster.People
	columns.IDs = append(columns.IDs, person.ID)
	columns.FullNames = append(columns.FullNames, person.FullName)
	columns.Phones = append(columns.Phones, optional.GetOrZero(person.Phone))
	columns.BadgeDigests = append(columns.BadgeDigests, buildBadgeDigests(siteID, person.BadgeCodes))
	columns.LastDoorIndexes = append(columns.LastDoorIndexes, doorIndex)
	columns.LastAtMs = append(columns.LastAtMs, person.LastAt.UnixMilli())
	columns.IsInside = append(columns.IsInside, person.IsInside)
}

func appendVisitor(roster *api.Roster, siteID uuid.UUID, visitor occupant) {
	roster.Visitors = append(roster.Visitors, api.RosterVisitor{
		ID: visitor.ID, FullName: visitor.FullName, Phone: visitor.Phone, HostName: *visitor.HostName, HostPhone: visitor.HostPhone,
		BadgeDigests: buildBadgeDigests(siteID, visitor.BadgeCodes), LastAtMs: visitor.LastAt.UnixMilli(), IsInside: visitor.IsInside,
	})
}

// buildBadgeDigests lets a phone recognise a badge offline without storing a list of card numbers.
func buildBadgeDigests(siteID uuid.UUID, badgeCodes string) []api.BadgeDigest {
	var digests []api.BadgeDigest
	for code := range strings.Lines(badgeCodes) {
		sum := sha256.Sum256([]byte(siteID.String() + ":" + credentialkey.Build(api.CredentialKindCard, code, "")))
		digests = append(digests, hex.EncodeToString(sum[:badgeDigestBytes]))
	}
	return digests
}
