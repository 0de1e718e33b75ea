package app_test

import (
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kithbook/server/internal/dev/devdb"
)

const previewOrigin = "https://preview.example.com"

func allowPreviewOrigin(f *fixture) {
	f.settings.AllowedOrigins = []string{previewOrigin}
}

// useFailingRedis points an instance at a Redis that answers every command with an error.
func useFailingRedis(f *fixture) {
	redis := miniredis.RunT(f.t)
	redis.SetError("ERR unavailable")
	f.settings.RedisURL = "redis://" + redis.Addr()
}

func TestRoutesAreThoseOfTheContract(t *testing.T) {
	server := startServer(t)
	contract, err := loadContract()
	require.NoError(t, err)

	var expected, actual []string
	for path, item := range contract.Paths.Map() {
		for method := range item.Operations() {
			expected = append(expected, method+" "+strings.Replace(path, "{hash}", ":hash", 1))
		}
	}
	for _, route := range server.app.Router.Routes() {
		actual = append(actual, route.Method+" "+route.Path)
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestHealthyInstanceIsReady(t *testing.T) {
	client := startServer(t).newClient()

	assert.JSONEq(t, `{"status":"ok"}`, string(client.send(http.MethodGet, "/ready", nil).body))
}

func TestInstanceWithoutItsDatabaseIsHealthyButNotReady(t *testing.T) {
	server := startServer(t)
	client := server.newClient()

	require.NoError(t, devdb.Drop(t.Context(), server.settings.DatabaseURL))

	assert.Equal(t, http.StatusOK, client.send(http.MethodGet, "/health", nil).status)
	assert.Equal(t, http.StatusServiceUnavailable, client.send(http.MethodGet, "/ready", nil).status)
}

func TestSyncWorksWhileRedisIsDown(t *testing.T) {
	redis := miniredis.RunT(t)
	server := startServer(t, func(f *fixture) { f.settings.RedisURL = "redis://" + redis.Addr() })
	alice, contact := server.signIn(aliceEmail), newContact("1", `{}`)

	redis.Close()
	alice.pushRecord(contact)

	assert.Equal(t, []envelope{contact}, alice.pullEnvelopes())
	assert.JSONEq(t, `{"status":"degraded"}`, string(alice.send(http.MethodGet, "/ready", nil).body))
}

func TestSignInIsUnavailableWithoutRedisAndUsesNoQuota(t *testing.T) {
	client := startServer(t, useFailingRedis, allowOneRequestPerClient).newClient()

	for range 2 {
		actual := client.requestCode(aliceEmail)
		assert.Equal(t, http.StatusServiceUnavailable, actual.status)
		assert.Equal(t, "unavailable", actual.errorCode)
	}
}

func TestRequestWithoutRedisKeepsThePreviousCode(t *testing.T) {
	redis := miniredis.RunT(t)
	client := startServer(t, func(f *fixture) { f.settings.RedisURL = "redis://" + redis.Addr() }).newClient()
	code := client.receiveCode(aliceEmail)

	redis.SetError("ERR unavailable")
	require.Equal(t, http.StatusServiceUnavailable, client.requestCode(aliceEmail).status)
	redis.SetError("")

	assert.Equal(t, http.StatusOK, client.verifyCode(aliceEmail, code).status)
}

func TestCleanupRunsOnItsSchedule(t *testing.T) {
	server := startServer(t, func(f *fixture) { f.options.CleanupInterval = time.Second })
	server.signIn(aliceEmail)

	server.clock.SetOffset(91 * day)

	assert.Eventually(t, func() bool { return server.countRows("sessions") == 0 }, waitTimeout, pollInterval)
}

func TestShutdownLetsARunningPushFinish(t *testing.T) {
	server := startServer(t)
	alice, original := server.signIn(aliceEmail), newContact("1", `{}`)
	alice.pushRecord(original)
	unblock := server.blockRecord("1")
	waitForPush := runInBackground(func() recordResult { return alice.pushRecord(editRecord(original, "phone", 2000, `{}`)) })
	server.waitForConnections(1, isWaitingForLock)

	go server.stop()
	require.Eventually(t, func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.baseURL, "http://"))
		return err != nil || connection.Close() != nil
	}, waitTimeout, pollInterval, "the instance must stop accepting connections")
	unblock()

	assert.Equal(t, "accepted", waitForPush().Status)
}

func TestPreflightAllowsOnlyConfiguredOrigins(t *testing.T) {
	server := startServer(t)
	getAllowedOrigin := func(instance *fixture, origin string) string {
		client := instance.newClient()
		client.header.Set("Origin", origin)
		return client.send(http.MethodOptions, "/sync/push", nil).header.Get("Access-Control-Allow-Origin")
	}
	configured := server.startInstance(allowPreviewOrigin)

	assert.Empty(t, getAllowedOrigin(server, previewOrigin))
	assert.Empty(t, getAllowedOrigin(configured, "https://other.example.com"))
	assert.Equal(t, previewOrigin, getAllowedOrigin(configured, previewOrigin))
}

func TestLogHoldsNoPersonalData(t *testing.T) {
	server := startServer(t, trustLoopbackProxy)
	server.sink.RefuseNext(1)
	alice := server.signIn(aliceEmail)
	alice.header.Set("X-Forwarded-For", "192.0.2.7")
	require.NoError(t, server.app.DB.Exec("ALTER TABLE records ADD CONSTRAINT refuse_all CHECK (false)").Error)

	push := alice.send(http.MethodPost, "/sync/push", object{"records": []envelope{newContact("1", `{"familyName":"Lovelace"}`)}})
	server.stop()

	require.Equal(t, "internal", push.errorCode)
	log := server.log.String()
	require.Contains(t, log, "job failed")
	require.Contains(t, log, "refuse_all")
	for _, secret := range []string{"alice", "192.0.2.7", "Lovelace", alice.token} {
		assert.NotContains(t, log, secret)
	}
	assert.NotRegexp(t, `[^.0-9]`+server.sink.ListCodes(aliceEmail)[0], log)
}
