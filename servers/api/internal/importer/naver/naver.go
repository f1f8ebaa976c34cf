// Package naver reads a shared Naver Map list from its unofficial endpoint.
package naver

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"matjjang.app/api/internal/importer/fetch"
	"matjjang.app/api/internal/importer/savedlist"
)

const (
	pageURLFormat = "https://pages.map.naver.com/save-pages/api/maps-bookmark/v3/shares/%s/bookmarks?start=%d&limit=500"
	// privateListErrorCode is the apiErrorCode of both a private and an unknown list.
	privateListErrorCode = 1603
)

// Without Accept-Language, names arrive in English.
var requestHeader = http.Header{"Accept": {"application/json"}, "Accept-Language": {"ko-KR"}}

type page struct {
	ListInfo *struct {
		Name          string `json:"name"`
		BookmarkCount int    `json:"bookmarkCount"`
	} `json:"folder"`
	Bookmarks []json.RawMessage `json:"bookmarkList"`
	IsRemoved bool              `json:"removed"`
}

// FetchList returns every page of the list shareID, or an error if any page fails.
func FetchList(ctx context.Context, client *fetch.Client, shareID string, reportProgress savedlist.ProgressFunc) (savedlist.List, error) {
	var builder savedlist.Builder
	for offset := 0; ; {
		current, err := fetchPage(ctx, client, shareID, offset)
		if err != nil {
			return savedlist.List{}, fmt.Errorf("fetch Naver page at offset %d: %w", offset, err)
		}
		for _, rawBookmark := range current.Bookmarks {
			if item, isItem := parseBookmark(rawBookmark); !isItem {
				builder.SkipEntries(1)
			} else if err := builder.AddItem(item); err != nil {
				return savedlist.List{}, err
			}
		}
		offset += len(current.Bookmarks)
		reportProgress(offset, max(offset, current.ListInfo.BookmarkCount))
		if len(current.Bookmarks) == 0 || offset >= current.ListInfo.BookmarkCount {
			return builder.BuildList(current.ListInfo.Name), nil
		}
	}
}

func fetchPage(ctx context.Context, client *fetch.Client, shareID string, offset int) (page, error) {
	response, err := client.Get(ctx, fmt.Sprintf(pageURLFormat, shareID, offset), requestHeader)
	if err != nil {
		return page{}, err
	}
	if isPrivateListResponse(response) {
		return page{}, savedlist.ErrPrivateList
	}
	var decoded page
	switch err := response.DecodeJSON(&decoded); {
	case err != nil:
		return page{}, err
	case decoded.IsRemoved:
		return page{}, savedlist.ErrPrivateList
	case decoded.ListInfo == nil, decoded.Bookmarks == nil && decoded.ListInfo.BookmarkCount > 0:
		return page{}, fmt.Errorf("response lacks folder or bookmarkList: %w", savedlist.ErrProviderRefused)
	case decoded.ListInfo.BookmarkCount > savedlist.MaxItemCount:
		return page{}, fmt.Errorf("bookmarkCount exceeds %d: %w", savedlist.MaxItemCount, savedlist.ErrTooManyItems)
	default:
		return decoded, nil
	}
}

func isPrivateListResponse(response fetch.Response) bool {
	var failure struct {
		Code int `json:"apiErrorCode"`
	}
	return response.StatusCode == http.StatusBadRequest &&
		json.Unmarshal(response.Body, &failure) == nil && failure.Code == privateListErrorCode
}
