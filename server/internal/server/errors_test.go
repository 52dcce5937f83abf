package server_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestHealthIsOKWhenTheDatabaseAnswers(t *testing.T) {
	servertest.NewServer(t).NewClient("").Get("/healthz").RequireStatus(http.StatusOK)
}

func TestUnexpectedErrorTextStaysOutOfTheResponse(t *testing.T) {
	server := servertest.NewServer(t)
	server.Deps.DB.Close()

	body := server.NewClient("").Get("/healthz").RequireError(http.StatusInternalServerError)

	assert.Equal(t, api.ErrorBody{Code: "internal", Message: "Something went wrong on the server. Try again."}, body)
}

func TestWrongJSONTypeNamesTheField(t *testing.T) {
	response := servertest.NewServer(t).NewClient("").Post("/auth/login", servertest.Object{"email": 3})

	assert.Equal(t, "email: Must be text.", response.RequireError(http.StatusBadRequest).Message)
}

func TestEmptyBodyNamesTheRequiredField(t *testing.T) {
	response := servertest.NewServer(t).NewClient("").Post("/auth/login", nil)

	assert.Equal(t, "This is required.", response.RequireFieldError("password"))
}

func TestOversizedJSONBodyIsRefused(t *testing.T) {
	body := servertest.Object{"email": strings.Repeat("a", 1<<20)}

	servertest.NewServer(t).NewClient("").Post("/auth/login", body).RequireStatus(http.StatusRequestEntityTooLarge)
}

func TestCompressedBodyIsRefused(t *testing.T) {
	client := servertest.NewServer(t).NewClient("").WithHeader("Content-Encoding", "gzip")

	client.Post("/auth/login", nil).RequireStatus(http.StatusUnsupportedMediaType)
}
