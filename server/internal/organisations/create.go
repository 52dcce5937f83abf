package organisations

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/auth"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/validation"
)

// CreateInput describes a new organisation and its first admin.
type CreateInput struct {
	Name          string `json:"name" validate:"not_blank,text,max=120"`
	Edition       string `json:"edition" validate:"oneof=small medium large"`
	Deployment    string `json:"deployment" validate:"oneof=clientServer enterprise"`
	Timezone      string `json:"timezone" validate:"timezone"`
	AdminEmail    string `json:"adminEmail" validate:"email,max=254"`
	AdminName     string `json:"adminName" validate:"text,max=120"`
	AdminPassword string `json:"-"`
}

// CreateOrganisation returns the IDs of a new organisation and its first admin.
func (s *Service) CreateOrganisation(ctx context.Context, input CreateInput) (orgID, adminID uuid.UUID, err error) {
	input.AdminEmail = auth.NormaliseEmail(input.AdminEmail)
	if input.AdminName == "" {
		input.AdminName, _, _ = strings.Cut(input.AdminEmail, "@")
	}
	if err := validation.ValidateStruct(input); err != nil {
		return uuid.Nil, uuid.Nil, err
	}
	passwordHash, err := auth.NewService(s.Dependencies).HashPassword("password", input.AdminPassword)
	if err != nil {
		return uuid.Nil, uuid.Nil, err
	}

	orgID, adminID = database.NewID(), database.NewID()
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		err := s.DB.WithContext(ctx).Table("organisations").Create(map[string]any{
			"id": orgID, "name": input.Name, "edition": input.Edition, "deployment": input.Deployment,
			"timezone": input.Timezone, "created_at": s.Clock.Now(),
		}).Error
		if err != nil {
			return fmt.Errorf("insert organisation: %w", err)
		}
		err = s.DB.WithContext(ctx).Table("users").Create(map[string]any{
			"id": adminID, "org_id": orgID, "email": input.AdminEmail, "display_name": input.AdminName,
			"search_key":    auth.BuildSearchKey(input.AdminName, input.AdminEmail),
			"password_hash": passwordHash, "role": api.RoleAdmin, "active": true, "created_at": s.Clock.Now(),
		}).Error
		if database.GetViolatedConstraint(err) == "users_email_key" {
			return apperror.NewFieldError("emailInUse", "adminEmail", "A user with this e-mail address already exists.")
		}
		if err != nil {
			return fmt.Errorf("insert admin: %w", err)
		}
		return audit.NewService(s.Dependencies).RecordSystemChanges(ctx, orgID, audit.Change{
			Action: "created", EntityType: "organisation", EntityID: orgID, EntityName: input.Name, After: input,
		})
	})
	return orgID, adminID, err
}
