package blobstore

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// Disk stores each blob as <directory>/<user id>/<hash>.
type Disk struct {
	directory string
}

// NewDisk creates directory when it is missing and checks that it is writable.
func NewDisk(directory string) (*Disk, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	probe, err := os.CreateTemp(directory, "probe-")
	if err != nil {
		return nil, fmt.Errorf("write to PHOTO_DIRECTORY: %w", err)
	}
	return &Disk{directory: directory}, errors.Join(probe.Close(), os.Remove(probe.Name()))
}

func (d *Disk) getPath(userID uuid.UUID, hash string) string {
	return filepath.Join(d.directory, userID.String(), hash)
}

// Put writes a temporary file and renames it, so that a reader never sees a partial blob.
func (d *Disk) Put(_ context.Context, userID uuid.UUID, hash string, data []byte) error {
	path := d.getPath(userID, hash)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	file, err := os.CreateTemp(filepath.Dir(path), "upload-")
	if err != nil {
		return err
	}
	_, err = file.Write(data)
	if err = errors.Join(err, file.Sync(), file.Close()); err == nil {
		err = os.Rename(file.Name(), path)
	}
	if err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return nil
}

// Get implements Store.
func (d *Disk) Get(_ context.Context, userID uuid.UUID, hash string) ([]byte, error) {
	data, err := os.ReadFile(d.getPath(userID, hash))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	return data, err
}

// Exists implements Store.
func (d *Disk) Exists(_ context.Context, userID uuid.UUID, hash string) (bool, error) {
	_, err := os.Stat(d.getPath(userID, hash))
	if errors.Is(err, fs.ErrNotExist) {
		return false, nil
	}
	return err == nil, err
}

// Delete implements Store.
func (d *Disk) Delete(_ context.Context, userID uuid.UUID, hash string) error {
	if err := os.Remove(d.getPath(userID, hash)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

// DeleteAll implements Store.
func (d *Disk) DeleteAll(_ context.Context, userID uuid.UUID) error {
	return os.RemoveAll(filepath.Join(d.directory, userID.String()))
}
