package devices

import (
	"context"
	"crypto/cipher"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/secret"
)

type deviceLogin struct {
	DoorID             uuid.UUID `gorm:"primaryKey"`
	Username           string
	PasswordCiphertext []byte
}

// SetDeviceLogin stores the account with which gateways sign in to a door's terminal.
func (s *Service) SetDeviceLogin(ctx context.Context, user identity.User, doorID uuid.UUID, input api.DeviceLogin) error {
	var door struct {
		Name   string
		SiteID uuid.UUID
	}
	err := s.DB.WithContext(ctx).Table("doors").
		Where("id = ? AND org_id = ? AND deleted_at IS NULL", doorID, user.OrgID).Take(&door).Error
	if err != nil {
		return database.TranslateError(err, "door", doorID)
	}
	passwordCipher, err := s.newPasswordCipher()
	if err != nil {
		return err
	}
	login := deviceLogin{
		DoorID:             doorID,
		Username:           input.Username,
		PasswordCiphertext: passwordCipher.Seal(nil, nil, []byte(input.Password), doorID[:]),
	}
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&login).Error; err != nil {
			return fmt.Errorf("store device login door_id=%s: %w", doorID, err)
		}
		s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, SiteID: door.SiteID, Topic: api.LiveTopicDoors})
		return audit.NewService(s.Dependencies).RecordChanges(ctx, user, audit.Change{
			Action: "terminalSignInChanged", EntityType: "door", EntityID: doorID, EntityName: door.Name,
			SiteID: &door.SiteID, After: map[string]string{"username": input.Username},
		})
	})
}

// addDeviceLogins fills in the accounts of the Hikvision terminals among doors.
func (s *Service) addDeviceLogins(ctx context.Context, doors []api.SnapshotDoor) error {
	terminals := map[uuid.UUID]*api.SnapshotDoor{}
	for index, door := range doors {
		if door.Driver == api.DriverHikvisionIsapi {
			terminals[door.ID] = &doors[index]
		}
	}
	if len(terminals) == 0 {
		return nil
	}
	var logins []deviceLogin
	doorIDs := database.NewArray(slices.Collect(maps.Keys(terminals)))
	if err := s.DB.WithContext(ctx).Where("door_id = ANY(?)", doorIDs).Find(&logins).Error; err != nil {
		return fmt.Errorf("list device logins: %w", err)
	}
	passwordCipher, err := s.newPasswordCipher()
	if err != nil {
		return err
	}
	for _, login := range logins {
		password, err := passwordCipher.Open(nil, nil, login.PasswordCiphertext, login.DoorID[:])
		if err != nil {
			// The terminal shows as misconfigured; the site's other doors keep their rules.
			s.Logger.Error("decrypt device password; CREDENTIAL_HMAC_KEY may have changed", "doorId", login.DoorID)
			continue
		}
		terminal := terminals[login.DoorID]
		terminal.DeviceUsername, terminal.DevicePassword = login.Username, string(password)
	}
	return nil
}

func (s *Service) newPasswordCipher() (cipher.AEAD, error) {
	return secret.NewCipher(s.Config.CredentialHMACKey, "device passwords")
}
