package live

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

const (
	channelName    = "record_changes"
	reconnectDelay = time.Second
	pingInterval   = 30 * time.Second
)

// Notify announces a change of userID to every instance when tx commits.
func Notify(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec("SELECT pg_notify(?, ?)", channelName, userID.String()).Error
}

// Listen forwards notifications to hub until ctx ends, and reconnects after a failure.
func Listen(ctx context.Context, config *pgx.ConnConfig, hub *Hub, logger *slog.Logger) {
	for ctx.Err() == nil {
		if err := forwardNotifications(ctx, config, hub); ctx.Err() == nil {
			logger.Error("change listener disconnected", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
}

func forwardNotifications(ctx context.Context, config *pgx.ConnConfig, hub *Hub) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return err
	}
	// Notifications sent while no connection listened are lost, so every device pulls once.
	hub.publishToAll()

	for {
		waitContext, cancel := context.WithTimeout(ctx, pingInterval)
		notification, err := connection.WaitForNotification(waitContext)
		cancel()
		if pgconn.Timeout(err) {
			err = pingConnection(ctx, connection)
		} else if err == nil {
			if userID, parseErr := uuid.Parse(notification.Payload); parseErr == nil {
				hub.publish(userID)
			}
		}
		if err != nil {
			return err
		}
	}
}

// pingConnection detects a connection that a firewall dropped silently.
func pingConnection(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, pingInterval)
	defer cancel()
	return connection.Ping(ctx)
}
