package auth_test

import (
	"bytes"
	"mime"
	"net"
	"net/mail"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/auth"
	"matjjang.app/api/test/mailsink"
)

func newMailer(t *testing.T, port int, timeout time.Duration) auth.Mailer {
	mailer, err := auth.NewSMTPMailer(auth.SMTPSettings{
		Host: "127.0.0.1", Port: port, Username: "matjjang", Password: "secret", From: "Matjjang <hello@example.com>", Timeout: timeout,
	})
	require.NoError(t, err)
	return mailer
}

func sendThroughSMTP(t *testing.T, language auth.Language) mailsink.Mail {
	server, err := mailsink.Start(t.Context())
	require.NoError(t, err)
	require.NoError(t, newMailer(t, server.Port, time.Minute).SendSignInCode(t.Context(), email, "012345", language))
	return <-server.Inbox
}

func TestSMTPMailer_DeliversCodeToRecipient(t *testing.T) {
	actual := sendThroughSMTP(t, auth.LanguageEnglish)

	assert.Equal(t, []string{email}, actual.Recipients)
	assert.Contains(t, string(actual.Content), "\r\n012345\r\n")
}

func TestSMTPMailer_SendsCredentials(t *testing.T) {
	assert.Equal(t, "matjjang:secret", sendThroughSMTP(t, auth.LanguageEnglish).Credentials)
}

func TestSMTPMailer_EncodesKoreanSubject(t *testing.T) {
	message, err := mail.ReadMessage(bytes.NewReader(sendThroughSMTP(t, auth.LanguageKorean).Content))
	require.NoError(t, err)

	actual, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))

	require.NoError(t, err)
	assert.Equal(t, "맛짱 로그인 코드: 012345", actual)
}

func TestSMTPMailer_TimesOutWhenServerSendsNoGreeting(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	mailer := newMailer(t, listener.Addr().(*net.TCPAddr).Port, 50*time.Millisecond)

	err = mailer.SendSignInCode(t.Context(), email, "012345", auth.LanguageEnglish)

	assert.ErrorContains(t, err, "timeout")
}
