package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"strings"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/user"
)

const (
	codeLifetime             = 10 * time.Minute
	maxCodeAttempts          = 5
	minCodeInterval          = 30 * time.Second
	codeLimitWindow          = time.Hour
	maxCodesPerEmail         = 5
	ipv6SubscriberPrefixBits = 64
)

// RequestCode mails a new code to emailInput. The new code replaces any earlier one.
func (service *Service) RequestCode(ctx context.Context, emailInput, clientAddress string, language Language) error {
	email, err := user.ParseEmail(emailInput)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	digits := fmt.Sprintf("%06d", number)

	code := SignInCode{ID: uuid.New(), Email: email, ClientAddress: normalizeClientAddress(clientAddress), CodeHash: service.hashCode(email, digits)}
	err = service.CodeStore.RunLocked(ctx, email, func(ctx context.Context) error {
		code.CreatedAt = service.Clock.Now()
		if err := service.checkCodeLimits(ctx, code); err != nil {
			return err
		}
		return service.CodeStore.Insert(ctx, code)
	})
	if err != nil {
		return err
	}

	if err := service.Mailer.SendSignInCode(ctx, email, digits, language); err != nil {
		// A code that was not sent must not replace the previous one or count towards a limit.
		// One with attempts stays, or each failed send would allow maxCodeAttempts more guesses.
		deleteErr := service.CodeStore.RunLocked(context.WithoutCancel(ctx), email, func(ctx context.Context) error {
			return service.CodeStore.DeleteIfUnattempted(ctx, code.ID)
		})
		return errors.Join(apperror.New(apperror.KindUnavailable, "mail_unavailable", "mail server did not accept the message"), err, deleteErr)
	}
	return nil
}

// normalizeClientAddress reduces an IPv6 address to its prefix, since one subscriber can use every address in it.
func normalizeClientAddress(clientAddress string) string {
	address, err := netip.ParseAddr(clientAddress)
	if err != nil || address.Unmap().Is4() {
		return clientAddress
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}

func (service *Service) checkCodeLimits(ctx context.Context, code SignInCode) error {
	windowStart := code.CreatedAt.Add(-codeLimitWindow)
	recentCodes, err := service.CodeStore.ListByEmail(ctx, code.Email, windowStart, code.CreatedAt)
	if err != nil {
		return fmt.Errorf("list codes: %w", err)
	}
	addressCodeCount, err := service.CodeStore.CountByAddress(ctx, code.ClientAddress, windowStart)
	if err != nil {
		return fmt.Errorf("count codes: %w", err)
	}
	switch {
	case len(recentCodes) >= maxCodesPerEmail:
		return apperror.New(apperror.KindRateLimited, "too_many_code_requests", "limit is %d codes per hour per email", maxCodesPerEmail)
	case addressCodeCount >= service.MaxCodesPerAddress:
		return apperror.New(apperror.KindRateLimited, "too_many_code_requests", "limit is %d codes per hour per client address", service.MaxCodesPerAddress)
	case len(recentCodes) > 0 && code.CreatedAt.Sub(recentCodes[0].CreatedAt) < minCodeInterval:
		return apperror.New(apperror.KindRateLimited, "code_requested_too_soon", "limit is one code per %s per email", minCodeInterval)
	}
	return nil
}

// VerifyCode consumes the newest code of emailInput and starts a session. It creates the user at first sign-in.
func (service *Service) VerifyCode(ctx context.Context, emailInput, digits string) (user.User, Tokens, error) {
	email, err := user.ParseEmail(emailInput)
	if err != nil {
		return user.User{}, Tokens{}, err
	}
	isCorrect, err := service.attemptCode(ctx, email, strings.TrimSpace(digits))
	if err != nil {
		return user.User{}, Tokens{}, err
	}
	if !isCorrect {
		return user.User{}, Tokens{}, apperror.New(apperror.KindInvalid, "code_incorrect", "code does not match the newest code for this email")
	}

	account, err := service.Users.FindOrCreate(ctx, email)
	if err != nil {
		return user.User{}, Tokens{}, err
	}
	if account.SuspendedAt != nil {
		return user.User{}, Tokens{}, apperror.New(apperror.KindForbidden, "account_suspended", "user %s is suspended", account.ID)
	}
	tokens, err := service.StartSession(ctx, account.ID)
	return account, tokens, err
}

// attemptCode reports a wrong code as false, not as an error, so that the attempt is committed.
func (service *Service) attemptCode(ctx context.Context, email, digits string) (isCorrect bool, err error) {
	err = service.CodeStore.RunLocked(ctx, email, func(ctx context.Context) error {
		now := service.Clock.Now()
		codes, err := service.CodeStore.ListByEmail(ctx, email, now.Add(-codeLifetime), now)
		if err != nil {
			return fmt.Errorf("list codes: %w", err)
		}
		if len(codes) == 0 || codes[0].IsUsed {
			return apperror.New(apperror.KindInvalid, "code_expired", "email has no unused code from the last %s", codeLifetime)
		}
		if codes[0].AttemptCount >= maxCodeAttempts {
			return apperror.New(apperror.KindRateLimited, "too_many_code_attempts", "limit is %d attempts per code", maxCodeAttempts)
		}
		isCorrect = hmac.Equal(codes[0].CodeHash, service.hashCode(email, digits))
		return service.CodeStore.RecordAttempt(ctx, codes[0].ID, isCorrect)
	})
	return isCorrect, err
}

// hashCode is keyed, because a plain hash of six digits can be reversed by enumeration.
func (service *Service) hashCode(email, digits string) []byte {
	mac := hmac.New(sha256.New, service.Secret)
	mac.Write([]byte(email + " " + digits))
	return mac.Sum(nil)
}
