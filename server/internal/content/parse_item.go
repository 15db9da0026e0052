package content

import (
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"fretless/internal/api"
)

const (
	maxTitleLength     = 80
	maxSummaryLength   = 160
	maxTextLength      = 600
	maxBodyLength      = 100_000
	maxDurationSeconds = 4 * 60 * 60
)

// The first group includes the opening delimiter, so that YAML line numbers equal the file's.
var frontMatterPattern = regexp.MustCompile(`(?s)\A(\s*---[ \t]*\n(?:.*?\n)??)---[ \t]*(?:\n(.*))?\z`)

func (l *loader) loadItems() {
	filePaths := l.listFiles(itemsDirectory, ".md")
	if len(filePaths) == 0 {
		l.reportFile(itemsDirectory, "has no .md files; refusing to withdraw the whole library")
	}
	// All slugs are registered first, since a quiz can refer to any of them.
	for _, filePath := range filePaths {
		slug := getFileStem(filePath)
		if !slugPattern.MatchString(slug) {
			l.reportFile(filePath, "file name %s", slugRule)
		} else if otherPath, isDuplicate := l.itemPaths[slug]; isDuplicate {
			l.reportFile(filePath, "has the same slug as %s", otherPath)
		}
		l.itemPaths[slug] = filePath
	}
	for _, filePath := range filePaths {
		l.loadItem(filePath)
	}
}

func (l *loader) loadItem(filePath string) {
	text, ok := l.readTextFile(filePath)
	if !ok {
		return
	}
	match := frontMatterPattern.FindStringSubmatch(text)
	if match == nil {
		l.reportFile(filePath, "must start with front matter between two --- lines")
		return
	}
	root, ok := l.parseYAML(filePath, match[1])
	if !ok {
		return
	}
	slug := getFileStem(filePath)
	item := api.ContentItem{ID: DeriveID(slug), Slug: slug}
	root.readMapping(func(fields *mapping) {
		readCommonFields(fields, &item)
		readTypeFields(fields, &item)
	})
	item.BodyMd = readBody(field{loader: l, file: filePath, path: "body"}, match[2], item.Type)
	l.catalogue.Items = append(l.catalogue.Items, item)
}

func readCommonFields(fields *mapping, item *api.ContentItem) {
	item.Type = readEnum[api.ContentType](fields.getField("type"))
	item.Title = fields.getField("title").readText(maxTitleLength)
	item.Summary = fields.getField("summary").readText(maxSummaryLength)
	item.DurationS = fields.getField("duration_s").readInteger(1, maxDurationSeconds)
	item.Topic = readEnumList[api.Topic](fields.getField("topic"), 1)
	item.Stages = readEnumList[api.Stage](fields.getField("stages"), 1)

	// A strategy reaches members only through its tags.
	minTagCount := 0
	if item.Type == api.ContentTypeStrategy {
		minTagCount = 1
	}
	item.Tags = readEnumList[api.FeelingTag](fields.getField("tags"), minTagCount)

	if item.AgeBands = readEnumList[api.AgeBand](fields.getField("age_bands"), 0); len(item.AgeBands) == 0 {
		item.AgeBands = listEnumValues[api.AgeBand]()
	}
	if note := fields.getField("content_note"); note.isPresent() {
		item.ContentNote = new(note.readText(maxTextLength))
	}
	reviewer, reviewDate := fields.getField("reviewed_by"), fields.getField("reviewed_on")
	if reviewer.isPresent() || reviewDate.isPresent() {
		item.ReviewedBy = new(reviewer.readText(maxSummaryLength))
		item.ReviewedOn = new(readDate(reviewDate))
	}
}

func readTypeFields(fields *mapping, item *api.ContentItem) {
	switch item.Type {
	case api.ContentTypeStrategy:
		item.Icon = new(readEnum[api.StrategyIcon](fields.getField("icon")))
		item.Steps = new(readSteps(fields.getField("steps")))
	case api.ContentTypePodcast:
		readMedia(fields.getField("media"), ".m4a", item)
	case api.ContentTypeVideo:
		readMedia(fields.getField("media"), ".mp4", item)
		item.Captions = new(readCaptions(fields.getField("captions")))
	case api.ContentTypeAppSuggestion:
		item.URL = new(readHTTPSURL(fields.getField("url")))
	case api.ContentTypeQuiz:
		readQuiz(fields, item)
	case "":
		// The type is already reported, and without it the remaining keys cannot be judged.
		fields.unreadKeys = nil
	}
}

func readBody(f field, text string, itemType api.ContentType) *string {
	body := strings.TrimSpace(text)
	if body == "" && itemType != api.ContentTypeQuiz {
		f.report("is required below the front matter")
	}
	f.validateLength(body, maxBodyLength)
	return &body
}

func readSteps(list field) []api.StrategyStep {
	var steps []api.StrategyStep
	for _, element := range list.readList(1, maxListLength) {
		element.readMapping(func(fields *mapping) {
			step := api.StrategyStep{Text: fields.getField("text").readText(maxTextLength)}
			if duration := fields.getField("duration_s"); duration.isPresent() {
				step.DurationS = new(duration.readInteger(1, maxDurationSeconds))
			}
			steps = append(steps, step)
		})
	}
	return steps
}

func readDate(f field) types.Date {
	text, ok := f.readScalar()
	date, err := time.Parse(time.DateOnly, text)
	if ok && err != nil {
		f.report("must be a date written as YYYY-MM-DD, got %q", text)
	}
	return types.Date{Time: date}
}

func readHTTPSURL(f field) string {
	text, ok := f.readScalar()
	if !ok {
		return ""
	}
	address, err := url.Parse(text)
	if err != nil || address.Scheme != "https" || address.Hostname() == "" || address.User != nil {
		f.report("must be an https:// address, got %q", text)
		return ""
	}
	return address.String()
}
