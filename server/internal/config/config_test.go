package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kithbook/server/internal/config"
)

func buildRequiredEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://db.example.com/kithbook",
		"REDIS_URL":    "redis://redis.example.com",
		"SECRET_KEY":   strings.Repeat("k", 32),
		"SMTP_HOST":    "smtp.example.com",
		"SMTP_FROM":    "Kithbook <signin@example.com>",
	}
}

func TestDefaultsAreLoopbackWithNoProxiesOrOrigins(t *testing.T) {
	actual, err := config.Load(buildRequiredEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8787", actual.ListenAddress)
	assert.Empty(t, actual.TrustedProxies)
	assert.Empty(t, actual.AllowedOrigins)
	assert.False(t, actual.S3.IsConfigured())
}

func TestEveryMissingVariableIsNamedAtOnce(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for name := range buildRequiredEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidVariableIsNamedWithoutItsValue(t *testing.T) {
	for name, value := range map[string]string{
		"LISTEN_ADDRESS":           "8787",
		"DATABASE_URL":             "mysql://user:hunter2@host",
		"DATABASE_MAX_CONNECTIONS": "-7",
		"REDIS_URL":                "http://user:hunter2@host",
		"SECRET_KEY":               "hunter2",
		"ALLOWED_ORIGINS":          "*",
		"TRUSTED_PROXIES":          "proxy.example.com",
		"SMTP_PORT":                "70000",
		"SMTP_FROM":                "nobody",
		"SMTP_PASSWORD":            "hunter2",
		"S3_BUCKET":                "photos",
	} {
		environment := buildRequiredEnvironment()
		environment[name] = value

		_, err := config.Load(environment)

		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), value)
	}
}
