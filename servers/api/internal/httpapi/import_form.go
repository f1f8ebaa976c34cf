package httpapi

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/importer"
	"matjjang.app/api/internal/importer/savedlist"
)

// readImportForm reads "source" and exactly one of "file", "text" and "names", in any order.
func readImportForm(form *multipart.Reader) (savedlist.Provider, importer.Input, error) {
	var source string
	var input importer.Input
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return "", input, apperror.NewInvalidRequest("multipart body is malformed")
		}
		content, err := readImportPart(part)
		if err != nil {
			return "", input, err
		}
		switch kind := importer.InputKind(part.FormName()); kind {
		case importer.InputKindFile, importer.InputKindText, importer.InputKindNames:
			if input.Kind != "" {
				return "", input, apperror.NewInvalidRequest("file, text and names are mutually exclusive")
			}
			input = importer.Input{Kind: kind, FileName: decodeFileName(part.FileName()), Content: content}
		case "source":
			source = string(content)
		}
	}
	if !openapi.ImportSource(source).Valid() || input.Kind == "" {
		return "", input, apperror.NewInvalidRequest("form needs a valid source, and one of file, text and names")
	}
	return savedlist.Provider(source), input, nil
}

func readImportPart(part *multipart.Part) ([]byte, error) {
	maxBytes := int64(importer.MaxTextBytes)
	if importer.InputKind(part.FormName()) == importer.InputKindFile {
		maxBytes = importer.MaxFileBytes
	}
	content, err := io.ReadAll(http.MaxBytesReader(nil, part, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apperror.New(apperror.KindTooLarge, "import_too_large", "field %.20q exceeds %d bytes", part.FormName(), maxBytes)
	}
	if err != nil {
		return nil, apperror.NewInvalidRequest("multipart body is malformed")
	}
	return content, nil
}

// decodeFileName undoes the percent-encoding that React Native's FormData applies, and returns storable text.
func decodeFileName(fileName string) string {
	if decoded, err := url.PathUnescape(fileName); err == nil {
		fileName = decoded
	}
	return strings.ReplaceAll(strings.ToValidUTF8(fileName, ""), "\x00", "")
}
