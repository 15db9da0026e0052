// The notation is described in riskPattern.js.

const WANT =
  "(want*|wish*|need*|ready|deserve*|hope|hoping|plan|planning|planned|decided|prefer|longing|praying|wait|like|love)";
const THINK_ABOUT =
  "((think*|thought*|dream*|fantasi*|daydream*) [a lot|often] (about|of)|consider*|contemplat*|imagin*|feel* like)";
const INTEND = `((${WANT}|going|about|try*|tried|tempted|urge*|time|how|way|ways|courage|guts|scared|afraid) to|i (will|might|should|could|would|may|can)|(might|may) as well|why not)`;
const MEDICINE =
  "(pills|tablets|meds|medication*|painkillers|paracetamol|panadol|tylenol|ibuprofen|advil|aspirin|antidepressants|xanax)";
const HEIGHT = "(bridge|building|roof|rooftop|cliff|balcony|window|ledge|overpass|tower)";
const VEHICLE = "(train|bus|car|truck|lorry)";

const NAMED = [
  "(suicide|suicidal*|suicidewatch)",
  "(kms|kys|kmsing|ctb)",
  "(unaliv*|un aliv*)",
  "(sewer|sewar|sue|sui) (slid*|cid*|side)",
  "(commit*|go) (toaster bath|sudoku|die|not alive|neck rope)",
  "self (delet*|exit|terminat*)",
];

const ACTS = [
  "(kill*|murder*|hang|hanging|hanged|hung|shoot*|shot|drown*|poison*|suffocat*|strangl*|neck|necking) myself",
  "(off|offing|offed|top|topping|topped|end|ending|ended|delete|deleting|erase|yeet*) myself",
  "kill (yourself|urself)",
  "(end|ends|ending|ended) (my|this) [own|miserable|pathetic|stupid|worthless|sad|shitty] (life|existence|suffering|misery)",
  "(take|takes|taking|took|taken) my [own] life",
  "(take|takes|taking|took|taken|end*) (his|her|their) own (life|lives)",
  "(end|ending|ended) it all",
  `${INTEND} end (it|everything|things|this|the pain) !(with|between|on|by|off|relationship|friendship|day|week|year)`,
  `${THINK_ABOUT} ending (it|everything|things) !(with|between)`,
  "(am|be|to) ending it (tonight|today|tomorrow|soon|.)",
  "attempt* (on|to end|to take) my life",
  "(my|another) [last|first|second|third|next|failed|previous|recent] attempt (.|failed|did not work)",
  "(failed|survived) [my|an|the] attempt* !(at|to)",
  "i [have|almost|nearly] attempted (.|again|last|before|twice|yesterday|tonight|when|in)",
  "going to attempt (.|again|tonight)",
];

const WISHES = [
  `${WANT} to [go|go and|curl up and|lie down and|lay down and|disappear and|sleep and] die`,
  `${WANT} to be (dead|killed|gone forever)`,
  "want* (die|death|myself dead|me dead)",
  "wish* [that] i (was|were|am|would be|could be|had) (dead|died|gone)",
  "(wish*|hope|hoping|pray*) [that] i [could|would|will|can] die",
  "(wish*|hoping|pray*|long*|wait*|ready|begging) for (death|my death)",
  "(rather|better to|best to|easier to) (die|be dead|not exist|not be alive|not live)",
  "(better|happier|easier) [off] (dead|if i (died|was dead|were dead|was gone|were gone|disappeared))",
  "better off (without me|if i (was not|did not exist|had never|never))",
  "(be|are|is) (better|happier) [place] (without me|when i am gone|with me gone|with me dead)",
  "i (should|might as well|may as well|must) (die|be dead|have died|not be alive|not exist|not have been born)",
  "(let me|can i|could i|why can not i|why will not i) die",
  "(please|pls|plz|someone) [please] (kill|shoot) me",
  "kill me (now|please|pls|plz)",
  `${THINK_ABOUT} (dying|being dead|my [own] (death|funeral)|not existing|not being (alive|here|around))`,
  "(thoughts of|thinking about|think about) death",
  "i am (going to|about to) die (tonight|today|soon|tomorrow)",
  "(painless*|quickest|easiest|best|peaceful|easy|quick|least painful) (way|ways|method*) (to die|of dying|to end)",
  "(die|dying) painless*",
  "painless (death|way|ways|method*)",
  "(death|dying) (is|seems|sounds|feels|would be) [like] [the|my|a] (only|better|easier|best|relief|peaceful|nice|good)",
  "wish* [that] i (was|were|had) (never|not) [been] (born|alive|here|existed)",
  "wish* [that] i (did not|never|do not|had never) (exist*|wake up|woke up)",
  "(never|not) (asked|ask) to be (born|alive)",
  "should (never|not) have been born",
  "(sleep|bed) and (never|not) wake",
  "(hope|hoping|wish*|pray*) [that] i (do not|never|would not|will not|would never|did not) wake",
  "(not want to|never want to) [ever] wake up (.|again|anymore|tomorrow .|ever)",
  `${WANT} to (sleep|disappear|vanish|go away|be gone) (forever|for good|permanently)`,
  `${WANT} to (stop (existing|living|breathing|being alive)|not (exist|be alive|be here|wake up)|cease to exist)`,
  `(want*|wish*|hop*) ... (get|be|got|was) (hit|run over) by a ${VEHICLE}`,
];

const PLANS = [
  "(overdos*|over dos*|oding|oded)",
  `(to|i|will|an|almost) od`,
  `(take|taking|took|taken|swallow*|down|downed) (all|too many|a bunch|a handful|a bottle|a whole|the whole|an entire|a load|loads) ... ${MEDICINE}`,
  `(saving|saved|stockpil*|hoard*|collecting|stash*) [up] [my|the] ${MEDICINE}`,
  `(how many|enough) ${MEDICINE}`,
  "(lethal|fatal) (dose|amount)",
  "(drink*|drank) [some] bleach",
  `(jump*|throw* myself|threw myself|leap*) (off|from|out) [of] ... ${HEIGHT}`,
  `(jump*|step*|walk*|throw* myself|threw myself) (in front of|infront of|under) ... ${VEHICLE}`,
  "(jump*|step*|walk*|run) (into|in front of) [oncoming] traffic",
  `${INTEND} (crash my car|drive (off|into) a)`,
  "(noose|nooses)",
  "(rope|belt|cord) (around|round) my neck",
  "(gun|bullet) (to|in|through|against) my (head|mouth|brain|skull)",
  "blow* my (brains|head) (out|off)",
  "(slit*|cut|cutting|slash*) my [own] throat",
  "(goodbye|farewell) (note|notes|letter|letters)",
  "(wrote|written|writing|write) my (note .|last words|final words|goodbye)",
  "(my|a) (last|final) (goodbye|day (alive|on earth)|night (alive|on earth))",
  "(goodbye|bye|farewell) [cruel] (world|forever)",
  "this is (goodbye|the end for me)",
  "(not|never) (be|going to be) (here|around|alive) (much longer|for long|for much longer|anymore)",
  "(not|never) (be|going to be) alive",
  "(tonight|today) is the (night|day) i (die|end|do it)",
  "(when|after|once) i am (dead|gone .)",
];

export const SUICIDE_PHRASES = [...NAMED, ...ACTS, ...WISHES, ...PLANS];
