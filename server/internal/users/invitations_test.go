package users_test

import (
	"encoding/hex"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func inviteHosts(org *servertest.Organisation, body object) api.HostInvitationResult {
	return servertest.DecodeBody[api.HostInvitationResult](org.Admin.Post("/host-invitations", body))
}

func TestEmailedInvitationLeadsToSignIn(t *testing.T) {
	org := servertest.NewOrganisation(t)
	createUser(org, nil)
	org.RunJobs()

	postSetPassword(org, extractToken(t, org.Sent.ListEmails()[0].HTML)).RequireStatus(http.StatusNoContent)

	postSignIn(org, userEmail, newPassword).RequireStatus(http.StatusOK)
}

func TestInvitationLinkWorksWithoutSMTP(t *testing.T) {
	org := servertest.NewOrganisation(t, removeEmailSender)

	invitation := createUser(org, nil).Invitation

	require.False(t, invitation.IsEmailQueued)
	postSetPassword(org, extractToken(t, invitation.URL)).RequireStatus(http.StatusNoContent)
}

func TestCheckingATokenNamesItsAccountAndKeepsItUsable(t *testing.T) {
	org := servertest.NewOrganisation(t)
	token := extractToken(t, createUser(org, nil).Invitation.URL)

	found := servertest.DecodeBody[api.PasswordTokenAccount](org.NewClient("").Post("/auth/check-password-token", object{"token": token}))

	require.Equal(t, userEmail, found.Email)
	require.True(t, found.IsInvitation)
	postSetPassword(org, token).RequireStatus(http.StatusNoContent)
}

func TestTokenWorksOnceUnderConcurrency(t *testing.T) {
	org := servertest.NewOrganisation(t)
	token := extractToken(t, createUser(org, nil).Invitation.URL)

	responses := servertest.RunConcurrently(4, func(int) servertest.Response { return postSetPassword(org, token) })

	require.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusUnprocessableEntity: 3}, servertest.CountByStatus(responses))
}

func TestRefusedPasswordKeepsTheTokenUsable(t *testing.T) {
	org := servertest.NewOrganisation(t)
	token := extractToken(t, createUser(org, nil).Invitation.URL)

	org.NewClient("").Post("/auth/set-password", object{"token": token, "password": "short"}).RequireFieldError("password")

	postSetPassword(org, token).RequireStatus(http.StatusNoContent)
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	org := servertest.NewOrganisation(t)
	token := extractToken(t, createUser(org, nil).Invitation.URL)

	org.Clock.Advance(7 * 24 * time.Hour)

	require.Equal(t, "invalidToken", postSetPassword(org, token).RequireError(http.StatusUnprocessableEntity).Code)
}

func TestNewLinkReplacesTheEarlierOne(t *testing.T) {
	org := servertest.NewOrganisation(t)
	invited := createUser(org, nil)

	link := servertest.DecodeBody[api.PasswordLink](org.Admin.Post(buildUserPath(invited.ID)+"/password-link", nil))

	postSetPassword(org, extractToken(t, invited.Invitation.URL)).RequireStatus(http.StatusUnprocessableEntity)
	postSetPassword(org, extractToken(t, link.URL)).RequireStatus(http.StatusNoContent)
}

func TestChangingTheEmailEndsTheInvitation(t *testing.T) {
	org := servertest.NewOrganisation(t)
	invited := createUser(org, nil)

	putUser(org.Admin, invited, object{"email": "corrected@example.com"}).RequireStatus(http.StatusOK)

	postSetPassword(org, extractToken(t, invited.Invitation.URL)).RequireStatus(http.StatusUnprocessableEntity)
}

func TestTokenIsNotReadableInTheDatabase(t *testing.T) {
	org := servertest.NewOrganisation(t)

	token := extractToken(t, createUser(org, nil).Invitation.URL)

	for _, table := range []string{"password_tokens", "notifications", "deliveries", "audit_entries"} {
		require.Zero(t, org.CountRows(table+" AS stored WHERE strpos(stored::text, ?) > 0", token), table)
		require.Zero(t, org.CountRows(table+" AS stored WHERE strpos(stored::text, ?) > 0", hex.EncodeToString([]byte(token))), table)
	}
}

