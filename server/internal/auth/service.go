// Package auth implements sign-in by emailed code, sessions and account deletion.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The errors that a client can cause or act on.
var (
	ErrInvalidEmail         = errors.New("email must be an address of at most 254 characters")
	ErrCodeIncorrect        = errors.New("code is incorrect")
	ErrCodeExpired          = errors.New("code has expired; request a new one")
	ErrCodeAttemptsExceeded = errors.New("code has had too many incorrect attempts; request a new one")
	ErrUnauthorized         = errors.New("the session token is missing, invalid, expired or revoked")
	ErrMailUnavailable      = errors.New("sign-in is unavailable because the mail queue cannot be reached")
)

// MailQueue schedules a call of Service.SendCode.
type MailQueue interface {
	EnqueueSignInMail(ctx context.Context, requestID uuid.UUID) error
}

// Mailer delivers a sign-in code.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string, lifetime time.Duration) error
}

// Service owns the users, sessions, sign_in_codes and rate_limits tables.
type Service struct {
	DB        *gorm.DB
	SecretKey []byte
	Limits    Limits
	Queue     MailQueue
	Mailer    Mailer
	Now       func() time.Time
}

// computeHash returns an HMAC of values. purpose separates the uses of SecretKey.
func (s *Service) computeHash(purpose string, values ...string) []byte {
	mac := hmac.New(sha256.New, s.SecretKey)
	mac.Write([]byte(purpose))
	for _, value := range values {
		mac.Write([]byte("\x00" + value))
	}
	return mac.Sum(nil)
}

// DeleteExpired removes expired codes, sessions and rate limit windows.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	err := errors.Join(
		db.Delete(&signInCode{}, "expires_at < ?", now.Add(-expiredCodeRetention)).Error,
		db.Delete(&session{}, "expires_at < ?", now).Error,
		db.Exec("DELETE FROM rate_limits WHERE expires_at < ?", now).Error,
	)
	if err != nil {
		return fmt.Errorf("delete expired rows: %w", err)
	}
	return nil
}
