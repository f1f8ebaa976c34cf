package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/user"
)

// QueuePageSize is the maximum length of each list in a Queue.
const QueuePageSize = 50

// ReportedPost is a visible post with open reports.
type ReportedPost struct {
	PostID         uuid.UUID
	Author         user.Summary `gorm:"embedded;embeddedPrefix:author_"`
	RestaurantName string
	Text           string
	PhotoURL       *string
	// Reasons has no repeats and at most ten items, the most frequent first.
	Reasons         pq.StringArray `gorm:"type:text[]"`
	ReportCount     int
	FirstReportedAt time.Time
}

// RestaurantReport is an open report. Duplicate is nil unless the user named one.
type RestaurantReport struct {
	ID         uuid.UUID
	Restaurant catalog.Summary
	Problem    Problem
	Comment    string
	Duplicate  *catalog.Summary
	CreatedAt  time.Time
}

// DuplicateCandidate is an open pair. Restaurant, the proposed survivor, has at least as many rankers as Duplicate.
type DuplicateCandidate struct {
	ID         uuid.UUID
	Restaurant catalog.Summary
	Duplicate  catalog.Summary
}

// QueueCounts cover every open item.
type QueueCounts struct {
	ReportedPostCount       int
	RestaurantReportCount   int
	DuplicateCandidateCount int
}

// Queue holds the oldest open items of each kind.
type Queue struct {
	Counts              QueueCounts
	ReportedPosts       []ReportedPost
	RestaurantReports   []RestaurantReport
	DuplicateCandidates []DuplicateCandidate
}

// GetQueue returns the same queue for every moderator: blocks do not apply to it.
func (service *Service) GetQueue(ctx context.Context) (queue Queue, err error) {
	if queue.Counts, err = service.repository.countOpenItems(ctx); err != nil {
		return Queue{}, err
	}
	if queue.ReportedPosts, err = service.repository.listReportedPosts(ctx, QueuePageSize); err != nil {
		return Queue{}, err
	}
	if queue.RestaurantReports, err = service.listRestaurantReports(ctx); err != nil {
		return Queue{}, err
	}
	if queue.DuplicateCandidates, err = service.listDuplicateCandidates(ctx); err != nil {
		return Queue{}, err
	}
	return queue, nil
}

func (service *Service) listRestaurantReports(ctx context.Context) ([]RestaurantReport, error) {
	rows, err := service.repository.listOpenRestaurantReports(ctx, QueuePageSize)
	if err != nil {
		return nil, err
	}
	var restaurantIDs []uuid.UUID
	for _, row := range rows {
		restaurantIDs = append(restaurantIDs, row.RestaurantID)
		if row.DuplicateID != nil {
			restaurantIDs = append(restaurantIDs, *row.DuplicateID)
		}
	}
	summaries, err := service.Catalog.LoadSummaries(ctx, uuid.Nil, restaurantIDs)
	if err != nil {
		return nil, err
	}
	reports := make([]RestaurantReport, len(rows))
	for index, row := range rows {
		reports[index] = RestaurantReport{
			ID: row.ID, Restaurant: summaries[row.RestaurantID], Problem: row.Problem, Comment: row.Comment, CreatedAt: row.CreatedAt,
		}
		if row.DuplicateID != nil {
			reports[index].Duplicate = new(summaries[*row.DuplicateID])
		}
	}
	return reports, nil
}

func (service *Service) listDuplicateCandidates(ctx context.Context) ([]DuplicateCandidate, error) {
	rows, err := service.repository.listOpenCandidates(ctx, QueuePageSize)
	if err != nil {
		return nil, err
	}
	var restaurantIDs []uuid.UUID
	for _, row := range rows {
		restaurantIDs = append(restaurantIDs, row.Pair.FirstID, row.Pair.SecondID)
	}
	summaries, err := service.Catalog.LoadSummaries(ctx, uuid.Nil, restaurantIDs)
	if err != nil {
		return nil, err
	}
	candidates := make([]DuplicateCandidate, len(rows))
	for index, row := range rows {
		survivor, duplicate := summaries[row.Pair.FirstID], summaries[row.Pair.SecondID]
		if duplicate.RankerCount > survivor.RankerCount {
			survivor, duplicate = duplicate, survivor
		}
		candidates[index] = DuplicateCandidate{ID: row.ID, Restaurant: survivor, Duplicate: duplicate}
	}
	return candidates, nil
}
