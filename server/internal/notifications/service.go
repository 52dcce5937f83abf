package notifications

import "lintel/server/internal/platform"

// Service queues and delivers messages to users and visitors.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// CanSendEmail reports whether the server has SMTP settings.
func (s *Service) CanSendEmail() bool {
	return s.hasSender(transportSMTP)
}

func (s *Service) hasSender(via transport) bool {
	switch via {
	case transportAPNs:
		return s.Senders.APNs != nil
	case transportFCM:
		return s.Senders.FCM != nil
	case transportSMTP:
		return s.Senders.Email != nil
	default:
		return s.Senders.SMS != nil
	}
}
