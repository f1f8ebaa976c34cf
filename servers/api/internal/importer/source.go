package importer

import (
	"context"
	"strings"

	"matjjang.app/api/internal/importer/google"
	"matjjang.app/api/internal/importer/kakao"
	"matjjang.app/api/internal/importer/namelist"
	"matjjang.app/api/internal/importer/naver"
	"matjjang.app/api/internal/importer/savedlist"
	"matjjang.app/api/internal/importer/sharelink"
	"matjjang.app/api/internal/spool"
)

// readList returns the list in the job's input and its real provider, which may differ from job.Source.
func (service *Service) readList(ctx context.Context, job Job, reportProgress savedlist.ProgressFunc) (savedlist.List, savedlist.Provider, error) {
	if job.InputKind == InputKindFile {
		list, err := service.parseUpload(ctx, job)
		return list, savedlist.ProviderGoogle, err
	}
	var text strings.Builder
	if err := service.inputs.copyTo(ctx, job.ID, &text); err != nil {
		return savedlist.List{}, "", err
	}
	if job.InputKind == InputKindNames {
		list, err := namelist.Parse(text.String())
		return list, job.Source, err
	}
	return service.fetchSharedList(ctx, text.String(), reportProgress)
}

func (service *Service) parseUpload(ctx context.Context, job Job) (savedlist.List, error) {
	upload, err := spool.Create()
	if err != nil {
		return savedlist.List{}, err
	}
	defer upload.Discard()
	if err := service.inputs.copyTo(ctx, job.ID, upload); err != nil {
		return savedlist.List{}, err
	}
	return google.ParseExport(job.FileName, upload.NewReader())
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
		kakaoReference := kakao.ListReference{ID: reference.ID, ShareCode: reference.ShareCode}
		list, err = kakao.FetchList(ctx, service.providerClient, kakaoReference, reportProgress)
	}
	return list, reference.Provider, err
}
