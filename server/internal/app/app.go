// Package app assembles one server instance from its settings.
package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/wneessen/go-mail"
	"gorm.io/gorm"

	"kithbook/server/internal/api"
	"kithbook/server/internal/auth"
	"kithbook/server/internal/blobstore"
	"kithbook/server/internal/config"
	"kithbook/server/internal/database"
	"kithbook/server/internal/jobs"
	"kithbook/server/internal/live"
	"kithbook/server/internal/mailer"
	"kithbook/server/internal/photos"
	"kithbook/server/internal/records"
)

// Options holds what an entry point hands in besides the settings.
type Options struct {
	Logger          *slog.Logger
	Now             func() time.Time
	Limits          auth.Limits
	CleanupInterval time.Duration
	MailOptions     []mail.Option
}

// DefaultOptions returns the production Options.
func DefaultOptions(logger *slog.Logger) Options {
	return Options{Logger: logger, Now: time.Now, Limits: auth.DefaultLimits(), CleanupInterval: 15 * time.Minute}
}

// App is one instance. It keeps no state that another instance needs.
type App struct {
	Router *gin.Engine
	DB     *gorm.DB

	settings config.Config
	options  Options
	api      *api.Server
	queue    *jobs.Queue
	shutdown chan struct{}
}

// New connects to PostgreSQL and migrates it. The caller must call Close.
func New(ctx context.Context, settings config.Config, options Options) (*App, error) {
	blobs, err := blobstore.Open(settings)
	if err != nil {
		return nil, err
	}
	sender, err := mailer.New(settings.SMTP, options.MailOptions...)
	if err != nil {
		return nil, err
	}
	queue, err := jobs.New(settings.RedisURL, options.Logger)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, errors.Join(err, queue.Close())
	}

	app := &App{DB: db, settings: settings, options: options, queue: queue, shutdown: make(chan struct{})}
	app.api = &api.Server{
		Auth: &auth.Service{
			DB: db, SecretKey: []byte(settings.SecretKey), Limits: options.Limits, Queue: queue, Mailer: sender, Now: options.Now,
		},
		Records:        &records.Service{DB: db, Now: options.Now},
		Photos:         &photos.Service{DB: db, Blobs: blobs, Logger: options.Logger, Now: options.Now},
		Hub:            &live.Hub{},
		PingDatabase:   func(ctx context.Context) error { return db.WithContext(ctx).Exec("SELECT 1").Error },
		PingQueue:      queue.Ping,
		AllowedOrigins: settings.AllowedOrigins,
		TrustedProxies: settings.TrustedProxies,
		Logger:         options.Logger,
		Now:            options.Now,
		Shutdown:       app.shutdown,
	}
	if app.Router, err = app.api.BuildRouter(); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// RunCleanup is the periodic job: it removes expired rows and unused photos.
func (a *App) RunCleanup(ctx context.Context) error {
	return errors.Join(
		a.api.Auth.DeleteExpired(ctx),
		a.api.Photos.SweepDeletedUsers(ctx),
		a.api.Photos.DeleteUnreferenced(ctx),
	)
}

// Close closes the connections to Redis and PostgreSQL.
func (a *App) Close() error {
	return errors.Join(a.queue.Close(), database.Close(a.DB))
}
