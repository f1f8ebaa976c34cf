// Package spool keeps an upload in a temporary file instead of in memory.
package spool

import (
	"fmt"
	"io"
	"os"
)

// File is written once and then read.
type File struct {
	file      *os.File
	sizeBytes int64
}

// Create returns an empty File in the system's temporary directory.
func Create() (*File, error) {
	file, err := os.CreateTemp("", "matjjang-upload-")
	if err != nil {
		return nil, fmt.Errorf("create spool file: %w", err)
	}
	// On Unix an open file can be unlinked, so that a crash leaves no upload behind.
	_ = os.Remove(file.Name())
	return &File{file: file}, nil
}

// Write implements io.Writer.
func (spooled *File) Write(content []byte) (int, error) {
	writtenBytes, err := spooled.file.Write(content)
	spooled.sizeBytes += int64(writtenBytes)
	return writtenBytes, err
}

// NewReader returns a reader of everything written so far.
func (spooled *File) NewReader() *io.SectionReader {
	return io.NewSectionReader(spooled.file, 0, spooled.sizeBytes)
}

// Discard closes and deletes the file.
func (spooled *File) Discard() {
	_ = spooled.file.Close()
	_ = os.Remove(spooled.file.Name())
}
