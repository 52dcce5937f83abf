package registration_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type readerFixture struct {
	*servertest.Organisation
	gateway servertest.Client
	path    string
}

func newReaderFixture(t *testing.T) *readerFixture {
	org := servertest.NewOrganisation(t)
	return &readerFixture{Organisation: org, gateway: org.CreateGateway(), path: "/doors/" + org.CreateDoor("desk").String() + "/presented-cards"}
}

func (f *readerFixture) postSwipe(readerID, kind, value string, age time.Duration) {
	f.Clock.Advance(time.Second)
	f.gateway.PostEvents(f.BuildSwipe(readerID, value, servertest.Object{"credentialKind": kind, "at": f.Clock.Now().Add(-age)}))
}

func (f *readerFixture) listCardNumbers(query string) (cardNumbers []string) {
	for _, card := range servertest.DecodeBody[api.PresentedCardList](f.Admin.Get(f.path + query)).Items {
		cardNumbers = append(cardNumbers, card.CardNumber)
	}
	return cardNumbers
}

func TestUnknownAndRevokedCardsAreListedInOrder(t *testing.T) {
	fixture := newReaderFixture(t)
	fixture.CreateCard(fixture.CreatePerson(), "100", servertest.Object{"status": "revoked"})

	fixture.postSwipe("desk", "card", "200", 0)
	fixture.postSwipe("desk", "card", "100", 0)

	assert.Equal(t, []string{"200", "100"}, fixture.listCardNumbers(""))
}

func TestCardsReadBeforeSinceAreLeftOut(t *testing.T) {
	fixture := newReaderFixture(t)
	fixture.postSwipe("desk", "card", "100", 0)
	since := servertest.DecodeBody[api.PresentedCardList](fixture.Admin.Get(fixture.path)).CheckedAt

	fixture.postSwipe("desk", "card", "200", 0)

	assert.Equal(t, []string{"200"}, fixture.listCardNumbers("?since="+url.QueryEscape(since.Format(time.RFC3339Nano))))
}

func TestPresentedCardExpires(t *testing.T) {
	fixture := newReaderFixture(t)
	fixture.postSwipe("desk", "card", "100", 0)

	fixture.Clock.Advance(30 * time.Second)

	assert.Empty(t, fixture.listCardNumbers(""))
}

func TestOnlyLiveCardReadsAtTheDoorAreListed(t *testing.T) {
	fixture := newReaderFixture(t)
	fixture.CreateDoor("lobby")

	fixture.postSwipe("lobby", "card", "100", 0)
	fixture.postSwipe("desk", "pin", "200", 0)
	fixture.postSwipe("desk", "biometric", "300", 0)
	fixture.postSwipe("desk", "card", "400", time.Hour)
	fixture.postSwipe("desk", "card", "500", 0)

	assert.Equal(t, []string{"500"}, fixture.listCardNumbers(""))
}

func TestDoorOfAnotherOrganisationIsNotFound(t *testing.T) {
	fixture := newReaderFixture(t)

	fixture.CreateOrganisation().Admin.Get(fixture.path).RequireStatus(http.StatusNotFound)
}
