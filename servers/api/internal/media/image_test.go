package media

import (
	"bytes"
	"image"
	"image/png"
	"io"
	"runtime"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newSectionReader(content []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))
}

func encodePNG(t *testing.T, width, height int) *io.SectionReader {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, height))))
	return newSectionReader(content.Bytes())
}

func TestReadPixelCount_AcceptsFiftyMegapixels(t *testing.T) {
	actual, err := readPixelCount(encodePNG(t, 10_000, 5_000))

	require.NoError(t, err)
	assert.Equal(t, 50_000_000, actual)
}

func TestReadPixelCount_RejectsSideOverLimit(t *testing.T) {
	_, err := readPixelCount(encodePNG(t, maxSidePx+1, 1))

	assert.ErrorContains(t, err, "photo_too_large")
}

func TestReadPixelCount_DoesNotAllocateWhatTIFFHeaderDeclares(t *testing.T) {
	const headerWithDirectoryAt256MB = "II*\x00\x00\x00\x00\x10"
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	_, err := readPixelCount(newSectionReader([]byte(headerWithDirectoryAt256MB)))
	runtime.ReadMemStats(&after)

	assert.ErrorContains(t, err, "photo_unsupported")
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(1<<20))
}

func TestDecodePhoto_KeepsOnePixelOfNarrowImage(t *testing.T) {
	actual, err := decodePhoto(encodePNG(t, maxSidePx, 1))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(fullSizePx, 1), actual.Bounds().Size())
}
