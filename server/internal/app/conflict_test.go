package app_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// buildConcurrentEdits returns two edits of one contact, neither of which includes the other.
func buildConcurrentEdits(id string) (older, newer envelope) {
	original := newContact(id, `{}`)
	return editRecord(original, "phone", 2000, `{"title":"older\ud800"}`), editRecord(original, "tablet", 3000, `{"title":"newer"}`)
}

func decodeLoser(t *testing.T, conflict *storedRecord) envelope {
	t.Helper()
	require.NotNil(t, conflict)
	var payload struct {
		envelope
		RecordType, RecordID string
	}
	require.NoError(t, json.Unmarshal(conflict.Payload, &payload))
	payload.Type, payload.ID = payload.RecordType, payload.RecordID
	return payload.envelope
}

func TestNewerEditWinsAndKeepsTheStoredLoserBeforeIt(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	older, newer := buildConcurrentEdits("1")
	alice.pushRecord(older)

	actual := alice.pushRecord(newer)

	assert.Equal(t, "accepted", actual.Status)
	assert.Equal(t, older, decodeLoser(t, actual.Conflict))
	assert.Equal(t, []envelope{actual.Conflict.envelope, newer}, alice.pullEnvelopes())
}

func TestOlderEditIsSupersededAndKeptAsAConflict(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	older, newer := buildConcurrentEdits("1")
	alice.pushRecord(newer)

	actual := alice.pushRecord(older)

	assert.Equal(t, "superseded", actual.Status)
	assert.Equal(t, older, decodeLoser(t, actual.Conflict))
	assert.Equal(t, []storedRecord{*actual.Current, *actual.Conflict}, alice.pullPage("").Records)
	assert.Equal(t, newer, actual.Current.envelope)
}

func TestRepeatedPushOfEitherEditCarriesTheSameConflict(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	older, newer := buildConcurrentEdits("1")
	alice.pushRecord(older)
	first := alice.pushRecords(newer)
	require.NotNil(t, first.Results[0].Conflict)

	for _, edit := range []envelope{older, newer} {
		repeated := alice.pushRecords(edit)
		assert.Equal(t, first.Results[0].Conflict, repeated.Results[0].Conflict)
		assert.Equal(t, first.LatestTag, repeated.LatestTag)
	}
}

func TestRepeatedPushDoesNotResurrectADismissedConflict(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	older, newer := buildConcurrentEdits("1")
	conflict := alice.pushRecords(newer, older).Results[1].Conflict.envelope
	dismissal := editRecord(conflict, "phone", conflict.UpdatedAt+1, `null`)
	require.Equal(t, "accepted", alice.pushRecord(dismissal).Status)

	reply := alice.pushRecords(older, conflict)

	assert.Equal(t, dismissal, reply.Results[0].Conflict.envelope)
	assert.Equal(t, []envelope{newer, dismissal}, alice.pullEnvelopes())
}

func TestDeletionThatLosesIsKeptAsAConflict(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	deletion, edit := buildConcurrentEdits("1")
	deletion.Payload = json.RawMessage(`null`)

	assert.Equal(t, deletion, decodeLoser(t, alice.pushRecords(deletion, edit).Results[1].Conflict))
}

func TestEditThatLosesToADeletionIsKeptAsAConflict(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	edit, deletion := buildConcurrentEdits("1")
	edit.Payload, deletion.Payload = json.RawMessage(`{}`), json.RawMessage(`null`)

	assert.Equal(t, edit, decodeLoser(t, alice.pushRecords(edit, deletion).Results[1].Conflict))
}

func TestChangesThatMakeNoConflict(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	setType := func(recordType string) func(older, newer *envelope) {
		return func(older, newer *envelope) { older.Type, newer.Type = recordType, recordType }
	}
	for name, adjust := range map[string]func(older, newer *envelope){
		"mark":          setType("contact_mark"),
		"layout":        setType("list_layout"),
		"membership":    setType("group_membership"),
		"conflict":      setType("conflict"),
		"losing purge":  func(older, _ *envelope) { older.Payload, older.Purged = []byte(`null`), true },
		"winning purge": func(_, newer *envelope) { newer.Payload, newer.Purged = []byte(`null`), true },
		"two deletions": func(older, newer *envelope) { older.Payload, newer.Payload = []byte(`null`), []byte(`null`) },
		"equal content": func(older, newer *envelope) {
			older.Payload, newer.Payload = []byte(`{"a":1,"b":2}`), []byte(`{"b":2,"a":1}`)
		},
		"sequential edit": func(older, newer *envelope) { *newer = editRecord(*older, "tablet", 3000, `{}`) },
	} {
		older, newer := buildConcurrentEdits(name)
		adjust(&older, &newer)

		results := []recordResult{alice.pushRecord(older), alice.pushRecord(newer), alice.pushRecord(older)}

		assert.Equal(t, []string{"accepted", "accepted", "superseded"}, listStatuses(results), name)
		assert.Nil(t, results[1].Conflict, name)
		assert.Nil(t, results[2].Conflict, name)
	}
}

func TestContentBeatsATombstoneOnATie(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	original := newContact("1", `{}`)
	content, tombstone := editRecord(original, "a", 2000, `{}`), editRecord(original, "z", 2000, `null`)

	assert.Equal(t, []string{"accepted", "accepted", "superseded"}, listStatuses(alice.pushRecords(tombstone, content, tombstone).Results))
}

func TestGreaterDeviceIDWinsATie(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	buildEdit := func(deviceID string) envelope { return editRecord(newContact("1", `{}`), deviceID, 2000, `{}`) }

	actual := alice.pushRecords(buildEdit("b"), buildEdit("a"), buildEdit("c"))

	assert.Equal(t, []string{"accepted", "superseded", "accepted"}, listStatuses(actual.Results))
}

func TestConflictOfTheLargestRecordCanBePushedBack(t *testing.T) {
	server := startServer(t)
	older, newer := buildConcurrentEdits("1")
	older.Payload = json.RawMessage(buildPayload(mebibyte, "<"))
	conflict := server.signIn(aliceEmail).pushRecords(older, newer).Results[1].Conflict

	assert.Equal(t, "accepted", server.signIn(bobEmail).pushRecord(conflict.envelope).Status)
}

func TestConflictWrittenByADeviceSyncsUntilItIsDismissed(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	conflict := newContact("local", `{"recordType":"contact","recordId":"1","updatedAt":900,"deviceId":"tablet","versions":{"tablet":1},"payload":{}}`)
	conflict.Type = "conflict"
	dismissal := editRecord(conflict, "tablet", 2000, `null`)

	alice.pushRecord(conflict)
	assert.Equal(t, []envelope{conflict}, alice.pullEnvelopes())

	alice.pushRecords(dismissal, conflict)
	assert.Equal(t, []envelope{dismissal}, alice.pullEnvelopes())
}
