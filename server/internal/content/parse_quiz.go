package content

import (
	"cmp"
	"slices"
	"strings"

	"fretless/internal/api"
)

const (
	maxOptionCount = 8
	maxOptionScore = 100
)

func readQuiz(fields *mapping, item *api.ContentItem) {
	problemCount := len(fields.loader.problems)
	var questions []api.QuizQuestion
	for _, element := range fields.getField("questions").readList(1, maxListLength) {
		element.readMapping(func(question *mapping) { questions = append(questions, readQuizQuestion(question)) })
	}
	var results []api.QuizResult
	resultList := fields.getField("results")
	for _, element := range resultList.readList(1, maxListLength) {
		element.readMapping(func(result *mapping) { results = append(results, readQuizResult(result, item.Slug)) })
	}
	slices.SortFunc(results, func(a, b api.QuizResult) int { return cmp.Compare(a.MinScore, b.MinScore) })
	if len(fields.loader.problems) == problemCount {
		validateScoreBands(resultList, questions, results)
	}
	item.Questions, item.Results = &questions, &results
}

func readQuizQuestion(fields *mapping) api.QuizQuestion {
	question := api.QuizQuestion{Text: fields.getField("text").readText(maxTextLength)}
	for _, element := range fields.getField("options").readList(2, maxOptionCount) {
		element.readMapping(func(option *mapping) {
			question.Options = append(question.Options, api.QuizOption{
				Text:  option.getField("text").readText(maxSummaryLength),
				Score: option.getField("score").readInteger(0, maxOptionScore),
			})
		})
	}
	return question
}

func readQuizResult(fields *mapping, quizSlug string) api.QuizResult {
	result := api.QuizResult{
		MinScore: fields.getField("min_score").readInteger(0, maxListLength*maxOptionScore),
		Title:    fields.getField("title").readText(maxTitleLength),
		Text:     fields.getField("text").readText(maxTextLength),
	}
	nextItem := fields.getField("next_item")
	if text, ok := nextItem.readScalar(); ok {
		slug := strings.ToLower(text)
		if _, exists := fields.loader.itemPaths[slug]; !exists || slug == quizSlug {
			nextItem.report("must be the slug of another item, got %q", text)
		}
		result.NextItemID = DeriveID(slug)
	}
	return result
}

// validateScoreBands checks that every possible total has exactly one result. results is sorted by MinScore.
func validateScoreBands(resultList field, questions []api.QuizQuestion, results []api.QuizResult) {
	compareScores := func(a, b api.QuizOption) int { return cmp.Compare(a.Score, b.Score) }
	lowestTotal, highestTotal := 0, 0
	for _, question := range questions {
		lowestTotal += slices.MinFunc(question.Options, compareScores).Score
		highestTotal += slices.MaxFunc(question.Options, compareScores).Score
	}
	if results[0].MinScore > lowestTotal {
		resultList.report("no result covers the lowest possible score, %d", lowestTotal)
	}
	for index, result := range results {
		if result.MinScore > highestTotal {
			resultList.report("min_score %d is above the highest possible score, %d", result.MinScore, highestTotal)
		}
		if index > 0 && result.MinScore == results[index-1].MinScore {
			resultList.report("two results have min_score %d", result.MinScore)
		}
	}
}
