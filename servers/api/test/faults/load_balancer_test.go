package faults_test

import (
	"net/http"
	"net/http/httputil"
	"strings"
	"sync"

	"matjjang.app/api/test/serverprocess"
)

// loadBalancer sends each request to the next replica in turn, and answers 502 if that replica does not.
type loadBalancer struct {
	mutex        sync.Mutex
	replicas     []*serverprocess.Process
	requestCount int
}

func (balancer *loadBalancer) setReplicas(replicas ...*serverprocess.Process) {
	balancer.mutex.Lock()
	defer balancer.mutex.Unlock()
	balancer.replicas = replicas
}

func (balancer *loadBalancer) selectReplica() *serverprocess.Process {
	balancer.mutex.Lock()
	defer balancer.mutex.Unlock()
	balancer.requestCount++
	return balancer.replicas[balancer.requestCount%len(balancer.replicas)]
}

func (balancer *loadBalancer) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	proxy := httputil.ReverseProxy{
		Rewrite: func(proxied *httputil.ProxyRequest) {
			proxied.Out.URL.Scheme, proxied.Out.URL.Host, _ = strings.Cut(balancer.selectReplica().BaseURL, "://")
		},
		ErrorHandler: func(writer http.ResponseWriter, _ *http.Request, _ error) {
			writer.Header().Set("Content-Type", "application/json")
			writer.WriteHeader(http.StatusBadGateway)
			_, _ = writer.Write([]byte(`{"code": "unavailable", "message": "replica did not answer"}`))
		},
	}
	proxy.ServeHTTP(writer, request)
}
