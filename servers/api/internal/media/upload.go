package media

import (
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"io/fs"
	"runtime/debug"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/spool"
)

// MaxUploadBytes is the size limit of an uploaded photo.
const MaxUploadBytes = 10 << 20

// These bound memory: a 50-megapixel image decodes to 200 MB or more.
const (
	maxSmallPixelCount        = 4_000_000
	maxConcurrentSmallDecodes = 2
	maxConcurrentLargeDecodes = 1
)

// StorePhoto stores a JPEG or PNG in both sizes and returns its URL path.
// An upload that is still arriving, or that waits to be decoded, is held in a temporary file.
func (service *Service) StorePhoto(ctx context.Context, userID uuid.UUID, upload io.Reader) (string, error) {
	content, err := spool.Create()
	if err != nil {
		return "", newUnwritableError(err)
	}
	defer content.Discard()
	if err := copyUpload(content, upload); err != nil {
		return "", err
	}
	decoded, err := service.decodeWithinLimits(ctx, content)
	if err != nil {
		return "", err
	}

	// The row comes first, so that PurgeUnusedPhotos finds the files of an interrupted upload.
	fileName := uuid.NewString() + ".jpg"
	if err := service.repository.insert(ctx, photo{URL: urlPrefix + fileName, UserID: userID, CreatedAt: service.Clock.Now()}); err != nil {
		return "", fmt.Errorf("insert photo: %w", err)
	}
	if err := service.files.writeAll(fileName, decoded); err != nil {
		return "", newUnwritableError(err)
	}
	return urlPrefix + fileName, nil
}

// decodeWithinLimits checks the header first, so that a refusal never waits for another photo.
func (service *Service) decodeWithinLimits(ctx context.Context, content *spool.File) (image.Image, error) {
	pixelCount, err := readPixelCount(content.NewReader())
	if err != nil {
		return nil, err
	}
	isLarge := pixelCount > maxSmallPixelCount
	decodeSemaphore := service.smallDecodeSemaphore
	if isLarge {
		decodeSemaphore = service.largeDecodeSemaphore
	}
	if err := decodeSemaphore.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait to decode photo: %w", err)
	}
	defer decodeSemaphore.Release(1)
	if isLarge {
		// Otherwise the collector lets the next large photo double the heap.
		defer debug.FreeOSMemory()
	}
	return decodePhoto(content.NewReader())
}

func copyUpload(target *spool.File, upload io.Reader) error {
	sizeBytes, err := io.Copy(target, io.LimitReader(upload, MaxUploadBytes+1))
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return newUnwritableError(err)
	}
	if err != nil {
		return apperror.NewInvalidRequest("read photo: %v", err)
	}
	if sizeBytes > MaxUploadBytes {
		return apperror.New(apperror.KindTooLarge, "photo_too_large", "file exceeds %d bytes", MaxUploadBytes)
	}
	return nil
}

func newUnwritableError(cause error) error {
	return errors.Join(apperror.New(apperror.KindUnavailable, "media_unavailable", "media or temporary directory is not writable"), cause)
}
