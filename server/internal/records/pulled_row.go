package records

import "strconv"

// pulledRow is a Stored whose versions and payload remain JSON text.
type pulledRow struct {
	Key
	deviceID            string
	updatedAt, storedAt int64
	tag                 Tag
	purged              bool
	versions, payload   string
}

// appendJSON appends the JSON of Stored. encoding/json would parse each payload again, and
// building the text in SQL doubles PostgreSQL's time.
func (r *pulledRow) appendJSON(buffer []byte) []byte {
	buffer = appendASCIIString(append(buffer, `{"type":`...), r.Type)
	buffer = appendASCIIString(append(buffer, `,"id":`...), r.ID)
	buffer = strconv.AppendInt(append(buffer, `,"updatedAt":`...), r.updatedAt, 10)
	buffer = appendASCIIString(append(buffer, `,"deviceId":`...), r.deviceID)
	buffer = append(append(buffer, `,"versions":`...), r.versions...)
	buffer = strconv.AppendBool(append(buffer, `,"purged":`...), r.purged)
	buffer = r.tag.appendJSON(append(buffer, `,"changeTag":`...))
	buffer = strconv.AppendInt(append(buffer, `,"storedAt":`...), r.storedAt, 10)
	buffer = append(append(buffer, `,"payload":`...), r.payload...)
	return append(buffer, '}')
}

// appendASCIIString appends value as a JSON string. A push admits only printable ASCII in
// types and ids.
func appendASCIIString(buffer []byte, value string) []byte {
	buffer = append(buffer, '"')
	for _, character := range []byte(value) {
		if character == '"' || character == '\\' {
			buffer = append(buffer, '\\')
		}
		buffer = append(buffer, character)
	}
	return append(buffer, '"')
}
