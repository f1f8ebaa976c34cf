package httpapi

import (
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/importer"
	"matjjang.app/api/internal/importer/savedlist"
	"matjjang.app/api/internal/spool"
)

const maxImportSourceBytes = 100

// readImportForm reads "source" and exactly one of "file", "text" and "names", in any order. The input is written to content.
func readImportForm(form *multipart.Reader, content *spool.File) (savedlist.Provider, importer.Input, error) {
	var source strings.Builder
	var input importer.Input
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return "", input, newMalformedFormError()
		}
		switch kind := importer.InputKind(part.FormName()); kind {
		case importer.InputKindFile, importer.InputKindText, importer.InputKindNames:
			if input.Kind != "" {
				return "", input, apperror.NewInvalidRequest("file, text and names are mutually exclusive")
			}
			err = copyImportPart(content, part, kind.GetMaxBytes())
			input = importer.Input{Kind: kind, FileName: decodeFileName(part.FileName()), Content: content.NewReader()}
		case "source":
			err = copyImportPart(&source, part, maxImportSourceBytes)
		}
		if err != nil {
			return "", input, err
		}
	}
	if !openapi.ImportSource(source.String()).Valid() || input.Kind == "" {
		return "", input, apperror.NewInvalidRequest("form needs a valid source, and one of file, text and names")
	}
	return savedlist.Provider(source.String()), input, nil
}

func copyImportPart(target io.Writer, part *multipart.Part, maxBytes int64) error {
	_, err := io.Copy(target, http.MaxBytesReader(nil, part, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.New(apperror.KindTooLarge, "import_too_large", "field %q exceeds %d bytes", part.FormName(), maxBytes)
	}
	if _, isFileError := errors.AsType[*fs.PathError](err); err != nil && !isFileError {
		return newMalformedFormError()
	}
	return err
}

func newMalformedFormError() error {
	return apperror.NewInvalidRequest("multipart body is malformed")
}

// decodeFileName undoes the percent-encoding that React Native's FormData applies, and returns storable text.
func decodeFileName(fileName string) string {
	if decoded, err := url.PathUnescape(fileName); err == nil {
		fileName = decoded
	}
	return strings.ReplaceAll(strings.ToValidUTF8(fileName, ""), "\x00", "")
}
