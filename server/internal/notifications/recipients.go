package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
)

// Audience is the union of its selections. Deactivated users and people are never part of it.
type Audience struct {
	UserIDs []uuid.UUID
	// PersonIDs selects each person's user. A person who cannot sign in gets an e-mail instead.
	PersonIDs []uuid.UUID
	// Roles selects the users with one of these roles whose scope includes SiteID.
	Roles  []api.Role
	SiteID uuid.UUID
	// ExcludedUserID is left out, usually because that user caused the notification.
	ExcludedUserID uuid.UUID
}

type recipient struct {
	// UserID is nil for a person who cannot sign in.
	UserID    *uuid.UUID
	Name      string
	Email     string
	Phone     *string
	UsesPush  bool
	UsesEmail bool
	UsesSMS   bool
	Devices   []pushDevice `gorm:"serializer:json"`
}

const recipientsQuery = `
	WITH selected AS (
		SELECT unnest(CAST(@userIDs AS uuid[])) AS id
		UNION
		SELECT id FROM users WHERE person_id = ANY(@personIDs)
		UNION
		SELECT id FROM users WHERE org_id = @orgID AND role = ANY(@roles)
			AND (role = 'admin' OR EXISTS (SELECT FROM user_sites WHERE user_id = users.id AND site_id = @siteID))
	)
	SELECT users.id AS user_id, display_name AS name, users.email, coalesce(users.phone, people.phone) AS phone,
		coalesce(chosen.push, true) AS uses_push, coalesce(chosen.email, false) AS uses_email,
		coalesce(chosen.sms, false) AS uses_sms,
		(SELECT json_agg(json_build_object('sessionId', session_id, 'platform', platform))
			FROM sessions JOIN push_devices ON session_id = sessions.id
			WHERE sessions.user_id = users.id AND sessions.expires_at > @now) AS devices
	FROM users
	LEFT JOIN people ON people.id = users.person_id
	LEFT JOIN notification_preferences AS chosen ON chosen.user_id = users.id
	WHERE users.id = ANY(ARRAY(SELECT id FROM selected)) AND (users.org_id = @orgID) IS TRUE
		AND users.active AND password_hash IS NOT NULL AND users.id <> @excludedUserID
	UNION ALL
	SELECT NULL, full_name, coalesce(people.email, users.email), people.phone, false, true, false, NULL
	FROM people
	LEFT JOIN users ON users.person_id = people.id AND users.active
	WHERE people.id = ANY(@personIDs) AND (people.org_id = @orgID) IS TRUE
		AND people.active AND password_hash IS NULL AND coalesce(people.email, users.email) IS NOT NULL`

// listRecipients reads rows by ID: IS TRUE keeps a cached plan from scanning an organisation's index.
func (s *Service) listRecipients(ctx context.Context, orgID uuid.UUID, audience Audience) ([]recipient, error) {
	var recipients []recipient
	err := s.DB.WithContext(ctx).Raw(recipientsQuery, map[string]any{
		"orgID":          orgID,
		"userIDs":        database.NewArray(audience.UserIDs),
		"personIDs":      database.NewArray(audience.PersonIDs),
		"roles":          database.NewArray(audience.Roles),
		"siteID":         audience.SiteID,
		"excludedUserID": audience.ExcludedUserID,
		"now":            s.Clock.Now(),
	}).Scan(&recipients).Error
	if err != nil {
		return nil, fmt.Errorf("list recipients org_id=%s: %w", orgID, err)
	}
	return recipients, nil
}
