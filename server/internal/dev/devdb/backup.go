package devdb

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

var backupTables = []string{"records", "pushes", "photos"}

// Backup is a copy of one account's sync state. It leaves out sessions and photo files.
type Backup struct {
	userID       uuid.UUID
	lastSequence int64
	lastToken    string
	tables       map[string][]byte
}

// BackUpUser copies the sync state of userID. It returns pgx.ErrNoRows for an unknown user.
func BackUpUser(ctx context.Context, databaseURL string, userID uuid.UUID) (*Backup, error) {
	backup := &Backup{userID: userID, tables: map[string][]byte{}}
	return backup, runTransaction(ctx, databaseURL, func(tx pgx.Tx) error {
		err := tx.QueryRow(ctx, "SELECT last_sequence, last_token FROM users WHERE id = $1 FOR NO KEY UPDATE", userID).
			Scan(&backup.lastSequence, &backup.lastToken)
		if err != nil {
			return err
		}
		for _, table := range backupTables {
			var rows bytes.Buffer
			statement := fmt.Sprintf("COPY (SELECT * FROM %s WHERE user_id = '%s') TO STDOUT", table, userID)
			if _, err := tx.Conn().PgConn().CopyTo(ctx, &rows, statement); err != nil {
				return err
			}
			backup.tables[table] = rows.Bytes()
		}
		return nil
	})
}

// Restore puts the account back as restoring the whole database would.
func (b *Backup) Restore(ctx context.Context, databaseURL string) error {
	return runTransaction(ctx, databaseURL, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, "UPDATE users SET last_sequence = $1, last_token = $2 WHERE id = $3", b.lastSequence, b.lastToken, b.userID)
		if err != nil {
			return err
		}
		for table, rows := range b.tables {
			if _, err := tx.Exec(ctx, "DELETE FROM "+table+" WHERE user_id = $1", b.userID); err != nil {
				return err
			}
			if _, err := tx.Conn().PgConn().CopyFrom(ctx, bytes.NewReader(rows), "COPY "+table+" FROM STDIN"); err != nil {
				return err
			}
		}
		return nil
	})
}

func runTransaction(ctx context.Context, databaseURL string, operation func(pgx.Tx) error) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	return errors.Join(pgx.BeginFunc(ctx, connection, operation), connection.Close(ctx))
}
