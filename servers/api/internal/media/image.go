package media

import (
	"bytes"
	"image"
	"image/color"

	"github.com/disintegration/imaging"

	"matjjang.app/api/internal/apperror"
)

const (
	maxPixelCount   = 50_000_000
	fullSizePx      = 1600
	thumbnailSizePx = 640
	jpegQuality     = 85
)

// decodePhoto returns a JPEG or PNG upright, opaque and no larger than fullSizePx.
func decodePhoto(content []byte) (image.Image, error) {
	// imaging registers more formats, and its TIFF decoder can panic, so the header is checked first.
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "jpeg" && format != "png") {
		return nil, apperror.New(apperror.KindInvalid, "photo_unsupported", "file is not a JPEG or PNG image")
	}
	if header.Width*header.Height > maxPixelCount {
		return nil, apperror.New(apperror.KindTooLarge, "photo_too_large",
			"image of %d x %d exceeds %d pixels", header.Width, header.Height, maxPixelCount)
	}
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, apperror.New(apperror.KindInvalid, "photo_unsupported", "decode %s image: %v", format, err)
	}
	resized := fitImage(decoded, fullSizePx)
	background := imaging.New(resized.Bounds().Dx(), resized.Bounds().Dy(), color.White)
	return imaging.OverlayCenter(background, resized, 1), nil
}

func fitImage(source image.Image, sizePx int) image.Image {
	return imaging.Fit(source, sizePx, sizePx, imaging.CatmullRom)
}

// encodeJPEG writes pixels only, so the result has no EXIF data.
func encodeJPEG(source image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	err := imaging.Encode(&buffer, source, imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return buffer.Bytes(), err
}
