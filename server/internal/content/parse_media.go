package content

import (
	"bufio"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io"
	"io/fs"
	"path"
	"strings"

	"github.com/asticode/go-astisub"

	"fretless/internal/api"
)

// mediaURLPrefix is the route under which published media files are served.
const mediaURLPrefix = "/media/"

// findMediaFile returns the path of the file in media/ that the field names, ignoring letter case.
func findMediaFile(f field, extension string) (string, bool) {
	name, ok := f.readScalar()
	if !ok {
		return "", false
	}
	if !strings.EqualFold(path.Ext(name), extension) {
		f.report("must name a %s file, got %q", extension, name)
		return "", false
	}
	entries, err := fs.ReadDir(f.loader.source, mediaDirectory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		f.report("%v", err)
		return "", false
	}
	for _, entry := range entries {
		if strings.EqualFold(entry.Name(), name) {
			return path.Join(mediaDirectory, entry.Name()), true
		}
	}
	f.report("%q is not a file in %s/", name, mediaDirectory)
	return "", false
}

// readMedia registers the named file for publication. The published name is the SHA-256 of its bytes, which makes
// its URL immutable.
func readMedia(f field, extension string, item *api.ContentItem) {
	filePath, ok := findMediaFile(f, extension)
	if !ok {
		return
	}
	digest, sizeBytes, err := hashMediaFile(f.loader.source, filePath)
	if err != nil {
		f.report("%s: %v", filePath, err)
		return
	}
	f.loader.catalogue.MediaPaths[digest+extension] = filePath
	item.MediaURL, item.MediaSizeBytes = new(mediaURLPrefix+digest+extension), &sizeBytes
}

func hashMediaFile(source fs.FS, filePath string) (digest string, sizeBytes int64, err error) {
	file, err := source.Open(filePath)
	if err != nil {
		return "", 0, err
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	// An MPEG-4 file starts with a 4-byte box size and the box type "ftyp".
	reader := bufio.NewReader(file)
	if header, err := reader.Peek(8); err != nil || string(header[4:]) != "ftyp" {
		return "", 0, errors.New("is not an MPEG-4 file; convert it instead of renaming it")
	}
	hash := sha256.New()
	sizeBytes, err = io.Copy(hash, reader)
	return hex.EncodeToString(hash.Sum(nil)), sizeBytes, err
}

func readCaptions(f field) []api.Caption {
	filePath, ok := findMediaFile(f, ".vtt")
	if !ok {
		return nil
	}
	text, ok := f.loader.readTextFile(filePath)
	if !ok {
		return nil
	}
	subtitles, err := astisub.ReadFromWebVTT(strings.NewReader(text))
	if err != nil {
		f.report("%s: %v", filePath, err)
		return nil
	}
	if len(subtitles.Items) == 0 {
		f.report("%s has no WebVTT cues", filePath)
	}
	captions := make([]api.Caption, len(subtitles.Items))
	for index, cue := range subtitles.Items {
		captions[index] = api.Caption{StartS: cue.StartAt.Seconds(), EndS: cue.EndAt.Seconds(), Text: joinCueLines(cue)}
		if cue.EndAt <= cue.StartAt || captions[index].Text == "" {
			f.report("%s: cue %d must have text and end after it starts", filePath, index+1)
		}
	}
	return captions
}

// joinCueLines drops the cue's line breaks, since the app wraps captions to the screen.
func joinCueLines(cue *astisub.Item) string {
	var words []string
	for _, line := range cue.Lines {
		words = append(words, strings.Fields(line.String())...)
	}
	return strings.Join(words, " ")
}
