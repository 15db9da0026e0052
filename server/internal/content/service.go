package content

import (
	"context"
	"encoding/json"
	"errors"
	"io/fs"
	"os"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/postgres"
)

// Service imports and reads content.
type Service struct {
	db    *postgres.DB
	media mediaStore
}

// NewService returns a service that keeps media files in mediaDirectory, which the first import creates.
func NewService(db *postgres.DB, mediaDirectory string) *Service {
	return &Service{db: db, media: mediaStore{directory: mediaDirectory}}
}

// ListItems returns the summary of every item, with strategies whole.
func (s *Service) ListItems(ctx context.Context, userID uuid.UUID) (api.ContentItemList, error) {
	var list api.ContentItemList
	err := s.db.WithUserTx(ctx, userID, func(tx postgres.Tx) error {
		documents, err := tx.ListContentItemSummaries(ctx)
		if err != nil {
			return err
		}
		list.Version = computeVersion(documents)
		return json.Unmarshal(documents, &list.Items)
	})
	return list, err
}

// GetItem returns a whole item.
func (s *Service) GetItem(ctx context.Context, userID, itemID uuid.UUID) (api.ContentItem, error) {
	var item api.ContentItem
	err := s.db.WithUserTx(ctx, userID, func(tx postgres.Tx) error {
		document, err := tx.GetContentItem(ctx, itemID)
		if err != nil {
			return err
		}
		return json.Unmarshal(document, &item)
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return item, apperror.New(api.ErrorCodeNotFound, "no content item has this id")
	}
	return item, err
}

// ListQuestTemplates returns the templates of every stage.
func (s *Service) ListQuestTemplates(ctx context.Context, userID uuid.UUID) (api.QuestTemplateList, error) {
	var list api.QuestTemplateList
	err := s.db.WithUserTx(ctx, userID, func(tx postgres.Tx) error {
		documents, err := tx.ListQuestTemplates(ctx)
		if err != nil {
			return err
		}
		list.Version = computeVersion(documents)
		return json.Unmarshal(documents, &list.Items)
	})
	return list, err
}

// OpenMedia opens the published media file called name. The caller closes it.
func (s *Service) OpenMedia(name string) (*os.File, error) {
	file, err := s.media.open(name)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.New(api.ErrorCodeNotFound, "no media file has this name")
	}
	// The path identifies an item, so it must not reach the logs.
	if pathError, ok := errors.AsType[*fs.PathError](err); ok {
		return nil, pathError.Err
	}
	return file, err
}
