package mailer_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"

	"kithbook/server/internal/config"
	"kithbook/server/internal/mailer"
)

// relay is an SMTP session that accepts mail only after a login, which needs TLS.
type relay struct {
	isAuthenticated bool
	messages        chan string
}

func (*relay) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*relay) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*relay) Reset()                               {}
func (*relay) Logout() error                        { return nil }

func (r *relay) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		r.isAuthenticated = username == "user" && password == "password"
		return nil
	}), nil
}

func (r *relay) Mail(string, *smtp.MailOptions) error {
	if !r.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (r *relay) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	r.messages <- string(message)
	return err
}

// startRelay returns the relay's settings, the option that trusts its certificate, and its mail.
func startRelay(t *testing.T, isImplicitTLS bool) (config.SMTP, mail.Option, <-chan string) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())

	messages := make(chan string, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &relay{messages: messages}, nil }))
	server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if isImplicitTLS {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	settings := config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, ImplicitTLS: isImplicitTLS,
		Username: "user", Password: "password", From: "kithbook@example.org"}
	return settings, mail.WithTLSConfig(&tls.Config{RootCAs: roots, ServerName: settings.Host}), messages
}

func TestCodeIsDeliveredOverTLSWithALogin(t *testing.T) {
	for name, isImplicitTLS := range map[string]bool{"STARTTLS": false, "implicit TLS": true} {
		t.Run(name, func(t *testing.T) {
			settings, trustRelay, messages := startRelay(t, isImplicitTLS)
			sender, err := mailer.New(settings, trustRelay)
			require.NoError(t, err)

			require.NoError(t, sender.SendSignInCode(t.Context(), "alice@example.com", "012345", 10*time.Minute))

			assert.Contains(t, <-messages, "Subject: 012345 is your Kithbook sign-in code")
		})
	}
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	settings, _, _ := startRelay(t, false)
	sender, err := mailer.New(settings)
	require.NoError(t, err)

	err = sender.SendSignInCode(t.Context(), "alice@example.com", "012345", 10*time.Minute)

	assert.ErrorContains(t, err, "certificate")
}
