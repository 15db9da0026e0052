const sum = (values) => values.reduce((total, value) => total + value, 0);

/**
 * Returns the total `score`, the `maxScore` and the `result` for that total.
 * @param {Record<number, number>} optionIndexes the chosen option, by question index
 */
export function scoreQuiz({ questions, results }, optionIndexes) {
  const score = sum(questions.map(({ options }, questionIndex) => options[optionIndexes[questionIndex]].score));
  const maxScore = sum(questions.map(({ options }) => Math.max(...options.map((option) => option.score))));
  return { score, maxScore, result: results.findLast((result) => result.min_score <= score) };
}
