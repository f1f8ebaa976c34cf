package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
)

const (
	maxJSONBytes   = 1 << 20
	requestTimeout = 30 * time.Second
	// maxUploadBytes exceeds the limit of each kind of file, so that the handler's own error names that limit.
	maxUploadBytes = 51 << 20
	uploadTimeout  = 5 * time.Minute
)

// limitRequest bounds the size of the body and the duration of the request.
func limitRequest(routes routeTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		maxBytes, timeout := int64(maxJSONBytes), requestTimeout
		if isUpload(routes.getRoute(c)) {
			maxBytes, timeout = maxUploadBytes, uploadTimeout
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
		c.Next()
	}
}

// validateRequest checks parameters and JSON bodies against openapi.yaml. Handlers stream uploads themselves.
func validateRequest(routes routeTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := routes.getRoute(c)
		pathParameters := make(map[string]string, len(c.Params))
		for _, parameter := range c.Params {
			pathParameters[parameter.Key] = parameter.Value
		}
		// Security is cleared because authorizeRequest has checked it, and the validator would buffer uploads to do so.
		operation := *route.Operation
		operation.Security = openapi3.NewSecurityRequirements()
		unsecuredRoute := *route
		unsecuredRoute.Operation = &operation

		options := &openapi3filter.Options{ExcludeRequestBody: isUpload(route), SkipSettingDefaults: true}
		options.WithCustomSchemaErrorFunc(describeSchemaError)
		err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
			Request: c.Request, PathParams: pathParameters, Route: &unsecuredRoute, Options: options,
		})
		if err != nil {
			abortWithRequestError(c, err)
		}
	}
}

// describeSchemaError omits the schema and the value, which the default message prints in full.
func describeSchemaError(err *openapi3.SchemaError) string {
	return fmt.Sprintf("/%s: %s", strings.Join(err.JSONPointer(), "/"), err.Reason)
}
