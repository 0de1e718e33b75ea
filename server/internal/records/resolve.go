package records

import (
	"net/http"
	"time"
)

const maxClockSkew = 5 * time.Minute

// Result is the outcome of one pushed record.
type Result struct {
	Status string `json:"status"`
	Key
	ChangeTag Tag        `json:"changeTag,omitzero"`
	StoredAt  int64      `json:"storedAt,omitzero"`
	Current   *Stored    `json:"current,omitempty"`
	Conflict  *Stored    `json:"conflict,omitempty"`
	Error     *Rejection `json:"error,omitempty"`
}

// Rejection says why a record was not stored.
type Rejection struct {
	HTTPStatus         int    `json:"httpStatus"`
	Code               string `json:"code"`
	Message            string `json:"message"`
	CorrectedUpdatedAt int64  `json:"correctedUpdatedAt,omitzero"`
}

// changeSet applies the records of one push to the stored ones, in memory.
type changeSet struct {
	// current holds the stored records that the push touches, with its writes applied.
	current map[Key]*Stored
	// hasOnlyNewKeys is true when none of those records was stored before.
	hasOnlyNewKeys bool
	writes         []write
	// latest is the tag of the last write. Its token is this push's from the start.
	latest Tag
	now    int64
}

type write struct {
	record    *Stored
	photoHash string
}

// isPlainUpdate reports whether incoming replaces stored without a look at its payload.
func isPlainUpdate(incoming, stored *Envelope) bool {
	return !stored.includes(incoming) && incoming.includes(stored) && incoming.UpdatedAt > stored.UpdatedAt
}

// resolveAll defers the records after maxStoredBytes of results, which a push that repeats one
// key could otherwise multiply without bound.
func (c *changeSet) resolveAll(records []Incoming) ([]Result, error) {
	results := make([]Result, len(records))
	returnedBytes := 0
	for index, record := range records {
		if returnedBytes > maxStoredBytes && record.rejection == nil && c.current[record.envelope.Key] != nil {
			record.rejection = retryLaterRejection
		}
		result, err := c.resolve(&record)
		if err != nil {
			return nil, err
		}
		results[index] = result
		returnedBytes += result.Current.getSizeBytes() + result.Conflict.getSizeBytes()
	}
	return results, nil
}

func (c *changeSet) resolve(record *Incoming) (Result, error) {
	incoming := &record.envelope
	if record.rejection != nil {
		return Result{Status: "rejected", Key: incoming.Key, Error: record.rejection}, nil
	}
	stored := c.current[incoming.Key]
	if stored != nil && stored.includes(incoming) {
		return Result{Status: "superseded", Key: incoming.Key, Current: stored, Conflict: c.findEarlierConflict(incoming, stored)}, nil
	}
	if rejection := c.checkClock(incoming, stored); rejection != nil {
		return Result{Status: "rejected", Key: incoming.Key, Error: rejection}, nil
	}
	if stored != nil && !incoming.beats(&stored.Envelope) {
		conflict, err := c.keepLoser(&stored.Envelope, incoming)
		return Result{Status: "superseded", Key: incoming.Key, Current: stored, Conflict: conflict}, err
	}

	var conflict *Stored
	if stored != nil {
		var err error
		if conflict, err = c.keepLoser(incoming, &stored.Envelope); err != nil {
			return Result{}, err
		}
	}
	written := c.write(*incoming, record.photoHash)
	if conflict != nil {
		written.conflictID = conflict.ID
	}
	return Result{Status: "accepted", Key: incoming.Key, ChangeTag: written.ChangeTag, StoredAt: written.StoredAt, Conflict: conflict}, nil
}

// findEarlierConflict returns the conflict that the first push of incoming produced, if any.
func (c *changeSet) findEarlierConflict(incoming *Envelope, stored *Stored) *Stored {
	if stored.isSameVersion(incoming) {
		return c.current[Key{Type: conflictType, ID: stored.conflictID}]
	}
	return c.current[deriveConflictKey(incoming)]
}

// checkClock always accepts the correction that it returns, even when the stored version is
// itself ahead because the server's clock was set back.
func (c *changeSet) checkClock(incoming *Envelope, stored *Stored) *Rejection {
	corrected := c.now
	if stored != nil {
		corrected = max(corrected, stored.UpdatedAt+1)
	}
	if incoming.UpdatedAt <= max(c.now+maxClockSkew.Milliseconds(), corrected) {
		return nil
	}
	return &Rejection{HTTPStatus: http.StatusUnprocessableEntity, Code: "clock_ahead",
		Message: "updatedAt is more than 5 minutes ahead of the server's clock", CorrectedUpdatedAt: corrected}
}

// keepLoser returns the conflict record of loser, or nil when nothing is lost. An existing
// record is never rewritten, so a repeated push cannot undo a dismissal.
func (c *changeSet) keepLoser(winner, loser *Envelope) (*Stored, error) {
	if !isConflict(winner, loser) {
		return nil, nil
	}
	if existing := c.current[deriveConflictKey(loser)]; existing != nil {
		return existing, nil
	}
	conflict, err := buildConflict(loser)
	if err != nil {
		return nil, err
	}
	return c.write(conflict, findPhotoHash(loser.Type, loser.Payload)), nil
}

func (c *changeSet) write(envelope Envelope, photoHash string) *Stored {
	c.latest.sequence++
	written := &Stored{Envelope: envelope, ChangeTag: c.latest, StoredAt: c.now, sizeBytes: envelope.estimateSizeBytes()}
	c.current[envelope.Key] = written
	c.writes = append(c.writes, write{record: written, photoHash: photoHash})
	return written
}
