package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (c *client) getPullStatus() int {
	return c.send(http.MethodGet, "/sync/pull", nil).status
}

func TestEveryPrivateRouteRefusesAMissingToken(t *testing.T) {
	client := startServer(t).newClient()
	contract, err := loadContract()
	require.NoError(t, err)

	checkedCount := 0
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security == nil {
				checkedCount++
				assert.Equal(t, "unauthorized", client.send(method, strings.Replace(path, "{hash}", "0", 1), nil).errorCode, path)
			}
		}
	}
	assert.Equal(t, 5, checkedCount)
}

func TestAlteredTokenIsRefused(t *testing.T) {
	server := startServer(t)
	alice, bob := server.signIn(aliceEmail), server.signIn(bobEmail)
	aliceParts, bobParts := strings.Split(alice.token, "."), strings.Split(bob.token, ".")
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(alice.token, claims)
	require.NoError(t, err)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	otherKey, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another key"))
	require.NoError(t, err)

	for name, token := range map[string]string{
		"another user's claims": aliceParts[0] + "." + bobParts[1] + "." + aliceParts[2],
		"truncated signature":   alice.token[:len(alice.token)-1],
		"no signature":          unsigned,
		"another key":           otherKey,
	} {
		alice.token = token
		assert.Equal(t, http.StatusUnauthorized, alice.getPullStatus(), name)
	}
}

func TestIdleSessionExpires(t *testing.T) {
	server := startServer(t)
	alice := server.signIn(aliceEmail)

	server.clock.SetOffset(90 * day)

	assert.Equal(t, http.StatusUnauthorized, alice.getPullStatus())
}

func TestActiveSessionStaysSignedIn(t *testing.T) {
	server := startServer(t)
	alice := server.signIn(aliceEmail)

	for offset := 80 * day; offset < 1000*day; offset += 80 * day {
		server.runCleanupAt(offset)
		require.Equal(t, http.StatusOK, alice.getPullStatus())
	}
}

func TestExpiredTokenIsRefusedWhileItsSessionExists(t *testing.T) {
	server := startServer(t)
	alice := server.signIn(aliceEmail)
	require.NoError(t, server.app.DB.Exec("UPDATE sessions SET expires_at = now() + interval '20 years'").Error)

	server.clock.SetOffset(11 * 365 * day)

	assert.Equal(t, http.StatusUnauthorized, alice.getPullStatus())
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn(aliceEmail), server.signIn(aliceEmail)

	require.Equal(t, http.StatusNoContent, phone.send(http.MethodPost, "/auth/sign-out", nil).status)

	assert.Equal(t, http.StatusUnauthorized, phone.getPullStatus())
	assert.Equal(t, http.StatusOK, tablet.getPullStatus())
}

func TestCleanupRemovesExpiredCodesSessionsAndLimits(t *testing.T) {
	server := startServer(t)
	server.signIn(aliceEmail).receiveCode(bobEmail)
	tables := []string{"sign_in_codes", "sessions", "rate_limits"}

	server.runCleanupAt(0)
	for _, table := range tables {
		require.Positive(t, server.countRows(table), table)
	}
	server.runCleanupAt(91 * day)
	for _, table := range tables {
		assert.Zero(t, server.countRows(table), table)
	}
}
