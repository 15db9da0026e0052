/** A phrase part: the clause ends here. Many people type no punctuation, so a word that starts another clause counts. */
export const CLAUSE_END = "(.|anymore|i|but|because|and i|it is|please|now|tbh|ngl|idk|rn)";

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

/** Returns the words, prefixes and symbols with which a phrase can start. */
function listFirstTokens(tokens) {
  const firstTokens = [];
  const groupStartFlags = [];
  let isAtStart = true;
  for (const token of tokens) {
    if (["(", "[", "!("].includes(token)) {
      groupStartFlags.push(isAtStart);
    } else if (token === "|") {
      isAtStart = groupStartFlags.at(-1);
    } else if (token === ")") {
      groupStartFlags.pop();
    } else if (token === "]") {
      isAtStart = groupStartFlags.pop();
    } else if (isAtStart) {
      firstTokens.push(token);
      isAtStart = false;
    }
  }
  return firstTokens;
}

/** A prefix in a phrase has at least three letters, so it has the same key as the words that it matches. */
function getIndexKey(word) {
  return /^\d/.test(word) ? "#" : word.slice(0, 3);
}

function indexPhrases(phrases) {
  const patternsByKey = new Map();
  for (const source of phrases) {
    const tokens = source.match(TOKEN_PATTERN);
    const pattern = new RegExp(tokens.map(compileToken).join(""), "y");
    for (const key of new Set(listFirstTokens(tokens).map(getIndexKey))) {
      patternsByKey.set(key, [...(patternsByKey.get(key) ?? []), { source, pattern }]);
    }
  }
  return patternsByKey;
}

function matchAtIndex(patterns, text, index) {
  for (const { source, pattern } of patterns) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) return { index, phrase: match[0], source };
  }
  return null;
}

/**
 * Returns a function that lists, as `{index, phrase, source}`, where `phrases` occur in the output of
 * `normaliseRiskText`. `phrase` is the matched text, with its leading space, and `source` is the element of `phrases`.
 * Matches do not overlap. At each word it tries, in order, only the phrases that can start there.
 *
 * Phrases are written in normalised words ("do not", "want to", "myself"), with this notation:
 * - `(a|b c)`: one of these. `[a|b c]`: one of these or nothing. `!(a|b c)`: none of these comes next.
 * - `kill*`: any word with this prefix. `#`: a number.
 * - `...`: up to three words of the same clause. `.`: the start or the end of a clause.
 */
export function createPhraseFinder(phrases) {
  let patternsByKey = null;
  return function findPhrases(text) {
    // Compiled on first use, which keeps the work out of the app's start-up.
    patternsByKey ??= indexPhrases(phrases);
    const matches = [];
    let matchedEndIndex = 0;
    for (const { index, 1: word } of text.matchAll(/ (\S+)/g)) {
      const match = index >= matchedEndIndex && matchAtIndex(patternsByKey.get(getIndexKey(word)) ?? [], text, index);
      if (!match) continue;
      matches.push(match);
      matchedEndIndex = index + match.phrase.length;
    }
    return matches;
  };
}
