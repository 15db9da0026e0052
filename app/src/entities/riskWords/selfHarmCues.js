// Cues for self-harm. cueDetector.js weighs them, and phraseFinder.js describes the notation.
import { GOOD_NEWS } from "./sharedCues.js";

const BODY_PART = "(wrist|wrists|arm|arms|forearm*|thigh|thighs|skin|hip|hips)";

const STRONG = [
  "(my|the|these|those|new|fresh|old|more|another|there is|there are|left|leave|leaves) (scar|scars|cuts|marks|burns) !(from|for)",
  "(a|the|my) (blade|blades|razor|razors|sharpener)",
  "(something|anything) sharp",
  "(urge|urges) !(to|and|for)",
  "((the|my|did|do) (new|old|fresh|worse) ones|the ones i did)",
  "((punish*|hurt|injured|damag*|mark*|tear*|patch*) (myself|my body)|(make|made) myself pay)",
  "(do|did|doing|done|use|used|put) [it|that|this|stuff|things|anything|something] (to|on) (myself|my (skin|arm|arms|legs))",
  `what i ... (do|did|done) to (my ${BODY_PART}|myself|it)`,
  "(sh !(t)|harming|harmed|to harm .)",
  "((want|need) to cut !(my|the|down|back|it|this|out|some|up|a)|of cutting|i bleed)",
];

const MODERATE = [
  // One cue, so that an account of an accident does not add up to a match.
  "(blood|bleed|bleeding|bled|scar|scars|scab*|wound|wounds|stitches|bandage*|plaster|plasters|first aid|cut|cutting|scratching|scratches) !(test*|pressure|sugar|work|my (hair|nails|fringe)|the|off|out|down|back)",
  "(sleeves|sleeve|sleeveless|bracelets)",
  "((did|done|do|doing) it again|slipped up|(give|gave|giving) in .|(need*|want*|have) to do it|did it myself|done it myself)",
  "(ice cube*|rubber band|elastic band|calm harm)",
  "(punch*|hit) (the wall|a wall|my wall|things)",
  "(hide|hiding) (it|them)",
  "(feel something|feel anything|feel real|the sting|physical pain|on purpose|deliberately|it to hurt)",
  "(am|was|been|stay|staying|not|days|weeks|months) clean",
  "(my streak|day (zero|one|#) . again|day (zero|one|#) again|back to (day|zero|square)|reset (the|my) (counter|streak))",
  "(worse|further|deeper) than i meant",
];

const WEAK = [
  `(my|both|of) [left|right|upper] ${BODY_PART}`,
  "(hide|hides|hiding|hid|hidden|cover*|secret*)",
  "(nobody|anyone|mum|dad|teacher) ... (see|sees|saw|seen|notic*|knows|finds|found|asked)",
  "(lied|lie|lying|(told|said|tell) ... ... (the cat|accident|i fell))",
  "(numb|empty|relief|release|calm*|quiet)",
  "(ashamed|shame|guilty|deserve*|disgust*|hate|idiot)",
  "(promised|stop|stopped|stopping|resist*|first time (since|in))",
  "(again|this time|last night|tonight)",
  "(sting*|stung|hurts|deep|deeper|heal*|infected)",
  "(bathroom|toilets|pe|shorts|sheets)",
  "(counsellor|counselor|therapist|camhs|nurse|helpline)",
  "(cope|coping|upset|angry|overwhelm*|too much|trigger*|meltdown|flashback|scared|frighten*)",
];

const OPPOSING = [
  GOOD_NEWS,
  "(accidentally|crash*|fell (off|over|down)|tripped|surgery|puppy|kitten|tattoo|eczema|acne|sunburn*|shaving)",
  "(his|her|their) ... (arm|arms|hand|head|leg|blood|wound)",
];

export const SELF_HARM_CUES = { strong: STRONG, moderate: MODERATE, weak: WEAK, opposing: OPPOSING };
