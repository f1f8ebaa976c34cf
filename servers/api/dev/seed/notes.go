package seed

import "math/rand/v2"

var (
	positiveNotes = []string{
		"Worth the queue. Get there before noon.",
		"Took the whole team, and nobody talked until the plates were empty.",
		"Third time this month.",
		"The owner remembered my order.",
		"Tiny room, huge portions.",
		"Ask for the seat by the window.",
		"줄 서서 먹을 만해요. 또 올 거예요.",
		"부모님 모시고 와도 좋을 곳.",
	}
	neutralNotes = []string{
		"Quick, cheap and fine for a weekday.",
		"Good, but loud after seven.",
		"Solid. I'd go back if I were nearby.",
		"A little salty for me.",
		"무난해요. 자리가 넓어서 여럿이 가기 좋아요.",
	}
)

// selectNote returns a note that suits the visit's enjoyment, or often none.
func selectNote(random *rand.Rand, enjoyment float64) string {
	if random.Float64() < 0.4 {
		return ""
	}
	if enjoyment > 1 {
		return positiveNotes[random.IntN(len(positiveNotes))]
	}
	return neutralNotes[random.IntN(len(neutralNotes))]
}
