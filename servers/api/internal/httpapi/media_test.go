package httpapi_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/media"
	"matjjang.app/api/test/testserver"
)

// exifRotatedSegment is a JPEG APP1 segment with orientation 6: rotate 90 degrees clockwise.
const exifRotatedSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

func encodeImage(t *testing.T, width, height int, format imaging.Format) []byte {
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, imaging.New(width, height, color.Transparent), format))
	return content.Bytes()
}

func encodeRotatedJPEG(t *testing.T, width, height int) []byte {
	return slices.Insert(encodeImage(t, width, height, imaging.JPEG), 2, []byte(exifRotatedSegment)...)
}

func uploadAndDownload(t *testing.T, content []byte, query string) []byte {
	diner := testserver.New(t).CreateUser()
	response := diner.Get(testserver.Decode[openapi.Media](diner.PostForm("/media", nil, content)).URL + query)
	response.RequireSuccess()
	return response.Body.Bytes()
}

func decodeImage(t *testing.T, content []byte) image.Image {
	decoded, err := imaging.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

func TestUploadPhoto_ResizesTo1600Pixels(t *testing.T) {
	t.Parallel()
	actual := uploadAndDownload(t, encodeImage(t, 3200, 200, imaging.PNG), "")

	assert.Equal(t, image.Pt(1600, 100), decodeImage(t, actual).Bounds().Size())
}

func TestGetPhoto_ServesThumbnail(t *testing.T) {
	t.Parallel()
	actual := uploadAndDownload(t, encodeImage(t, 3200, 200, imaging.PNG), "?size=thumbnail")

	assert.Equal(t, image.Pt(640, 40), decodeImage(t, actual).Bounds().Size())
}

func TestUploadPhoto_AppliesAndRemovesExif(t *testing.T) {
	t.Parallel()
	actual := uploadAndDownload(t, encodeRotatedJPEG(t, 40, 20), "")

	assert.Equal(t, image.Pt(20, 40), decodeImage(t, actual).Bounds().Size())
	assert.NotContains(t, string(actual), "Exif")
}

func TestUploadPhoto_FillsTransparencyWithWhite(t *testing.T) {
	t.Parallel()
	actual := uploadAndDownload(t, encodeImage(t, 8, 8, imaging.PNG), "")

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(decodeImage(t, actual).At(4, 4)))
}

func TestUploadPhoto_RejectsOtherContent(t *testing.T) {
	t.Parallel()
	diner := testserver.New(t).CreateUser()
	truncatedPNG := encodeImage(t, 64, 64, imaging.PNG)[:50]

	for _, content := range [][]byte{{}, []byte("text"), encodeImage(t, 8, 8, imaging.TIFF), truncatedPNG} {
		diner.PostForm("/media", nil, content).AssertError(http.StatusBadRequest, openapi.ErrorCodePhotoUnsupported)
	}
}

func TestUploadPhoto_RejectsMoreThanTenMegabytes(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).CreateUser().PostForm("/media", nil, make([]byte, media.MaxUploadBytes+1))

	response.AssertError(http.StatusRequestEntityTooLarge, openapi.ErrorCodePhotoTooLarge)
}

func TestUploadPhoto_RejectsMoreThanFiftyMegapixelsFromHeader(t *testing.T) {
	t.Parallel()
	content := encodeImage(t, 1, 1, imaging.PNG)
	binary.BigEndian.PutUint32(content[16:], 10_000)
	binary.BigEndian.PutUint32(content[20:], 5_001)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))

	response := testserver.New(t).CreateUser().PostForm("/media", nil, content)

	response.AssertError(http.StatusRequestEntityTooLarge, openapi.ErrorCodePhotoTooLarge)
}

func TestUploadPhoto_RecoversAfterDirectoryWasUnwritable(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	content := encodeImage(t, 8, 8, imaging.PNG)
	// A file at the directory's path blocks writes for every user, root included.
	require.NoError(t, os.Remove(server.MediaDirectory))
	require.NoError(t, os.WriteFile(server.MediaDirectory, nil, 0o600))
	diner.PostForm("/media", nil, content).AssertError(http.StatusServiceUnavailable, openapi.ErrorCodeMediaUnavailable)

	require.NoError(t, os.Remove(server.MediaDirectory))

	diner.PostForm("/media", nil, content).RequireSuccess()
}

func TestPurgeUnusedPhotos_DeletesOnlyOldUnusedPhotos(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	unusedURL, avatarURL := diner.UploadPhoto(), diner.UploadPhoto()
	diner.Patch("/me", testserver.JSON{"avatarUrl": avatarURL}).RequireSuccess()
	server.Clock.Advance(8 * 24 * time.Hour)
	recentURL := diner.UploadPhoto()

	require.NoError(t, server.Services.Media.PurgeUnusedPhotos(t.Context()))

	diner.Get(unusedURL).AssertError(http.StatusNotFound, openapi.ErrorCodePhotoNotFound)
	diner.Get(avatarURL).RequireSuccess()
	diner.Get(recentURL).RequireSuccess()
}
