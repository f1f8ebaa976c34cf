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

const (
	urlPrefix            = "/media/"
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
	repository repository
	files      fileStore
	// Large photos have their own semaphore, so that they never delay the small ones that the app sends.
	smallDecodeSemaphore, largeDecodeSemaphore *semaphore.Weighted
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies:         dependencies,
		repository:           repository{db: dependencies.DB},
		files:                fileStore{directory: dependencies.Directory},
		smallDecodeSemaphore: semaphore.NewWeighted(maxConcurrentSmallDecodes),
		largeDecodeSemaphore: semaphore.NewWeighted(maxConcurrentLargeDecodes),
	}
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
