package textnorm_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/platform/textnorm"
)

func TestFoldRemovesCaseAccentsAndExtraSpaces(t *testing.T) {
	expectedByText := map[string]string{
		"  Tomás \t ORTEGA ": "tomas ortega",
		"Łukasz Søren":       "lukasz soren",
		"Nguyễn Đức":         "nguyen duc",
		"İpek Işık":          "ipek isik",
		"Strauß O’Neil":      "strauss o'neil",
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, textnorm.Fold(text))
	}
}

func TestFoldKeepsTheVowelMarksOfOtherScripts(t *testing.T) {
	for _, name := range []string{"प्रिया", "สมศักดิ์", "김민준", "ごとう"} {
		assert.Equal(t, name, textnorm.Fold(name))
	}
}
