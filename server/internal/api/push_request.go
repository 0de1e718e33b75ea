package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"kithbook/server/internal/photos"
	"kithbook/server/internal/records"
)

const maxPushPhotos = 200

type pushRequest struct {
	latestTag string
	records   []records.Incoming
	photos    []photos.Upload
}

// decodePushRequest decodes element by element, so that an element of the wrong shape fails
// alone and an overlong array is refused before it is in memory.
func decodePushRequest(body io.Reader) (pushRequest, error) {
	var request pushRequest
	decoder := json.NewDecoder(body)
	if err := expectDelimiter(decoder, '{'); err != nil {
		return request, err
	}
	for decoder.More() {
		key, err := decoder.Token()
		if err != nil {
			return request, err
		}
		switch key {
		case "latestTag":
			err = decoder.Decode(&request.latestTag)
		case "records":
			request.records, err = decodeArray(decoder, records.MaxPushRecords, "records", records.DecodeIncoming)
		case "photos":
			request.photos, err = decodeArray(decoder, maxPushPhotos, "photos", decodeUpload)
		default:
			err = decoder.Decode(new(json.RawMessage))
		}
		if err != nil {
			return request, err
		}
	}
	if request.records == nil {
		return request, errors.New("records is required")
	}
	return request, expectDelimiter(decoder, '}')
}

func decodeArray[T any](decoder *json.Decoder, limit int, name string, decodeElement func(*json.Decoder) (T, error)) ([]T, error) {
	if err := expectDelimiter(decoder, '['); err != nil {
		return nil, fmt.Errorf("%s: %w", name, err)
	}
	elements := []T{}
	for decoder.More() {
		if len(elements) == limit {
			return nil, newTooLargeError(int64(limit), name)
		}
		element, err := decodeElement(decoder)
		if err != nil {
			return nil, err
		}
		elements = append(elements, element)
	}
	return elements, expectDelimiter(decoder, ']')
}

// decodeUpload leaves a field of the wrong type empty, which rejects that photo later.
func decodeUpload(decoder *json.Decoder) (photos.Upload, error) {
	var upload photos.Upload
	err := decoder.Decode(&upload)
	if errors.As(err, new(*json.UnmarshalTypeError)) {
		return upload, nil
	}
	return upload, err
}

func expectDelimiter(decoder *json.Decoder, expected json.Delim) error {
	actual, err := decoder.Token()
	if err == nil && actual != expected {
		return fmt.Errorf("expected %q at byte %d", expected.String(), decoder.InputOffset())
	}
	return err
}
