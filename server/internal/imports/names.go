package imports

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/platform/textnorm"
)

// What a people file refers to by name, as messages call it.
const (
	siteNoun        = "site"
	accessGroupNoun = "access group"
	shiftNoun       = "shift"
)

type namedEntity struct {
	Noun string
	ID   uuid.UUID
	Name string
}

type nameKey struct {
	noun string
	name string
}

// nameIndex finds entities by name, without letter case, accents or spacing.
type nameIndex struct {
	idsByExactName       map[nameKey]*uuid.UUID
	entitiesByFoldedName map[nameKey][]namedEntity
}

func (s *Service) loadNameIndex(ctx context.Context, orgID uuid.UUID) (nameIndex, error) {
	var entities []namedEntity
	err := s.DB.WithContext(ctx).Raw(`
		SELECT @site AS noun, id, name FROM sites WHERE org_id = @orgID AND deleted_at IS NULL
		UNION ALL SELECT @accessGroup, id, name FROM access_groups WHERE org_id = @orgID
		UNION ALL SELECT @shift, id, name FROM shifts WHERE org_id = @orgID AND deleted_at IS NULL`,
		map[string]any{"orgID": orgID, "site": siteNoun, "accessGroup": accessGroupNoun, "shift": shiftNoun}).Scan(&entities).Error
	if err != nil {
		return nameIndex{}, fmt.Errorf("load names org_id=%s: %w", orgID, err)
	}
	index := nameIndex{map[nameKey]*uuid.UUID{}, map[nameKey][]namedEntity{}}
	for _, entity := range entities {
		key := buildFoldedKey(entity.Noun, entity.Name)
		index.entitiesByFoldedName[key] = append(index.entitiesByFoldedName[key], entity)
		index.idsByExactName[nameKey{entity.Noun, entity.Name}] = &entity.ID
	}
	return index, nil
}

// findID returns nil for a blank name, and a refusal for an unknown or ambiguous one.
func (n nameIndex) findID(noun, name string) (*uuid.UUID, error) {
	if name == "" {
		return nil, nil
	}
	if id, found := n.idsByExactName[nameKey{noun, name}]; found {
		return id, nil
	}
	matches := n.entitiesByFoldedName[buildFoldedKey(noun, name)]
	if len(matches) == 0 {
		return nil, newRowError("There is no %s called “%s”.", noun, name)
	}
	for _, match := range matches {
		if len(matches) == 1 || strings.EqualFold(match.Name, name) {
			return &match.ID, nil
		}
	}
	return nil, newRowError("“%s” could be the %s “%s” or “%s”. Use its exact name.", name, noun, matches[0].Name, matches[1].Name)
}

func buildFoldedKey(noun, name string) nameKey {
	return nameKey{noun, strings.ReplaceAll(textnorm.Fold(name), " ", "")}
}
