const WORD_END = "(?= )";

/** No construct repeats without a bound across words, so the work at each position of a text is bounded. */
const SOURCE_BY_SYMBOL = {
  "(": "(?:",
  ")": ")",
  "[": "(?:",
  "]": ")?",
  "|": "|",
  "!(": "(?!",
  "...": "(?: \\w+){0,3}?",
  ".": " \\.",
  "#": ` \\d+${WORD_END}`,
};

const TOKEN_PATTERN = /!\(|\.\.\.|[()[\]|.#]|\w+\*?/g;

function compileToken(token) {
  return SOURCE_BY_SYMBOL[token] ?? ` ${token.replace("*", "\\w*")}${WORD_END}`;
}

/**
 * Returns a global regular expression that finds any of `phrases` in the output of `normaliseRiskText`.
 * Phrases are written in normalised words ("do not", "want to", "myself"), with this notation:
 *
 * - `(a|b c)`: one of these. `[a|b c]`: one of these or nothing. `!(a|b c)`: none of these comes next.
 * - `kill*`: any word with this prefix. `#`: a number.
 * - `...`: up to three words of the same clause. `.`: the start or the end of a clause.
 */
export function compilePhrases(phrases) {
  const sources = phrases.map((phrase) => phrase.match(TOKEN_PATTERN).map(compileToken).join(""));
  // The leading lookahead rejects a position inside a word before any phrase is tried.
  return new RegExp(`${WORD_END}(?:${sources.join("|")})`, "g");
}
