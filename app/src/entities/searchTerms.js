/** Words that would make a question such as "how do I get to sleep" match nothing, or everything. */
const STOP_WORDS = new Set(
  `a about am an and are at be can cant do dont feel feeling for get how i im in is it me my of on or so the to too
  what when why with`.split(/\s+/),
);

/** Returns the words of `text` in lower case, without accents or apostrophes. */
function splitWords(text) {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'‘’]/g, "")
    .toLowerCase()
    .split(/[\s!-/:-@[-`{-~\u2010-\u2027]+/)
    .filter(Boolean);
}

/** Returns `texts` with a space before every word, so that `includes` finds a term of `parseQuery` at a word start. */
export const foldText = (...texts) => ` ${splitWords(texts.join(" ")).join(" ")}`;

/** Returns the terms to look for, each with its leading space. A plural also finds its singular. */
export function parseQuery(query) {
  const words = splitWords(query);
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).map((word) => ` ${word.replace(/^(.{3,})s$/, "$1")}`);
}
