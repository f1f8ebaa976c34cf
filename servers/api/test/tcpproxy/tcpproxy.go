// Package tcpproxy forwards loopback connections to a server, and can simulate that server's failure.
package tcpproxy

import (
	"context"
	"io"
	"net"
	"sync"
)

// Mode decides what a Proxy does with a new connection.
type Mode int

// The modes. A Proxy starts in ModeForward.
const (
	ModeForward Mode = iota
	// ModeDrop closes the connection at once.
	ModeDrop
	// ModeStall keeps the connection open and never answers.
	ModeStall
)

// Proxy listens on Port of 127.0.0.1.
type Proxy struct {
	Port                         int
	targetNetwork, targetAddress string

	mutex       sync.Mutex
	mode        Mode
	connections []net.Conn
}

// Start forwards to targetAddress until ctx is cancelled. targetNetwork is "tcp" or "unix".
func Start(ctx context.Context, targetNetwork, targetAddress string) (*Proxy, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	proxy := &Proxy{Port: listener.Addr().(*net.TCPAddr).Port, targetNetwork: targetNetwork, targetAddress: targetAddress}
	go proxy.acceptConnections(listener)
	context.AfterFunc(ctx, func() {
		_ = listener.Close()
		proxy.SetMode(ModeDrop)
	})
	return proxy, nil
}

// SetMode closes every open connection and applies mode to later ones.
func (proxy *Proxy) SetMode(mode Mode) {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	for _, connection := range proxy.connections {
		_ = connection.Close()
	}
	proxy.mode, proxy.connections = mode, nil
}

// CountConnections returns the number of connections forwarded or stalled since the last SetMode.
func (proxy *Proxy) CountConnections() int {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	return len(proxy.connections)
}

func (proxy *Proxy) acceptConnections(listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		proxy.handleConnection(client)
	}
}

func (proxy *Proxy) handleConnection(client net.Conn) {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	if proxy.mode == ModeDrop {
		_ = client.Close()
		return
	}
	proxy.connections = append(proxy.connections, client)
	if proxy.mode == ModeForward {
		go proxy.forwardConnection(client)
	}
}

// forwardConnection closes both sides when either one ends.
func (proxy *Proxy) forwardConnection(client net.Conn) {
	defer client.Close()
	target, err := net.Dial(proxy.targetNetwork, proxy.targetAddress)
	if err != nil {
		return
	}
	go func() {
		defer target.Close()
		_, _ = io.Copy(target, client)
	}()
	_, _ = io.Copy(client, target)
}
