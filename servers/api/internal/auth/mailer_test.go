package auth_test

import (
	"bytes"
	"io"
	"mime"
	"net"
	"net/mail"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/auth"
)

type receivedMail struct {
	credentials string
	recipients  []string
	content     []byte
}

type smtpSession struct {
	mail  receivedMail
	inbox chan<- receivedMail
}

func (session *smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (session *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (session *smtpSession) Reset()                               {}
func (session *smtpSession) Logout() error                        { return nil }

func (session *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		session.mail.credentials = username + ":" + password
		return nil
	}), nil
}

func (session *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	session.mail.recipients = append(session.mail.recipients, recipient)
	return nil
}

func (session *smtpSession) Data(reader io.Reader) (err error) {
	session.mail.content, err = io.ReadAll(reader)
	session.inbox <- session.mail
	return err
}

// listenForMail returns a loopback listener and a mailer that points at it.
func listenForMail(t *testing.T, timeout time.Duration) (net.Listener, auth.Mailer) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	mailer, err := auth.NewSMTPMailer(auth.SMTPSettings{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Username: "matjjang", Password: "secret",
		From: "Matjjang <hello@example.com>", Timeout: timeout,
	})
	require.NoError(t, err)
	return listener, mailer
}

func sendThroughSMTP(t *testing.T, language auth.Language) receivedMail {
	listener, mailer := listenForMail(t, time.Minute)
	inbox := make(chan receivedMail, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{inbox: inbox}, nil }))
	server.AllowInsecureAuth = true
	go func() { _ = server.Serve(listener) }()

	require.NoError(t, mailer.SendSignInCode(t.Context(), email, "012345", language))
	return <-inbox
}

func TestSMTPMailer_DeliversCodeToRecipient(t *testing.T) {
	actual := sendThroughSMTP(t, auth.LanguageEnglish)

	assert.Equal(t, []string{email}, actual.recipients)
	assert.Contains(t, string(actual.content), "\r\n012345\r\n")
}

func TestSMTPMailer_SendsCredentials(t *testing.T) {
	assert.Equal(t, "matjjang:secret", sendThroughSMTP(t, auth.LanguageEnglish).credentials)
}

func TestSMTPMailer_EncodesKoreanSubject(t *testing.T) {
	message, err := mail.ReadMessage(bytes.NewReader(sendThroughSMTP(t, auth.LanguageKorean).content))
	require.NoError(t, err)

	actual, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))

	require.NoError(t, err)
	assert.Equal(t, "맛짱 로그인 코드: 012345", actual)
}

func TestSMTPMailer_TimesOutWhenServerSendsNoGreeting(t *testing.T) {
	_, mailer := listenForMail(t, 50*time.Millisecond)

	err := mailer.SendSignInCode(t.Context(), email, "012345", auth.LanguageEnglish)

	assert.ErrorContains(t, err, "timeout")
}
