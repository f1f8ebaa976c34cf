package user

import (
	"net/mail"
	"strings"

	"matjjang.app/api/internal/apperror"
)

// ParseEmail returns input trimmed and in lower case, if it is one bare address with a dotted domain.
func ParseEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", apperror.New(apperror.KindInvalid, "invalid_email", "email is not a single address such as name@example.com")
	}
	return email, nil
}
