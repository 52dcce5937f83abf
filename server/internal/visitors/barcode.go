package visitors

import (
	"bytes"
	"crypto/rand"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"math/big"

	"github.com/boombuler/barcode/code128"
)

const (
	badgeCodeCount = 1e16

	quietZoneModules = 10
	pixelsPerModule  = 4
	barcodeHeight    = 160
	// barcodeDisplayWidth gives each of the 143 modules exactly two CSS pixels.
	barcodeDisplayWidth = 286
)

// generateBadgeCode returns 16 random digits.
func generateBadgeCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(badgeCodeCount))
	if err != nil {
		return "", fmt.Errorf("generate badge code: %w", err)
	}
	return fmt.Sprintf("%016d", number), nil
}

func formatBadgeCode(code string) string {
	return code[:4] + " " + code[4:8] + " " + code[8:12] + " " + code[12:]
}

// renderBarcode returns badgeCode as a Code 128 PNG with its quiet zones.
func renderBarcode(badgeCode string) ([]byte, error) {
	modules, err := code128.Encode(badgeCode)
	if err != nil {
		// The library's error quotes the code.
		return nil, errors.New("badgeCode cannot be encoded as Code 128")
	}
	moduleCount := modules.Bounds().Dx()
	canvas := image.NewGray(image.Rect(0, 0, (moduleCount+2*quietZoneModules)*pixelsPerModule, barcodeHeight))
	draw.Draw(canvas, canvas.Bounds(), image.NewUniform(color.White), image.Point{}, draw.Src)
	for index := range moduleCount {
		left := (quietZoneModules + index) * pixelsPerModule
		column := image.Rect(left, 0, left+pixelsPerModule, barcodeHeight)
		draw.Draw(canvas, column, image.NewUniform(modules.At(index, 0)), image.Point{}, draw.Src)
	}
	var encoded bytes.Buffer
	if err := png.Encode(&encoded, canvas); err != nil {
		return nil, fmt.Errorf("encode barcode PNG: %w", err)
	}
	return encoded.Bytes(), nil
}
