package ingest_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/credentialkey"
	"lintel/server/internal/servertest"
)

const mondayMorningWindows = `[{"day":1,"from":"06:00","to":"09:00"}]`

func TestLiveSwipeUnlocksAndSetsPresence(t *testing.T) {
	site := createSite(t)

	result := site.postEvent(site.buildSwipe("in", "10:00:00"))

	assert.Equal(t, api.GatewayEventResult{DeviceSeq: 1, ShouldUnlock: true, Result: new(api.AccessResultGranted)}, result)
	assert.Equal(t, "inside", site.getPresence())
	assert.Equal(t, 1, site.CountRows("door_events WHERE person_id = ? AND decided_by = 'server' AND is_punch", site.personID))
}

func TestSwipeOutsideWindowsIsListedAsDeniedRestricted(t *testing.T) {
	site := createSite(t)
	site.ExecuteSQL("UPDATE access_groups SET windows = ?", mondayMorningWindows)

	result := site.postEvent(site.buildSwipe("in", "10:00:00"))

	assert.False(t, result.ShouldUnlock)
	assert.Equal(t, "none", site.getPresence())
	listed := servertest.DecodeBody[objectList](site.Admin.Get("/door-events")).Items
	require.Len(t, listed, 1)
	assert.Subset(t, listed[0], object{"result": "deniedRestricted", "denialReason": "outsideHours"})
}

func TestRuleChangeDeniesTheNextSwipe(t *testing.T) {
	server := createSite(t).Server
	for expectedReason, statement := range map[api.DenialReason]string{
		api.DenialReasonCredentialRevoked:   "UPDATE credentials SET status = 'revoked', revoked_at = issued_at WHERE org_id = ?",
		api.DenialReasonCredentialSuspended: "UPDATE credentials SET status = 'suspended' WHERE org_id = ?",
		api.DenialReasonPersonInactive:      "UPDATE people SET active = false WHERE org_id = ?",
		api.DenialReasonNoAccessGroup:       "UPDATE people SET access_group_id = NULL WHERE org_id = ?",
		api.DenialReasonDoorNotInGroup:      "DELETE FROM access_group_doors USING doors WHERE id = door_id AND org_id = ?",
		api.DenialReasonLockdown:            "UPDATE sites SET lockdown_at = created_at WHERE org_id = ?",
	} {
		site := createSiteIn(t, server.CreateOrganisation())
		require.True(t, site.postEvent(site.buildSwipe("in", "09:59:58")).ShouldUnlock)
		site.ExecuteSQL(statement, site.ID)

		result := site.postEvent(site.buildSwipe("in", "09:59:59"))

		assert.Equal(t, api.GatewayEventResult{
			DeviceSeq: 2, Result: new(api.AccessResultDeniedRestricted), DenialReason: &expectedReason,
		}, result)
	}
}

func TestRevokedGatewayKeyIsRefusedOnTheNextRequest(t *testing.T) {
	site := createSite(t)
	site.postEvent(site.buildSwipe("in", "10:00:00"))
	site.ExecuteSQL("UPDATE gateways SET revoked_at = created_at")

	response := site.gateway.Post("/gateway/events", object{"events": []object{site.buildSwipe("out", "10:00:00")}})

	response.RequireStatus(http.StatusUnauthorized)
}

func TestWindowsUseTheZoneOfTheDoorsSite(t *testing.T) {
	site := createSite(t)
	site.ExecuteSQL("UPDATE access_groups SET windows = ?", mondayMorningWindows)
	site.ExecuteSQL("UPDATE sites SET timezone = 'America/Los_Angeles'")
	site.ExecuteSQL("UPDATE people SET site_id = ?", site.CreateSite())

	assert.True(t, site.postEvent(site.buildSwipe("in", "10:00:00")).ShouldUnlock)
}

func TestCardMatchesWithoutCaseAndLeadingZeros(t *testing.T) {
	site := createSite(t)
	site.CreateCardHolder(site.groupID, "00AB12")

	assert.True(t, site.postEvent(site.buildSwipe("in", "10:00:00", object{"credentialValue": "ab12"})).ShouldUnlock)
}

func TestCardOfAnotherOrganisationIsUnknown(t *testing.T) {
	site := createSite(t)
	other := createSiteIn(t, site.CreateOrganisation())
	other.CreateCardHolder(other.groupID, "2002")

	result := site.postEvent(site.buildSwipe("in", "10:00:00", object{"credentialValue": "2002"}))

	assert.Equal(t, api.AccessResultUnknownCredential, *result.Result)
	assert.Equal(t, 1, site.CountRows("door_events WHERE credential_value = '2002' AND person_id IS NULL"))
}

