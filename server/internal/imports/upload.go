package imports

import (
	"cmp"
	"errors"
	"io"
	"mime/multipart"
	"net/url"
	"strings"

	"github.com/go-json-experiment/json"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
)

const (
	maxFileBytes      = 5 << 20
	maxFileNameLength = 200
)

// Upload is a file and how to read it.
type Upload struct {
	Kind     api.ImportKind
	FileName string
	Content  []byte
	// Encoding is a WHATWG label, or "" for UTF-8.
	Encoding string
	// Mapping holds column names. When it is empty, the suggested mapping applies.
	Mapping api.ImportTextByField
}

// readUpload keeps the file in memory, because it can hold PINs.
func readUpload(form *multipart.Reader) (Upload, error) {
	contentsByName, fileName, err := readParts(form)
	if err != nil {
		return Upload{}, apperror.New(apperror.KindInvalid, "invalidInput", "Send the file as a complete multipart/form-data body.")
	}
	content, hasFile := contentsByName["file"]
	upload := Upload{
		Kind:     api.ImportKind(contentsByName["kind"]),
		FileName: sanitiseFileName(fileName),
		Content:  content,
		Encoding: string(contentsByName["encoding"]),
	}
	switch {
	case !hasFile:
		return upload, apperror.NewFieldError("invalidInput", "file", "Choose a CSV file.")
	case len(content) > maxFileBytes:
		return upload, apperror.New(apperror.KindTooLarge, "tooLarge",
			"This file is too large: the limit is 5 MB. Delete the columns you don't need, or split it.")
	case !upload.Kind.Valid():
		return upload, apperror.NewFieldError("invalidInput", "kind", "kind must be people or credentials.")
	}
	if mapping := contentsByName["columnMapping"]; len(mapping) > 0 && json.Unmarshal(mapping, &upload.Mapping) != nil {
		return upload, newMappingError(`columnMapping must be a JSON object such as {"employeeCode": "Staff no"}.`)
	}
	return upload, nil
}

func readParts(form *multipart.Reader) (contentsByName map[string][]byte, fileName string, err error) {
	contentsByName = map[string][]byte{}
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return contentsByName, fileName, nil
		}
		if err != nil {
			return nil, "", err
		}
		if contentsByName[part.FormName()], err = io.ReadAll(part); err != nil {
			return nil, "", err
		}
		if part.FormName() == "file" {
			fileName = part.FileName()
		}
	}
}

func sanitiseFileName(fileName string) string {
	// React Native's FormData percent-encodes the name.
	if decoded, err := url.PathUnescape(fileName); err == nil {
		fileName = decoded
	}
	characters := []rune(strings.ReplaceAll(fileName, "\x00", ""))
	return cmp.Or(string(characters[:min(len(characters), maxFileNameLength)]), "Unnamed file")
}
