package faults_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/tcpproxy"
	"matjjang.app/api/test/testserver"
)

const email = "diner@example.com"

func TestStalledSMTP_DoesNotBlockOtherRequests(t *testing.T) {
	t.Parallel()
	d, _ := startDeployment(t)
	sendComparison, _ := d.prepareComparison()
	d.smtpProxy.SetMode(tcpproxy.ModeStall)
	var stalledResponses []<-chan *testserver.Response
	for index := range maxConnectionCount {
		stalledResponses = append(stalledResponses, startAsync(t, func() *testserver.Response {
			return d.requestCode(fmt.Sprintf("diner%d@example.com", index))
		}))
	}
	waitUntil(t, "every mail is stalled", func() bool { return d.smtpProxy.CountConnections() == maxConnectionCount })

	sendComparison().RequireSuccess()

	for _, response := range stalledResponses {
		assert.Empty(t, response, "a stalled request ended before the comparison")
	}
}

func TestStalledSMTP_TimesOutAndAllowsImmediateRetry(t *testing.T) {
	t.Parallel()
	d, _ := startDeployment(t)
	d.smtpProxy.SetMode(tcpproxy.ModeStall)
	d.requestCode(email).AssertError(http.StatusServiceUnavailable, openapi.ErrorCodeMailUnavailable)

	d.smtpProxy.SetMode(tcpproxy.ModeForward)

	d.verifyCode(email, d.receiveCode(email)).RequireSuccess()
}
