// Package catalog reads restaurants in the form that every feature lists them.
package catalog

// Category is a restaurant's kind of food.
type Category string

// The categories of the data model.
const (
	CategoryKorean   Category = "korean"
	CategoryNoodles  Category = "noodles"
	CategoryMeat     Category = "meat"
	CategorySeafood  Category = "seafood"
	CategoryChinese  Category = "chinese"
	CategoryJapanese Category = "japanese"
	CategoryIzakaya  Category = "izakaya"
	CategoryBar      Category = "bar"
	CategoryCafe     Category = "cafe"
	CategoryWestern  Category = "western"
	CategoryOther    Category = "other"
)
