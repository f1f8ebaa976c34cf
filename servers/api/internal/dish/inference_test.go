package dish

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"matjjang.app/api/internal/catalog"
)

func createDish(id, nameKo, nameEn string, aliases ...string) Dish {
	name := catalog.LocalizedName{Ko: nameKo, En: nameEn}
	return Dish{DishSummary: catalog.DishSummary{ID: id, Name: name}, Aliases: aliases}
}

var testMatcher = NewMatcher([]Dish{
	createDish("kalguksu", "칼국수", "Kalguksu", "kalgooksoo"),
	createDish("bossam", "보쌈", "Bossam", "수육"),
	createDish("tangsuyuk", "탕수육", "Tangsuyuk"),
	createDish("hoe", "회", "Raw fish", "hoe"),
	createDish("udon", "우동", "Udon"),
	createDish("cake", "케이크", "Cake"),
	createDish("steak", "스테이크", "Steak"),
	createDish("izakaya", "이자카야", "Izakaya"),
})

func TestInferDishIDs_MatchesNames(t *testing.T) {
	for testName, testCase := range map[string]struct {
		name     string
		expected []string
	}{
		"Korean keyword inside a word":    {"골목칼국수", []string{"kalguksu"}},
		"decomposed Hangul":               {norm.NFD.String("골목칼국수"), []string{"kalguksu"}},
		"alias in any case":               {"Golmok KALGOOKSOO", []string{"kalguksu"}},
		"several dishes":                  {"보쌈&칼국수", []string{"bossam", "kalguksu"}},
		"one syllable as a word":          {"바다 회", []string{"hoe"}},
		"one syllable inside a word":      {"을지회관", nil},
		"one syllable beside a keyword":   {"회칼국수", []string{"kalguksu"}},
		"longest keyword only":            {"찹쌀탕수육", []string{"tangsuyuk"}},
		"short Latin keyword as a word":   {"Udon & Cake", []string{"cake", "udon"}},
		"short Latin keyword in a word":   {"Pancake Shoes", nil},
		"long Latin keyword as a prefix":  {"Namsan Steakhouse", []string{"steak"}},
		"locality in a branch name":       {"골목칼국수 망우동점", []string{"kalguksu"}},
		"speciality shop is not a branch": {"원조 칼국수전문점", []string{"kalguksu"}},
		"empty name":                      {"", nil},
	} {
		t.Run(testName, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testMatcher.InferDishIDs(testCase.name, catalog.CategoryKorean))
		})
	}
}

func TestInferDishIDs_CategoryImpliesDishWithSameID(t *testing.T) {
	assert.Equal(t, []string{"izakaya"}, testMatcher.InferDishIDs("달빛", catalog.CategoryIzakaya))
}

func TestInferDishIDs_NameAndCategoryImplyOneTag(t *testing.T) {
	assert.Equal(t, []string{"izakaya"}, testMatcher.InferDishIDs("이자카야 달빛", catalog.CategoryIzakaya))
}
