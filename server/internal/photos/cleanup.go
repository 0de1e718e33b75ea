package photos

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// An unreferenced photo is kept this long, for Undo and for devices that are offline.
	unreferencedRetention = 7 * 24 * time.Hour
	// A deleted account's files are swept for this long, which outlasts any running upload.
	deletedUserSweepPeriod = time.Hour
)

type photoKey struct {
	UserID uuid.UUID
	Hash   string
}

// DeleteUnreferenced marks unreferenced photos, and deletes those marked long enough ago.
// A push that references a photo clears its mark.
func (s *Service) DeleteUnreferenced(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	err := db.Exec(`
		UPDATE photos SET unreferenced_since = ? WHERE (user_id, hash) IN (
			SELECT user_id, hash FROM photos WHERE unreferenced_since IS NULL AND NOT `+isReferenced+`
			FOR UPDATE SKIP LOCKED)`, now).Error
	if err != nil {
		return fmt.Errorf("mark unreferenced photos: %w", err)
	}

	// A photo can be marked between its upload and the commit of its record.
	err = db.Exec(`
		UPDATE photos SET unreferenced_since = NULL WHERE (user_id, hash) IN (
			SELECT user_id, hash FROM photos WHERE unreferenced_since IS NOT NULL AND ` + isReferenced + `
			FOR UPDATE SKIP LOCKED)`).Error
	if err != nil {
		return fmt.Errorf("unmark referenced photos: %w", err)
	}

	cutoff := now.Add(-unreferencedRetention)
	var keys []photoKey
	if err := db.Table("photos").Where("unreferenced_since < ?", cutoff).Find(&keys).Error; err != nil {
		return fmt.Errorf("list unreferenced photos: %w", err)
	}
	for _, key := range keys {
		if err := s.deletePhoto(ctx, key, cutoff); err != nil {
			return fmt.Errorf("delete an unreferenced photo: %w", err)
		}
	}
	return nil
}

// deletePhoto keeps the row locked until the blob is gone, so a concurrent upload of the same
// photo waits and then stores it again.
func (s *Service) deletePhoto(ctx context.Context, key photoKey, cutoff time.Time) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Exec("DELETE FROM photos WHERE user_id = ? AND hash = ? AND unreferenced_since < ? AND NOT "+isReferenced,
			key.UserID, key.Hash, cutoff)
		if deletion.Error != nil || deletion.RowsAffected == 0 {
			return deletion.Error
		}
		return s.Blobs.Delete(ctx, key.UserID, key.Hash)
	})
}

// DeleteUserFiles starts on a deleted account's files. SweepDeletedUsers finishes what a
// failure or the timeout leaves.
func (s *Service) DeleteUserFiles(ctx context.Context, userID uuid.UUID) {
	s.runBlobOperations(ctx, 1, func(ctx context.Context, _ int) error {
		return s.Blobs.DeleteAll(ctx, userID)
	})
}

// SweepDeletedUsers deletes the remaining files of deleted accounts.
func (s *Service) SweepDeletedUsers(ctx context.Context) error {
	db, cutoff := s.DB.WithContext(ctx), s.Now().Add(-deletedUserSweepPeriod)
	var userIDs []uuid.UUID
	if err := db.Table("deleted_users").Pluck("user_id", &userIDs).Error; err != nil {
		return fmt.Errorf("list deleted users: %w", err)
	}
	for _, userID := range userIDs {
		if err := s.Blobs.DeleteAll(ctx, userID); err != nil {
			return fmt.Errorf("delete the photos of a deleted user: %w", err)
		}
		if err := db.Exec("DELETE FROM deleted_users WHERE user_id = ? AND deleted_at < ?", userID, cutoff).Error; err != nil {
			return fmt.Errorf("delete from deleted_users: %w", err)
		}
	}
	return nil
}
