package server

import (
	"errors"
	"log/slog"
	"regexp"
	"strings"

	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
)

// parameterErrorPattern matches the errors of the generated routes, which go on to quote raw input.
var parameterErrorPattern = regexp.MustCompile(`^Invalid format for parameter (\w+):`)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         fiber.StatusUnprocessableEntity,
	apperror.KindUnauthenticated: fiber.StatusUnauthorized,
	apperror.KindForbidden:       fiber.StatusForbidden,
	apperror.KindNotFound:        fiber.StatusNotFound,
	apperror.KindConflict:        fiber.StatusConflict,
	apperror.KindTooLarge:        fiber.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     fiber.StatusTooManyRequests,
}

func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c *fiber.Ctx, err error) error {
		status, body := describeError(err)
		if status >= fiber.StatusInternalServerError {
			logger.Error("request failed", "method", c.Method(), "route", c.Route().Path, "error", err)
		}
		return c.Status(status).JSON(body)
	}
}

// describeError never puts the text of an unexpected error in the response.
func describeError(err error) (int, api.ErrorBody) {
	if refusal, found := errors.AsType[*apperror.Error](err); found {
		return statusByKind[refusal.Kind],
			api.ErrorBody{Code: refusal.Code, Message: refusal.Message, FieldErrors: &refusal.FieldErrors}
	}
	if httpError, found := errors.AsType[*fiber.Error](err); found && httpError.Code < fiber.StatusInternalServerError {
		return httpError.Code, describeHTTPError(httpError)
	}
	if database.IsDuplicateID(err) {
		return fiber.StatusConflict, api.ErrorBody{Code: "duplicateId", Message: "A record with this id already exists."}
	}
	if database.IsUnavailable(err) {
		return fiber.StatusServiceUnavailable,
			api.ErrorBody{Code: "unavailable", Message: "The server can't answer right now. Try again in a moment."}
	}
	return fiber.StatusInternalServerError,
		api.ErrorBody{Code: "internal", Message: "Something went wrong on the server. Try again."}
}

func describeHTTPError(httpError *fiber.Error) api.ErrorBody {
	if match := parameterErrorPattern.FindStringSubmatch(httpError.Message); match != nil {
		const problem = "This is missing or has the wrong format."
		return api.ErrorBody{Code: "malformedRequest", Message: match[1] + ": " + problem, FieldErrors: &map[string]string{match[1]: problem}}
	}
	switch httpError.Code {
	case fiber.StatusNotFound:
		return api.ErrorBody{Code: "notFound", Message: "There is nothing at this address."}
	case fiber.StatusRequestEntityTooLarge:
		return api.ErrorBody{Code: "tooLarge", Message: "The upload is too large for this server."}
	default:
		return api.ErrorBody{Code: "malformedRequest", Message: strings.ToValidUTF8(httpError.Message, "\uFFFD")}
	}
}
