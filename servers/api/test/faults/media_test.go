package faults_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

// blockDirectory puts a file at the directory's path. Unlike a permission change, that also stops root.
func blockDirectory(t *testing.T, directory string) (restore func()) {
	movedPath := filepath.Join(t.TempDir(), "moved")
	require.NoError(t, os.Rename(directory, movedPath))
	require.NoError(t, os.WriteFile(directory, nil, 0o600))
	return func() {
		require.NoError(t, os.Remove(directory))
		require.NoError(t, os.Rename(movedPath, directory))
	}
}

func sendPhoto(t *testing.T, diner *testserver.Client) *testserver.Response {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return diner.PostForm("/media", nil, content.Bytes())
}

func TestUnwritableMediaDirectory_FailsOnlyUploadsUntilRestored(t *testing.T) {
	t.Parallel()
	d, _ := startDeployment(t)
	diner := d.CreateUser()
	earlierPhotoURL := diner.UploadPhoto()

	restore := blockDirectory(t, d.MediaDirectory)
	sendPhoto(t, diner).AssertError(http.StatusServiceUnavailable, openapi.ErrorCodeMediaUnavailable)
	diner.RankRestaurants(d.createRestaurants(diner, 1)...)
	restore()

	diner.Get(diner.UploadPhoto()).RequireSuccess()
	diner.Get(earlierPhotoURL).RequireSuccess()
}

func TestUnwritableTemporaryDirectory_FailsUploadsUntilRestored(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	temporaryDirectory := t.TempDir()
	d.settings.Environment = append(d.settings.Environment, "TMPDIR="+temporaryDirectory)
	d.startReplica()
	diner := d.CreateUser()

	restore := blockDirectory(t, temporaryDirectory)
	sendPhoto(t, diner).AssertError(http.StatusServiceUnavailable, openapi.ErrorCodeMediaUnavailable)
	restore()

	sendPhoto(t, diner).RequireSuccess()
}
