package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"matjjang.app/api/internal/auth"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/user"
)

// getGinContext returns the Gin context behind a handler's ctx.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

func (h handlers) RequestCode(ctx context.Context, request openapi.RequestCodeRequestObject) (openapi.RequestCodeResponseObject, error) {
	language := getOrDefault((*auth.Language)(request.Body.Language), auth.LanguageEnglish)
	if err := h.Auth.RequestCode(ctx, request.Body.Email, getGinContext(ctx).ClientIP(), language); err != nil {
		return nil, err
	}
	return openapi.RequestCode204Response{}, nil
}

func (h handlers) VerifyCode(ctx context.Context, request openapi.VerifyCodeRequestObject) (openapi.VerifyCodeResponseObject, error) {
	account, tokens, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return openapi.VerifyCode200JSONResponse{AccessToken: tokens.AccessToken, RefreshToken: tokens.RefreshToken, User: toAccount(account)}, nil
}

func (h handlers) RefreshTokens(ctx context.Context, request openapi.RefreshTokensRequestObject) (openapi.RefreshTokensResponseObject, error) {
	tokens, err := h.Auth.Refresh(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return openapi.RefreshTokens200JSONResponse{AccessToken: tokens.AccessToken, RefreshToken: tokens.RefreshToken}, nil
}

func (h handlers) SignOut(ctx context.Context, request openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	if err := h.Auth.EndSession(ctx, request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return openapi.SignOut204Response{}, nil
}

func (h handlers) GetAccount(ctx context.Context, _ openapi.GetAccountRequestObject) (openapi.GetAccountResponseObject, error) {
	account, err := h.Users.Get(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetAccount200JSONResponse(toAccount(account)), nil
}

func (h handlers) UpdateAccount(ctx context.Context, request openapi.UpdateAccountRequestObject) (openapi.UpdateAccountResponseObject, error) {
	account, err := h.Users.Update(ctx, getUserID(ctx), user.Update{
		Nickname:            request.Body.Nickname,
		AvatarURL:           request.Body.AvatarURL,
		DefaultRangeM:       (*int)(request.Body.DefaultRangeM),
		ShouldPostByDefault: request.Body.ShouldPostByDefault,
		HasAcceptedRules:    request.Body.HasAcceptedRules,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateAccount200JSONResponse(toAccount(account)), nil
}

func toAccount(account user.User) openapi.Account {
	return openapi.Account{
		ID:                  account.ID,
		Email:               account.Email,
		Nickname:            account.Nickname,
		AvatarURL:           account.AvatarURL,
		Role:                openapi.AccountRole(account.Role),
		DefaultRangeM:       openapi.RangeM(account.DefaultRangeM),
		ShouldPostByDefault: account.ShouldPostByDefault,
		HasAcceptedRules:    account.RulesAcceptedAt != nil,
	}
}
