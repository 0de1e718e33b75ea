// Package devserver runs the server with stand-ins for mail and Redis, and the /dev routes.
package devserver

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"net"
	"os"
	"strconv"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/wneessen/go-mail"

	"kithbook/server/internal/app"
	"kithbook/server/internal/auth"
	"kithbook/server/internal/config"
	"kithbook/server/internal/dev/clock"
	"kithbook/server/internal/dev/devdb"
	"kithbook/server/internal/dev/mailsink"
)

// ListeningPrefix starts the output line that ends with the server's base URL.
const ListeningPrefix = "Sync server listening on "

// Options holds the inputs of Run.
type Options struct {
	Environment map[string]string
	// IsThrowaway selects a new database and photo directory, which are removed on exit.
	IsThrowaway bool
	Output      io.Writer
}

// Run serves until ctx ends.
func Run(ctx context.Context, options Options) (err error) {
	environment := map[string]string{
		// A fixed key keeps devices signed in across restarts.
		"SECRET_KEY": "development-only-key-never-used-in-production",
		"SMTP_FROM":  "Kithbook <kithbook@example.com>",
		"LOG_LEVEL":  "warn",
	}
	maps.Copy(environment, options.Environment)
	if environment["DATABASE_URL"] == "" {
		return errors.New("set DATABASE_URL, for example to postgres://USER:PASSWORD@127.0.0.1:5432/kithbook_dev")
	}

	if options.IsThrowaway {
		if environment["DATABASE_URL"], err = devdb.DeriveUniqueURL(environment["DATABASE_URL"], "kithbook_throwaway"); err != nil {
			return err
		}
		if environment["PHOTO_DIRECTORY"], err = os.MkdirTemp("", "kithbook-photos-"); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, os.RemoveAll(environment["PHOTO_DIRECTORY"])) }()
	}
	if _, err := devdb.CreateIfMissing(ctx, environment["DATABASE_URL"]); err != nil {
		return err
	}
	if options.IsThrowaway {
		defer func() { err = errors.Join(err, devdb.Drop(context.WithoutCancel(ctx), environment["DATABASE_URL"])) }()
	}
	return runWithStandIns(ctx, environment, options.Output)
}

func runWithStandIns(ctx context.Context, environment map[string]string, output io.Writer) error {
	if environment["REDIS_URL"] == "" {
		redis, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start the Redis stand-in: %w", err)
		}
		defer redis.Close()
		environment["REDIS_URL"] = "redis://" + redis.Addr()
	}
	sink, err := mailsink.Start(ctx, func(email, code string) {
		_, _ = fmt.Fprintf(output, "Sign-in code for %s: %s\n", email, code)
	})
	if err != nil {
		return err
	}
	defer func() { _ = sink.Close() }()
	maps.Copy(environment, map[string]string{
		"SMTP_HOST": "127.0.0.1", "SMTP_PORT": strconv.Itoa(sink.Port()),
		"SMTP_IMPLICIT_TLS": "false", "SMTP_USERNAME": "", "SMTP_PASSWORD": "",
	})

	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	return serve(ctx, settings, sink, output)
}

func serve(ctx context.Context, settings config.Config, sink *mailsink.Sink, output io.Writer) (err error) {
	serverClock := &clock.Clock{}
	limit := auth.Limit{Count: 100_000, Window: time.Minute}
	options := app.DefaultOptions(slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: settings.LogLevel})))
	options.Now = serverClock.Now
	options.Limits = auth.Limits{RequestsPerEmail: limit, RequestsPerClient: limit, FailuresPerEmail: limit, FailuresPerClient: limit}
	options.MailOptions = []mail.Option{mail.WithTLSPolicy(mail.NoTLS)}

	server, err := app.New(ctx, settings, options)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	(&routes{db: server.DB, databaseURL: settings.DatabaseURL, sink: sink, clock: serverClock}).register(server.Router)

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	_, _ = fmt.Fprintf(output, "%shttp://%s\n", ListeningPrefix, listener.Addr())
	return server.Serve(ctx, listener)
}
