package google

import (
	"archive/tar"
	"archive/zip"
	"bytes"
	"compress/gzip"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/korean"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/importer/savedlist"
)

type archiveEntry struct {
	name    string
	content []byte
}

var archiveBuilders = map[string]func(testing.TB, ...archiveEntry) []byte{"zip": buildZip, "tgz": buildTarGzip}

func buildZip(t testing.TB, entries ...archiveEntry) []byte {
	t.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	for _, entry := range entries {
		writer, err := archive.Create(entry.name)
		require.NoError(t, err)
		_, err = writer.Write(entry.content)
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return buffer.Bytes()
}

func buildTarGzip(t testing.TB, entries ...archiveEntry) []byte {
	t.Helper()
	var buffer bytes.Buffer
	stream := gzip.NewWriter(&buffer)
	archive := tar.NewWriter(stream)
	for _, entry := range entries {
		require.NoError(t, archive.WriteHeader(&tar.Header{Name: entry.name, Size: int64(len(entry.content))}))
		_, err := archive.Write(entry.content)
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	require.NoError(t, stream.Close())
	return buffer.Bytes()
}

func readSampleEntry(t testing.TB, fileName string) archiveEntry {
	t.Helper()
	return archiveEntry{"Takeout/저장됨/" + fileName, []byte(readSample(t, fileName))}
}

func listSampleEntries(t testing.TB) []archiveEntry {
	t.Helper()
	entries := []archiveEntry{readSampleEntry(t, "labeled_places.json")}
	for _, fileName := range readableSampleNames {
		entries = append(entries, readSampleEntry(t, fileName))
	}
	return entries
}

// listOversizedEntries returns entries that are each within the limit, and together past it.
func listOversizedEntries() []archiveEntry {
	content := make([]byte, maxDecompressedBytes/20)
	entries := make([]archiveEntry, 21)
	for index := range entries {
		entries[index] = archiveEntry{fmt.Sprintf("list_%d.csv", index), content}
	}
	return entries
}

func listNames(list savedlist.List) []string {
	var names []string
	for _, item := range list.Items {
		names = append(names, item.Name)
	}
	return names
}

func TestParseExport_ReadsUnionOfArchiveWithoutLabeledPlaces(t *testing.T) {
	for format, buildArchive := range archiveBuilders {
		t.Run(format, func(t *testing.T) {
			actual := parseContent(t, string(buildArchive(t, listSampleEntries(t)...)))

			expected := []string{"보슬비칼국수", "Lantern Gukbap", "Dropped pin", "小雨牛肉麵", "Kiln Pizza", "3 Example-gil", "Salt & Ember", "Harbour Milmyeon"}
			assert.Equal(t, expected, listNames(actual))
			assert.Equal(t, &geo.Point{Lat: 37.5668, Lng: 126.9921}, actual.Items[0].Position)
		})
	}
}

func TestParseExport_SkipsUnrelatedEntries(t *testing.T) {
	archive := buildZip(t,
		archiveEntry{"__MACOSX/Takeout/list.csv", []byte("Ghost,," + sampleMapsURL)},
		archiveEntry{"Takeout/archive_browser.html", []byte("Page,," + sampleMapsURL)},
		archiveEntry{"Takeout/settings.json", []byte(`{"units": "metric"}`)},
		archiveEntry{"Takeout/binary.csv", []byte("\xff\xd8\xff")},
		readSampleEntry(t, "list_chinese_header.csv"),
	)

	assert.Equal(t, []string{"小雨牛肉麵"}, listNames(parseContent(t, string(archive))))
}

func TestParseExport_ReadsKMZAloneAndInsideArchive(t *testing.T) {
	kmz := buildZip(t, archiveEntry{"doc.kml", []byte(readSample(t, "my_maps.kml"))})

	for _, content := range [][]byte{kmz, buildTarGzip(t, archiveEntry{"Takeout/My Maps/Trip.kmz", kmz})} {
		assert.Equal(t, []string{"Salt & Ember", "Harbour Milmyeon"}, listNames(parseContent(t, string(content))))
	}
}

func TestParseExport_FailsArchiveWithCause(t *testing.T) {
	validEntry := readSampleEntry(t, "my_maps.kml")
	legacyEncodedEntry := archiveEntry{"list.csv", []byte(encodeText(t, korean.EUCKR, readSample(t, "list_korean.csv")))}
	cases := map[string]struct {
		entries  []archiveEntry
		expected error
	}{
		"only labeled places":        {[]archiveEntry{readSampleEntry(t, "labeled_places.json")}, savedlist.ErrLabeledPlaces},
		"no list":                    {[]archiveEntry{{"photo.jpg", []byte("\xff\xd8")}}, savedlist.ErrUnsupportedFormat},
		"one unreadable list":        {[]archiveEntry{validEntry, legacyEncodedEntry}, savedlist.ErrNotUTF8},
		"one oversized list":         {[]archiveEntry{{"list.csv", make([]byte, maxDocumentBytes+1)}}, savedlist.ErrTooLarge},
		"expansion past total limit": {listOversizedEntries(), savedlist.ErrTooLarge},
	}
	for description, testCase := range cases {
		for format, buildArchive := range archiveBuilders {
			t.Run(description+"/"+format, func(t *testing.T) {
				t.Parallel()
				_, err := ParseExport("", newSectionReader(buildArchive(t, testCase.entries...)))

				assert.ErrorIs(t, err, testCase.expected)
			})
		}
	}
}

func TestParseExport_CountsNestedKMZTowardLimit(t *testing.T) {
	kmz := archiveEntry{"Trip.kmz", buildZip(t, archiveEntry{"image.png", make([]byte, maxDecompressedBytes/10)})}

	_, err := ParseExport("", newSectionReader(buildZip(t, slices.Repeat([]archiveEntry{kmz}, 11)...)))

	assert.ErrorIs(t, err, savedlist.ErrTooLarge)
}

func TestParseExport_RefusesZipWithOversizedDirectory(t *testing.T) {
	entry := archiveEntry{name: strings.Repeat("a", maxZipDirectoryBytes/100)}

	_, err := ParseExport("", newSectionReader(buildZip(t, slices.Repeat([]archiveEntry{entry}, 101)...)))

	assert.ErrorIs(t, err, savedlist.ErrTooLarge)
}

func TestParseExport_RefusesTruncatedArchive(t *testing.T) {
	for format, buildArchive := range archiveBuilders {
		t.Run(format, func(t *testing.T) {
			archive := buildArchive(t, listSampleEntries(t)...)

			_, err := ParseExport("", newSectionReader(archive[:len(archive)/2]))

			assert.ErrorIs(t, err, savedlist.ErrUnsupportedFormat)
		})
	}
}

func BenchmarkParseExport_RefuseOversizedArchive(b *testing.B) {
	for format, buildArchive := range archiveBuilders {
		b.Run(format, func(b *testing.B) {
			archive := buildArchive(b, listOversizedEntries()...)
			b.ReportAllocs()
			for b.Loop() {
				_, err := ParseExport("", newSectionReader(archive))
				require.ErrorIs(b, err, savedlist.ErrTooLarge)
			}
		})
	}
}
