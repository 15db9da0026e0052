package content

import (
	"strings"

	"fretless/internal/api"
)

const (
	maxQuestTitleLength = 60
	maxQuestXP          = 50
	maxQuestsPerStage   = 500
)

func (l *loader) loadQuestTemplates() {
	for _, filePath := range l.listFiles(questsDirectory, ".yaml", ".yml") {
		stage, err := parseEnum[api.Stage](getFileStem(filePath))
		if err != nil {
			l.reportFile(filePath, "file name %v", err)
			continue
		}
		text, ok := l.readTextFile(filePath)
		if !ok {
			continue
		}
		root, ok := l.parseYAML(filePath, text)
		if !ok {
			continue
		}
		for _, element := range root.readList(1, maxQuestsPerStage) {
			element.readMapping(func(fields *mapping) {
				slug := readQuestSlug(fields.getField("slug"))
				l.catalogue.QuestTemplates[slug] = readQuestTemplate(fields, slug, stage)
			})
		}
	}
}

func readQuestTemplate(fields *mapping, slug string, stage api.Stage) api.QuestTemplate {
	template := api.QuestTemplate{
		ID:    DeriveID(slug),
		Stage: stage,
		Title: fields.getField("title").readText(maxQuestTitleLength),
		Area:  readEnum[api.Area](fields.getField("area")),
		Xp:    fields.getField("xp").readInteger(1, maxQuestXP),
	}
	if activity := fields.getField("activity"); activity.isPresent() {
		template.Activity = new(readEnum[api.Activity](activity))
	}
	return template
}

func readQuestSlug(f field) string {
	text, ok := f.readScalar()
	if !ok {
		return ""
	}
	slug := strings.ToLower(text)
	if !slugPattern.MatchString(slug) {
		f.report("%s, got %q", slugRule, text)
	} else if otherPath, isDuplicate := f.loader.questPaths[slug]; isDuplicate {
		f.report("%q is already used in %s", slug, otherPath)
	}
	f.loader.questPaths[slug] = f.file
	return slug
}
