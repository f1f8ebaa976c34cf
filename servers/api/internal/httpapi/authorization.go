package httpapi

import (
	"context"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/auth"
)

type userIDKey struct{}

// getUserID returns the signed-in user's id, or uuid.Nil for a guest.
func getUserID(ctx context.Context) uuid.UUID {
	userID, _ := ctx.Value(userIDKey{}).(uuid.UUID)
	return userID
}

// authorizeRequest enforces each operation's `security` and `x-required-role`.
func authorizeRequest(routes routeTable, authService *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := routes.getRoute(c).Operation
		accessToken := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		if isPublic(operation) || (accessToken == "" && allowsGuest(operation)) {
			return
		}
		caller, err := authService.Authenticate(c.Request.Context(), accessToken)
		if err != nil {
			abortWithError(c, err)
			return
		}
		if role, ok := operation.Extensions["x-required-role"]; ok && role != string(caller.Role) {
			abortWithError(c, apperror.New(apperror.KindForbidden, "forbidden", "operation requires role %q", role))
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), userIDKey{}, caller.UserID))
	}
}

// isPublic reports `security: []`, which ignores any token.
func isPublic(operation *openapi3.Operation) bool {
	return operation.Security != nil && len(*operation.Security) == 0
}

// allowsGuest reports an empty alternative in `security`, which makes the token optional.
func allowsGuest(operation *openapi3.Operation) bool {
	return operation.Security != nil && slices.ContainsFunc(*operation.Security, func(requirement openapi3.SecurityRequirement) bool {
		return len(requirement) == 0
	})
}
