package matching

import (
	"cmp"
	"slices"

	"matjjang.app/api/internal/geo"
)

// The radii of the rules, in metres.
const (
	// MatchRadiusM bounds an automatic match and a suggestion on a loosely similar name.
	MatchRadiusM = 50
	// SuggestionRadiusM bounds every suggestion for a subject with exact coordinates.
	SuggestionRadiusM = 250
	// ApproximateRadiusM bounds a suggestion around an approximate position, and a match by provider id.
	ApproximateRadiusM = 15_000
)

const (
	highSimilarity     = 0.8
	lowSimilarity      = 0.5
	maxSuggestionCount = 5
)

// Subject is the name and position to look up.
type Subject struct {
	Name string
	// Position is nil when it is unknown.
	Position *geo.Point
	// IsApproximate is true when Position is an S2 cell's or a viewport's centre.
	IsApproximate bool
}

// Candidate is an existing restaurant.
type Candidate struct {
	ID       string
	Name     string
	Position geo.Point
}

// ScoredCandidate is a Candidate compared with a Subject.
type ScoredCandidate struct {
	Candidate
	Similarity float64
	// DistanceM is 0 when the subject has no position.
	DistanceM float64
	// IsMatch is true when the candidate may be linked without asking the user.
	IsMatch bool
}

// FindProbableDuplicates returns at most five candidates that satisfy the match rule or a
// suggestion rule. Matches come first; then the most similar, then the nearest.
func FindProbableDuplicates(subject Subject, candidates []Candidate) []ScoredCandidate {
	subjectName := parseName(subject.Name)
	var duplicates []ScoredCandidate
	for _, candidate := range candidates {
		if scored, isDuplicate := scoreCandidate(subject, subjectName, candidate); isDuplicate {
			duplicates = append(duplicates, scored)
		}
	}
	slices.SortFunc(duplicates, compareScoredCandidates)
	return duplicates[:min(len(duplicates), maxSuggestionCount)]
}

// FindMatch returns the best candidate within MatchRadiusM whose similarity is at least 0.8 and
// whose outlet number does not conflict. A subject without a position never matches.
func FindMatch(subject Subject, candidates []Candidate) (match ScoredCandidate, isFound bool) {
	duplicates := FindProbableDuplicates(subject, candidates)
	if len(duplicates) == 0 || !duplicates[0].IsMatch {
		return ScoredCandidate{}, false
	}
	return duplicates[0], true
}

// AcceptsProviderMatch reports whether a restaurant at position that has the subject's provider
// id is near enough to be a match.
func (subject Subject) AcceptsProviderMatch(position geo.Point) bool {
	return subject.Position == nil || geo.DistanceM(*subject.Position, position) <= ApproximateRadiusM
}

// SearchRadiusM returns the largest distance from the subject's position at which a candidate can be suggested.
func (subject Subject) SearchRadiusM() float64 {
	if subject.IsApproximate {
		return ApproximateRadiusM
	}
	return SuggestionRadiusM
}

func scoreCandidate(subject Subject, subjectName parsedName, candidate Candidate) (scored ScoredCandidate, isDuplicate bool) {
	scored.Candidate = candidate
	if subject.Position != nil {
		scored.DistanceM = geo.DistanceM(*subject.Position, candidate.Position)
	}
	if scored.DistanceM > subject.SearchRadiusM() {
		return scored, false
	}

	candidateName := parseName(candidate.Name)
	scored.Similarity = subjectName.computeSimilarity(candidateName)
	if subject.Position == nil || scored.DistanceM > MatchRadiusM {
		return scored, scored.Similarity >= highSimilarity
	}
	scored.IsMatch = scored.Similarity >= highSimilarity && !HasOutletConflict(subject.Name, candidate.Name)
	return scored, scored.Similarity >= lowSimilarity || subjectName.hasContainment(candidateName)
}

func compareScoredCandidates(first, second ScoredCandidate) int {
	if first.IsMatch != second.IsMatch {
		if first.IsMatch {
			return -1
		}
		return 1
	}
	return cmp.Or(
		cmp.Compare(second.Similarity, first.Similarity),
		cmp.Compare(first.DistanceM, second.DistanceM),
		cmp.Compare(first.ID, second.ID),
	)
}
