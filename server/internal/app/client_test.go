package app_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type object = map[string]any

var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true, ExpectContinueTimeout: waitTimeout}}

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	return openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
})

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

type response struct {
	status       int
	header       http.Header
	body         []byte
	isCompressed bool
	// errorCode is the code of an ApiError body.
	errorCode string
}

// client sends requests and validates each response against openapi.yaml.
type client struct {
	server    *fixture
	header    http.Header
	token     string
	accountID string
}

func (f *fixture) newClient() *client {
	return &client{server: f, header: http.Header{}}
}

// send encodes body as JSON, unless it is an io.Reader.
func (c *client) send(method, path string, body any) response {
	t := c.server.t
	reader, isReader := body.(io.Reader)
	if !isReader && body != nil {
		var encoded bytes.Buffer
		encoder := json.NewEncoder(&encoded)
		encoder.SetEscapeHTML(false)
		require.NoError(t, encoder.Encode(body))
		reader = &encoded
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.baseURL+path, reader)
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	reply, err := httpClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = reply.Body.Close() }()

	result := response{status: reply.StatusCode, header: reply.Header, isCompressed: reply.Uncompressed}
	result.body, err = io.ReadAll(reply.Body)
	require.NoError(t, err)
	var failure struct{ Code string }
	if result.status >= http.StatusBadRequest && json.Unmarshal(result.body, &failure) == nil {
		result.errorCode = failure.Code
	}
	if method != http.MethodOptions {
		c.validateResponse(request, result)
	}
	return result
}

func (c *client) validateResponse(request *http.Request, result response) {
	t := c.server.t
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		assert.Equal(t, "not_found", result.errorCode, "a route outside openapi.yaml must not exist")
		return
	}
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 result.status,
		Header:                 result.header,
		Body:                   io.NopCloser(bytes.NewReader(result.body)),
	}))
}

// decodeSuccess requires status 200 and decodes the body into target.
func (c *client) decodeSuccess(result response, target any) {
	require.Equal(c.server.t, http.StatusOK, result.status, "%s\n%s", result.body, c.server.log)
	require.NoError(c.server.t, json.Unmarshal(result.body, target))
}

func (c *client) requestCode(email string) response {
	return c.send(http.MethodPost, "/auth/code", object{"email": email})
}

func (c *client) verifyCode(email, code string) response {
	return c.send(http.MethodPost, "/auth/verify", object{"email": email, "code": code})
}

// receiveCode requests a code and waits for its mail.
func (c *client) receiveCode(email string) string {
	t, sink := c.server.t, c.server.sink
	index := len(sink.ListCodes(email))
	require.Equal(t, http.StatusAccepted, c.requestCode(email).status)
	require.Eventually(t, func() bool { return len(sink.ListCodes(email)) > index }, waitTimeout, pollInterval)
	return sink.ListCodes(email)[index]
}

func (f *fixture) signIn(email string) *client {
	signedIn := f.newClient()
	var session struct{ Token, AccountID string }
	signedIn.decodeSuccess(signedIn.verifyCode(email, signedIn.receiveCode(email)), &session)
	signedIn.token, signedIn.accountID = session.Token, session.AccountID
	return signedIn
}

// connectTo returns the same session on another instance.
func (c *client) connectTo(instance *fixture) *client {
	moved := *c
	moved.server = instance
	return &moved
}

// runConcurrently returns the results of count simultaneous calls.
func runConcurrently[T any](count int, operation func(index int) T) []T {
	results := make([]T, count)
	var group sync.WaitGroup
	for index := range results {
		group.Go(func() { results[index] = operation(index) })
	}
	group.Wait()
	return results
}

// runInBackground starts operation, and returns a function that waits for its result.
func runInBackground[T any](operation func() T) (waitForResult func() T) {
	var result T
	var group sync.WaitGroup
	group.Go(func() { result = operation() })
	return func() T {
		group.Wait()
		return result
	}
}
