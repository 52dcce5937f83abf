package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
)

func TestEventsPublishOnlyTheTopicsThatTheyChange(t *testing.T) {
	site := createSite(t)
	subscription := site.Admin.SubscribeToUpdates()
	swipe := site.buildSwipe("in", "09:00:00")

	for _, step := range []struct {
		event          object
		expectedTopics []api.LiveTopic
	}{
		{swipe, []api.LiveTopic{api.LiveTopicDoorEvents, api.LiveTopicPresence, api.LiveTopicAttendance}},
		{swipe, nil},
		{site.buildEvent("doorOpened", "10:00:00"), []api.LiveTopic{
			api.LiveTopicDoorEvents, api.LiveTopicDoors, api.LiveTopicAlarms, api.LiveTopicNotifications,
		}},
	} {
		site.postEvent(step.event)
		site.Deps.Hub.Flush(t.Context())

		assert.ElementsMatch(t, step.expectedTopics, subscription.TakeTopics(), step.event)
	}
}
