package app_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPushedRecordIsPulledWithItsTagAndServerTime(t *testing.T) {
	server := startServer(t)
	alice, contact := server.signIn(aliceEmail), newContact(`a:"b"\c`, `{"givenName":"Ada"}`)
	server.clock.SetOffset(day)

	reply := alice.pushRecords(contact)

	assert.Equal(t, []storedRecord{{contact, reply.LatestTag, reply.Results[0].StoredAt}}, alice.pullPage("").Records)
	assert.WithinDuration(t, server.clock.Now(), time.UnixMilli(reply.Results[0].StoredAt), time.Minute)
	assert.WithinDuration(t, server.clock.Now(), time.UnixMilli(reply.ServerTime), time.Minute)
}

func TestPayloadComesBackUnaltered(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	contact := newContact("1", `{"nul":"a\u0000b","surrogate":"\ud800","number":12345678901234567890.10,"text":"<é😀>"}`)
	alice.pushRecord(contact)

	assert.Equal(t, []envelope{contact}, alice.pullEnvelopes())
	assert.Equal(t, contact, alice.pushRecord(contact).Current.envelope)
}

func TestRecordsOfAnyTypeCanShareAnID(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	contact, unknown := newContact("1", `{}`), newContact("1", `{"dueAt":1}`)
	unknown.Type = "reminder"

	alice.pushRecords(contact, unknown)

	assert.Equal(t, []envelope{contact, unknown}, alice.pullEnvelopes())
}

func TestTombstoneReplacesItsRecord(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	contact := newContact("1", `{"givenName":"Ada"}`)
	tombstone := editRecord(contact, "tablet", 1001, `null`)
	tombstone.Purged = true

	alice.pushRecord(contact)
	alice.pushRecord(tombstone)

	assert.Equal(t, []envelope{tombstone}, alice.pullEnvelopes())
}

func TestUpsertKeepsUpdatedAtZeroValuesAndDeletedContacts(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	tombstone := newContact("1", `null`)
	tombstone.Purged = true
	expected := editRecord(tombstone, "tablet", 1001, `{"deletedAt":900}`)
	expected.Purged = false

	alice.pushRecord(tombstone)
	alice.pushRecord(expected)

	assert.Equal(t, []envelope{expected}, alice.pullEnvelopes())
}

func TestRepeatedPushChangesNothing(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	records := []envelope{newContact("1", `{}`), newContact("2", `{}`)}
	first, expected := alice.pushRecords(records...), alice.pullPage("")

	repeated := alice.pushRecords(records...)

	assert.Equal(t, []string{"superseded", "superseded"}, listStatuses(repeated.Results))
	assert.Equal(t, first.LatestTag, repeated.LatestTag)
	assert.Equal(t, expected, alice.pullPage(""))
}

func TestDelayedAncestorIsSupersededWhateverItsTime(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	ancestor := newContact("1", `{"title":"old"}`)
	edit := editRecord(ancestor, "tablet", 2000, `{"title":"new"}`)
	alice.pushRecord(edit)
	ancestor.UpdatedAt = time.Now().Add(day).UnixMilli()

	actual := alice.pushRecord(ancestor)

	assert.Equal(t, "superseded", actual.Status)
	assert.Equal(t, []envelope{edit}, alice.pullEnvelopes())
}

func TestTwoVersionsOfOneRecordInOnePushApplyInOrder(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	original := newContact("1", `{"title":"old"}`)
	edit := editRecord(original, "phone", 2000, `{"title":"new"}`)

	alice.pushRecords(original, edit)

	assert.Equal(t, []envelope{edit}, alice.pullEnvelopes())
}

func TestRecordMayBeAtMostFiveMinutesAhead(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	near, far := newContact("near", `{}`), newContact("far", `{}`)
	near.UpdatedAt, far.UpdatedAt = time.Now().Add(4*time.Minute).UnixMilli(), time.Now().Add(6*time.Minute).UnixMilli()

	reply := alice.pushRecords(near, far)

	assert.Equal(t, []string{"accepted", "rejected"}, listStatuses(reply.Results))
	assert.Equal(t, failure{422, "clock_ahead", reply.Results[0].StoredAt}, reply.Results[1].Error)
}

func TestCorrectedTimeIsAcceptedAfterTheServerClockWentBack(t *testing.T) {
	server := startServer(t)
	alice, stored := server.signIn(aliceEmail), newContact("1", `{}`)
	stored.UpdatedAt = time.Now().UnixMilli()
	alice.pushRecord(stored)
	server.clock.SetOffset(-time.Hour)
	edit := editRecord(stored, "phone", stored.UpdatedAt+5000, `{"title":"new"}`)

	edit.UpdatedAt = alice.pushRecord(edit).Error.CorrectedUpdatedAt

	assert.Equal(t, stored.UpdatedAt+1, edit.UpdatedAt)
	assert.Equal(t, "accepted", alice.pushRecord(edit).Status)
}

func TestSlowAndFastConcurrentPushesAreBothPulled(t *testing.T) {
	server := startServer(t)
	alice, original := server.signIn(aliceEmail), newContact("slow", `{}`)
	cursor := alice.pushRecord(original).ChangeTag
	unblock := server.blockRecord("slow")
	waitForSlow := runInBackground(func() recordResult { return alice.pushRecord(editRecord(original, "phone", 2000, `{}`)) })
	server.waitForConnections(1, isWaitingForLock)
	waitForFast := runInBackground(func() recordResult { return alice.pushRecord(newContact("fast", `{}`)) })
	server.waitForConnections(2, isWaitingForLock)

	during := alice.pullPage("since=" + cursor)
	unblock()
	require.Equal(t, []string{"accepted", "accepted"}, listStatuses([]recordResult{waitForSlow(), waitForFast()}))
	after := alice.pullPage("since=" + during.Cursor)

	assert.Equal(t, []string{"slow", "fast"}, listIDs(during.Records, after.Records))
}

func TestConcurrentEditsLoseNoVersion(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	original := newContact("1", `{}`)
	buildEdit := func(index int) envelope {
		return editRecord(original, fmt.Sprint("device", index), int64(2000+index), fmt.Sprintf(`{"index":%d}`, index))
	}

	runConcurrently(8, func(index int) recordResult { return alice.pushRecord(buildEdit(index)) })

	actual := alice.pullEnvelopes()
	assert.Len(t, actual, 8, "one winner and seven conflicts")
	assert.Contains(t, actual, buildEdit(7))
}
