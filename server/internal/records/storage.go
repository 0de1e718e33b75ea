package records

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kithbook/server/internal/database"
)

// payloadColumn is the SQL expression that findRecords reads as the payload.
type payloadColumn string

const (
	withPayload    payloadColumn = "payload"
	withoutPayload payloadColumn = "NULL"
)

const replaceExisting = `
	ON CONFLICT (user_id, type, id) DO UPDATE SET
		token = excluded.token, stored_at = excluded.stored_at, sequence = excluded.sequence,
		updated_at = excluded.updated_at, device_id = excluded.device_id, versions = excluded.versions,
		purged = excluded.purged, payload = excluded.payload, size_bytes = excluded.size_bytes,
		photo_hash = excluded.photo_hash, conflict_id = excluded.conflict_id`

// findRecords makes one primary key lookup per key. LIMIT stops the planner from turning the
// lateral join into a scan of the whole account.
func findRecords(tx *gorm.DB, userID uuid.UUID, keys []Key, payload payloadColumn) (map[Key]*Stored, error) {
	found := make(map[Key]*Stored, len(keys))
	if len(keys) == 0 {
		return found, nil
	}
	types, ids := make([]string, len(keys)), make([]string, len(keys))
	for index, key := range keys {
		types[index], ids[index] = key.Type, key.ID
	}
	rows, err := tx.Raw(`
		SELECT stored.* FROM unnest(?::text[], ?::text[]) AS pushed (type, id), LATERAL (
			SELECT type, id, sequence, token, stored_at, updated_at, device_id, purged,
				conflict_id, size_bytes, versions, `+string(payload)+`
			FROM records WHERE user_id = ? AND type = pushed.type AND id = pushed.id LIMIT 1) AS stored`,
		database.BindArray(types), database.BindArray(ids), userID).Rows()
	if err != nil {
		return nil, err
	}
	defer func() { _ = rows.Close() }()

	for rows.Next() {
		var record Stored
		var versions []byte
		err := rows.Scan(&record.Type, &record.ID, &record.ChangeTag.sequence, &record.ChangeTag.token,
			&record.StoredAt, &record.UpdatedAt, &record.DeviceID, &record.Purged,
			&record.conflictID, &record.sizeBytes, &versions, (*[]byte)(&record.Payload))
		if err != nil {
			return nil, err
		}
		if err := json.Unmarshal(versions, &record.Versions); err != nil {
			return nil, err
		}
		found[record.Key] = &record
	}
	return found, rows.Err()
}

// saveChanges upserts the last write of each key in one statement, and advances the counter.
func saveChanges(tx *gorm.DB, userID uuid.UUID, changes *changeSet) error {
	var (
		types, ids, deviceIDs, versions, payloads, photoHashes, conflictIDs []string
		sequences, updatedAts                                               []int64
		purgedFlags                                                         []bool
	)
	for _, write := range changes.writes {
		record := write.record
		if changes.current[record.Key] != record {
			continue
		}
		vector, err := json.Marshal(record.Versions)
		if err != nil {
			return err
		}
		types, ids = append(types, record.Type), append(ids, record.ID)
		sequences, updatedAts = append(sequences, record.ChangeTag.sequence), append(updatedAts, record.UpdatedAt)
		deviceIDs, versions = append(deviceIDs, record.DeviceID), append(versions, string(vector))
		purgedFlags, payloads = append(purgedFlags, record.Purged), append(payloads, string(record.Payload))
		photoHashes, conflictIDs = append(photoHashes, write.photoHash), append(conflictIDs, record.conflictID)
	}

	// A plain insert is faster, and a first upload is the largest push.
	conflictClause := replaceExisting
	if changes.hasOnlyNewKeys {
		conflictClause = ""
	}
	err := tx.Exec(`
		INSERT INTO records (user_id, token, stored_at, type, id, sequence, updated_at, device_id,
			versions, purged, payload, size_bytes, photo_hash, conflict_id)
		SELECT ?, ?, ?, type, id, sequence, updated_at, device_id,
			versions::json, purged, payload::json, octet_length(payload) + octet_length(versions), photo_hash, conflict_id
		FROM unnest(?::text[], ?::text[], ?::bigint[], ?::bigint[], ?::text[], ?::text[], ?::boolean[], ?::text[], ?::text[], ?::text[])
			AS written (type, id, sequence, updated_at, device_id, versions, purged, payload, photo_hash, conflict_id)`+conflictClause,
		userID, changes.latest.token, changes.now,
		database.BindArray(types), database.BindArray(ids), database.BindArray(sequences),
		database.BindArray(updatedAts), database.BindArray(deviceIDs), database.BindArray(versions),
		database.BindArray(purgedFlags), database.BindArray(payloads), database.BindArray(photoHashes),
		database.BindArray(conflictIDs)).Error
	if err != nil {
		return err
	}
	return tx.Exec(`
		WITH advanced AS (
			UPDATE users SET last_sequence = ?, last_token = ? WHERE id = ? RETURNING id, last_sequence, last_token)
		INSERT INTO pushes (user_id, last_sequence, token) SELECT * FROM advanced`,
		changes.latest.sequence, changes.latest.token, userID).Error
}
