package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/httpapi/openapi"
)

const minCompressedBytes = 2048

// Options configure NewRouter.
type Options struct {
	Services Services
	DB       *database.DB
	Logger   *slog.Logger
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
}

// NewRouter returns the handler of every operation.
func NewRouter(options Options) (http.Handler, error) {
	routes, err := loadRoutes()
	if err != nil {
		return nil, err
	}

	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(
		logRequest(options.Logger),
		gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes), gzip.WithExcludedPaths([]string{"/media"})),
		gin.CustomRecoveryWithWriter(nil, abortWithPanic),
	)
	engine.NoRoute(func(c *gin.Context) {
		abortWithError(c, apperror.New(apperror.KindNotFound, "not_found", "no operation has this method and path"))
	})

	server := openapi.NewStrictHandlerWithOptions(
		handlers{Services: options.Services, db: options.DB},
		[]openapi.StrictMiddlewareFunc{copyContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  abortWithRequestError,
			HandlerErrorFunc:         abortWithError,
			ResponseErrorHandlerFunc: abortWithError,
		},
	)
	// Authorization precedes validation, so that an expired token is always a 401, never a 400.
	operations := engine.Group("", limitRequest(routes), authorizeRequest(routes, options.Services.Auth), validateRequest(routes))
	openapi.RegisterHandlersWithOptions(operations, server, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithRequestError(c, err) },
	})
	return engine, nil
}

// copyContext passes handlers a context outside Gin's pool, since the database driver may read it after the response.
func copyContext(handler openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return handler(c.Copy(), request)
	}
}
