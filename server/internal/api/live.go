package api

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"kithbook/server/internal/auth"
)

const (
	closeUnauthorized     = 4401
	authenticationTimeout = 10 * time.Second
	socketWriteTimeout    = 10 * time.Second
	socketPingInterval    = 30 * time.Second
	socketPongTimeout     = 2*socketPingInterval + socketWriteTimeout
	maxSocketMessageBytes = 4 << 10
)

var errShuttingDown = errors.New("the server is shutting down")

func (s *Server) openLiveUpdates(c *gin.Context) {
	s.sockets.Add(1)
	defer s.sockets.Done()

	ctx, token := c.Request.Context(), getBearerToken(c)
	if token != "" {
		if _, err := s.Auth.Authenticate(ctx, token); err != nil {
			abortWithError(c, err)
			return
		}
	}
	upgrader := websocket.Upgrader{
		CheckOrigin: s.isOriginAllowed,
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
			response := &apiError{status: status, Code: "invalid_request", Message: reason.Error()}
			if status == http.StatusForbidden {
				response.Code = "forbidden"
			}
			abortWithError(c, response)
		},
	}
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer func() { _ = socket.Close() }()
	socket.SetReadLimit(maxSocketMessageBytes)

	if token == "" {
		token = readToken(socket)
	}
	closeCode := websocket.CloseTryAgainLater
	if err := s.streamChanges(ctx, socket, token); errors.Is(err, auth.ErrUnauthorized) {
		closeCode = closeUnauthorized
	} else if errors.Is(err, errShuttingDown) {
		closeCode = websocket.CloseGoingAway
	}
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout))
}

// isOriginAllowed accepts the server's own origin, which React Native sends.
func (s *Server) isOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	return origin == "" || origin == "http://"+request.Host || origin == "https://"+request.Host ||
		slices.Contains(s.AllowedOrigins, origin)
}

// readToken returns the token of a LiveAuthentication message, or "".
func readToken(socket *websocket.Conn) string {
	var message struct {
		Type  string `json:"type"`
		Token string `json:"token"`
	}
	_ = socket.SetReadDeadline(time.Now().Add(authenticationTimeout))
	if socket.ReadJSON(&message) != nil || message.Type != "authenticate" {
		return ""
	}
	return message.Token
}

// streamChanges checks token again before each event and ping, so revocation ends the stream.
func (s *Server) streamChanges(ctx context.Context, socket *websocket.Conn, token string) error {
	identity, err := s.Auth.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	changes, unsubscribe := s.Hub.Subscribe(identity.UserID)
	defer unsubscribe()
	readErrors := make(chan error, 1)
	go func() { readErrors <- discardMessages(socket) }()
	pings := time.NewTicker(socketPingInterval)
	defer pings.Stop()

	err = sendEvent(socket, "ready")
	for err == nil {
		select {
		case <-s.Shutdown:
			err = errShuttingDown
		case err = <-readErrors:
		case <-changes:
			if _, err = s.Auth.Authenticate(ctx, token); err == nil {
				err = sendEvent(socket, "changed")
			}
		case <-pings.C:
			if _, err = s.Auth.Authenticate(ctx, token); err == nil {
				err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
			}
		}
	}
	return err
}

func sendEvent(socket *websocket.Conn, eventType string) error {
	_ = socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout))
	return socket.WriteJSON(gin.H{"type": eventType})
}

// discardMessages reads until the peer closes or stops answering pings.
func discardMessages(socket *websocket.Conn) error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
	return err
}
