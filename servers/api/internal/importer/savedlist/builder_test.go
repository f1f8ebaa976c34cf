package savedlist

import (
	"math"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"
)

func buildList(t *testing.T, items ...Item) List {
	t.Helper()
	var builder Builder
	for _, item := range items {
		require.NoError(t, builder.AddItem(item))
	}
	return builder.BuildList("")
}

func TestAddItem_CleansName(t *testing.T) {
	cases := map[string]struct{ name, expected string }{
		"composes Hangul":           {norm.NFD.String("등불주점"), "등불주점"},
		"removes NUL":               {"등불\x00주점", "등불주점"},
		"joins lines":               {" 등불\r\n  주점 ", "등불 주점"},
		"keeps markup and SQL":      {"<b>O'Neil</b>; DROP TABLE", "<b>O'Neil</b>; DROP TABLE"},
		"truncates long characters": {strings.Repeat("국", 101), strings.Repeat("국", 100)},
	}
	for description, testCase := range cases {
		t.Run(description, func(t *testing.T) {
			assert.Equal(t, testCase.expected, buildList(t, Item{Name: testCase.name}).Items[0].Name)
		})
	}
}

func TestAddItem_SkipsAndCountsItemWithoutName(t *testing.T) {
	assert.Equal(t, List{SkippedCount: 1}, buildList(t, Item{Name: " \t", ProviderID: "1"}))
}

func TestAddItem_MergesItemsWithOneProviderID(t *testing.T) {
	position := NewPosition(37.5, 127)

	actual := buildList(t,
		Item{Name: "등불주점", ProviderID: "1", Memo: "first"},
		Item{Name: "Lantern Pub", ProviderID: "1", Memo: "second", Address: "예시로 1", Position: position},
		Item{Name: "등불주점", ProviderID: "1", Memo: "first"},
	)

	expected := []Item{{Name: "등불주점", ProviderID: "1", Memo: "first\nsecond", Address: "예시로 1", Position: position}}
	assert.Equal(t, expected, actual.Items)
}

func TestAddItem_KeepsOutletsWithOneNameApart(t *testing.T) {
	actual := buildList(t,
		Item{Name: "등불주점", Position: NewPosition(37.5, 127)},
		Item{Name: "등불주점", Position: NewPosition(35.1, 129)},
	)

	assert.Len(t, actual.Items, 2)
}

func TestAddItem_RefusesItemPastLimit(t *testing.T) {
	var builder Builder
	for index := range MaxItemCount {
		require.NoError(t, builder.AddItem(Item{Name: strconv.Itoa(index)}))
	}

	assert.ErrorIs(t, builder.AddItem(Item{Name: "one more"}), ErrTooManyItems)
}

func TestNewPosition_ReturnsNilForMissingOrInvalidCoordinates(t *testing.T) {
	for _, coordinates := range [][2]float64{{0, 0}, {37, 0}, {91, 127}, {37, 181}, {math.NaN(), 127}} {
		assert.Nil(t, NewPosition(coordinates[0], coordinates[1]), "%v", coordinates)
	}
}
