package app_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (c *client) deleteAccount() {
	require.Equal(c.server.t, http.StatusNoContent, c.send(http.MethodDelete, "/account", nil).status)
}

func (c *client) getPhotoDirectory() string {
	return filepath.Join(c.server.settings.PhotoDirectory, c.accountID)
}

func TestAccountDeletionRemovesEveryRowAndPhoto(t *testing.T) {
	server := startServer(t)
	alice, portrait := server.signIn(aliceEmail), newPhoto("alice")
	alice.pushWithPhoto(portrait, newContactWithPhoto("1", portrait))
	alice.receiveCode(aliceEmail)
	require.DirExists(t, alice.getPhotoDirectory())

	alice.deleteAccount()

	for _, table := range []string{"users", "sessions", "sign_in_codes", "records", "pushes", "photos"} {
		assert.Zero(t, server.countRows(table), table)
	}
	assert.NoDirExists(t, alice.getPhotoDirectory())
}

func TestAccountDeletionRemovesTheRecordsOfARunningPush(t *testing.T) {
	server := startServer(t)
	alice, original := server.signIn(aliceEmail), newContact("1", `{}`)
	alice.pushRecord(original)
	unblock := server.blockRecord("1")
	waitForPush := runInBackground(func() pushReply {
		return alice.pushRecords(editRecord(original, "phone", 2000, `{}`), newContact("2", `{}`))
	})
	server.waitForConnections(1, isWaitingForLock)
	waitForDeletion := runInBackground(func() response { return alice.send(http.MethodDelete, "/account", nil) })
	server.waitForConnections(2, isWaitingForLock)

	unblock()

	require.Equal(t, []string{"accepted", "accepted"}, listStatuses(waitForPush().Results))
	require.Equal(t, http.StatusNoContent, waitForDeletion().status)
	assert.Zero(t, server.countRows("records"))
}

func TestCleanupRemovesPhotosThatOutliveAnAccount(t *testing.T) {
	server := startServer(t)
	alice := server.signIn(aliceEmail)
	alice.deleteAccount()
	require.NoError(t, os.MkdirAll(filepath.Join(alice.getPhotoDirectory(), "late-upload"), 0o700))

	server.runCleanupAt(2 * time.Hour)

	assert.NoDirExists(t, alice.getPhotoDirectory())
	assert.Zero(t, server.countRows("deleted_users"))
}

func TestSignInAfterDeletionCreatesAnotherAccount(t *testing.T) {
	server := startServer(t)
	deleted := server.signIn(aliceEmail)
	deleted.deleteAccount()

	assert.NotEqual(t, deleted.accountID, server.signIn(aliceEmail).accountID)
	assert.Equal(t, http.StatusUnauthorized, deleted.getPullStatus())
}

func TestPushOfAPhotoDuringAccountDeletionIsUnauthorized(t *testing.T) {
	server := startServer(t)
	alice, portrait := server.signIn(aliceEmail), newPhoto("alice")
	alice.pushRecord(newContact("1", `{}`))
	unblock := server.blockRecord("1")
	waitForDeletion := runInBackground(func() response { return alice.send(http.MethodDelete, "/account", nil) })
	server.waitForConnections(1, isWaitingForLock)
	waitForPush := runInBackground(func() response {
		return alice.send(http.MethodPost, "/sync/push", object{"records": []envelope{newContactWithPhoto("2", portrait)}})
	})
	server.waitForConnections(2, isWaitingForLock)

	unblock()

	require.Equal(t, http.StatusNoContent, waitForDeletion().status)
	assert.Equal(t, http.StatusUnauthorized, waitForPush().status)
	assert.Zero(t, server.countRows("records")+server.countRows("photos"))
}

func TestAccountDeletionClosesOpenSockets(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	socket := alice.openSocket(1)

	alice.deleteAccount()

	assert.Equal(t, closeUnauthorized, readCloseCode(t, socket))
}
