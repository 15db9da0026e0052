package content

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"go.yaml.in/yaml/v3"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"fretless/internal/api"
)

const (
	itemsDirectory  = "items"
	mediaDirectory  = "media"
	questsDirectory = "quests"

	maxListLength = 50
)

var (
	slugPattern        = regexp.MustCompile(`^[a-z0-9]+([-_][a-z0-9]+)*$`)
	whitespaceReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u00a0", " ")
	// File managers create these beside the author's files.
	systemFileNames = []string{"thumbs.db", "desktop.ini"}
)

const slugRule = "must consist of letters a-z and digits, separated by hyphens"

type loader struct {
	source    fs.FS
	catalogue Catalogue
	problems  []Problem
	// itemPaths and questPaths map each slug to the file that defines it.
	itemPaths  map[string]string
	questPaths map[string]string
}

// Load parses and validates a content directory. Its error is a *ValidationError.
func Load(source fs.FS) (*Catalogue, error) {
	l := &loader{
		source:     source,
		catalogue:  Catalogue{QuestTemplates: map[string]api.QuestTemplate{}, MediaPaths: map[string]string{}},
		itemPaths:  map[string]string{},
		questPaths: map[string]string{},
	}
	l.loadItems()
	l.loadQuestTemplates()
	if len(l.problems) > 0 {
		return nil, &ValidationError{Problems: l.problems}
	}
	return &l.catalogue, nil
}

func (l *loader) report(problem Problem) {
	l.problems = append(l.problems, problem)
}

func (l *loader) reportFile(filePath, format string, arguments ...any) {
	l.report(Problem{File: filePath, Message: fmt.Sprintf(format, arguments...)})
}

// listFiles returns the paths in directory. Any other extension is a problem, since skipping the file would
// silently withdraw its content.
func (l *loader) listFiles(directory string, extensions ...string) []string {
	entries, err := fs.ReadDir(l.source, directory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		l.reportFile(directory, "%v", err)
	}
	var filePaths []string
	for _, entry := range entries {
		name, filePath := strings.ToLower(entry.Name()), path.Join(directory, entry.Name())
		switch {
		case strings.HasPrefix(name, ".") || slices.Contains(systemFileNames, name):
		case entry.IsDir() || !slices.Contains(extensions, path.Ext(name)):
			l.reportFile(filePath, "must be a %s file directly inside %s/", extensions[0], directory)
		default:
			filePaths = append(filePaths, filePath)
		}
	}
	return filePaths
}

// getFileStem returns the lower-case file name without its extension.
func getFileStem(filePath string) string {
	return strings.ToLower(strings.TrimSpace(strings.TrimSuffix(path.Base(filePath), path.Ext(filePath))))
}

// readTextFile returns the file's text in NFC, with LF line endings, plain spaces and no byte-order mark.
func (l *loader) readTextFile(filePath string) (string, bool) {
	data, err := fs.ReadFile(l.source, filePath)
	if err != nil {
		l.reportFile(filePath, "%v", err)
		return "", false
	}
	text, _, err := transform.String(unicode.BOMOverride(transform.Nop), string(data))
	if err != nil || !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		l.reportFile(filePath, "is not UTF-8 text; save it with the UTF-8 encoding")
		return "", false
	}
	return norm.NFC.String(whitespaceReplacer.Replace(text)), true
}

// parseYAML returns the root of the single YAML document in text.
func (l *loader) parseYAML(filePath, text string) (field, bool) {
	decoder := yaml.NewDecoder(strings.NewReader(text))
	var document, nextDocument yaml.Node
	err := decoder.Decode(&document)
	switch {
	case errors.Is(err, io.EOF):
		l.reportFile(filePath, "has no fields")
	case err != nil:
		l.reportFile(filePath, "%v; indent with spaces, and put text that has a colon in quotes", err)
	case !errors.Is(decoder.Decode(&nextDocument), io.EOF):
		l.reportFile(filePath, "must hold one YAML document; remove the extra --- line")
	default:
		return field{loader: l, file: filePath}.createChild("", document.Content[0]), true
	}
	return field{}, false
}
