package app_test

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func trustLoopbackProxy(f *fixture) {
	f.settings.TrustedProxies = []string{"127.0.0.1"}
}

func allowOneRequestPerClient(f *fixture) {
	f.options.Limits.RequestsPerClient.Count = 1
}

func (f *fixture) newForwardedClient(clientIP string) *client {
	forwarded := f.newClient()
	forwarded.header.Set("X-Forwarded-For", clientIP)
	return forwarded
}

func TestCodeRequestsAreLimitedPerAddress(t *testing.T) {
	server := startServer(t, trustLoopbackProxy)
	for index := range 10 {
		require.Equal(t, http.StatusAccepted, server.newForwardedClient(fmt.Sprint("192.0.2.", index)).requestCode(aliceEmail).status)
	}

	actual := server.newForwardedClient("192.0.2.99").requestCode(aliceEmail)

	assert.Equal(t, "rate_limited", actual.errorCode)
	retryAfterSeconds, err := strconv.Atoi(actual.header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, 3600, retryAfterSeconds, 120)
}

func TestCodeRequestsAreLimitedPerClient(t *testing.T) {
	client := startServer(t).newClient()
	for index := range 30 {
		require.Equal(t, http.StatusAccepted, client.requestCode(fmt.Sprintf("user%d@example.com", index)).status)
	}

	assert.Equal(t, "rate_limited", client.requestCode(aliceEmail).errorCode)
}

func TestLimitEndsWithItsWindow(t *testing.T) {
	server := startServer(t, allowOneRequestPerClient)
	client := server.newClient()
	client.requestCode(aliceEmail)
	require.Equal(t, "rate_limited", client.requestCode(aliceEmail).errorCode)

	server.clock.SetOffset(time.Hour)

	assert.Equal(t, http.StatusAccepted, client.requestCode(aliceEmail).status)
}

func TestNewCodesAndClientsBuyNoFurtherGuesses(t *testing.T) {
	server := startServer(t, trustLoopbackProxy)
	for index := range 5 {
		guesser := server.newForwardedClient(fmt.Sprint("192.0.2.", index))
		guesser.receiveCode(aliceEmail)
		for range 4 {
			require.Equal(t, "code_incorrect", guesser.verifyCode(aliceEmail, incorrectCode).errorCode)
		}
	}
	client := server.newForwardedClient("192.0.2.99")

	assert.Equal(t, "rate_limited", client.verifyCode(aliceEmail, client.receiveCode(aliceEmail)).errorCode)
}

func TestFailedAttemptsAreLimitedPerClient(t *testing.T) {
	client := startServer(t).newClient()
	for index := range 30 {
		require.Equal(t, "code_incorrect", client.verifyCode(fmt.Sprintf("user%d@example.com", index), incorrectCode).errorCode)
	}

	assert.Equal(t, "rate_limited", client.verifyCode(aliceEmail, incorrectCode).errorCode)
}

func TestSuccessfulSignInIsNotAFailedAttempt(t *testing.T) {
	server := startServer(t, func(f *fixture) { f.options.Limits.FailuresPerEmail.Count = 1 })
	server.signIn(aliceEmail)

	assert.Equal(t, "code_incorrect", server.newClient().verifyCode(aliceEmail, incorrectCode).errorCode)
}

func TestForwardedHeaderIsIgnoredWithoutATrustedProxy(t *testing.T) {
	server := startServer(t, allowOneRequestPerClient)
	server.newForwardedClient("192.0.2.1").requestCode(aliceEmail)

	assert.Equal(t, "rate_limited", server.newForwardedClient("192.0.2.2").requestCode(bobEmail).errorCode)
}

func TestForwardedHeaderCountsFromATrustedProxy(t *testing.T) {
	server := startServer(t, allowOneRequestPerClient, trustLoopbackProxy)
	server.newForwardedClient("192.0.2.1").requestCode(aliceEmail)

	assert.Equal(t, http.StatusAccepted, server.newForwardedClient("192.0.2.2").requestCode(bobEmail).status)
}

func TestAddressesOfOneIPv6PrefixAreOneClient(t *testing.T) {
	server := startServer(t, allowOneRequestPerClient, trustLoopbackProxy)
	server.newForwardedClient("2001:db8::1").requestCode(aliceEmail)

	assert.Equal(t, "rate_limited", server.newForwardedClient("2001:db8::2").requestCode(bobEmail).errorCode)
}

func TestConcurrentAttemptsCannotExceedTheAddressLimit(t *testing.T) {
	server := startServer(t, trustLoopbackProxy)

	errorCodes := runConcurrently(30, func(index int) string {
		return server.newForwardedClient(fmt.Sprint("192.0.2.", index)).verifyCode(aliceEmail, incorrectCode).errorCode
	})

	expected := slices.Concat(slices.Repeat([]string{"code_incorrect"}, 20), slices.Repeat([]string{"rate_limited"}, 10))
	assert.ElementsMatch(t, expected, errorCodes)
}
