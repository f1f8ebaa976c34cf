// Package sharelink finds the Naver or Kakao list that a pasted share text refers to.
package sharelink

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"

	"matjjang.app/api/internal/importer/fetch"
	"matjjang.app/api/internal/importer/savedlist"
)

const maxRedirectCount = 5

type hostRule struct {
	provider          savedlist.Provider
	isShortLink       bool
	isSingleEntryPage bool
}

// allowedHosts is matched exactly. Only the short-link hosts are ever requested.
var allowedHosts = map[string]hostRule{
	"naver.me":              {provider: savedlist.ProviderNaver, isShortLink: true},
	"map.naver.com":         {provider: savedlist.ProviderNaver},
	"m.map.naver.com":       {provider: savedlist.ProviderNaver},
	"pages.map.naver.com":   {provider: savedlist.ProviderNaver},
	"place.naver.com":       {provider: savedlist.ProviderNaver, isSingleEntryPage: true},
	"m.place.naver.com":     {provider: savedlist.ProviderNaver, isSingleEntryPage: true},
	"pcmap.place.naver.com": {provider: savedlist.ProviderNaver, isSingleEntryPage: true},
	"kko.to":                {provider: savedlist.ProviderKakao, isShortLink: true},
	"kko.kakao.com":         {provider: savedlist.ProviderKakao, isShortLink: true},
	"map.kakao.com":         {provider: savedlist.ProviderKakao},
	"m.map.kakao.com":       {provider: savedlist.ProviderKakao},
	"applink.map.kakao.com": {provider: savedlist.ProviderKakao},
	"place.map.kakao.com":   {provider: savedlist.ProviderKakao, isSingleEntryPage: true},
}

var (
	urlPattern         = regexp.MustCompile(`(?i)https?://[!#-;=?-~]+`)
	shortPathPattern   = regexp.MustCompile(`^/[\w-]{1,64}/?$`)
	singleEntryPattern = regexp.MustCompile(`(?i)/place[/?&]|[?&](?:pinId|itemId)=`)
	shareCodePattern   = regexp.MustCompile(`(?i)[?&]share_code=([\w.~-]{1,200})(?:[&#]|$)`)
	listIDPatterns     = map[savedlist.Provider]*regexp.Regexp{
		savedlist.ProviderNaver: regexp.MustCompile(`(?i)(?:/folder/|/detail-list/|/appLink\.naver\?(?:.*&)?id=)([0-9a-f]{32})(?:[/?&#]|$)`),
		savedlist.ProviderKakao: regexp.MustCompile(`(?i)[?&]folderid=(\d{1,19})(?:[&#]|$)`),
	}
)

// ListReference identifies a shared list. Its fields are validated, and safe to put in a URL.
type ListReference struct {
	Provider savedlist.Provider
	ID       string
	// ShareCode is set for some Kakao lists.
	ShareCode string
}

// Resolve returns the list behind the first URL in shareText whose host is allowed. It follows a
// short link until a Location holds a list id, and requests no other host.
func Resolve(ctx context.Context, client *fetch.Client, shareText string) (ListReference, error) {
	link := findAllowedURL(shareText)
	for range maxRedirectCount {
		rule, isAllowed := getHostRule(link)
		if !isAllowed {
			return ListReference{}, fmt.Errorf("link host is not allowed: %w", savedlist.ErrUnsupportedLink)
		}
		if !rule.isShortLink {
			return parseListURL(link, rule)
		}
		var err error
		if link, err = fetchRedirectTarget(ctx, client, link); err != nil {
			return ListReference{}, err
		}
	}
	return ListReference{}, fmt.Errorf("short link reaches %d redirects: %w", maxRedirectCount, savedlist.ErrUnsupportedLink)
}

func findAllowedURL(shareText string) *url.URL {
	for _, rawURL := range urlPattern.FindAllString(shareText, -1) {
		link, err := url.Parse(strings.TrimRight(rawURL, ".,;:!?)]'"))
		if _, isAllowed := getHostRule(link); err == nil && isAllowed {
			return link
		}
	}
	return nil
}

// getHostRule refuses userinfo, and a port too, since link.Host includes it.
func getHostRule(link *url.URL) (rule hostRule, isAllowed bool) {
	if link == nil || link.User != nil || (link.Scheme != "https" && link.Scheme != "http") {
		return rule, false
	}
	rule, isAllowed = allowedHosts[strings.ToLower(link.Host)]
	return rule, isAllowed
}

func fetchRedirectTarget(ctx context.Context, client *fetch.Client, link *url.URL) (*url.URL, error) {
	if !shortPathPattern.MatchString(link.Path) {
		return nil, fmt.Errorf("short link has no valid code: %w", savedlist.ErrUnsupportedLink)
	}
	requestURL := url.URL{Scheme: "https", Host: strings.ToLower(link.Host), Path: link.Path}
	response, err := client.Get(ctx, requestURL.String(), nil)
	if err != nil {
		return nil, err
	}
	if response.StatusCode == http.StatusNotFound || response.StatusCode == http.StatusGone {
		return nil, fmt.Errorf("short link has status %d: %w", response.StatusCode, savedlist.ErrPrivateList)
	}
	target, err := requestURL.Parse(response.Location)
	if err != nil || response.Location == "" {
		return nil, fmt.Errorf("short link has no valid Location: %w", savedlist.ErrUnsupportedLink)
	}
	return target, nil
}

func parseListURL(link *url.URL, rule hostRule) (ListReference, error) {
	// Kakao may put its parameters, URL-encoded, inside kakaomapScheme.
	target := link.RequestURI() + "&" + link.Query().Get("kakaomapScheme")

	if groups := listIDPatterns[rule.provider].FindStringSubmatch(target); groups != nil {
		reference := ListReference{Provider: rule.provider, ID: groups[1]}
		if groups := shareCodePattern.FindStringSubmatch(target); groups != nil {
			reference.ShareCode = groups[1]
		}
		return reference, nil
	}
	if rule.isSingleEntryPage || singleEntryPattern.MatchString(target) {
		return ListReference{}, fmt.Errorf("link is to a single entry, not a list: %w", savedlist.ErrSinglePlaceLink)
	}
	return ListReference{}, fmt.Errorf("link has no list id: %w", savedlist.ErrUnsupportedLink)
}
