package httpapi

import (
	"context"

	"matjjang.app/api/internal/feed"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/pagination"
)

func (h handlers) GetFeed(ctx context.Context, request openapi.GetFeedRequestObject) (openapi.GetFeedResponseObject, error) {
	cursor, err := pagination.ParseCursor(getOrDefault(request.Params.Cursor, ""))
	if err != nil {
		return nil, err
	}
	page, err := h.Feed.ListFeed(ctx, getUserID(ctx), cursor)
	if err != nil {
		return nil, err
	}
	return openapi.GetFeed200JSONResponse(toPostPage(page)), nil
}

func (h handlers) ListRestaurantPosts(ctx context.Context, request openapi.ListRestaurantPostsRequestObject) (openapi.ListRestaurantPostsResponseObject, error) {
	cursor, err := pagination.ParseCursor(getOrDefault(request.Params.Cursor, ""))
	if err != nil {
		return nil, err
	}
	page, err := h.Feed.ListRestaurantPosts(ctx, getUserID(ctx), request.ID, cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListRestaurantPosts200JSONResponse(toPostPage(page)), nil
}

func (h handlers) DeletePost(ctx context.Context, request openapi.DeletePostRequestObject) (openapi.DeletePostResponseObject, error) {
	if err := h.Feed.DeletePost(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.DeletePost204Response{}, nil
}

func (h handlers) LikePost(ctx context.Context, request openapi.LikePostRequestObject) (openapi.LikePostResponseObject, error) {
	if err := h.Feed.SetLike(ctx, getUserID(ctx), request.ID, true); err != nil {
		return nil, err
	}
	return openapi.LikePost204Response{}, nil
}

func (h handlers) UnlikePost(ctx context.Context, request openapi.UnlikePostRequestObject) (openapi.UnlikePostResponseObject, error) {
	if err := h.Feed.SetLike(ctx, getUserID(ctx), request.ID, false); err != nil {
		return nil, err
	}
	return openapi.UnlikePost204Response{}, nil
}

func toPostPage(page pagination.Page[feed.Post]) openapi.PostPage {
	return openapi.PostPage{Posts: mapSlice(page.Items, toPost), NextCursor: page.NextCursor}
}

func toPost(post feed.Post) openapi.Post {
	return openapi.Post{
		ID:         post.ID,
		Author:     toUserSummary(post.Author),
		Restaurant: toRestaurantSummary(post.Restaurant),
		Position:   post.Position,
		Text:       post.Text,
		PhotoURL:   post.PhotoURL,
		LikeCount:  post.LikeCount,
		IsLiked:    post.IsLiked,
		CreatedAt:  post.CreatedAt,
	}
}
