package main

import (
	"context"
	"fmt"
	"sync"
	"sync/atomic"
	"time"

	"matjjang.app/api/internal/auth"
)

// offsetClock runs at the real rate from a settable time.
type offsetClock struct {
	offset atomic.Int64
}

func (clock *offsetClock) Now() time.Time {
	return time.Now().Add(time.Duration(clock.offset.Load()))
}

func (clock *offsetClock) setTime(now time.Time) {
	clock.offset.Store(int64(time.Until(now)))
}

// consoleMailer prints each code and keeps the last one for each address.
type consoleMailer struct {
	codes sync.Map
}

func (mailer *consoleMailer) SendSignInCode(_ context.Context, email, code string, _ auth.Language) error {
	mailer.codes.Store(email, code)
	fmt.Printf("Sign-in code for %s: %s\n", email, code)
	return nil
}
