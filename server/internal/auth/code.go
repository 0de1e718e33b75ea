package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	// CodeLifetime is the time from a request until its code expires.
	CodeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	// An expired code is kept this long, to answer ErrCodeExpired instead of ErrCodeIncorrect.
	expiredCodeRetention = time.Hour
)

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	RequestID    uuid.UUID
	CodeHash     []byte
	AttemptCount int
	IsSent       bool
	ExpiresAt    time.Time
}

// RequestCode replaces the address's code and queues its mail. It never reads the users
// table, so neither its result nor its duration depends on whether an account exists.
func (s *Service) RequestCode(ctx context.Context, emailInput, clientIP string) error {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	quotas := []quota{
		{s.computeHash("requests per client", getClientKey(clientIP)), s.Limits.RequestsPerClient},
		{s.computeHash("requests per email", email), s.Limits.RequestsPerEmail},
	}
	if err := s.consumeQuotas(ctx, quotas); err != nil {
		return err
	}

	request := signInCode{Email: email, RequestID: uuid.New(), ExpiresAt: s.Now().Add(CodeLifetime)}
	previous, err := s.replaceCode(ctx, request)
	if err != nil {
		return fmt.Errorf("store the code request: %w", err)
	}
	if err := s.Queue.EnqueueSignInMail(ctx, request.RequestID); err != nil {
		// The client may have disconnected while Redis timed out.
		ctx := context.WithoutCancel(ctx)
		return errors.Join(ErrMailUnavailable, err, s.restoreCode(ctx, request, previous), s.refundQuotas(ctx, quotas))
	}
	return nil
}

// replaceCode stores request and returns the code that it replaced, or a zero value.
func (s *Service) replaceCode(ctx context.Context, request signInCode) (previous signInCode, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock keeps a code that is being consumed from being returned and then restored.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Find(&previous, "email = ?", request.Email).Error
		if err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&request).Error
	})
	return previous, err
}

// restoreCode puts previous back, with its attempt count, unless request was replaced or has a code.
func (s *Service) restoreCode(ctx context.Context, request, previous signInCode) error {
	if previous.Email == "" {
		return nil
	}
	err := s.DB.WithContext(ctx).Model(&signInCode{}).
		Where("request_id = ? AND code_hash IS NULL", request.RequestID).Select("*").Updates(previous).Error
	if err != nil {
		return fmt.Errorf("restore the previous code: %w", err)
	}
	return nil
}

// SendCode generates and mails the code of requestID, so that the code is never queued.
// It does nothing when the request was replaced, has expired or was already sent.
func (s *Service) SendCode(ctx context.Context, requestID uuid.UUID) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate a code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	db := s.DB.WithContext(ctx)
	var request signInCode
	update := db.Model(&request).Clauses(clause.Returning{}).
		Where("request_id = ? AND NOT is_sent AND expires_at > ?", requestID, s.Now()).
		Update("code_hash", s.hashCode(requestID, code))
	if update.Error != nil {
		return fmt.Errorf("store the code hash: %w", update.Error)
	}
	if update.RowsAffected == 0 {
		return nil
	}
	if err := s.Mailer.SendSignInCode(ctx, request.Email, code, CodeLifetime); err != nil {
		return err
	}
	if err := db.Model(&signInCode{}).Where("request_id = ?", requestID).Update("is_sent", true).Error; err != nil {
		return fmt.Errorf("mark the code as sent: %w", err)
	}
	return nil
}

func (s *Service) hashCode(requestID uuid.UUID, code string) []byte {
	return s.computeHash("sign-in code", requestID.String(), code)
}
