// Package neighbourhood assigns restaurants to neighbourhoods and lists them.
package neighbourhood

import (
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
)

// AssignmentRadiusM is the largest distance between a public restaurant and its neighbourhood's centre.
const AssignmentRadiusM = 1500

// placeholderID is the neighbourhood of private restaurants with no centre in range.
const placeholderID = "unassigned"

// Neighbourhood is a named centre.
type Neighbourhood struct {
	catalog.NeighbourhoodSummary
	City   catalog.LocalizedName `gorm:"embedded;embeddedPrefix:city_"`
	Center geo.Point             `gorm:"embedded"`
}

// Site is a restaurant's location, with the texts that can name a new neighbourhood there.
type Site struct {
	Point   geo.Point
	Address string
	// FallbackName is used when Address has no locality.
	FallbackName catalog.LocalizedName
	// IsPrivate prevents the site from creating a neighbourhood, whose name and centre other users could read.
	IsPrivate bool
}
