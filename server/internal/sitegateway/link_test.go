package sitegateway_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/sitegateway/devicetest"
)

const (
	snapshotPath = "/gateway/snapshot"
	eventsPath   = "/gateway/events"
	claimPath    = "/gateway/unlock-commands/claim"
)

// serverLink is the network between a gateway and the server, which tests can break.
type serverLink struct {
	t      *testing.T
	app    *fiber.App
	url    string
	isDown atomic.Bool

	mutex         sync.Mutex
	requestCounts map[string]int
	interceptors  map[string]http.HandlerFunc
}

func startServerLink(t *testing.T, app *fiber.App) *serverLink {
	link := &serverLink{t: t, app: app, requestCounts: map[string]int{}, interceptors: map[string]http.HandlerFunc{}}
	server := httptest.NewServer(link)
	t.Cleanup(server.Close)
	link.url = server.URL
	return link
}

func (l *serverLink) ServeHTTP(response http.ResponseWriter, request *http.Request) {
	if l.isDown.Load() {
		panic(http.ErrAbortHandler)
	}
	l.mutex.Lock()
	l.requestCounts[request.URL.Path]++
	handler := l.interceptors[request.URL.Path]
	l.mutex.Unlock()
	if handler == nil {
		handler = l.forwardRequest
	}
	handler(response, request)
}

func (l *serverLink) forwardRequest(response http.ResponseWriter, request *http.Request) {
	const noTimeout = -1
	reply, err := l.app.Test(request, noTimeout)
	if err != nil {
		panic(http.ErrAbortHandler)
	}
	defer reply.Body.Close()
	response.WriteHeader(reply.StatusCode)
	_, _ = io.Copy(response, reply.Body)
}

func (l *serverLink) interceptRequests(path string, handler http.HandlerFunc) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.interceptors[path] = handler
}

// dropNextResponse lets the server handle the next request to path, and loses its answer.
func (l *serverLink) dropNextResponse(path string) {
	l.interceptRequests(path, func(_ http.ResponseWriter, request *http.Request) {
		l.interceptRequests(path, nil)
		l.forwardRequest(httptest.NewRecorder(), request)
		panic(http.ErrAbortHandler)
	})
}

func (l *serverLink) countRequests(path string) int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.requestCounts[path]
}

// waitForRequests returns once the gateway has sent a new request to path and handled its answer.
func (l *serverLink) waitForRequests(path string) {
	expectedCount := l.countRequests(path) + 2
	devicetest.WaitUntil(l.t, func() bool { return l.countRequests(path) >= expectedCount })
}
