package app_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const closeUnauthorized = 4401

// dialSocket returns the handshake's status, and a socket when that is 101.
func (f *fixture) dialSocket(query string, header http.Header) (*websocket.Conn, int) {
	socket, handshake, err := websocket.DefaultDialer.Dial(strings.Replace(f.baseURL, "http", "ws", 1)+"/sync/live"+query, header)
	require.NotNil(f.t, handshake, err)
	require.NoError(f.t, handshake.Body.Close())
	if socket != nil {
		f.t.Cleanup(func() { _ = socket.Close() })
		require.NoError(f.t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	}
	return socket, handshake.StatusCode
}

// openSocket waits for instanceCount listeners first, since each announces its own start.
func (c *client) openSocket(instanceCount int64) *websocket.Conn {
	c.server.waitForConnections(instanceCount, isListening)
	socket, _ := c.server.dialSocket("", http.Header{"Authorization": {"Bearer " + c.token}})
	require.Equal(c.server.t, "ready", readEvent(c.server.t, socket))
	return socket
}

func readEvent(t *testing.T, socket *websocket.Conn) string {
	t.Helper()
	var event object
	require.NoError(t, socket.ReadJSON(&event))
	contract, err := loadContract()
	require.NoError(t, err)
	require.NoError(t, contract.Components.Schemas["LiveEvent"].Value.VisitJSON(event))
	return event["type"].(string)
}

func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	t.Helper()
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func TestPushToOneInstanceNotifiesASocketOnAnother(t *testing.T) {
	server := startServer(t)
	alice := server.signIn(aliceEmail)
	socket := alice.connectTo(server.startInstance()).openSocket(2)

	alice.pushRecord(newContact("1", `{}`))

	assert.Equal(t, "changed", readEvent(t, socket))
}

func TestSocketHearsNeitherOtherUsersNorRepeatedPushes(t *testing.T) {
	server := startServer(t)
	alice, contact := server.signIn(aliceEmail), newContact("1", `{}`)
	socket := alice.openSocket(1)
	alice.pushRecord(contact)
	require.Equal(t, "changed", readEvent(t, socket))

	alice.pushRecord(contact)
	server.signIn(bobEmail).pushRecord(contact)

	require.NoError(t, socket.SetReadDeadline(time.Now().Add(500*time.Millisecond)))
	_, _, err := socket.ReadMessage()
	assert.ErrorContains(t, err, "timeout")
}

func TestSocketAcceptsTheTokenInItsFirstMessage(t *testing.T) {
	server := startServer(t)
	socket, _ := server.dialSocket("", nil)

	require.NoError(t, socket.WriteJSON(object{"type": "authenticate", "token": server.signIn(aliceEmail).token}))

	assert.Equal(t, "ready", readEvent(t, socket))
}

func TestSocketIgnoresATokenInTheURL(t *testing.T) {
	server := startServer(t)
	socket, _ := server.dialSocket("?token="+server.signIn(aliceEmail).token, nil)

	require.NoError(t, socket.WriteJSON(object{"type": "authenticate", "token": "invalid"}))

	assert.Equal(t, closeUnauthorized, readCloseCode(t, socket))
}

func TestSocketRefusesAnInvalidHeaderToken(t *testing.T) {
	_, status := startServer(t).dialSocket("", http.Header{"Authorization": {"Bearer invalid"}})

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestRevokedSocketIsClosedInsteadOfNotified(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn(aliceEmail), server.signIn(aliceEmail)
	socket := phone.openSocket(1)

	phone.send(http.MethodPost, "/auth/sign-out", nil)
	tablet.pushRecord(newContact("1", `{}`))

	assert.Equal(t, closeUnauthorized, readCloseCode(t, socket))
}

func TestSocketAcceptsOnlyItsOwnAndConfiguredOrigins(t *testing.T) {
	server := startServer(t, allowPreviewOrigin)
	for origin, expected := range map[string]int{
		server.baseURL:              http.StatusSwitchingProtocols,
		previewOrigin:               http.StatusSwitchingProtocols,
		"https://other.example.com": http.StatusForbidden,
	} {
		_, actual := server.dialSocket("", http.Header{"Origin": {origin}})
		assert.Equal(t, expected, actual, origin)
	}
}

func TestSocketRefusesOtherOriginsByDefault(t *testing.T) {
	_, status := startServer(t).dialSocket("", http.Header{"Origin": {previewOrigin}})

	assert.Equal(t, http.StatusForbidden, status)
}

func TestSocketIsNotifiedAfterTheListenerReconnects(t *testing.T) {
	server := startServer(t)
	socket := server.signIn(aliceEmail).openSocket(1)

	require.NoError(t, server.app.DB.Exec(
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND "+isListening).Error)

	assert.Equal(t, "changed", readEvent(t, socket))
}

func TestShutdownClosesSockets(t *testing.T) {
	server := startServer(t)
	socket := server.signIn(aliceEmail).openSocket(1)

	server.stop()

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, socket))
}
