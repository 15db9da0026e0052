package content_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/content"
	"fretless/internal/testserver"
)

// library is a running server with a signed-in member and an importer.
type library struct {
	server   *testserver.Server
	client   *testserver.Client
	importer *content.Service
}

// startLibrary imports the article "sleep", the video "clip" and the quest template "walk".
func startLibrary(t *testing.T) library {
	t.Helper()
	server := testserver.Start(t)
	l := library{server, server.SignUpMember(t), content.NewService(server.DB, server.Settings["MEDIA_DIRECTORY"])}
	l.importDirectory(t, createDirectory(map[string]string{"items/clip.md": createItemFile("video", videoFields)}))
	return l
}

func (l library) importDirectory(t *testing.T, directory fstest.MapFS) content.ImportReport {
	t.Helper()
	report, err := l.importer.Import(t.Context(), directory, false)
	require.NoError(t, err)
	return report
}

func (l library) listItems(t *testing.T) api.ContentItemList {
	t.Helper()
	return testserver.Decode[api.ContentItemList](t, l.client.Send(t, http.MethodGet, "/content-items", nil), http.StatusOK)
}

func (l library) requestItem(t *testing.T, slug string) testserver.Response {
	t.Helper()
	return l.client.Send(t, http.MethodGet, "/content-items/"+content.DeriveID(slug).String(), nil)
}

func TestImportReportsEachKindOfChange(t *testing.T) {
	l := startLibrary(t)

	report := l.importDirectory(t, createDirectory(map[string]string{
		"items/sleep.md": articleFile + "More.", "items/new.md": articleFile,
	}))

	require.Equal(t, content.ImportReport{
		Items:          content.Changes{Added: []string{"new"}, Updated: []string{"sleep"}, Withdrawn: []string{"clip"}},
		QuestTemplates: content.Changes{UnchangedCount: 1},
	}, report)
}

func TestImportChangesOnlyTheVersionOfAnEditedItem(t *testing.T) {
	l := startLibrary(t)
	before := l.listItems(t).Items

	l.importDirectory(t, createDirectory(map[string]string{
		"items/clip.md": createItemFile("video", videoFields), "items/sleep.md": articleFile + "More.",
	}))

	after := l.listItems(t).Items
	require.Equal(t, before[0].Version, after[0].Version)
	require.NotEqual(t, before[1].Version, after[1].Version)
}

func TestImportWithdrawsAMissingItemWithItsMedia(t *testing.T) {
	l := startLibrary(t)
	mediaURL := *l.listItems(t).Items[0].MediaURL

	l.importDirectory(t, createDirectory(nil))

	testserver.RequireError(t, l.requestItem(t, "clip"), http.StatusNotFound, api.ErrorCodeNotFound)
	testserver.RequireError(t, l.client.Send(t, http.MethodGet, mediaURL, nil), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestImportKeepsOtherFilesInTheMediaDirectory(t *testing.T) {
	l := startLibrary(t)
	otherPath := filepath.Join(l.server.Settings["MEDIA_DIRECTORY"], "original.mp4")
	require.NoError(t, os.WriteFile(otherPath, nil, 0o600))

	l.importDirectory(t, createDirectory(nil))

	require.FileExists(t, otherPath)
}

func TestImportChangesNothingWhenOneFileIsBad(t *testing.T) {
	l := startLibrary(t)
	before := l.listItems(t)

	_, err := l.importer.Import(t.Context(), createDirectory(map[string]string{
		"items/good.md": articleFile, "items/bad.md": replaceInArticle("title: Sleep better\n", ""),
	}), false)

	require.EqualError(t, err, "content directory has 1 problem(s); nothing was changed\n  items/bad.md:2: title: is required")
	require.Equal(t, before, l.listItems(t))
}

func TestImportChangesNothingWhenMediaCannotBeWritten(t *testing.T) {
	l := startLibrary(t)
	before := l.listItems(t)
	regularFilePath := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(regularFilePath, nil, 0o600))

	_, err := content.NewService(l.server.DB, regularFilePath).Import(t.Context(), createDirectory(nil), false)

	require.ErrorContains(t, err, "create MEDIA_DIRECTORY")
	require.Equal(t, before, l.listItems(t))
}

func TestDryRunReportsChangesWithoutMakingThem(t *testing.T) {
	l := startLibrary(t)
	before := l.listItems(t)

	report, err := l.importer.Import(t.Context(), createDirectory(map[string]string{"items/new.md": articleFile}), true)

	require.NoError(t, err)
	require.Equal(t, content.Changes{Added: []string{"new"}, Withdrawn: []string{"clip"}, UnchangedCount: 1}, report.Items)
	require.Equal(t, before, l.listItems(t))
}

func TestStarterContentIsValid(t *testing.T) {
	_, err := content.Load(os.DirFS("../../content"))

	require.NoError(t, err)
}
