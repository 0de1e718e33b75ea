package app_test

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
)

type envelope struct {
	Type      string           `json:"type"`
	ID        string           `json:"id"`
	UpdatedAt int64            `json:"updatedAt"`
	DeviceID  string           `json:"deviceId"`
	Versions  map[string]int64 `json:"versions"`
	Payload   json.RawMessage  `json:"payload"`
	Purged    bool             `json:"purged"`
}

type storedRecord struct {
	envelope
	ChangeTag string
	StoredAt  int64
}

type failure struct {
	HTTPStatus         int
	Code               string
	CorrectedUpdatedAt int64
}

type recordResult struct {
	Status, ChangeTag string
	StoredAt          int64
	Current, Conflict *storedRecord
	Error             failure
}

type pushReply struct {
	ServerTime   int64
	LatestTag    string
	Results      []recordResult
	PhotoResults []struct {
		Status string
		Error  failure
	}
	MissingPhotos []string
}

type pullReply struct {
	LatestTag, Cursor string
	HasMore           bool
	RemainingCount    int64
	Records           []storedRecord
	MissingPhotos     []string
}

type photo struct {
	Hash string `json:"hash"`
	Data []byte `json:"data"`
}

// newContact returns a first version, written by "phone" at time 1000.
func newContact(id, payload string) envelope {
	return envelope{Type: "contact", ID: id, UpdatedAt: 1000, DeviceID: "phone",
		Versions: map[string]int64{"phone": 1}, Payload: json.RawMessage(payload)}
}

// editRecord returns the version that deviceID writes on top of base.
func editRecord(base envelope, deviceID string, updatedAt int64, payload string) envelope {
	base.Versions = maps.Clone(base.Versions)
	base.Versions[deviceID]++
	base.DeviceID, base.UpdatedAt, base.Payload = deviceID, updatedAt, json.RawMessage(payload)
	return base
}

func newPhoto(content string) photo {
	data := append([]byte{0xFF, 0xD8, 0xFF}, content...)
	return photo{Hash: fmt.Sprintf("%x", sha256.Sum256(data)), Data: data}
}

func newContactWithPhoto(id string, portrait photo) envelope {
	return newContact(id, fmt.Sprintf(`{"photoRef":%q}`, portrait.Hash))
}

func (c *client) sendPush(body any) (reply pushReply) {
	c.decodeSuccess(c.send(http.MethodPost, "/sync/push", body), &reply)
	return reply
}

func (c *client) pushRecords(records ...envelope) pushReply {
	return c.sendPush(object{"records": append([]envelope{}, records...)})
}

func (c *client) pushRecord(record envelope) recordResult {
	return c.pushRecords(record).Results[0]
}

func (c *client) pushWithPhoto(portrait photo, records ...envelope) pushReply {
	return c.sendPush(object{"records": append([]envelope{}, records...), "photos": []photo{portrait}})
}

func (c *client) pullPage(query string) (reply pullReply) {
	c.decodeSuccess(c.send(http.MethodGet, "/sync/pull?"+query, nil), &reply)
	return reply
}

func (c *client) pullEnvelopes() (envelopes []envelope) {
	for _, record := range c.pullPage("").Records {
		envelopes = append(envelopes, record.envelope)
	}
	return envelopes
}

func (c *client) downloadPhoto(hash string) response {
	return c.send(http.MethodGet, "/photos/"+hash, nil)
}

func listIDs(pages ...[]storedRecord) (ids []string) {
	for _, record := range slices.Concat(pages...) {
		ids = append(ids, record.ID)
	}
	return ids
}

func listStatuses(results []recordResult) (statuses []string) {
	for _, result := range results {
		statuses = append(statuses, result.Status)
	}
	return statuses
}
