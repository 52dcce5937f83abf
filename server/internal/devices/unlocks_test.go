package devices_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func (s controllerSite) requestUnlock(doorID uuid.UUID) uuid.UUID {
	return s.InsertRow("unlock_commands", object{
		"site_id": s.SiteID, "door_id": doorID, "requested_by": s.Admin.UserID,
		"requested_at": s.Clock.Now(), "expires_at": s.Clock.Now().Add(10 * time.Second),
	})
}

func claimUnlocks(gateway servertest.Client) []api.ClaimedUnlock {
	return servertest.DecodeBody[api.ClaimedUnlockList](gateway.Post("/gateway/unlock-commands/claim", object{"driver": "uhppote"})).Items
}

func TestUnlockIsDeliveredOnce(t *testing.T) {
	s := newControllerSite(t)
	s.requestUnlock(s.doorID)

	claims := servertest.RunConcurrently(6, func(int) []api.ClaimedUnlock { return claimUnlocks(s.gateway) })

	assert.Len(t, slices.Concat(claims...), 1)
}

func TestUnlockCarriesItsRemainingLifetime(t *testing.T) {
	s := newControllerSite(t)
	commandID := s.requestUnlock(s.doorID)

	s.Clock.Advance(8 * time.Second)

	assert.Equal(t, []api.ClaimedUnlock{{ID: commandID, ReaderID: controllerReaderID, ExpiresInMs: 2000}}, claimUnlocks(s.gateway))
}

func TestDeliveredUnlockReservesItsInterlockGroup(t *testing.T) {
	s := newControllerSite(t)
	partnerID := s.CreateDoor("423187757-2", object{"driver": "uhppote"})
	s.ExecuteSQL("UPDATE doors SET interlock_group = 'Airlock'")
	s.requestUnlock(s.doorID)
	s.requestUnlock(partnerID)

	assert.Len(t, claimUnlocks(s.gateway), 1)
	assert.Equal(t, 1, s.CountRows("unlock_commands WHERE state = 'deniedInterlock' AND door_id = ?", partnerID))
}

func TestGatewayOfAnotherSiteCanNeitherClaimNorEndAnUnlock(t *testing.T) {
	s := newControllerSite(t)
	otherGateway := s.CreateGateway(object{"site_id": s.CreateSite()})
	commandID := s.requestUnlock(s.doorID)

	assert.Empty(t, claimUnlocks(otherGateway))
	claimUnlocks(s.gateway)
	otherGateway.Put("/gateway/unlock-commands/"+commandID.String()+"/outcome", object{"isUnlocked": true}).RequireStatus(http.StatusNotFound)
}
