package api

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const readinessTimeout = 2 * time.Second

func getHealth(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"status": "ok"})
}

// getReadiness stays successful without Redis, because sync does not need it.
func (s *Server) getReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := s.PingDatabase(ctx); err != nil {
		abortWithError(c, errors.Join(errUnavailable, err))
		return
	}
	status := "ok"
	if s.PingQueue(ctx) != nil {
		status = "degraded"
	}
	c.JSON(http.StatusOK, gin.H{"status": status})
}
