// Package textnorm normalises text that users type.
package textnorm

import (
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// letterReplacer covers the Latin letters and the apostrophe that Unicode does not decompose.
var letterReplacer = strings.NewReplacer(
	"ø", "o", "ł", "l", "đ", "d", "ð", "d", "ħ", "h", "ı", "i", "æ", "ae", "œ", "oe", "þ", "th", "’", "'")

// Fold returns text without letter case, accents or repeated white space, for search and comparison.
func Fold(text string) string {
	decomposed := norm.NFKD.String(cases.Fold().String(text))
	unaccented := letterReplacer.Replace(strings.Map(dropAccent, decomposed))
	return CollapseWhiteSpace(norm.NFC.String(unaccented))
}

// dropAccent removes only the Combining Diacritical Marks block: the marks of scripts such as
// Devanagari and Thai are vowels that distinguish names.
func dropAccent(character rune) rune {
	if character >= '\u0300' && character <= '\u036f' {
		return -1
	}
	return character
}

// TrimOptional trims white space, and returns nil when text is nil or blank.
func TrimOptional(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// CollapseWhiteSpace trims text and puts it on one line, with single spaces between its words.
func CollapseWhiteSpace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
