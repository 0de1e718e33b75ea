package blobstore_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kithbook/server/internal/blobstore"
	"kithbook/server/internal/dev/testenv"
)

func runOnEachStore(t *testing.T, test func(*testing.T, blobstore.Store)) {
	t.Run("disk", func(t *testing.T) {
		store, err := blobstore.NewDisk(t.TempDir())
		require.NoError(t, err)
		test(t, store)
	})
	t.Run("S3", func(t *testing.T) { test(t, blobstore.NewS3(testenv.CreateBucket(t))) })
}

func hasBlob(t *testing.T, store blobstore.Store, userID uuid.UUID, hash string) bool {
	t.Helper()
	exists, err := store.Exists(t.Context(), userID, hash)
	require.NoError(t, err)
	return exists
}

func TestGetReturnsWhatWasPut(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store blobstore.Store) {
		userID, expected := uuid.New(), []byte{0xFF, 0x00, 0x01}
		require.NoError(t, store.Put(t.Context(), userID, "aa", expected))

		actual, err := store.Get(t.Context(), userID, "aa")

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func TestAbsentBlobIsNotFound(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store blobstore.Store) {
		_, err := store.Get(t.Context(), uuid.New(), "aa")

		assert.ErrorIs(t, err, blobstore.ErrNotFound)
	})
}

func TestDeleteCanBeRepeated(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store blobstore.Store) {
		userID := uuid.New()
		require.NoError(t, store.Put(t.Context(), userID, "aa", []byte("a")))

		for range 2 {
			require.NoError(t, store.Delete(t.Context(), userID, "aa"))
			assert.False(t, hasBlob(t, store, userID, "aa"))
		}
	})
}

func TestDeleteAllRemovesOnlyOneUsersBlobs(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store blobstore.Store) {
		deletedUser, otherUser := uuid.New(), uuid.New()
		require.NoError(t, store.Put(t.Context(), deletedUser, "aa", []byte("a")))
		require.NoError(t, store.Put(t.Context(), deletedUser, "bb", []byte("b")))
		require.NoError(t, store.Put(t.Context(), otherUser, "aa", []byte("a")))

		require.NoError(t, store.DeleteAll(t.Context(), deletedUser))

		assert.False(t, hasBlob(t, store, deletedUser, "aa"))
		assert.False(t, hasBlob(t, store, deletedUser, "bb"))
		assert.True(t, hasBlob(t, store, otherUser, "aa"))
	})
}
