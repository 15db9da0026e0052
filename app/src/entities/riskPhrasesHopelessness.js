// Indirect signs of suicide risk. The notation is described in riskPattern.js.
import { CLAUSE_END } from "./riskPattern.js";

/** What follows "live" in the sense of residing somewhere, rather than of being alive. */
const RESIDENCE =
  "!(in|with|at|near|here|there|on|out|off|alone|room|far|together|by|under|close|abroad|next|up|a|health*|better|longer)";
const LIVING = `(living ${RESIDENCE}|living in this world|being alive|staying alive|existing|life ${CLAUSE_END})`;
const LIVE = `(live ${RESIDENCE}|live in this world|be alive|exist|stay alive|(keep|keep on|go on|continue) living)`;
const GO_ON = `(go on|going on|carry* on|keep going|continu*|stay|staying|be here|being here|(stick*|hang*) around|hold on) ${CLAUSE_END}`;
const I_AM = "(i am|i feel|i felt|feel like i am|feeling|i have been) [like] [such|nothing but|only|too|always]";

const NOT_WANTING_TO_LIVE = [
  `(why i should|supposed to|should not|have to|afford to|tired to) (be alive|be here anymore|stay alive|keep living|exist ${CLAUSE_END}|live anymore)`,
  "nothing ... to live for",
  "not (deserve|want) (life|to be in this world|to be on this earth)",
  `(not|no longer|never) (want*|wish|deserve*|need|able) to ${LIVE}`,
  `(not|no longer) want* to (be (here|around) (at all|${CLAUSE_END})|(continue|stay) anymore|(go on|keep going|carry on) ${CLAUSE_END})`,
  "not want* (to (do|feel|fight|try|suffer|wake up) [this|life|anything|like this]|this life|my life) anymore",
  "not (want to be|belong|meant for|made for|cut out for|fit) [in|on|part of] (this (world|earth|planet|life)|life)",
  "(leave|leaving|want out of|done with|escape) this (world|earth|planet|life)",
  `(tired|sick|done|exhausted|fed up|had enough) (of|with) [merely] (${LIVING}|[my|this] life|it all|everything ${CLAUSE_END}|(fighting|suffering|trying) ${CLAUSE_END})`,
  `hate (${LIVING}|(my|this) (life|existence)|that i am alive)`,
  `(point|reason|reasons|will|wish|desire|purpose|motivation|energy|strength) (in|of|on|to|for|i should|why i should) (${LIVING}|${LIVE})`,
  `(no|not (see|have|find) [a|any|the]|what is the|lost [all|the|my]|losing [the|my]) (point|reason|will|strength) [left] (in|of|to|for me to) ${GO_ON}`,
  `(no|not see [a|any|the]|what is the|what the hell is the) point (anymore|(in|of|to) (anything|it all|me|my life|trying anymore))`,
  "what is the point .",
  "(nothing|nobody|anything) [left|else] (to live for|worth living for)",
  `(not|no longer|life|life is) worth (living ${RESIDENCE}|it anymore|staying alive)`,
  "life is not worth",
  "(life|living|my existence) (is|feels|seems|has become) (pointless|meaningless|miserable|worthless|unbearable|hopeless|hell|torture|a waste|not for me|too (much|painful))",
  "(life|existence) (has no|do not have [any]) (meaning|point|purpose|value)",
  "(living|being alive|existing) (hurts|is painful|is exhausting)",
  `why (am i|i am) (alive|(here|living) ${CLAUSE_END})`,
  `why [should i|do i|bother|keep] (${LIVE}|keep going|go on ${CLAUSE_END}|stick around)`,
  `(know|sure) if i (should|want to|can|will) (${LIVE}|${GO_ON})`,
  "(give|giving|gave|given) up on (life|living|everything|myself)",
  "(keeping me alive|only (alive|living|here) (for|because of) (my|other*))",
  "(sad|disappointed|angry|upset|sorry|regret) [that] (i am alive|i woke up .|i survived|i did not die|being born|being alive)",
];

