// Package api serves the HTTP routes of openapi.yaml.
package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"kithbook/server/internal/auth"
	"kithbook/server/internal/live"
	"kithbook/server/internal/photos"
	"kithbook/server/internal/records"
)

const (
	maxAuthBodyBytes = 4 << 10
	maxPushBodyBytes = 8 << 20
)

// Server holds the dependencies of the handlers.
type Server struct {
	Auth           *auth.Service
	Records        *records.Service
	Photos         *photos.Service
	Hub            *live.Hub
	PingDatabase   func(context.Context) error
	PingQueue      func(context.Context) error
	AllowedOrigins []string
	TrustedProxies []string
	Logger         *slog.Logger
	Now            func() time.Time
	// Shutdown is closed to end the WebSockets, which http.Server.Shutdown does not track.
	Shutdown <-chan struct{}

	sockets sync.WaitGroup
}

// BuildRouter returns the handler of every route.
func (s *Server) BuildRouter() (*gin.Engine, error) {
	router := gin.New()
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(s.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set TRUSTED_PROXIES: %w", err)
	}
	router.Use(s.logRequest, s.newRecovery(), setSecurityHeaders)
	if len(s.AllowedOrigins) > 0 {
		router.Use(newCORS(s.AllowedOrigins))
	}
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, &apiError{status: http.StatusNotFound, Code: "not_found", Message: "no route has this method and path"})
	})

	router.GET("/health", getHealth)
	router.GET("/ready", s.getReadiness)
	router.GET("/sync/live", s.openLiveUpdates)

	public := router.Group("", limitDuration, limitBody(maxAuthBodyBytes))
	public.POST("/auth/code", s.requestSignInCode)
	public.POST("/auth/verify", s.verifySignInCode)

	private := router.Group("", limitDuration, s.requireSession)
	private.POST("/auth/sign-out", s.signOut)
	private.DELETE("/account", s.deleteAccount)
	private.GET("/photos/:hash", s.downloadPhoto)
	private.POST("/sync/push", limitBody(maxPushBodyBytes), s.pushChanges)
	private.GET("/sync/pull", s.pullChanges)
	return router, nil
}

// WaitForSockets returns once every WebSocket has closed after Shutdown.
func (s *Server) WaitForSockets() {
	s.sockets.Wait()
}
