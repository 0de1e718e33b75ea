// Package records implements the sync protocol: push, pull and conflict resolution.
package records

import (
	"encoding/json"
	"errors"
	"time"

	"gorm.io/gorm"

	"kithbook/server/internal/photos"
)

const (
	contactType  = "contact"
	conflictType = "conflict"
)

// The errors that a client can act on.
var (
	ErrUnknownTag  = errors.New("the tag is not in this account's history; push every record and pull from the beginning")
	ErrUnknownUser = errors.New("the account no longer exists")
)

// Service owns the records and pushes tables, and the change counter in users.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Key identifies a record within an account.
type Key struct {
	Type string `json:"type"`
	ID   string `json:"id"`
}

// Envelope is one version of a record. Payload is never decoded and encoded again, which
// would alter lone surrogates and large numbers.
type Envelope struct {
	Key
	UpdatedAt int64            `json:"updatedAt"`
	DeviceID  string           `json:"deviceId"`
	Versions  map[string]int64 `json:"versions"`
	Payload   json.RawMessage  `json:"payload"`
	Purged    bool             `json:"purged"`
}

// Stored is the version of a record that the server holds.
type Stored struct {
	Envelope
	ChangeTag Tag   `json:"changeTag"`
	StoredAt  int64 `json:"storedAt"`

	// conflictID names the conflict record of the version that this one displaced.
	conflictID string
	// sizeBytes is the length of Payload and Versions as JSON. It is known before Payload is
	// loaded; Payload is nil until then.
	sizeBytes int
}

// getSizeBytes returns 0 for a nil record.
func (s *Stored) getSizeBytes() int {
	if s == nil {
		return 0
	}
	return s.sizeBytes
}

// estimateSizeBytes returns about the length of Payload and Versions as JSON.
func (e *Envelope) estimateSizeBytes() int {
	const entryOverheadBytes = 20
	sizeBytes := len(e.Payload)
	for deviceID := range e.Versions {
		sizeBytes += len(deviceID) + entryOverheadBytes
	}
	return sizeBytes
}

func (e *Envelope) isTombstone() bool {
	return string(e.Payload) == "null"
}

// getCounter returns the write counter that, with DeviceID, identifies this version.
func (e *Envelope) getCounter() int64 {
	return e.Versions[e.DeviceID]
}

// includes reports whether other is this version or one of its ancestors.
func (e *Envelope) includes(other *Envelope) bool {
	return e.Versions[other.DeviceID] >= other.getCounter()
}

func (e *Envelope) isSameVersion(other *Envelope) bool {
	return e.DeviceID == other.DeviceID && e.getCounter() == other.getCounter()
}

// beats orders concurrent versions: the newer updatedAt, then content over a tombstone, then
// the greater deviceId, then the same device's later write.
func (e *Envelope) beats(other *Envelope) bool {
	switch {
	case e.UpdatedAt != other.UpdatedAt:
		return e.UpdatedAt > other.UpdatedAt
	case e.isTombstone() != other.isTombstone():
		return other.isTombstone()
	case e.DeviceID != other.DeviceID:
		return e.DeviceID > other.DeviceID
	default:
		return e.getCounter() > other.getCounter()
	}
}

// findPhotoHash returns the photoRef of a contact or of a conflict's losing contact, or "".
func findPhotoHash(recordType string, payload json.RawMessage) string {
	switch recordType {
	case contactType:
		var contact struct {
			PhotoRef string `json:"photoRef"`
		}
		if json.Unmarshal(payload, &contact) == nil && photos.IsHash(contact.PhotoRef) {
			return contact.PhotoRef
		}
	case conflictType:
		var conflict conflictPayload
		if json.Unmarshal(payload, &conflict) == nil && conflict.RecordType == contactType {
			return findPhotoHash(contactType, conflict.Payload)
		}
	}
	return ""
}
