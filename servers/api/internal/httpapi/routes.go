package httpapi

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"matjjang.app/api/internal/httpapi/openapi"
)

// routeTable holds the operations of openapi.yaml by method and Gin path, such as "GET /visits/:id".
type routeTable map[string]*routers.Route

var loadRoutes = sync.OnceValues(buildRoutes)

func buildRoutes() (routeTable, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := routeTable{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+toGinPath.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return routes, nil
}

func (routes routeTable) getRoute(c *gin.Context) *routers.Route {
	return routes[c.Request.Method+" "+c.FullPath()]
}

func isUpload(route *routers.Route) bool {
	body := route.Operation.RequestBody
	return body != nil && body.Value.Content.Get(gin.MIMEMultipartPOSTForm) != nil
}
