package users

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

// DeactivateLinkedUser deactivates the user, if any, of a person who is being deactivated. The
// caller holds the organisation's lock.
func (s *Service) DeactivateLinkedUser(ctx context.Context, admin identity.User, personID uuid.UUID) error {
	linked, err := s.findLinkedUser(ctx, admin.OrgID, personID)
	if err != nil || linked == nil {
		return err
	}
	_, err = s.SetActive(ctx, admin, linked.User.ID, false)
	return err
}

// AddSiteToLinkedHost gives a host the site that their person has moved to. Other roles read other
// people's rows, so their sites change only by an edit. The caller holds the organisation's lock.
func (s *Service) AddSiteToLinkedHost(ctx context.Context, admin identity.User, personID, siteID uuid.UUID) error {
	linked, err := s.findLinkedUser(ctx, admin.OrgID, personID)
	if err != nil || linked == nil || linked.User.Role != api.RoleHost || slices.Contains(linked.SiteIDs, siteID) {
		return err
	}
	row := linked.User
	_, err = s.UpdateUser(ctx, admin, row.ID, api.UserUpdate{
		Email: row.Email, DisplayName: row.DisplayName, Phone: row.Phone, Role: row.Role, PersonID: row.PersonID,
		SiteIDs: append(linked.SiteIDs, siteID), Version: row.Version,
	})
	return err
}

// checkOwnLinkKept refuses an edit by which admin would leave their own person. They could otherwise
// decide that person's leave, corrections and overtime as if these were someone else's.
func checkOwnLinkKept(admin identity.User, row user, newPersonID *uuid.UUID) error {
	if row.ID != admin.ID || row.PersonID == nil || (newPersonID != nil && row.isLinkedTo(*newPersonID)) {
		return nil
	}
	return apperror.NewFieldError("ownLinkedPerson", "personId", "You can't change your own linked person. Another administrator has to.")
}

// findLinkedUser returns nil for a person without a user.
func (s *Service) findLinkedUser(ctx context.Context, orgID, personID uuid.UUID) (*userDetails, error) {
	var rows []userDetails
	if err := s.queryDetails(ctx, orgID).Where("person_id = ?", personID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find user person_id=%s: %w", personID, err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return &rows[0], nil
}
