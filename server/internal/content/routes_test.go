package content_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/content"
	"fretless/internal/testserver"
)

func TestItemListHoldsSummariesAndWholeStrategies(t *testing.T) {
	l := startLibrary(t)
	l.importDirectory(t, createDirectory(map[string]string{
		"items/breathe.md": createItemFile("strategy", "icon: wind\nsteps: [{text: Breathe out, duration_s: 6}]\n"),
	}))

	items := l.listItems(t).Items

	require.Equal(t, []api.StrategyStep{{Text: "Breathe out", DurationS: new(6)}}, *items[0].Steps)
	require.NotNil(t, items[0].BodyMd)
	require.Nil(t, items[1].BodyMd)
}

func TestItemRouteReturnsTheWholeItemWithTheListedVersion(t *testing.T) {
	l := startLibrary(t)

	item := testserver.Decode[api.ContentItem](t, l.requestItem(t, "clip"), http.StatusOK)

	require.Equal(t, "First line.\n\n---\n\nLast line.", *item.BodyMd)
	require.Len(t, *item.Captions, 1)
	require.Equal(t, l.listItems(t).Items[0].Version, item.Version)
}

func TestQuestTemplateRouteReturnsTheImportedTemplates(t *testing.T) {
	l := startLibrary(t)

	list := testserver.Decode[api.QuestTemplateList](t, l.client.Send(t, http.MethodGet, "/quest-templates", nil), http.StatusOK)

	require.Equal(t, []api.QuestTemplate{
		{ID: content.DeriveID("walk"), Title: "Take a walk", Stage: "action", Area: "movement", Xp: 10},
	}, list.Items)
}

func TestListsHaveNoBodyUntilTheKnownVersionIsOutdated(t *testing.T) {
	for _, path := range []string{"/content-items", "/quest-templates"} {
		t.Run(path, func(t *testing.T) {
			l := startLibrary(t)
			list := testserver.Decode[struct{ Version string }](t, l.client.Send(t, http.MethodGet, path, nil), http.StatusOK)
			conditionalPath := path + "?known_version=" + list.Version
			require.Equal(t, http.StatusNoContent, l.client.Send(t, http.MethodGet, conditionalPath, nil).Status)

			l.importDirectory(t, createDirectory(map[string]string{
				"quests/action.yaml": "- {slug: walk, title: Take a walk, area: movement, xp: 15}",
			}))

			require.Equal(t, http.StatusOK, l.client.Send(t, http.MethodGet, conditionalPath, nil).Status)
		})
	}
}

func TestContentRoutesRequireASession(t *testing.T) {
	client := testserver.Start(t).NewClient()

	for _, path := range []string{"/content-items", "/content-items/" + content.DeriveID("sleep").String(), "/quest-templates"} {
		testserver.RequireError(t, client.Send(t, http.MethodGet, path, nil), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestMediaAnswersARangeRequestWithCacheHeaders(t *testing.T) {
	l := startLibrary(t)
	player := l.server.NewClient()
	player.Header.Set("Range", "bytes=4-11")

	response := player.Send(t, http.MethodGet, *l.listItems(t).Items[0].MediaURL, nil)

	require.Equal(t, http.StatusPartialContent, response.Status)
	require.Equal(t, "ftypisom", string(response.Body))
	require.Equal(t, "bytes 4-11/16", response.Header.Get("Content-Range"))
	require.Equal(t, "video/mp4", response.Header.Get("Content-Type"))
	require.Equal(t, "public, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestMediaAnswersAMatchingETagWithNotModified(t *testing.T) {
	l := startLibrary(t)
	mediaURL, player := *l.listItems(t).Items[0].MediaURL, l.server.NewClient()
	player.Header.Set("If-None-Match", player.Send(t, http.MethodHead, mediaURL, nil).Header.Get("ETag"))

	require.Equal(t, http.StatusNotModified, player.Send(t, http.MethodGet, mediaURL, nil).Status)
}

func TestMediaRefusesANameThatWasNotPublished(t *testing.T) {
	client := startLibrary(t).client

	for _, path := range []string{"/media/clip.mp4", "/media/..%2Fclip.mp4", "/media/."} {
		testserver.RequireError(t, client.Send(t, http.MethodGet, path, nil), http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
