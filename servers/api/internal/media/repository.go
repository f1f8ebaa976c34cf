package media

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/database"
)

type photo struct {
	URL       string
	UserID    uuid.UUID
	CreatedAt time.Time
}

type repository struct {
	db *database.DB
}

func (repository repository) insert(ctx context.Context, row photo) error {
	return repository.db.Session(ctx).Create(&row).Error
}

func (repository repository) isOwner(ctx context.Context, userID uuid.UUID, url string) (bool, error) {
	var rowCount int64
	err := repository.db.Session(ctx).Model(&photo{}).Where("url = ? AND user_id = ?", url, userID).Count(&rowCount).Error
	return rowCount > 0, err
}

func (repository repository) listUserURLs(ctx context.Context, userID uuid.UUID) ([]string, error) {
	var urls []string
	err := repository.db.Session(ctx).Model(&photo{}).Where("user_id = ?", userID).Pluck("url", &urls).Error
	return urls, err
}

func (repository repository) listUnusedURLs(ctx context.Context, createdBefore time.Time) ([]string, error) {
	var urls []string
	err := repository.db.Session(ctx).Raw(`
		SELECT url FROM photos
		WHERE created_at < ?
			AND NOT EXISTS (SELECT FROM users WHERE avatar_url = photos.url)
			AND NOT EXISTS (SELECT FROM visits WHERE photo_url = photos.url)
			AND NOT EXISTS (SELECT FROM posts WHERE photo_url = photos.url)`, createdBefore).Scan(&urls).Error
	return urls, err
}

func (repository repository) delete(ctx context.Context, url string) error {
	return repository.db.Session(ctx).Delete(&photo{}, "url = ?", url).Error
}