func TestReissuedCardBelongsToItsHolderAtTheTimeOfTheSwipe(t *testing.T) {
	site := createSite(t)
	site.ExecuteSQL("UPDATE credentials SET status = 'revoked', issued_at = ?, revoked_at = ?",
		site.parseTime("01:00:00"), site.parseTime("09:00:00"))
	newHolderID := site.CreateCardHolder(site.groupID, cardNumber)

	site.gateway.PostEvents(site.buildSwipe("in", "08:00:00", object{"result": "granted"}), site.buildSwipe("in", "10:00:00"))

	assert.Equal(t, []string{site.personID.String(), newHolderID.String()},
		site.QueryStrings("SELECT person_id FROM door_events ORDER BY at"))
}

func TestPINsAreNeverStoredOrLogged(t *testing.T) {
	const correctPIN, mistypedPIN = "48151623", "48151624"
	var log bytes.Buffer
	site := createSiteIn(t, servertest.NewOrganisation(t, func(deps *platform.Dependencies) {
		deps.Logger = slog.New(slog.NewTextHandler(&log, &slog.HandlerOptions{Level: slog.LevelDebug}))
	}))
	site.CreateCard(site.personID, "", object{
		"kind": "pin", "value": nil,
		"match_key": credentialkey.Build(api.CredentialKindPIN, correctPIN, site.Deps.Config.CredentialHMACKey),
	})

	results := site.gateway.PostEvents(
		site.buildSwipe("in", "10:00:00", object{"credentialKind": "pin", "credentialValue": mistypedPIN}),
		site.buildSwipe("in", "10:00:00", object{"credentialKind": "pin", "credentialValue": correctPIN}))

	assert.Equal(t, api.AccessResultUnknownCredential, *results[0].Result)
	assert.True(t, results[1].ShouldUnlock)
	assert.NotContains(t, strings.Join(site.dumpState(), "\n")+log.String(), correctPIN[:7])
}

func TestInteriorDoorChangesNoPresenceOrAttendance(t *testing.T) {
	site := createSite(t, object{"is_perimeter": false})

	require.True(t, site.postEvent(site.buildSwipe("in", "10:00:00")).ShouldUnlock)

	assert.Equal(t, "none", site.getPresence())
	assert.Zero(t, site.CountRows("attendance_days"))
}

func TestFixedDirectionModeOverridesTheReportedDirection(t *testing.T) {
	site := createSite(t, object{"direction_mode": "out"})

	site.gateway.PostEvents(site.buildSwipe("in", "09:00:00"), site.buildSwipe("", "10:00:00", object{"direction": nil}))

	assert.Equal(t, []string{"out", "out"}, site.QueryStrings("SELECT direction FROM door_events"))
}

func TestSwipeUnlocksOnlyWithinTenSeconds(t *testing.T) {
	site := createSite(t)

	results := site.gateway.PostEvents(site.buildSwipe("in", "09:59:49"), site.buildSwipe("in", "09:59:50"))

	assert.Equal(t, api.AccessResultGranted, *results[0].Result)
	assert.False(t, results[0].ShouldUnlock)
	assert.True(t, results[1].ShouldUnlock)
}

func TestStaleSwipeIsDecidedAtItsOwnTime(t *testing.T) {
	site := createSite(t)
	site.ExecuteSQL("UPDATE access_groups SET windows = ?", mondayMorningWindows)
	site.ExecuteSQL("UPDATE sites SET lockdown_at = ?", site.parseTime("08:30:00"))

	assert.Equal(t, api.AccessResultGranted, *site.postEvent(site.buildSwipe("in", "08:00:00")).Result)
}

func TestReportedResultIsKeptAndNeverUnlocks(t *testing.T) {
	site := createSite(t, object{"driver": "hikvisionIsapi"})
	site.ExecuteSQL("UPDATE credentials SET status = 'suspended'")

	result := site.postEvent(site.buildSwipe("in", "10:00:00", object{"result": "granted"}))

	assert.Equal(t, api.GatewayEventResult{DeviceSeq: 1, Result: new(api.AccessResultGranted)}, result)
	assert.Equal(t, "inside", site.getPresence())
	assert.Equal(t, []string{"device"}, site.QueryStrings("SELECT decided_by FROM door_events"))
}

func TestImplausibleTimeIsFlaggedAndChangesNothing(t *testing.T) {
	site := createSite(t)
	flagsByTime := map[string]api.ClockFlag{
		"2027-03-01T10:05:01-06:00": api.ClockFlagFuture,
		"9999-12-31T23:59:59-12:00": api.ClockFlagFuture,
		"2009-12-31T23:59:59Z":      api.ClockFlagReset,
		"0000-01-01T00:00:00+14:00": api.ClockFlagReset,
	}
	for at, expectedFlag := range flagsByTime {
		result := site.postEvent(site.buildSwipe("in", "10:00:00", object{"at": at}))

		assert.Equal(t, &expectedFlag, result.ClockFlag, at)
		assert.False(t, result.ShouldUnlock, at)
	}
	assert.Equal(t, len(flagsByTime), site.CountRows("door_events WHERE at = received_at AND reported_at IS NOT NULL"))
	assert.Equal(t, "none", site.getPresence())
	assert.Zero(t, site.CountRows("attendance_days"))
}
