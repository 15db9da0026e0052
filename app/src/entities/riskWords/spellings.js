const splitWords = (text) => text.trim().split(/\s+/);

/** Words that are recognised with digits, symbols or repeated letters in them. */
export const DISGUISED_WORDS = splitWords(`
  kill killed killing kills die dying dead death suicide suicidal sewerslide unalive kms kys myself self life end
  hang overdose pills cut cuts cutting harm harmed harming hurt hurting slit wrists selfharm rape raped raping abuse
  abused abusive abusing molested assault assaulted sexual sexually sex nudes groomed starve starving purge purging
  anorexia anorexic bulimia bulimic wanna want
`);

/** Words that are recognised with one typing mistake. No ordinary word is that close to any of them. */
export const OFTEN_MISTYPED_WORDS = splitWords(
  "myself suicide suicidal anymore worthless anorexia anorexic bulimia bulimic",
);

/** Words that add only emphasis. They are dropped, so no phrase contains one. */
export const FILLER_WORDS = new Set(
  splitWords(`
    just jus really rly rlly literally actually honestly genuinely truly simply finally still even already
    kinda sorta lowkey highkey legit deadass so very totally absolutely completely basically constantly desperately
    probably definitely fucking fuckin fking fkn fcking freaking frickin effing bloody damn goddamn
    extremely incredibly utterly secretly fucken fuking realy truely soo sooo soooo fkin fuckn
  `),
);

/** Contractions, slang and misspellings, under the spelling that the phrases use. */
const VARIANTS = {
  "i am": "im",
  "i have": "ive",
  "i would": "id",
  "i will": "ill",
  "i am going to": "imma ima",
  "it is": "its",
  "that is": "thats",
  "there is": "theres",
  "what is": "whats",
  "he is": "hes",
  "she is": "shes",
  "they are": "theyre",
  "they would": "theyd",
  "life is": "lifes",
  "do not": "dont dnt doesnt",
  "did not": "didnt",
  "can not": "cant cannot",
  "could not": "couldnt",
  "will not": "wont",
  "would not": "wouldnt",
  "should not": "shouldnt",
  "is not": "isnt aint",
  "was not": "wasnt werent",
  "are not": "arent",
  "have not": "havent hasnt havnt",
  "had not": "hadnt",
  "should have": "shouldve shoulda",
  "would have": "wouldve",
  "could have": "couldve coulda",
  "want to": "wanna wana wanne wantto wna",
  "going to": "gonna gunna gona finna",
  "trying to": "tryna",
  "got to": "gotta",
  about: "abt bout",
  anymore: "anymoar nomore",
  because: "bc cuz coz cos",
  die: "diee",
  dying: "dieing",
  everyone: "everybody evryone",
  anyone: "anybody",
  nobody: "noone",
  someone: "somebody",
  goodbye: "goodbyes",
  kill: "kil",
  killing: "killin kiling",
  cutting: "cuttin cuting cvtting",
  thinking: "thinkin",
  living: "livin",
  being: "bein",
  ending: "endin",
  feeling: "feelin",
  going: "goin",
  hurting: "hurtin",
  starving: "starvin",
  nothing: "nothin",
  everything: "everythin evrything",
  tonight: "tonite",
  please: "pls plz",
  cut: "cutted cvt",
  exist: "exsist exsit",
  kicked: "kiked",
  bingeing: "binging",
  calories: "cals kcal kcals",
  pictures: "pics photos",
  picture: "pic photo",
  "he would": "hed",
  "they will": "theyll",
  "you are": "youre",
  "you will": "youll",
  "it will": "itll",
  "it would": "itd",
  myself: "meself mahself",
  "want to die": "wanttodie wannadie",
  "self harm": "selfharm selfharmed selfharming selfharms",
  suicide: `
    sucicide suiced suidice sucidie suside sewerslide sewercide sewicide sooicide suislide seppuku
  `,
  suicidal: "sucicidal suidical sewerslidal sewercidal",
  anorexia: "anarexic",
  bulimia: "bulemic",
  mum: "mom mam mother mummy mommy mama",
  dad: "father daddy papa",
  you: "u",
  "kill me": "killme",
  through: "thru",
  disappear: "dissapear disapear dissappear",
  depressed: "depresed deppressed depressd",
};

export const WORD_REPLACEMENTS = new Map(
  Object.entries(VARIANTS).flatMap(([word, variants]) => splitWords(variants).map((variant) => [variant, word])),
);

/** Cyrillic, Greek and other letters that are drawn like a Latin one. */
export const LOOK_ALIKE_LETTERS = Object.fromEntries(
  splitWords("аa сc ԁd еe һh іi јj кk ӏl мm оo рp ѕs тt уy хx αa εe ιi κk νv οo ρp τt υu ıi łl øo ¡i €e").map(
    (pair) => [...pair],
  ),
);
