// Package kakao reads a shared Kakao Map folder from its unofficial endpoints.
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
	folderURL           = "https://map.kakao.com/folder/info"
	favoritesURL        = "https://map.kakao.com/favorite/list"
	deletedFolderStatus = "D"
	// maxPageCount is five times the number of full pages in the largest list.
	maxPageCount = 100
)

// Both endpoints answer 403 without this Referer.
var requestHeader = http.Header{"Accept": {"application/json"}, "Referer": {"https://map.kakao.com/"}}

// Folder identifies a shared folder. ShareCode may be empty.
type Folder struct {
	ID        string
	ShareCode string
}

type folderInfo struct {
	Title         string `json:"title"`
	FavoriteCount int    `json:"favorite_cnt"`
	Status        string `json:"status"`
}

type page struct {
	Favorites []json.RawMessage `json:"favorites"`
	NextID    int64             `json:"next_id"`
}

// FetchList returns every page of folder, or an error if any page fails.
func FetchList(ctx context.Context, client *fetch.Client, folder Folder, reportProgress savedlist.ProgressFunc) (savedlist.List, error) {
	info, err := fetchFolderInfo(ctx, client, folder)
	if err != nil {
		return savedlist.List{}, fmt.Errorf("fetch Kakao folder: %w", err)
	}

	var builder savedlist.Builder
	var nextID int64
	processedCount := 0
	// An absent next_id decodes as 0, which is the id of the first request.
	for isRequested := map[int64]bool{}; !isRequested[nextID]; {
		if len(isRequested) == maxPageCount {
			return savedlist.List{}, fmt.Errorf("folder exceeds %d pages: %w", maxPageCount, savedlist.ErrTooManyItems)
		}
		isRequested[nextID] = true
		current, err := fetchPage(ctx, client, folder, nextID)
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

func fetchFolderInfo(ctx context.Context, client *fetch.Client, folder Folder) (folderInfo, error) {
	var decoded struct {
		Folders []folderInfo `json:"folders"`
	}
	// This endpoint spells the parameter folderId; the other spells it folderid.
	switch err := fetchJSON(ctx, client, folderURL, folder.buildQuery("folderId"), &decoded); {
	case err != nil:
		return folderInfo{}, err
	case len(decoded.Folders) == 0, decoded.Folders[0].Status == deletedFolderStatus:
		return folderInfo{}, savedlist.ErrPrivateList
	case decoded.Folders[0].FavoriteCount > savedlist.MaxItemCount:
		return folderInfo{}, fmt.Errorf("favorite_cnt exceeds %d: %w", savedlist.MaxItemCount, savedlist.ErrTooManyItems)
	default:
		return decoded.Folders[0], nil
	}
}

func fetchPage(ctx context.Context, client *fetch.Client, folder Folder, nextID int64) (page, error) {
	query := folder.buildQuery("folderid")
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

func (folder Folder) buildQuery(idParameter string) url.Values {
	query := url.Values{idParameter: {folder.ID}}
	if folder.ShareCode != "" {
		query.Set("share_code", folder.ShareCode)
	}
	return query
}
