package attendance

import (
	"context"
	"errors"
	"fmt"
	"iter"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lintel/server/internal/rules"
)

type queuedRecompute struct {
	ID        int64
	PersonIDs []uuid.UUID `gorm:"column:person_ids;serializer:json"`
	StartAt   time.Time
	EndAt     time.Time
}

func (s *Service) enqueueRecomputes(ctx context.Context, chunks iter.Seq[[]uuid.UUID], changed rules.Interval) error {
	var rows []queuedRecompute
	for personIDs := range chunks {
		rows = append(rows, queuedRecompute{PersonIDs: personIDs, StartAt: changed.Start, EndAt: changed.End})
	}
	if err := s.DB.WithContext(ctx).Create(&rows).Error; err != nil {
		return fmt.Errorf("enqueue recomputes chunk_count=%d: %w", len(rows), err)
	}
	return nil
}

// RunQueuedRecomputes is a periodic job. It gives each chunk its own transaction.
func (s *Service) RunQueuedRecomputes(ctx context.Context) error {
	for {
		err := s.DB.RunInTransaction(ctx, s.runNextRecompute)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("run queued recompute: %w", err)
		}
	}
}

func (s *Service) runNextRecompute(ctx context.Context) error {
	var row queuedRecompute
	lock := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
	if err := s.DB.WithContext(ctx).Clauses(lock).First(&row).Error; err != nil {
		return err
	}
	if err := s.recomputeInterval(ctx, row.PersonIDs, rules.Interval{Start: row.StartAt, End: row.EndAt}); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Delete(&row).Error
}
