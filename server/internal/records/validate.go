package records

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"unicode/utf8"
)

const (
	maxPayloadBytes = 1 << 20
	maxPayloadDepth = 64
	// A conflict wraps a payload of the maximum size, and is pushed back after a restore.
	maxConflictOverheadBytes = 128 << 10
	maxIDLength              = 200
	maxDeviceIDLength        = 100
	maxVersionCount          = 500
	// The greatest integer that JavaScript represents exactly.
	maxSafeInteger = 1<<53 - 1
)

var typePattern = regexp.MustCompile(`^[a-z][a-z0-9_]{0,63}$`)

// Incoming is one record of a push, which may be invalid.
type Incoming struct {
	envelope  Envelope
	photoHash string
	rejection *Rejection
}

// DecodeIncoming reads the next value of decoder. An invalid record yields an Incoming that
// Push rejects; only unreadable JSON is an error.
func DecodeIncoming(decoder *json.Decoder) (Incoming, error) {
	// The decoder leaves an absent updatedAt at -1, which fails validation.
	incoming := Incoming{envelope: Envelope{UpdatedAt: -1}}
	err := decoder.Decode(&incoming.envelope)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		incoming.rejection = rejectAsInvalid(fmt.Sprintf("field %q of the record has the wrong JSON type", typeError.Field))
		return incoming, nil
	}
	if err != nil {
		return Incoming{}, err
	}
	if incoming.rejection = incoming.envelope.validate(); incoming.rejection == nil {
		incoming.photoHash = findPhotoHash(incoming.envelope.Type, incoming.envelope.Payload)
	}
	return incoming, nil
}

// ListPhotoHashes returns the photos that the valid records reference.
func ListPhotoHashes(records []Incoming) []string {
	var hashes []string
	for _, record := range records {
		if record.photoHash != "" {
			hashes = append(hashes, record.photoHash)
		}
	}
	return hashes
}

func (e *Envelope) validate() *Rejection {
	byteLimit, depthLimit := maxPayloadBytes, maxPayloadDepth
	if e.Type == conflictType {
		byteLimit, depthLimit = byteLimit+maxConflictOverheadBytes, depthLimit+1
	}
	switch {
	case !typePattern.MatchString(e.Type):
		return rejectAsInvalid("type must match " + typePattern.String())
	case !isPrintableASCII(e.ID, maxIDLength):
		return rejectAsInvalid("id must have 1 to 200 printable ASCII characters")
	case e.UpdatedAt < 0 || e.UpdatedAt > maxSafeInteger:
		return rejectAsInvalid("updatedAt must be a non-negative integer of milliseconds")
	case !areVersionsValid(e.Versions):
		return rejectAsInvalid("versions must map at most 500 device ids of 1 to 100 printable ASCII characters to positive integers")
	case e.getCounter() == 0:
		return rejectAsInvalid("versions must have an entry for deviceId")
	case len(e.Payload) > byteLimit:
		return &Rejection{HTTPStatus: http.StatusRequestEntityTooLarge, Code: "record_too_large",
			Message: fmt.Sprintf("payload has %d bytes; the limit is %d", len(e.Payload), byteLimit)}
	case !e.isTombstone() && (len(e.Payload) == 0 || e.Payload[0] != '{'):
		return rejectAsInvalid("payload must be an object or null")
	case !utf8.Valid(e.Payload):
		return rejectAsInvalid("payload must be UTF-8")
	case measureDepth(e.Payload) > depthLimit:
		return rejectAsInvalid(fmt.Sprintf("payload must be nested at most %d deep", depthLimit))
	case e.Purged && !e.isTombstone():
		return rejectAsInvalid("payload must be null when purged is true")
	}
	return nil
}

func rejectAsInvalid(message string) *Rejection {
	return &Rejection{HTTPStatus: http.StatusBadRequest, Code: "invalid_record", Message: message}
}

func areVersionsValid(versions map[string]int64) bool {
	for deviceID, counter := range versions {
		if !isPrintableASCII(deviceID, maxDeviceIDLength) || counter < 1 || counter > maxSafeInteger {
			return false
		}
	}
	return len(versions) <= maxVersionCount
}

func isPrintableASCII(value string, maxLength int) bool {
	for _, character := range []byte(value) {
		if character < ' ' || character > '~' {
			return false
		}
	}
	return len(value) >= 1 && len(value) <= maxLength
}

// measureDepth returns the nesting depth of valid JSON. PostgreSQL parses json recursively,
// and a stack overflow there would fail the whole push.
func measureDepth(document []byte) int {
	depth, maxDepth, isInString := 0, 0, false
	for index := 0; index < len(document); index++ {
		switch character := document[index]; {
		case character == '\\':
			index++
		case character == '"':
			isInString = !isInString
		case isInString:
		case character == '{' || character == '[':
			depth++
			maxDepth = max(maxDepth, depth)
		case character == '}' || character == ']':
			depth--
		}
	}
	return maxDepth
}
