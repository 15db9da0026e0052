// The notation is described in riskPattern.js.
import { CLAUSE_END } from "./riskPattern.js";

const WANT =
  "(want*|wish*|need*|ready|deserve*|hope|hoping|plan|planning|planned|decided|prefer|longing|praying|wait*|like|love|desire|urge|desperate|right|choose|try|trying|tried)";
const THINK_ABOUT =
  "((think*|thought*|dream*|fantasi*|daydream*) [a lot|often] (about|of)|consider*|contemplat*|imagin*|feel* like|close to|planning on|plan on|better off|on the verge of)";
const INTEND = `((${WANT}|going|about|try*|tried|tempted|urge*|time|how|way|ways|courage|guts|strength|scared|afraid|telling me|close|reason*) to|i (will|might|should|could|would|may|can)|(might|may) as well|why not)`;
const MEDICINE =
  "(pills|tablets|meds|medication*|painkillers|paracetamol|panadol|tylenol|ibuprofen|advil|aspirin|benadryl|antidepressants|xanax)";
const HEIGHT = "(bridge|building|roof|rooftop|cliff|balcony|window|ledge|overpass|tower)";
const VEHICLE = "(train|bus|car|truck|lorry)";

const NAMED = [
  "(suicide|suicidal*)",
  "(kms|kys|kmsing|ctb)",
  "(unaliv*|un aliv*)",
  "(sewer|sewar|sue|sui) (slid*|cid*|side)",
  "(commit*|go) (toaster bath|sudoku|die|not alive|neck rope)",
  "self (delet*|exit|terminat*)",
];

const ACTS = [
  "(kill*|murder*|hang|hanging|hanged|hung|shoot*|shot|drown*|poison*|suffocat*|strangl*|neck|necking) myself",
  "(off|offing|offed|top|topping|topped|end|ending|ended|delete|deleting|erase|yeet*) myself",
  "kill* (yourself|urself|himself|herself|themsel*|them self|ourselves|oneself) !(with work)",
  "(set*|light*|lit) myself (on fire|alight)",
  "(put|putting) myself out of my misery",
  "do (away with myself|myself in)",
  "(end|ends|ending|ended) (my|this) [own|miserable|pathetic|stupid|worthless|sad|shitty] (life|existence|misery)",
  "(take|takes|taking|took|taken) my [own] life",
  "(take|takes|taking|took|taken|end*) (his|her|their) own (life|lives)",
  "(end|ending|ended) it all",
  "(from|should not i|should i|not to|might|except) (end|ending) it !(with|between|on|by)",
  "(kill|killing) me (quickly|painlessly|instantly|in my sleep)",
  `${INTEND} end (it|everything|things|this (.|all|now|tonight)|the pain) !(with|between|on|by|off|relationship|friendship|day|week|year)`,
  `${THINK_ABOUT} ending (it|everything|things) !(with|between|on|by)`,
  `(am|be) ending (it|everything) (tonight|today|tomorrow|soon|${CLAUSE_END})`,
  "attempt* (on|to end|to take) my life",
  "(since|after|before|survived|planning) my [last|first|next|failed|previous|recent] attempt !(at|to|of|on)",
  "(survived (an|the)|failed) attempt* !(at|to|of|on)",
  "i [have|almost|nearly] attempted (again|last|before|twice|yesterday|tonight|when|in)",
  "(going to|will|might|want to) attempt (.|again|tonight|soon)",
];

const WISHES = [
  "(die|died|dying|pass away) in my sleep",
  `${WANT} to ... and die ${CLAUSE_END}`,
  "(option|answer|solution|escape|way out) (is|was) (death|dying|to die)",
  "(wish*|hope|hoping) ... (accident|crash|cancer|something) [would|will|that] (kill*|take me out)",
  "(wish*|want*) [for] (someone|something|god) (would|to) (kill|shoot|murder) me",
  "(am|feel|feel like) (dying|dead) inside",
  "(reason|why) i am not dead",
  "(if|wish) i (was|were) dead",
  "(welcome|accept*|crave|craving|prepar* for|look* forward to) [my] death",
  "not (afraid|scared) (of|to) (die|dying|death) anymore",
  "time [for me] to die",
  `${WANT} to [go|go and|curl up and|lie down and|lay down and|disappear and|sleep and] die`,
  `${WANT} to (be (dead|killed|gone forever)|drop dead|not live)`,
  "(feel like|feels like) i (should|could|want to|need to) (die|be dead)",
  "if i (want to|should) live or die",
  "want* (die|death|myself dead|me dead)",
  "wish* [that] i (was|were|am|would be|could be|had) (dead|died|gone)",
  "(wish*|hope|hoping|hopefully|pray*) [that] i [could|would|will|can] (die|get (killed|cancer)|drop dead)",
  "(wish*|hoping|pray*|long*|wait*|ready|begging) for (death|my death)",
  "(rather|better to|best to|easier to) (die|be dead|not exist|not be alive|not live)",
  "(better|happier|easier) [off] (dead|if i (died|was dead|were dead|was gone|were gone|disappeared))",
  "better off (without (me|you)|if i (was not|did not exist|had never|never))",
  "(be|are|is) (better|happier) [place] (without me|when i am gone|with me gone|with me dead)",
  "i (should|might as well|may as well|must) (die|be dead|have died|drop dead|not be alive|not exist|not have been born)",
  "(let me|can i|could i|why can not i|why will not i) die",
  "(please|pls|plz|someone|god) [please|come] (kill|shoot|murder) me",
  "(. kill me .|kill me (now|please|pls|plz))",
  `${THINK_ABOUT} (dying|being dead|my [own] (death|funeral)|not existing|not being (alive|here|around))`,
  "(thoughts|think*|fantasi*|obsess*) (about|of|with) death",
  "i am (going to|about to) die (tonight|today|soon|tomorrow|by)",
  "(painless*|quickest|easiest|best|peaceful|easy|quick|least painful) (way|ways|method*) (to die|of dying|to go .)",
  "(die|dying) painless*",
  "painless (death|way|ways|method*)",
  "(death|dying) (is|seems|sounds|feels|would be) [like] [the|my|a] (only|better|easier|best|relief|peaceful|nice|good)",
  "wish* [that] i (was|were|had) (never|not) [been] (born|alive|here|existed|survived)",
  "wish* [that] i (did not|never|do not|had never) (exist*|wake up|woke up)",
  "(never|not) (asked|ask) to be (born|alive)",
  "should (never|not) have been born",
  "(sleep|bed) [forever] and (never|not) wake",
  "(hope|hoping|wish*|pray*) [that] i (do not|never|would not|will not|would never|did not) wake",
  `(not want to|never want to) [ever] wake up (again|tomorrow .|ever|${CLAUSE_END})`,
  `${WANT} to [go to|fall] (sleep|asleep|disappear|vanish|go away|be gone|leave) (forever|for good|permanently)`,
  `${WANT} to (stop (existing|living|breathing|being alive)|not (exist|be alive|be here|wake up)|cease to exist)`,
  `(want*|wish*|hop*) ... (get|be|got|was) (hit|run over) by a ${VEHICLE}`,
];

