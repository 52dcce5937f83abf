package notifications

import (
	_ "embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"lintel/server/internal/platform/messaging"
)

var (
	//go:embed templates/email.html
	emailHTMLSource string
	//go:embed templates/email.txt
	emailTextSource string
	//go:embed templates/logo.png
	logoPNG []byte

	emailHTMLTemplate = htmltemplate.Must(htmltemplate.New("email.html").Parse(emailHTMLSource))
	emailTextTemplate = texttemplate.Must(texttemplate.New("email.txt").Parse(emailTextSource))
)

// EmailContent fills the branded layout, top to bottom. Every string is plain text.
type EmailContent struct {
	Subject    string
	Heading    string
	Paragraphs []string
	Image      *EmailImage
	Details    []EmailDetail
	Button     *EmailButton
	Footnote   string
}

// EmailImage is an inline picture on a white background.
type EmailImage struct {
	PNG []byte
	// Width is in CSS pixels.
	Width       int
	Description string
	Caption     string
}

// EmailDetail is one row of a table.
type EmailDetail struct {
	Label string
	Value string
}

// EmailButton is the e-mail's link.
type EmailButton struct {
	Label string
	URL   string
}

func renderEmail(toName, toAddress string, content EmailContent) (messaging.Email, error) {
	var html, text strings.Builder
	if err := emailHTMLTemplate.Execute(&html, content); err != nil {
		return messaging.Email{}, fmt.Errorf("render HTML e-mail: %w", err)
	}
	if err := emailTextTemplate.Execute(&text, content); err != nil {
		return messaging.Email{}, fmt.Errorf("render text e-mail: %w", err)
	}
	images := []messaging.InlineImage{{Name: "logo.png", PNG: logoPNG}}
	if content.Image != nil {
		images = append(images, messaging.InlineImage{Name: "image.png", PNG: content.Image.PNG})
	}
	return messaging.Email{
		ToName:    formatLine(toName, maxTitleLength),
		ToAddress: toAddress,
		Subject:   formatLine(content.Subject, maxTitleLength),
		Text:      text.String(),
		HTML:      html.String(),
		Images:    images,
	}, nil
}
