package google

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"math"
)

func newSectionReader(content []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))
}

func hasSignature(content io.ReaderAt, signature string) bool {
	prefix := make([]byte, len(signature))
	readBytes, _ := content.ReadAt(prefix, 0)
	return string(prefix[:readBytes]) == signature
}

// openZip reads at most maxZipDirectoryBytes to list the entries.
func openZip(content *io.SectionReader) (*zip.Reader, error) {
	reader := &zipDirectoryReader{content: content, remainingBytes: maxZipDirectoryBytes}
	archive, err := zip.NewReader(reader, content.Size())
	if errors.Is(err, errZipDirectoryTooLarge) {
		return nil, err
	}
	if err != nil {
		return nil, wrapReadError(err)
	}
	reader.remainingBytes = math.MaxInt64
	return archive, nil
}

// zipDirectoryReader fails once more than remainingBytes have been read in total.
type zipDirectoryReader struct {
	content        io.ReaderAt
	remainingBytes int64
}

func (reader *zipDirectoryReader) ReadAt(buffer []byte, offset int64) (int, error) {
	reader.remainingBytes -= int64(len(buffer))
	if reader.remainingBytes < 0 {
		return 0, errZipDirectoryTooLarge
	}
	return reader.content.ReadAt(buffer, offset)
}
