package restaurant

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestViewportExpand_WrapsAroundAntimeridian(t *testing.T) {
	actual := Viewport{West: 179, South: 0, East: 180, North: 1}.expand(1500)

	assert.InDelta(t, 178.9865, actual.West, 0.0001)
	assert.InDelta(t, -179.9865, actual.East, 0.0001)
}

func TestViewportExpand_CoversEveryLongitudeAtPole(t *testing.T) {
	actual := Viewport{West: 10, South: 89, East: 11, North: 90}.expand(1500)

	assert.InDelta(t, 360, actual.computeWidth(), 0.0001)
}
