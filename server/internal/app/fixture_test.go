package app_test

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"

	"kithbook/server/internal/app"
	"kithbook/server/internal/config"
	"kithbook/server/internal/dev/clock"
	"kithbook/server/internal/dev/mailsink"
	"kithbook/server/internal/dev/testenv"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
	day          = 24 * time.Hour

	isWaitingForLock = "wait_event_type = 'Lock'"
	isListening      = "query LIKE 'LISTEN%' AND state = 'idle'"

	aliceEmail = "alice@example.com"
	bobEmail   = "bob@example.com"
)

func TestMain(m *testing.M) {
	gin.SetMode(gin.ReleaseMode)
	os.Exit(m.Run())
}

// fixture is a running instance, with the services that further instances can share.
type fixture struct {
	t        *testing.T
	settings config.Config
	options  app.Options
	clock    *clock.Clock
	sink     *mailsink.Sink
	log      *logBuffer

	app     *app.App
	baseURL string
	stop    func()
}

// startServer marks the test as parallel, and applies configure before the instance starts.
func startServer(t *testing.T, configure ...func(*fixture)) *fixture {
	t.Helper()
	t.Parallel()
	sink, err := mailsink.Start(t.Context(), func(string, string) {})
	require.NoError(t, err)
	t.Cleanup(func() { _ = sink.Close() })

	server := &fixture{t: t, clock: &clock.Clock{}, sink: sink, log: &logBuffer{}}
	server.settings = config.Config{
		DatabaseURL:            testenv.CreateDatabase(t),
		DatabaseMaxConnections: 4,
		RedisURL:               testenv.CreateRedis(t),
		SecretKey:              strings.Repeat("k", 32),
		PhotoDirectory:         t.TempDir(),
		SMTP:                   config.SMTP{Host: "127.0.0.1", Port: sink.Port(), From: "kithbook@example.org"},
	}
	server.options = app.DefaultOptions(slog.New(slog.NewJSONHandler(server.log, &slog.HandlerOptions{Level: slog.LevelDebug})))
	server.options.Now = server.clock.Now
	server.options.MailOptions = []mail.Option{mail.WithTLSPolicy(mail.NoTLS)}
	return server.startInstance(configure...)
}

// startInstance starts another instance with the same settings, changed by configure.
func (f *fixture) startInstance(configure ...func(*fixture)) *fixture {
	t, instance := f.t, *f
	for _, apply := range configure {
		apply(&instance)
	}
	var err error
	instance.app, err = app.New(t.Context(), instance.settings, instance.options)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	instance.baseURL = "http://" + listener.Addr().String()

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- instance.app.Serve(ctx, listener) }()
	instance.stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-result)
	})
	t.Cleanup(func() {
		instance.stop()
		assert.NoError(t, instance.app.Close())
	})
	return &instance
}

func useS3(f *fixture) {
	f.settings.S3 = testenv.CreateBucket(f.t)
}

func (f *fixture) countRows(table string) (count int64) {
	require.NoError(f.t, f.app.DB.Table(table).Count(&count).Error)
	return count
}

func (f *fixture) runCleanupAt(clockOffset time.Duration) {
	f.clock.SetOffset(clockOffset)
	require.NoError(f.t, f.app.RunCleanup(f.t.Context()))
}

// waitForConnections waits until count connections match a condition on pg_stat_activity.
func (f *fixture) waitForConnections(count int64, condition string) {
	require.Eventually(f.t, func() bool {
		var actual int64
		err := f.app.DB.Table("pg_stat_activity").Where("datname = current_database()").Where(condition).Count(&actual).Error
		return err == nil && actual == count
	}, waitTimeout, pollInterval)
}

// blockRecord locks a record's row, so that a push of it stalls in mid-transaction.
func (f *fixture) blockRecord(id string) (unblock func()) {
	tx := f.app.DB.Begin()
	unblock = func() { tx.Rollback() }
	f.t.Cleanup(unblock)
	require.NoError(f.t, tx.Exec("SELECT FROM records WHERE id = ? FOR UPDATE", id).Error)
	return unblock
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (l *logBuffer) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(data)
}

func (l *logBuffer) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.String()
}
