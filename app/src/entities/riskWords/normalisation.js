import {
  DISGUISED_WORDS,
  FILLER_WORDS,
  LOOK_ALIKE_LETTERS,
  OFTEN_MISTYPED_WORDS,
  WORD_REPLACEMENTS,
} from "./spellings.js";

const INVISIBLE_CHARACTERS = /[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufe0f\ufeff]/g;
const APOSTROPHES = /['`\u00b4\u02bc\u2018\u2019\u2032]/g;
const SPELLED_OUT_WORD = /\b[a-z0-9](?:[ ._-][a-z0-9]\b){2,}/g;
/** A word, with any symbols that stand for letters, or the punctuation that ends a clause. */
const TOKEN = /[a-z0-9@$](?:[a-z0-9@$]|[!*#|]{1,4}[a-z0-9])*|[.,;:!?()]/g;
const CLAUSE_END = /^[.,;:!?()]$/;
/** Words that are safe to recognise inside another, where a space was left out. */
const RUN_TOGETHER_WORD = /myself|suicid(?:e|al)/;
/** A short word run into the next one, as in "imdone" and "todie". "i am" is set apart wherever it occurs. */
const MISSED_SPACE =
  /\b(i|im|am|so|to|wanna|gonna)(want|wanna|cant|dont|hate|done|tired|ready|scared|alone|useless|worthless|depressed|die|kill|killing|dead|just)\b/g;
/** A contraction typed with a space for its apostrophe, such as "don t". */
const SPLIT_CONTRACTION = /\b(?:[a-z]{2,6}n t|i (?:m|ve|ll|d)|(?:it|what|there|that) s)\b/g;
const MAX_DISGUISED_LENGTH = 40;

const LETTER_BY_SYMBOL = { 0: "o", 1: "i", 3: "e", 4: "a", 5: "s", 7: "t", "@": "a", $: "s", "!": "i", "|": "i" };

/** Ignores what a disguise changes: repeated letters, and the difference between "i" and "l". */
function getSkeleton(word) {
  return word.replace(/l/g, "i").replace(/(.)\1+/g, "$1");
}

const WORD_BY_SKELETON = new Map(DISGUISED_WORDS.map((word) => [getSkeleton(word), word]));

function findMaskedWord(word) {
  const isMatch = (candidate) =>
    [...word].every((letter, index) => "*#".includes(letter) || letter === candidate[index]);
  return DISGUISED_WORDS.find((candidate) => candidate.length === word.length && isMatch(candidate));
}

/** Reads "k!ll", "d1e", "su*cide" and "dieeee". An ordinary word is returned unchanged. */
function undisguiseWord(word) {
  const isDisguised = /[a-z]/.test(word) && /[^a-z]|(.)\1\1/.test(word);
  if (!isDisguised || word.length > MAX_DISGUISED_LENGTH) return word.replace(/\W+/g, " ").trim();
  const letters = word.replace(/[^a-z]/g, (symbol) => LETTER_BY_SYMBOL[symbol] ?? symbol);
  const knownWord = WORD_BY_SKELETON.get(getSkeleton(letters)) ?? findMaskedWord(letters);
  if (knownWord) return knownWord;
  // A leading number is a quantity, as in "5kms".
  if (/^\d/.test(word)) return word.replace(/^\d+/, "$& ").replace(/\W+/g, " ").trim();
  return letters.replace(/\W+/g, " ").trim();
}

/** Joins "k m s" and "s.u.i.c.i.d.e". The words "i" and "a" can precede such a run. */
function joinSpelledOutWord(run) {
  const word = run.replace(/[ ._-]/g, "");
  return /^[ia] /.test(run) && DISGUISED_WORDS.includes(word.slice(1)) ? `${word[0]} ${word.slice(1)}` : word;
}

/** Whether one letter added, dropped or changed, or two neighbours swapped, turns `word` into `target`. */
function isTypoOf(word, target) {
  if (Math.abs(word.length - target.length) > 1) return false;
  let index = 0;
  while (index < word.length && word[index] === target[index]) index += 1;
  const [rest, targetRest] = [word.slice(index), target.slice(index)];
  return (
    rest.slice(1) === targetRest.slice(1) ||
    rest.slice(1) === targetRest ||
    rest === targetRest.slice(1) ||
    rest[1] + rest[0] + rest.slice(2) === targetRest
  );
}

function correctWord(word) {
  if (WORD_REPLACEMENTS.has(word)) return WORD_REPLACEMENTS.get(word);
  return (
    OFTEN_MISTYPED_WORDS.find((target) => isTypoOf(word, target)) ?? word.replace(RUN_TOGETHER_WORD, " $& ").trim()
  );
}

function normaliseToken(token) {
  if (CLAUSE_END.test(token)) return ".";
  const word = undisguiseWord(token);
  return FILLER_WORDS.has(word) ? "" : correctWord(word);
}

/**
 * Returns the words of `text` in one spelling, separated by single spaces, with "." for each clause boundary.
 * "I just wanna d1e!" becomes " . i want to die . ".
 */
export function normaliseRiskText(text) {
  // The first replacements depend on the apostrophe: "sad", "odd" and "hell" are other words.
  const letters = text
    .replace(/\bsa['\u2019]e?d\b/gi, "sexually assaulted")
    .replace(/\b(?:sh['\u2019]e?d|s\/h)\b/gi, "self harm")
    .replace(/\bod['\u2019]e?d\b/gi, "overdosed")
    .replace(/\b(s?he)['\u2019]ll\b/gi, "$1 will")
    .replace(/\bshe['\u2019]d\b/gi, "she would")
    .replace(APOSTROPHES, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/[\u0080-\uffff]/g, (character) => LOOK_ALIKE_LETTERS[character] ?? " ")
    .replace(/\s+/g, " ")
    .replace(MISSED_SPACE, "$1 $2")
    .replace(/ ?i am ?/g, " i am ")
    .replace(SPLIT_CONTRACTION, (contraction) => contraction.replace(" ", ""))
    .replace(SPELLED_OUT_WORD, joinSpelledOutWord);
  const words = [".", ...(letters.match(TOKEN) ?? []).map(normaliseToken).filter(Boolean), "."];
  return ` ${words.filter((word, index) => word !== "." || words[index - 1] !== ".").join(" ")} `
    .replace(
      / (my|him|her|your) (?:own )?self(?= )(?! (?:esteem|confidence|worth|control|image|respect|harm))/g,
      " $1self",
    )
    .replace(/ any (more|longer)(?= )/g, " anymore")
    .replace(/ (why|what|how) the (?:fuck|hell|heck)(?= )/g, " $1")
    .replace(/ (want|going|need) (?:2|too)(?= )/g, " $1 to")
    .replace(/ no one(?= )/g, " nobody");
}
