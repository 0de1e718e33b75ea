// Package blobstore stores photo files on disk or in an S3-compatible store.
package blobstore

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"kithbook/server/internal/config"
)

// ErrNotFound reports that no blob has the key.
var ErrNotFound = errors.New("the photo is not on the server")

// Store holds blobs under a user id and a hexadecimal hash, which callers validate.
type Store interface {
	Put(ctx context.Context, userID uuid.UUID, hash string, data []byte) error
	Get(ctx context.Context, userID uuid.UUID, hash string) ([]byte, error)
	Exists(ctx context.Context, userID uuid.UUID, hash string) (bool, error)
	// Delete succeeds when the blob is already absent.
	Delete(ctx context.Context, userID uuid.UUID, hash string) error
	DeleteAll(ctx context.Context, userID uuid.UUID) error
}

// Open returns the S3 store when settings configure one, and otherwise the disk store.
func Open(settings config.Config) (Store, error) {
	if settings.S3.IsConfigured() {
		return NewS3(settings.S3), nil
	}
	return NewDisk(settings.PhotoDirectory)
}
