package app_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kithbook/server/internal/dev/testenv"
)

// incorrectCode can never equal a generated code.
const incorrectCode = "0000000"

func TestSignInReturnsTheSameAccountForTheSameAddress(t *testing.T) {
	server := startServer(t)
	first, client := server.signIn(aliceEmail), server.newClient()

	var second struct{ AccountID string }
	client.decodeSuccess(client.verifyCode(" Alice@Example.com ", client.receiveCode(aliceEmail)), &second)

	assert.Equal(t, first.accountID, second.AccountID)
	assert.NotEqual(t, first.accountID, server.signIn(bobEmail).accountID)
}

func TestInvalidAddressIsRefused(t *testing.T) {
	client := startServer(t).newClient()
	for _, email := range []string{
		"", "alice", "alice@localhost", "Alice <alice@example.com>", "alice@example.com\r\nBcc: bob@example.com",
		"alice@example.com,bob@example.com", "a\x00@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		assert.Equal(t, "invalid_email", client.requestCode(email).errorCode, "%q", email)
	}
}

func TestRepliesDoNotRevealWhetherAnAccountExists(t *testing.T) {
	server := startServer(t)
	server.signIn(aliceEmail)
	client := server.newClient()

	assert.Equal(t, client.verifyCode(bobEmail, incorrectCode).body, client.verifyCode(aliceEmail, incorrectCode).body)
	assert.Equal(t, client.requestCode(bobEmail).body, client.requestCode(aliceEmail).body)
	assert.Equal(t, client.verifyCode(bobEmail, incorrectCode).body, client.verifyCode(aliceEmail, incorrectCode).body)
}

func TestUsedCodeIsRefused(t *testing.T) {
	client := startServer(t).newClient()
	code := client.receiveCode(aliceEmail)
	require.Equal(t, http.StatusOK, client.verifyCode(aliceEmail, code).status)

	assert.Equal(t, "code_incorrect", client.verifyCode(aliceEmail, code).errorCode)
}

func TestCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	client := startServer(t).newClient()
	code := client.receiveCode(aliceEmail)

	statuses := runConcurrently(10, func(int) int { return client.verifyCode(aliceEmail, code).status })

	assert.ElementsMatch(t, append(slices.Repeat([]int{http.StatusBadRequest}, 9), http.StatusOK), statuses)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	client := server.newClient()
	aliceCode, bobCode := client.receiveCode(aliceEmail), client.receiveCode(bobEmail)

	server.clock.SetOffset(9 * time.Minute)
	assert.Equal(t, http.StatusOK, client.verifyCode(aliceEmail, aliceCode).status)
	server.clock.SetOffset(10 * time.Minute)
	assert.Equal(t, "code_expired", client.verifyCode(bobEmail, bobCode).errorCode)
}

func TestCodeWorksOnTheFifthAttempt(t *testing.T) {
	client := startServer(t).newClient()
	code := client.receiveCode(aliceEmail)
	for range 4 {
		require.Equal(t, "code_incorrect", client.verifyCode(aliceEmail, incorrectCode).errorCode)
	}

	assert.Equal(t, http.StatusOK, client.verifyCode(aliceEmail, code).status)
}

func TestCodeIsRefusedAfterFiveConcurrentGuesses(t *testing.T) {
	client := startServer(t).newClient()
	code := client.receiveCode(aliceEmail)
	runConcurrently(5, func(int) response { return client.verifyCode(aliceEmail, incorrectCode) })

	assert.Equal(t, "code_attempts_exceeded", client.verifyCode(aliceEmail, code).errorCode)
}

func TestNewCodeReplacesThePreviousOne(t *testing.T) {
	client := startServer(t).newClient()
	previous, latest := client.receiveCode(aliceEmail), client.receiveCode(aliceEmail)

	assert.Equal(t, "code_incorrect", client.verifyCode(aliceEmail, previous).errorCode)
	assert.Equal(t, http.StatusOK, client.verifyCode(aliceEmail, latest).status)
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	client := startServer(t).newClient()
	aliceCode := client.receiveCode(aliceEmail)
	client.receiveCode(bobEmail)

	assert.Equal(t, "code_incorrect", client.verifyCode(bobEmail, aliceCode).errorCode)
}

func TestStoredCodeIsUselessWithoutTheSecretKey(t *testing.T) {
	server := startServer(t)
	code := server.newClient().receiveCode(aliceEmail)
	otherKey := server.startInstance(func(f *fixture) { f.settings.SecretKey = strings.Repeat("x", 32) })

	assert.Equal(t, "code_incorrect", otherKey.newClient().verifyCode(aliceEmail, code).errorCode)
}

func TestMailIsRetriedAfterARefusal(t *testing.T) {
	server := startServer(t)
	server.sink.RefuseNext(1)
	client := server.newClient()

	code := client.receiveCode(aliceEmail)

	assert.Equal(t, http.StatusOK, client.verifyCode(aliceEmail, code).status)
}

func TestMailIsNotSentWithoutTLSByDefault(t *testing.T) {
	server := startServer(t, func(f *fixture) { f.options.MailOptions = nil })

	server.newClient().requestCode(aliceEmail)

	require.Eventually(t, func() bool { return strings.Contains(server.log.String(), "STARTTLS") }, waitTimeout, pollInterval)
	assert.Empty(t, server.sink.ListCodes(aliceEmail))
}

func TestFailedMailJobLeavesNoAddressInRedis(t *testing.T) {
	server := startServer(t)
	redis := testenv.ConnectToRedis(t, server.settings.RedisURL)
	server.sink.RefuseNext(100)

	server.newClient().requestCode(aliceEmail)

	var storedTask string
	require.Eventually(t, func() bool {
		for _, key := range redis.Keys(t.Context(), "asynq:*:t:*").Val() {
			storedTask = redis.HGet(t.Context(), key, "msg").Val()
		}
		return strings.Contains(storedTask, "SMTP status 450")
	}, waitTimeout, pollInterval)
	assert.NotContains(t, storedTask, "alice")
}
