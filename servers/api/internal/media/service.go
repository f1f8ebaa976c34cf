// Package media resizes, stores and serves photos.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
)

// MaxUploadBytes is the size limit of an uploaded photo.
const MaxUploadBytes = 10 << 20

const (
	urlPrefix = "/media/"
	// maxConcurrentDecodes bounds memory: one 50-megapixel image decodes to 200 MB.
	maxConcurrentDecodes = 2
	unusedPhotoRetention = 7 * 24 * time.Hour
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB        *database.DB
	Clock     clock.Clock
	Directory string
}

// Service stores photos under random names in Directory.
type Service struct {
	Dependencies
	repository  repository
	files       fileStore
	decodeSlots *semaphore.Weighted
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies: dependencies,
		repository:   repository{db: dependencies.DB},
		files:        fileStore{directory: dependencies.Directory},
		decodeSlots:  semaphore.NewWeighted(maxConcurrentDecodes),
	}
}

// StorePhoto stores a JPEG or PNG in both sizes and returns its URL path.
func (service *Service) StorePhoto(ctx context.Context, userID uuid.UUID, upload io.Reader) (string, error) {
	content, err := io.ReadAll(io.LimitReader(upload, MaxUploadBytes+1))
	if err != nil {
		return "", apperror.NewInvalidRequest("read photo: %v", err)
	}
	if len(content) > MaxUploadBytes {
		return "", apperror.New(apperror.KindTooLarge, "photo_too_large", "file exceeds %d bytes", MaxUploadBytes)
	}

	if err := service.decodeSlots.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait for a decode slot: %w", err)
	}
	defer service.decodeSlots.Release(1)
	decoded, err := decodePhoto(content)
	if err != nil {
		return "", err
	}

	// The row comes first, so that PurgeUnusedPhotos finds the files of an interrupted upload.
	fileName := uuid.NewString() + ".jpg"
	if err := service.repository.insert(ctx, photo{URL: urlPrefix + fileName, UserID: userID, CreatedAt: service.Clock.Now()}); err != nil {
		return "", fmt.Errorf("insert photo: %w", err)
	}
	if err := service.files.writeAll(fileName, decoded); err != nil {
		return "", errors.Join(apperror.New(apperror.KindUnavailable, "media_unavailable", "media directory is not writable"), err)
	}
	return urlPrefix + fileName, nil
}

// OpenPhoto opens a stored photo. fileName must match the pattern in openapi.yaml.
func (service *Service) OpenPhoto(fileName string, size Size) (io.ReadCloser, error) {
	file, err := os.Open(service.files.buildPath(fileName, size))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.New(apperror.KindNotFound, "photo_not_found", "photo %s does not exist", fileName)
	}
	if err != nil {
		return nil, fmt.Errorf("open photo %s: %w", fileName, err)
	}
	return file, nil
}

// ParsePhotoURL returns the column value for a client's photo URL: nil if it is empty,
// and an error unless userID uploaded that photo.
func (service *Service) ParsePhotoURL(ctx context.Context, userID uuid.UUID, url string) (*string, error) {
	if url == "" {
		return nil, nil
	}
	isOwner, err := service.repository.isOwner(ctx, userID, url)
	if err != nil {
		return nil, fmt.Errorf("look up photo: %w", err)
	}
	if !isOwner {
		return nil, apperror.New(apperror.KindInvalid, "photo_not_found", "photo URL %q is not an upload of this user", url)
	}
	return &url, nil
}

// DeleteUserPhotos deletes the files and rows of every photo that userID uploaded.
func (service *Service) DeleteUserPhotos(ctx context.Context, userID uuid.UUID) error {
	urls, err := service.repository.listUserURLs(ctx, userID)
	if err != nil {
		return fmt.Errorf("list photos of user %s: %w", userID, err)
	}
	return service.deletePhotos(ctx, urls)
}

// PurgeUnusedPhotos deletes photos older than a week that no avatar, visit or post refers to.
func (service *Service) PurgeUnusedPhotos(ctx context.Context) error {
	urls, err := service.repository.listUnusedURLs(ctx, service.Clock.Now().Add(-unusedPhotoRetention))
	if err != nil {
		return fmt.Errorf("list unused photos: %w", err)
	}
	return service.deletePhotos(ctx, urls)
}

func (service *Service) deletePhotos(ctx context.Context, urls []string) error {
	for _, url := range urls {
		if err := service.files.removeAll(strings.TrimPrefix(url, urlPrefix)); err != nil {
			return fmt.Errorf("remove files of %s: %w", url, err)
		}
		if err := service.repository.delete(ctx, url); err != nil {
			return fmt.Errorf("delete photo %s: %w", url, err)
		}
	}
	return nil
}
