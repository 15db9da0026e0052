package systemtest

import (
	"io"
	"net"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

// proxy forwards loopback connections to a target, and can cut them as an outage of the target would.
type proxy struct {
	address      string
	network      string
	refusalCount atomic.Int64

	mutex       sync.Mutex
	target      string
	connections []net.Conn
}

func startProxy(t *testing.T, network, target string) *proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	p := &proxy{address: listener.Addr().String(), network: network, target: target}
	t.Cleanup(func() {
		listener.Close()
		p.setTarget("")
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			p.forward(client)
		}
	}()
	return p
}

// setTarget closes every open connection. While target is empty, the proxy closes each new one too.
func (p *proxy) setTarget(target string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.Close()
	}
	p.target, p.connections = target, nil
}

func (p *proxy) forward(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.target == "" {
		p.refusalCount.Add(1)
		client.Close()
		return
	}
	server, err := net.Dial(p.network, p.target)
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, server)
	go copyThenClose(client, server)
	go copyThenClose(server, client)
}

func copyThenClose(destination, source net.Conn) {
	defer destination.Close()
	// An error means that one side has closed, which is passed on to the other.
	_, _ = io.Copy(destination, source)
}
