package webreports

import (
	"strconv"
	"strings"

	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/api"
)

// maxCursorCount bounds a URL's length. Past that many steps back, only First remains.
const maxCursorCount = 8

// pagePosition locates a page. A keyset cursor only leads forward, so the URL also carries the
// cursors of the pages before it, oldest first.
type pagePosition struct {
	number  int
	cursors []string
}

type pager struct {
	FirstRowNumber, LastRowNumber  int
	FirstURL, PreviousURL, NextURL string
	PageSizes                      []link
}

func parsePagePosition(c *fiber.Ctx) pagePosition {
	if c.Query("cursors") == "" {
		return pagePosition{number: 1}
	}
	return pagePosition{number: max(2, c.QueryInt("page")), cursors: strings.Split(c.Query("cursors"), ".")}
}

func (p pagePosition) getCursor() *string {
	if len(p.cursors) == 0 {
		return nil
	}
	return &p.cursors[len(p.cursors)-1]
}

func (p *pages) buildPager(kind api.ReportKind, filter pageFilter, position pagePosition, table table) pager {
	buildURL := func(number int, cursors []string) string {
		query := filter.encodeQuery()
		if number > 1 {
			query.Set("page", strconv.Itoa(number))
			query.Set("cursors", strings.Join(cursors[max(0, len(cursors)-maxCursorCount):], "."))
		}
		return p.buildPath(string(kind), query)
	}

	rowOffset := (position.number - 1) * filter.PageSize
	result := pager{FirstRowNumber: rowOffset + 1, LastRowNumber: rowOffset + len(table.Rows)}
	if position.number > 1 {
		result.FirstURL = buildURL(1, nil)
	}
	if len(position.cursors) > 1 {
		result.PreviousURL = buildURL(position.number-1, position.cursors[:len(position.cursors)-1])
	}
	if table.nextCursor != nil {
		result.NextURL = buildURL(position.number+1, append(position.cursors, *table.nextCursor))
	}
	for _, pageSize := range pageSizes {
		resized := pageFilter{Filter: filter.Filter, PageSize: pageSize}
		result.PageSizes = append(result.PageSizes, link{
			Label: strconv.Itoa(pageSize), URL: p.buildPath(string(kind), resized.encodeQuery()), IsCurrent: pageSize == filter.PageSize,
		})
	}
	return result
}
