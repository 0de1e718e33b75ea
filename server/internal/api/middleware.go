package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"kithbook/server/internal/auth"
)

const (
	// RequestTimeout bounds the work of one request, including the upload of its body.
	RequestTimeout = 60 * time.Second
	identityKey    = "identity"
)

// CompressResponses gzips the JSON responses of handler that exceed 1 KiB.
func CompressResponses(handler http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(
		gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false), gzhttp.ContentTypes([]string{"application/json"}))
	if err != nil {
		return nil, fmt.Errorf("configure gzip: %w", err)
	}
	return wrap(handler), nil
}

// logRequest logs the route pattern, never the URL, the client's address or a body.
func (s *Server) logRequest(c *gin.Context) {
	start := time.Now()
	c.Next()
	status := c.Writer.Status()
	attributes := []any{"method", c.Request.Method, "route", c.FullPath(), "status", status,
		"durationMs", time.Since(start).Milliseconds()}
	level := slog.LevelInfo
	if err := c.Errors.Last(); err != nil {
		level, attributes = slog.LevelError, append(attributes, "error", err.Error())
	}
	s.Logger.Log(c.Request.Context(), level, "request", attributes...)
}

// newRecovery passes Gin no writer, because Gin's own report contains the request's headers.
func (s *Server) newRecovery() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func newCORS(allowedOrigins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins:  allowedOrigins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type"},
		ExposeHeaders: []string{"Retry-After"},
		MaxAge:        time.Hour,
	})
}

func limitDuration(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), RequestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

func limitBody(maxBytes int64) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.Request.ContentLength > maxBytes {
			abortWithError(c, newBodyError(&http.MaxBytesError{Limit: maxBytes}))
			return
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	}
}

func (s *Server) requireSession(c *gin.Context) {
	identity, err := s.Auth.Authenticate(c.Request.Context(), getBearerToken(c))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Set(identityKey, identity)
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func getIdentity(c *gin.Context) auth.Identity {
	return c.MustGet(identityKey).(auth.Identity)
}
