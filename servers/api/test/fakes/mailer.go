package fakes

import (
	"context"
	"sync"

	"matjjang.app/api/internal/auth"
)

// FakeMailer records the last code for each address.
type FakeMailer struct {
	// SendError, when set, fails every send.
	SendError error
	codes     sync.Map
}

// SendSignInCode implements auth.Mailer.
func (mailer *FakeMailer) SendSignInCode(_ context.Context, email, code string, _ auth.Language) error {
	if mailer.SendError != nil {
		return mailer.SendError
	}
	mailer.codes.Store(email, code)
	return nil
}

// GetLastCode returns the last code sent to email, or an empty string.
func (mailer *FakeMailer) GetLastCode(email string) string {
	value, _ := mailer.codes.Load(email)
	code, _ := value.(string)
	return code
}
