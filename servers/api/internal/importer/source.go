package importer

import (
	"context"

	"matjjang.app/api/internal/importer/google"
	"matjjang.app/api/internal/importer/kakao"
	"matjjang.app/api/internal/importer/namelist"
	"matjjang.app/api/internal/importer/naver"
	"matjjang.app/api/internal/importer/savedlist"
	"matjjang.app/api/internal/importer/sharelink"
)

// readList returns the list in input and its real provider, which may differ from chosenSource.
func (service *Service) readList(
	ctx context.Context, chosenSource savedlist.Provider, input Input, reportProgress savedlist.ProgressFunc,
) (savedlist.List, savedlist.Provider, error) {
	switch input.Kind {
	case InputKindFile:
		list, err := google.ParseExport(input.FileName, input.Content)
		return list, savedlist.ProviderGoogle, err
	case InputKindNames:
		list, err := namelist.Parse(string(input.Content))
		return list, chosenSource, err
	default:
		return service.fetchSharedList(ctx, string(input.Content), reportProgress)
	}
}

func (service *Service) fetchSharedList(
	ctx context.Context, shareText string, reportProgress savedlist.ProgressFunc,
) (list savedlist.List, source savedlist.Provider, err error) {
	reference, err := sharelink.Resolve(ctx, service.providerClient, shareText)
	switch {
	case err != nil:
	case reference.Provider == savedlist.ProviderNaver:
		list, err = naver.FetchList(ctx, service.providerClient, reference.ID, reportProgress)
	default:
		folder := kakao.Folder{ID: reference.ID, ShareCode: reference.ShareCode}
		list, err = kakao.FetchList(ctx, service.providerClient, folder, reportProgress)
	}
	return list, reference.Provider, err
}
