package records

import (
	"context"
	"crypto/rand"
	"fmt"
	"maps"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kithbook/server/internal/live"
)

const (
	// MaxPushRecords is the record limit of one push.
	MaxPushRecords = 5000
	// maxLoadedBytes bounds the stored payloads that one push reads and returns.
	maxLoadedBytes = 16 << 20
	tokenLength    = 12
)

// PushOutcome holds one result per pushed record, in order.
type PushOutcome struct {
	Results   []Result
	LatestTag Tag
}

// Push stores the winning versions of records in one transaction. seenTag is the newest tag
// that the device has seen.
func (s *Service) Push(ctx context.Context, userID uuid.UUID, seenTag Tag, records []Incoming) (PushOutcome, error) {
	outcome := PushOutcome{Results: make([]Result, len(records))}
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
		for index := range records {
			if outcome.Results[index], err = changes.resolve(&records[index]); err != nil {
				return err
			}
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

	var contestedKeys []Key
	loadedBytes := 0
	for index := range records {
		record := &records[index]
		stored := current[record.envelope.Key]
		if record.rejection != nil || stored == nil || isPlainUpdate(&record.envelope, &stored.Envelope) {
			continue
		}
		if loadedBytes > maxLoadedBytes {
			record.rejection = &Rejection{HTTPStatus: http.StatusTooManyRequests, Code: "retry_later",
				Message: "the response reached its size limit; push the record again"}
			continue
		}
		loadedBytes += stored.payloadBytes
		contestedKeys = append(contestedKeys, stored.Key, deriveConflictKey(&record.envelope))
		if !stored.includes(&record.envelope) {
			contestedKeys = append(contestedKeys, deriveConflictKey(&stored.Envelope))
		} else if stored.conflictID != "" {
			contestedKeys = append(contestedKeys, Key{Type: conflictType, ID: stored.conflictID})
		}
	}
	contested, err := findRecords(tx, userID, contestedKeys, withPayload)
	maps.Copy(current, contested)
	return current, err
}
