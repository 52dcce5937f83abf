package visitors

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"lintel/server/internal/alarms"
	"lintel/server/internal/api"
	"lintel/server/internal/blocklist"
	"lintel/server/internal/platform/identity"
)

// ScreenVisitor is the blocklist step of check-in alone, so that reception stops before the photo.
func (s *Service) ScreenVisitor(ctx context.Context, user identity.User, visitorID uuid.UUID, siteID *uuid.UUID) (api.VisitorScreening, error) {
	screening := api.VisitorScreening{Outcome: api.VisitorScreeningOutcomeClear}
	visit, err := s.changeVisitor(ctx, user, visitorID, func(ctx context.Context, row *visitor) (err error) {
		if row.State == api.VisitorStateOnSite {
			return nil
		}
		screening, err = s.matchBlocklist(ctx, user, row)
		if err != nil || screening.Outcome == api.VisitorScreeningOutcomeClear {
			return err
		}
		// The alarm belongs to the site where the visitor is standing.
		if err := s.moveToSite(ctx, user, row, siteID); err != nil {
			return err
		}
		return s.stopVisit(ctx, user, row, screening)
	})
	screening.Visitor = visit
	return screening, err
}

// DenyVisitor turns away a visitor who has not checked in.
func (s *Service) DenyVisitor(ctx context.Context, user identity.User, visitorID uuid.UUID) (api.Visitor, error) {
	return s.changeVisitor(ctx, user, visitorID, func(ctx context.Context, row *visitor) error {
		return s.denyVisit(ctx, user, row)
	})
}

func (s *Service) matchBlocklist(ctx context.Context, user identity.User, row *visitor) (api.VisitorScreening, error) {
	isDenied := row.State == api.VisitorStateDenied
	if !row.isAwaited() && !isDenied {
		return api.VisitorScreening{}, row.newStateRefusal()
	}
	matches, err := blocklist.NewService(s.Dependencies).FindMatches(ctx, user, row.FullName, row.Phone)
	screening := api.VisitorScreening{Outcome: api.VisitorScreeningOutcomeClear, Matches: matches}
	switch {
	case isDenied || slices.ContainsFunc(matches, isFullMatch):
		screening.Outcome = api.VisitorScreeningOutcomeDenied
	case len(matches) > 0:
		screening.Outcome = api.VisitorScreeningOutcomeReview
	}
	return screening, err
}

// stopVisit alerts security. While that alarm is unresolved, a repeated stop raises no other.
func (s *Service) stopVisit(ctx context.Context, user identity.User, row *visitor, screening api.VisitorScreening) error {
	if len(screening.Matches) == 0 {
		// The visit was denied by an operator, or by an entry that has since been removed.
		return nil
	}
	if row.hasNewMatch(screening.Matches) {
		var entryNames []string
		for _, match := range screening.Matches {
			row.StoppedEntryIDs = append(row.StoppedEntryIDs, match.Entry.ID)
			entryNames = append(entryNames, match.Entry.FullName)
		}
		stop := action{kind: api.VisitEventKindStopped, after: map[string]any{"blocklistEntries": entryNames}}
		if err := s.recordAction(ctx, user, row, stop); err != nil {
			return err
		}
	}
	if screening.Outcome == api.VisitorScreeningOutcomeDenied {
		if err := s.denyVisit(ctx, user, row); err != nil {
			return err
		}
	}
	return alarms.NewService(s.Dependencies).RaiseAlarms(ctx, alarms.Trigger{
		OrgID: row.OrgID, SiteID: row.SiteID, Type: api.AlarmTypeBlocklistHit, VisitorID: &row.ID, RaisedAt: s.Clock.Now(),
	})
}

func (s *Service) denyVisit(ctx context.Context, user identity.User, row *visitor) error {
	if row.State == api.VisitorStateDenied {
		return nil
	}
	if !row.isAwaited() {
		return row.newStateRefusal()
	}
	row.State, row.ClosedAt = api.VisitorStateDenied, new(s.Clock.Now())
	return s.recordAction(ctx, user, row, action{kind: api.VisitEventKindDenied})
}

// enforceBlocklist returns the outcome of a check-in, in which an overridden partial match is clear.
func (s *Service) enforceBlocklist(ctx context.Context, user identity.User, row *visitor, overrideNote *string) (api.VisitorScreeningOutcome, error) {
	screening, err := s.matchBlocklist(ctx, user, row)
	if err != nil || screening.Outcome == api.VisitorScreeningOutcomeClear {
		return screening.Outcome, err
	}
	wasStopped := len(row.StoppedEntryIDs) > 0
	// A note that was written about an earlier stop does not cover an entry that came after it.
	isNoteOutdated := wasStopped && row.hasNewMatch(screening.Matches)
	if screening.Outcome == api.VisitorScreeningOutcomeDenied || overrideNote == nil || isNoteOutdated {
		return screening.Outcome, s.stopVisit(ctx, user, row, screening)
	}
	// A note that is sent with the first attempt must not keep the match from security.
	if !wasStopped {
		if err := s.stopVisit(ctx, user, row, screening); err != nil {
			return screening.Outcome, err
		}
	}
	return api.VisitorScreeningOutcomeClear, s.recordAction(ctx, user, row, action{
		kind: api.VisitEventKindOverridden, note: overrideNote, after: map[string]any{"overrideNote": overrideNote},
	})
}

func (v *visitor) hasNewMatch(matches []api.BlockMatch) bool {
	return slices.ContainsFunc(matches, func(match api.BlockMatch) bool {
		return !slices.Contains(v.StoppedEntryIDs, match.Entry.ID)
	})
}

func isFullMatch(match api.BlockMatch) bool {
	return match.Kind == api.BlockMatchKindFull
}
