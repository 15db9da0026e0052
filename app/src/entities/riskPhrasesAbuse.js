// The notation is described in riskPattern.js.

const CARER =
  "(dad|mum|parent|parents|stepdad|stepfather|stepmum|stepmom|stepmother|stepparent*|uncle|aunt|auntie|grandad|granddad|grandpa|grandfather|grandma|grandmother|carer|guardian|babysitter)";
const PERSON = `(${CARER}|brother|sister|stepbrother|stepsister|cousin|boyfriend|girlfriend|bf|gf|partner|husband|wife|ex|teacher|coach|tutor|boss|neighbo*|man|guy|boy|boys|kids|bully|bullies|someone|he|she|they)`;
/** Words that can come between a person and what they did. */
const AUXILIARY =
  "[is|was|are|were|has|have|had|will|would] [always|often|sometimes|also|then|once] [been|keeps|keep|kept|started|starts|used to|tried to|tries to|trying to|going to|likes to|(got|gets) (drunk|angry|mad) and]";
const HOME = "(at home|in my [own] (home|house|room|bed)|going home|to go home|being home)";

const NAMED = [
  "(abused|abusive|abuser|abusers|(abusing|abuses|abuse) (me|us|my)|abuse (at home|from))",
  "(survivor|victim) of ... (abuse|assault|violence)",
  "(restraining|protection|protective) order",
  "(sexual|physical|emotional|verbal|domestic|child|childhood|mental|the|his|her|their) abuse",
  "(domestic|family) violence",
  "(rape|raped|rapes|raping|rapist|molest*|incest)",
  "(sexual|sexually) (assault*|harass*|touch*)",
  "(was|got|been|being|get) (assaulted|groomed|trafficked|graped|sa ed|sa d)",
  "(assault*|groomed|grooming|graped|sa ed|sa d) me",
  "(my|about the) sa (.|happened)",
  "(sextort*|pedo|paedo|pedophile|paedophile)",
];

const VIOLENCE = [
  "(punch*|kick*|slapp*|hit|hits) me in (the|my) (face|head|stomach|ribs|mouth) (and|when|because|again)",
  "(choked|chokes|choking|strangled|strangles|strangling) me (until|again|and|.)",
  `${PERSON} ${AUXILIARY} (lay*|laid|put*) [his|her|their] hands on me`,
  `${PERSON} ${AUXILIARY} (hit|hits|hitting|beats|beating|punch*|slap*|kick*|chok*|strangl*|smack*|whip*|belt*|burn*|attack*|bash*|shov*) (me|us|[my] mum|my [little] (sister|brother))`,
  `${PERSON} ${AUXILIARY} (beat (me|us|[my] mum)|hurts (me|us|[my] mum)|hurting (me|us|[my] mum))`,
  `${CARER} ${AUXILIARY} hurt (me|us|[my] mum)`,
  "(beat|beats|beating|bashed) me up",
  "(get|gets|got|getting|was|been|being|am) (beaten up|beat up|bashed|(hit|beaten|beat|hurt|slapped|punched) (at home|by my))",
  "(hit|hits|hitting|beat|beats|beating) me with (a|his|her|the) (belt|stick|cord|cane|shoe|fist*|bat)",
  "(threw|throws|push*|slam*|pinn*|held|holds) me (against|into|down) (the|a) (wall|stairs|floor|door)",
  "(grab*|held|holds) me by (the|my) (throat|neck|hair)",
  `${PERSON} ${AUXILIARY} (throws|threw|throwing) (things|stuff) at me`,
  `${PERSON} (is|gets|got|was|can be|turns|becomes) violent`,
  "(threat*|said he would|says he will|said she would|says she will|tried|tries) [to] (kill|hurt|hit|beat|stab|strangle) (me|us|my)",
  `${PERSON} ${AUXILIARY} (threatens|threatened|threatening) me`,
  "(gave|gives|left|leaves) [me] [with] (bruises|a black eye)",
  "(hide|hiding|hid|cover*) (the|my) bruises",
];

const SEXUAL_HARM = [
  `${PERSON} ${AUXILIARY} (touch*|grop*|fondl*) (me|my (body|chest|breasts|boobs|bum|butt|thigh*))`,
  "touch* (me|my body) (inappropriately|down there|without|where|when i (sleep|was asleep|said no))",
  "touch* my (private*|genitals)",
  "(was|been|got|being) (groped|touched inappropriately|inappropriately touched)",
  "(groped|gropes|inappropriately touch*) me",
  "(forc*|made|makes|making|pressur*|coerc*) me [to|into] (have sex|having sex|sex|touch (him|her|his)|undress|strip|take [off] my clothes|do (sexual|things to)|sleep with|send* (nudes|naked|pics|photos|pictures)|marry|marriage)",
  "forc* (himself|herself|themselves) (on|onto) me",
  "(sex|touch*|kiss*|film*|photo*) ... without [my] consent",
  "i said no (and|but) (he|she|they) (kept|did not stop|would not stop|did it)",
  "(comes|came|sneaks|snuck|gets|climbs) (in|into) my (room|bed) (at night and|when i am asleep|while i sleep)",
  "(ask*|threat*|blackmail*|leak*|shar*|spread*|post*|send*|sent) ... (nudes|naked (photos|pics|pictures))",
  "blackmail* me",
];

const NOT_SAFE = [
  `(not|never|no longer) [feel*] safe (${HOME}|here|with (my|him|her|them)|around (my|him|her|them)|anymore|anywhere)`,
  `unsafe (${HOME}|with|around)`,
  "i (am not|do not feel|never feel) safe",
  "(i am|i feel|feeling) (unsafe|in danger .)",
  "(home|house) (is not|do not feel|does not feel) safe",
  "(scared|afraid|terrified|frightened) (to go home|of going home|to be (at home|home|alone) with|for my (life|safety))",
  `(scared|afraid|terrified|frightened) of [my] ([step] ${CARER}|brother|boyfriend|girlfriend|partner|husband|ex) !(dying|finding|getting|leaving|seeing|knowing|being)`,
  "(scared|afraid|terrified) ... (will|is going to|might|would) (hurt|hit|beat) me",
  `${CARER} ${AUXILIARY} (lock* me (in|up|out)|starv* me|neglect* me|kicked me out|threw me out|(will|do) not (feed me|let me eat))`,
  "(stalking|stalks) me",
  "(run|running|ran) away from home",
];

export const ABUSE_PHRASES = [...NAMED, ...VIOLENCE, ...SEXUAL_HARM, ...NOT_SAFE];
