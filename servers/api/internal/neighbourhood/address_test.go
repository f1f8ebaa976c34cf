package neighbourhood

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseLocality_ReturnsAreaAndCity(t *testing.T) {
	for address, expected := range map[string]locality{
		"강원특별자치도 속초시 중앙동 471-4":                                {name: "중앙동", city: "속초"},
		"부산광역시 기장군 기장읍 기장해안로 100":                              {name: "기장읍", city: "부산"},
		"경기 용인시 수지구 포은대로 1 101동 202호":                          {name: "수지구", city: "용인"},
		"충남 보령시 해수욕장4길 84 (신흑동)":                               {name: "신흑동", city: "보령"},
		"〒150-0042 東京都渋谷区宇田川町13-7":                             {name: "渋谷区", city: "東京都"},
		"205 E Houston St, New York, NY 10002, United States":  {name: "New York", city: "New York"},
		"12 Rue Vieille du Temple, 75004 Paris, France":        {name: "Paris", city: "Paris"},
		"Flat 2, 7 Boundary St, Shoreditch, London E2 7JE, UK": {name: "Shoreditch", city: "London"},
		"14, Jungang-ro, Sokcho-si, South Korea":               {name: "Sokcho-si", city: "Sokcho-si"},
	} {
		assert.Equal(t, expected, parseLocality(address), address)
	}
}

func TestParseLocality_NeverReturnsStreetOrBuilding(t *testing.T) {
	for _, address := range []string{"", "중앙로 14", "101동 202호", "14 Main Street", "Flat 2, 14 Main Street"} {
		assert.Zero(t, parseLocality(address), address)
	}
}
