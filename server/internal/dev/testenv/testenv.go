// Package testenv gives each test its own PostgreSQL database, Redis database and S3 bucket.
package testenv

import (
	"context"
	"crypto/rand"
	"net/http/httptest"
	"net/url"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"kithbook/server/internal/blobstore"
	"kithbook/server/internal/config"
	"kithbook/server/internal/dev/devdb"
)

const redisDatabaseCount = 16

// freeRedisDatabases lends the numbered databases of a real Redis to parallel tests.
var freeRedisDatabases = func() chan int {
	numbers := make(chan int, redisDatabaseCount)
	for number := range redisDatabaseCount {
		numbers <- number
	}
	return numbers
}()

// ReserveDatabaseURL returns the URL of a database that does not exist yet, and drops it
// after the test. It fails the test when TEST_DATABASE_URL is unset.
func ReserveDatabaseURL(t *testing.T) string {
	t.Helper()
	serverURL := os.Getenv("TEST_DATABASE_URL")
	require.NotEmpty(t, serverURL, "set TEST_DATABASE_URL, for example to postgres://USER@127.0.0.1:5432/postgres")
	databaseURL, err := devdb.DeriveUniqueURL(serverURL, "kithbook_test")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// CreateDatabase returns the URL of a new, empty database.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	databaseURL := ReserveDatabaseURL(t)
	_, err := devdb.CreateIfMissing(t.Context(), databaseURL)
	require.NoError(t, err)
	return databaseURL
}

// CreateRedis returns the URL of an empty database, on TEST_REDIS_URL or in process.
func CreateRedis(t *testing.T) string {
	t.Helper()
	serverURL := os.Getenv("TEST_REDIS_URL")
	if serverURL == "" {
		return "redis://" + miniredis.RunT(t).Addr()
	}
	number := <-freeRedisDatabases
	t.Cleanup(func() { freeRedisDatabases <- number })
	redisURL, err := url.Parse(serverURL)
	require.NoError(t, err)
	redisURL.Path = "/" + strconv.Itoa(number)
	require.NoError(t, ConnectToRedis(t, redisURL.String()).FlushDB(t.Context()).Err())
	return redisURL.String()
}

// ConnectToRedis returns a client that is closed after the test.
func ConnectToRedis(t *testing.T, redisURL string) *redis.Client {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	t.Cleanup(func() { require.NoError(t, client.Close()) })
	return client
}

// CreateBucket returns the settings of a new bucket, on TEST_S3_ENDPOINT or in process.
func CreateBucket(t *testing.T) config.S3 {
	t.Helper()
	settings := config.S3{
		Endpoint:        os.Getenv("TEST_S3_ENDPOINT"),
		Region:          "us-east-1",
		Bucket:          "kithbook-test-" + strings.ToLower(rand.Text()),
		AccessKeyID:     os.Getenv("TEST_S3_ACCESS_KEY_ID"),
		SecretAccessKey: os.Getenv("TEST_S3_SECRET_ACCESS_KEY"),
	}
	if settings.Endpoint == "" {
		server := httptest.NewServer(gofakes3.New(s3mem.New()).Server())
		t.Cleanup(server.Close)
		settings.Endpoint, settings.AccessKeyID, settings.SecretAccessKey = server.URL, rand.Text(), rand.Text()
	}
	_, err := blobstore.NewS3Client(settings).CreateBucket(t.Context(), &s3.CreateBucketInput{Bucket: &settings.Bucket})
	require.NoError(t, err)
	return settings
}
