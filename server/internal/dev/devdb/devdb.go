// Package devdb creates and drops PostgreSQL databases for development and tests.
package devdb

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"kithbook/server/internal/database"
)

const (
	unknownDatabaseCode   = "3D000"
	duplicateDatabaseCode = "42P04"
	uniqueViolationCode   = "23505"
)

// DeriveUniqueURL returns serverURL with a database name of prefix and a random suffix.
func DeriveUniqueURL(serverURL, prefix string) (string, error) {
	parsed, err := url.Parse(serverURL)
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") {
		return "", errors.New("the database URL must have the form postgres://user:password@host:port/database")
	}
	parsed.Path = "/" + prefix + "_" + strings.ToLower(rand.Text()[:12])
	return parsed.String(), nil
}

// CreateIfMissing reports whether it had to create the database of databaseURL.
func CreateIfMissing(ctx context.Context, databaseURL string) (isCreated bool, err error) {
	config, err := database.ParseURL(databaseURL)
	if err != nil {
		return false, err
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return false, connection.Close(ctx)
	}
	if getErrorCode(err) != unknownDatabaseCode {
		return false, explainConnectError(config, err)
	}
	err = executeOnServer(ctx, config, "CREATE DATABASE %s ENCODING 'UTF8' TEMPLATE template0")
	if code := getErrorCode(err); code == duplicateDatabaseCode || code == uniqueViolationCode {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("cannot create the database %q; create it with createdb, or give the role %q CREATEDB: %w",
			config.Database, config.User, err)
	}
	return true, nil
}

// Drop drops the database of databaseURL and ends its connections.
func Drop(ctx context.Context, databaseURL string) error {
	config, err := database.ParseURL(databaseURL)
	if err != nil {
		return err
	}
	return executeOnServer(ctx, config, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeOnServer runs format, with the quoted name of target, in the postgres database.
func executeOnServer(ctx context.Context, target *pgx.ConnConfig, format string) error {
	config := target.Copy()
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(format, pgx.Identifier{target.Database}.Sanitize()))
	return errors.Join(err, connection.Close(ctx))
}

func getErrorCode(err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code
	}
	return ""
}

func explainConnectError(config *pgx.ConnConfig, err error) error {
	if getErrorCode(err) != "" {
		return fmt.Errorf("PostgreSQL at %s:%d refused the login of role %q. Set DATABASE_URL (TEST_DATABASE_URL for tests) to "+
			"postgres://USER:PASSWORD@HOST:PORT/DATABASE, with a role that can create databases.\n%w",
			config.Host, config.Port, config.User, err)
	}
	return fmt.Errorf("PostgreSQL is unreachable at %s:%d. Start it (`sudo service postgresql start` or "+
		"`brew services start postgresql`), or set DATABASE_URL (TEST_DATABASE_URL for tests) to a running server.\n%w",
		config.Host, config.Port, err)
}
