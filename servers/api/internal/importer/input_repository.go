package importer

import (
	"context"
	"database/sql"
	"fmt"
	"io"

	"github.com/google/uuid"

	"matjjang.app/api/internal/database"
)

const inputChunkBytes = 512 << 10

// inputRepository stores a job's input in PostgreSQL, where any replica can resume the job from.
type inputRepository struct {
	db *database.DB
}

func (repository inputRepository) insert(ctx context.Context, jobID uuid.UUID, content io.Reader) error {
	for index := 0; ; index++ {
		chunk, err := io.ReadAll(io.LimitReader(content, inputChunkBytes))
		if err != nil || len(chunk) == 0 {
			return err
		}
		err = repository.db.Session(ctx).Exec("INSERT INTO import_input_chunks (job_id, index, content) VALUES (?, ?, ?)", jobID, index, chunk).Error
		if err != nil {
			return fmt.Errorf("store input chunk %d: %w", index, err)
		}
	}
}

func (repository inputRepository) copyTo(ctx context.Context, jobID uuid.UUID, target io.Writer) error {
	rows, err := repository.db.Session(ctx).Raw("SELECT content FROM import_input_chunks WHERE job_id = ? ORDER BY index", jobID).Rows()
	if err != nil {
		return fmt.Errorf("load input: %w", err)
	}
	defer rows.Close()
	for rows.Next() {
		var chunk sql.RawBytes
		if err := rows.Scan(&chunk); err != nil {
			return fmt.Errorf("scan input chunk: %w", err)
		}
		if _, err := target.Write(chunk); err != nil {
			return fmt.Errorf("copy input chunk: %w", err)
		}
	}
	return rows.Err()
}

func (repository inputRepository) delete(ctx context.Context, jobID uuid.UUID) error {
	return repository.db.Session(ctx).Exec("DELETE FROM import_input_chunks WHERE job_id = ?", jobID).Error
}
