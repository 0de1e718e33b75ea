package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

// StartWorker runs jobs and schedules the cleanup until the returned function is called.
func (q *Queue) StartWorker(handlers Handlers, cleanupInterval time.Duration) (stop func(), err error) {
	mux := asynq.NewServeMux()
	mux.HandleFunc(signInMailTask, func(ctx context.Context, task *asynq.Task) error {
		requestID, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse the request id: %w: %w", err, asynq.SkipRetry)
		}
		return handlers.SendSignInMail(ctx, requestID)
	})
	mux.HandleFunc(cleanupTask, func(ctx context.Context, _ *asynq.Task) error {
		return handlers.RunCleanup(ctx)
	})

	logger := asynqLogger{q.logger}
	scheduler := asynq.NewScheduler(q.connection, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	if _, err := scheduler.Register("@every "+cleanupInterval.String(), asynq.NewTask(cleanupTask, nil), asynq.MaxRetry(0)); err != nil {
		return nil, fmt.Errorf("schedule %s: %w", cleanupTask, err)
	}
	worker := asynq.NewServer(q.connection, asynq.Config{
		Concurrency: 10,
		Logger:      logger,
		LogLevel:    asynq.WarnLevel,
		// A person is waiting for the mail, and asynq's default delays reach minutes.
		TaskCheckInterval:        200 * time.Millisecond,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return min(time.Second<<retryCount, maxRetryDelay)
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			q.logger.Error("job failed", "type", task.Type(), "error", err)
		}),
	})
	if err := worker.Start(mux); err != nil {
		return nil, fmt.Errorf("start the job worker: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		worker.Shutdown()
		return nil, fmt.Errorf("start the job scheduler: %w", err)
	}
	return func() {
		scheduler.Shutdown()
		worker.Shutdown()
	}, nil
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}
