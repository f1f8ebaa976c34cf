package google

import (
	"archive/tar"
	"compress/gzip"
	"errors"
	"fmt"
	"io"
	"path"
	"slices"
	"strings"

	"matjjang.app/api/internal/importer/savedlist"
)

const (
	maxDecompressedBytes = 200 << 20
	// maxZipDirectoryBytes bounds the number of entries, which archive/zip loads all at once.
	maxZipDirectoryBytes = 5 << 20

	zipSignature  = "PK\x03\x04"
	gzipSignature = "\x1f\x8b"
)

var (
	errArchiveTooLarge      = fmt.Errorf("archive expands past %d bytes: %w", maxDecompressedBytes, savedlist.ErrTooLarge)
	errZipDirectoryTooLarge = fmt.Errorf("zip directory exceeds %d bytes: %w", maxZipDirectoryBytes, savedlist.ErrTooLarge)

	documentExtensions = []string{".csv", ".json", ".geojson", ".kml", ".kmz"}
)

// archiveParser adds the lists of one archive, and of the KMZ files in it, to builder.
type archiveParser struct {
	builder          *savedlist.Builder
	remainingBytes   uint64
	isInNestedZip    bool
	hasList          bool
	hasLabeledPlaces bool
}

// parseArchive checks the decompressed size before it parses any entry. No entry is written to disk.
func parseArchive(content *io.SectionReader, builder *savedlist.Builder) error {
	parser := archiveParser{builder: builder, remainingBytes: maxDecompressedBytes}
	parse := parser.parseTarGzip
	if hasSignature(content, zipSignature) {
		parse = parser.parseZip
	}
	switch err := parse(content); {
	case err != nil:
		return err
	case parser.hasList:
		return nil
	case parser.hasLabeledPlaces:
		return fmt.Errorf("archive has only labeled places: %w", savedlist.ErrLabeledPlaces)
	default:
		return fmt.Errorf("archive has no saved list: %w", savedlist.ErrUnsupportedFormat)
	}
}

func (parser *archiveParser) parseZip(content *io.SectionReader) error {
	archive, err := openZip(content)
	if err != nil {
		return err
	}
	// archive/zip fails a read that exceeds the declared size, so the declared sizes are a true bound.
	for _, file := range archive.File {
		if err := parser.reserveBytes(file.UncompressedSize64); err != nil {
			return err
		}
	}
	for _, file := range archive.File {
		if !isDocumentName(file.Name) {
			continue
		}
		entry, err := file.Open()
		if err != nil {
			return wrapReadError(err)
		}
		if err := errors.Join(parser.parseEntry(entry, file.FileInfo().Size()), entry.Close()); err != nil {
			return err
		}
	}
	return nil
}

func (parser *archiveParser) parseTarGzip(content *io.SectionReader) error {
	// A gzip stream declares no reliable size, so a first pass measures it.
	stream, err := gzip.NewReader(io.NewSectionReader(content, 0, content.Size()))
	if err != nil {
		return wrapReadError(err)
	}
	streamBytes, err := io.Copy(io.Discard, io.LimitReader(stream, maxDecompressedBytes+1))
	if err != nil {
		return wrapReadError(err)
	}
	if streamBytes > maxDecompressedBytes {
		return errArchiveTooLarge
	}
	if err := stream.Reset(io.NewSectionReader(content, 0, content.Size())); err != nil {
		return wrapReadError(err)
	}
	return parser.parseTar(tar.NewReader(stream))
}

func (parser *archiveParser) parseTar(archive *tar.Reader) error {
	for {
		header, err := archive.Next()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return wrapReadError(err)
		}
		if header.Typeflag != tar.TypeReg {
			continue
		}
		// A sparse entry is larger than its share of the stream.
		if err := parser.reserveBytes(uint64(max(header.Size, 0))); err != nil {
			return err
		}
		if !isDocumentName(header.Name) {
			continue
		}
		if err := parser.parseEntry(archive, header.Size); err != nil {
			return err
		}
	}
}

func (parser *archiveParser) parseEntry(entry io.Reader, sizeBytes int64) error {
	content, err := readDocument(entry, sizeBytes)
	if err != nil {
		return err
	}
	if section := newSectionReader(content); hasSignature(section, zipSignature) && !parser.isInNestedZip {
		parser.isInNestedZip = true
		defer func() { parser.isInNestedZip = false }()
		return parser.parseZip(section)
	}

	switch err := parseDocument(content, parser.builder); {
	case err == nil:
		parser.hasList = true
	case errors.Is(err, savedlist.ErrLabeledPlaces):
		parser.hasLabeledPlaces = true
	case !errors.Is(err, errUnrelatedDocument):
		return err
	}
	return nil
}

func (parser *archiveParser) reserveBytes(sizeBytes uint64) error {
	if sizeBytes > parser.remainingBytes {
		return errArchiveTooLarge
	}
	parser.remainingBytes -= sizeBytes
	return nil
}

// isDocumentName is false for other file types and for the metadata files that macOS adds.
func isDocumentName(entryName string) bool {
	if strings.Contains(entryName, "__MACOSX/") || strings.HasPrefix(path.Base(entryName), "._") {
		return false
	}
	return slices.Contains(documentExtensions, strings.ToLower(path.Ext(entryName)))
}
