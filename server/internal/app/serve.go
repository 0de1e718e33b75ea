package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"kithbook/server/internal/api"
	"kithbook/server/internal/database"
	"kithbook/server/internal/jobs"
	"kithbook/server/internal/live"
)

const shutdownTimeout = 20 * time.Second

// Serve runs the HTTP server, the job worker and the change listener until ctx ends, and then
// lets running requests and jobs finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	connectionConfig, err := database.ParseURL(a.settings.DatabaseURL)
	if err != nil {
		return err
	}
	handler, err := api.CompressResponses(a.Router)
	if err != nil {
		return err
	}
	stopWorker, err := a.queue.StartWorker(
		jobs.Handlers{SendSignInMail: a.api.Auth.SendCode, RunCleanup: a.RunCleanup}, a.options.CleanupInterval)
	if err != nil {
		return err
	}
	defer stopWorker()

	var background sync.WaitGroup
	defer background.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	background.Go(func() { live.Listen(ctx, connectionConfig, a.api.Hub, a.options.Logger) })

	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       api.RequestTimeout,
		WriteTimeout:      2 * api.RequestTimeout,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
		ErrorLog:          slog.NewLogLogger(a.options.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err = <-serveErrors:
	case <-ctx.Done():
	}
	return errors.Join(err, a.shutDown(context.WithoutCancel(ctx), server))
}

func (a *App) shutDown(ctx context.Context, server *http.Server) error {
	ctx, cancel := context.WithTimeout(ctx, shutdownTimeout)
	defer cancel()
	close(a.shutdown)
	if err := server.Shutdown(ctx); err != nil {
		return errors.Join(fmt.Errorf("finish the running requests: %w", err), server.Close())
	}
	a.api.WaitForSockets()
	return nil
}
