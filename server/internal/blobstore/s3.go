package blobstore

import (
	"bytes"
	"context"
	"errors"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/google/uuid"

	"kithbook/server/internal/config"
)

// S3 stores each blob under the key <user id>/<hash>.
type S3 struct {
	client *s3.Client
	bucket *string
}

// NewS3Client uses only settings: no shared AWS files and no instance metadata.
func NewS3Client(settings config.S3) *s3.Client {
	return s3.New(s3.Options{
		BaseEndpoint: aws.String(settings.Endpoint),
		Region:       settings.Region,
		UsePathStyle: true,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return aws.Credentials{AccessKeyID: settings.AccessKeyID, SecretAccessKey: settings.SecretAccessKey}, nil
		}),
	})
}

// NewS3 returns a store in an existing bucket.
func NewS3(settings config.S3) *S3 {
	return &S3{client: NewS3Client(settings), bucket: aws.String(settings.Bucket)}
}

func getObjectKey(userID uuid.UUID, hash string) *string {
	return aws.String(userID.String() + "/" + hash)
}

// Put implements Store.
func (s *S3) Put(ctx context.Context, userID uuid.UUID, hash string, data []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: s.bucket, Key: getObjectKey(userID, hash), Body: bytes.NewReader(data), ContentType: aws.String("image/jpeg"),
	})
	return err
}

// Get implements Store.
func (s *S3) Get(ctx context.Context, userID uuid.UUID, hash string) ([]byte, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: getObjectKey(userID, hash)})
	if errors.As(err, new(*types.NoSuchKey)) {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, err
	}
	data, err := io.ReadAll(object.Body)
	return data, errors.Join(err, object.Body.Close())
}

// Exists implements Store.
func (s *S3) Exists(ctx context.Context, userID uuid.UUID, hash string) (bool, error) {
	_, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: s.bucket, Key: getObjectKey(userID, hash)})
	if errors.As(err, new(*types.NotFound)) {
		return false, nil
	}
	return err == nil, err
}

// Delete implements Store.
func (s *S3) Delete(ctx context.Context, userID uuid.UUID, hash string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: getObjectKey(userID, hash)})
	return err
}

// DeleteAll deletes objects one by one, because S3-compatible stores disagree on the checksum
// that a batch deletion needs.
func (s *S3) DeleteAll(ctx context.Context, userID uuid.UUID) error {
	pages := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: s.bucket, Prefix: getObjectKey(userID, "")})
	for pages.HasMorePages() {
		page, err := pages.NextPage(ctx)
		if err != nil {
			return err
		}
		for _, object := range page.Contents {
			if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: object.Key}); err != nil {
				return err
			}
		}
	}
	return nil
}
