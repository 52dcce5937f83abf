package rollcall

import (
	"context"

	"lintel/server/internal/audit"
	"lintel/server/internal/platform/identity"
)

type auditTotals struct {
	Missing   int `json:"missing"`
	Safe      int `json:"safe"`
	SwipedOut int `json:"swipedOut"`
	NotSeen   int `json:"notSeen"`
}

// auditProgress records an end, a resumption, or a change to a stored report. Each mark carries
// its own author and time.
func (s *Service) auditProgress(ctx context.Context, user identity.User, before, after *rollCall, storedMarkCount int) error {
	wasEnded, isEnded := before.EndedAt != nil, after.EndedAt != nil
	switch {
	case !wasEnded && isEnded:
		return s.auditAction(ctx, user, after, "ended")
	case wasEnded && !isEnded:
		return s.auditAction(ctx, user, after, "resumed")
	case isEnded && (storedMarkCount > 0 || !after.EndedAt.Equal(*before.EndedAt)):
		return s.auditAction(ctx, user, after, "amended")
	default:
		return nil
	}
}

func (s *Service) auditAction(ctx context.Context, user identity.User, row *rollCall, action string) error {
	site, _ := user.FindSite(row.SiteID)
	change := audit.Change{
		Action: action, EntityType: "rollCall", EntityID: row.ID, EntityName: row.getTitle() + " at " + site.Name, SiteID: &site.ID,
	}
	if totals := row.Totals; row.EndedAt != nil {
		change.After = auditTotals{Missing: totals.MissingCount, Safe: totals.SafeCount, SwipedOut: totals.LeftCount, NotSeen: totals.StaleCount}
	}
	return audit.NewService(s.Dependencies).RecordChanges(ctx, user, change)
}
