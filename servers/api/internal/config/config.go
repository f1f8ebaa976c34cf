// Package config reads the production settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"reflect"
	"slices"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength        = 32
	minSecretDistinctCount = 10
	// minConnectionCount allows for a scheduled job, which holds one connection for its lock while it works on another.
	minConnectionCount = 4
)

// Database holds the settings that every subcommand needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Server holds the settings of the serve and run-jobs subcommands.
type Server struct {
	Database
	ListenHost         string   `env:"LISTEN_HOST"`
	Port               uint16   `env:"PORT" envDefault:"4000"`
	JWTSecret          string   `env:"JWT_SECRET,notEmpty"`
	SMTPHost           string   `env:"SMTP_HOST,notEmpty"`
	SMTPPort           uint16   `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername       string   `env:"SMTP_USERNAME"`
	SMTPPassword       string   `env:"SMTP_PASSWORD"`
	SMTPFrom           string   `env:"SMTP_FROM,notEmpty"`
	MediaDirectory     string   `env:"MEDIA_DIRECTORY,notEmpty"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	WeatherURL         string   `env:"WEATHER_URL"`
	WeatherAttribution string   `env:"WEATHER_ATTRIBUTION"`
}

// LoadDatabase reads the database settings.
func LoadDatabase() (Database, error) {
	return parseEnvironment[Database]()
}

// LoadServer reads the server settings. Its error names each missing or weak variable.
func LoadServer() (Server, error) {
	settings, err := parseEnvironment[Server]()
	if err != nil {
		return Server{}, err
	}
	return settings, settings.validate()
}

// parseEnvironment names the variable of a malformed value, where env's own error names the struct field.
func parseEnvironment[Settings any]() (Settings, error) {
	settings, err := env.ParseAs[Settings]()
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Settings]().FieldByName(parseError.Name)
		return settings, fmt.Errorf("%s: %w", field.Tag.Get("env"), parseError.Err)
	}
	return settings, err
}

func (settings Server) validate() error {
	var problems []error
	distinctCount := len(slices.Compact(slices.Sorted(slices.Values([]byte(settings.JWTSecret)))))
	if len(settings.JWTSecret) < minSecretLength || distinctCount < minSecretDistinctCount {
		problems = append(problems, fmt.Errorf("JWT_SECRET must have at least %d random characters: use `openssl rand -hex 32`", minSecretLength))
	}
	if _, err := mail.ParseAddress(settings.SMTPFrom); err != nil {
		problems = append(problems, fmt.Errorf("SMTP_FROM is not a mail address: %w", err))
	}
	if (settings.SMTPUsername == "") != (settings.SMTPPassword == "") {
		problems = append(problems, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	if settings.MaxConnections < minConnectionCount {
		problems = append(problems, fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least %d", minConnectionCount))
	}
	return errors.Join(problems...)
}
