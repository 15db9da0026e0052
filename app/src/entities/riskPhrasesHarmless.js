// Ordinary uses of words in the other lists. They are removed before those lists are matched, so each must be narrow.
// The notation is described in riskPattern.js.

const NUMBER =
  "(#|one|two|three|four|five|six|seven|eight|nine|ten|twenty|hundred|thousand|few|many|several|some|more)";
const ACCIDENT =
  "(shaving|cooking|chopping|baking|ironing|playing|skating|by accident|accidentally|(while|when) (shaving|cooking|chopping|playing|making|running)|(on|with) (the|a|some|my) (oven|stove|pan|iron|kettle|paper|can|tin|straightener*|toaster)|(at|in|during) [the] (training|practice|football|soccer|netball|basketball|rugby|gym|pe|sport))";

export const HARMLESS_PHRASES = [
  `(${NUMBER}|ran|run|walked|rode|cycled|extra|couple of|the) kms`,
  "kms (away|from|per|an hour)",
  "(suicide (squad|boys|doors|sprints|runs|drills|mission|bomb*)|(social|career|political) suicide|virgin suicide)",
  `(cut|hurt|burn*) myself ${ACCIDENT}`,
  "accidentally (cut|hurt|burn*|hit|stab*|scratch*|punch*) myself",
  "(cut|cutting) myself (some slack|off|a (slice|piece|break|fringe)|short)",
  "(burn*) myself out",
  "(kill*|hurt*) myself laughing",
  "(shoot*|shot) myself in the foot",
  "drown* myself in",
  "(die|dying|died) (laughing|of (laughter|embarrassment|boredom|shame|cringe|old age))",
  "(not|never) want to die (young|alone|yet)",
  "like dying (my|her|his|it)",
  "about dying (my|her|his|it)",
  "(overdos*) (on|of) (sugar|chocolate|coffee|caffeine|cuteness|netflix|candy|lollies)",
  "take my life (back|seriously|in|into|more|to)",
  "(beat|beats|beating) (me|us) (at|in|to|by|#)",
  "(hit|hits|hitting) me (up|back|that|how|like a|with (a|the) (pillow|ball|snowball|question|news|surprise))",
  "(kick*) (me|us) (off|from|out of the (group|chat|game|team|server))",
  "touch* me (deeply|with (his|her|their) (words|kindness))",
  "(beat|beating) myself up",
  "rape seed",
  "(take|took|taking|taken) all [of] my (pills|tablets|meds|medication*) (with (breakfast|food|dinner)|on time|as (prescribed|usual)|this (morning|week))",
  "hurt myself [today|yesterday] (when i|by) (fell|falling|tripp*|slipp*)",
  "rather die than (wear|eat|sing|dance|watch)",
  "hill ... to die on",
  "(want*|going|trying|like) to die (my|her|his|it) (hair|fringe|blonde|pink|red|blue|black)",

  "made myself sick (with|worrying|from|by eating|eating|on)",
];
