package httpapi

import (
	"matjjang.app/api/internal/home"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/recommendation"
)

func toHome(source home.Home, rangeM int) openapi.Home {
	situation := source.Conditions.Situation
	pages := mapSlice(source.RecommendationPages, func(page []home.Recommendation) []openapi.Recommendation {
		return mapSlice(page, func(card home.Recommendation) openapi.Recommendation { return toRecommendation(card, situation) })
	})
	firstPage := []openapi.Recommendation{}
	if len(pages) > 0 {
		firstPage, pages = pages[0], pages[1:]
	}
	return openapi.Home{
		Origin:               toCoordinate(source.Origin),
		RangeM:               openapi.RangeM(rangeM),
		Neighbourhood:        mapPointer(source.Neighbourhood, toNeighbourhoodSummary),
		Situation:            toSituation(source.Conditions),
		TopRestaurants:       mapSlice(source.TopRestaurants, toRestaurantSummary),
		Recommendations:      firstPage,
		OtherRecommendations: pages,
		PersonalRecommendations: mapSlice(source.PersonalRecommendations, func(card home.PersonalRecommendation) openapi.PersonalRecommendation {
			return toPersonalRecommendation(card, situation)
		}),
		NeighbourhoodDishes: mapSlice(source.NeighbourhoodDishes, toDishSummary),
	}
}

func toSituation(conditions home.Conditions) openapi.Situation {
	situation := openapi.Situation{
		Time:            conditions.LocalTime,
		ExpiresAt:       recommendation.GetNextChangeTime(conditions.LocalTime),
		CurrentTimeBand: openapi.TimeBand(conditions.CurrentTimeBand),
		TimeBand:        openapi.TimeBand(conditions.Situation.TimeBand),
		IsOvernight:     conditions.Situation.IsOvernight,
	}
	if condition := conditions.Situation.WeatherCondition; condition != "" {
		situation.WeatherCondition = new(openapi.WeatherCondition(condition))
	}
	if observation := conditions.Observation; observation != nil {
		situation.ObservedWeatherCondition = new(openapi.WeatherCondition(observation.Condition))
		situation.TemperatureC = &observation.TemperatureC
		if conditions.WeatherAttribution != "" {
			situation.WeatherAttribution = &conditions.WeatherAttribution
		}
	}
	return situation
}

func toRecommendation(card home.Recommendation, situation recommendation.Situation) openapi.Recommendation {
	return openapi.Recommendation{
		DishID:           card.Dish.ID,
		Dish:             toDishSummary(card.Dish),
		Restaurant:       toRestaurantSummary(card.Restaurant),
		Reason:           toReason(situation, card.IsWeatherMatch),
		ViewerPosition:   card.ViewerPosition,
		SimilarUserCount: card.SimilarUserCount,
	}
}

func toPersonalRecommendation(card home.PersonalRecommendation, situation recommendation.Situation) openapi.PersonalRecommendation {
	converted := openapi.PersonalRecommendation{
		Dish:           mapPointer(card.Dish, toDishSummary),
		Restaurant:     toRestaurantSummary(card.Restaurant),
		Relation:       openapi.PersonalRecommendationRelation(card.Relation),
		ViewerPosition: card.ViewerPosition,
	}
	if card.Dish != nil {
		converted.Reason = new(toReason(situation, card.IsWeatherMatch))
	}
	return converted
}

func toReason(situation recommendation.Situation, isWeatherMatch bool) openapi.Reason {
	reason := openapi.Reason{TimeBand: openapi.TimeBand(situation.TimeBand)}
	if isWeatherMatch {
		reason.WeatherCondition = new(openapi.WeatherCondition(situation.WeatherCondition))
	}
	return reason
}
