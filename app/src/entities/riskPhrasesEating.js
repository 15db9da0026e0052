// The notation is described in riskPattern.js.

const VOMIT = "(throw* up|threw up|thrown up|vomit*|puk*)";
const DAYS = "(days|a week|weeks|(#|two|three|four|five|six|a few|several) days)";

export const EATING_PHRASES = [
  "(anorexi*|bulimi*|ednos|arfid|orthorexi*|eating disorder*|disordered eating)",
  "(thinspo*|meanspo|bonespo|proana|promia|edtwt|pro (ana|mia))",
  "my ed (.|is|has|got|voice|thoughts|relapse|recovery)",
  "ed (relapse|thoughts|recovery|voice)",
  `(make|makes|making|made|forc*) myself [to] (${VOMIT}|[be] sick)`,
  `${VOMIT} (on purpose|after (every|each|meals|eating|i eat)|everything i (eat|ate)|my (food|meals)|to (lose|stay|be|get))`,
  "(finger*|toothbrush) down my throat",
  "starv* myself",
  "(want*|need*|deserve|going|have|trying) to starve !(to death|if)",
  "starv* (to (be|get|lose|look|stay)|on purpose)",
  "(purge|purged|purging) (.|again|after|today|tonight|every|my (food|dinner|lunch|meal*)|it|twice|and|because|last night)",
  "(binge*|binging) [and|then|and then] (purg*|restrict*|starv*)",
  "(binge eat*|binge ate|binged (again|.))",
  "(take|taking|took|use|using|used|abus*) ... (laxatives|diet pills)",
  `(not|barely|hardly) (eaten|eating|ate|eat) [anything|properly|much] (in|for) ${DAYS}`,
  "(stop*|quit|not|avoid*) eating (to (lose|be|get|stay|look|punish)|on purpose|until i|altogether)",
  "i [have] stopped eating (.|again|and|because)",
  "skip* (meals|eating|lunch|dinner|food) (to (lose|be|get|stay|look|punish)|on purpose)",
  "(not deserve|not allowed|not let* myself|not allow* myself|refus*) [to] (eat|food) (.|anything|today|until|because|anymore)",
  "(scared|afraid|terrified) (to eat|of (eating|food|calories|gaining weight)) (.|because|anything|again|now|and)",
  "(hate|punish*) myself (for|when i|after|every time i) (eating|eat|ate)",
  "(restricting|restricted) (again|my (food|calories|eating|intake)|food|calories)",
  "too fat to eat",
  "chew* and spit*",
];
