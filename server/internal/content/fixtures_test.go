package content_test

import (
	"errors"
	"strings"
	"testing"
	"testing/fstest"

	"fretless/internal/api"
	"fretless/internal/content"
)

const (
	commonFields = `title: Sleep better
summary: Small changes that help.
topic: [sleep, low_mood]
tags: [stress]
stages: [action]
duration_s: 120
`
	quizFields = `questions:
  - text: Do you wake up rested?
    options: [{text: Rarely, score: 0}, {text: Often, score: 2}]
results:
  - {min_score: 2, title: Rested, text: Keep going., next_item: sleep}
  - {min_score: 0, title: Tired, text: Try one change., next_item: sleep}
`
	videoFields   = "media: clip.mp4\ncaptions: clip.vtt\n"
	videoBytes    = "\x00\x00\x00\x10ftypisom\x00\x00\x00\x00"
	videoCaptions = "WEBVTT\n\nNOTE draft\n\n1\n00:00.500 --> 00:02.000\nBreathe <i>out</i>\nslowly.\n"
	questList     = "- {slug: walk, title: Take a walk, area: movement, xp: 10}\n"
)

var articleFile = createItemFile("article", "")

func createItemFile(itemType, typeFields string) string {
	return "---\ntype: " + itemType + "\n" + commonFields + typeFields + "---\n\nFirst line.\n\n---\n\nLast line.\n"
}

func replaceInArticle(oldText, newText string) string {
	return strings.Replace(articleFile, oldText, newText, 1)
}

// createDirectory returns a valid content directory with files added or replaced.
func createDirectory(files map[string]string) fstest.MapFS {
	directory := fstest.MapFS{
		"items/sleep.md":     {Data: []byte(articleFile)},
		"media/clip.mp4":     {Data: []byte(videoBytes)},
		"media/clip.vtt":     {Data: []byte(videoCaptions)},
		"quests/action.yaml": {Data: []byte(questList)},
	}
	for filePath, text := range files {
		directory[filePath] = &fstest.MapFile{Data: []byte(text)}
	}
	return directory
}

// loadItem returns the item defined by items/sample.md.
func loadItem(t *testing.T, text string) api.ContentItem {
	t.Helper()
	catalogue, err := content.Load(createDirectory(map[string]string{"items/sample.md": text}))
	if err != nil {
		t.Fatal(err)
	}
	return catalogue.Items[0]
}

func getProblems(t *testing.T, directory fstest.MapFS) []string {
	t.Helper()
	_, err := content.Load(directory)
	validationError, ok := errors.AsType[*content.ValidationError](err)
	if !ok {
		t.Fatalf("expected a ValidationError, got %v", err)
	}
	var problems []string
	for _, problem := range validationError.Problems {
		problems = append(problems, problem.String())
	}
	return problems
}