const UNBEARABLE_PAIN = [
  `can not (go on|carry on|keep going|hold on|cope) (like this|living|much longer|for much longer|${CLAUSE_END})`,
  "can not (take|do|handle|bear|stand|deal with|cope with|face|fight) [it|this|all this|life|living|myself|(the|this|my) (pain|life|shit|feeling*|loneliness)] anymore",
  "can not (take|handle|bear|stand|deal with|do) (life|living|being alive|this life|(this|the) (pain|loneliness)|much more)",
  "can not (live|keep living|continue) (like this|anymore|with myself|this way|with (this|the) pain)",
  "(how much longer|how long|how much more) i can (take|last|hold on|go on|keep going|do this|keep (this up|doing this))",
  "(not strong enough|too tired|too weak) to (go on|keep going|carry on|live|keep fighting)",
  "(want*|need*|wish*|beg* for) (it all|everything|my life|(the|this|my) (pain|suffering)|life) (to|would) (end|stop|be over) !(things|and (go|get|to|for)|soon)",
  `i want* (it|this|this all) to (end|stop) (forever|${CLAUSE_END})`,
  "(end|ending|stop) (the|this|my|all the) (pain|suffering) !(in|from|with)",
  `(no|only|see a|see any|easy|easiest) way out (is|for me|of this|${CLAUSE_END})`,
  `i (want|need) out ${CLAUSE_END}`,
  `(want*|wish i could) [to] (disappear|vanish|be gone|fade away) ${CLAUSE_END}`,
  "(think*|thought*) (about|of) disappearing",
  "(at|reached|hit) (my breaking point|the end of my rope)",
];

const DESPAIR = [
  `${I_AM} [lost and|alone and|useless and] (hopeless|worthless|dead inside) !(at|with|romantic|about|of)`,
  "(felt|feel) this (hopeless|worthless)",
  `(no hope|hope is gone|(lost|losing|given up) [all] hope) (left|for me|${CLAUSE_END})`,
  "(have|see) no future !(plans)",
  "not see (a future|myself (getting better|being (happy|alive|here)|living past))",
  "(never|not ever|nothing) (going to|will) [ever] get better",
  "(will never|nothing will ever) (get better|be (ok|okay|happy again))",
  `i (have given up|give up|am giving up|am done trying|(want|am ready|am about) to give up) (for good|${CLAUSE_END})`,
  "i am done for (good|real)",
  "(i|.) hate myself !(for|when|if|after)",
  "i have nothing left",
  "(am|been|feel) in a dark place",
  "(dark|bad) thoughts",
  "(need|needing|want) (someone to talk to|to talk to someone) !(about|at|from|in)",
  "(someone|anyone) [please] (help|talk to|stop) me (please|.)",
  "cry for help",
  "crisis (line|hotline|team)",
];

const BEING_A_BURDEN = [
  "(i am|i feel like|like i am|being|be) [such|nothing but|only] a [huge|big] burden",
  "burden (to|on) (everyone|my (family|parents|friends))",
  "(i am|like|my life is) a waste of (space|life|oxygen|air)",
  "(nobody|anyone) [would|will|is going to] (miss me|(care*|notice|mind|give* a (shit|fuck)) (if|when|until) i (die*|was (gone|dead)|were (gone|dead)|am (gone|dead)|disappear*|live))",
  "(care|notice|miss me|sorry|sad) (if|when) i (died|was (gone|dead)|were (gone|dead)|am (gone|dead)|disappeared)",
  "nobody (wants me (around|here|alive)|would care .)",
  "not care (if|whether) i (die|live or die|wake up)",
  "(world|everyone) (would be|is|will be) ... without me",
  "worth more dead",
];

export const HOPELESSNESS_PHRASES = [...NOT_WANTING_TO_LIVE, ...UNBEARABLE_PAIN, ...DESPAIR, ...BEING_A_BURDEN];
