package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// readOnlyTransactionCode is the SQLSTATE of a write to a server that a failover made a standby.
const readOnlyTransactionCode = "25006"

// transientErrorClasses are the SQLSTATE classes for connection loss, deadlock, exhausted resources and shutdown.
var transientErrorClasses = []string{"08", "40", "53", "57"}

// connectionErrors are the drivers' errors for a connection that was lost or timed out.
var connectionErrors = []error{
	driver.ErrBadConn, pgconn.ErrConnClosed, sql.ErrConnDone, sql.ErrTxDone, io.EOF, io.ErrUnexpectedEOF, context.DeadlineExceeded,
}

// IsTransient reports whether repeating the failed operation later may succeed.
func IsTransient(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code == readOnlyTransactionCode || slices.Contains(transientErrorClasses, serverError.Code[:2])
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}

// IsInvalidText reports whether PostgreSQL refused a string for containing NUL or invalid UTF-8.
func IsInvalidText(err error) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (serverError.Code == "22021" || serverError.Code == "22P05")
}
