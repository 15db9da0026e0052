package datasync_test

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"fretless/internal/testserver"
)

func TestExportHoldsEveryRowOfATableThatSpansPages(t *testing.T) {
	_, phone := startMember(t)
	for range 3 {
		phone.apply(buildWrites("journal_entries", 200)...)
	}

	exported := testserver.Decode[object](t, phone.Send(t, "GET", "/export", nil), 200)

	require.Len(t, exported["journal_entries"], 600)
	require.Equal(t, []any{}, exported["worries"])
}

func TestExportThatFailsPartWayIsNotACompleteResponse(t *testing.T) {
	server, phone := startMember(t)
	phone.apply(buildWrites("worries", 200)...)
	phone.apply(buildWrites("journal_entries", 1)...)
	execute(t, server, "UPDATE journal_entries SET free_text = 'damaged'")
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, phone.URL+"/export", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+phone.Token)

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	_, err = io.ReadAll(response.Body)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	require.Contains(t, server.ReadLogs(), "decrypt journal_entries")
}
