// Package idempotency makes a repeated write with the same Idempotency-Key take effect once.
package idempotency

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/secret"
)

const keyLifetime = 30 * 24 * time.Hour

type storedBodyKey struct{}

type idempotencyKey struct {
	UserID         uuid.UUID
	KeyHash        []byte
	RequestHash    []byte
	ResponseStatus int
	ResponseBody   []byte
	ExpiresAt      time.Time
}

// Service stores and replays responses.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// HandleRequest is a middleware. It stores the key in the same transaction as the write, so a
// concurrent repeat waits for the first request, and a refused or failed write leaves no key.
func (s *Service) HandleRequest(c *fiber.Ctx) error {
	key := c.Get("Idempotency-Key")
	if key == "" {
		return c.Next()
	}
	record := idempotencyKey{
		UserID:      identity.GetUser(c.UserContext()).ID,
		KeyHash:     secret.HashToken(key),
		RequestHash: secret.HashToken(c.Method() + " " + c.OriginalURL() + " " + string(c.Request().Body())),
		ExpiresAt:   s.Clock.Now().Add(keyLifetime),
	}
	return s.DB.RunInTransaction(c.UserContext(), func(ctx context.Context) error {
		insertion := s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&record)
		if insertion.Error != nil {
			return fmt.Errorf("store idempotency key: %w", insertion.Error)
		}
		if insertion.RowsAffected == 0 {
			return s.replayResponse(ctx, c, record)
		}
		var storedBody []byte
		c.SetUserContext(context.WithValue(ctx, storedBodyKey{}, &storedBody))
		if err := c.Next(); err != nil {
			return err
		}
		if storedBody == nil {
			storedBody = c.Response().Body()
		}
		return s.DB.WithContext(ctx).Where("user_id = ? AND key_hash = ?", record.UserID, record.KeyHash).
			Updates(idempotencyKey{ResponseStatus: c.Response().StatusCode(), ResponseBody: storedBody}).Error
	})
}

// ReplaceStoredBody stores body for replay in place of the current response, which holds a secret.
// It does nothing in a request without an Idempotency-Key.
func ReplaceStoredBody(ctx context.Context, body any) (err error) {
	if storedBody, found := ctx.Value(storedBodyKey{}).(*[]byte); found {
		*storedBody, err = json.Marshal(body)
	}
	return err
}

func (s *Service) replayResponse(ctx context.Context, c *fiber.Ctx, repeated idempotencyKey) error {
	var stored idempotencyKey
	err := s.DB.WithContext(ctx).Take(&stored, "user_id = ? AND key_hash = ?", repeated.UserID, repeated.KeyHash).Error
	if err != nil {
		return fmt.Errorf("load idempotency key: %w", err)
	}
	if !bytes.Equal(stored.RequestHash, repeated.RequestHash) {
		return apperror.New(apperror.KindInvalid, "idempotencyKeyReused",
			"This Idempotency-Key was already used for a different request.")
	}
	return c.Status(stored.ResponseStatus).Type("json").Send(stored.ResponseBody)
}

// DeleteExpiredKeys is a periodic job.
func (s *Service) DeleteExpiredKeys(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&idempotencyKey{}, "expires_at <= ?", s.Clock.Now()).Error
}
