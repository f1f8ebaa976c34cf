package faults_test

import (
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/application"
	"matjjang.app/api/test/mailsink"
	"matjjang.app/api/test/serverprocess"
	"matjjang.app/api/test/tcpproxy"
	"matjjang.app/api/test/testdatabase"
	"matjjang.app/api/test/testserver"
)

const maxConnectionCount = 4

var mailedCodePattern = regexp.MustCompile(`\r\n(\d{6})\r\n`)

// deployment runs replicas of the production binary, which reach PostgreSQL and SMTP through proxies.
type deployment struct {
	// Server creates users and runs SQL directly. Its clients' requests go through balancer to the replicas.
	*testserver.Server
	t                        *testing.T
	balancer                 *loadBalancer
	settings                 serverprocess.Settings
	databaseURL, logPath     string
	databaseProxy, smtpProxy *tcpproxy.Proxy
	inbox                    <-chan mailsink.Mail
}

// newDeployment starts no replica.
func newDeployment(t *testing.T) *deployment {
	d := &deployment{t: t, balancer: &loadBalancer{}, databaseURL: testdatabase.CreateEmpty(t)}
	d.Server = testserver.NewWithDatabase(t, testdatabase.OpenURL(t, d.databaseURL), func(dependencies *application.Dependencies) {
		dependencies.JWTSecret = []byte(serverprocess.JWTSecret)
	})
	d.Clock.Advance(time.Since(testserver.StartTime))
	d.Handler = d.balancer
	d.settings = serverprocess.Settings{
		BinaryPath:     binaryPath,
		DatabaseURL:    d.startDatabaseProxy(),
		SMTPPort:       d.startSMTPProxy(),
		MediaDirectory: d.MediaDirectory,
		Environment:    []string{fmt.Sprintf("DATABASE_MAX_CONNECTIONS=%d", maxConnectionCount)},
		Log:            d.createLogFile(),
	}
	return d
}

// startDeployment is newDeployment with one replica.
func startDeployment(t *testing.T) (*deployment, *serverprocess.Process) {
	d := newDeployment(t)
	return d, d.startReplica()
}

func (d *deployment) startDatabaseProxy() (proxiedURL string) {
	target, err := pgconn.ParseConfig(d.databaseURL)
	require.NoError(d.t, err)
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	d.databaseProxy, err = tcpproxy.Start(d.t.Context(), network, address)
	require.NoError(d.t, err)
	proxyAddress := fmt.Sprintf("127.0.0.1:%d", d.databaseProxy.Port)
	return (&url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: proxyAddress, Path: target.Database}).String()
}

func (d *deployment) startSMTPProxy() (port int) {
	sink, err := mailsink.Start(d.t.Context())
	require.NoError(d.t, err)
	d.inbox = sink.Inbox
	d.smtpProxy, err = tcpproxy.Start(d.t.Context(), "tcp", fmt.Sprintf("127.0.0.1:%d", sink.Port))
	require.NoError(d.t, err)
	return d.smtpProxy.Port
}

func (d *deployment) createLogFile() *os.File {
	d.logPath = filepath.Join(d.t.TempDir(), "server.log")
	file, err := os.Create(d.logPath)
	require.NoError(d.t, err)
	d.t.Cleanup(func() {
		assert.NoError(d.t, file.Close())
		if d.t.Failed() {
			d.t.Log(d.readLog())
		}
	})
	return file
}

// readLog returns the output of every process of the deployment.
func (d *deployment) readLog() string {
	content, err := os.ReadFile(d.logPath)
	require.NoError(d.t, err)
	return string(content)
}

// startReplica starts a server and sends all later requests to it.
func (d *deployment) startReplica() *serverprocess.Process {
	replica, err := serverprocess.Start(d.t.Context(), d.settings)
	require.NoError(d.t, err)
	d.t.Cleanup(func() { _ = replica.Stop(os.Kill) })
	d.balancer.setReplicas(replica)
	return replica
}

func (d *deployment) killReplica(replica *serverprocess.Process) {
	require.ErrorContains(d.t, replica.Stop(os.Kill), "killed")
}

func (d *deployment) runSubcommand(arguments ...string) error {
	return d.settings.NewCommand(d.t.Context(), arguments...).Run()
}

// blockWrites holds every transaction at its first write to tableName, until unblock is called.
func (d *deployment) blockWrites(tableName string) (unblock func()) {
	ctx := d.t.Context()
	connection, err := pgx.Connect(ctx, d.databaseURL)
	require.NoError(d.t, err)
	_, err = connection.Exec(ctx, "BEGIN; LOCK TABLE "+tableName+" IN SHARE MODE")
	require.NoError(d.t, err)
	return func() { require.NoError(d.t, connection.Close(ctx)) }
}

func (d *deployment) waitUntilWriteIsBlocked() {
	waitUntil(d.t, "a write is blocked", func() bool {
		return testserver.QuerySQL[bool](d.Server,
			"SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation')")
	})
}

func (d *deployment) requestCode(email string) *testserver.Response {
	return d.NewGuest().Post("/auth/request-code", testserver.JSON{"email": email})
}

func (d *deployment) receiveCode(email string) string {
	d.requestCode(email).RequireSuccess()
	groups := mailedCodePattern.FindSubmatch((<-d.inbox).Content)
	require.NotNil(d.t, groups, "mail has no code")
	return string(groups[1])
}

func (d *deployment) verifyCode(email, code string) *testserver.Response {
	return d.NewGuest().Post("/auth/verify", testserver.JSON{"email": email, "code": code})
}
