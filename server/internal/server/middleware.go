package server

import (
	"context"
	"log/slog"
	"reflect"
	"time"

	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/validation"
)

const (
	requestTimeout   = 30 * time.Second
	maxJSONBodyBytes = 1 << 20
)

// newRequestLogger logs the route pattern, because a path or query can hold a token or card number.
func newRequestLogger(logger *slog.Logger) fiber.Handler {
	return func(c *fiber.Ctx) error {
		startTime := time.Now()
		if err := c.Next(); err != nil {
			if err := c.App().ErrorHandler(c, err); err != nil {
				return err
			}
		}
		logger.Info("request", "method", c.Method(), "route", c.Route().Path,
			"status", c.Response().StatusCode(), "durationMs", time.Since(startTime).Milliseconds())
		return nil
	}
}

// prepareRequest sets the deadline that reaches the database, and the headers of every response.
func prepareRequest(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	// Fiber would decompress the body without applying the size limit.
	if c.Get(fiber.HeaderContentEncoding) != "" {
		return fiber.NewError(fiber.StatusUnsupportedMediaType, "Send the request body without a Content-Encoding.")
	}
	ctx, cancel := context.WithTimeout(c.UserContext(), requestTimeout)
	defer cancel()
	c.SetUserContext(identity.WithClientIP(ctx, c.IP()))
	return c.Next()
}

// prepareJSONBody limits the body's size and treats an empty body as an empty object.
func prepareJSONBody(c *fiber.Ctx) error {
	byteCount := len(c.Request().Body())
	if byteCount > maxJSONBodyBytes {
		return apperror.New(apperror.KindTooLarge, "tooLarge", "The request body is larger than the limit of 1 MB.")
	}
	if byteCount == 0 {
		c.Request().SetBodyString("{}")
	}
	c.Request().Header.SetContentType(fiber.MIMEApplicationJSON)
	return c.Next()
}

// validateRequest checks the path parameters, Params and JSON Body of a generated request object.
func validateRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *fiber.Ctx, request any) (any, error) {
		fields := reflect.ValueOf(request)
		for field, value := range fields.Fields() {
			if name := field.Tag.Get("json"); name != "" {
				if err := validation.ValidatePathParameter(name, value.Interface()); err != nil {
					return nil, err
				}
			}
		}
		if params := fields.FieldByName("Params"); params.IsValid() {
			if err := validation.ValidateStruct(params.Interface()); err != nil {
				return nil, err
			}
		}
		if getOperation(c.Method(), c.Route().Path).HasJSONBody {
			if err := validation.ValidateBody(fields.FieldByName("Body").Interface(), c.Request().Body()); err != nil {
				return nil, err
			}
		}
		return next(c, request)
	}
}
