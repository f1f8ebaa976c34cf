package httpapi

import (
	"context"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/moderation"
)

func (h handlers) GetModerationQueue(ctx context.Context, _ openapi.GetModerationQueueRequestObject) (openapi.GetModerationQueueResponseObject, error) {
	queue, err := h.Moderation.GetQueue(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.GetModerationQueue200JSONResponse{
		ReportedPosts:           mapSlice(queue.ReportedPosts, toReportedPost),
		RestaurantReports:       mapSlice(queue.RestaurantReports, toRestaurantReport),
		DuplicateCandidates:     mapSlice(queue.DuplicateCandidates, toDuplicateCandidate),
		ReportedPostCount:       queue.Counts.ReportedPostCount,
		RestaurantReportCount:   queue.Counts.RestaurantReportCount,
		DuplicateCandidateCount: queue.Counts.DuplicateCandidateCount,
	}, nil
}

func (h handlers) HidePost(ctx context.Context, request openapi.HidePostRequestObject) (openapi.HidePostResponseObject, error) {
	if err := h.Moderation.HidePost(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.HidePost204Response{}, nil
}

func (h handlers) DismissPostReports(ctx context.Context, request openapi.DismissPostReportsRequestObject) (openapi.DismissPostReportsResponseObject, error) {
	if err := h.Moderation.DismissPostReports(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.DismissPostReports204Response{}, nil
}

func (h handlers) DismissRestaurantReport(ctx context.Context, request openapi.DismissRestaurantReportRequestObject) (openapi.DismissRestaurantReportResponseObject, error) {
	if err := h.Moderation.DismissRestaurantReport(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.DismissRestaurantReport204Response{}, nil
}

func (h handlers) DismissDuplicateCandidate(ctx context.Context, request openapi.DismissDuplicateCandidateRequestObject) (openapi.DismissDuplicateCandidateResponseObject, error) {
	if err := h.Moderation.DismissDuplicateCandidate(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.DismissDuplicateCandidate204Response{}, nil
}

func (h handlers) ListSuspensions(ctx context.Context, _ openapi.ListSuspensionsRequestObject) (openapi.ListSuspensionsResponseObject, error) {
	suspensions, err := h.Moderation.ListSuspensions(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListSuspensions200JSONResponse{Suspensions: mapSlice(suspensions, toSuspension)}, nil
}

func (h handlers) SuspendUser(ctx context.Context, request openapi.SuspendUserRequestObject) (openapi.SuspendUserResponseObject, error) {
	if err := h.Moderation.SuspendUser(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.SuspendUser204Response{}, nil
}

func (h handlers) ReinstateUser(ctx context.Context, request openapi.ReinstateUserRequestObject) (openapi.ReinstateUserResponseObject, error) {
	if err := h.Moderation.ReinstateUser(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.ReinstateUser204Response{}, nil
}

func toReportedPost(post moderation.ReportedPost) openapi.ReportedPost {
	return openapi.ReportedPost{
		PostID:          post.PostID,
		Author:          toUserSummary(post.Author),
		RestaurantName:  post.RestaurantName,
		Text:            post.Text,
		PhotoURL:        post.PhotoURL,
		Reasons:         post.Reasons,
		ReportCount:     post.ReportCount,
		FirstReportedAt: post.FirstReportedAt,
	}
}

func toRestaurantReport(report moderation.RestaurantReport) openapi.RestaurantReport {
	return openapi.RestaurantReport{
		ID:         report.ID,
		Restaurant: toRestaurantSummary(report.Restaurant),
		Problem:    openapi.RestaurantProblem(report.Problem),
		Comment:    report.Comment,
		Duplicate:  mapPointer(report.Duplicate, toRestaurantSummary),
		CreatedAt:  report.CreatedAt,
	}
}

func toDuplicateCandidate(candidate moderation.DuplicateCandidate) openapi.DuplicateCandidate {
	return openapi.DuplicateCandidate{
		ID:         candidate.ID,
		Restaurant: toRestaurantSummary(candidate.Restaurant),
		Duplicate:  toRestaurantSummary(candidate.Duplicate),
	}
}

func toSuspension(suspension moderation.Suspension) openapi.Suspension {
	return openapi.Suspension{User: toUserSummary(suspension.User), SuspendedAt: suspension.SuspendedAt}
}
