package visitors

import (
	"bytes"
	"context"
	"encoding/base64"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with package image.
	_ "image/png"
	"io"
	"mime/multipart"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

const (
	maxPhotoBytes      = 2 << 20
	maxPhotoEdgePixels = 4096
)

type visitorPhoto struct {
	VisitorID   uuid.UUID `gorm:"primaryKey"`
	ContentType string
	Content     []byte
}

// SetVisitorPhoto stores the part "file" of form as the photo of a visit that is not over.
func (s *Service) SetVisitorPhoto(ctx context.Context, user identity.User, visitorID uuid.UUID, form *multipart.Reader) (api.Visitor, error) {
	content, err := readPhotoPart(form)
	if err != nil {
		return api.Visitor{}, err
	}
	contentType, err := validateImage(content)
	if err != nil {
		return api.Visitor{}, err
	}
	return s.changeVisitor(ctx, user, visitorID, func(ctx context.Context, row *visitor) error {
		if !row.isAwaited() && row.State != api.VisitorStateOnSite {
			return row.newStateRefusal()
		}
		row.PhotoID, row.ErasedAt = new(database.NewID()), nil
		photo := visitorPhoto{VisitorID: visitorID, ContentType: contentType, Content: content}
		if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&photo).Error; err != nil {
			return fmt.Errorf("store photo visitor_id=%s: %w", visitorID, err)
		}
		return s.auditChange(ctx, user, row, audit.Change{Action: "photographed"})
	})
}

func (s *Service) findPhoto(ctx context.Context, user identity.User, visitorID uuid.UUID) (visitorPhoto, error) {
	var photo visitorPhoto
	if _, err := s.findVisitor(ctx, user, visitorID); err != nil {
		return photo, err
	}
	err := s.DB.WithContext(ctx).Take(&photo, "visitor_id = ?", visitorID).Error
	return photo, database.TranslateError(err, "photo", visitorID)
}

func (p visitorPhoto) encodeDataURI() string {
	return "data:" + p.ContentType + ";base64," + base64.StdEncoding.EncodeToString(p.Content)
}

func readPhotoPart(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, newPhotoRefusal("Attach the photo as the form field file.")
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(io.LimitReader(part, maxPhotoBytes+1))
		if err != nil {
			return nil, newPhotoRefusal("The photo didn't arrive in full. Try again.")
		}
		if len(content) > maxPhotoBytes {
			return nil, apperror.New(apperror.KindTooLarge, "tooLarge", "The photo is larger than the limit of 2 MB.")
		}
		return content, nil
	}
}

// validateImage returns the MIME type of content. It reads the dimensions before the pixels, because
// a small file can declare more pixels than fit in memory.
func validateImage(content []byte) (string, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "jpeg" && format != "png") {
		return "", newPhotoRefusal("The photo must be a JPEG or PNG image.")
	}
	if max(header.Width, header.Height) > maxPhotoEdgePixels {
		return "", newPhotoRefusal("The photo can be at most 4,096 pixels wide and high.")
	}
	if _, _, err := image.Decode(bytes.NewReader(content)); err != nil {
		return "", newPhotoRefusal("The photo is damaged. Take it again.")
	}
	return "image/" + format, nil
}

func newPhotoRefusal(message string) error {
	return apperror.NewFieldError("invalidPhoto", "file", message)
}
