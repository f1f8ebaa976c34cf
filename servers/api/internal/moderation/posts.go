package moderation

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
)

// ReportPost stores the first report of userID on a post, and ignores later ones.
func (service *Service) ReportPost(ctx context.Context, userID, postID uuid.UUID, reason string) error {
	reason = strings.TrimSpace(reason)
	if reason == "" {
		return apperror.NewInvalidRequest("reason must not be blank")
	}
	authorID, err := service.repository.getVisiblePostAuthorID(ctx, userID, postID)
	if err != nil {
		return err
	}
	if authorID == userID {
		return apperror.NewInvalidRequest("post %s belongs to the reporting user", postID)
	}
	return service.repository.insertPostReport(ctx, userID, postID, reason, service.Clock.Now())
}

// HidePost removes a post from every list and resolves its reports. A repeat changes nothing.
func (service *Service) HidePost(ctx context.Context, moderatorID, postID uuid.UUID) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		isHidden, err := service.repository.lockPost(ctx, postID)
		if err != nil || isHidden {
			return err
		}
		if err := service.repository.markPostHidden(ctx, postID); err != nil {
			return err
		}
		if _, err := service.repository.resolvePostReports(ctx, postID, service.Clock.Now()); err != nil {
			return err
		}
		return service.recordAction(ctx, action{ModeratorID: moderatorID, Type: actionHidePost, PostID: &postID})
	})
}

// DismissPostReports resolves a post's open reports and leaves the post as it is.
func (service *Service) DismissPostReports(ctx context.Context, moderatorID, postID uuid.UUID) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if _, err := service.repository.lockPost(ctx, postID); err != nil {
			return err
		}
		resolvedCount, err := service.repository.resolvePostReports(ctx, postID, service.Clock.Now())
		if err != nil || resolvedCount == 0 {
			return err
		}
		return service.recordAction(ctx, action{ModeratorID: moderatorID, Type: actionDismissPostReports, PostID: &postID})
	})
}
