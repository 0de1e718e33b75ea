package app_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kithbook/server/internal/dev/devdb"
)

// backUp returns a function that puts the account back to its present state.
func (c *client) backUp() (restore func()) {
	t, databaseURL := c.server.t, c.server.settings.DatabaseURL
	backup, err := devdb.BackUpUser(t.Context(), databaseURL, uuid.MustParse(c.accountID))
	require.NoError(t, err)
	return func() { require.NoError(t, backup.Restore(t.Context(), databaseURL)) }
}

func TestPullOfAnEmptyAccountHasNoCursor(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)

	assert.Equal(t, pullReply{Records: []storedRecord{}, MissingPhotos: []string{}}, alice.pullPage(""))
}

func TestPagesContinueInsideAPushAndIncludeLaterEdits(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	contact := newContact("a", `{}`)
	alice.pushRecords(contact, newContact("b", `{}`), newContact("c", `{}`))

	first := alice.pullPage("limit=2")
	alice.pushRecord(editRecord(contact, "phone", 2000, `{}`))
	second := alice.pullPage("limit=2&since=" + first.Cursor)

	assert.Equal(t, []string{"a", "b", "c", "a"}, listIDs(first.Records, second.Records))
	assert.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	assert.Equal(t, []int64{1, 0}, []int64{first.RemainingCount, second.RemainingCount})
}

func TestPullWithoutChangesKeepsTheCursor(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	tag := alice.pushRecord(newContact("1", `{}`)).ChangeTag

	actual := alice.pullPage("since=" + tag)

	assert.Empty(t, actual.Records)
	assert.Equal(t, tag, actual.Cursor)
}

func TestPageEndsAtItsByteLimit(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	for index := range 5 {
		alice.pushRecord(newContact(fmt.Sprint(index), buildPayload(mebibyte, "a")))
	}

	first := alice.pullPage("")

	assert.Equal(t, []string{"0", "1", "2", "3"}, listIDs(first.Records))
	assert.True(t, first.HasMore)
	assert.Equal(t, []string{"4"}, listIDs(alice.pullPage("since="+first.Cursor).Records))
}

func TestInvalidLimitIsRefused(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	for _, limit := range []string{"0", "5001", "many"} {
		assert.Equal(t, "invalid_request", alice.send(http.MethodGet, "/sync/pull?limit="+limit, nil).errorCode, limit)
	}
}

func TestPullIsCompressed(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	alice.pushRecord(newContact("1", buildPayload(5000, "a")))

	assert.True(t, alice.send(http.MethodGet, "/sync/pull", nil).isCompressed)
}

func TestRestoredDatabaseGives410EvenAfterItsCounterCaughtUp(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	restore := alice.backUp()
	lostTag := alice.pushRecord(newContact("lost", `{}`)).ChangeTag
	restore()

	for index := range 3 {
		assert.Equal(t, http.StatusGone, alice.send(http.MethodGet, "/sync/pull?since="+lostTag, nil).status)
		assert.Equal(t, http.StatusGone, alice.send(http.MethodGet, "/sync/pull?latestTag="+lostTag, nil).status)
		push := alice.send(http.MethodPost, "/sync/push", object{"latestTag": lostTag, "records": []envelope{newContact("refused", `{}`)}})
		assert.Equal(t, http.StatusGone, push.status)
		alice.pushRecord(newContact(fmt.Sprint(index), `{}`))
	}
	assert.Equal(t, []string{"0", "1", "2"}, listIDs(alice.pullPage("").Records))
}

func TestTagFromBeforeTheBackupStaysValid(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	keptTag := alice.pushRecord(newContact("kept", `{}`)).ChangeTag
	restore := alice.backUp()
	alice.pushRecord(newContact("lost", `{}`))
	restore()
	alice.pushRecord(newContact("new", `{}`))

	assert.Equal(t, []string{"new"}, listIDs(alice.pullPage("since="+keptTag).Records))
}

func TestPushingEverythingAgainRepairsARestoredDatabase(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	older, newer := buildConcurrentEdits("1")
	alice.pushRecord(older)
	restore := alice.backUp()
	alice.pushRecords(newer, newContact("2", `{}`))
	expected := alice.pullEnvelopes()
	restore()

	alice.pushRecords(expected...)

	assert.Equal(t, expected, alice.pullEnvelopes())
}

func TestMalformedTagGives410(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	alice.pushRecord(newContact("1", `{}`))
	for _, tag := range []string{"text", "0-a", "1", "1-%00", "99999999999999999999-a"} {
		assert.Equal(t, "unknown_tag", alice.send(http.MethodGet, "/sync/pull?since="+tag, nil).errorCode, tag)
	}
}

func buildContacts(count int) []envelope {
	contacts := make([]envelope, count)
	for index := range contacts {
		contacts[index] = newContact(fmt.Sprint(index), `{}`)
	}
	return contacts
}

func TestLongPageHoldsEveryRecordInOrder(t *testing.T) {
	server := startServer(t)
	for _, count := range []int{200, 201} {
		user, expected := server.signIn(fmt.Sprintf("user%d@example.com", count)), buildContacts(count)
		user.pushRecords(expected...)

		assert.Equal(t, expected, user.pullEnvelopes())
	}
}

func TestPulledIDsKeepQuotesAndBackslashes(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	contact := editRecord(newContact(`"a\`, `{}`), `\"b`, 2000, `{}`)
	alice.pushRecord(contact)

	assert.Equal(t, []envelope{contact}, alice.pullEnvelopes())
}

func TestDatabaseFailureDuringAPullEndsThePageAtTheLastRecordSent(t *testing.T) {
	server := startServer(t)
	alice := server.signIn(aliceEmail)
	alice.pushRecords(buildContacts(200)...)
	// Reading the record with sequence 151 divides by zero.
	require.NoError(t, server.app.DB.Exec(`
		ALTER TABLE records RENAME TO stored_records;
		ALTER TABLE stored_records RENAME stored_at TO original_stored_at;
		CREATE VIEW records AS SELECT *, original_stored_at + 0 / (sequence - 151) AS stored_at FROM stored_records`).Error)

	actual := alice.pullPage("")

	require.Len(t, actual.Records, 150)
	assert.Equal(t, actual.Records[149].ChangeTag, actual.Cursor)
	assert.True(t, actual.HasMore)
	assert.Equal(t, "internal", alice.send(http.MethodGet, "/sync/pull?since="+actual.Cursor, nil).errorCode)
}

func TestVersionsCountTowardThePageByteLimit(t *testing.T) {
	alice, contacts := startServer(t).signIn(aliceEmail), buildContacts(100)
	for _, contact := range contacts {
		for index := range 499 {
			contact.Versions[fmt.Sprintf("%0100d", index)] = 1
		}
	}
	alice.pushRecords(contacts...)

	assert.True(t, alice.pullPage("").HasMore)
}
