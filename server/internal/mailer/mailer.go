// Package mailer sends sign-in codes by SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"kithbook/server/internal/config"
)

const sendTimeout = 20 * time.Second

// Mailer sends each message over its own connection.
type Mailer struct {
	client *mail.Client
	from   string
}

// New returns a Mailer that requires TLS, unless overrides change that.
func New(settings config.SMTP, overrides ...mail.Option) (*Mailer, error) {
	options := []mail.Option{mail.WithPort(settings.Port), mail.WithTimeout(sendTimeout)}
	if settings.ImplicitTLS {
		options = append(options, mail.WithSSL())
	}
	if settings.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, append(options, overrides...)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP: %w", err)
	}
	return &Mailer{client: client, from: settings.From}, nil
}

// SendSignInCode mails code to email. Its errors never contain either, because they are
// logged and stored in Redis.
func (m *Mailer) SendSignInCode(ctx context.Context, email, code string, lifetime time.Duration) error {
	message := mail.NewMsg()
	if errors.Join(message.From(m.from), message.To(email)) != nil {
		return errors.New("the sender or recipient address is invalid")
	}
	message.Subject(code + " is your Kithbook sign-in code")
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(
		"Enter this code in Kithbook to sign in:\n\n%s\n\n"+
			"It works once and expires in %d minutes.\nIf you didn't ask for it, you can ignore this email.\n",
		code, int(lifetime.Minutes())))

	// The relay has not seen the recipient yet, so this error is safe to wrap.
	connection, err := m.client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return fmt.Errorf("connect to the SMTP server: %w", err)
	}
	// A failed QUIT must not retry a delivered message.
	defer func() { _ = m.client.CloseWithSMTPClient(connection) }()

	err = m.client.SendWithSMTPClient(connection, message)
	if sendError, ok := errors.AsType[*mail.SendError](err); ok {
		return fmt.Errorf("send mail: %s (SMTP status %d)", sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return errors.New("send mail: the SMTP connection failed")
	}
	return nil
}
