package importer

import (
	"io"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/importer/savedlist"
)

// Status is the stage of a Job.
type Status string

// A job starts as StatusParsing and becomes StatusReview or StatusFailed. Confirming makes it StatusDone.
const (
	StatusParsing Status = "parsing"
	StatusReview  Status = "review"
	StatusDone    Status = "done"
	StatusFailed  Status = "failed"
)

// InputKind is the form of an Input. Its values are the names of the multipart fields.
type InputKind string

// The forms of input: a Google export, a share text with a link, and names one per line.
const (
	InputKindFile  InputKind = "file"
	InputKindText  InputKind = "text"
	InputKindNames InputKind = "names"
)

// GetMaxBytes returns the size limit of an input of this kind.
func (kind InputKind) GetMaxBytes() int64 {
	if kind == InputKindFile {
		return MaxFileBytes
	}
	return MaxTextBytes
}

// Input is what the user submitted.
type Input struct {
	Kind     InputKind
	FileName string
	Content  io.Reader
}

// Job is one import.
type Job struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Source    savedlist.Provider
	InputKind InputKind
	FileName  string
	Status    Status
	// ErrorCode is empty unless Status is StatusFailed.
	ErrorCode      savedlist.ErrorCode
	Title          string
	ProcessedCount int
	TotalCount     int
	SkippedCount   int
	AttemptCount   int
	CreatedAt      time.Time
}

// JobSummary is a Job with the counts of its items.
type JobSummary struct {
	Job       `gorm:"embedded"`
	ItemCount int
	// UnresolvedCount is the number of items that have no visit yet, without those that are excluded and unselected.
	UnresolvedCount int
}

// ItemSet is a list of items with every restaurant that they name.
type ItemSet struct {
	Items       []*Item
	Restaurants []catalog.Summary
}
