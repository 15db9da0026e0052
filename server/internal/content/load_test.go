package content_test

import (
	"errors"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"fretless/internal/api"
	"fretless/internal/content"
)

func TestLoadReadsAnArticle(t *testing.T) {
	item := loadItem(t, articleFile)

	require.Equal(t, api.ContentItem{
		ID: item.ID, Slug: "sample", Type: "article", Title: "Sleep better",
		Summary: "Small changes that help.", Topic: []api.Topic{"sleep", "low_mood"}, Tags: []api.FeelingTag{"stress"},
		Stages: []api.Stage{"action"}, AgeBands: []api.AgeBand{"12-14", "15-17", "18-25"}, DurationS: 120,
		BodyMd: new("First line.\n\n---\n\nLast line."),
	}, item)
}

func TestLoadDerivesTheIDFromTheFileName(t *testing.T) {
	require.Equal(t, "dd4f99dc-5e46-5e6f-8728-d313b20dfc24", loadItem(t, articleFile).ID.String())
}

func TestLoadReadsUntidyFilesLikeCleanOnes(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(articleFile)
	require.NoError(t, err)
	for name, text := range map[string]string{
		"byte-order mark":      "\uFEFF" + articleFile,
		"CRLF":                 strings.ReplaceAll(articleFile, "\n", "\r\n"),
		"no-break space":       replaceInArticle("title: ", "title:\u00a0"),
		"UTF-16":               utf16File,
		"leading blank lines":  "\n\n" + articleFile,
		"spaces after ---":     strings.Replace(articleFile, "---\n", "---  \n", 2),
		"capitalised key":      replaceInArticle("title:", "Title:"),
		"enum values as typed": replaceInArticle("[sleep, low_mood]", "[Sleep, Low mood, sleep]"),
		"single value as list": replaceInArticle("[stress]", "stress"),
		"quoted number":        replaceInArticle("120", `" 120"`),
		"empty optional field": createItemFile("article", "content_note:\nreviewed_by: ''\n"),
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, loadItem(t, articleFile), loadItem(t, text))
		})
	}
}

func TestLoadParsesCaptionsAndNamesMediaByHash(t *testing.T) {
	item := loadItem(t, createItemFile("video", videoFields))

	require.Equal(t, []api.Caption{{StartS: 0.5, EndS: 2, Text: "Breathe out slowly."}}, *item.Captions)
	require.Equal(t, "/media/aeca4ec81179e906402b14b4a58f8f3c8fbf2d71356cd3f116b43d72555e7208.mp4", *item.MediaURL)
	require.EqualValues(t, 16, *item.MediaSizeBytes)
}

func TestLoadSortsQuizResultsAndResolvesTheNextItem(t *testing.T) {
	item := loadItem(t, createItemFile("quiz", quizFields))

	require.Equal(t, []api.QuizResult{
		{MinScore: 0, Title: "Tired", Text: "Try one change.", NextItemID: content.DeriveID("sleep")},
		{MinScore: 2, Title: "Rested", Text: "Keep going.", NextItemID: content.DeriveID("sleep")},
	}, *item.Results)
}

func TestLoadTakesAQuestStageFromItsFileName(t *testing.T) {
	catalogue, err := content.Load(createDirectory(nil))

	require.NoError(t, err)
	require.Equal(t, map[string]api.QuestTemplate{
		"walk": {ID: content.DeriveID("walk"), Title: "Take a walk", Stage: "action", Area: "movement", Xp: 10},
	}, catalogue.QuestTemplates)
}

func TestLoadIgnoresFileManagerFiles(t *testing.T) {
	catalogue, err := content.Load(createDirectory(map[string]string{"items/.DS_Store": "x", "items/Thumbs.db": "x"}))

	require.NoError(t, err)
	require.Len(t, catalogue.Items, 1)
}

