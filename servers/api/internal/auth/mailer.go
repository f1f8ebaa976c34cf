package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"
)

// Language is the language of a mail.
type Language string

// The app's languages.
const (
	LanguageEnglish Language = "en"
	LanguageKorean  Language = "ko"
)

// Mailer delivers sign-in codes.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string, language Language) error
}

// codeMails holds format strings whose argument is the code.
var codeMails = map[Language]struct{ subject, body string }{
	LanguageEnglish: {
		subject: "%s is your Matjjang sign-in code",
		body:    "Enter this code in Matjjang to sign in:\n\n%s\n\nIt works for 10 minutes. If you didn't ask for it, you can ignore this email.\n",
	},
	LanguageKorean: {
		subject: "맛짱 로그인 코드: %s",
		body:    "맛짱 앱에 아래 코드를 입력해 주세요.\n\n%s\n\n코드는 10분 동안 쓸 수 있어요. 직접 요청하지 않았다면 이 메일은 무시해도 괜찮아요.\n",
	},
}

// SMTPSettings describe the mail server. An empty Username means no authentication.
type SMTPSettings struct {
	Host     string
	Port     int
	Username string
	Password string
	From     string
	// Timeout bounds the connection, and each exchange after it.
	Timeout time.Duration
}

const implicitTLSPort = 465

type smtpMailer struct {
	client *mail.Client
	from   string
}

// NewSMTPMailer returns a Mailer that requires TLS, except towards a relay on loopback.
func NewSMTPMailer(settings SMTPSettings) (Mailer, error) {
	options := []mail.Option{mail.WithPort(settings.Port), mail.WithTimeout(settings.Timeout)}
	if settings.Port == implicitTLSPort {
		options = append(options, mail.WithSSL())
	}
	authType := mail.SMTPAuthAutoDiscover
	if settings.Host == "localhost" || settings.Host == "127.0.0.1" || settings.Host == "::1" {
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
		authType = mail.SMTPAuthPlain
	}
	if settings.Username != "" {
		options = append(options, mail.WithSMTPAuth(authType), mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return smtpMailer{client: client, from: settings.From}, nil
}

func (mailer smtpMailer) SendSignInCode(ctx context.Context, email, code string, language Language) error {
	message := mail.NewMsg()
	if err := message.From(mailer.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(email); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(fmt.Sprintf(codeMails[language].subject, code))
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(codeMails[language].body, code))
	if err := mailer.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
