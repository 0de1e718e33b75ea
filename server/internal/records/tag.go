package records

import (
	"database/sql"
	"errors"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Tag is a position in an account's history. A restored database reuses sequences but never
// tokens, which is how the tags that it has lost are recognized. The zero Tag is the beginning.
type Tag struct {
	sequence int64
	token    string
}

// ParseTag parses "<sequence>-<token>". The empty string is the zero Tag.
func ParseTag(text string) (Tag, error) {
	if text == "" {
		return Tag{}, nil
	}
	sequenceText, token, _ := strings.Cut(text, "-")
	sequence, err := strconv.ParseInt(sequenceText, 10, 64)
	if err != nil || sequence < 1 {
		return Tag{}, ErrUnknownTag
	}
	return Tag{sequence: sequence, token: token}, nil
}

// MarshalJSON encodes the zero Tag as null.
func (t Tag) MarshalJSON() ([]byte, error) {
	return t.appendJSON(nil), nil
}

func (t Tag) appendJSON(buffer []byte) []byte {
	if t.sequence == 0 {
		return append(buffer, "null"...)
	}
	buffer = strconv.AppendInt(append(buffer, '"'), t.sequence, 10)
	buffer = append(append(buffer, '-'), t.token...)
	return append(buffer, '"')
}

// readLatestTag reads the account's counter. lockClause is appended to the query.
func readLatestTag(tx *gorm.DB, userID uuid.UUID, lockClause string) (Tag, error) {
	var latest Tag
	err := tx.Raw("SELECT last_sequence, last_token FROM users WHERE id = ? "+lockClause, userID).
		Row().Scan(&latest.sequence, &latest.token)
	if errors.Is(err, sql.ErrNoRows) {
		return Tag{}, ErrUnknownUser
	}
	return latest, err
}

// checkTags returns ErrUnknownTag unless a push of this account issued each of tags.
func checkTags(tx *gorm.DB, userID uuid.UUID, latest Tag, tags ...Tag) error {
	for _, tag := range tags {
		if tag.sequence == 0 || tag == latest {
			continue
		}
		var tokens []string
		err := tx.Table("pushes").Where("user_id = ? AND last_sequence >= ?", userID, tag.sequence).
			Order("last_sequence").Limit(1).Pluck("token", &tokens).Error
		if err != nil {
			return err
		}
		if len(tokens) == 0 || tokens[0] != tag.token {
			return ErrUnknownTag
		}
	}
	return nil
}
