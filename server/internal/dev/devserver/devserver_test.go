package devserver_test

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kithbook/server/internal/dev/devserver"
	"kithbook/server/internal/dev/testenv"
)

func TestMain(m *testing.M) {
	gin.SetMode(gin.ReleaseMode)
	os.Exit(m.Run())
}

type runningServer struct {
	t              *testing.T
	baseURL, token string
	stop           func()
}

func startServer(t *testing.T, databaseURL string, isThrowaway bool) *runningServer {
	t.Helper()
	environment := map[string]string{"DATABASE_URL": databaseURL, "LISTEN_ADDRESS": "127.0.0.1:0", "PHOTO_DIRECTORY": t.TempDir()}
	reader, writer := io.Pipe()
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	group.Go(func() {
		assert.NoError(t, devserver.Run(ctx, devserver.Options{Environment: environment, IsThrowaway: isThrowaway, Output: writer}))
		assert.NoError(t, writer.Close())
	})
	stop := func() {
		cancel()
		group.Wait()
	}
	t.Cleanup(stop)

	line, err := bufio.NewReader(reader).ReadString('\n')
	require.NoError(t, err)
	group.Go(func() { _, _ = io.Copy(io.Discard, reader) })
	return &runningServer{t: t, baseURL: strings.TrimSpace(strings.TrimPrefix(line, devserver.ListeningPrefix)), stop: stop}
}

// send returns the JSON body, with the HTTP status under "httpStatus".
func (s *runningServer) send(method, path, body string) map[string]any {
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.baseURL+path, strings.NewReader(body))
	require.NoError(s.t, err)
	request.Header.Set("Authorization", "Bearer "+s.token)
	response, err := http.DefaultClient.Do(request)
	require.NoError(s.t, err)
	defer func() { _ = response.Body.Close() }()
	reply := map[string]any{"httpStatus": response.StatusCode}
	if response.StatusCode != http.StatusNoContent {
		require.NoError(s.t, json.NewDecoder(response.Body).Decode(&reply))
	}
	return reply
}

func (s *runningServer) signIn() (accountID string) {
	s.send(http.MethodPost, "/auth/code", `{"email":"alice@example.com"}`)
	code := s.send(http.MethodGet, "/dev/mail?email=alice@example.com", "")["code"]
	session := s.send(http.MethodPost, "/auth/verify", fmt.Sprintf(`{"email":"alice@example.com","code":%q}`, code))
	require.Equal(s.t, http.StatusOK, session["httpStatus"])
	s.token = session["token"].(string)
	return session["accountId"].(string)
}

func TestMissingDatabaseIsCreatedAndKept(t *testing.T) {
	databaseURL := testenv.ReserveDatabaseURL(t)
	first := startServer(t, databaseURL, false)
	expected := first.signIn()
	first.stop()

	assert.Equal(t, expected, startServer(t, databaseURL, false).signIn())
}

func TestThrowawayRunStartsEmptyAndRemovesItsPhotoDirectory(t *testing.T) {
	databaseURL, temporaryDirectory := testenv.ReserveDatabaseURL(t), t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)
	first, second := startServer(t, databaseURL, true), startServer(t, databaseURL, true)

	assert.NotEqual(t, first.signIn(), second.signIn())
	first.stop()
	second.stop()
	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestMailRouteWaitsForTheNewestCode(t *testing.T) {
	server := startServer(t, testenv.ReserveDatabaseURL(t), false)

	expected := server.signIn()

	assert.Equal(t, expected, server.signIn())
}

func TestClockRouteShiftsTheServerTime(t *testing.T) {
	server := startServer(t, testenv.ReserveDatabaseURL(t), false)
	server.signIn()

	server.send(http.MethodPost, "/dev/clock", `{"offsetMs":86400000}`)

	assert.InDelta(t, time.Now().Add(24*time.Hour).UnixMilli(), server.send(http.MethodGet, "/sync/pull", "")["serverTime"], 60_000)
}

func TestRestoreRouteForgetsLaterTags(t *testing.T) {
	server := startServer(t, testenv.ReserveDatabaseURL(t), false)
	backup := server.send(http.MethodPost, "/dev/backups", fmt.Sprintf(`{"accountId":%q}`, server.signIn()))
	push := server.send(http.MethodPost, "/sync/push",
		`{"records":[{"type":"contact","id":"1","updatedAt":1,"deviceId":"a","versions":{"a":1},"payload":{}}]}`)

	server.send(http.MethodPost, "/dev/backups/"+backup["backupId"].(string)+"/restore", "")

	assert.Equal(t, http.StatusGone, server.send(http.MethodGet, "/sync/pull?since="+push["latestTag"].(string), "")["httpStatus"])
}

func TestDatabaseProblemsSayWhatToDo(t *testing.T) {
	unknownRoleURL, err := url.Parse(testenv.ReserveDatabaseURL(t))
	require.NoError(t, err)
	unknownRoleURL.User = url.User("kithbook_unknown_role")

	for databaseURL, expected := range map[string]string{
		"":                                   "set DATABASE_URL",
		"postgres:///db?host=" + t.TempDir(): "PostgreSQL is unreachable",
		unknownRoleURL.String():              "refused the login",
	} {
		err := devserver.Run(t.Context(), devserver.Options{Environment: map[string]string{"DATABASE_URL": databaseURL}, Output: io.Discard})
		assert.ErrorContains(t, err, expected)
	}
}
