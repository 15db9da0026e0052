package content

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"slices"

	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

// Kinds of stored document.
const (
	kindItem          = "item"
	kindQuestTemplate = "quest_template"
)

// Changes lists the slugs of one kind of document by what an import does to them.
type Changes struct {
	Added, Updated, Withdrawn []string
	UnchangedCount            int
}

// ImportReport describes an import, or what it would do in a dry run.
type ImportReport struct {
	Items, QuestTemplates Changes
}

// Import makes the stored library and quest templates match source, in one transaction. With isDryRun it validates
// and reports without writing.
func (s *Service) Import(ctx context.Context, source fs.FS, isDryRun bool) (ImportReport, error) {
	catalogue, err := Load(source)
	if err != nil {
		return ImportReport{}, err
	}
	items, questTemplates := map[string]any{}, map[string]any{}
	for _, item := range catalogue.Items {
		items[item.Slug] = item
	}
	for slug, template := range catalogue.QuestTemplates {
		questTemplates[slug] = template
	}

	var report ImportReport
	err = s.withImportLock(ctx, func(tx postgres.Tx) (err error) {
		if report.Items, err = reconcileDocuments(ctx, tx, kindItem, items, isDryRun); err != nil {
			return err
		}
		report.QuestTemplates, err = reconcileDocuments(ctx, tx, kindQuestTemplate, questTemplates, isDryRun)
		if err != nil || isDryRun {
			return err
		}
		// Files are published before the commit, so that no visible item lacks its media.
		return s.media.publishFiles(source, catalogue.MediaPaths)
	})
	if isDryRun {
		return report, err
	}
	// This removes withdrawn media after a commit, and newly copied media after a rollback.
	return report, errors.Join(err, s.removeUnreferencedMedia(ctx))
}

// withImportLock serialises imports, so that one cannot delete the media that another has just copied.
func (s *Service) withImportLock(ctx context.Context, work func(postgres.Tx) error) error {
	return s.db.WithSystemTx(ctx, func(tx postgres.Tx) error {
		if err := tx.LockContentDocuments(ctx); err != nil {
			return err
		}
		return work(tx)
	})
}

func (s *Service) removeUnreferencedMedia(ctx context.Context) error {
	return s.withImportLock(ctx, func(tx postgres.Tx) error {
		mediaURLs, err := tx.ListMediaURLs(ctx)
		if err != nil {
			return err
		}
		if err := s.media.removeUnreferencedFiles(mediaURLs); err != nil {
			return fmt.Errorf("remove unused files from MEDIA_DIRECTORY: %w", err)
		}
		return nil
	})
}

// reconcileDocuments makes the stored documents of one kind equal valuesBySlug.
func reconcileDocuments(ctx context.Context, tx postgres.Tx, kind string, valuesBySlug map[string]any, isDryRun bool) (Changes, error) {
	rows, err := tx.ListContentVersions(ctx, kind)
	if err != nil {
		return Changes{}, err
	}
	var changes Changes
	storedVersions := map[string]string{}
	for _, row := range rows {
		storedVersions[row.Slug] = row.Version
		if _, isKept := valuesBySlug[row.Slug]; !isKept {
			changes.Withdrawn = append(changes.Withdrawn, row.Slug)
		}
	}
	for _, slug := range slices.Sorted(maps.Keys(valuesBySlug)) {
		document, err := json.Marshal(valuesBySlug[slug])
		if err != nil {
			return Changes{}, err
		}
		version := computeVersion(document)
		switch storedVersions[slug] {
		case version:
			changes.UnchangedCount++
			continue
		case "":
			changes.Added = append(changes.Added, slug)
		default:
			changes.Updated = append(changes.Updated, slug)
		}
		if isDryRun {
			continue
		}
		row := queries.UpsertContentDocumentParams{Kind: kind, ID: DeriveID(slug), Slug: slug, Version: version, Document: document}
		if err := tx.UpsertContentDocument(ctx, row); err != nil {
			return Changes{}, fmt.Errorf("store %s %q: %w", kind, slug, err)
		}
	}
	if isDryRun {
		return changes, nil
	}
	return changes, tx.DeleteContentDocuments(ctx, queries.DeleteContentDocumentsParams{Kind: kind, Slugs: changes.Withdrawn})
}
