package media

import (
	"errors"
	"fmt"
	"image"
	"io/fs"
	"os"
	"path/filepath"
)

// Size selects one of the two stored files of a photo.
type Size string

// The stored sizes. Each is a subdirectory of the media directory.
const (
	SizeFull      Size = "full"
	SizeThumbnail Size = "thumbnail"
)

type fileStore struct {
	directory string
}

// buildPath spreads files over subdirectories named by the first two characters of fileName.
func (store fileStore) buildPath(fileName string, size Size) string {
	return filepath.Join(store.directory, string(size), fileName[:2], fileName)
}

func (store fileStore) writeAll(fileName string, photo image.Image) error {
	if err := store.write(fileName, SizeFull, photo); err != nil {
		return err
	}
	return store.write(fileName, SizeThumbnail, fitImage(photo, thumbnailSizePx))
}

func (store fileStore) write(fileName string, size Size, photo image.Image) error {
	content, err := encodeJPEG(photo)
	if err != nil {
		return fmt.Errorf("encode %s photo: %w", size, err)
	}
	path := store.buildPath(fileName, size)
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (store fileStore) removeAll(fileName string) error {
	for _, size := range []Size{SizeFull, SizeThumbnail} {
		if err := os.Remove(store.buildPath(fileName, size)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}
