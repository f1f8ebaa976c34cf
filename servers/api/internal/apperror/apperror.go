// Package apperror defines errors whose code and message are safe to send to a client.
package apperror

import "fmt"

// Kind classifies an Error. The HTTP layer maps each kind to one status.
type Kind int

// The kinds of client-visible error.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// Error has a Code from the ErrorCode enum in openapi.yaml and a technical Message.
type Error struct {
	Kind    Kind
	Code    string
	Message string
}

// New returns an Error whose message is formatted as by fmt.Sprintf.
func New(kind Kind, code, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewInvalidRequest returns the Error for input that the app itself never sends.
func NewInvalidRequest(format string, arguments ...any) *Error {
	return New(KindInvalid, "invalid_request", format, arguments...)
}

func (err *Error) Error() string {
	return err.Code + ": " + err.Message
}
