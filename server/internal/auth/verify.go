package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// SignIn is the result of a correct code.
type SignIn struct {
	Token  string
	UserID uuid.UUID
	Email  string
}

// VerifyCode consumes the address's code and opens a session, creating the account if needed.
func (s *Service) VerifyCode(ctx context.Context, emailInput, code, clientIP string) (SignIn, error) {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return SignIn{}, err
	}
	// Each attempt counts as a failure until it succeeds, so concurrent guesses cannot
	// exceed the limit.
	quotas := []quota{
		{s.computeHash("failures per client", getClientKey(clientIP)), s.Limits.FailuresPerClient},
		{s.computeHash("failures per email", email), s.Limits.FailuresPerEmail},
	}
	if err := s.consumeQuotas(ctx, quotas); err != nil {
		return SignIn{}, err
	}
	if err := s.consumeCode(ctx, email, code); err != nil {
		return SignIn{}, err
	}
	if err := s.refundQuotas(ctx, quotas); err != nil {
		return SignIn{}, err
	}
	return s.openSession(ctx, email)
}

// consumeCode deletes a correct code under a row lock, and counts an incorrect one.
func (s *Service) consumeCode(ctx context.Context, email, code string) error {
	// refusal is not returned from the transaction, which must commit the attempt count.
	var refusal error
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var stored signInCode
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&stored, "email = ?", email).Error
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound):
			refusal = ErrCodeIncorrect
		case err != nil:
			return err
		case !s.Now().Before(stored.ExpiresAt):
			refusal = ErrCodeExpired
		case stored.AttemptCount >= maxCodeAttempts:
			refusal = ErrCodeAttemptsExceeded
		case hmac.Equal(stored.CodeHash, s.hashCode(stored.RequestID, code)):
			return tx.Delete(&stored).Error
		default:
			refusal = ErrCodeIncorrect
			if stored.AttemptCount+1 == maxCodeAttempts {
				refusal = ErrCodeAttemptsExceeded
			}
			return tx.Model(&stored).Update("attempt_count", stored.AttemptCount+1).Error
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("check the code: %w", err)
	}
	return refusal
}
