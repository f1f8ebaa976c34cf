package google

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"matjjang.app/api/internal/importer/savedlist"
)

// Headers follow the account's language, so columns are identified by index.
const (
	titleColumn = 0
	noteColumn  = 1
	urlColumn   = 2
)

var unsupportedSeparators = []rune{';', '\t', '|'}

// parseCSV adds the items of a saved list to builder.
func parseCSV(text []byte, builder *savedlist.Builder) error {
	if err := checkDelimiterCount(text, ",;\t|"); err != nil {
		return err
	}
	// encoding/csv does not accept the bare CR that Excel for Mac can write.
	text = []byte(strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(text)))
	if err := readRecords(text, ',', builder); !errors.Is(err, errUnrelatedDocument) {
		return err
	}
	for _, separator := range unsupportedSeparators {
		if !errors.Is(readRecords(text, separator, &savedlist.Builder{}), errUnrelatedDocument) {
			return fmt.Errorf("CSV separator is %q, not a comma: %w", separator, savedlist.ErrUnsupportedSeparator)
		}
	}
	return errUnrelatedDocument
}

// readRecords returns errUnrelatedDocument unless text has an item, or is a header without data rows.
func readRecords(text []byte, separator rune, builder *savedlist.Builder) error {
	reader := csv.NewReader(bytes.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true

	var itemCount, unreadableItemCount, headerFieldCount int
	hasOtherDataRow := false
	for {
		startOffset := reader.InputOffset()
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if item, isItem := parseRecord(record); err == nil && isItem {
			itemCount++
			if err := builder.AddItem(item); err != nil {
				return err
			}
			continue
		}
		if err == nil && isHeader(record) {
			// A description line differs from the header in length; a data row does not.
			hasOtherDataRow = hasOtherDataRow || len(record) == headerFieldCount
			headerFieldCount = len(record)
		}
		// A record with an unbalanced quote can span the lines of several items.
		unreadableItemCount += len(embeddedMapsURLPattern.FindAllIndex(text[startOffset:reader.InputOffset()], savedlist.MaxItemCount))
	}

	isEmptyList := headerFieldCount > 0 && !hasOtherDataRow && unreadableItemCount == 0
	if itemCount == 0 && !isEmptyList {
		return errUnrelatedDocument
	}
	builder.SkipEntries(unreadableItemCount)
	return nil
}

func parseRecord(record []string) (item savedlist.Item, isItem bool) {
	if len(record) <= urlColumn {
		return item, false
	}
	item, isItem = parseMapsURL(record[urlColumn])
	if title := strings.TrimSpace(record[titleColumn]); title != "" {
		item.Name = title
	}
	item.Memo = record[noteColumn]
	return item, isItem
}

// isHeader reports whether record has text, and no URL, in each of its first three fields.
func isHeader(record []string) bool {
	return len(record) > urlColumn && !slices.ContainsFunc(record[:urlColumn+1], func(field string) bool {
		return strings.TrimSpace(field) == "" || strings.Contains(field, "://")
	})
}
