package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kithbook/server/internal/live"
)

// DeleteAccount removes every row of userID, and lists the user in deleted_users so that the
// photo files are removed even when the blob store is unavailable now.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Deleting the user comes first: it waits for a running push and blocks later ones.
		err := tx.Exec(`
			WITH deleted AS (DELETE FROM users WHERE id = ? RETURNING email)
			DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted)`, userID).Error
		if err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM records WHERE user_id = ?", userID).Error; err != nil {
			return err
		}
		// Each open socket checks its session on a notification, and closes.
		if err := live.Notify(tx, userID); err != nil {
			return err
		}
		return tx.Exec("INSERT INTO deleted_users (user_id, deleted_at) VALUES (?, ?) ON CONFLICT DO NOTHING", userID, s.Now()).Error
	})
	if err != nil {
		return fmt.Errorf("delete the account: %w", err)
	}
	return nil
}
