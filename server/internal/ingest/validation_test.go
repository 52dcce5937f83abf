package ingest_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestInvalidEventNamesItsFieldAndBlocksNoOther(t *testing.T) {
	site := createSite(t)
	site.createDoor("other site", object{"site_id": site.CreateSite()})
	site.CreateOrganisation().CreateDoor("other organisation")
	invalidValuesByField := map[string][]any{
		"readerId":        {nil, "", 7, "a\x00b", "unknown", "other site", "other organisation"},
		"deviceSeq":       {nil, "1", -1, 1.5, 1e30},
		"sequenceEpoch":   {-1},
		"at":              {nil, "yesterday", 1700000000},
		"type":            {nil, "remoteUnlock"},
		"direction":       {nil, "up"},
		"credentialKind":  {nil, "iris"},
		"credentialValue": {nil, " ", 1001, "a\x00b", strings.Repeat("1", 201)},
		"result":          {"maybe"},
	}
	for field, invalidValues := range invalidValuesByField {
		for _, value := range invalidValues {
			invalidSwipe := mergeFields(site.buildSwipe("in", "10:00:00"), object{field: value})

			results := site.gateway.PostEvents(invalidSwipe, site.buildSwipe("in", "10:00:00"))

			require.NotNil(t, results[0].Error, "%s=%v", field, value)
			assert.Contains(t, *results[0].Error.FieldErrors, field)
			assert.True(t, results[1].ShouldUnlock, "%s=%v", field, value)
		}
	}
}

func TestFireSurvivesAMalformedNeighbour(t *testing.T) {
	server := createSite(t).Server
	const fire = `{"readerId":"R1","deviceSeq":1,"at":"2027-03-01T16:00:00Z","type":"fire"}`
	for _, neighbour := range []string{
		`null`, `"swipe"`, `[]`, `{"deviceSeq":1e999}`, `{"type":"swipe","type":"fire"}`,
		`{"credentialValue":"\ud800"}`, "{\"credentialValue\":\"\xff\"}", "{\"\xff\":1}",
	} {
		site := createSiteIn(t, server.CreateOrganisation())

		response := site.gateway.Post("/gateway/events", fmt.Appendf(nil, `{"events":[%s,%s]}`, neighbour, fire))

		assert.NotNil(t, servertest.DecodeBody[api.GatewayEventResults](response).Results[0].Error, neighbour)
		assert.Equal(t, []string{"fire"}, site.listAlarmTypes(), neighbour)
	}
}

func TestInvalidEventEchoesItsSequenceNumber(t *testing.T) {
	site := createSite(t)

	results := site.gateway.PostEvents(site.buildEvent("fire", "10:00:00", object{"at": "soon", "deviceSeq": 42}))

	assert.EqualValues(t, 42, results[0].DeviceSeq)
}

func TestOfflinePINDenialNeedsNoValue(t *testing.T) {
	site := createSite(t)

	result := site.postEvent(site.buildSwipe("in", "09:00:00", object{
		"credentialKind": "pin", "credentialValue": nil, "result": "deniedRestricted", "denialReason": "pinOffline",
	}))

	assert.Equal(t, api.DenialReasonPINOffline, *result.DenialReason)
}

func TestBatchOverTheLimitIsRefused(t *testing.T) {
	site := createSite(t)
	events := slices.Repeat([]object{site.buildSwipe("in", "10:00:00")}, 1001)

	site.gateway.Post("/gateway/events", object{"events": events}).RequireFieldError("events")
}
