package app_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPhotoPushedToOneInstanceDownloadsFromAnother(t *testing.T) {
	server := startServer(t, useS3)
	other := server.startInstance(func(f *fixture) { f.settings.PhotoDirectory = t.TempDir() })
	alice, portrait := server.signIn(aliceEmail), newPhoto(strings.Repeat("a", 150*1024-3))

	reply := alice.pushWithPhoto(portrait, newContactWithPhoto("1", portrait))

	assert.Equal(t, "stored", reply.PhotoResults[0].Status)
	assert.Empty(t, reply.MissingPhotos)
	assert.Equal(t, portrait.Data, alice.connectTo(other).downloadPhoto(portrait.Hash).body)
}

func TestBadPhotoBlocksNoRecordAndNoOtherPhoto(t *testing.T) {
	alice, portrait := startServer(t).signIn(aliceEmail), newPhoto("valid")
	for name, testCase := range map[string]struct {
		upload       any
		expectedCode string
	}{
		"wrong hash":    {photo{newPhoto("a").Hash, newPhoto("b").Data}, "hash_mismatch"},
		"too large":     {newPhoto(strings.Repeat("a", 150*1024-2)), "photo_too_large"},
		"not a JPEG":    {photo{portrait.Hash, []byte("<svg/>")}, "invalid_photo"},
		"not base64":    {object{"hash": portrait.Hash, "data": "!"}, "invalid_photo"},
		"not an object": {7, "invalid_photo"},
	} {
		reply := alice.sendPush(object{"records": []envelope{newContact(name, `{}`)}, "photos": []any{testCase.upload, portrait}})

		assert.Equal(t, testCase.expectedCode, reply.PhotoResults[0].Error.Code, name)
		assert.Equal(t, "stored", reply.PhotoResults[1].Status, name)
		assert.Equal(t, "accepted", reply.Results[0].Status, name)
	}
	assert.Equal(t, "not_found", alice.downloadPhoto(newPhoto("a").Hash).errorCode)
}

func TestFailingPhotoStoreBlocksNoRecord(t *testing.T) {
	alice, portrait := startServer(t).signIn(aliceEmail), newPhoto("a")
	// A file with the name of the user's directory makes every write fail.
	require.NoError(t, os.WriteFile(alice.getPhotoDirectory(), nil, 0o600))

	reply := alice.pushWithPhoto(portrait, newContactWithPhoto("1", portrait))

	assert.Equal(t, "accepted", reply.Results[0].Status)
	assert.Equal(t, "unavailable", reply.PhotoResults[0].Error.Code)
	assert.Equal(t, []string{portrait.Hash}, reply.MissingPhotos)
}

func TestReferencedPhotoIsMissingUntilItIsUploaded(t *testing.T) {
	alice, portrait := startServer(t).signIn(aliceEmail), newPhoto("a")

	reply := alice.pushRecords(newContactWithPhoto("1", portrait), newContactWithPhoto("2", portrait))

	assert.Equal(t, []string{portrait.Hash}, reply.MissingPhotos)
	assert.Equal(t, []string{portrait.Hash}, alice.pullPage("").MissingPhotos)
	assert.Empty(t, alice.pushWithPhoto(portrait).MissingPhotos)
}

func TestPhotoIsMissingAfterTheDatabaseWasRestored(t *testing.T) {
	alice, portrait := startServer(t).signIn(aliceEmail), newPhoto("a")
	contact, restore := newContactWithPhoto("1", portrait), alice.backUp()
	alice.pushWithPhoto(portrait, contact)

	restore()

	assert.Equal(t, []string{portrait.Hash}, alice.pushRecords(contact).MissingPhotos)
}

func TestLostFileIsMissingOnceItsRecordIsPushedAgain(t *testing.T) {
	alice, portrait := startServer(t).signIn(aliceEmail), newPhoto("a")
	contact := newContactWithPhoto("1", portrait)
	alice.pushWithPhoto(portrait, contact)

	require.NoError(t, os.RemoveAll(alice.getPhotoDirectory()))

	assert.Equal(t, []string{portrait.Hash}, alice.pushRecords(contact).MissingPhotos)
}

