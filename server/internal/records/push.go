package records

import (
	"context"
	"crypto/rand"
	"fmt"
	"maps"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kithbook/server/internal/live"
)

const (
	// MaxPushRecords is the record limit of one push.
	MaxPushRecords = 5000
	// maxStoredBytes bounds the stored records that one push reads, and those that it returns.
	// It admits 16 of the largest payloads with ordinary version vectors.
	maxStoredBytes = 16 * (maxPayloadBytes + 1<<10)
	tokenLength    = 12
)

var retryLaterRejection = &Rejection{HTTPStatus: http.StatusTooManyRequests, Code: "retry_later",
	Message: "the response reached its size limit; push the record again"}

// PushOutcome holds one result per pushed record, in order.
type PushOutcome struct {
	Results   []Result
	LatestTag Tag
}

// Push stores the winning versions of records in one transaction. seenTag is the newest tag
// that the device has seen.
func (s *Service) Push(ctx context.Context, userID uuid.UUID, seenTag Tag, records []Incoming) (PushOutcome, error) {
	var outcome PushOutcome
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock lasts until commit, so sequences become visible in order and a pull
		// cannot skip a slow push.
		latest, err := readLatestTag(tx, userID, "FOR NO KEY UPDATE")
		if err != nil {
			return err
		}
		if err := checkTags(tx, userID, latest, seenTag); err != nil {
			return err
		}
		current, err := loadCurrent(tx, userID, records)
		if err != nil {
			return err
		}

		changes := changeSet{
			current:        current,
			hasOnlyNewKeys: len(current) == 0,
			latest:         Tag{sequence: latest.sequence, token: rand.Text()[:tokenLength]},
			now:            s.Now().UnixMilli(),
		}
		if outcome.Results, err = changes.resolveAll(records); err != nil {
			return err
		}
		if len(changes.writes) == 0 {
			outcome.LatestTag = latest
			return nil
		}
		outcome.LatestTag = changes.latest
		if err := saveChanges(tx, userID, &changes); err != nil {
			return err
		}
		return live.Notify(tx, userID)
	})
	if err != nil {
		return PushOutcome{}, fmt.Errorf("push records: %w", err)
	}
	return outcome, nil
}

// loadCurrent reads the stored envelope of each valid record. Only where the push is not a
// plain update does it also read the payload and the related conflict records.
func loadCurrent(tx *gorm.DB, userID uuid.UUID, records []Incoming) (map[Key]*Stored, error) {
	keys := make([]Key, 0, len(records))
	for _, record := range records {
		if record.rejection == nil {
			keys = append(keys, record.envelope.Key)
		}
	}
	current, err := findRecords(tx, userID, keys, withoutPayload)
	if err != nil {
		return nil, err
	}

	contestedKeys := make([][]Key, len(records))
	for index := range records {
		contestedKeys[index] = listContestedKeys(&records[index], current[records[index].envelope.Key])
	}
	// A conflict record can be far larger than its winner, so its size is read first.
	contested, err := findRecords(tx, userID, slices.Concat(contestedKeys...), withoutPayload)
	if err != nil {
		return nil, err
	}

	var admittedKeys []Key
	loadedBytes := 0
	for index, keys := range contestedKeys {
		if len(keys) > 0 && loadedBytes > maxStoredBytes {
			records[index].rejection = retryLaterRejection
			continue
		}
		for _, key := range keys {
			loadedBytes += contested[key].getSizeBytes()
		}
		admittedKeys = append(admittedKeys, keys...)
	}
	loaded, err := findRecords(tx, userID, admittedKeys, withPayload)
	maps.Copy(current, loaded)
	return current, err
}

// listContestedKeys returns the keys whose payloads are needed to resolve record against stored.
func listContestedKeys(record *Incoming, stored *Stored) []Key {
	if record.rejection != nil || stored == nil || isPlainUpdate(&record.envelope, &stored.Envelope) {
		return nil
	}
	keys := []Key{stored.Key, deriveConflictKey(&record.envelope)}
	if !stored.includes(&record.envelope) {
		return append(keys, deriveConflictKey(&stored.Envelope))
	}
	if stored.conflictID != "" {
		return append(keys, Key{Type: conflictType, ID: stored.conflictID})
	}
	return keys
}
