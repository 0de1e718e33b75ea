package records

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"maps"
)

// serverDeviceID is the author of the conflict records that a push produces.
const serverDeviceID = "server"

var typesWithoutConflicts = map[string]bool{
	conflictType: true, "contact_mark": true, "list_layout": true, "group_membership": true,
}

type conflictPayload struct {
	RecordType string           `json:"recordType"`
	RecordID   string           `json:"recordId"`
	UpdatedAt  int64            `json:"updatedAt"`
	DeviceID   string           `json:"deviceId"`
	Versions   map[string]int64 `json:"versions"`
	Payload    json.RawMessage  `json:"payload"`
}

// isConflict reports whether replacing loser with winner would lose a change that the
// winner's author never saw. A deletion that loses counts, unless it is a purge.
func isConflict(winner, loser *Envelope) bool {
	return !typesWithoutConflicts[loser.Type] && !winner.Purged && !loser.Purged &&
		!winner.includes(loser) && !haveEqualContent(winner.Payload, loser.Payload)
}

// haveEqualContent ignores the order of top-level keys and compares their values as text.
// At worst, equal values in another notation make a needless conflict.
func haveEqualContent(first, second json.RawMessage) bool {
	var firstFields, secondFields map[string]json.RawMessage
	if json.Unmarshal(first, &firstFields) != nil || json.Unmarshal(second, &secondFields) != nil {
		return false
	}
	return (firstFields == nil) == (secondFields == nil) &&
		maps.EqualFunc(firstFields, secondFields, func(a, b json.RawMessage) bool { return bytes.Equal(a, b) })
}

// deriveConflictKey gives each losing version one key, however often it is pushed.
func deriveConflictKey(loser *Envelope) Key {
	digest := sha256.Sum256(fmt.Appendf(nil, "%s\x00%s\x00%s\x00%d", loser.Type, loser.ID, loser.DeviceID, loser.getCounter()))
	return Key{Type: conflictType, ID: hex.EncodeToString(digest[:16])}
}

// buildConflict depends on loser alone, so a restored server builds the same version again.
// A dismissal copies its vector and is dated later, and therefore always replaces it.
func buildConflict(loser *Envelope) (Envelope, error) {
	var payload bytes.Buffer
	encoder := json.NewEncoder(&payload)
	// Escaping HTML could grow the payload past the size that a push accepts.
	encoder.SetEscapeHTML(false)
	err := encoder.Encode(conflictPayload{
		RecordType: loser.Type, RecordID: loser.ID, UpdatedAt: loser.UpdatedAt,
		DeviceID: loser.DeviceID, Versions: loser.Versions, Payload: loser.Payload,
	})
	return Envelope{
		Key:       deriveConflictKey(loser),
		UpdatedAt: loser.UpdatedAt,
		DeviceID:  serverDeviceID,
		Versions:  map[string]int64{serverDeviceID: 1},
		Payload:   bytes.TrimSpace(payload.Bytes()),
	}, err
}