func TestLostFileIsMissingOnceADownloadFails(t *testing.T) {
	alice, portrait := startServer(t).signIn(aliceEmail), newPhoto("a")
	alice.pushWithPhoto(portrait, newContactWithPhoto("1", portrait))
	require.NoError(t, os.RemoveAll(alice.getPhotoDirectory()))

	require.Equal(t, http.StatusNotFound, alice.downloadPhoto(portrait.Hash).status)

	assert.Equal(t, []string{portrait.Hash}, alice.pullPage("").MissingPhotos)
}

func TestUnreferencedPhotoIsRemovedAfterSevenDays(t *testing.T) {
	server := startServer(t)
	alice, portrait := server.signIn(aliceEmail), newPhoto("a")
	contact, path := newContactWithPhoto("1", portrait), filepath.Join(alice.getPhotoDirectory(), portrait.Hash)
	alice.pushWithPhoto(portrait, contact)
	server.runCleanupAt(0)
	server.runCleanupAt(30 * day)
	alice.pushRecord(editRecord(contact, "phone", 2000, `{"photoRef":null}`))

	server.runCleanupAt(30 * day)
	server.runCleanupAt(36 * day)
	assert.FileExists(t, path)
	server.runCleanupAt(38 * day)
	assert.NoFileExists(t, path)
}

func TestNewReferenceRestartsTheRemovalDelay(t *testing.T) {
	server := startServer(t)
	alice, portrait := server.signIn(aliceEmail), newPhoto("a")
	contact := newContactWithPhoto("1", portrait)
	alice.pushWithPhoto(portrait)
	server.runCleanupAt(0)

	alice.pushRecord(contact)
	alice.pushRecord(editRecord(contact, "phone", 2000, `null`))
	server.runCleanupAt(8 * day)

	assert.Equal(t, http.StatusOK, alice.downloadPhoto(portrait.Hash).status)
}

func TestPhotoOfAConflictsLoserIsKept(t *testing.T) {
	server := startServer(t)
	alice, portrait := server.signIn(aliceEmail), newPhoto("a")
	older, newer := buildConcurrentEdits("1")
	older.Payload = newContactWithPhoto("1", portrait).Payload
	alice.pushWithPhoto(portrait, older)
	alice.pushRecord(newer)

	server.runCleanupAt(0)
	server.runCleanupAt(8 * day)

	assert.Equal(t, http.StatusOK, alice.downloadPhoto(portrait.Hash).status)
}

func TestPhotoInsideAPushedConflictIsMissing(t *testing.T) {
	alice, portrait := startServer(t).signIn(aliceEmail), newPhoto("a")
	conflict := newContact("1", `{"recordType":"contact","payload":{"photoRef":"`+portrait.Hash+`"}}`)
	conflict.Type = "conflict"

	assert.Equal(t, []string{portrait.Hash}, alice.pushRecords(conflict).MissingPhotos)
}

func TestCleanupDuringAPushDoesNotShortenTheRemovalDelay(t *testing.T) {
	server := startServer(t)
	alice, portrait, original := server.signIn(aliceEmail), newPhoto("a"), newContact("1", `{}`)
	withPhoto := editRecord(original, "phone", 2000, string(newContactWithPhoto("1", portrait).Payload))
	alice.pushRecord(original)
	unblock := server.blockRecord("1")
	waitForPush := runInBackground(func() pushReply { return alice.pushWithPhoto(portrait, withPhoto) })
	server.waitForConnections(1, isWaitingForLock)
	server.runCleanupAt(0)
	unblock()
	waitForPush()

	server.runCleanupAt(30 * day)
	alice.pushRecord(editRecord(withPhoto, "phone", 3000, `{}`))
	server.runCleanupAt(31 * day)

	assert.Equal(t, http.StatusOK, alice.downloadPhoto(portrait.Hash).status)
}
