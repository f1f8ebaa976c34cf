// Package faults_test runs the production binary on loopback, and breaks it or what it depends on.
package faults_test

import (
	"context"
	"log"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"matjjang.app/api/test/serverprocess"
)

const (
	// waitTimeout only stops a test that would hang. No test depends on how long a step takes.
	waitTimeout  = 2 * time.Minute
	pollInterval = 50 * time.Millisecond
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "matjjang-faults-")
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(outputDirectory)
	if binaryPath, err = serverprocess.Build(context.Background(), outputDirectory); err != nil {
		log.Panic(err)
	}
	m.Run()
}

func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
	}
}

// startAsync runs operation in a goroutine, which the test waits for before its cleanup.
func startAsync[Result any](t *testing.T, operation func() Result) <-chan Result {
	result := make(chan Result, 1)
	go func() {
		defer close(result)
		result <- operation()
	}()
	t.Cleanup(func() { <-result })
	return result
}
