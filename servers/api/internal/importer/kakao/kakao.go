// Package kakao reads a shared Kakao Map list from its unofficial endpoints.
package kakao

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strconv"

	"matjjang.app/api/internal/importer/fetch"
	"matjjang.app/api/internal/importer/savedlist"
)

const (
	listInfoURL       = "https://map.kakao.com/folder/info"
	favoritesURL      = "https://map.kakao.com/favorite/list"
	deletedListStatus = "D"
	// maxPageCount is five times the number of full pages in the largest list.
	maxPageCount = 100
)

// Both endpoints answer 403 without this Referer.
var requestHeader = http.Header{"Accept": {"application/json"}, "Referer": {"https://map.kakao.com/"}}

// ListReference identifies a shared list. ShareCode may be empty.
type ListReference struct {
	ID        string
	ShareCode string
}

type listInfo struct {
	Title         string `json:"title"`
	FavoriteCount int    `json:"favorite_cnt"`
	Status        string `json:"status"`
}

type page struct {
	Favorites []json.RawMessage `json:"favorites"`
	NextID    int64             `json:"next_id"`
}

// FetchList returns every page of the list, or an error if any page fails.
func FetchList(ctx context.Context, client *fetch.Client, reference ListReference, reportProgress savedlist.ProgressFunc) (savedlist.List, error) {
	info, err := fetchListInfo(ctx, client, reference)
	if err != nil {
		return savedlist.List{}, fmt.Errorf("fetch Kakao list info: %w", err)
	}

	var builder savedlist.Builder
	var nextID int64
	processedCount := 0
	// An absent next_id decodes as 0, which is the id of the first request.
	for isRequested := map[int64]bool{}; !isRequested[nextID]; {
		if len(isRequested) == maxPageCount {
			return savedlist.List{}, fmt.Errorf("list exceeds %d pages: %w", maxPageCount, savedlist.ErrTooManyItems)
		}
		isRequested[nextID] = true
		current, err := fetchPage(ctx, client, reference, nextID)
		if err != nil {
			return savedlist.List{}, fmt.Errorf("fetch Kakao page %d: %w", len(isRequested), err)
		}
		if current.Favorites == nil && processedCount < info.FavoriteCount {
			return savedlist.List{}, fmt.Errorf("page %d lacks favorites: %w", len(isRequested), savedlist.ErrProviderRefused)
		}
		if err := addFavorites(&builder, current.Favorites); err != nil {
			return savedlist.List{}, err
		}
		processedCount += len(current.Favorites)
		reportProgress(processedCount, max(processedCount, info.FavoriteCount))
		nextID = current.NextID
	}
	return builder.BuildList(info.Title), nil
}

func fetchListInfo(ctx context.Context, client *fetch.Client, reference ListReference) (listInfo, error) {
	var decoded struct {
		Lists []listInfo `json:"folders"`
	}
	// This endpoint spells the parameter folderId; the other spells it folderid.
	switch err := fetchJSON(ctx, client, listInfoURL, reference.buildQuery("folderId"), &decoded); {
	case err != nil:
		return listInfo{}, err
	case len(decoded.Lists) == 0, decoded.Lists[0].Status == deletedListStatus:
		return listInfo{}, savedlist.ErrPrivateList
	case decoded.Lists[0].FavoriteCount > savedlist.MaxItemCount:
		return listInfo{}, fmt.Errorf("favorite_cnt exceeds %d: %w", savedlist.MaxItemCount, savedlist.ErrTooManyItems)
	default:
		return decoded.Lists[0], nil
	}
}

func fetchPage(ctx context.Context, client *fetch.Client, reference ListReference, nextID int64) (page, error) {
	query := reference.buildQuery("folderid")
	if nextID != 0 {
		query.Set("next_id", strconv.FormatInt(nextID, 10))
	}
	var decoded page
	err := fetchJSON(ctx, client, favoritesURL, query, &decoded)
	return decoded, err
}

func fetchJSON(ctx context.Context, client *fetch.Client, endpoint string, query url.Values, target any) error {
	response, err := client.Get(ctx, endpoint+"?"+query.Encode(), requestHeader)
	if err != nil {
		return err
	}
	return response.DecodeJSON(target)
}

func (reference ListReference) buildQuery(idParameter string) url.Values {
	query := url.Values{idParameter: {reference.ID}}
	if reference.ShareCode != "" {
		query.Set("share_code", reference.ShareCode)
	}
	return query
}
