// Package pagination implements keyset pages. A cursor is the encoded sort key of a page's last row.
package pagination

import (
	"bytes"
	"encoding/base64"

	"github.com/go-json-experiment/json"

	"lintel/server/internal/platform/apperror"
)

const defaultLimit = 50

// Request asks for at most Limit rows that sort after the key After, which is nil on the first page.
type Request[Key any] struct {
	Limit int
	After *Key
}

// ParseRequest decodes the limit and cursor query parameters.
func ParseRequest[Key any](limit *int, cursor *string) (Request[Key], error) {
	request := Request[Key]{Limit: defaultLimit}
	if limit != nil {
		request.Limit = *limit
	}
	if cursor == nil || *cursor == "" {
		return request, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	containsNUL := bytes.Contains(bytes.ReplaceAll(encodedKey, []byte(`\\`), nil), []byte(`\u0000`))
	if err != nil || containsNUL || json.Unmarshal(encodedKey, &request.After) != nil {
		return request, apperror.NewFieldError("invalidInput", "cursor",
			"cursor must be the nextCursor of the previous page.")
	}
	return request, nil
}

// QueryLimit is the SQL LIMIT: one row more than the page, which shows that another page follows.
func (r Request[Key]) QueryLimit() int {
	return r.Limit + 1
}

// TrimPage cuts rows, read with QueryLimit, to the page and returns the cursor of the next page.
func TrimPage[Row, Key any](request Request[Key], rows []Row, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= request.Limit {
		return rows, nil, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[request.Limit-1]))
	return rows[:request.Limit], new(base64.RawURLEncoding.EncodeToString(encodedKey)), err
}
