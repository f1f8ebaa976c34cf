package matching

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestBuildNameQueries(t *testing.T) {
	cases := map[string]struct {
		name     string
		expected []string
	}{
		"two characters need equality": {"국수 (본점)", []string{"'=국수'", "'=국수본점'"}},
		"four characters": {
			"등불주점",
			[]string{"'=등불주점'", "'3/등불' & '3/주점'", "'3/불주'", "'4/등불' & '4/불주' & '4/주점'", "'5/등불' & '5/불주' & '5/주점'"},
		},
		"operators are removed": {`a' | !\b`, []string{"'=ab'"}},
	}
	for description, testCase := range cases {
		t.Run(description, func(t *testing.T) {
			assert.Equal(t, testCase.expected, BuildNameQueries(testCase.name))
		})
	}
}
