package config

import (
	"errors"
	"net"
	"net/mail"
	"net/netip"
	"net/url"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

const minSecretKeyBytes = 32

// validate names variables and never quotes their values, which can hold passwords.
func (c Config) validate() []error {
	var problems []error
	check := func(isValid bool, message string) {
		if !isValid {
			problems = append(problems, errors.New(message))
		}
	}

	_, _, err := net.SplitHostPort(c.ListenAddress)
	check(err == nil, "LISTEN_ADDRESS must have the form host:port")
	_, err = pgx.ParseConfig(c.DatabaseURL)
	check(err == nil, "DATABASE_URL must have the form postgres://user:password@host:port/database")
	check(c.DatabaseMaxConnections >= 2, "DATABASE_MAX_CONNECTIONS must be at least 2")
	_, err = redis.ParseURL(c.RedisURL)
	check(err == nil, "REDIS_URL must have the form redis://user:password@host:port/database")
	check(len(c.SecretKey) >= minSecretKeyBytes, "SECRET_KEY must have at least 32 bytes; generate one with `openssl rand -hex 32`")

	for _, origin := range c.AllowedOrigins {
		check(isOrigin(origin), "each entry of ALLOWED_ORIGINS must have the form https://host or http://host:port")
	}
	for _, proxy := range c.TrustedProxies {
		check(isAddressOrPrefix(proxy), "each entry of TRUSTED_PROXIES must be an IP address or a CIDR prefix")
	}

	check(c.SMTP.Port >= 1 && c.SMTP.Port <= 65535, "SMTP_PORT must be between 1 and 65535")
	_, err = mail.ParseAddress(c.SMTP.From)
	check(err == nil, "SMTP_FROM must be an email address")
	check((c.SMTP.Username == "") == (c.SMTP.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together")

	if c.S3.IsConfigured() {
		_, isURL := parseHTTPURL(c.S3.Endpoint)
		check(isURL, "S3_ENDPOINT must be an http or https URL")
		check(c.S3.Bucket != "" && c.S3.AccessKeyID != "" && c.S3.SecretAccessKey != "",
			"S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together")
	}
	return problems
}

func parseHTTPURL(value string) (*url.URL, bool) {
	parsed, err := url.Parse(value)
	return parsed, err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}

func isOrigin(value string) bool {
	parsed, isURL := parseHTTPURL(value)
	return isURL && value == parsed.Scheme+"://"+parsed.Host
}

func isAddressOrPrefix(value string) bool {
	_, addressErr := netip.ParseAddr(value)
	_, prefixErr := netip.ParsePrefix(value)
	return addressErr == nil || prefixErr == nil
}
