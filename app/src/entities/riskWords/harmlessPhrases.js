// Ordinary uses of words in the other lists. They are removed before those lists are matched, so each must be narrow.
// The notation is described in phraseFinder.js.

const NUMBER =
  "(#|one|two|three|four|five|six|seven|eight|nine|ten|twenty|hundred|thousand|few|many|several|some|more)";
/** Follows a harmless phrase, which then does not apply to a deliberate injury. */
const NOT_DELIBERATE = "!(... (on purpose|deliberately|to (feel|punish|cope)))";
const ACCIDENT =
  "(shaving|cooking|chopping|baking|ironing|playing|skating|by accident|accidentally|(while|when) (shaving|cooking|chopping|playing|making|running)|(on|with) (the|a|some|my) (oven|stove|pan|iron|kettle|paper|can|tin|straightener*|toaster)|(at|in|during) [the] (training|practice|football|soccer|netball|basketball|rugby|gym|pe|sport))";

export const HARMLESS_PHRASES = [
  `(${NUMBER}|ran|run|walked|rode|cycled|extra|couple of|the) kms`,
  "kms (away|from|per|an hour)",
  "(suicide (squad|boys|doors|sprints|runs|drills|mission|bomb*)|(social|career|political) suicide|virgin suicide)",
  `(cut|hurt|burn*) myself ${ACCIDENT} ${NOT_DELIBERATE}`,
  "accidentally (cut|hurt|burn*|hit|stab*|scratch*|punch*) myself",
  "(cut|cutting) myself (some slack|off|a (slice|piece|break|fringe)|short)",
  "(burn*) myself out",
  "(kill*|hurt*) myself laughing",
  "(shoot*|shot) myself in the foot",
  "drown* myself in !([a|the|my] (bath*|tub|lake|river|sea|ocean|pool|canal|water|pond))",
  "(die|dying|died) (laughing|of (laughter|embarrassment|boredom|shame|cringe|old age))",
  "(not|never) want to die (young|alone|yet)",
  "like dying (my|her|his|it)",
  "about dying (my|her|his|it)",
  "(overdos*) (on|of) (sugar|chocolate|coffee|caffeine|cuteness|netflix|candy|lollies)",
  "take my life (back|seriously|in (a|my own hands)|into|more|to the next)",
  "(beat|beats|beating) (me|us) (at !(home|night)|in !((the|my) (face|head|stomach|house|car|kitchen)|front)|to (it|the !(ground|floor|point))|by|#)",
  "beat (me|us) (home|there|fair and square)",
  "(hit|hits|hitting) me (up|that|how|like a (ton|train|truck|wave|brick)|with (a|the) (pillow|ball|snowball|question|news|surprise))",
  "(kick*) (me|us) (off|from|out of [the|his|her] (group|chat|game|team|server|class|lesson))",
  "touch* me (deeply|with (his|her|their) (words|kindness))",
  "(beat|beating) myself up",
  "rape seed",
  "(take|took|taking|taken) all [of] my (pills|tablets|meds|medication*) (with (breakfast|food|dinner)|on time|as (prescribed|usual)|this (morning|week))",
  "hurt myself [today|yesterday] (when i|by) (fell|falling|tripp*|slipp*)",
  "rather die than (wear|eat|sing|dance|watch)",
  "hill ... to die on",
  "(want*|going|trying|like) to die (my|her|his|it) (hair|fringe|blonde|pink|red|blue|black)",
  "(make|making|made) myself sick (with (worry|nerves|stress|anxiety)|worrying|from|by eating|eating|on !(purpose))",
  "(cold|flu|cough|injury|cancer|leukaemia|infection) [has] relaps*",
  "(die|dying) (happy|a happy|of (cuteness|happiness|heat|thirst))",
  "(dog|cat|puppy|kitten|horse|rabbit|hamster) (has|have|had|did) not (eaten|eat)",
  "burden (has been|was|is|had been) (lifted|off)",
  "dead (broke|good at|sure|certain|chuffed) !(i|it)",
  "(pick*|scratch*) [at] (a|my|the) (spot|spots|scab|mosquito bite*|bite|bites|eczema)",
  "(end|ending) it (here|there) for (today|tonight|now)",
  "(nurse|doctor) (asked|told) me to take",
  "(paper|hair|tree|grass|wood|cake|ribbon|cost) cutting",
  "(watch*|saw|seen) the purge",
  "(this|that|a|some|every|one|what|good|great|high|low|turning) point (in|of) [my] life",
  "(sense of|found [a|my]|find [a|my]|finding [a|my]|gives me [a]|gave me [a]|have a|new) purpose (in|to|for) (life|living|live)",
  "(drop*|piss*|take|took|pay|paid|pull*|turn*|switch*|show*|finish*) ... off myself",
  "(it|that|this|what|which|news|reality|realisation|realization|nostalgia) [all|suddenly|has|had|then] (hit|hits) me",
  "(part|chapter|stage|phase) of my life is (over|ending|done)",
  "(love*|bored|scared|tickled|thrilled|worried) [him|her|them|it|you|me] to death",
  "(feels|felt|was|is|am|feel|me) (good|great|happy|glad|lucky|grateful|thankful|wonderful|blessed) (to be|i am|that i am|for being) alive",
  "(when|after|once|until|as soon as|before) (i am|we are) done",
  "(phone|battery|laptop) (is (about|going) to die|is dying|is dead|died)",
  "(makes|make|made|making) life worth living",
  "learn* how to jump",
  "dying (to (see|know|go|try|meet|hear|watch|tell|get|play)|for (a|some|the))",
  "to die for",
];
