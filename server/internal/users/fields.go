package users

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/sites"
)

type linkedPerson struct {
	SiteID   uuid.UUID
	FullName string
	Active   bool
}

// applyFields checks the editable fields and returns row with them. The organisation must be locked.
func (s *Service) applyFields(ctx context.Context, admin identity.User, row user, fields api.UserUpdate) (userDetails, error) {
	details := userDetails{SiteIDs: fields.SiteIDs}
	row.Email = auth.NormaliseEmail(fields.Email)
	defaultName, _, _ := strings.Cut(row.Email, "@")
	if fields.PersonID != nil {
		person, err := s.getLinkedPerson(ctx, admin.OrgID, *fields.PersonID)
		if err != nil {
			return userDetails{}, err
		}
		if row.Active && !person.Active {
			return userDetails{}, apperror.NewFieldError("personInactive", "personId", person.FullName+" is deactivated. Choose someone else.")
		}
		if len(details.SiteIDs) == 0 && person.Active {
			details.SiteIDs = []uuid.UUID{person.SiteID}
		}
		details.PersonName, defaultName = &person.FullName, person.FullName
	}
	row.Role, row.PersonID = fields.Role, fields.PersonID
	phoneNumber, err := s.normalisePhone(ctx, admin, row, details.SiteIDs, fields.Phone)
	if err != nil {
		return userDetails{}, err
	}
	row.Phone = phoneNumber
	row.DisplayName = cmp.Or(strings.TrimSpace(fields.DisplayName), defaultName)
	row.SearchKey = auth.BuildSearchKey(row.DisplayName, row.Email)
	details.User = row
	return details, nil
}

func (s *Service) getLinkedPerson(ctx context.Context, orgID, personID uuid.UUID) (linkedPerson, error) {
	var person linkedPerson
	err := s.DB.WithContext(ctx).Table("people").Take(&person, "id = ? AND org_id = ?", personID, orgID).Error
	return person, database.TranslateError(err, "person", personID)
}

// normalisePhone reads a national number in the country of row's sites.
func (s *Service) normalisePhone(ctx context.Context, caller identity.User, row user, siteIDs []uuid.UUID, text *string) (*string, error) {
	if row.Role == api.RoleAdmin {
		// Only an admin edits an admin, and both have every site.
		siteIDs = caller.SiteIDs()
	}
	return sites.NewService(s.Dependencies).NormalisePhone(ctx, row.OrgID, siteIDs, text)
}

func (s *Service) replaceSites(ctx context.Context, details userDetails) error {
	for _, siteID := range details.SiteIDs {
		if err := sites.NewService(s.Dependencies).RetainSite(ctx, details.User.OrgID, siteID); err != nil {
			return err
		}
	}
	err := s.DB.WithContext(ctx).Exec(`
		WITH removed AS (DELETE FROM user_sites WHERE user_id = @userID AND site_id <> ALL(@siteIDs))
		INSERT INTO user_sites SELECT @userID, unnest(CAST(@siteIDs AS uuid[])) ON CONFLICT DO NOTHING`,
		map[string]any{"userID": details.User.ID, "siteIDs": database.NewArray(details.SiteIDs)}).Error
	return translateError(err, details.User.ID)
}