func TestLoadNamesTheFileLineAndFieldOfAnItemProblem(t *testing.T) {
	createQuiz := func(oldText, newText string) string {
		return createItemFile("quiz", strings.Replace(quizFields, oldText, newText, 1))
	}
	for expected, text := range map[string]string{
		": must start with front matter between two --- lines":                  "Just text.",
		": is not UTF-8 text; save it with the UTF-8 encoding":                  articleFile + "caf\xe9",
		": body: is required below the front matter":                            "---\ntype: story\n" + commonFields + "---",
		":2: title: is required":                                                replaceInArticle("title: Sleep better\n", ""),
		":3: title: has 81 characters; the maximum is 80":                       replaceInArticle("Sleep better", strings.Repeat("é", 81)),
		":3: title: must not contain U+0000":                                    replaceInArticle("Sleep better", `"a\0"`),
		`:8: duration_s: must be a whole number from 1 to 14400, got "2 min"`:   replaceInArticle("120", "2 min"),
		":9: title: is given twice":                                             createItemFile("article", "title: Again\n"),
		":9: author: is not a known field here":                                 createItemFile("article", "author: Me\n"),
		":2: reviewed_on: is required":                                          createItemFile("article", "reviewed_by: A. Name\n"),
		`:9: reviewed_on: must be a date written as YYYY-MM-DD, got "1/2/2027"`: createItemFile("article", "reviewed_on: 1/2/2027\nreviewed_by: A\n"),
		`:9: age_bands[1]: must be one of [12-14 15-17 18-25], got "26"`:        createItemFile("article", "age_bands: [12-14, 26]\n"),
		`:9: url: must be an https:// address, got "javascript:alert(1)"`:       createItemFile("app_suggestion", "url: javascript:alert(1)\n"),
		`:9: media: "../items/a.m4a" is not a file in media/`:                   createItemFile("podcast", "media: ../items/a.m4a\n"),
		`:9: media: must name a .m4a file, got "clip.mp4"`:                      createItemFile("podcast", "media: clip.mp4\n"),
		":10: steps[0].text: is required":                                       createItemFile("strategy", "icon: wind\nsteps: [{duration_s: 5}]\n"),
		`:13: results[0].next_item: must be the slug of another item, got "x"`:  createQuiz("next_item: sleep", "next_item: x"),
		":12: results: no result covers the lowest possible score, 0":           createQuiz("min_score: 0", "min_score: 1"),
		":12: results: min_score 3 is above the highest possible score, 2":      createQuiz("min_score: 2", "min_score: 3"),
		":12: results: two results have min_score 0":                            createQuiz("min_score: 2", "min_score: 0"),
	} {
		t.Run(expected, func(t *testing.T) {
			problems := getProblems(t, createDirectory(map[string]string{"items/sample.md": text}))

			require.Equal(t, []string{"items/sample.md" + expected}, problems)
		})
	}
}

func TestLoadNamesADirectoryProblem(t *testing.T) {
	videoFile := createItemFile("video", videoFields)
	for expected, files := range map[string]map[string]string{
		"items/new.md.txt: must be a .md file directly inside items/":                       {"items/new.md.txt": articleFile},
		"items/sleep.md: has the same slug as items/Sleep.md":                               {"items/Sleep.md": articleFile},
		`quests/preparation.yaml:1: [0].slug: "walk" is already used in quests/action.yaml`: {"quests/preparation.yaml": questList},
		"quests/action.yaml: must hold one YAML document; remove the extra --- line":        {"quests/action.yaml": questList + "---\n" + questList},
		"items/v.md:10: captions: media/clip.vtt has no WebVTT cues":                        {"items/v.md": videoFile, "media/clip.vtt": "WEBVTT\n"},
		"items/v.md:9: media: media/clip.mp4: is not an MPEG-4 file; convert it instead of renaming it": {
			"items/v.md": videoFile, "media/clip.mp4": "RIFF....WAVE",
		},
	} {
		t.Run(expected, func(t *testing.T) {
			require.Equal(t, []string{expected}, getProblems(t, createDirectory(files)))
		})
	}
}

func TestLoadReportsEveryBadFileInOneRun(t *testing.T) {
	problems := getProblems(t, createDirectory(map[string]string{"items/a.md": "", "quests/action.yaml": ""}))

	require.Equal(t, []string{
		"items/a.md: must start with front matter between two --- lines",
		"quests/action.yaml: has no fields",
	}, problems)
}

func TestLoadRefusesADirectoryWithoutItems(t *testing.T) {
	problems := getProblems(t, fstest.MapFS{})

	require.Equal(t, []string{"items: has no .md files; refusing to withdraw the whole library"}, problems)
}

func FuzzLoadReturnsACompleteItemOrNamesTheFile(f *testing.F) {
	f.Add(articleFile, videoCaptions)
	f.Add(createItemFile("quiz", quizFields), videoCaptions)
	f.Add(createItemFile("video", videoFields), videoCaptions)
	f.Add(createItemFile("strategy", "icon: wind\nsteps: [&step {text: Go}, *step]\n"), "")
	f.Add("---\n---", "")
	f.Fuzz(func(t *testing.T, itemText, captionsText string) {
		catalogue, err := content.Load(createDirectory(map[string]string{
			"items/sample.md": itemText, "media/clip.vtt": captionsText,
		}))

		if validationError, ok := errors.AsType[*content.ValidationError](err); ok {
			for _, problem := range validationError.Problems {
				require.Contains(t, []string{"items/sample.md", "media/clip.vtt"}, problem.File)
			}
			return
		}
		require.NoError(t, err)
		item := catalogue.Items[0]
		for _, value := range []any{item.Type, item.Title, item.Summary, item.Topic, item.Stages, item.DurationS} {
			require.NotEmpty(t, value)
		}
	})
}
