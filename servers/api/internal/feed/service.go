package feed

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/pagination"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB      *database.DB
	Clock   clock.Clock
	Catalog *catalog.Repository
}

// Service publishes, lists and likes posts.
type Service struct {
	Dependencies
	repository repository
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, repository: repository{db: dependencies.DB}}
}

// CreatePost publishes a ranked visit's position, note and photo.
// It does nothing if the visit has a visible or a hidden post.
func (service *Service) CreatePost(ctx context.Context, visitID uuid.UUID) error {
	return service.repository.insert(ctx, visitID, service.Clock.Now())
}

// SyncPost copies the edited fields of a visit to its visible post, if it has one.
// It leaves the other field, because after a merge the visit can hold a note or photo that was never posted.
func (service *Service) SyncPost(ctx context.Context, visitID uuid.UUID, edit VisitEdit) error {
	return service.repository.copyVisitContent(ctx, visitID, edit)
}

// DeleteVisitPost erases the content and likes of a visit's visible post, if it has one.
// A hidden post stays as the moderator saw it.
func (service *Service) DeleteVisitPost(ctx context.Context, visitID uuid.UUID) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		return service.repository.markDeleted(ctx, visitID)
	})
}

// DeletePost deletes a post of userID. The visit keeps its note and photo, which become private.
func (service *Service) DeletePost(ctx context.Context, userID, postID uuid.UUID) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		post, err := service.repository.lockVisible(ctx, userID, postID)
		if err != nil {
			return err
		}
		if post.UserID != userID {
			return apperror.New(apperror.KindForbidden, "forbidden", "post %s belongs to another user", postID)
		}
		return service.repository.markDeleted(ctx, post.VisitID)
	})
}

// SetLike adds or withdraws the like of userID. A repeat changes nothing.
func (service *Service) SetLike(ctx context.Context, userID, postID uuid.UUID, isLiked bool) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if _, err := service.repository.lockVisible(ctx, userID, postID); err != nil {
			return err
		}
		if isLiked {
			return service.repository.insertLike(ctx, userID, postID)
		}
		return service.repository.deleteLike(ctx, userID, postID)
	})
}

// ListFeed returns the posts of the viewer, of followed users and of similar users, newest first.
func (service *Service) ListFeed(ctx context.Context, viewerID uuid.UUID, cursor pagination.Cursor) (pagination.Page[Post], error) {
	posts, err := service.repository.listFeed(ctx, viewerID, cursor, PageSize+1)
	if err != nil {
		return pagination.Page[Post]{}, err
	}
	return service.buildPage(ctx, viewerID, posts)
}

// ListRestaurantPosts returns a restaurant's posts, newest first.
func (service *Service) ListRestaurantPosts(ctx context.Context, viewerID, restaurantID uuid.UUID, cursor pagination.Cursor) (pagination.Page[Post], error) {
	restaurantID, err := service.Catalog.ResolveID(ctx, viewerID, restaurantID)
	if err != nil {
		return pagination.Page[Post]{}, err
	}
	posts, err := service.repository.listByRestaurant(ctx, viewerID, restaurantID, cursor, PageSize+1)
	if err != nil {
		return pagination.Page[Post]{}, err
	}
	return service.buildPage(ctx, viewerID, posts)
}

// CountRestaurantPosts returns how many of a restaurant's posts the viewer may see.
func (service *Service) CountRestaurantPosts(ctx context.Context, viewerID, restaurantID uuid.UUID) (int, error) {
	return service.repository.countByRestaurant(ctx, viewerID, restaurantID)
}

func (service *Service) buildPage(ctx context.Context, viewerID uuid.UUID, posts []Post) (pagination.Page[Post], error) {
	page := pagination.NewPage(posts, PageSize, Post.getCursor)
	restaurantIDs := make([]uuid.UUID, len(page.Items))
	for index, post := range page.Items {
		restaurantIDs[index] = post.RestaurantID
	}
	summaries, err := service.Catalog.LoadSummaries(ctx, viewerID, restaurantIDs)
	if err != nil {
		return pagination.Page[Post]{}, err
	}
	for index, restaurantID := range restaurantIDs {
		page.Items[index].Restaurant = summaries[restaurantID]
	}
	return page, nil
}
