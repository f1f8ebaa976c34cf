// Package mailsink is an SMTP server on loopback that keeps what it receives.
package mailsink

import (
	"context"
	"io"
	"net"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

const inboxCapacity = 1000

// Mail is one received message.
type Mail struct {
	// Credentials is "username:password", or empty without authentication.
	Credentials string
	Recipients  []string
	Content     []byte
}

// Server delivers each message to Inbox.
type Server struct {
	Port  int
	Inbox <-chan Mail
}

// Start listens on a free port until ctx is cancelled.
func Start(ctx context.Context) (Server, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return Server{}, err
	}
	inbox := make(chan Mail, inboxCapacity)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{inbox: inbox}, nil }))
	server.AllowInsecureAuth = true
	go func() { _ = server.Serve(listener) }()
	context.AfterFunc(ctx, func() { _ = server.Close() })
	return Server{Port: listener.Addr().(*net.TCPAddr).Port, Inbox: inbox}, nil
}

type session struct {
	mail  Mail
	inbox chan<- Mail
}

func (session *session) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (session *session) Mail(string, *smtp.MailOptions) error { return nil }
func (session *session) Reset()                               {}
func (session *session) Logout() error                        { return nil }

func (session *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		session.mail.Credentials = username + ":" + password
		return nil
	}), nil
}

func (session *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	session.mail.Recipients = append(session.mail.Recipients, recipient)
	return nil
}

func (session *session) Data(reader io.Reader) (err error) {
	session.mail.Content, err = io.ReadAll(reader)
	session.inbox <- session.mail
	return err
}
