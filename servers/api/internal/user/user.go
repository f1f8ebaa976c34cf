// Package user stores accounts and their settings.
package user

import (
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/searchtext"
)

const (
	minNicknameLength = 2
	maxNicknameLength = 20
)

// Role decides which operations a user may call.
type Role string

// The roles of the data model.
const (
	RoleDiner     Role = "diner"
	RoleModerator Role = "moderator"
)

// User is a row of the users table.
type User struct {
	ID                  uuid.UUID
	Email               string
	Nickname            string
	AvatarURL           *string
	Role                Role
	DefaultRangeM       int
	ShouldPostByDefault bool
	RulesAcceptedAt     *time.Time
	CreatedAt           time.Time
	SuspendedAt         *time.Time
	DeletedAt           *time.Time
}

// Summary is what other users see of a user.
type Summary struct {
	ID        uuid.UUID
	Nickname  string
	AvatarURL *string
}

// NewNotFoundError returns the error for a user who does not exist or is hidden from the viewer.
func NewNotFoundError(userID uuid.UUID) error {
	return apperror.New(apperror.KindNotFound, "user_not_found", "user %s does not exist", userID)
}

func parseNickname(input string) (string, error) {
	nickname := norm.NFC.String(strings.Join(strings.Fields(input), " "))
	length := utf8.RuneCountInString(nickname)
	isReadable := searchtext.Normalize(nickname) != "" && !strings.ContainsFunc(nickname, unicode.IsControl)
	if length < minNicknameLength || length > maxNicknameLength || !isReadable {
		return "", apperror.New(apperror.KindInvalid, "invalid_nickname",
			"nickname must have %d to %d printable characters, with a letter or digit", minNicknameLength, maxNicknameLength)
	}
	return nickname, nil
}
