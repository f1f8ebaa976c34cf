package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/user"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 90 * 24 * time.Hour
	accessAudience       = "access"
	refreshAudience      = "refresh"
)

// Tokens are two JWTs whose subject is one session. Deleting the session revokes both.
type Tokens struct {
	AccessToken  string
	RefreshToken string
}

// Caller is the user who made a request. The zero value is a guest.
type Caller struct {
	UserID uuid.UUID
	Role   user.Role
}

// StartSession returns the tokens of a new session.
func (service *Service) StartSession(ctx context.Context, userID uuid.UUID) (Tokens, error) {
	row := session{ID: uuid.New(), UserID: userID, ExpiresAt: service.Clock.Now().Add(refreshTokenLifetime)}
	if err := service.sessions.insert(ctx, row); err != nil {
		return Tokens{}, fmt.Errorf("insert session: %w", err)
	}
	return service.signTokens(row.ID)
}

// Authenticate returns the user of accessToken, with the role that the user has now.
func (service *Service) Authenticate(ctx context.Context, accessToken string) (Caller, error) {
	sessionID, err := service.parseToken(accessToken, accessAudience)
	if err != nil {
		return Caller{}, err
	}
	return service.sessions.getCaller(ctx, sessionID)
}

// Refresh extends a session. refreshToken stays valid, so that a lost response signs nobody out.
func (service *Service) Refresh(ctx context.Context, refreshToken string) (Tokens, error) {
	sessionID, err := service.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return Tokens{}, err
	}
	if _, err := service.sessions.getCaller(ctx, sessionID); err != nil {
		return Tokens{}, err
	}
	if err := service.sessions.extend(ctx, sessionID, service.Clock.Now().Add(refreshTokenLifetime)); err != nil {
		return Tokens{}, fmt.Errorf("extend session: %w", err)
	}
	return service.signTokens(sessionID)
}

// EndSession revokes the session of refreshToken.
func (service *Service) EndSession(ctx context.Context, refreshToken string) error {
	sessionID, err := service.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return err
	}
	return service.sessions.delete(ctx, sessionID)
}

func (service *Service) signTokens(sessionID uuid.UUID) (Tokens, error) {
	accessToken, err := service.signToken(sessionID, accessAudience, accessTokenLifetime)
	if err != nil {
		return Tokens{}, err
	}
	refreshToken, err := service.signToken(sessionID, refreshAudience, refreshTokenLifetime)
	return Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, err
}

func (service *Service) signToken(sessionID uuid.UUID, audience string, lifetime time.Duration) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   sessionID.String(),
		Audience:  jwt.ClaimStrings{audience},
		ExpiresAt: jwt.NewNumericDate(service.Clock.Now().Add(lifetime)),
	}).SignedString(service.Secret)
}

func (service *Service) parseToken(token, audience string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return service.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(service.Clock.Now),
	)
	if err != nil {
		return uuid.Nil, apperror.New(apperror.KindUnauthenticated, "unauthenticated", "parse %s token: %v", audience, err)
	}
	return uuid.Parse(claims.Subject)
}
