package matching

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"
	"pgregory.net/rapid"
)

// nameGenerator uses few characters, so that two generated names often share bigrams.
var nameGenerator = rapid.StringOfN(rapid.RuneFrom([]rune("국수밥집ab ")), 1, 14, -1)

func TestNormalizeName(t *testing.T) {
	cases := map[string]struct{ name, expected string }{
		"removes spaces, punctuation and case":    {"Salt & Ember", "saltember"},
		"applies NFKC":                            {"ＫＩＬＮ　２", "kiln2"},
		"composes Hangul":                         {norm.NFD.String("등불주점 강남점"), "등불주점"},
		"removes bracketed text":                  {"[신상] 보슬비칼국수 (Boseulbi)", "보슬비칼국수"},
		"keeps a name that is all in brackets":    {"(보슬비)", "보슬비"},
		"removes a branch word":                   {"보슬비칼국수 을지로본점", "보슬비칼국수"},
		"removes several branch words":            {"보슬비칼국수 강남점 별관", "보슬비칼국수"},
		"removes an outlet number":                {"보슬비칼국수 2호점", "보슬비칼국수"},
		"keeps a business type":                   {"홍등 반점", "홍등반점"},
		"keeps a business type before a branch":   {"등불 주점 직영점", "등불주점"},
		"removes a city branch that ends in 주점":   {"돌담국수 제주점", "돌담국수"},
		"keeps the first word":                    {"강남점", "강남점"},
		"keeps a branch word that is not the end": {"명동 본점 국수", "명동본점국수"},
	}
	for description, testCase := range cases {
		t.Run(description, func(t *testing.T) {
			assert.Equal(t, testCase.expected, NormalizeName(testCase.name))
		})
	}
}

func TestComputeSimilarity(t *testing.T) {
	cases := map[string]struct {
		first, second string
		expected      float64
	}{
		"equal but for a branch word":        {"보슬비칼국수", "보슬비칼국수 본점", 1},
		"equal but for spacing":              {"보슬비칼국수본점", "보슬비 칼국수 본점", 1},
		"four of five bigrams":               {"보슬비칼국수", "보슬비칼국시", 0.8},
		"repeated bigrams count separately":  {"하하", "하하하하", 0.5},
		"unrelated":                          {"보슬비칼국수", "등불주점", 0},
		"equal single characters":            {"봄", "봄", 1},
		"different single characters":        {"봄", "밤", 0},
		"names without a letter or a number": {"🍜", "🍕", 0},
	}
	for description, testCase := range cases {
		t.Run(description, func(t *testing.T) {
			assert.InDelta(t, testCase.expected, ComputeSimilarity(testCase.first, testCase.second), 1e-9)
		})
	}
}

func TestComputeSimilarity_IsSymmetric(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		first, second := nameGenerator.Draw(t, "first"), nameGenerator.Draw(t, "second")
		assert.InDelta(t, ComputeSimilarity(first, second), ComputeSimilarity(second, first), 0)
	})
}

func TestHasOutletConflict(t *testing.T) {
	cases := map[string]struct {
		first, second string
		expected      bool
	}{
		"main and second outlet": {"국수집 본점", "국수집 2호점", true},
		"two numbers":            {"국수집2호점", "국수집 (3호점)", true},
		"main and first outlet":  {"국수집 을지로본점", "국수집 1호점", false},
		"one number is unknown":  {"국수집", "국수집 2호점", false},
	}
	for description, testCase := range cases {
		t.Run(description, func(t *testing.T) {
			assert.Equal(t, testCase.expected, HasOutletConflict(testCase.first, testCase.second))
		})
	}
}
