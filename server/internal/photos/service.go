// Package photos stores photos, tracks the missing ones and removes the unreferenced ones.
package photos

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"kithbook/server/internal/blobstore"
	"kithbook/server/internal/database"
)

const (
	// A push waits for the blob store twice, and the app's request timeout is 15 seconds.
	blobTimeout      = 4 * time.Second
	blobConcurrency  = 16
	maxMissingPhotos = 1000

	// The first term lets PostgreSQL use the partial index records_by_photo.
	isReferenced = `EXISTS (SELECT FROM records
		WHERE records.photo_hash <> '' AND records.user_id = photos.user_id AND records.photo_hash = photos.hash)`
	// Account deletion locks the users row and then the photo rows. A statement that locks
	// several photo rows takes the same order, or the two could deadlock.
	lockedUserID = "(SELECT id FROM users WHERE id = ? FOR KEY SHARE)"
)

// ErrUnavailable reports a failure of the blob store.
var ErrUnavailable = errors.New("the photo store cannot be reached")

// Service owns the photos table and the blob store.
type Service struct {
	DB     *gorm.DB
	Blobs  blobstore.Store
	Logger *slog.Logger
	Now    func() time.Time
}

// StoreUploads stores each valid upload. A blob store failure rejects only that upload.
func (s *Service) StoreUploads(ctx context.Context, userID uuid.UUID, uploads []Upload) ([]Result, error) {
	results := make([]Result, len(uploads))
	files := make([][]byte, len(uploads))
	var validHashes []string
	for index, upload := range uploads {
		results[index] = Result{Hash: upload.Hash, Status: "rejected"}
		if files[index], results[index].Error = upload.decode(); results[index].Error == nil {
			validHashes = append(validHashes, upload.Hash)
		}
	}
	// The row comes before the blob, so that the cleanup job knows of every blob.
	if _, err := s.register(ctx, userID, validHashes); err != nil {
		return nil, err
	}

	s.runBlobOperations(ctx, len(uploads), func(ctx context.Context, index int) error {
		if results[index].Error != nil {
			return nil
		}
		err := s.Blobs.Put(ctx, userID, uploads[index].Hash, files[index])
		if err != nil {
			results[index].Error = &Rejection{"unavailable", ErrUnavailable.Error()}
		}
		return err
	})

	var storedHashes []string
	for index := range results {
		if results[index].Error == nil {
			results[index].Status = "stored"
			storedHashes = append(storedHashes, results[index].Hash)
		}
	}
	return results, s.setStored(ctx, userID, storedHashes, true)
}

// TrackReferences registers the photos that pushed records reference, and marks as missing
// those that the blob store has lost, as it can after a restored backup.
func (s *Service) TrackReferences(ctx context.Context, userID uuid.UUID, hashes []string) error {
	storedHashes, err := s.register(ctx, userID, hashes)
	if err != nil {
		return err
	}
	isLost := make([]bool, len(storedHashes))
	s.runBlobOperations(ctx, len(storedHashes), func(ctx context.Context, index int) error {
		exists, err := s.Blobs.Exists(ctx, userID, storedHashes[index])
		isLost[index] = err == nil && !exists
		return err
	})
	var lostHashes []string
	for index, hash := range storedHashes {
		if isLost[index] {
			lostHashes = append(lostHashes, hash)
		}
	}
	return s.setStored(ctx, userID, lostHashes, false)
}

// ListMissing returns the referenced photos that the server lacks, newest reference first.
func (s *Service) ListMissing(ctx context.Context, userID uuid.UUID) ([]string, error) {
	hashes := []string{}
	err := s.DB.WithContext(ctx).Table("photos").Where("user_id = ? AND NOT is_stored", userID).Where(isReferenced).
		Order("registered_at DESC").Limit(maxMissingPhotos).Pluck("hash", &hashes).Error
	if err != nil {
		return nil, fmt.Errorf("list missing photos: %w", err)
	}
	return hashes, nil
}

// Download returns a photo. One that the blob store has lost is marked as missing, so that
// a device that holds it uploads it again.
func (s *Service) Download(ctx context.Context, userID uuid.UUID, hash string) ([]byte, error) {
	if !IsHash(hash) {
		return nil, blobstore.ErrNotFound
	}
	data, err := s.Blobs.Get(ctx, userID, hash)
	if errors.Is(err, blobstore.ErrNotFound) {
		return nil, errors.Join(err, s.setStored(ctx, userID, []string{hash}, false))
	}
	if err != nil {
		return nil, errors.Join(ErrUnavailable, err)
	}
	return data, nil
}

// register upserts a row per hash, cancels its pending removal, and returns the stored ones.
// Rows are locked in hash order, so concurrent pushes cannot deadlock.
func (s *Service) register(ctx context.Context, userID uuid.UUID, hashes []string) ([]string, error) {
	if len(hashes) == 0 {
		return nil, nil
	}
	var storedHashes []string
	err := s.DB.WithContext(ctx).Raw(`
		WITH registered AS (
			INSERT INTO photos (user_id, hash, is_stored, registered_at)
			SELECT DISTINCT owner.id, hash COLLATE "C", false, ?::timestamptz
			FROM `+lockedUserID+` AS owner, unnest(?::text[]) AS hash ORDER BY 2
			ON CONFLICT (user_id, hash) DO UPDATE SET registered_at = excluded.registered_at, unreferenced_since = NULL
			RETURNING hash, is_stored)
		SELECT hash FROM registered WHERE is_stored`, s.Now(), userID, database.BindArray(hashes)).Scan(&storedHashes).Error
	if err != nil {
		return nil, fmt.Errorf("register photos: %w", err)
	}
	return storedHashes, nil
}

func (s *Service) setStored(ctx context.Context, userID uuid.UUID, hashes []string, isStored bool) error {
	if len(hashes) == 0 {
		return nil
	}
	err := s.DB.WithContext(ctx).Exec(`
		UPDATE photos SET is_stored = ? WHERE (user_id, hash) IN (
			SELECT user_id, hash FROM photos WHERE user_id = `+lockedUserID+` AND hash = ANY(?::text[]) ORDER BY hash FOR UPDATE)`,
		isStored, userID, database.BindArray(hashes)).Error
	if err != nil {
		return fmt.Errorf("update is_stored of photos: %w", err)
	}
	return nil
}

// runBlobOperations calls operation for each index below count, and logs the first failure.
func (s *Service) runBlobOperations(ctx context.Context, count int, operation func(context.Context, int) error) {
	ctx, cancel := context.WithTimeout(ctx, blobTimeout)
	defer cancel()
	var group errgroup.Group
	group.SetLimit(blobConcurrency)
	for index := range count {
		group.Go(func() error { return operation(ctx, index) })
	}
	if err := group.Wait(); err != nil {
		s.Logger.Error("photo store operation failed", "error", err)
	}
}
