package server

import (
	"context"
	"net"
)

// shutdownListener closes, when ctx ends, each connection that has sent nothing yet. Browsers and
// proxies open such connections in advance, and fasthttp's shutdown would wait for their requests.
type shutdownListener struct {
	net.Listener
	ctx context.Context
}

func (l shutdownListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if err != nil {
		return nil, err
	}
	return &trackedConnection{Conn: connection, cancelClose: context.AfterFunc(l.ctx, func() { connection.Close() })}, nil
}

type trackedConnection struct {
	net.Conn
	cancelClose func() bool
}

func (c *trackedConnection) Read(buffer []byte) (int, error) {
	defer c.cancelClose()
	return c.Conn.Read(buffer)
}

// SetLinger lets a handler end a failed stream with a TCP reset.
func (c *trackedConnection) SetLinger(seconds int) error {
	if connection, isTCP := c.Conn.(*net.TCPConn); isTCP {
		return connection.SetLinger(seconds)
	}
	return nil
}
