package httpapi

import (
	"context"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/media"
)

// photoCacheControl lets a phone keep a photo, whose content never changes, and keeps it out of shared caches.
const photoCacheControl = "private, max-age=2592000, immutable"

func (h handlers) UploadPhoto(ctx context.Context, request openapi.UploadPhotoRequestObject) (openapi.UploadPhotoResponseObject, error) {
	part, err := request.Body.NextPart()
	if err != nil || part.FormName() != "file" {
		return nil, apperror.NewInvalidRequest(`first multipart field must be "file"`)
	}
	url, err := h.Media.StorePhoto(ctx, getUserID(ctx), part)
	if err != nil {
		return nil, err
	}
	return openapi.UploadPhoto201JSONResponse{URL: url}, nil
}

func (h handlers) GetPhoto(_ context.Context, request openapi.GetPhotoRequestObject) (openapi.GetPhotoResponseObject, error) {
	file, err := h.Media.OpenPhoto(request.FileName, getOrDefault((*media.Size)(request.Params.Size), media.SizeFull))
	if err != nil {
		return nil, err
	}
	return openapi.GetPhoto200ImageJpegResponse{Body: file, Headers: openapi.GetPhoto200ResponseHeaders{CacheControl: photoCacheControl}}, nil
}
