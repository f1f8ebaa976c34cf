package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// transientErrorClasses are the SQLSTATE classes for connection loss, deadlock, exhausted resources and shutdown.
var transientErrorClasses = []string{"08", "40", "53", "57"}

// IsTransient reports whether repeating the failed operation later may succeed.
func IsTransient(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(transientErrorClasses, serverError.Code[:2])
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}

// IsInvalidText reports whether PostgreSQL refused a string for containing NUL or invalid UTF-8.
func IsInvalidText(err error) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (serverError.Code == "22021" || serverError.Code == "22P05")
}
