// Package serverprocess runs the production binary as a child process, for fault tests and benchmarks.
package serverprocess

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"time"

	"github.com/cenkalti/backoff/v5"
)

// JWTSecret signs the tokens of every Process.
const JWTSecret = "0123456789abcdef0123456789abcdef"

// Build compiles cmd/server into outputDirectory and returns the binary's path.
func Build(ctx context.Context, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "server")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "matjjang.app/api/cmd/server").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// Settings configure a Process.
type Settings struct {
	BinaryPath     string
	DatabaseURL    string
	MediaDirectory string
	// SMTPPort is the port of a mail server on loopback.
	SMTPPort int
	// Environment holds further NAME=value settings.
	Environment []string
	Log         io.Writer
}

// NewCommand returns a subcommand of the binary, not yet started, with these settings in its environment.
func (settings Settings) NewCommand(ctx context.Context, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, settings.BinaryPath, arguments...)
	command.Stdout, command.Stderr = settings.Log, settings.Log
	command.Env = append(os.Environ(),
		"DATABASE_URL="+settings.DatabaseURL,
		"MEDIA_DIRECTORY="+settings.MediaDirectory,
		"LISTEN_HOST=127.0.0.1",
		"JWT_SECRET="+JWTSecret,
		"SMTP_HOST=127.0.0.1",
		"SMTP_PORT="+strconv.Itoa(settings.SMTPPort),
		"SMTP_FROM=hello@example.com",
		"SMTP_USERNAME=", "SMTP_PASSWORD=", "WEATHER_URL=",
	)
	command.Env = append(command.Env, settings.Environment...)
	return command
}

// Process is a running server.
type Process struct {
	BaseURL string
	command *exec.Cmd
}

// Start runs the server on a free port and waits until it is ready.
func Start(ctx context.Context, settings Settings) (*Process, error) {
	port, err := findFreePort(ctx)
	if err != nil {
		return nil, err
	}
	command := settings.NewCommand(ctx, "serve")
	command.Env = append(command.Env, "PORT="+strconv.Itoa(port))
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start server: %w", err)
	}
	process := &Process{BaseURL: fmt.Sprintf("http://127.0.0.1:%d", port), command: command}
	if err := process.WaitUntilReady(ctx); err != nil {
		return nil, errors.Join(err, process.Stop(os.Kill))
	}
	return process, nil
}

// WaitUntilReady polls /readyz for up to a minute.
func (process *Process) WaitUntilReady(ctx context.Context) error {
	_, err := backoff.Retry(ctx, func() (struct{}, error) { return struct{}{}, process.checkReadiness(ctx) },
		backoff.WithBackOff(backoff.NewConstantBackOff(50*time.Millisecond)), backoff.WithMaxElapsedTime(time.Minute))
	return err
}

func (process *Process) checkReadiness(ctx context.Context) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, process.BaseURL+"/readyz", nil)
	if err != nil {
		return err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	if response.StatusCode != http.StatusOK {
		err = fmt.Errorf("/readyz returned status %d", response.StatusCode)
	}
	return errors.Join(err, response.Body.Close())
}

// GetID returns the operating system's process id.
func (process *Process) GetID() int {
	return process.command.Process.Pid
}

// SendSignal returns without waiting for the exit.
func (process *Process) SendSignal(signal os.Signal) error {
	return process.command.Process.Signal(signal)
}

// WaitForExit returns an error unless the exit status is 0.
func (process *Process) WaitForExit() error {
	return process.command.Wait()
}

// Stop is SendSignal followed by WaitForExit.
func (process *Process) Stop(signal os.Signal) error {
	return errors.Join(process.SendSignal(signal), process.WaitForExit())
}

func findFreePort(ctx context.Context) (int, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return 0, fmt.Errorf("find a free port: %w", err)
	}
	return listener.Addr().(*net.TCPAddr).Port, listener.Close()
}
