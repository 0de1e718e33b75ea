// Package mailsink is an SMTP server on loopback that keeps sign-in codes and delivers nothing.
package mailsink

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/mail"
	"regexp"
	"sync"

	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Sink keeps the codes of each recipient.
type Sink struct {
	server *smtp.Server
	port   int
	onCode func(email, code string)

	mutex        sync.Mutex
	codes        map[string][]string
	refusalCount int
}

// Start listens on a free port. onCode is called for each message.
func Start(ctx context.Context, onCode func(email, code string)) (*Sink, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("start the mail sink: %w", err)
	}
	sink := &Sink{port: listener.Addr().(*net.TCPAddr).Port, onCode: onCode, codes: map[string][]string{}}
	sink.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{sink: sink}, nil
	}))
	sink.server.EnableSMTPUTF8 = true
	go func() { _ = sink.server.Serve(listener) }()
	return sink, nil
}

// Port returns the TCP port on 127.0.0.1.
func (s *Sink) Port() int {
	return s.port
}

// ListCodes returns the codes that email has received, oldest first.
func (s *Sink) ListCodes(email string) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.codes[email]
}

// RefuseNext makes the next count messages fail with an error that quotes the recipient.
func (s *Sink) RefuseNext(count int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.refusalCount = count
}

// Close stops the server.
func (s *Sink) Close() error {
	return s.server.Close()
}

type session struct {
	sink      *Sink
	recipient string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	if s.sink.refusalCount > 0 {
		s.sink.refusalCount--
		return &smtp.SMTPError{Code: 450, Message: "mailbox " + recipient + " is busy"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	if err != nil {
		return err
	}
	code := string(codePattern.Find(body))
	if code == "" {
		return errors.New("the message body has no six-digit code")
	}
	s.sink.mutex.Lock()
	s.sink.codes[s.recipient] = append(s.sink.codes[s.recipient], code)
	s.sink.mutex.Unlock()
	s.sink.onCode(s.recipient, code)
	return nil
}
