// Package google parses Google Takeout and My Maps exports.
package google

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"path"
	"regexp"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"matjjang.app/api/internal/importer/savedlist"
)

const (
	// maxDocumentBytes bounds one CSV, JSON, KML or nested KMZ file, which is held in memory whole.
	maxDocumentBytes = 20 << 20
	// maxDelimiterCount bounds a decoder's memory, which grows by tens of bytes for each field.
	maxDelimiterCount = 500_000
	// sniffBytes is the length of the prefix that determines a document's format.
	sniffBytes = 1024
)

// errUnrelatedDocument marks a file that holds no list. Inside an archive it is not a failure.
var errUnrelatedDocument = fmt.Errorf("file is not a saved list: %w", savedlist.ErrUnsupportedFormat)

var jsonObjectPattern = regexp.MustCompile(`^\s*\{\s*"`)

// ParseExport parses a .zip, .tgz or .kmz archive, or one CSV, GeoJSON or KML file. The format is
// taken from content; fileName only provides the title of a single list.
func ParseExport(fileName string, content *io.SectionReader) (savedlist.List, error) {
	var builder savedlist.Builder
	var err error
	if hasSignature(content, zipSignature) || hasSignature(content, gzipSignature) {
		err = parseArchive(content, &builder)
	} else {
		err = readAndParseDocument(content, &builder)
	}
	if err != nil {
		return savedlist.List{}, fmt.Errorf("parse export: %w", err)
	}
	return builder.BuildList(getTitle(fileName)), nil
}

// getTitle returns the list name of a file that Google names after its list.
func getTitle(fileName string) string {
	switch extension := path.Ext(fileName); strings.ToLower(extension) {
	case ".csv", ".kml", ".kmz":
		return strings.TrimSuffix(path.Base(fileName), extension)
	default:
		return ""
	}
}

func readAndParseDocument(file *io.SectionReader, builder *savedlist.Builder) error {
	content, err := readDocument(file, file.Size())
	if err != nil {
		return err
	}
	return parseDocument(content, builder)
}

func readDocument(reader io.Reader, sizeBytes int64) ([]byte, error) {
	if sizeBytes > maxDocumentBytes {
		return nil, fmt.Errorf("file exceeds %d bytes: %w", maxDocumentBytes, savedlist.ErrTooLarge)
	}
	content, err := io.ReadAll(reader)
	if err != nil {
		return nil, wrapReadError(err)
	}
	return content, nil
}

func wrapReadError(err error) error {
	return fmt.Errorf("read export: %w: %w", err, savedlist.ErrUnsupportedFormat)
}

func parseDocument(content []byte, builder *savedlist.Builder) error {
	text, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator), content)
	switch {
	case err != nil && (isKML(content) || embeddedMapsURLPattern.Match(content)):
		return errors.Join(err, savedlist.ErrNotUTF8)
	case err != nil:
		return errUnrelatedDocument
	case jsonObjectPattern.Match(text[:min(len(text), sniffBytes)]):
		return parseGeoJSON(text, builder)
	case isKML(text):
		return parseKML(text, builder)
	default:
		return parseCSV(text, builder)
	}
}

func isKML(text []byte) bool {
	return bytes.Contains(text[:min(len(text), sniffBytes)], []byte("<kml"))
}

// checkDelimiterCount fails when text has more than maxDelimiterCount of the given ASCII characters.
func checkDelimiterCount(text []byte, delimiters string) error {
	delimiterCount := 0
	for _, delimiter := range []byte(delimiters) {
		delimiterCount += bytes.Count(text, []byte{delimiter})
	}
	if delimiterCount > maxDelimiterCount {
		return fmt.Errorf("file exceeds %d delimiters: %w", maxDelimiterCount, savedlist.ErrTooLarge)
	}
	return nil
}
