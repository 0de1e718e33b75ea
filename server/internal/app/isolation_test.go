package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestUsersWithTheSameRecordIDDoNotAffectEachOther(t *testing.T) {
	server := startServer(t)
	alice, bob := server.signIn(aliceEmail), server.signIn(bobEmail)
	aliceContact := newContact("1", `{"owner":"alice"}`)
	bobContact := editRecord(aliceContact, "phone", 2000, `{"owner":"bob"}`)

	alice.pushRecord(aliceContact)
	bob.pushRecord(bobContact)

	assert.Equal(t, []envelope{aliceContact}, alice.pullEnvelopes())
	assert.Equal(t, []envelope{bobContact}, bob.pullEnvelopes())
}

func TestPushIsNotSupersededByAnotherUsersRecord(t *testing.T) {
	server := startServer(t)
	server.signIn(aliceEmail).pushRecord(newContact("1", `{"owner":"alice"}`))

	actual := server.signIn(bobEmail).pushRecord(newContact("1", `{"owner":"bob"}`))

	assert.Equal(t, "accepted", actual.Status)
}

func TestAnotherUsersTagIsUnknown(t *testing.T) {
	server := startServer(t)
	alice, bob := server.signIn(aliceEmail), server.signIn(bobEmail)
	aliceTag := alice.pushRecord(newContact("1", `{}`)).ChangeTag
	bob.pushRecord(newContact("1", `{}`))

	assert.Equal(t, http.StatusGone, bob.send(http.MethodGet, "/sync/pull?since="+aliceTag, nil).status)
}

func TestAnotherUsersPhotoIsNeitherServedNorRevealed(t *testing.T) {
	server := startServer(t)
	alice, bob, portrait := server.signIn(aliceEmail), server.signIn(bobEmail), newPhoto("alice")
	alice.pushWithPhoto(portrait, newContactWithPhoto("1", portrait))

	assert.Equal(t, []string{portrait.Hash}, bob.pushRecords(newContactWithPhoto("1", portrait)).MissingPhotos)
	assert.Equal(t, "not_found", bob.downloadPhoto(portrait.Hash).errorCode)
	assert.Equal(t, "not_found", bob.downloadPhoto("..%2F"+alice.accountID+"%2F"+portrait.Hash).errorCode)
	assert.Empty(t, alice.pullPage("").MissingPhotos)
}

func TestSignOutAndDeletionLeaveOtherUsersIntact(t *testing.T) {
	server := startServer(t, useS3)
	alice, bob, portrait := server.signIn(aliceEmail), server.signIn(bobEmail), newPhoto("shared")
	contact := newContactWithPhoto("1", portrait)
	alice.pushWithPhoto(portrait, contact)
	bob.pushWithPhoto(portrait, contact)

	server.signIn(bobEmail).send(http.MethodPost, "/auth/sign-out", nil)
	bob.deleteAccount()
	server.runCleanupAt(0)

	assert.Equal(t, []envelope{contact}, alice.pullEnvelopes())
	assert.Equal(t, portrait.Data, alice.downloadPhoto(portrait.Hash).body)
}
