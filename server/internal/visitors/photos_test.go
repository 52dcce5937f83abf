package visitors_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestRetakenPhotoIsServedToTheHostAtANewURL(t *testing.T) {
	f := newFixture(t)
	first := servertest.DecodeBody[api.Visitor](f.uploadPhoto(f.operator, f.createVisitor(), encodePNG(t, 8, 8)))
	content := encodePNG(t, 16, 16)

	second := servertest.DecodeBody[api.Visitor](f.uploadPhoto(f.operator, first, content))

	assert.NotEqual(t, first.PhotoURL, second.PhotoURL)
	response := f.host.Get(*second.PhotoURL)
	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, content, response.Body)
}

func TestUploadThatIsNotASmallImageIsRefused(t *testing.T) {
	f := newFixture(t)
	visit := f.createVisitor()

	for expectedMessage, content := range map[string][]byte{
		"JPEG or PNG":  []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`),
		"damaged":      encodePNG(t, 64, 64)[:45],
		"4,096 pixels": encodePNG(t, 4097, 1),
	} {
		assert.Contains(t, f.uploadPhoto(f.operator, visit, content).RequireFieldError("file"), expectedMessage)
	}
	f.uploadPhoto(f.operator, visit, make([]byte, 2<<20+1)).RequireError(http.StatusRequestEntityTooLarge)
	assert.Less(t, f.operator.Put(buildPath(visit, "/photo"), object{}).Status, http.StatusInternalServerError)
	assert.Nil(t, f.getVisitor(visit).PhotoURL)
}
