package auth

import (
	"net/mail"
	"strings"
)

const maxEmailBytes = 254

// NormalizeEmail returns the trimmed, lower-case address that identifies an account.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	if len(email) > maxEmailBytes {
		return "", ErrInvalidEmail
	}
	// Comparing with the parsed address refuses display names, comments and quoting.
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return "", ErrInvalidEmail
	}
	if _, domain, _ := strings.Cut(email, "@"); !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return email, nil
}
