package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/httpapi/openapi"
)

// statusClientClosedRequest keeps requests that the client abandoned out of the error log.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

func abortWithError(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	sendError(c, err)
}

// sendError sends err's code and message if it has them. Other errors reach only the log.
func sendError(c *gin.Context, err error) {
	_ = c.Error(err)
	status, body := http.StatusInternalServerError, openapi.Error{Code: openapi.ErrorCodeInternalError, Message: "unexpected error"}
	if clientError := toClientError(err); clientError != nil {
		status, body = statusByKind[clientError.Kind], openapi.Error{Code: openapi.ErrorCode(clientError.Code), Message: clientError.Message}
	}
	c.AbortWithStatusJSON(status, body)
}

func toClientError(err error) *apperror.Error {
	if clientError, ok := errors.AsType[*apperror.Error](err); ok {
		return clientError
	}
	if database.IsInvalidText(err) {
		return apperror.NewInvalidRequest("text contains NUL or is not UTF-8")
	}
	if database.IsTransient(err) {
		return apperror.New(apperror.KindUnavailable, "unavailable", "service is temporarily unavailable")
	}
	return nil
}

// abortWithRequestError answers a request that could not be read, decoded or validated.
func abortWithRequestError(c *gin.Context, err error) {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		abortWithError(c, apperror.New(apperror.KindTooLarge, "body_too_large", "request body exceeds %d bytes", sizeError.Limit))
		return
	}
	abortWithError(c, apperror.NewInvalidRequest("%.300v", err.Error()))
}

// abortWithPanic ignores the request's context, which limitRequest has cancelled while the stack unwound.
func abortWithPanic(c *gin.Context, recovered any) {
	sendError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
