package app_test

import (
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const mebibyte = 1 << 20

// buildPayload returns a payload of exactly byteCount bytes.
func buildPayload(byteCount int, character string) string {
	return `{"notes":"` + strings.Repeat(character, byteCount-len(`{"notes":""}`)) + `"}`
}

func TestOneBadRecordDoesNotStopTheOthers(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	buildRecord := func(overrides object) object {
		record := object{"type": "contact", "id": "bad", "updatedAt": 1, "deviceId": "a", "versions": object{"a": 1}, "payload": object{}}
		maps.Copy(record, overrides)
		return record
	}
	for name, badRecord := range map[string]any{
		"not an object":        "text",
		"null":                 nil,
		"no payload":           object{"type": "contact", "id": "bad", "updatedAt": 1, "deviceId": "a", "versions": object{"a": 1}},
		"type with a space":    buildRecord(object{"type": "a b"}),
		"empty id":             buildRecord(object{"id": ""}),
		"id with NUL":          buildRecord(object{"id": "a\x00"}),
		"overlong id":          buildRecord(object{"id": strings.Repeat("a", 201)}),
		"null time":            buildRecord(object{"updatedAt": nil}),
		"fractional time":      buildRecord(object{"updatedAt": 1.5}),
		"author not in vector": buildRecord(object{"deviceId": "b"}),
		"negative counter":     buildRecord(object{"versions": object{"a": -1}}),
		"array payload":        buildRecord(object{"payload": []int{}}),
		"purged with content":  buildRecord(object{"purged": true}),
		"invalid UTF-8":        buildRecord(object{"payload": json.RawMessage("{\"a\":\"\xff\"}")}),
		"deep payload":         buildRecord(object{"payload": json.RawMessage(`{"a":` + strings.Repeat("[", 64) + strings.Repeat("]", 64) + "}")}),
	} {
		reply := alice.sendPush(object{"records": []any{newContact("before "+name, `{}`), badRecord, newContact("after "+name, `{}`)}})

		assert.Equal(t, []string{"accepted", "rejected", "accepted"}, listStatuses(reply.Results), name)
		assert.Equal(t, failure{HTTPStatus: 400, Code: "invalid_record"}, reply.Results[1].Error, name)
	}
}

func TestBracketsInTextAreNotNesting(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)

	actual := alice.pushRecord(newContact("1", `{"notes":"\"`+strings.Repeat("[", 100)+`"}`))

	assert.Equal(t, "accepted", actual.Status)
}

func TestPayloadMayHaveAtMostOneMebibyte(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)

	reply := alice.pushRecords(newContact("1", buildPayload(mebibyte, "a")), newContact("2", buildPayload(mebibyte+1, "a")))

	assert.Equal(t, "accepted", reply.Results[0].Status)
	assert.Equal(t, failure{HTTPStatus: 413, Code: "record_too_large"}, reply.Results[1].Error)
}

func TestMalformedPushIsRefusedAndStoresNothing(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	validRecord, err := json.Marshal(newContact("1", `{}`))
	require.NoError(t, err)

	for _, body := range []string{``, `[]`, `{}`, `{"records":null}`, `{"records":[],"latestTag":1}`, `{"records":[` + string(validRecord) + `]`} {
		assert.Equal(t, "invalid_request", alice.send(http.MethodPost, "/sync/push", strings.NewReader(body)).errorCode, body)
	}
	assert.Empty(t, alice.pullEnvelopes())
}

func TestOversizedRequestIsRefused(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	// The body is held back until the server asks for it, so the refusal cannot race with the upload.
	alice.header.Set("Expect", "100-continue")
	oversized := buildPayload(8*mebibyte+1, "a")

	for name, body := range map[string]any{
		"declared length": strings.NewReader(oversized),
		"chunked":         io.MultiReader(strings.NewReader(oversized)),
		"record count":    object{"records": make([]int, 5001)},
		"photo count":     object{"records": []int{}, "photos": make([]int, 201)},
	} {
		assert.Equal(t, "request_too_large", alice.send(http.MethodPost, "/sync/push", body).errorCode, name)
	}
	assert.Equal(t, "request_too_large", alice.requestCode(strings.Repeat("a", 5000)).errorCode)
}

func TestRecordsPastTheResponseLimitAreDeferred(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	var ancestors []envelope
	for index := range 18 {
		ancestor := newContact(fmt.Sprint(index), `{}`)
		alice.pushRecord(editRecord(ancestor, "tablet", 2000, buildPayload(mebibyte, "a")))
		ancestors = append(ancestors, ancestor)
	}

	results := alice.pushRecords(ancestors...).Results

	assert.Equal(t, "superseded", results[16].Status)
	assert.Equal(t, failure{HTTPStatus: 429, Code: "retry_later"}, results[17].Error)
	assert.Equal(t, "superseded", alice.pushRecord(ancestors[17]).Status)
}

func TestRepeatedKeyCannotMultiplyALargeRecordInTheResponse(t *testing.T) {
	alice, ancestor := startServer(t).signIn(aliceEmail), newContact("1", `{}`)
	large := editRecord(ancestor, "tablet", 2000, buildPayload(mebibyte, "a"))

	results := alice.pushRecords(append([]envelope{large}, slices.Repeat([]envelope{ancestor}, 20)...)...).Results

	assert.Equal(t, "retry_later", results[20].Error.Code)
}

func TestConflictsCountTowardTheResponseLimit(t *testing.T) {
	alice := startServer(t).signIn(aliceEmail)
	older, newer := buildConcurrentEdits("1")
	older.Payload = json.RawMessage(buildPayload(mebibyte, "a"))
	alice.pushRecords(older, newer)

	results := alice.pushRecords(slices.Repeat([]envelope{newer}, 20)...).Results

	assert.Equal(t, "retry_later", results[19].Error.Code)
}
