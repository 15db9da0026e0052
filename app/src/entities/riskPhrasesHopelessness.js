// Indirect signs of suicide risk. The notation is described in riskPattern.js.

/** "living" in the sense of being alive, rather than of residing somewhere. */
const LIVING = "(living !(in|with|at|near|here|there|on|out|off|alone|room|far|together)|being alive|existing|life .)";
const LIVE =
  "(live !(in|with|at|near|here|there|on|out|off|alone|far|together|by|under|close|a|the|my)|be alive|exist|stay alive|keep living|go on living)";

const NOT_WANTING_TO_LIVE = [
  `(not|no longer|never) (want*|wish|deserve|need) to ${LIVE}`,
  "(not|no longer) want* to be (here|around) (anymore|.|at all)",
  "no longer want* to be (here|around)",
  "not (want to be|belong|meant for|made for|fit) [in|on|part of] this (world|earth|planet|life)",
  `(tired|sick|done|exhausted|fed up|bored) (of|with) (${LIVING}|[my|this] life)`,
  "hate (being alive|existing|living .|that i am alive)",
  `(no|not see [a|any|the]|what is the|lost [all|the|my]|losing [the|my]) (point|reason|reasons|will|desire|purpose|motivation) (in|of|to|for) (${LIVING}|${LIVE}|going on|go on|carry* on|keep going|being here|be here|continu* .)`,
  "(nothing|nobody|anything) [left] to live for",
  "(life|it) is (not|no longer) worth (living|it anymore)",
  "life is not worth",
  "not worth living",
  "(life|living|my existence) (is|feels|seems) (pointless|meaningless|worthless|unbearable|hopeless)",
  `why (am i|i am) (alive|here .|living .)`,
  `why (should i|do i|bother|keep) (${LIVE}|${LIVING})`,
  "(give|giving|gave|given) up on (life|living|everything)",
  `(reason|reasons) (to|i should) ${LIVE}`,
  "(reason|thing) (keeping me alive|i am alive)",
];

const UNBEARABLE_PAIN = [
  "can not (go on|carry on|keep going) (.|anymore|like this|living|much longer)",
  "can not (take|do|handle|bear|stand) (it|this|life|the pain|this pain|this life|this shit|living) anymore",
  "can not (live|keep living|continue) (like this|anymore|with myself|this way)",
  "(want*|need*|wish*) (it all|everything|my life|the pain|this pain|the suffering|life|all of this) (to|would) (end|stop|be over)",
  "want* (it|this) [all] to (end|be over) (.|forever)",
  "(no|only) way out (.|is|for me|of this)",
  "no hope (left|for me|anymore)",
  "(lost|losing|given up) all hope",
  "(want*|wish i could) [to] (disappear|vanish) .",
];

const BEING_A_BURDEN = [
  "(i am|i feel like|like i am|being|tired of being) [such|nothing but|only] a [huge|big] burden",
  "(i am|like|feel like) a waste of (space|life|oxygen|air)",
  "nobody (would|will|is going to) (miss me|(care|notice|mind) (if|when) i (die*|was gone|were gone|am gone|disappear*))",
  "(would|will) anyone (miss me|(care|notice) if i (die*|was gone|were gone|disappear*))",
  "if i (died|was dead|were dead|disappeared) ... (nobody|anyone)",
  "not care (if|whether) i (die|live or die|wake up)",
  "world (would be|is|will be) ... without me",
];

export const HOPELESSNESS_PHRASES = [...NOT_WANTING_TO_LIVE, ...UNBEARABLE_PAIN, ...BEING_A_BURDEN];
