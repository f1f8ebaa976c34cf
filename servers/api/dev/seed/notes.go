package seed

import (
	"math/rand/v2"
	"slices"

	"matjjang.app/api/internal/catalog"
)

const (
	emptyNoteShare = 0.4
	// minPraisedEnjoyment is the enjoyment above which a note praises the restaurant.
	minPraisedEnjoyment = 1
)

// selectNote returns a note that suits the kind of restaurant and the visit's enjoyment, or often none.
func selectNote(random *rand.Rand, visit *fictionalVisit) string {
	if random.Float64() < emptyNoteShare {
		return ""
	}
	notes := listSuitableNotes(visit.restaurant.kind, visit.enjoyment)
	return notes[random.IntN(len(notes))]
}

func listSuitableNotes(kind restaurantKind, enjoyment float64) []string {
	if enjoyment > minPraisedEnjoyment {
		return slices.Concat(specialityNotes[kind.dishIDs[0]], positiveNotes)
	}
	switch kind.category {
	case catalog.CategoryCafe, catalog.CategoryOther:
		return neutralCafeNotes
	case catalog.CategoryBar, catalog.CategoryIzakaya:
		return neutralBarNotes
	default:
		return neutralMealNotes
	}
}

var (
	positiveNotes = []string{"Third time this month. The owner knows my order.", "줄 서서 먹을 만해요. 또 올 거예요."}

	neutralCafeNotes = []string{
		"Nice enough, but hard to find a seat after lunch.",
		"A handy stop on the way to the station.",
		"A little sweet for me.",
		"분위기는 좋은데 가격이 조금 있어요.",
	}
	neutralBarNotes = []string{
		"Good for a second round, but loud after nine.",
		"Come for the drinks more than the food.",
		"Open late, which is the main thing.",
		"안주는 무난하고 늦게까지 해서 좋아요.",
	}
	neutralMealNotes = []string{
		"Quick service, and fine for a weekday.",
		"Solid. I'd go back if I were nearby.",
		"Generous portions, a little salty for me.",
		"Good, though not worth a long wait.",
		"무난해요. 자리가 넓어서 여럿이 가기 좋아요.",
		"근처에 있으면 들를 만해요.",
	}
)

