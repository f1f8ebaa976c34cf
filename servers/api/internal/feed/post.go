// Package feed stores and lists posts and likes.
package feed

import (
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/pagination"
	"matjjang.app/api/internal/user"
)

// PageSize is the number of posts on a full page.
const PageSize = 20

// Post is a post as one viewer sees it.
type Post struct {
	ID           uuid.UUID
	Author       user.Summary `gorm:"embedded;embeddedPrefix:author_"`
	RestaurantID uuid.UUID
	Restaurant   catalog.Summary `gorm:"-"`
	// Position is the restaurant's position in the author's ranking at the time of the post.
	Position  int
	Text      string
	PhotoURL  *string
	LikeCount int
	IsLiked   bool
	CreatedAt time.Time
}

// VisitEdit tells which of a visit's fields an update set.
type VisitEdit struct {
	HasNote  bool
	HasPhoto bool
}

func (post Post) getCursor() pagination.Cursor {
	return pagination.Cursor{CreatedAt: post.CreatedAt, ID: post.ID}
}

// NewNotFoundError returns the error for a post that does not exist or is hidden from the viewer.
func NewNotFoundError(postID uuid.UUID) error {
	return apperror.New(apperror.KindNotFound, "post_not_found", "post %s does not exist", postID)
}
