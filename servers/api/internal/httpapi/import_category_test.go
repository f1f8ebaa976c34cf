package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
)

func TestImport_InfersCategoryFromDishInName(t *testing.T) {
	job := newImportSession(t).importNames("골목칼국수")

	assert.Equal(t, new(openapi.CategoryNoodles), job.Items[0].Category)
}

func TestImport_InfersNoCategoryFromDishesOfTwoCategories(t *testing.T) {
	job := newImportSession(t).importNames("칼국수와 돈가스")

	assert.Nil(t, job.Items[0].Category)
}
