package servertest

import (
	"context"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"

	"lintel/server/dev/devdb"
)

const (
	maxPoolConnections = 8
	// connectionsPerDatabase covers a server's two pools, two listeners and testDatabase.connection.
	connectionsPerDatabase = 2*maxPoolConnections + 3
	// reservedConnections covers the lock connection of each test process, and other clients.
	reservedConnections = 24
	acquireRetryDelay   = 50 * time.Millisecond
)

var databases = databasePool{testNamesByDatabase: map[*testDatabase]string{}}

// databasePool holds the databases of this process. `go test` runs a process for each package, so
// advisory locks share out as many databases as PostgreSQL's max_connections can serve.
type databasePool struct {
	mutex     sync.Mutex
	serverURL *url.URL
	// lockConnection holds its advisory locks until the process exits.
	lockConnection *pgx.Conn
	// unlockedNames are the databases that this process has not locked.
	unlockedNames []string
	// testNamesByDatabase has "" for a database that no test is using.
	testNamesByDatabase map[*testDatabase]string
}

// acquire waits for a database that no other test is using, and releases it when t ends.
func (p *databasePool) acquire(t testing.TB) *testDatabase {
	t.Helper()
	for {
		acquired, err := p.tryAcquire(t.Context(), t.Name())
		if err != nil {
			t.Fatal(err)
		}
		if acquired != nil {
			t.Cleanup(func() { p.release(acquired) })
			return acquired
		}
		time.Sleep(acquireRetryDelay)
	}
}

// tryAcquire returns nil when every database is in use.
func (p *databasePool) tryAcquire(ctx context.Context, testName string) (acquired *testDatabase, err error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for candidate, holderName := range p.testNamesByDatabase {
		if holderName == "" {
			acquired = candidate
		} else if strings.HasPrefix(testName+"/", holderName+"/") {
			// Tests that wait for a second database could deadlock.
			return nil, fmt.Errorf("test=%s already has a server: call its CreateOrganisation", holderName)
		}
	}
	if acquired == nil {
		if acquired, err = p.tryLockDatabase(ctx); acquired == nil {
			return nil, err
		}
	}
	p.testNamesByDatabase[acquired] = testName
	return acquired, nil
}

func (p *databasePool) release(released *testDatabase) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.testNamesByDatabase[released] = ""
}

// tryLockDatabase returns nil when other processes hold all of unlockedNames.
func (p *databasePool) tryLockDatabase(ctx context.Context) (*testDatabase, error) {
	if p.lockConnection == nil {
		if err := p.connect(ctx); err != nil {
			return nil, err
		}
	}
	for index, name := range p.unlockedNames {
		var isLocked bool
		if err := p.lockConnection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext($1))", name).Scan(&isLocked); err != nil {
			return nil, fmt.Errorf("lock database=%s: %w", name, err)
		}
		if isLocked {
			p.unlockedNames = slices.Delete(p.unlockedNames, index, index+1)
			return &testDatabase{name: name, serverURL: p.serverURL}, nil
		}
	}
	return nil, nil
}

func (p *databasePool) connect(ctx context.Context) (err error) {
	if p.serverURL, err = devdb.GetURL(); err != nil {
		return err
	}
	connection, err := devdb.ConnectToServer(ctx, p.serverURL)
	if err != nil {
		return err
	}
	var maxConnections int
	if err := connection.QueryRow(ctx, "SELECT current_setting('max_connections')::integer").Scan(&maxConnections); err != nil {
		return fmt.Errorf("read max_connections: %w", err)
	}
	for index := range max(1, (maxConnections-reservedConnections)/connectionsPerDatabase) {
		p.unlockedNames = append(p.unlockedNames, fmt.Sprint("lintel_test_", index+1))
	}
	p.lockConnection = connection
	return nil
}
