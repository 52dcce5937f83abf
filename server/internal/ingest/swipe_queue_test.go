package ingest_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func (s *testSite) createCardHolders() {
	for index := range competitorCount {
		s.CreateCardHolder(s.groupID, fmt.Sprint("C", index))
	}
}

func (s *testSite) buildHolderSwipe(index int) object {
	return s.buildSwipe("in", "10:00:00", object{"credentialValue": fmt.Sprint("C", index)})
}

func TestSimultaneousSwipesAreDecidedByTheirOwnOrganisation(t *testing.T) {
	site := createSite(t)
	site.createCardHolders()
	sites := []*testSite{site, createSiteIn(t, site.CreateOrganisation())}

	results := servertest.RunConcurrently(competitorCount, func(index int) api.GatewayEventResult {
		return sites[index%2].postEvent(mergeFields(site.buildHolderSwipe(index), object{"deviceSeq": index}))
	})

	expectedResults := []api.AccessResult{api.AccessResultGranted, api.AccessResultUnknownCredential}
	for index, result := range results {
		assert.EqualValues(t, index, result.DeviceSeq)
		assert.Equal(t, expectedResults[index%2], *result.Result)
	}
	assert.Equal(t, competitorCount/2, site.CountRows("attendance_days"))
}

func TestDuplicateAmongSimultaneousSwipesFailsNoOther(t *testing.T) {
	site := createSite(t)
	site.createCardHolders()
	storedSwipe := site.buildSwipe("in", "10:00:00")
	site.postEvent(storedSwipe)

	results := servertest.RunConcurrently(competitorCount, func(index int) api.GatewayEventResult {
		return site.postEvent([]object{site.buildHolderSwipe(index), storedSwipe}[index%2])
	})

	for index, result := range results {
		assert.Equal(t, index%2 == 0, result.ShouldUnlock)
		assert.Equal(t, index%2 == 1, result.IsDuplicate)
	}
}

func TestSimultaneousSwipesDoNotWaitForALockedPerson(t *testing.T) {
	site := createSite(t)
	site.createCardHolders()
	releasePerson := site.LockRows(fmt.Sprintf("people WHERE id = '%s'", site.personID))

	var blockedSwipe sync.WaitGroup
	results := servertest.RunConcurrently(competitorCount, func(index int) api.GatewayEventResult {
		if index == competitorCount/2 {
			blockedSwipe.Go(func() { site.postEvent(site.buildSwipe("in", "10:00:00")) })
		}
		return site.postEvent(site.buildHolderSwipe(index))
	})
	releasePerson()
	blockedSwipe.Wait()

	for _, result := range results {
		assert.True(t, result.ShouldUnlock)
	}
}
