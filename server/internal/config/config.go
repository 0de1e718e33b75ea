// Package config reads and validates the server's settings.
package config

import (
	"errors"
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/server.md describes each variable.
type Config struct {
	ListenAddress          string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8787"`
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string     `env:"REDIS_URL,notEmpty"`
	SecretKey              string     `env:"SECRET_KEY,notEmpty"`
	AllowedOrigins         []string   `env:"ALLOWED_ORIGINS"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	PhotoDirectory         string     `env:"PHOTO_DIRECTORY" envDefault:"data/photos"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SMTP                   SMTP       `envPrefix:"SMTP_"`
	S3                     S3         `envPrefix:"S3_"`
}

// SMTP holds the settings of the mail relay.
type SMTP struct {
	Host        string `env:"HOST,notEmpty"`
	Port        int    `env:"PORT" envDefault:"587"`
	ImplicitTLS bool   `env:"IMPLICIT_TLS"`
	Username    string `env:"USERNAME"`
	Password    string `env:"PASSWORD"`
	From        string `env:"FROM,notEmpty"`
}

// S3 holds the settings of the optional S3-compatible photo store.
type S3 struct {
	Endpoint        string `env:"ENDPOINT"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// IsConfigured reports whether photos go to S3 instead of PhotoDirectory.
func (s S3) IsConfigured() bool {
	return s.Endpoint != "" || s.Bucket != "" || s.AccessKeyID != "" || s.SecretAccessKey != ""
}

// Load parses environment and reports all missing settings, or else all invalid ones.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err == nil {
		err = errors.Join(config.validate()...)
	}
	if err != nil {
		return Config{}, fmt.Errorf("invalid configuration: %w", err)
	}
	return config, nil
}
