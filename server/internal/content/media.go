package content

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"slices"
)

var mediaNamePattern = regexp.MustCompile(`^[0-9a-f]{64}\.(m4a|mp4)$`)

// mediaStore holds published media files, each named by the SHA-256 of its bytes.
type mediaStore struct {
	directory string
}

// open opens a published file. Any other name, such as a path, gives fs.ErrNotExist.
func (s mediaStore) open(name string) (*os.File, error) {
	if !mediaNamePattern.MatchString(name) {
		return nil, fs.ErrNotExist
	}
	return os.OpenInRoot(s.directory, name)
}

// publishFiles copies each file of mediaPaths that the store lacks.
func (s mediaStore) publishFiles(source fs.FS, mediaPaths map[string]string) error {
	if err := os.MkdirAll(s.directory, 0o750); err != nil {
		return fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	for name, sourcePath := range mediaPaths {
		outputPath := filepath.Join(s.directory, name)
		if _, err := os.Stat(outputPath); err == nil {
			continue
		}
		if err := copyFileAtomically(source, sourcePath, outputPath); err != nil {
			return fmt.Errorf("copy %s to MEDIA_DIRECTORY: %w", sourcePath, err)
		}
	}
	return nil
}

// copyFileAtomically renames a complete copy into position, so that a request never reads a partial file.
func copyFileAtomically(source fs.FS, sourcePath, outputPath string) error {
	input, err := source.Open(sourcePath)
	if err != nil {
		return err
	}
	output, err := os.CreateTemp(filepath.Dir(outputPath), ".import-*")
	if err != nil {
		return errors.Join(err, input.Close())
	}
	_, err = io.Copy(output, input)
	// The file is public, and the server may run as another user than the import.
	if err = errors.Join(err, output.Chmod(0o644), output.Sync(), output.Close(), input.Close()); err != nil {
		return errors.Join(err, os.Remove(output.Name()))
	}
	return os.Rename(output.Name(), outputPath)
}

// removeUnreferencedFiles deletes the published files whose URL is not in mediaURLs, and touches no other file.
func (s mediaStore) removeUnreferencedFiles(mediaURLs []string) error {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if mediaNamePattern.MatchString(entry.Name()) && !slices.Contains(mediaURLs, mediaURLPrefix+entry.Name()) {
			err = errors.Join(err, os.Remove(filepath.Join(s.directory, entry.Name())))
		}
	}
	return err
}
