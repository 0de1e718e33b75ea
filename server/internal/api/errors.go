package api

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"kithbook/server/internal/auth"
	"kithbook/server/internal/blobstore"
	"kithbook/server/internal/database"
	"kithbook/server/internal/photos"
	"kithbook/server/internal/records"
)

// statusClientClosedRequest keeps an abandoned request from being logged as a server failure.
const statusClientClosedRequest = 499

// apiError is the ApiError schema.
type apiError struct {
	status            int
	Code              string `json:"code"`
	Message           string `json:"message"`
	RetryAfterSeconds int    `json:"retryAfterSeconds,omitempty"`
}

func (e *apiError) Error() string {
	return e.Message
}

var knownErrors = []struct {
	err    error
	status int
	code   string
}{
	{auth.ErrInvalidEmail, http.StatusBadRequest, "invalid_email"},
	{auth.ErrCodeIncorrect, http.StatusBadRequest, "code_incorrect"},
	{auth.ErrCodeExpired, http.StatusBadRequest, "code_expired"},
	{auth.ErrCodeAttemptsExceeded, http.StatusBadRequest, "code_attempts_exceeded"},
	{auth.ErrUnauthorized, http.StatusUnauthorized, "unauthorized"},
	{auth.ErrMailUnavailable, http.StatusServiceUnavailable, "unavailable"},
	{records.ErrUnknownUser, http.StatusUnauthorized, "unauthorized"},
	{records.ErrUnknownTag, http.StatusGone, "unknown_tag"},
	{blobstore.ErrNotFound, http.StatusNotFound, "not_found"},
	{photos.ErrUnavailable, http.StatusServiceUnavailable, "unavailable"},
}

var errUnavailable = &apiError{status: http.StatusServiceUnavailable, Code: "unavailable", Message: "the database did not answer"}

// abortWithError answers with err's code. The details of a server failure go only to the log.
func abortWithError(c *gin.Context, err error) {
	if errors.Is(err, context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	response := convertError(err)
	if response.status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if response.RetryAfterSeconds > 0 {
		c.Header("Retry-After", strconv.Itoa(response.RetryAfterSeconds))
	}
	c.AbortWithStatusJSON(response.status, response)
}

func convertError(err error) *apiError {
	if response, ok := errors.AsType[*apiError](err); ok {
		return response
	}
	if limit, ok := errors.AsType[*auth.RateLimitError](err); ok {
		return &apiError{http.StatusTooManyRequests, "rate_limited", limit.Error(), limit.RetryAfterSeconds}
	}
	for _, known := range knownErrors {
		if errors.Is(err, known.err) {
			return &apiError{status: known.status, Code: known.code, Message: known.err.Error()}
		}
	}
	if database.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return errUnavailable
	}
	return &apiError{status: http.StatusInternalServerError, Code: "internal", Message: "the server failed to process the request"}
}

func newInvalidRequestError(message string) *apiError {
	return &apiError{status: http.StatusBadRequest, Code: "invalid_request", Message: message}
}

func newTooLargeError(limit int64, unit string) *apiError {
	return &apiError{status: http.StatusRequestEntityTooLarge, Code: "request_too_large",
		Message: fmt.Sprintf("the request has more than %d %s", limit, unit)}
}

// newBodyError converts a failure to read or decode a request body.
func newBodyError(err error) *apiError {
	if response, ok := errors.AsType[*apiError](err); ok {
		return response
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newTooLargeError(tooLarge.Limit, "bytes")
	}
	return newInvalidRequestError("the body is invalid: " + err.Error())
}