// specialityNotes holds praise for the first dish of each restaurantKind.
var specialityNotes = map[string][]string{
	"kalguksu":         {"Hand-cut noodles, and the kimchi is made that morning.", "면이 쫄깃하고 겉절이가 끝내줘요."},
	"pajeon":           {"Crisp right to the middle. Save it for a rainy evening.", "비 오는 날엔 무조건 여기 파전이에요."},
	"kkochi-gui":       {"Sit at the counter and let them choose the skewers.", "숯향 제대로 밴 꼬치. 바 자리 추천해요."},
	"gukbap":           {"A deep, clean broth with more meat than rice.", "잡내 없이 진한 국물. 깍두기도 맛있어요."},
	"coffee":           {"The filter coffee changes weekly, and it's always good.", "라테가 고소해요. 창가 자리가 명당."},
	"dwaeji-galbi":     {"Real charcoal, and a marinade that isn't too sweet.", "양념이 달지 않아서 계속 들어가요."},
	"naengmyeon":       {"Taste the broth before you reach for the vinegar.", "슴슴한 육수가 자꾸 생각나요."},
	"haejangguk":       {"Brought me back to life at seven in the morning.", "해장하러 갔다가 한 병 더 시켰어요."},
	"pasta":            {"Fresh pasta, and bread for the last of the sauce.", "생면이라 식감이 달라요. 예약 필수."},
	"jjamppong":        {"You can taste the wok in the jjamppong.", "불맛 가득한 짬뽕. 탕수육도 꼭 시키세요."},
	"hoe":              {"Thick slices, and the spicy stew afterwards is free.", "회가 두툼하고 매운탕까지 완벽해요."},
	"dongaseu":         {"Juicy inside. Try the first piece with only salt.", "첫 점은 소금만 찍어 드세요."},
	"nogari":           {"Plastic stools, cold beer, and the best dipping sauce.", "야외 자리에서 노가리에 생맥 한 잔."},
	"bingsu":           {"Ice like snow, and they cook the red beans themselves.", "직접 삶은 팥이라 많이 달지 않아요."},
	"samgyeopsal":      {"They grill it for you. Leave room for the fried rice.", "다 구워 주셔서 편해요. 볶음밥은 필수."},
	"seolleongtang":    {"A milky broth that needs only a pinch of salt.", "뽀얀 국물에 파 듬뿍. 속이 든든해요."},
	"tteokbokki":       {"Tastes like the stall outside my old school.", "학교 앞에서 먹던 그 떡볶이 맛이에요."},
	"sushi":            {"The lunch set is a bargain for fish this good.", "이 가격에 이런 초밥이라니."},
	"fried-chicken":    {"Still crunchy at the last piece.", "마지막 한 조각까지 바삭해요."},
	"baekban":          {"Eight side dishes, different every day.", "반찬이 매일 바뀌어서 질리지 않아요."},
	"bread":            {"The salt bread comes out at eleven. Be there.", "소금빵 나오는 11시에 맞춰 가세요."},
	"jokbal":           {"Served warm, and tender enough to fall off the bone.", "따뜻하고 야들야들한 족발이에요."},
	"makguksu":         {"You can smell the buckwheat. Get it with perilla oil.", "메밀 향이 진해요. 들기름 막국수 추천."},
	"pizza":            {"A blistered crust that I finished for once.", "화덕 도우가 쫄깃해서 끝까지 먹게 돼요."},
	"bindaetteok":      {"They grind the mung beans at the door.", "맷돌에 간 녹두라 정말 고소해요."},
	"ramen":            {"Rich broth, firm noodles, a perfect egg.", "진한 국물에 차슈가 입에서 녹아요."},
	"kongnamul-gukbap": {"Light, hot and just right for breakfast.", "수란에 김 부숴 먹으면 속이 풀려요."},
	"samgyetang":       {"A whole chicken, soft enough for a spoon.", "국물이 진해서 몸보신 제대로 했어요."},
	"gopchang":         {"Worth smelling of smoke all the way home.", "곱이 꽉 찼어요. 부추랑 같이 드세요."},
	"mandu":            {"Thin skins, folded while you watch.", "피는 얇고 육즙은 가득해요."},
	"tea":              {"A quiet room, and a pot that lasts an hour.", "조용해서 오래 이야기하기 좋아요."},
	"janchi-guksu":     {"Anchovy broth like my grandmother's.", "멸치 육수가 깔끔하고 양도 넉넉해요."},
	"sundubu-jjigae":   {"They make the tofu every morning.", "직접 만든 순두부라 정말 부드러워요."},
	"toast":            {"Buttery, sweet and ready before my bus.", "출근길에 하나 사면 점심까지 든든해요."},
	"jukkumi":          {"Hot enough to make me cry. Going back on Friday.", "맵지만 멈출 수가 없어요."},
	"burger":           {"A crusty patty in a bun that holds together.", "패티 육즙이 대단해요. 냅킨 넉넉히 챙기세요."},
	"gamjatang":        {"So much meat on the bones that two of us gave up.", "뼈에 살이 많고 우거지가 푸짐해요."},
	"wine":             {"Tell them your budget and trust the answer.", "추천해 주시는 와인마다 성공이에요."},
	"hotteok":          {"Full of seeds and molten sugar. Mind your tongue.", "씨앗이 가득한 호떡. 줄은 금방 줄어요."},
	"budae-jjigae":     {"Plenty of ham, and the extra noodles are free.", "햄이 푸짐하고 라면 사리가 무한이에요."},
	"malatang":         {"Level two is already numbing. Very fresh greens.", "재료가 신선해요. 2단계도 꽤 얼얼해요."},
	"jogae-gui":        {"The scallops with cheese are the reason to come.", "조개가 싱싱하고 치즈 가리비가 최고예요."},
	"pho":              {"A clear broth, and all the coriander you can eat.", "국물이 맑고 깊어요. 고수도 듬뿍 줘요."},
	"dakgalbi":         {"Add the cheese, then add the fried rice.", "치즈 사리 추가하고 볶음밥까지 드세요."},
	"brunch":           {"Sunny tables and properly runny eggs.", "햇살 좋은 주말 아침에 딱이에요."},
	"makgeolli":        {"Thirty kinds of makgeolli, and they let you taste first.", "막걸리 종류가 많아서 고르는 재미가 있어요."},
	"juk":              {"Real pieces of abalone in the porridge.", "전복이 아낌없이 들어 있어요."},
}
