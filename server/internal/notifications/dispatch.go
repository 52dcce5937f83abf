package notifications

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/messaging"
)

const (
	pollInterval = 200 * time.Millisecond
	queryTimeout = 15 * time.Second
	// leaseDuration exceeds the longest attempt. After it, a crashed instance's delivery is due again.
	leaseDuration = 2 * time.Minute
)

// Mail servers and SMS providers limit the connections of one client.
var maxSendsByTransport = map[transport]int{transportAPNs: 8, transportFCM: 8, transportSMTP: 3, transportSMS: 4}

// attempt is a delivery that this instance has leased, with what is needed to send it.
type attempt struct {
	Delivery      delivery `gorm:"embedded"`
	UserID        *uuid.UUID
	RecipientName string
	Title         string
	Body          string
	Path          string
	ExpiresAt     time.Time
	// PushToken is nil when the delivery is not a push, or its session has ended.
	PushToken *string
}

// workerPool sends the deliveries of one transport, so a provider that hangs delays no other.
type workerPool struct {
	service   *Service
	transport transport
	semaphore chan struct{}
	sends     sync.WaitGroup
}

// RunDispatcher sends due deliveries until ctx ends, then lets the sends in progress finish.
func (s *Service) RunDispatcher(ctx context.Context) {
	var pools sync.WaitGroup
	for _, pool := range s.buildWorkerPools() {
		pools.Go(func() { pool.pollQueue(ctx) })
	}
	pools.Wait()
}

// SendDueDeliveries makes one attempt at each due delivery, and waits for the results.
func (s *Service) SendDueDeliveries(ctx context.Context) (err error) {
	for _, pool := range s.buildWorkerPools() {
		err = errors.Join(err, pool.startDueSends(ctx))
		pool.sends.Wait()
	}
	return err
}

func (s *Service) buildWorkerPools() []*workerPool {
	var pools []*workerPool
	for via, maxSends := range maxSendsByTransport {
		if s.hasSender(via) {
			pools = append(pools, &workerPool{service: s, transport: via, semaphore: make(chan struct{}, maxSends)})
		}
	}
	return pools
}

func (p *workerPool) pollQueue(ctx context.Context) {
	defer p.sends.Wait()
	for {
		if err := p.startDueSends(ctx); err != nil && ctx.Err() == nil {
			p.service.Logger.Error("poll outbox", "transport", p.transport, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(pollInterval):
		}
	}
}

// startDueSends leases a delivery only when a worker is free, so an urgent one overtakes a backlog.
func (p *workerPool) startDueSends(ctx context.Context) error {
	// A shutdown must not interrupt a lease or a send, or the delivery would wait for its lease to end.
	// The reserved connections keep a fire push from waiting for slow reports.
	sendCtx := database.WithPriority(context.WithoutCancel(ctx))
	for ctx.Err() == nil {
		p.semaphore <- struct{}{}
		leased, err := p.service.leaseDelivery(sendCtx, p.transport)
		if err != nil || leased.Delivery.ID == uuid.Nil {
			<-p.semaphore
			return err
		}
		p.sends.Go(func() {
			defer func() { <-p.semaphore }()
			p.service.runAttempt(sendCtx, leased)
		})
	}
	return nil
}

// leaseDelivery returns the zero attempt when nothing is due.
func (s *Service) leaseDelivery(ctx context.Context, via transport) (attempt, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	now := s.Clock.Now()
	var leased attempt
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE deliveries SET attempt_count = attempt_count + 1, next_attempt_at = @leaseEnd
		FROM notifications
		WHERE notifications.id = notification_id AND deliveries.id = (
			SELECT id FROM deliveries WHERE state = 'pending' AND transport = @transport AND next_attempt_at <= @now
			ORDER BY priority DESC, next_attempt_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
		RETURNING deliveries.*, user_id, recipient_name, title, body, path, expires_at,
			(SELECT push_token FROM push_devices WHERE session_id = deliveries.session_id)`,
		map[string]any{"transport": via, "now": now, "leaseEnd": now.Add(leaseDuration)}).Scan(&leased).Error
	if err != nil {
		return attempt{}, fmt.Errorf("lease delivery transport=%s: %w", via, err)
	}
	return leased, nil
}

func (s *Service) runAttempt(ctx context.Context, leased attempt) {
	sendCtx, cancelSend := context.WithTimeout(ctx, messaging.SendTimeout)
	defer cancelSend()
	sendErr := s.sendMessage(sendCtx, leased)

	recordCtx, cancelRecord := context.WithTimeout(ctx, queryTimeout)
	defer cancelRecord()
	if err := s.recordResult(recordCtx, leased, sendErr); err != nil {
		s.Logger.Error("record delivery result", "deliveryId", leased.Delivery.ID, "error", err)
	}
}
