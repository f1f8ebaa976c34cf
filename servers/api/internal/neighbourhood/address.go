package neighbourhood

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const maxNameLength = 50

var (
	koreanMetropolisPattern = regexp.MustCompile(`^(서울|부산|인천|대구|대전|광주|울산|세종)(특별시|광역시|특별자치시|시)?$`)
	koreanCityPattern       = regexp.MustCompile(`^(\p{Hangul}{2,})[시군]$`)
	koreanDistrictPattern   = regexp.MustCompile(`^\p{Hangul}+구$`)
	koreanTownPattern       = regexp.MustCompile(`^\p{Hangul}+\d*(동|읍|면|\d가)$`)
	japaneseAddressPattern  = regexp.MustCompile(`(東京都|北海道|\p{Han}{2,3}[府県])(\p{Han}+?[市区町村])`)
	postalCodePattern       = regexp.MustCompile(`\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|(\b[A-Z]{2,3} )?\b\d{3,6}(-\d{3,4})?\b`)
	streetPattern           = regexp.MustCompile(`(?i)\d|\b(street|st|road|rd|avenue|ave|lane|rue|via|calle)\b|-(ro|gil|daero)$|stra(ß|ss)e$`)
)

// locality is the part of an address that names an area. It never holds a street or a building number.
type locality struct {
	name string
	city string
}

// parseLocality returns the zero value if address names no area.
func parseLocality(address string) locality {
	found := cmp.Or(parseKoreanLocality(address), parseJapaneseLocality(address), parseCommaSeparatedLocality(address))
	if utf8.RuneCountInString(found.name) > maxNameLength || utf8.RuneCountInString(found.city) > maxNameLength {
		return locality{}
	}
	return found
}

// parseKoreanLocality prefers the town (동, 읍, 면) to the district (구), and that to the city (시, 군).
func parseKoreanLocality(address string) locality {
	var city, district, town string
	words := strings.FieldsFunc(address, func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune("(),", character)
	})
	for _, word := range words {
		switch {
		case koreanMetropolisPattern.MatchString(word):
			city = cmp.Or(city, koreanMetropolisPattern.FindStringSubmatch(word)[1])
		case koreanCityPattern.MatchString(word):
			city = cmp.Or(city, koreanCityPattern.FindStringSubmatch(word)[1])
		case koreanDistrictPattern.MatchString(word):
			district = cmp.Or(district, word)
		case koreanTownPattern.MatchString(word):
			town = cmp.Or(town, word)
		}
	}
	return locality{name: cmp.Or(town, district, city), city: cmp.Or(city, district, town)}
}

func parseJapaneseLocality(address string) locality {
	groups := japaneseAddressPattern.FindStringSubmatch(address)
	if groups == nil {
		return locality{}
	}
	return locality{name: groups[2], city: groups[1]}
}

// parseCommaSeparatedLocality reads "street, [district,] city[, state][, country]".
func parseCommaSeparatedLocality(address string) locality {
	parts := strings.Split(address, ",")[1:]
	for index, part := range parts {
		parts[index] = strings.TrimSpace(postalCodePattern.ReplaceAllString(part, ""))
	}
	areas := slices.DeleteFunc(parts, func(part string) bool {
		return !strings.ContainsFunc(part, unicode.IsLetter) || streetPattern.MatchString(part)
	})
	if len(areas) == 0 {
		return locality{}
	}
	// The last of several areas is taken to be the country.
	return locality{name: areas[0], city: areas[max(0, len(areas)-2)]}
}
