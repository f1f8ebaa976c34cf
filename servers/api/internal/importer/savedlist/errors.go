package savedlist

// ErrorCode is the cause of a failed import. Its values are the ImportErrorCode enum in openapi.yaml.
type ErrorCode string

// The causes of a failed import.
const (
	ErrUnsupportedLink      ErrorCode = "unsupported_link"
	ErrPrivateList          ErrorCode = "private_list"
	ErrSinglePlaceLink      ErrorCode = "single_place_link"
	ErrProviderRefused      ErrorCode = "provider_refused"
	ErrProviderUnavailable  ErrorCode = "provider_unavailable"
	ErrUnsupportedFormat    ErrorCode = "unsupported_format"
	ErrLabeledPlaces        ErrorCode = "labeled_places"
	ErrNotUTF8              ErrorCode = "not_utf8"
	ErrUnsupportedSeparator ErrorCode = "unsupported_separator"
	ErrTooLarge             ErrorCode = "too_large"
	ErrTooManyItems         ErrorCode = "too_many_items"
	ErrInterrupted          ErrorCode = "interrupted"
)

func (code ErrorCode) Error() string { return string(code) }
