package searchtext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"matjjang.app/api/internal/searchtext"
)

func TestNormalize_IgnoresCaseSpacesAndPunctuation(t *testing.T) {
	assert.Equal(t, "saltember2", searchtext.Normalize("Salt & Ember ２"))
}

func TestNormalize_ComposesDecomposedHangul(t *testing.T) {
	assert.Equal(t, "명동교자", searchtext.Normalize(norm.NFD.String("명동 교자")))
}
