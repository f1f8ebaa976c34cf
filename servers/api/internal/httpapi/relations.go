package httpapi

import (
	"context"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/pagination"
	"matjjang.app/api/internal/profile"
)

func (h handlers) ListFollows(ctx context.Context, request openapi.ListFollowsRequestObject) (openapi.ListFollowsResponseObject, error) {
	cursor, err := pagination.ParseCursor(getOrDefault(request.Params.Cursor, ""))
	if err != nil {
		return nil, err
	}
	page, err := h.Profiles.ListFollows(ctx, getUserID(ctx), request.ID, profile.Relation(request.Params.Relation), cursor)
	if err != nil {
		return nil, err
	}
	return openapi.ListFollows200JSONResponse{Users: mapSlice(page.Items, toUserListItem), NextCursor: page.NextCursor}, nil
}

func (h handlers) ListFollowSuggestions(ctx context.Context, _ openapi.ListFollowSuggestionsRequestObject) (openapi.ListFollowSuggestionsResponseObject, error) {
	users, err := h.Profiles.ListSuggestions(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListFollowSuggestions200JSONResponse{Users: mapSlice(users, toUserListItem)}, nil
}

func (h handlers) FollowUser(ctx context.Context, request openapi.FollowUserRequestObject) (openapi.FollowUserResponseObject, error) {
	if err := h.Profiles.Follow(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.FollowUser204Response{}, nil
}

func (h handlers) UnfollowUser(ctx context.Context, request openapi.UnfollowUserRequestObject) (openapi.UnfollowUserResponseObject, error) {
	if err := h.Profiles.Unfollow(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.UnfollowUser204Response{}, nil
}

func (h handlers) ListBlockedUsers(ctx context.Context, _ openapi.ListBlockedUsersRequestObject) (openapi.ListBlockedUsersResponseObject, error) {
	users, err := h.Profiles.ListBlockedUsers(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListBlockedUsers200JSONResponse{Users: mapSlice(users, toUserSummary)}, nil
}

func (h handlers) BlockUser(ctx context.Context, request openapi.BlockUserRequestObject) (openapi.BlockUserResponseObject, error) {
	if err := h.Profiles.Block(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.BlockUser204Response{}, nil
}

func (h handlers) UnblockUser(ctx context.Context, request openapi.UnblockUserRequestObject) (openapi.UnblockUserResponseObject, error) {
	if err := h.Profiles.Unblock(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.UnblockUser204Response{}, nil
}

func toUserListItem(listed profile.ListedUser) openapi.UserListItem {
	return openapi.UserListItem{User: toUserSummary(listed.User), RankedCount: listed.RankedCount, IsFollowing: listed.IsFollowing}
}
