package httpapi

import (
	"context"

	"matjjang.app/api/internal/httpapi/openapi"
)

func (h handlers) DeleteAccount(ctx context.Context, _ openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	if err := h.Deletion.DeleteAccount(ctx, getUserID(ctx)); err != nil {
		return nil, err
	}
	return openapi.DeleteAccount204Response{}, nil
}
