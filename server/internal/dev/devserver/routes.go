package devserver

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"kithbook/server/internal/auth"
	"kithbook/server/internal/dev/clock"
	"kithbook/server/internal/dev/devdb"
	"kithbook/server/internal/dev/mailsink"
)

const (
	mailTimeout      = 10 * time.Second
	mailPollInterval = 20 * time.Millisecond
)

type routes struct {
	db          *gorm.DB
	databaseURL string
	sink        *mailsink.Sink
	clock       *clock.Clock
	// backups maps a backup id to its *devdb.Backup.
	backups sync.Map
}

func (r *routes) register(router *gin.Engine) {
	router.GET("/dev/mail", r.getLatestCode)
	router.POST("/dev/clock", r.setClockOffset)
	router.POST("/dev/backups", r.createBackup)
	router.POST("/dev/backups/:id/restore", r.restoreBackup)
}

func sendError(c *gin.Context, status int, code, message string) {
	c.JSON(status, gin.H{"code": code, "message": message})
}

// getLatestCode waits for a queued mail, so it never returns a code that has been replaced.
func (r *routes) getLatestCode(c *gin.Context) {
	email, err := auth.NormalizeEmail(c.Query("email"))
	if err != nil {
		sendError(c, http.StatusBadRequest, "invalid_email", err.Error())
		return
	}
	if err := r.waitForMail(c.Request.Context(), email); err != nil {
		sendError(c, http.StatusServiceUnavailable, "unavailable", err.Error())
		return
	}
	codes := r.sink.ListCodes(email)
	if len(codes) == 0 {
		sendError(c, http.StatusNotFound, "not_found", "no code was sent to email")
		return
	}
	c.JSON(http.StatusOK, gin.H{"email": email, "code": codes[len(codes)-1]})
}

func (r *routes) waitForMail(ctx context.Context, email string) error {
	ctx, cancel := context.WithTimeout(ctx, mailTimeout)
	defer cancel()
	for {
		var queuedCount int64
		err := r.db.WithContext(ctx).Table("sign_in_codes").
			Where("email = ? AND NOT is_sent AND expires_at > ?", email, r.clock.Now()).Count(&queuedCount).Error
		if err != nil || queuedCount == 0 {
			return err
		}
		time.Sleep(mailPollInterval)
	}
}

func (r *routes) setClockOffset(c *gin.Context) {
	var request struct {
		OffsetMs *int64 `json:"offsetMs" binding:"required"`
	}
	if err := c.ShouldBindJSON(&request); err != nil {
		sendError(c, http.StatusBadRequest, "invalid_request", "offsetMs must be an integer")
		return
	}
	r.clock.SetOffset(time.Duration(*request.OffsetMs) * time.Millisecond)
	c.JSON(http.StatusOK, gin.H{"serverTime": r.clock.Now().UnixMilli()})
}

func (r *routes) createBackup(c *gin.Context) {
	var request struct {
		AccountID uuid.UUID `json:"accountId"`
	}
	if err := c.ShouldBindJSON(&request); err != nil {
		sendError(c, http.StatusBadRequest, "invalid_request", "accountId must be a UUID")
		return
	}
	backup, err := devdb.BackUpUser(c.Request.Context(), r.databaseURL, request.AccountID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		sendError(c, http.StatusNotFound, "not_found", "no account has accountId")
	case err != nil:
		sendError(c, http.StatusInternalServerError, "internal", err.Error())
	default:
		backupID := uuid.NewString()
		r.backups.Store(backupID, backup)
		c.JSON(http.StatusCreated, gin.H{"backupId": backupID})
	}
}

func (r *routes) restoreBackup(c *gin.Context) {
	backup, isFound := r.backups.Load(c.Param("id"))
	if !isFound {
		sendError(c, http.StatusNotFound, "not_found", "no backup has this id")
		return
	}
	if err := backup.(*devdb.Backup).Restore(c.Request.Context(), r.databaseURL); err != nil {
		sendError(c, http.StatusInternalServerError, "internal", err.Error())
		return
	}
	c.Status(http.StatusNoContent)
}
