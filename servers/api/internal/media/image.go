package media

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"

	"github.com/disintegration/imaging"

	"matjjang.app/api/internal/apperror"
)

const (
	maxPixelCount = 50_000_000
	// maxSidePx is JPEG's own limit. The resize filter takes 64 bytes per pixel of a side, whatever the area.
	maxSidePx       = 65_535
	fullSizePx      = 1600
	thumbnailSizePx = 640
	jpegQuality     = 85
)

// readPixelCount checks the header of a JPEG or PNG against the limits, without decoding any pixel.
func readPixelCount(content *io.SectionReader) (int, error) {
	// image.DecodeConfig would also run imaging's TIFF decoder, which allocates whatever the file declares.
	header, err := jpeg.DecodeConfig(io.NewSectionReader(content, 0, content.Size()))
	if err != nil {
		header, err = png.DecodeConfig(io.NewSectionReader(content, 0, content.Size()))
	}
	pixelCount := header.Width * header.Height
	if err != nil || pixelCount == 0 {
		return 0, apperror.New(apperror.KindInvalid, "photo_unsupported", "file is not a JPEG or PNG image")
	}
	if pixelCount > maxPixelCount || max(header.Width, header.Height) > maxSidePx {
		return 0, apperror.New(apperror.KindTooLarge, "photo_too_large",
			"image of %d x %d exceeds %d pixels, or %d on one side", header.Width, header.Height, maxPixelCount, maxSidePx)
	}
	return pixelCount, nil
}

// decodePhoto returns a photo that readPixelCount has accepted upright, opaque and no larger than fullSizePx.
func decodePhoto(content io.Reader) (image.Image, error) {
	decoded, err := imaging.Decode(content, imaging.AutoOrientation(true))
	if err != nil {
		return nil, apperror.New(apperror.KindInvalid, "photo_unsupported", "decode image: %v", err)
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
