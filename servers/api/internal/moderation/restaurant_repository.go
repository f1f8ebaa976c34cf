package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

type restaurantReportRow struct {
	ID           uuid.UUID
	RestaurantID uuid.UUID
	Problem      Problem
	DuplicateID  *uuid.UUID
	Comment      string
	CreatedAt    time.Time
	ResolvedAt   *time.Time
}

func (repository repository) saveRestaurantReport(ctx context.Context, userID uuid.UUID, draft ReportDraft, now time.Time) error {
	err := repository.db.Session(ctx).Exec(`
		INSERT INTO restaurant_reports (restaurant_id, user_id, problem, duplicate_id, comment, created_at) VALUES (?, ?, ?, ?, ?, ?)
		ON CONFLICT (restaurant_id, user_id, problem) WHERE resolved_at IS NULL
		DO UPDATE SET duplicate_id = excluded.duplicate_id, comment = excluded.comment`,
		draft.RestaurantID, userID, draft.Problem, draft.DuplicateID, draft.Comment, now).Error
	if err != nil {
		return fmt.Errorf("save report of restaurant %s: %w", draft.RestaurantID, err)
	}
	return nil
}

func (repository repository) getRestaurantReport(ctx context.Context, reportID uuid.UUID) (restaurantReportRow, error) {
	var report restaurantReportRow
	result := repository.db.Session(ctx).Raw("SELECT * FROM restaurant_reports WHERE id = ?", reportID).Scan(&report)
	if result.Error != nil {
		return restaurantReportRow{}, fmt.Errorf("get restaurant report %s: %w", reportID, result.Error)
	}
	if result.RowsAffected == 0 {
		return restaurantReportRow{}, newReportNotFoundError(reportID)
	}
	return report, nil
}

func (repository repository) resolveRestaurantReport(ctx context.Context, reportID uuid.UUID, now time.Time) error {
	if err := repository.db.Session(ctx).Exec("UPDATE restaurant_reports SET resolved_at = ? WHERE id = ?", now, reportID).Error; err != nil {
		return fmt.Errorf("resolve restaurant report %s: %w", reportID, err)
	}
	return nil
}

func (repository repository) resolveProblems(ctx context.Context, restaurantID uuid.UUID, problems []Problem, now time.Time) error {
	err := repository.db.Session(ctx).Exec(`
		UPDATE restaurant_reports SET resolved_at = ? WHERE restaurant_id = ? AND problem = ANY(?) AND resolved_at IS NULL`,
		now, restaurantID, pq.Array(problems)).Error
	if err != nil {
		return fmt.Errorf("resolve reports of restaurant %s: %w", restaurantID, err)
	}
	return nil
}
