package sites

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/phone"
)

// NormalisePhone reads a national number in the country of siteIDs. If they are in several countries,
// text needs its country code.
func (s *Service) NormalisePhone(ctx context.Context, orgID uuid.UUID, siteIDs []uuid.UUID, text *string) (*string, error) {
	var countryCodes []string
	err := s.DB.WithContext(ctx).Table("sites").
		Where("org_id = ? AND id = ANY(?) AND country_code IS NOT NULL AND deleted_at IS NULL", orgID, database.NewArray(siteIDs)).
		Distinct().Pluck("country_code", &countryCodes).Error
	if err != nil {
		return nil, fmt.Errorf("list site countries org_id=%s: %w", orgID, err)
	}
	if len(countryCodes) != 1 {
		return phone.NormaliseOptional(text, "")
	}
	return phone.NormaliseOptional(text, countryCodes[0])
}
