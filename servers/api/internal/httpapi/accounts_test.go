package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func TestUpdateAccount_StoresFalse(t *testing.T) {
	t.Parallel()
	diner := testserver.New(t).CreateUser()

	diner.Patch("/me", testserver.JSON{"shouldPostByDefault": false}).RequireSuccess()

	assert.False(t, testserver.Decode[openapi.Account](diner.Get("/me")).ShouldPostByDefault)
}

func TestUpdateAccount_TrimsNickname(t *testing.T) {
	t.Parallel()
	diner := testserver.New(t).CreateUser()

	actual := testserver.Decode[openapi.Account](diner.Patch("/me", testserver.JSON{"nickname": "  국수  대장 "}))

	assert.Equal(t, "국수 대장", actual.Nickname)
}

func TestUpdateAccount_RejectsInvalidNickname(t *testing.T) {
	t.Parallel()
	diner := testserver.New(t).CreateUser()

	for _, nickname := range []string{"a", strings.Repeat("가", 21), "   ", "\u200b\u200b", "a\x00b"} {
		diner.Patch("/me", testserver.JSON{"nickname": nickname}).AssertError(http.StatusBadRequest, openapi.ErrorCodeInvalidNickname)
	}
}

func TestUpdateAccount_RejectsAnotherUsersPhoto(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	photoURL := server.CreateUser().UploadPhoto()

	response := server.CreateUser().Patch("/me", testserver.JSON{"avatarUrl": photoURL})

	response.AssertError(http.StatusBadRequest, openapi.ErrorCodePhotoNotFound)
}

func TestUpdateAccount_EmptyAvatarURLRemovesAvatar(t *testing.T) {
	t.Parallel()
	diner := testserver.New(t).CreateUser()
	diner.Patch("/me", testserver.JSON{"avatarUrl": diner.UploadPhoto()}).RequireSuccess()

	actual := testserver.Decode[openapi.Account](diner.Patch("/me", testserver.JSON{"avatarUrl": ""}))

	assert.Nil(t, actual.AvatarURL)
}

func TestUpdateAccount_EmptyBodyChangesNothing(t *testing.T) {
	t.Parallel()
	diner := testserver.New(t).CreateUser()
	expected := testserver.Decode[openapi.Account](diner.Get("/me"))

	actual := testserver.Decode[openapi.Account](diner.Patch("/me", testserver.JSON{}))

	assert.Equal(t, expected, actual)
}
