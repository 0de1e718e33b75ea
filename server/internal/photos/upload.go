package photos

import (
	"bytes"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"regexp"
)

// MaxPhotoBytes is the size limit of one JPEG file.
const MaxPhotoBytes = 150 * 1024

var (
	hashPattern   = regexp.MustCompile(`^[0-9a-f]{64}$`)
	jpegSignature = []byte{0xFF, 0xD8, 0xFF}
)

// Upload is one photo of a push. Data is base64.
type Upload struct {
	Hash string `json:"hash"`
	Data string `json:"data"`
}

// Result is the outcome of one Upload.
type Result struct {
	Hash   string     `json:"hash"`
	Status string     `json:"status"`
	Error  *Rejection `json:"error,omitempty"`
}

// Rejection says why an Upload was not stored.
type Rejection struct {
	Code    string `json:"code"`
	Message string `json:"message"`
}

// IsHash reports whether value is a lower-case hexadecimal SHA-256.
func IsHash(value string) bool {
	return hashPattern.MatchString(value)
}

func (u Upload) decode() ([]byte, *Rejection) {
	data, err := base64.StdEncoding.DecodeString(u.Data)
	switch {
	case err != nil:
		return nil, &Rejection{"invalid_photo", "data must be padded base64"}
	case len(data) > MaxPhotoBytes:
		return nil, &Rejection{"photo_too_large", fmt.Sprintf("the photo has %d bytes; the limit is %d", len(data), MaxPhotoBytes)}
	case !bytes.HasPrefix(data, jpegSignature):
		return nil, &Rejection{"invalid_photo", "data must be a JPEG file"}
	}
	if digest := sha256.Sum256(data); hex.EncodeToString(digest[:]) != u.Hash {
		return nil, &Rejection{"hash_mismatch", "hash must be the lower-case hexadecimal SHA-256 of data"}
	}
	return data, nil
}
