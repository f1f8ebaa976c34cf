package savedlist

import (
	"cmp"
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"matjjang.app/api/internal/searchtext"
)

// Maximum lengths, in characters. Longer text is truncated.
const (
	maxNameLength    = 100
	maxAddressLength = 200
	maxMemoLength    = 4000
)

// Builder accumulates a List. Its zero value is ready to use.
type Builder struct {
	list       List
	indexByKey map[string]int
}

// AddItem cleans the item's text and appends it, or merges it into an earlier item with the same
// Key. An item without a name is skipped. It fails with ErrTooManyItems past MaxItemCount.
func (builder *Builder) AddItem(item Item) error {
	item.Name = cleanLine(item.Name, maxNameLength)
	item.Address = cleanLine(item.Address, maxAddressLength)
	item.Memo = cleanText(item.Memo, maxMemoLength)
	item.ProviderID = cleanLine(item.ProviderID, maxNameLength)
	if item.Name == "" {
		builder.SkipEntries(1)
		return nil
	}

	key := item.Key()
	if index, isDuplicate := builder.indexByKey[key]; isDuplicate {
		builder.list.Items[index] = mergeItems(builder.list.Items[index], item)
		return nil
	}
	if len(builder.list.Items) == MaxItemCount {
		return fmt.Errorf("list exceeds %d items: %w", MaxItemCount, ErrTooManyItems)
	}
	if builder.indexByKey == nil {
		builder.indexByKey = map[string]int{}
	}
	builder.indexByKey[key] = len(builder.list.Items)
	builder.list.Items = append(builder.list.Items, item)
	return nil
}

// SkipEntries adds entryCount to the list's SkippedCount.
func (builder *Builder) SkipEntries(entryCount int) {
	builder.list.SkippedCount += entryCount
}

// BuildList returns the items added so far under title.
func (builder *Builder) BuildList(title string) List {
	list := builder.list
	list.Title = cleanLine(title, maxNameLength)
	return list
}

// Key identifies the item across the lists of one provider: by its provider id, or else by its
// name with its position or address.
func (item Item) Key() string {
	if item.ProviderID != "" {
		return "id:" + item.ProviderID
	}
	name := cmp.Or(searchtext.Normalize(item.Name), item.Name)
	if position := cmp.Or(item.Position, item.ApproximatePosition); position != nil {
		return fmt.Sprintf("position:%s:%.5f,%.5f", name, position.Lat, position.Lng)
	}
	return "address:" + name + ":" + searchtext.Normalize(item.Address)
}

func mergeItems(first, second Item) Item {
	first.Address = cmp.Or(first.Address, second.Address)
	first.Category = cmp.Or(first.Category, second.Category)
	first.Position = cmp.Or(first.Position, second.Position)
	first.ApproximatePosition = cmp.Or(first.ApproximatePosition, second.ApproximatePosition)
	first.ExclusionReason = cmp.Or(first.ExclusionReason, second.ExclusionReason)
	if !strings.Contains(first.Memo, second.Memo) {
		first.Memo = cleanText(first.Memo+"\n"+second.Memo, maxMemoLength)
	}
	return first
}

// cleanLine is cleanText with each run of white space replaced by one space.
func cleanLine(text string, maxLength int) string {
	return strings.Join(strings.Fields(cleanText(text, maxLength)), " ")
}

// cleanText returns text in NFC, trimmed, truncated to maxLength characters, and without control
// characters other than line feed and tab.
func cleanText(text string, maxLength int) string {
	text = strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, text)
	return strings.TrimSpace(fmt.Sprintf("%.*s", maxLength, norm.NFC.String(strings.TrimSpace(text))))
}
