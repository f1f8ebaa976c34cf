package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// logRequest logs the route template, never the URL, since queries hold coordinates.
func logRequest(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		requestID := uuid.NewString()
		c.Header("X-Request-Id", requestID)
		c.Header("X-Content-Type-Options", "nosniff")

		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("durationMs", float64(time.Since(startTime).Microseconds())/1000),
		}
		// The message of a 4xx may quote the user's input, so only server faults are logged.
		if lastError := c.Errors.Last(); lastError != nil && c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}
