package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":    "postgres://localhost/matjjang",
	"JWT_SECRET":      "0123456789abcdef0123456789abcdef",
	"SMTP_HOST":       "localhost",
	"SMTP_FROM":       "hello@example.com",
	"MEDIA_DIRECTORY": "media",
}

func loadWithVariable(t *testing.T, name, value string) (config.Server, error) {
	for requiredName, requiredValue := range requiredVariables {
		t.Setenv(requiredName, requiredValue)
	}
	t.Setenv(name, value)
	return config.LoadServer()
}

func TestLoadServer_SplitsTrustedProxies(t *testing.T) {
	actual, err := loadWithVariable(t, "TRUSTED_PROXIES", "127.0.0.1,127.0.1.0/24")

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "127.0.1.0/24"}, actual.TrustedProxies)
}

func TestLoadServer_NamesMissingVariable(t *testing.T) {
	for name := range requiredVariables {
		_, err := loadWithVariable(t, name, "")

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadServer_NamesMalformedVariable(t *testing.T) {
	for _, name := range []string{"PORT", "SMTP_PORT", "DATABASE_MAX_CONNECTIONS"} {
		t.Run(name, func(t *testing.T) {
			_, err := loadWithVariable(t, name, "many")

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoadServer_RejectsWeakSecret(t *testing.T) {
	for _, secret := range []string{"0123456789abcdef", strings.Repeat("secret", 10)} {
		_, err := loadWithVariable(t, "JWT_SECRET", secret)

		assert.ErrorContains(t, err, "JWT_SECRET")
	}
}

func TestLoadServer_RejectsUsernameWithoutPassword(t *testing.T) {
	_, err := loadWithVariable(t, "SMTP_USERNAME", "matjjang")

	assert.ErrorContains(t, err, "SMTP_PASSWORD")
}
