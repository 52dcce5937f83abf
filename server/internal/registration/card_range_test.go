package registration_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func createPeople(org *servertest.Organisation, personCount int) (personIDs []uuid.UUID) {
	for range personCount {
		personIDs = append(personIDs, org.CreatePerson())
	}
	return personIDs
}

func previewRange(org *servertest.Organisation, input api.CardRangeInput) api.CardRangePreview {
	return servertest.DecodeBody[api.CardRangePreview](org.Admin.Post("/card-assignments/preview", input))
}

func assignCards(admin servertest.Client, preview api.CardRangePreview) servertest.Response {
	var input api.CardAssignmentsInput
	for _, entry := range preview.Items {
		input.Assignments = append(input.Assignments, api.CardAssignment{PersonID: entry.PersonID, CardNumber: entry.CardNumber})
	}
	return admin.Post("/card-assignments", input)
}

func listNumbers(preview api.CardRangePreview) (cardNumbers []string) {
	for _, entry := range preview.Items {
		cardNumbers = append(cardNumbers, entry.CardNumber)
	}
	return cardNumbers
}

func TestRangeIsConsecutiveAndKeepsLeadingZeros(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personIDs := createPeople(org, 2)
	for _, expected := range [][]string{{"00099", "00100"}, {"99", "100"}, {"099999999999999999999", "100000000000000000000"}} {
		preview := previewRange(org, api.CardRangeInput{PersonIDs: personIDs, FirstNumber: expected[0]})

		assert.Equal(t, expected, listNumbers(preview))
	}
}

func TestFirstNumberMustBeDigits(t *testing.T) {
	org := servertest.NewOrganisation(t)

	response := org.Admin.Post("/card-assignments/preview", api.CardRangeInput{PersonIDs: createPeople(org, 1), FirstNumber: "1A09"})

	assert.Equal(t, "Use digits only.", response.RequireFieldError("firstNumber"))
}

func TestPreviewNamesTheHolderOfAUsedNumber(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateCard(org.CreatePerson(servertest.Object{"full_name": "Priya Nair"}), "101")

	preview := previewRange(org, api.CardRangeInput{PersonIDs: createPeople(org, 2), FirstNumber: "00100"})

	assert.Nil(t, preview.Items[0].Conflict)
	assert.Equal(t, "This card number already belongs to Priya Nair.", *preview.Items[1].Conflict)
}

func TestUsedNumbersCanBeSkipped(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateCard(org.CreatePerson(), "101")

	preview := previewRange(org, api.CardRangeInput{PersonIDs: createPeople(org, 2), FirstNumber: "100", SkipsUsedNumbers: new(true)})

	assert.Equal(t, []string{"100", "102"}, listNumbers(preview))
	assert.Equal(t, []string{"101"}, preview.SkippedNumbers)
}

func TestEachPersonGetsThePreviewedCard(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personIDs := createPeople(org, 2)

	assignCards(org.Admin, previewRange(org, api.CardRangeInput{PersonIDs: personIDs, FirstNumber: "007"})).RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, org.CountRows("credentials WHERE person_id = ? AND value = '007' AND status = 'active'", personIDs[0]))
	assert.Equal(t, 1, org.CountRows("credentials WHERE person_id = ? AND value = '008' AND status = 'active'", personIDs[1]))
}

func TestEachCardIsAuditedUnderItsHolder(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personIDs := createPeople(org, 2)

	assignCards(org.Admin, previewRange(org, api.CardRangeInput{PersonIDs: personIDs, FirstNumber: "007"}))

	assert.Equal(t, 1, org.CountRows("audit_entries WHERE action = 'enrolled' AND entity_id = ? AND after->>'number' = '008'", personIDs[1]))
}

func TestNumberTakenAfterThePreviewAssignsNothing(t *testing.T) {
	org := servertest.NewOrganisation(t)
	preview := previewRange(org, api.CardRangeInput{PersonIDs: createPeople(org, 2), FirstNumber: "100"})
	org.CreateCard(org.CreatePerson(servertest.Object{"full_name": "Priya Nair"}), "101")

	refusal := assignCards(org.Admin, preview).RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, "No cards were assigned, because of 101. This card number already belongs to Priya Nair.", refusal.Message)
	assert.Equal(t, 1, org.CountRows("credentials"))
}

func TestPeopleOfAnotherOrganisationAreNotFound(t *testing.T) {
	org := servertest.NewOrganisation(t)
	input := api.CardRangeInput{PersonIDs: createPeople(org, 1), FirstNumber: "100"}
	otherAdmin := org.CreateOrganisation().Admin

	otherAdmin.Post("/card-assignments/preview", input).RequireStatus(http.StatusNotFound)
	assignCards(otherAdmin, previewRange(org, input)).RequireStatus(http.StatusNotFound)
}

func BenchmarkAssignRangeTo5000People(b *testing.B) {
	org := servertest.NewOrganisation(b)
	input := api.CardRangeInput{PersonIDs: createPeople(org, 5000), FirstNumber: "0000"}
	for b.Loop() {
		input.FirstNumber = "1" + input.FirstNumber
		assignCards(org.Admin, previewRange(org, input)).RequireStatus(http.StatusCreated)
	}
}