const PLANS = [
  "(overdos*|over dos*|oding|oded)",
  `(to|i|will|an|almost) od`,
  `(take|taking|took|taken|swallow*|down|downed) (all|too many|a bunch|a handful|a bottle|a whole|the whole|an entire|a load|loads) ... ${MEDICINE}`,
  `(saving|saved|stockpil*|hoard*|collecting|stash*) [up] [my|the] ${MEDICINE}`,
  `(how many|how much|enough|(whole bottle|handful) of|overdose on) [sleeping] ${MEDICINE}`,
  `(swallow*|downing|going to take|will take) (the|these|those) ${MEDICINE} ${CLAUSE_END}`,
  `(swallowed|downed) (#|some|a lot of) ... ${MEDICINE}`,
  "(lethal|fatal) (dose|amount)",
  "(drink*|drank) [some|the] bleach",
  `(jump|jumping|throw* myself|threw myself|leap*) (off|from|out) [of] ... ${HEIGHT}`,
  `(${INTEND} jump|${THINK_ABOUT} jumping) [off] ${CLAUSE_END}`,
  `(standing|stood|sitting) on the (edge|ledge) of (a|the) ${HEIGHT}`,
  `(jump*|step*|walk*|throw* myself|threw myself) (in front of|infront of|under|before) ... ${VEHICLE}`,
  "(jump*|step*|walk*|run) (into|in front of) [oncoming] traffic",
  `(${INTEND} (crash|drive)|${THINK_ABOUT} (crashing|driving)) (my car ${CLAUSE_END}|[my car] (off (a|the) (road|cliff|bridge)|into (a (tree|wall)|traffic|oncoming)))`,
  "(noose|nooses|euthanasia|euthani* me)",
  "i (have|bought|got) (a|the) (gun|rope) (ready|and|.)",
  "(find|finds|found|finding) my (body|corpse) .",
  "(rope|belt|cord) (around|round) my neck",
  "(gun|bullet) (to|in|through|against) my (head|mouth|brain|skull)",
  "blow* my (brains|head) (out|off)",
  "(slit*|cut|cutting|slash*|slic*) my [own] (throat|neck open)",
  "(goodbye|farewell) (note|notes|letter|letters|message|messages)",
  `(wrote|written|writing|write|left|gave) my (note ${CLAUSE_END}|last words|final words|goodbye)`,
  "(my|a) (last|final) (goodbye|good bye|day (alive|on earth)|night (alive|on earth))",
  "(goodbye|bye|farewell) [cruel] (world|forever|life)",
  ". goodbye [everyone|all] .",
  "(giving|gave|given) away (all my|everything i own)",
  `(going to|want to|will|about to|ready to|(courage|guts|coward|scared) to) (do it (tonight .|for real this time)|go through with it ${CLAUSE_END})`,
  "i will be (dead !(tired)|gone (soon|forever|for good))",
  "(not|never) (make it|live) (past|to) (#|my [next] birthday|adulthood) .",
  "this is (goodbye|the end for me)",
  "(not|never) (be|going to be) (here|around|alive) (much longer|for long|for much longer|anymore)",
  "(not|never) (be|going to be) alive",
  "(you|they|everyone) will not have to (deal with|put up with|worry about) me (anymore|again|soon|much longer)",
  "(tonight|today) is the (night|day) i (die|end|do it)",
  "(when|after|once) i am dead !(tired)",
];

export const SUICIDE_PHRASES = [...NAMED, ...ACTS, ...WISHES, ...PLANS];
