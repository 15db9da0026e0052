// Package content validates, imports and serves the library items, their media and the quest templates.
package content

import (
	"crypto/sha256"
	"encoding/hex"

	"github.com/google/uuid"

	"fretless/internal/api"
)

const versionByteCount = 8

// idNamespace is permanent: members' favourites, ratings and quests refer to the ids derived from it.
var idNamespace = uuid.MustParse("6f0c2f6e-5a0b-4c59-9d53-3f1d7be4a8c1")

// Catalogue is the validated contents of a content directory.
type Catalogue struct {
	// Items have no Version; the store computes it.
	Items []api.ContentItem
	// QuestTemplates are keyed by slug.
	QuestTemplates map[string]api.QuestTemplate
	// MediaPaths maps each published media file name to its path in the content directory.
	MediaPaths map[string]string
}

// DeriveID returns the id of the item or quest template with the given slug.
func DeriveID(slug string) uuid.UUID {
	return uuid.NewSHA1(idNamespace, []byte(slug))
}

func computeVersion(data []byte) string {
	digest := sha256.Sum256(data)
	return hex.EncodeToString(digest[:versionByteCount])
}