func TestSentInvitationLeavesNoContentInTheOutbox(t *testing.T) {
	org := servertest.NewOrganisation(t)
	createUser(org, nil)

	org.RunJobs()

	require.Equal(t, 1, org.CountRows("deliveries WHERE state = 'sent' AND email_ciphertext IS NULL"))
}

func TestInvitedHostsAreLinkedToTheirPersonAndSite(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteID := org.CreateSite()
	personID := org.CreatePerson(object{"email": "Sam@Example.com", "site_id": siteID})

	inviteHosts(org, object{"personIds": []any{personID}})
	org.RunJobs()

	postSetPassword(org, extractToken(t, org.Sent.ListEmails()[0].Text)).RequireStatus(http.StatusNoContent)
	host := servertest.DecodeBody[api.SignInResult](postSignIn(org, userEmail, newPassword)).User
	require.Equal(t, []any{api.RoleHost, personID, []uuid.UUID{siteID}}, []any{host.Role, *host.PersonID, host.SiteIDs})
}

func TestPeopleWhoAreNotCandidatesAreSkipped(t *testing.T) {
	org := servertest.NewOrganisation(t)
	linkedPersonID := org.CreatePerson(object{"email": "linked@example.com"})
	org.CreateUser(api.RoleHost, object{"person_id": linkedPersonID})
	personIDs := []uuid.UUID{
		linkedPersonID,
		org.CreatePerson(),
		org.CreatePerson(object{"email": org.Admin.Email}),
		org.CreatePerson(object{"email": "former@example.com", "active": false}),
		org.CreatePerson(object{"email": "shared@example.com"}),
		org.CreatePerson(object{"email": "Shared@example.com"}),
		org.CreateOrganisation().CreatePerson(object{"email": "other@example.com"}),
	}

	result := inviteHosts(org, object{"personIds": personIDs})

	require.Equal(t, api.HostInvitationResult{SkippedCount: len(personIDs)}, result)
}

func TestInvitingEveryoneAtASiteLeavesTheOtherSites(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreatePerson(object{"email": "ana@example.com"})
	org.CreatePerson(object{"email": "ben@example.com"})
	org.CreatePerson(object{"email": "cai@example.com", "site_id": org.CreateSite()})

	result := inviteHosts(org, object{"includesEveryone": true, "siteId": org.SiteID})

	require.Equal(t, 2, result.InvitedCount)
	remaining := servertest.DecodeBody[api.HostCandidateList](org.Admin.Get("/host-candidates"))
	require.Equal(t, []any{1, "cai@example.com"}, []any{*remaining.TotalCount, remaining.Items[0].Email})
}

func TestInvitingHostsNeedsASelection(t *testing.T) {
	org := servertest.NewOrganisation(t)

	org.Admin.Post("/host-invitations", object{}).RequireFieldError("personIds")
}

func TestInvitingHostsNeedsSMTP(t *testing.T) {
	org := servertest.NewOrganisation(t, removeEmailSender)

	response := org.Admin.Post("/host-invitations", object{"includesEveryone": true})

	require.Equal(t, "emailUnavailable", response.RequireError(http.StatusUnprocessableEntity).Code)
}

func TestCandidateCountAddsUpEverySite(t *testing.T) {
	org := servertest.NewOrganisation(t)
	for _, email := range []string{"a@example.com", "b@example.com", "c@example.com", "shared@example.com", "Shared@example.com"} {
		org.CreatePerson(object{"site_id": org.CreateSite(), "email": email})
	}

	list := servertest.DecodeBody[api.HostCandidateList](org.Admin.Get("/host-candidates"))

	require.Equal(t, new(3), list.TotalCount)
}

func TestAddressIsSharedOnlyWhileSeveralActivePeopleHaveIt(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreatePerson(object{"email": "desk@example.com"})
	otherID := org.CreatePerson()

	for _, step := range []struct {
		change        string
		expectedCount int
	}{
		{"email = 'Desk@example.com'", 0}, {"active = false", 1}, {"active = true", 0}, {"email = 'own@example.com'", 2},
	} {
		org.ExecuteSQL("UPDATE people SET "+step.change+" WHERE id = ?", otherID)

		require.Len(t, servertest.DecodeBody[api.HostCandidateList](org.Admin.Get("/host-candidates")).Items, step.expectedCount, step.change)
	}
}
