// Package jobs runs background work on asynq. No other package imports asynq.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	signInMailTask = "mail:sign_in"
	cleanupTask    = "cleanup"

	enqueueTimeout = 3 * time.Second
	mailTimeout    = time.Minute
	// The delays of these retries add up to about the lifetime of a code.
	maxMailRetries = 13
	maxRetryDelay  = time.Minute
)

// Handlers holds the work that the jobs do.
type Handlers struct {
	SendSignInMail func(ctx context.Context, requestID uuid.UUID) error
	// RunCleanup must be idempotent, because every instance schedules it.
	RunCleanup func(ctx context.Context) error
}

// Queue enqueues and runs jobs.
type Queue struct {
	connection connectionOptions
	client     *asynq.Client
	logger     *slog.Logger
}

// connectionOptions gives asynq go-redis's URL parsing; asynq's own drops the user name.
type connectionOptions struct {
	options redis.Options
}

func (c connectionOptions) MakeRedisClient() any {
	return redis.NewClient(&c.options)
}

// New returns a Queue without connecting, so the server starts while Redis is down.
func New(redisURL string, logger *slog.Logger) (*Queue, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	connection := connectionOptions{*options}
	return &Queue{connection: connection, client: asynq.NewClient(connection), logger: logger}, nil
}

// EnqueueSignInMail queues the mail of requestID. Only the id reaches Redis.
func (q *Queue) EnqueueSignInMail(ctx context.Context, requestID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(signInMailTask, []byte(requestID.String()))
	if _, err := q.client.EnqueueContext(ctx, task, asynq.MaxRetry(maxMailRetries), asynq.Timeout(mailTimeout)); err != nil {
		return fmt.Errorf("enqueue %s: %w", signInMailTask, err)
	}
	return nil
}

// Ping reports whether Redis answers before ctx ends.
func (q *Queue) Ping(ctx context.Context) error {
	result := make(chan error, 1)
	go func() { result <- q.client.Ping() }()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return ctx.Err()
	}
}

// Close closes the connections that enqueue jobs.
func (q *Queue) Close() error {
	return q.client.Close()
}
